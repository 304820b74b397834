import { getDayStartMs } from '@/helpers/day-keys';
import { listDaySessions } from '@/repositories/history';
import { createSession } from '@/repositories/sessions';
import { setRepeatDaily } from '@/repositories/todo-edits';

import { createTestDatabase } from '../../test/support/database';
import {
    getDoneCounts,
    insertAttempt,
    NOW_MS,
    planTechniques,
    TODAY,
} from '../../test/support/records';
import { loadDemoHistory } from './demo-history';
import { planDemoDays } from './demo-plan';

const DAY_KEYS = planDemoDays(TODAY).map(({ dayKey }) => dayKey);
const FIRST_DAY_KEY = DAY_KEYS[0];
const LAST_DAY_KEY = DAY_KEYS[DAY_KEYS.length - 1];

/** Only `freeDayKeys` lack an attempt, so only they are simulated. */
async function createSkatedDatabase(freeDayKeys: string[]) {
    const database = await createTestDatabase();
    for (const dayKey of DAY_KEYS.filter((key) => !freeDayKeys.includes(key))) {
        await insertAttempt(database, { startedAtMs: getDayStartMs(dayKey) });
    }
    return database;
}

test('the skater scores higher on the last day than on the first', async () => {
    const database = await createSkatedDatabase([FIRST_DAY_KEY, LAST_DAY_KEY]);

    await loadDemoHistory(database, NOW_MS, jest.fn());

    const [first] = await listDaySessions(database, FIRST_DAY_KEY);
    const [last] = await listDaySessions(database, LAST_DAY_KEY);
    expect(last.averageScore).toBeGreaterThan(Number(first.averageScore));
    expect(first.attemptCount).toBeGreaterThan(0);
});

test('a day that has attempts is left as it is', async () => {
    const database = await createSkatedDatabase([]);

    await loadDemoHistory(database, NOW_MS, jest.fn());

    expect(await listDaySessions(database, LAST_DAY_KEY)).toMatchObject([{ attemptCount: 1 }]);
});

test('the daily template is not replaced', async () => {
    const database = await createSkatedDatabase([FIRST_DAY_KEY]);
    await planTechniques(database, ['axel']);
    await setRepeatDaily(database, TODAY, true, NOW_MS);

    await loadDemoHistory(database, NOW_MS, jest.fn());

    expect(await getDoneCounts(database, '2026-06-18')).toEqual({ axel: 0 });
});

test('an open session refuses the load', async () => {
    const database = await createSkatedDatabase([FIRST_DAY_KEY]);
    await createSession(database, { startedAtMs: NOW_MS, sensorIds: [] });

    await expect(loadDemoHistory(database, NOW_MS, jest.fn())).rejects.toThrow('is open');
});
