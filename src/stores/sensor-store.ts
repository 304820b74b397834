import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Foot } from '@/catalog/terms';
import type { BluetoothStatus, DiscoveredSensor } from '@/services/sensors/sensor-link';

/**
 * - `connecting`: retries are running at launch or on request, and no frame has arrived yet.
 * - `reconnecting`: the frames have stopped and the retry window is still open.
 * - `disconnected`: no retries are running.
 */
export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting' | 'disconnected';

export interface PairedSensor {
    id: string;
    name: string;
    foot: Foot;
    firmware: string | null;
    batteryPct: number | null;
    isBatteryLow: boolean;
    connection: ConnectionStatus;
    isToeLiftChecked: boolean;
}

export type PairedSensors = Record<Foot, PairedSensor | null>;

export interface NearbySensor extends DiscoveredSensor {
    signal: 'strong' | 'fair' | 'weak';
}

export interface SensorScan {
    /** The scan continues during `noneFound`. */
    status: 'idle' | 'searching' | 'noneFound';
    /** Unpaired sensors, in order of discovery. */
    sensors: NearbySensor[];
}

export type Pairing =
    | { step: 'idle' }
    | { step: 'connecting'; sensor: NearbySensor }
    | { step: 'choosingFoot'; sensor: NearbySensor; suggestedFoot: Foot }
    | { step: 'failed'; sensor: NearbySensor };

/** `wrongFoot`: the sensor assigned to the other foot was the one that lifted. */
export type ToeLiftStatus = 'waiting' | 'confirmed' | 'wrongFoot';

interface SensorState {
    bluetoothStatus: BluetoothStatus;
    pairedSensors: PairedSensors;
    scan: SensorScan;
    pairing: Pairing;
}

export type SensorStore = StoreApi<SensorState>;

export function createSensorStore(): SensorStore {
    return createStore<SensorState>(() => ({
        bluetoothStatus: 'unknown',
        pairedSensors: { left: null, right: null },
        scan: { status: 'idle', sensors: [] },
        pairing: { step: 'idle' },
    }));
}

/** The paired sensors, left first. */
export function listPairedSensors({ left, right }: PairedSensors): PairedSensor[] {
    return [left, right].filter((sensor) => sensor !== null);
}

export function isSending(sensor: Pick<PairedSensor, 'connection'>): boolean {
    return sensor.connection === 'connected';
}
