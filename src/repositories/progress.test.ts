import { addDays, getDayStartMs, getTrailingRange } from '@/helpers/day-keys';

import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import { insertAttempt, TODAY } from '../../test/support/records';
import type { Attempt } from './attempts';
import { getTechniqueProgress, getTechniqueScores, listProgressOverview } from './progress';

const LAST_30_DAYS = getTrailingRange(TODAY, 30);

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

function insertDaysAgo(dayCount: number, overrides: Partial<Attempt> = {}) {
    const startedAtMs = getDayStartMs(addDays(TODAY, -dayCount));
    return insertAttempt(database, { startedAtMs, ...overrides });
}

function getWaltzJumpProgress(range = LAST_30_DAYS) {
    return getTechniqueProgress(database, 'waltz_jump', range);
}

test('a trend has one point per skated day, with the average score', async () => {
    await insertDaysAgo(5, { score: 50 });
    await insertDaysAgo(5, { score: 61 });
    await insertDaysAgo(0, { score: 80 });

    expect((await getWaltzJumpProgress()).points).toEqual([
        { dayKey: '2026-06-12', averageScore: 56, attemptCount: 2 },
        { dayKey: '2026-06-17', averageScore: 80, attemptCount: 1 },
    ]);
});

test('the average of a trend weighs attempts, not days', async () => {
    await insertDaysAgo(5, { score: 50 });
    await insertDaysAgo(5, { score: 50 });
    await insertDaysAgo(0, { score: 80 });

    expect(await getWaltzJumpProgress()).toMatchObject({
        attemptCount: 3,
        averageScore: 60,
        scoreChange: 30,
    });
});

test.each([7, 30, 90])(
    'a %i-day window includes its first day and no earlier one',
    async (dayCount) => {
        await insertDaysAgo(dayCount, { score: 10 });
        await insertDaysAgo(dayCount - 1, { score: 90 });

        const progress = await getWaltzJumpProgress(getTrailingRange(TODAY, dayCount));

        expect(progress.points).toMatchObject([{ averageScore: 90 }]);
    },
);

test('unrecognized attempts and other techniques stay out of a trend', async () => {
    await insertDaysAgo(0, { score: 80 });
    await insertDaysAgo(0, { techniqueId: null });
    await insertDaysAgo(0, { techniqueId: 'axel', score: 20 });

    expect(await getWaltzJumpProgress()).toMatchObject({ attemptCount: 1, averageScore: 80 });
});

test('a one-sensor attempt counts in every subscore average but balance', async () => {
    await insertDaysAgo(0, { score: 80 });
    await insertDaysAgo(0, { score: 40, sensorCount: 1 });

    const { subscoreAverages } = await getWaltzJumpProgress();

    expect(subscoreAverages).toEqual({ balance: 80, edge: 60, rhythm: 60, power: 60 });
});

test('each direction has its own trend when both were skated', async () => {
    await insertDaysAgo(0, { score: 80, direction: 'counterclockwise' });
    await insertDaysAgo(0, { score: 40, direction: 'clockwise' });

    expect((await getWaltzJumpProgress()).directions).toMatchObject([
        { direction: 'counterclockwise', averageScore: 80 },
        { direction: 'clockwise', averageScore: 40 },
    ]);
});

test('a single direction is not split out', async () => {
    await insertDaysAgo(0, { direction: 'clockwise' });

    expect((await getWaltzJumpProgress()).directions).toEqual([]);
});

test('a technique that was never skated has an empty trend', async () => {
    expect(await getWaltzJumpProgress()).toMatchObject({
        points: [],
        averageScore: null,
        scoreChange: null,
        scores: null,
    });
});

test('the best score belongs to the first attempt that reached it, at any time', async () => {
    const best = await insertDaysAgo(400, { score: 90 });
    await insertDaysAgo(2, { score: 90 });
    await insertDaysAgo(1, { score: 60 });

    expect(await getTechniqueScores(database)).toEqual({
        waltz_jump: {
            techniqueId: 'waltz_jump',
            bestScore: 90,
            bestAttemptId: best.id,
            lastScore: 60,
        },
    });
});

test('a one-sensor attempt does not replace a two-sensor best', async () => {
    await insertDaysAgo(1, { score: 70 });
    await insertDaysAgo(0, { score: 99, sensorCount: 1 });

    expect((await getWaltzJumpProgress()).scores).toMatchObject({ bestScore: 70, lastScore: 99 });
});

test('the overview lists every scored technique, most attempts in the window first', async () => {
    await insertDaysAgo(100, { techniqueId: 'slalom' });
    await insertDaysAgo(1, { techniqueId: 'loop', score: 40 });
    await insertDaysAgo(1, { techniqueId: 'axel', score: 50 });
    await insertDaysAgo(0, { techniqueId: 'axel', score: 60 });

    expect(await listProgressOverview(database, LAST_30_DAYS)).toMatchObject([
        {
            techniqueId: 'axel',
            attemptCount: 2,
            points: [{ averageScore: 50 }, { averageScore: 60 }],
        },
        { techniqueId: 'loop', attemptCount: 1, points: [{ averageScore: 40 }] },
        { techniqueId: 'slalom', attemptCount: 0, points: [] },
    ]);
});

test('the overview is empty while no attempt is recognized', async () => {
    await insertDaysAgo(0, { techniqueId: null });

    expect(await listProgressOverview(database, LAST_30_DAYS)).toEqual([]);
});
