import { getDayStartMs, getWeekRange } from '@/helpers/day-keys';

import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import { insertAttempt, insertSession, NOW_MS, TODAY } from '../../test/support/records';
import { listDaySessions, listSessionHistory, listSkatedDays } from './history';
import { PAGE_SIZE } from './paging';

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

test('skated days are the days of the range that have an attempt', async () => {
    for (const dayKey of ['2026-06-14', '2026-06-15', '2026-06-21', '2026-06-21', '2026-06-22']) {
        await insertAttempt(database, { startedAtMs: getDayStartMs(dayKey) });
    }
    await insertSession(database);

    expect(await listSkatedDays(database, getWeekRange(TODAY))).toEqual([
        '2026-06-15',
        '2026-06-21',
    ]);
});

test('the totals of a session leave out unrecognized attempts', async () => {
    const { id: sessionId } = await insertSession(database);
    await insertAttempt(database, { sessionId, techniqueId: 'axel', score: 60 });
    await insertAttempt(database, { sessionId, techniqueId: 'axel', score: 70 });
    await insertAttempt(database, { sessionId, techniqueId: 'loop', score: 80 });
    await insertAttempt(database, { sessionId, techniqueId: null });

    expect(await listSessionHistory(database)).toMatchObject([
        { attemptCount: 3, averageScore: 70, techniqueIds: ['axel', 'loop'] },
    ]);
});

test('a session with no recognized attempt has empty totals', async () => {
    await insertSession(database);
    await insertAttempt(database, { techniqueId: null });

    const emptyTotals = { attemptCount: 0, averageScore: null, techniqueIds: [] };
    expect(await listDaySessions(database, TODAY)).toMatchObject([emptyTotals, emptyTotals]);
});

test('the last page of the history ends with the oldest session', async () => {
    const oldest = await insertSession(database);
    for (let index = 1; index <= PAGE_SIZE; index++) {
        await insertSession(database, { startedAtMs: NOW_MS + index });
    }

    expect(await listSessionHistory(database, PAGE_SIZE)).toMatchObject([{ id: oldest.id }]);
});

test('a session that passes midnight is listed on both of its days', async () => {
    const { id } = await insertSession(database);
    await insertAttempt(database, { sessionId: id, startedAtMs: getDayStartMs('2026-06-18') });

    expect(await listDaySessions(database, TODAY)).toMatchObject([{ id }]);
    expect(await listDaySessions(database, '2026-06-18')).toMatchObject([{ id }]);
    expect(await listDaySessions(database, '2026-06-19')).toEqual([]);
});
