/** @jest-environment ./test/support/time-zone-environment.js */
import { getTrailingRange, toDayKey } from '@/helpers/day-keys';

import { createTestDatabase, type TestDatabase } from '../../test/support/database';
import { getDoneCounts, planTechniques, saveElement } from '../../test/support/records';
import { relabelAttempt } from './attempt-writes';
import { getTechniqueProgress } from './progress';
import { setRepeatDaily } from './todo-edits';
import { openTodoList } from './todo-list';

declare function setTimeZone(name: string): void;

/** Already 18 June in UTC and in Auckland. */
const LATE_EVENING_MS = Date.parse('2026-06-17T23:30:00-07:00');

let database: TestDatabase;

beforeEach(async () => {
    setTimeZone('America/Los_Angeles');
    database = await createTestDatabase();
    await planTechniques(database, ['waltz_jump', 'axel'], '2026-06-17');
});

async function listTrendDayKeys(lastDayKey: string) {
    const progress = await getTechniqueProgress(
        database,
        'waltz_jump',
        getTrailingRange(lastDayKey, 7),
    );
    return progress.points.map((point) => point.dayKey);
}

test('an attempt late in the evening counts toward the local day', async () => {
    await saveElement(database, { startMs: LATE_EVENING_MS });

    expect(await getDoneCounts(database, '2026-06-17')).toEqual({ waltz_jump: 1, axel: 0 });
});

test('an attempt keeps its day in a trend after a time zone change', async () => {
    await saveElement(database, { startMs: LATE_EVENING_MS });

    setTimeZone('Pacific/Auckland');

    expect(await listTrendDayKeys('2026-06-18')).toEqual(['2026-06-17']);
});

test('a relabel after a time zone change counts toward the day that was skated', async () => {
    const { attempt } = await saveElement(database, { startMs: LATE_EVENING_MS });

    setTimeZone('Pacific/Auckland');
    await relabelAttempt(database, attempt.id, 'axel');

    expect(await getDoneCounts(database, '2026-06-17')).toEqual({ waltz_jump: 0, axel: 1 });
});

test('returning to an earlier date across the date line does not copy the template again', async () => {
    const openCurrentDay = () => openTodoList(database, toDayKey(LATE_EVENING_MS), LATE_EVENING_MS);
    await setRepeatDaily(database, '2026-06-17', true, LATE_EVENING_MS);
    const expectedList = await openCurrentDay();

    setTimeZone('Pacific/Auckland');
    expect((await openCurrentDay()).items[0].dayKey).toBe('2026-06-18');
    setTimeZone('America/Los_Angeles');

    expect(await openCurrentDay()).toEqual(expectedList);
});

test('both ends of the 25-hour day of a daylight saving change share one trend point', async () => {
    await saveElement(database, { startMs: Date.parse('2026-11-01T00:15:00-07:00') });
    await saveElement(database, { startMs: Date.parse('2026-11-01T23:45:00-08:00') });

    expect(await listTrendDayKeys('2026-11-02')).toEqual(['2026-11-01']);
});
