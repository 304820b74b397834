import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addDays, getDayStartMs } from '@/helpers/day-keys';
import { listSampleBlocks } from '@/repositories/attempts';
import { setRepeatDaily } from '@/repositories/todo-edits';

import { createHookHarness, flushQueries, type HookHarness } from '../../test/support/data-hooks';
import { readAllTables } from '../../test/support/database';
import { NOW_MS, planTechniques, saveElement, TODAY } from '../../test/support/records';
import { useDailyMaintenance } from './use-daily-maintenance';

const TOMORROW = addDays(TODAY, 1);

let harness: HookHarness;

beforeEach(async () => {
    harness = await createHookHarness();
    await planTechniques(harness.database, ['axel']);
    await setRepeatDaily(harness.database, TODAY, true, NOW_MS);
    jest.mocked(AppState.addEventListener).mockClear();
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function launchApp() {
    renderHook(useDailyMaintenance, harness);
    await flushQueries();
}

async function foregroundApp() {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener('active')));
    await flushQueries();
}

async function countTodoItems() {
    return (await readAllTables(harness.database)).todo_items.length;
}

async function saveDaysAgo(dayCount: number) {
    const startMs = getDayStartMs(addDays(TODAY, -dayCount));
    return (await saveElement(harness.database, { startMs })).attempt.id;
}

test('midnight copies the template once while the app stays open', async () => {
    await launchApp();

    harness.clock.getTimeMs.mockReturnValue(getDayStartMs(TOMORROW));
    await flushQueries(60_000);
    await flushQueries(60_000);

    expect(await countTodoItems()).toBe(2);
});

test('returning to the foreground on a new day copies the template at once', async () => {
    await launchApp();

    harness.clock.getTimeMs.mockReturnValue(getDayStartMs(TOMORROW));
    await foregroundApp();

    expect(await countTodoItems()).toBe(2);
});

test('a launch prunes expired samples', async () => {
    const attemptId = await saveDaysAgo(91);

    await launchApp();

    expect(await listSampleBlocks(harness.database, attemptId)).toEqual([]);
});

test('a new day prunes the samples that expired overnight', async () => {
    const attemptId = await saveDaysAgo(90);
    await launchApp();

    harness.clock.getTimeMs.mockReturnValue(getDayStartMs(TOMORROW));
    await foregroundApp();
    await flushQueries();

    expect(await listSampleBlocks(harness.database, attemptId)).toEqual([]);
});

test('pruning that failed runs again at the next launch', async () => {
    const attemptId = await saveDaysAgo(91);
    harness.database.failStatements((sql) => sql.startsWith('delete'));
    await launchApp();
    harness.database.failStatements(null);

    await launchApp();

    expect(await listSampleBlocks(harness.database, attemptId)).toEqual([]);
});

test('pruning that failed is not reported as a failed save', async () => {
    harness.database.failStatements((sql) => sql.startsWith('delete'));

    await launchApp();

    expect(harness.onMutationError).not.toHaveBeenCalled();
});

test('the last-opened day is not stored again after all data is deleted', async () => {
    await launchApp();
    expect(harness.flags.get('lastOpenedDayKey')).toBe(TODAY);

    harness.flags.clear();
    // Holds the queue, so that the list renders as loading before it loads again.
    void harness.database.read(() => new Promise((resolve) => setTimeout(resolve, 150)));
    void harness.queryClient.resetQueries();
    await flushQueries();
    await flushQueries();

    expect(harness.flags.get('lastOpenedDayKey')).toBeNull();
});
