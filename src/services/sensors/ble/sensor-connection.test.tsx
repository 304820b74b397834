import * as fc from 'fast-check';
import { version as libraryVersion } from 'react-native-ble-plx/package.json';

import {
    createEdgewisePeripheral,
    type FakePeripheral,
} from '../../../../test/support/bluetooth/fake-peripherals';
import type { DropSignal } from '../../../../test/support/bluetooth/fake-radio';
import { countNativeListeners } from '../../../../test/support/bluetooth/native-events';
import {
    advanceUntilSettled,
    createTestLink,
    destroyTestLink,
} from '../../../../test/support/bluetooth/test-link';
import { describePlatform } from '../../../../test/support/describe-platform';

afterEach(destroyTestLink);

function createLinkNearLeft(overrides?: Partial<FakePeripheral>) {
    const testLink = createTestLink();
    const peripheral = createEdgewisePeripheral('left', overrides);
    testLink.radio.powerOn(peripheral);
    const connectLeft = () => advanceUntilSettled(testLink.link.connect('left'));
    const countDrops = () => testLink.events.filter(({ type }) => type === 'disconnected').length;
    return { ...testLink, peripheral, connectLeft, countDrops };
}

describe('connecting', () => {
    test('resolves to the firmware version and the foot flag', async () => {
        const { connectLeft } = createLinkNearLeft();

        expect(await connectLeft()).toEqual({ firmware: '1.4.2', suggestedFoot: 'right' });
    });

    test('succeeds without a Device Information service', async () => {
        const { connectLeft } = createLinkNearLeft({ readableValues: {} });

        expect(await connectLeft()).toMatchObject({ firmware: null });
    });

    test('delivers frames with the sensor id and the arrival time', async () => {
        const { link, connectLeft } = createLinkNearLeft();
        await connectLeft();

        const [sensorId, frames, arrivalAgeMs] = await advanceUntilSettled(
            new Promise<[string, unknown[], number]>((resolve) =>
                link.onFrame((id, received, arrivalMs) =>
                    resolve([id, received, Date.now() - arrivalMs]),
                ),
            ),
        );

        expect([sensorId, frames.length, arrivalAgeMs]).toEqual(['left', 4, 0]);
    });

    test('shares one attempt between overlapping calls', async () => {
        const { link, radio } = createLinkNearLeft();

        await advanceUntilSettled(Promise.all([link.connect('left'), link.connect('left')]));

        expect(radio.connections.get('left')?.monitors.size).toBe(1);
    });

    test('rejects at the timeout if the sensor is absent', async () => {
        const { link } = createLinkNearLeft();
        const startMs = Date.now();

        await expect(advanceUntilSettled(link.connect('absent', 2000))).rejects.toThrow();

        expect(Date.now() - startMs).toBe(2000);
    });

    test('reaches a sensor behind an absent one', async () => {
        const { link } = createLinkNearLeft();
        link.connect('absent', 60_000).catch(() => {});
        const startMs = Date.now();

        await advanceUntilSettled(link.connect('left', 3000));

        expect(Date.now() - startMs).toBeLessThan(6000);
    });

    test('closes the radio link if discovery never finishes', async () => {
        const { radio, connectLeft } = createLinkNearLeft();
        radio.isDiscoveryStalled = true;

        await expect(connectLeft()).rejects.toThrow('did not stream within 10000 ms');

        expect(radio.connections.size).toBe(0);
    });

    test('rejects a device without a sensor service', async () => {
        const { connectLeft } = createLinkNearLeft({ serviceUuids: [] });

        await expect(connectLeft()).rejects.toThrow('has no sensor service');
    });

    test('counts the notifications of a sensor that sends an invalid length', async () => {
        const { connectLeft } = createLinkNearLeft({
            createNotification: () => new Uint8Array(19),
        });

        await expect(connectLeft()).rejects.toThrow('(250 invalid notifications)');
    });

    test('reports no drop for a failed attempt', async () => {
        const { link, countDrops } = createLinkNearLeft();

        await advanceUntilSettled(link.connect('absent', 1000).catch(() => {}));

        expect(countDrops()).toBe(0);
    });
});

describe('disconnecting', () => {
    test('reports no drop', async () => {
        const { link, connectLeft, countDrops } = createLinkNearLeft();
        await connectLeft();

        await advanceUntilSettled(link.disconnect('left'));

        expect(countDrops()).toBe(0);
    });

    test('keeps the last battery level', async () => {
        const { link, connectLeft } = createLinkNearLeft();
        await connectLeft();

        await advanceUntilSettled(link.disconnect('left'));

        expect(link.battery('left')).toBe(81);
    });

    test('leaves no radio link, at whichever step of an attempt it happens', async () => {
        const { link, radio } = createLinkNearLeft();

        for (let microtaskCount = 0; microtaskCount < 60; microtaskCount++) {
            const attempt = link.connect('left').catch(() => 'rejected');
            for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
            await advanceUntilSettled(link.disconnect('left'));
            await jest.advanceTimersByTimeAsync(400);

            expect([await attempt, radio.connections.size]).toEqual(['rejected', 0]);
        }
    });
});

describe('a drop', () => {
    test('cannot hit the Android crash of library versions before 3.5.1', () => {
        expect(libraryVersion.localeCompare('3.5.1', 'en', { numeric: true })).not.toBe(-1);
    });

    test.each<DropSignal[]>([
        ['monitorError', 'monitorRejection', 'disconnectionEvent'],
        ['monitorError', 'disconnectionEvent', 'monitorRejection'],
        ['monitorRejection', 'monitorError', 'disconnectionEvent'],
        ['monitorRejection', 'disconnectionEvent', 'monitorError'],
        ['disconnectionEvent', 'monitorError', 'monitorRejection'],
        ['disconnectionEvent', 'monitorRejection', 'monitorError'],
    ])('signalled by %s, %s and %s starts one reconnection', async (...signals) => {
        const { link, radio, peripheral, connectLeft } = createLinkNearLeft();
        await connectLeft();
        const reconnections: Promise<unknown>[] = [];
        const unsubscribe = link.onState(() => reconnections.push(link.connect('left')));

        await radio.powerOff('left', signals);
        unsubscribe();
        radio.powerOn(peripheral);

        expect(await advanceUntilSettled(Promise.all(reconnections))).toHaveLength(1);
    });

    test('is reported when Bluetooth is switched off', async () => {
        const { radio, connectLeft, countDrops } = createLinkNearLeft();
        await connectLeft();

        await radio.setState('PoweredOff');

        expect(countDrops()).toBe(1);
    });

    test('of one sensor leaves the other streaming', async () => {
        const { link, radio, frames, connectLeft } = createLinkNearLeft();
        radio.powerOn(createEdgewisePeripheral('right'));
        await connectLeft();
        await advanceUntilSettled(link.connect('right'));

        await radio.powerOff('left');
        frames.length = 0;
        await jest.advanceTimersByTimeAsync(1000);

        expect(frames).toHaveLength(100);
    });
});

describe('after five reconnections', () => {
    async function reconnectFiveTimes() {
        const testLink = createLinkNearLeft();
        await testLink.connectLeft();
        for (let index = 0; index < 5; index++) {
            await testLink.radio.powerOff('left');
            testLink.radio.powerOn(testLink.peripheral);
            await testLink.connectLeft();
        }
        return testLink;
    }

    test('one native listener of each kind remains', async () => {
        await reconnectFiveTimes();

        const names = ['ReadEvent', 'DisconnectionEvent', 'StateChangeEvent'] as const;
        expect(names.map(countNativeListeners)).toEqual([1, 1, 1]);
    });

    test('each frame has been delivered once', async () => {
        const { frames } = await reconnectFiveTimes();

        const timestamps = frames.map((frame) => frame.timestampMs);
        expect(timestamps).toEqual([...new Set(timestamps)]);
    });
});

test('no order of calls and faults leaks a radio link or a listener', async () => {
    const { link, radio } = createTestLink();
    const actions = {
        connect: (id: string) => void link.connect(id, 1000).catch(() => {}),
        disconnect: (id: string) => void link.disconnect(id),
        powerOn: (id: string) => radio.powerOn(createEdgewisePeripheral(id)),
        powerOff: (id: string) => radio.powerOff(id),
    };
    const step = fc.record({
        runAction: fc.constantFrom(...Object.values(actions)),
        id: fc.constantFrom('left', 'right'),
        delayMs: fc.constantFrom(0, 40, 200, 400),
    });

    const property = fc.asyncProperty(fc.array(step, { minLength: 10 }), async (steps) => {
        for (const { runAction, id, delayMs } of steps) {
            await runAction(id);
            await jest.advanceTimersByTimeAsync(delayMs);
        }
        ['left', 'right'].forEach(actions.disconnect);
        await jest.advanceTimersByTimeAsync(1200);

        const names = ['ReadEvent', 'DisconnectionEvent'] as const;
        expect([radio.connections.size, ...names.map(countNativeListeners)]).toEqual([0, 0, 0]);
    });
    await fc.assert(property, { seed: 4, numRuns: 30 });
});

describePlatform('ios', () => {
    test('an attempt stays pending for its whole timeout', async () => {
        const { link, radio } = createTestLink();
        setTimeout(() => radio.powerOn(createEdgewisePeripheral('left')), 50_000);

        await expect(advanceUntilSettled(link.connect('left', 60_000))).resolves.toBeDefined();
    });

    test('an id that the system has forgotten connects at the next attempt', async () => {
        const { radio, connectLeft } = createLinkNearLeft();
        radio.uncachedIds.add('left');
        await connectLeft().catch(() => {});

        await jest.advanceTimersByTimeAsync(3000);

        await expect(connectLeft()).resolves.toBeDefined();
    });
});
