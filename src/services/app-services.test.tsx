import { listSensors } from '@/repositories/sensors';
import { getOpenSession } from '@/repositories/sessions';

import { startAppSession, startPairedApp } from '../../test/support/app-harness';
import { failStatements } from '../../test/support/expo-sqlite';
import {
    advanceTime,
    CONNECT_TIME_MS,
    installFakeTimers,
} from '../../test/support/session-harness';

installFakeTimers();

test.each([
    ['background', 'interrupted'],
    ['inactive', null],
] as const)(
    'after 10 s without frames, a return from %s gives the pause %s',
    async (state, reason) => {
        const { services, clock, setAppState } = await startAppSession();
        setAppState(state);
        clock.advance(10_000);

        setAppState('active');

        expect(services.session.store.getState().liveSession?.pauseReason).toBe(reason);
    },
);

test('a session keeps running in the background while frames arrive', async () => {
    const { services, setAppState } = await startAppSession();
    setAppState('background');
    await advanceTime(10_000);

    setAppState('active');

    expect(services.session.store.getState().liveSession?.pauseReason).toBeNull();
});

test('without a session, the sensors are disconnected for the time in the background', async () => {
    const { services, setAppState } = await startPairedApp();
    const getConnection = () => services.sensors.store.getState().pairedSensors.left?.connection;

    setAppState('background');
    await advanceTime(10_000);
    expect(getConnection()).toBe('disconnected');

    setAppState('active');
    await advanceTime(CONNECT_TIME_MS);
    expect(getConnection()).toBe('connected');
});

describe('deleting all data', () => {
    test('removes the open session and the sensors', async () => {
        const { services } = await startAppSession();

        await services.deleteAllData();

        expect(services.session.store.getState().liveSession).toBeNull();
        expect(await getOpenSession(services.database)).toBeNull();
        expect(await listSensors(services.database)).toEqual([]);
    });

    test('disconnects the sensors', async () => {
        const { services, link } = await startAppSession();
        await services.deleteAllData();
        const onFrame = jest.fn();
        link.onFrame(onFrame);

        await advanceTime(5_000);

        expect(onFrame).not.toHaveBeenCalled();
    });

    test('removes the open session although the file cannot be rewritten', async () => {
        const { services, platform } = await startAppSession();
        failStatements(platform.databaseName, (sql) => sql === 'vacuum');

        await services.deleteAllData();

        expect(services.session.store.getState().liveSession).toBeNull();
    });

    test('resets the flags', async () => {
        const { services } = await startPairedApp();
        services.flags.set('isSoundOn', false);

        await services.deleteAllData();

        expect(services.flags.get('isSoundOn')).toBe(true);
    });
});

test('stop leaves no timer running', async () => {
    const { services } = await startAppSession();

    await services.stop();

    expect(jest.getTimerCount()).toBe(0);
});
