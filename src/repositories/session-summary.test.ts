import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import { insertAttempt, insertSession, NOW_MS, planTechniques } from '../../test/support/records';
import type { Attempt } from './attempts';
import { getSessionSummary } from './session-summary';

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

async function summarizeAttempts(series: Partial<Attempt>[]) {
    const { id: sessionId } = await insertSession(database);
    for (const [index, overrides] of series.entries()) {
        await insertAttempt(database, { sessionId, startedAtMs: NOW_MS + index, ...overrides });
    }
    return getSessionSummary(database, sessionId);
}

test('a deleted session has no summary', async () => {
    expect(await getSessionSummary(database, 'missing')).toBeNull();
});

test('a session with no attempts has no scores', async () => {
    expect(await summarizeAttempts([])).toMatchObject({
        attemptCount: 0,
        averageScore: null,
        techniques: [],
        personalBests: [],
        weakest: null,
    });
});

test('unrecognized attempts are counted apart and stay out of the average', async () => {
    const summary = await summarizeAttempts([{ score: 60 }, { score: 81 }, { techniqueId: null }]);

    expect(summary).toMatchObject({
        attemptCount: 2,
        unrecognizedCount: 1,
        averageScore: 71,
        bestScore: 81,
    });
});

test('techniques are listed by attempt count, each with its scores', async () => {
    const summary = await summarizeAttempts([
        { techniqueId: 'axel', score: 90 },
        { techniqueId: 'slalom', score: 60 },
        { techniqueId: 'slalom', score: 70 },
    ]);

    expect(summary?.techniques).toMatchObject([
        { techniqueId: 'slalom', attemptCount: 2, averageScore: 65, bestScore: 70 },
        { techniqueId: 'axel', attemptCount: 1, averageScore: 90, bestScore: 90 },
    ]);
});

test('only jumps count as jumps', async () => {
    const summary = await summarizeAttempts([
        { techniqueId: 'axel' },
        { techniqueId: 'bunny_hop' },
        { techniqueId: 'three_turn' },
    ]);

    expect(summary?.jumpCount).toBe(2);
});

test('each technique reports only its highest new personal best', async () => {
    await insertAttempt(database, { techniqueId: 'axel', score: 50, startedAtMs: NOW_MS - 1 });
    await insertAttempt(database, { techniqueId: 'loop', score: 90, startedAtMs: NOW_MS - 1 });

    const summary = await summarizeAttempts([
        { techniqueId: 'axel', score: 60 },
        { techniqueId: 'axel', score: 70 },
        { techniqueId: 'loop', score: 80 },
    ]);

    expect(summary?.personalBests).toMatchObject([{ techniqueId: 'axel', score: 70 }]);
});

test('the weakest subscore is the lowest average, ignoring unmeasured balance', async () => {
    const summary = await summarizeAttempts([
        { techniqueId: 'axel', sensorCount: 1 },
        { techniqueId: 'loop', rhythm: 30 },
        { techniqueId: 'loop', rhythm: 50 },
    ]);

    expect(summary?.weakest).toEqual({ techniqueId: 'loop', subscoreName: 'rhythm', average: 40 });
});

test('to-do completion covers the day of the session', async () => {
    await planTechniques(database, ['waltz_jump', 'axel']);
    await planTechniques(database, ['loop'], '2026-06-18');

    const summary = await summarizeAttempts([{}, {}, {}]);

    expect(summary?.todoProgress).toMatchObject({ itemCount: 2, doneItemCount: 1 });
});
