import type { SensorFrame } from '@/motion/types';

import type { SensorInfo } from '../sensor-link';

/** UUIDs are lowercase and 128 bits long. */
export interface CharacteristicAddress {
    serviceUuid: string;
    characteristicUuid: string;
}

/** The GATT operations of one connection. */
export interface GattClient {
    read(address: CharacteristicAddress): Promise<Uint8Array>;
    /** Writes without response. */
    write(address: CharacteristicAddress, bytes: Uint8Array): Promise<void>;
}

export interface SensorReadings extends SensorInfo {
    batteryPct: number | null;
    /** Notifications that were dropped as a whole or in part. */
    invalidNotificationCount: number;
}

/** The state of one connection to one sensor. */
export interface SensorDriver {
    /** Updated in place by `configure` and `decode`. */
    readonly readings: Readonly<SensorReadings>;
    /** Runs once, after notifications are enabled. Rejects if the sensor is unusable. */
    configure(): Promise<void>;
    decode(bytes: Uint8Array, arrivalMs: number): SensorFrame[];
}

export interface SensorProtocol {
    stream: CharacteristicAddress;
    /** Identifies sensors that do not advertise the service of `stream`. */
    advertisedNamePrefix?: string;
    createDriver(gatt: GattClient): SensorDriver;
}

export function createEmptyReadings(): SensorReadings {
    return { firmware: null, suggestedFoot: null, batteryPct: null, invalidNotificationCount: 0 };
}
