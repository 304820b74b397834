import { renderHook } from '@testing-library/react-native';

import { listSessionAttempts } from '@/repositories/attempts';
import { PAGE_SIZE } from '@/repositories/paging';

import { createHookHarness, flushQueries, type HookHarness } from '../../test/support/data-hooks';
import { insertAttempt, insertSession, planTechniques } from '../../test/support/records';
import { showSavedAttempt } from './attempt-cache';
import { useSessionAttempts } from './use-attempts';
import { useTodoList } from './use-todo-list';

const sessionId = 'session';
const EARLIER_ATTEMPT_COUNT = PAGE_SIZE + 5;

let harness: HookHarness;

beforeEach(async () => {
    harness = await createHookHarness();
    await insertSession(harness.database, { id: sessionId });
    for (let index = 0; index < EARLIER_ATTEMPT_COUNT; index++) {
        await insertAttempt(harness.database, { sessionId });
    }
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function renderFeed() {
    const { result } = renderHook(() => ({ ...useSessionAttempts(sessionId) }), harness);
    await flushQueries();
    return result;
}

async function saveNextAttempt() {
    await insertAttempt(harness.database, { sessionId });
    const [attempt] = await listSessionAttempts(harness.database, sessionId);
    return attempt;
}

test('a saved attempt tops the feed without a query', async () => {
    const feed = await renderFeed();
    const attempt = await saveNextAttempt();
    harness.database.failStatements(() => true);

    showSavedAttempt(harness.queryClient, attempt);
    await flushQueries();

    expect(feed.current).toMatchObject({ isSuccess: true, data: { 0: attempt } });
});

test('the earlier rows keep their identity, so memoized rows do not render again', async () => {
    const feed = await renderFeed();
    const earlierRows = new Set(feed.current.data);
    const attempt = await saveNextAttempt();

    showSavedAttempt(harness.queryClient, attempt);
    await flushQueries();

    expect(feed.current.data?.filter((row) => !earlierRows.has(row))).toEqual([attempt]);
});

test('an attempt that the feed has already read is not added again', async () => {
    const attempt = await saveNextAttempt();
    const feed = await renderFeed();

    showSavedAttempt(harness.queryClient, attempt);
    await flushQueries();

    expect(feed.current.data).toHaveLength(PAGE_SIZE);
});

test('the next page after a saved attempt neither repeats nor skips a row', async () => {
    const feed = await renderFeed();
    showSavedAttempt(harness.queryClient, await saveNextAttempt());

    void feed.current.fetchNextPage();
    await flushQueries();

    expect(feed.current.data).toHaveLength(EARLIER_ATTEMPT_COUNT + 1);
    expect(new Set(feed.current.data?.map((row) => row.id)).size).toBe(EARLIER_ATTEMPT_COUNT + 1);
});

test('an attempt that is saved while a page loads is not lost', async () => {
    const feed = await renderFeed();
    const attempt = await saveNextAttempt();

    void feed.current.fetchNextPage();
    showSavedAttempt(harness.queryClient, attempt);
    await flushQueries();

    expect(feed.current.data?.[0]).toEqual(attempt);
});

test('a saved attempt updates the to-do count', async () => {
    await planTechniques(harness.database, ['waltz_jump']);
    const { result } = renderHook(() => useTodoList().data, harness);
    await renderFeed();

    showSavedAttempt(harness.queryClient, await saveNextAttempt());
    await flushQueries();

    expect(result.current?.items).toMatchObject([{ doneAttempts: 1 }]);
});
