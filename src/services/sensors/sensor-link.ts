import type { Foot } from '@/catalog/terms';
import type { SensorFrame } from '@/motion/types';

export type Unsubscribe = () => void;

/** `unknown` covers the time before the first request and the adapter's transient states. */
export type BluetoothStatus =
    'unknown' | 'ready' | 'poweredOff' | 'permissionDenied' | 'locationOff' | 'unsupported';

export interface DiscoveredSensor {
    id: string;
    name: string;
    rssiDbm: number;
}

export interface SensorInfo {
    firmware: string | null;
    /** The foot that the sensor's frames claim, where its protocol has a foot flag. */
    suggestedFoot: Foot | null;
}

export type LinkEvent =
    | { type: 'bluetoothStatus'; status: BluetoothStatus }
    | { type: 'disconnected'; sensorId: string };

/** `arrivalMs` is the phone's clock when the notification that held `frames` arrived. */
export type FrameListener = (sensorId: string, frames: SensorFrame[], arrivalMs: number) => void;

/** The radio, without policy: a link never reconnects by itself. */
export interface SensorLink {
    /** Asks for the Bluetooth permission where the system still allows it. For pairing only. */
    requestAccess(): Promise<BluetoothStatus>;
    /** Reads the status without asking. Call it only after pairing has requested access once. */
    getStatus(): Promise<BluetoothStatus>;
    /** Reports each advertisement of a supported sensor until the result is called. */
    scan(onSensor: (sensor: DiscoveredSensor) => void): Unsubscribe;
    /** Resolves once frames are streaming. `timeoutMs` limits the wait for the radio connection. */
    connect(sensorId: string, timeoutMs?: number): Promise<SensorInfo>;
    /** Also cancels a pending `connect`. Emits no `disconnected` event. */
    disconnect(sensorId: string): Promise<void>;
    onFrame(listener: FrameListener): Unsubscribe;
    onState(listener: (event: LinkEvent) => void): Unsubscribe;
    /** The last reported charge in percent, or null before the first report. */
    battery(sensorId: string): number | null;
}
