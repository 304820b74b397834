import { runOptional } from '@/services/platform/promises';

import { decodeEdgewiseNotification } from './edgewise-frame';
import {
    type CharacteristicAddress,
    createEmptyReadings,
    type GattClient,
    type SensorDriver,
    type SensorProtocol,
} from './sensor-protocol';

/** Firmware Revision String of the standard Device Information service, which is optional. */
const FIRMWARE_REVISION: CharacteristicAddress = {
    serviceUuid: '0000180a-0000-1000-8000-00805f9b34fb',
    characteristicUuid: '00002a26-0000-1000-8000-00805f9b34fb',
};

/** Firmware written in C often pads the string with NUL bytes. */
function decodeFirmwareRevision(bytes: Uint8Array): string | null {
    return new TextDecoder().decode(bytes).split('\0')[0].trim() || null;
}

function createEdgewiseDriver(gatt: GattClient): SensorDriver {
    const readings = createEmptyReadings();

    return {
        readings,
        async configure() {
            const bytes = await runOptional(() => gatt.read(FIRMWARE_REVISION));
            readings.firmware = bytes && decodeFirmwareRevision(bytes);
        },
        decode(bytes) {
            const notification = decodeEdgewiseNotification(bytes);
            if (notification === null) {
                readings.invalidNotificationCount++;
                return [];
            }
            readings.batteryPct = notification.batteryPct;
            readings.suggestedFoot = notification.foot;
            return notification.frames;
        },
    };
}

export const edgewiseProtocol: SensorProtocol = {
    stream: {
        serviceUuid: '7afe0001-fa9f-4596-85ca-e0fc202ba81f',
        characteristicUuid: '7afe0002-fa9f-4596-85ca-e0fc202ba81f',
    },
    createDriver: createEdgewiseDriver,
};
