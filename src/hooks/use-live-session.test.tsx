import { act, renderHook } from '@testing-library/react-native';

import { updateTodoItem } from '@/repositories/todo-edits';

import { createTechniqueRows } from '../../dev/skater/movements';
import { startAppSession } from '../../test/support/app-harness';
import { flushQueries } from '../../test/support/data-hooks';
import { planTechniques } from '../../test/support/records';
import { installFakeTimers } from '../../test/support/session-harness';
import { useSessionAttempts } from './use-attempts';
import { useActiveTimeMs, useCurrentTodoItem, useLiveSession } from './use-live-session';
import { usePairedSensors } from './use-sensors';
import { useServiceEvents } from './use-service-events';

installFakeTimers();

test('frames cause no render', async () => {
    const { wrapper } = await startAppSession();
    const useLiveState = jest.fn(() => [useLiveSession(), usePairedSensors()]);
    renderHook(useLiveState, { wrapper });

    for (let second = 0; second < 10; second += 1) await flushQueries(1_000);

    expect(useLiveState).toHaveBeenCalledTimes(1);
});

test('a replayed jump reaches the feed with its score', async () => {
    const { wrapper, link, sessionId } = await startAppSession();
    const { result } = renderHook(
        () => {
            useServiceEvents();
            return useSessionAttempts(sessionId).data;
        },
        { wrapper },
    );

    void link.play(createTechniqueRows('waltz_jump'));
    await flushQueries(10_000);

    expect(result.current).toMatchObject([
        { techniqueId: 'waltz_jump', score: expect.any(Number) },
    ]);
});

test('the active time stops during a pause', async () => {
    const { wrapper, services } = await startAppSession();
    const { result } = renderHook(useActiveTimeMs, { wrapper });
    await flushQueries(2_000);

    await services.session.actions.pause();
    await flushQueries(5_000);

    expect(result.current).toBe(5_000);
});

test('the current item is the first that is not done, until the skater picks another', async () => {
    const { wrapper, services } = await startAppSession();
    const items = await planTechniques(services.database, ['slalom', 'mohawk', 'loop']);
    await updateTodoItem(services.database, items[0].id, { manualDone: true });
    const { result } = renderHook(useCurrentTodoItem, { wrapper });
    await flushQueries();
    expect(result.current).toMatchObject({ item: { techniqueId: 'mohawk' }, index: 1 });

    act(() => services.session.actions.pickTodoItem(items[2].id));

    expect(result.current).toMatchObject({ item: { techniqueId: 'loop' }, index: 2 });
});
