import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs a binary of node_modules without network access, and returns its standard output. */
export function runOffline(binaryName: string, args: string[], cwd = PROJECT_DIRECTORY): string {
    return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', binaryName), args, {
        cwd,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
    });
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(path.join(tmpdir(), 'edgewise-'));
    process.on('exit', () => rmSync(directory, { recursive: true }));
    return directory;
}
