import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { Platform } from 'react-native';

import { type FakePeripheral, NOTIFICATION_INTERVAL_MS } from './fake-peripherals';
import { createNativeError, emitNativeEvent, ERROR_CODES } from './native-events';

const CONNECTION_DELAY_MS = 200;

/** What the library delivers at a drop. The order differs between platforms and runs. */
export type DropSignal = 'monitorError' | 'monitorRejection' | 'disconnectionEvent';
const DEFAULT_DROP_SIGNALS: DropSignal[] = [
    'monitorError',
    'monitorRejection',
    'disconnectionEvent',
];

interface NativeConnection {
    peripheral: FakePeripheral;
    isDiscovered: boolean;
    monitors: Map<string, (error: Error) => void>;
}

interface PendingAttempt {
    deviceId: string;
    progressMs: number;
    deadlineMs: number;
    resolve(): void;
    reject(error: Error): void;
}

/** The radio environment behind the fake native module. It advances with jest's fake timers. */
export class FakeRadio {
    state = 'PoweredOn';
    isLocationOff = false;
    isScanning = false;
    isDiscoveryStalled = false;
    readonly scanStartTimesMs: number[] = [];
    /** iOS refuses to connect to these ids until a scan has seen them. */
    readonly uncachedIds = new Set<string>();
    readonly connections = new Map<string, NativeConnection>();
    private readonly peripherals = new Map<string, FakePeripheral>();
    private attempts: PendingAttempt[] = [];

    constructor() {
        setInterval(() => this.runConnectionEvent(), NOTIFICATION_INTERVAL_MS);
    }

    powerOn(peripheral: FakePeripheral): void {
        this.peripherals.set(peripheral.id, peripheral);
    }

    powerOff(deviceId: string, signals = DEFAULT_DROP_SIGNALS): Promise<void> {
        this.peripherals.delete(deviceId);
        return this.dropConnection(deviceId, signals);
    }

    async setState(state: string): Promise<void> {
        this.state = state;
        emitNativeEvent('StateChangeEvent', state);
        if (state === 'PoweredOn') return;
        if (this.isScanning) this.failScan(ERROR_CODES.poweredOff);
        await Promise.all([...this.connections.keys()].map((id) => this.dropConnection(id)));
    }

    failScan(errorCode: number): void {
        this.isScanning = false;
        emitNativeEvent('ScanEvent', [createNativeError(errorCode).message, null]);
    }

    notify(connection: NativeConnection, bytes: Uint8Array | null | undefined): void {
        if (!bytes) return;
        const value = Buffer.from(bytes).toString('base64');
        for (const transactionId of connection.monitors.keys()) {
            emitNativeEvent('ReadEvent', [null, { value }, transactionId]);
        }
    }

    connect(deviceId: string, timeoutMs = Infinity): Promise<void> {
        return new Promise((resolve, reject) => {
            if (this.attempts.some((attempt) => attempt.deviceId === deviceId)) {
                throw createNativeError(ERROR_CODES.alreadyConnected);
            }
            if (this.uncachedIds.has(deviceId)) throw createNativeError(ERROR_CODES.deviceNotFound);
            const deadlineMs = Date.now() + timeoutMs;
            this.attempts.push({ deviceId, progressMs: 0, deadlineMs, resolve, reject });
        });
    }

    async cancel(deviceId: string): Promise<void> {
        const attempt = this.attempts.find((candidate) => candidate.deviceId === deviceId);
        if (attempt) return this.failAttempt(attempt, ERROR_CODES.cancelled);
        if (!this.connections.has(deviceId)) throw createNativeError(ERROR_CODES.notConnected);
        await this.dropConnection(deviceId, ['monitorRejection', 'disconnectionEvent']);
    }

    private async dropConnection(deviceId: string, signals = DEFAULT_DROP_SIGNALS): Promise<void> {
        const monitors = [...(this.connections.get(deviceId)?.monitors ?? [])];
        if (!this.connections.delete(deviceId)) return;

        for (const signal of signals) {
            if (signal === 'disconnectionEvent') this.emitDisconnection(deviceId);
            for (const [transactionId, reject] of monitors) {
                const { message } = createNativeError(ERROR_CODES.disconnected);
                if (signal === 'monitorError')
                    emitNativeEvent('ReadEvent', [message, null, transactionId]);
                if (signal === 'monitorRejection') reject(createNativeError(ERROR_CODES.cancelled));
            }
            // Each signal is a separate task, so the app reacts before the next one.
            await waitForNextTask();
        }
    }

    private emitDisconnection(deviceId: string): void {
        emitNativeEvent('DisconnectionEvent', [null, { id: deviceId }]);
    }

    private failAttempt(attempt: PendingAttempt, errorCode: number): void {
        this.attempts = this.attempts.filter((other) => other !== attempt);
        attempt.reject(createNativeError(errorCode));
        this.emitDisconnection(attempt.deviceId);
    }

    private advanceAttempt(attempt: PendingAttempt, queueIndex: number): void {
        const isAndroid = Platform.OS === 'android';
        if (Date.now() >= attempt.deadlineMs) {
            return this.failAttempt(
                attempt,
                isAndroid ? ERROR_CODES.cancelled : ERROR_CODES.timedOut,
            );
        }
        // Android serves one attempt at a time, while the timeouts of the others already run.
        const peripheral = this.peripherals.get(attempt.deviceId);
        if (!peripheral || (isAndroid && queueIndex > 0)) return;

        attempt.progressMs += NOTIFICATION_INTERVAL_MS;
        if (attempt.progressMs < CONNECTION_DELAY_MS) return;
        this.attempts = this.attempts.filter((other) => other !== attempt);
        this.connections.set(peripheral.id, {
            peripheral,
            isDiscovered: false,
            monitors: new Map(),
        });
        attempt.resolve();
    }

    private advertise({ id, name, rssi, advertisedServiceUuids }: FakePeripheral): void {
        if (!this.isScanning || this.connections.has(id)) return;
        this.uncachedIds.delete(id);
        const device = {
            id,
            name: null,
            localName: name,
            rssi,
            serviceUUIDs: advertisedServiceUuids,
        };
        emitNativeEvent('ScanEvent', [null, device]);
    }

    private runConnectionEvent(): void {
        this.attempts.forEach((attempt, index) => this.advanceAttempt(attempt, index));
        this.peripherals.forEach((peripheral) => this.advertise(peripheral));
        for (const connection of this.connections.values()) {
            this.notify(connection, connection.peripheral.createNotification());
        }
    }
}
