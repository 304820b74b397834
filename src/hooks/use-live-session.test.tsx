import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { listSensors } from '@/repositories/sensors';
import { getOpenSession } from '@/repositories/sessions';
import { updateTodoItem } from '@/repositories/todo-edits';
import { startAppServices } from '@/services/app-services';

import { createDevPlatform } from '../../dev/dev-platform';
import { createTechniqueRows } from '../../dev/skater/movements';
import { flushQueries } from '../../test/support/data-hooks';
import { resetDatabases } from '../../test/support/expo-sqlite';
import { resetStores } from '../../test/support/mmkv';
import { planTechniques } from '../../test/support/records';
import { installFakeTimers, pairSensors } from '../../test/support/session-harness';
import { createQueryClient } from './query-client';
import { useSessionAttempts } from './use-attempts';
import { useDeleteAllData } from './use-delete-all-data';
import { useActiveTimeMs, useCurrentTodoItem, useLiveSession } from './use-live-session';
import { usePairedSensors } from './use-sensors';
import { useServiceEvents } from './use-service-events';
import { ServicesContext } from './use-services';

jest.mock('expo-sqlite', () => jest.requireActual('../../test/support/expo-sqlite'));
jest.mock('react-native-mmkv', () => jest.requireActual('../../test/support/mmkv'));
jest.mock('@/services/feedback/feedback-player', () => ({
    createFeedbackPlayer: jest.requireActual('../../test/support/session-harness').createFeedbackPlayerStub,
}));

installFakeTimers();

/** The app's own services on the replay link, with a calibrated session. */
async function startSession() {
    resetDatabases();
    resetStores();
    const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { platform, link, clock } = createDevPlatform();
    const services = await startAppServices(platform);
    const setAppState: (state: AppStateStatus) => void = addAppStateListener.mock.calls[0][1];
    await pairSensors(services.sensors);
    const sessionId = await services.session.actions.start();
    await flushQueries(3_000);
    const queryClient = createQueryClient({ onMutationError: jest.fn() });

    function Providers({ children }: PropsWithChildren) {
        return (
            <ServicesContext value={services}>
                <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
            </ServicesContext>
        );
    }

    return { services, link, clock, sessionId, setAppState, wrapper: Providers };
}

test('frames cause no render', async () => {
    const { wrapper } = await startSession();
    const useLiveState = jest.fn(() => [useLiveSession(), usePairedSensors()]);
    renderHook(useLiveState, { wrapper });

    for (let second = 0; second < 10; second += 1) await flushQueries(1_000);

    expect(useLiveState).toHaveBeenCalledTimes(1);
});

test('a replayed jump reaches the feed with its score', async () => {
    const { wrapper, link, sessionId } = await startSession();
    const { result } = renderHook(
        () => {
            useServiceEvents();
            return useSessionAttempts(sessionId).data;
        },
        { wrapper },
    );

    void link.play(createTechniqueRows('waltz_jump'));
    await flushQueries(10_000);

    expect(result.current).toMatchObject([{ techniqueId: 'waltz_jump', score: expect.any(Number) }]);
});

test('the active time stops during a pause', async () => {
    const { wrapper, services } = await startSession();
    const { result } = renderHook(useActiveTimeMs, { wrapper });
    await flushQueries(2_000);

    await services.session.actions.pause();
    await flushQueries(5_000);

    expect(result.current).toBe(5_000);
});

test('the current item is the first that is not done, until the skater picks another', async () => {
    const { wrapper, services } = await startSession();
    const items = await planTechniques(services.database, ['slalom', 'mohawk', 'loop']);
    await updateTodoItem(services.database, items[0].id, { manualDone: true });
    const { result } = renderHook(useCurrentTodoItem, { wrapper });
    await flushQueries();
    expect(result.current).toMatchObject({ item: { techniqueId: 'mohawk' }, index: 1 });

    act(() => services.session.actions.pickTodoItem(items[2].id));

    expect(result.current).toMatchObject({ item: { techniqueId: 'loop' }, index: 2 });
});

test.each([
    ['background', 'interrupted'],
    ['inactive', null],
] as const)('after 10 s without frames, a return from %s gives the pause %s', async (state, reason) => {
    const { wrapper, clock, setAppState } = await startSession();
    const { result } = renderHook(useLiveSession, { wrapper });
    setAppState(state);
    clock.advance(10_000);

    await act(async () => setAppState('active'));

    expect(result.current?.pauseReason).toBe(reason);
});

test('deleting all data ends the session, disconnects the sensors and clears the flags', async () => {
    const { wrapper, services, link } = await startSession();
    services.flags.set('isSoundOn', false);
    const { result } = renderHook(useDeleteAllData, { wrapper });
    act(() => result.current.mutate());
    await flushQueries();
    const onFrame = jest.fn();
    link.onFrame(onFrame);

    await flushQueries(5_000);

    expect(onFrame).not.toHaveBeenCalled();
    expect(await getOpenSession(services.database)).toBeNull();
    expect(await listSensors(services.database)).toEqual([]);
    expect(services.flags.get('isSoundOn')).toBe(true);
});
