import { listSensors } from '@/repositories/sensors';

import { REPLAY_SENSORS } from '../../../dev/sensors/replay-sensors';
import { createToeLiftRows } from '../../../dev/skater/movements';
import { createTestDatabase } from '../../../test/support/database';
import {
    advanceTime,
    CONNECT_TIME_MS,
    connectSensor,
    installFakeTimers,
    pairSensors,
    startSessionHarness,
} from '../../../test/support/session-harness';
import { createDevPlatform } from '../../../dev/dev-platform';
import { startSensorManager } from './sensor-manager';

installFakeTimers();

async function startPairedHarness() {
    const harness = await startSessionHarness();
    await pairSensors(harness.sensors);
    return harness;
}

describe('Bluetooth status', () => {
    test('without saved sensors, launch and foreground do not use the radio', async () => {
        const { link, clock } = createDevPlatform();
        const radioMethods = ['getStatus', 'requestAccess', 'scan', 'connect'] as const;
        const spies = radioMethods.map((name) => jest.spyOn(link, name));

        const sensors = await startSensorManager({
            database: await createTestDatabase(),
            link,
            clock,
        });
        await sensors.handleForeground();
        await advanceTime(5_000);

        expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
    });

    test('a refused request shows as permissionDenied', async () => {
        const { sensors, link } = await startSessionHarness();
        link.setBluetoothStatus('permissionDenied');

        await sensors.actions.requestAccess();

        expect(sensors.store.getState().bluetoothStatus).toBe('permissionDenied');
    });

    test('a permission granted without an event is found on foreground', async () => {
        const { sensors, link } = await startSessionHarness();
        link.setBluetoothStatus('permissionDenied');
        await sensors.actions.requestAccess();
        link.conditions.setState({ bluetoothStatus: 'ready' });

        await sensors.handleForeground();

        expect(sensors.store.getState().bluetoothStatus).toBe('ready');
    });

    test('switching Bluetooth on reconnects sensors whose retries have ended', async () => {
        const { sensors, link, getPairedSensors } = await startPairedHarness();
        await sensors.actions.requestAccess();
        link.setBluetoothStatus('poweredOff');
        await advanceTime(61_000);

        link.setBluetoothStatus('ready');
        await advanceTime(CONNECT_TIME_MS);

        expect(getPairedSensors().left?.connection).toBe('connected');
    });
});

describe('saved sensors', () => {
    test('they connect at launch', async () => {
        const { database, stop } = await startPairedHarness();
        await stop();

        const { getPairedSensors } = await startSessionHarness({ database });
        await advanceTime(CONNECT_TIME_MS);

        expect(getPairedSensors()).toMatchObject({
            left: { connection: 'connected' },
            right: { connection: 'connected' },
        });
    });

    test('a dropped sensor reconnects when it is back in range', async () => {
        const { link, getPairedSensors } = await startPairedHarness();
        link.dropSensor('right');
        await advanceTime(20_000);

        link.restoreSensors();
        await advanceTime(4_000);

        expect(getPairedSensors().right?.connection).toBe('connected');
    });

    test("with timers stopped, one sensor's frames run the other's deadlines", async () => {
        const { database, stop } = await startPairedHarness();
        await stop();
        const { link, clock } = createDevPlatform();
        const onFrame = jest.spyOn(link, 'onFrame');
        const sensors = await startSensorManager({ database, link, clock });
        await advanceTime(CONNECT_TIME_MS);
        const [sendFrames] = onFrame.mock.calls[0];

        clock.advance(2_500);
        sendFrames(REPLAY_SENSORS.left.id, [], clock.getTimeMs());

        expect(sensors.store.getState().pairedSensors.right?.connection).toBe('reconnecting');
    });

    test('a drained battery is reported as low', async () => {
        const { link, getPairedSensors } = await startPairedHarness();

        link.setFaults({ isBatteryLow: true });
        await advanceTime(1_000);

        expect(getPairedSensors().left).toMatchObject({ batteryPct: 9, isBatteryLow: true });
    });

    test('a battery reading that fluctuates shows its lowest value', async () => {
        const { link, getPairedSensors } = await startPairedHarness();
        const getBattery = jest.spyOn(link, 'battery');

        for (const batteryPct of [60, 58, 61, 59]) {
            getBattery.mockReturnValue(batteryPct);
            await advanceTime(1_000);
        }

        expect(getPairedSensors().left?.batteryPct).toBe(58);
    });

    test('swapping exchanges the feet without a reconnection', async () => {
        const { sensors, getPairedSensors } = await startPairedHarness();

        await sensors.actions.swapFeet();

        expect(getPairedSensors()).toMatchObject({
            left: { id: REPLAY_SENSORS.right.id, connection: 'connected' },
            right: { id: REPLAY_SENSORS.left.id, connection: 'connected' },
        });
    });

    test('a new name is shown and saved', async () => {
        const { sensors, database, getPairedSensors } = await startPairedHarness();

        await sensors.actions.renameSensor(REPLAY_SENSORS.left.id, ' Blue strap ');

        expect(getPairedSensors().left?.name).toBe('Blue strap');
        expect((await listSensors(database))[0].name).toBe('Blue strap');
    });

    test('a forgotten sensor is disconnected and not retried', async () => {
        const { sensors, link, getPairedSensors } = await startPairedHarness();
        await sensors.actions.forgetSensor(REPLAY_SENSORS.left.id);
        const sendingIds = new Set<string>();
        link.onFrame((sensorId) => sendingIds.add(sensorId));

        await advanceTime(10_000);

        expect(getPairedSensors().left).toBeNull();
        expect([...sendingIds]).toEqual([REPLAY_SENSORS.right.id]);
    });

    test('stop leaves no timer running', async () => {
        const { stop } = await startPairedHarness();

        await stop();

        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('toe-lift check', () => {
    const TOE_LIFT_TIME_MS = 6_000;

    async function runToeLiftCheck(harness: Awaited<ReturnType<typeof startSessionHarness>>) {
        const onStatus = jest.fn();
        harness.sensors.watchToeLift('left', onStatus);
        await advanceTime(1_000);
        void harness.link.play(createToeLiftRows('left'));
        await advanceTime(TOE_LIFT_TIME_MS);
        return onStatus.mock.calls.flat();
    }

    test('a lift on the expected foot confirms that sensor only', async () => {
        const harness = await startPairedHarness();

        expect(await runToeLiftCheck(harness)).toEqual(['confirmed']);
        expect(harness.getPairedSensors()).toMatchObject({
            left: { isToeLiftChecked: true },
            right: { isToeLiftChecked: false },
        });
    });

    test('a sensor assigned to the wrong foot is reported', async () => {
        const harness = await startSessionHarness();
        await connectSensor(harness.sensors, 'left');
        await harness.sensors.actions.assignFoot('right');

        expect(await runToeLiftCheck(harness)).toEqual(['wrongFoot']);
    });

    test('swapping feet clears the result', async () => {
        const harness = await startPairedHarness();
        await runToeLiftCheck(harness);

        await harness.sensors.actions.swapFeet();

        expect(harness.getPairedSensors().right?.isToeLiftChecked).toBe(false);
    });
});
