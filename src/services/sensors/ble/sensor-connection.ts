import type { Clock } from '@/services/platform-services';
import { resolveWithin } from '@/services/platform/promises';

import { findProtocolByService } from '../protocols/find-protocol';
import type { SensorDriver } from '../protocols/sensor-protocol';
import type { FrameListener, SensorInfo } from '../sensor-link';
import type { BluetoothAdapter } from './bluetooth-adapter';
import type { DeviceConnector } from './device-connector';
import { createGattDevice } from './gatt-device';

/** From the radio link to the first frame. iOS has no timeout of its own for discovery. */
const SETUP_TIMEOUT_MS = 10_000;

interface ConnectionOptions {
    sensorId: string;
    timeoutMs: number;
    adapter: BluetoothAdapter;
    connector: DeviceConnector;
    clock: Clock;
    onFrames: FrameListener;
    /** Called once. `isDrop` is true if frames were streaming and `close` was not called. */
    onClosed(isDrop: boolean): void;
}

/** One connection, from the attempt to its end. A reconnection is a new instance. */
export class SensorConnection {
    /** Resolves once frames are streaming; rejects if the connection closes before that. */
    readonly ready: Promise<SensorInfo>;
    private readonly abortController = new AbortController();
    private driver: SensorDriver | null = null;
    private isStreaming = false;
    private rejectReady: (error: unknown) => void = () => {};

    constructor(private readonly options: ConnectionOptions) {
        this.ready = new Promise((resolve, reject) => {
            this.rejectReady = reject;
            this.open().then(resolve, (error) => this.finish(error, false));
        });
    }

    getBatteryPct(): number | null {
        return this.driver?.readings.batteryPct ?? null;
    }

    close(): void {
        this.finish(this.createError('was cancelled'), false);
    }

    private async open(): Promise<SensorInfo> {
        const { connector, sensorId, timeoutMs } = this.options;
        await connector.connect(sensorId, timeoutMs, this.abortController.signal);

        const info = await resolveWithin(this.startStream(), SETUP_TIMEOUT_MS);
        if (info === null) {
            const invalidCount = this.driver?.readings.invalidNotificationCount ?? 0;
            throw this.createError(
                `did not stream within ${SETUP_TIMEOUT_MS} ms (${invalidCount} invalid notifications)`,
            );
        }
        this.isStreaming = true;
        return info;
    }

    private async startStream(): Promise<SensorInfo> {
        const { adapter, clock, onFrames, sensorId } = this.options;
        const { signal } = this.abortController;
        const device = createGattDevice(adapter.getManager(), sensorId, signal);

        const serviceUuids = await device.discoverServices();
        const protocol = findProtocolByService(serviceUuids);
        if (!protocol) throw this.createError(`has no sensor service in [${serviceUuids}]`);

        const driver = protocol.createDriver(device);
        this.driver = driver;
        // The library does not confirm a subscription, so the first frame is the proof.
        const firstFrame = new Promise<void>((resolve) => {
            const handleValue = (bytes: Uint8Array) => {
                const arrivalMs = clock.getTimeMs();
                const frames = driver.decode(bytes, arrivalMs);
                if (frames.length === 0) return;
                resolve();
                onFrames(sensorId, frames, arrivalMs);
            };
            device.subscribe(protocol.stream, handleValue, (reason) =>
                this.finish(this.createError(`ended: ${reason}`), this.isStreaming),
            );
        });
        await Promise.all([firstFrame, driver.configure()]);

        const { firmware, suggestedFoot } = driver.readings;
        return { firmware, suggestedFoot };
    }

    private finish(error: unknown, isDrop: boolean): void {
        if (this.abortController.signal.aborted) return;
        this.abortController.abort();
        this.rejectReady(error);
        this.options.onClosed(isDrop);
    }

    private createError(detail: string): Error {
        return new Error(`connection to sensorId ${this.options.sensorId} ${detail}`);
    }
}
