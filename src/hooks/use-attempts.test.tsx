import { renderHook } from '@testing-library/react-native';

import { createHookHarness, flushQueries, type HookHarness } from '../../test/support/data-hooks';
import { insertAttempt } from '../../test/support/records';
import { useDeleteAttempt, useRelabelAttempt } from './use-attempts';
import { useDeleteSession } from './use-history';

let harness: HookHarness;

beforeEach(async () => {
    harness = await createHookHarness();
    jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a relabel reloads the personal examples of the session service', async () => {
    const { id } = await insertAttempt(harness.database);

    renderHook(useRelabelAttempt, harness).result.current.mutate({ id, techniqueId: 'axel' });
    await flushQueries();

    expect(harness.session.reloadExamples).toHaveBeenCalledTimes(1);
});

test.each([
    ['an attempt', useDeleteAttempt, 'id'],
    ['a session', useDeleteSession, 'sessionId'],
] as const)('deleting %s reloads the personal examples', async (_, useDelete, idName) => {
    const attempt = await insertAttempt(harness.database);

    renderHook(useDelete, harness).result.current.mutate(attempt[idName]);
    await flushQueries();

    expect(harness.session.reloadExamples).toHaveBeenCalledTimes(1);
});
