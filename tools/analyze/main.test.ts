import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { formatRecording } from '../csv/recording';
import { simulateElement } from '../simulator/simulate-element';

const DIRECTORY = mkdtempSync(path.join(tmpdir(), 'edgewise-analyze-'));
const BUNDLE_PATH = path.join(DIRECTORY, 'analyze.js');
const SPIN = simulateElement({
    techniqueId: 'two_foot_spin',
    seed: 1,
    direction: 'counterclockwise',
});

/** Runs the command as npm does: in the project root, with the caller's directory in INIT_CWD. */
function runAnalyze(...commandArguments: string[]) {
    const env = { ...process.env, INIT_CWD: DIRECTORY };
    return spawnSync(process.execPath, [BUNDLE_PATH, ...commandArguments], {
        env,
        encoding: 'utf8',
    });
}

function readAttempts(...commandArguments: string[]) {
    const lines = runAnalyze(...commandArguments)
        .stdout.trim()
        .split('\n');
    return lines.map((line) => JSON.parse(line));
}

beforeAll(() => {
    const entryPoints = [path.join(__dirname, 'main.ts')];
    buildSync({ entryPoints, bundle: true, platform: 'node', outfile: BUNDLE_PATH });
    const { startMs } = SPIN.labels[0];
    const labels = [
        'file,start_ms,end_ms,label',
        `../spin.csv,0,10,combination`,
        `../spin.csv,${startMs},${startMs + 500},Upright spin`,
    ];
    mkdirSync(path.join(DIRECTORY, 'labels'));
    writeFileSync(path.join(DIRECTORY, 'labels/labels.csv'), labels.join('\n'));
    writeFileSync(path.join(DIRECTORY, 'spin.csv'), formatRecording(SPIN.rows));
    writeFileSync(
        path.join(DIRECTORY, 'cut.csv'),
        `${formatRecording(SPIN.rows.slice(0, 2))}30,left`,
    );
});

afterAll(() => rmSync(DIRECTORY, { recursive: true }));

test('an attempt is one JSON line with the documented fields', () => {
    const number = expect.any(Number);

    expect(readAttempts('spin.csv')).toEqual([
        {
            file: 'spin.csv',
            startMs: number,
            durationMs: number,
            emittedAtMs: number,
            techniqueId: 'two_foot_spin',
            confidence: number,
            score: number,
            balance: number,
            edge: number,
            rhythm: number,
            power: number,
            peakRotationDps: number,
            feedback: expect.arrayContaining([expect.any(String)]),
            measurements: expect.objectContaining({ revolutionCount: number }),
        },
    ]);
});

test('each file starts from a fresh state', () => {
    const [first, second] = readAttempts('spin.csv', 'spin.csv');

    expect(second).toEqual(first);
});

test('--handedness left remarks on a counter-clockwise spin', () => {
    const [attempt] = readAttempts('--handedness', 'left', 'spin.csv');

    expect(attempt.feedback.join(' ')).toMatch(/clockwise/);
});

test('--examples reads paths relative to the labels and skips labels outside the catalog', () => {
    expect(readAttempts('--examples', 'labels/labels.csv', 'spin.csv')).toMatchObject([
        { techniqueId: 'upright_spin' },
    ]);
});

test('--edge-angles prints a header and one row for each frame', () => {
    const [header, ...rows] = runAnalyze('--edge-angles', 'spin.csv').stdout.trim().split('\n');

    expect([header, rows.length]).toEqual(['timestamp_ms,foot,edge_deg', SPIN.rows.length]);
});

test.each([
    ['cut.csv', 'error: cut.csv: row 4: expected 9 fields, received 2\n'],
    ['absent.csv', 'error: absent.csv: no such file\n'],
])('%s exits with 1 and names the cause', (file, stderr) => {
    expect(runAnalyze(file)).toMatchObject({ status: 1, stdout: '', stderr });
});
