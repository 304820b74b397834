import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { createTemporaryDirectory, runOffline } from './expo-commands';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 6;

/** Source paths start at the project root. `edgewise-dev` is the workspace link to dev/. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tools|test|e2e|node_modules\/edgewise-dev)\//;
const REAL_LINK_SOURCE = '/src/services/sensors/ble/ble-link.ts';

const outputDirectory = createTemporaryDirectory();
const readJson = (file: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));

runOffline('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
]);

for (const platform of PLATFORMS) {
    describe(`${platform} bundle`, () => {
        const bundleFile: string = readJson('metadata.json').fileMetadata[platform].bundle;
        const sources: string[] = readJson(`${bundleFile}.map`).sources;
        const megabytes =
            statSync(path.join(outputDirectory, bundleFile)).size / BYTES_PER_MEGABYTE;

        // Also proves that source paths have the form that DEVELOPMENT_SOURCE_PATTERN assumes.
        test('holds the real sensor link', () => {
            assert.ok(sources.includes(REAL_LINK_SOURCE));
        });

        test('holds no development code', () => {
            assert.deepEqual(
                sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
                [],
            );
        });

        test(`is ${megabytes.toFixed(2)} MB of Hermes bytecode, limit ${MAX_BUNDLE_MEGABYTES} MB`, () => {
            assert.equal(path.extname(bundleFile), '.hbc');
            assert.ok(megabytes <= MAX_BUNDLE_MEGABYTES);
        });
    });
}
