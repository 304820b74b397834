import { fromByteArray, toByteArray } from 'base64-js';
import { type BleManager, ConnectionPriority, type Subscription } from 'react-native-ble-plx';

import { runOptional } from '@/services/platform/promises';

import type { CharacteristicAddress, GattClient } from '../protocols/sensor-protocol';

/** Fits 12 frames in a notification. iOS negotiates the MTU by itself. */
const REQUESTED_MTU = 247;

interface GattDevice extends GattClient {
    /** Resolves to the service UUIDs. The library forgets them at each disconnection. */
    discoverServices(): Promise<string[]>;
    /** `onEnd` can be called several times for one disconnection. */
    subscribe(
        address: CharacteristicAddress,
        onValue: (bytes: Uint8Array) => void,
        onEnd: (reason: string) => void,
    ): void;
}

/**
 * GATT operations on a connected device. After `signal` aborts they throw and deliver nothing,
 * since `sensorId` may by then belong to a newer connection.
 */
export function createGattDevice(
    manager: BleManager,
    sensorId: string,
    signal: AbortSignal,
): GattDevice {
    function getManager(): BleManager {
        if (signal.aborted) throw new Error(`connection to sensorId ${sensorId} is closed`);
        return manager;
    }

    function removeOnAbort(subscription: Subscription): void {
        signal.addEventListener('abort', () => subscription.remove());
    }

    return {
        async discoverServices() {
            // Separate from the connect options, where a refusal would fail the connection.
            await runOptional(() =>
                getManager().requestConnectionPriorityForDevice(sensorId, ConnectionPriority.High),
            );
            await runOptional(() => getManager().requestMTUForDevice(sensorId, REQUESTED_MTU));
            const device =
                await getManager().discoverAllServicesAndCharacteristicsForDevice(sensorId);
            return device.serviceUUIDs ?? [];
        },
        subscribe({ serviceUuid, characteristicUuid }, onValue, onEnd) {
            // Registered only now, because the event also fires for each failed attempt.
            removeOnAbort(getManager().onDeviceDisconnected(sensorId, () => onEnd('disconnected')));
            // No transaction id: a reused one would cancel another sensor's monitor.
            const monitor = getManager().monitorCharacteristicForDevice(
                sensorId,
                serviceUuid,
                characteristicUuid,
                (error, characteristic) => {
                    // The library still calls a removed monitor until native code confirms.
                    if (signal.aborted) return;
                    if (error) onEnd(error.message);
                    else if (characteristic?.value) onValue(toByteArray(characteristic.value));
                },
            );
            removeOnAbort(monitor);
        },
        async read({ serviceUuid, characteristicUuid }) {
            const { value } = await getManager().readCharacteristicForDevice(
                sensorId,
                serviceUuid,
                characteristicUuid,
            );
            return toByteArray(value ?? '');
        },
        async write({ serviceUuid, characteristicUuid }, bytes) {
            await getManager().writeCharacteristicWithoutResponseForDevice(
                sensorId,
                serviceUuid,
                characteristicUuid,
                fromByteArray(bytes),
            );
        },
    };
}
