import { resetFakeRadio } from './fake-native-module';

import { BleManager } from 'react-native-ble-plx';

import type { SensorFrame } from '@/motion/types';
import { systemClock } from '@/services/platform/system-clock';
import { createBleLink } from '@/services/sensors/ble/ble-link';
import type { LinkEvent } from '@/services/sensors/sensor-link';

import { installFakePermissions } from './fake-permissions';

const POLL_INTERVAL_MS = 20;

/** The real link and the real `BleManager` over a fake radio, on fake timers. */
export function createTestLink(permissionOptions?: Parameters<typeof installFakePermissions>[0]) {
    jest.useFakeTimers();
    const radio = resetFakeRadio();
    const permissions = installFakePermissions(permissionOptions);
    const createManager = jest.fn(() => new BleManager());
    const link = createBleLink(createManager, systemClock);

    const events: LinkEvent[] = [];
    const frames: SensorFrame[] = [];
    link.onState((event) => events.push(event));
    link.onFrame((_sensorId, received) => frames.push(...received));

    return { link, radio, permissions, createManager, events, frames };
}

/** For `afterEach`. The manager is a singleton, so it would otherwise keep its listeners. */
export async function destroyTestLink(): Promise<void> {
    await new BleManager().destroy();
    // Destruction ends each monitor, and the link then cancels its connections.
    await jest.advanceTimersByTimeAsync(10 * POLL_INTERVAL_MS);
    jest.clearAllTimers();
    jest.restoreAllMocks();
}

/** Advances the fake timers until `promise` settles, and returns it. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    const deadlineMs = Date.now() + 120_000;
    while (!isSettled && Date.now() < deadlineMs)
        await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    if (!isSettled) throw new Error('promise is still pending after 120000 ms of fake time');
    return promise;
}
