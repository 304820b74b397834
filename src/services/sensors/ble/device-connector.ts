import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

import { resolveWithin, runOptional } from '@/services/platform/promises';

import type { BluetoothAdapter } from './bluetooth-adapter';

/** An absent sensor occupies Android's single connection queue for at most this long. */
const MAX_ANDROID_TIMEOUT_MS = 5000;
const CANCELLATION_TIMEOUT_MS = 2000;

export interface DeviceConnector {
    /**
     * Opens the radio link. `timeoutMs` starts when the attempt leaves the queue. Aborting
     * `signal` cancels the attempt, or closes the link.
     */
    connect(sensorId: string, timeoutMs: number, signal: AbortSignal): Promise<void>;
    waitForCancellation(sensorId: string): Promise<void>;
}

/**
 * Android runs one connection attempt at a time and counts the wait against each timeout, so all
 * sensors share a queue there. On iOS each sensor has its own, and an attempt keeps its whole
 * timeout: a pending connection is what wakes a suspended app when the sensor returns.
 */
export function createDeviceConnector(adapter: BluetoothAdapter): DeviceConnector {
    const isAndroid = Platform.OS === 'android';
    const queues = new Map<string, Mutex>();
    const cancellations = new Map<string, Promise<unknown>>();

    function getQueue(sensorId: string): Mutex {
        const key = isAndroid ? 'shared' : sensorId;
        const queue = queues.get(key) ?? new Mutex();
        queues.set(key, queue);
        return queue;
    }

    function cancelConnection(sensorId: string): void {
        // The library rejects when the link is already closed.
        const cancellation = runOptional(() =>
            adapter.getManager().cancelDeviceConnection(sensorId),
        );
        cancellations.set(sensorId, resolveWithin(cancellation, CANCELLATION_TIMEOUT_MS));
    }

    async function waitForCancellation(sensorId: string): Promise<void> {
        await cancellations.get(sensorId);
    }

    async function runAttempt(sensorId: string, timeoutMs: number, signal: AbortSignal) {
        await waitForCancellation(sensorId);
        // Without the Android permission, the library's native calls throw SecurityException.
        const status = await adapter.refreshStatus();
        if (status !== 'ready' && status !== 'locationOff') {
            throw new Error(`Bluetooth status must be ready to connect, received ${status}`);
        }
        if (signal.aborted) return;

        signal.addEventListener('abort', () => cancelConnection(sensorId));
        const timeout = isAndroid ? Math.min(timeoutMs, MAX_ANDROID_TIMEOUT_MS) : timeoutMs;
        // iOS reads the option as an integer, and ignores a fraction.
        await adapter.getManager().connectToDevice(sensorId, { timeout: Math.ceil(timeout) });
        // On Android the library awaits a state query first; a cancellation during it is lost.
        if (signal.aborted) cancelConnection(sensorId);
    }

    return {
        connect: (sensorId, timeoutMs, signal) =>
            getQueue(sensorId).runExclusive(() => runAttempt(sensorId, timeoutMs, signal)),
        waitForCancellation,
    };
}
