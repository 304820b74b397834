import type { SensorLink } from './sensors/sensor-link';

export interface Clock {
    /** Milliseconds since the Unix epoch. */
    getTimeMs(): number;
}

/** Keeps the process running with the screen locked, for the length of a session. */
export interface ForegroundService {
    start(): Promise<void>;
    stop(): Promise<void>;
}

export interface SystemSettings {
    openAppSettings(): Promise<void>;
    openBluetoothSettings(): Promise<void>;
    openLocationSettings(): Promise<void>;
}

/** What an entry point hands to `registerApp`. */
export interface PlatformServices {
    sensorLink: SensorLink;
    clock: Clock;
    foregroundService: ForegroundService;
    systemSettings: SystemSettings;
    databaseName: string;
    flagStoreName: string;
}
