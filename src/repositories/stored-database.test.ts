import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getTrailingRange } from '@/helpers/day-keys';
import { readTrace } from '@/motion/sample-blocks';

import { createTestDatabase, readAllTables, type TestDatabase } from '../../test/support/database';
import { getDoneCounts, NOW_MS } from '../../test/support/records';
import { relabelAttempt } from './attempt-writes';
import {
    getAttempt,
    listFavoriteAttempts,
    listPersonalExamples,
    listSampleBlocks,
    listSessionAttempts,
} from './attempts';
import { listSessionHistory } from './history';
import { getProfile } from './profile';
import { getTechniqueProgress } from './progress';
import { listSensors } from './sensors';
import { getOpenSession } from './sessions';
import { openTodoList } from './todo-list';

/**
 * Schema version 1, written through the repositories with elements that the pipeline detected in
 * simulated recordings. It stands for the files on skaters' phones: never regenerate it.
 */
const FILE_BYTES = readFileSync(path.join(__dirname, '../../test/fixtures/database-v1.sqlite'));

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase(FILE_BYTES);
});

test('the file is consistent after it is opened', async () => {
    expect(await database.execute('pragma integrity_check')).toEqual([['ok']]);
    expect(await database.execute('pragma foreign_key_check')).toEqual([]);
});

test('every row is present', async () => {
    const tables = Object.entries(await readAllTables(database));

    expect(Object.fromEntries(tables.map(([name, rows]) => [name, rows.length]))).toMatchObject({
        profiles: 1,
        sensors: 2,
        todo_days: 2,
        todo_items: 6,
        todo_template_items: 3,
        sessions: 3,
        attempts: 10,
        sample_blocks: 17,
    });
});

test('the profile is read', async () => {
    expect(await getProfile(database)).toMatchObject({
        nickname: 'Zoë ⛸️',
        handedness: 'left',
        spinDirection: 'counterclockwise',
        level: 'intermediate',
        units: 'imperial',
        onboardingDone: true,
    });
});

test('the sensors are read with their calibration', async () => {
    const upAxis = [-0.03, 0.01, 1].map((value) => expect.closeTo(value));

    expect(await listSensors(database)).toMatchObject([
        { name: 'Blue strap', foot: 'left', firmware: '1.4.2', calibration: { upAxis } },
        { name: 'WT901BLE67', foot: 'right', calibration: null },
    ]);
});

test('a list keeps its counts', async () => {
    expect(await getDoneCounts(database, '2026-06-16')).toEqual({
        waltz_jump: 1,
        toe_loop: 1,
        slalom: 0,
    });
});

test('the template fills a new day', async () => {
    expect((await openTodoList(database, '2026-06-18', NOW_MS)).items).toMatchObject([
        { techniqueId: 'waltz_jump', targetAttempts: 3, note: 'Knees soft, café after' },
        { techniqueId: 'toe_loop', targetAttempts: 1 },
        { techniqueId: 'slalom', targetAttempts: 2 },
    ]);
});

test('the paused session is still open', async () => {
    expect(await getOpenSession(database)).toMatchObject({ state: 'paused', activeMs: 600_000 });
});

test('every attempt is read through its session, with its score', async () => {
    const scores: Record<string, number | null> = {};
    for (const session of await listSessionHistory(database)) {
        for (const { id, score } of await listSessionAttempts(database, session.id)) {
            scores[id] = score;
        }
    }

    expect(scores).toEqual({
        pruned: 76,
        favorite: 93,
        relabeled: 84,
        set: 92,
        glide: 85,
        stop: 82,
        turn: 80,
        spin: 86,
        unrecognized: null,
        'one-sensor': 94,
    });
});

test('the favorite is listed', async () => {
    expect(await listFavoriteAttempts(database)).toMatchObject([{ id: 'favorite' }]);
});

test('the trend and the two-sensor best are read', async () => {
    const range = getTrailingRange('2026-06-17', 7);

    expect(await getTechniqueProgress(database, 'waltz_jump', range)).toMatchObject({
        points: [{ averageScore: 93 }, { averageScore: 94 }],
        scores: { bestAttemptId: 'favorite' },
    });
});

test('stored samples decode to the rotation of their jump', async () => {
    const [block] = await listSampleBlocks(database, 'relabeled');

    const peakDps = Math.max(...readTrace(block).map((point) => point.rotationDps));

    expect(peakDps).toBeGreaterThan(500);
    expect(peakDps).toBeLessThan(800);
});

test('the relabeled attempt is a personal example', async () => {
    expect(await listPersonalExamples(database)).toMatchObject([
        { techniqueId: 'toe_loop', features: { values: { jump: { rotationDeg: 360 } } } },
    ]);
});

test('an attempt without samples is rescored from its stored measurements', async () => {
    await relabelAttempt(database, 'pruned', 'salchow');

    expect((await getAttempt(database, 'pruned'))?.score).toBeGreaterThan(40);
});
