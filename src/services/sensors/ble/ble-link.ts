import createEmitter from 'mitt';
import { BleError, BleErrorCode, type BleManager } from 'react-native-ble-plx';

import type { Clock } from '@/services/platform-services';
import { runOptional } from '@/services/platform/promises';
import { subscribe } from '@/services/subscribe';

import type { FrameListener, LinkEvent, SensorLink } from '../sensor-link';
import { createBleScanner } from './ble-scanner';
import { createBluetoothAdapter } from './bluetooth-adapter';
import { requestBluetoothPermissions } from './bluetooth-permissions';
import { createDeviceConnector } from './device-connector';
import { SensorConnection } from './sensor-connection';

const DEFAULT_CONNECT_TIMEOUT_MS = 10_000;
const REDISCOVERY_SCAN_DURATION_MS = 5000;

/** `createManager` is called once, by the first method that needs the radio. */
export function createBleLink(createManager: () => BleManager, clock: Clock): SensorLink {
    const emitter = createEmitter<{ frames: Parameters<FrameListener>; state: LinkEvent }>();
    const connections = new Map<string, SensorConnection>();
    const lastBatteryPcts = new Map<string, number>();

    const adapter = createBluetoothAdapter(createManager, (status) => {
        emitter.emit('state', { type: 'bluetoothStatus', status });
        scanner.updateScan();
    });
    const scanner = createBleScanner(adapter, clock);
    const connector = createDeviceConnector(adapter);

    function getStatus() {
        // The skater may have switched location on meanwhile; the next scan finds out.
        adapter.setLocationOff(false);
        return adapter.refreshStatus();
    }

    function getBatteryPct(sensorId: string): number | null {
        return connections.get(sensorId)?.getBatteryPct() ?? lastBatteryPcts.get(sensorId) ?? null;
    }

    /** iOS connects only to ids in its cache. A scan restores the id for the next attempt. */
    function rediscoverIfUnknown(error: unknown): void {
        if (error instanceof BleError && error.errorCode === BleErrorCode.DeviceNotFound) {
            const stopScan = scanner.scan(() => {});
            setTimeout(stopScan, REDISCOVERY_SCAN_DURATION_MS);
        }
    }

    function handleClosed(sensorId: string, isDrop: boolean): void {
        const batteryPct = getBatteryPct(sensorId);
        if (batteryPct !== null) lastBatteryPcts.set(sensorId, batteryPct);
        connections.delete(sensorId);
        if (isDrop) emitter.emit('state', { type: 'disconnected', sensorId });
    }

    function openConnection(sensorId: string, timeoutMs: number): SensorConnection {
        const connection = new SensorConnection({
            sensorId,
            timeoutMs,
            adapter,
            connector,
            clock,
            onFrames: (...parameters) => emitter.emit('frames', parameters),
            onClosed: (isDrop) => handleClosed(sensorId, isDrop),
        });
        connection.ready.catch(rediscoverIfUnknown);
        connections.set(sensorId, connection);
        return connection;
    }

    return {
        async requestAccess() {
            // The request rejects without a foreground activity; the status then reports a denial.
            await runOptional(requestBluetoothPermissions);
            return getStatus();
        },
        getStatus,
        scan: scanner.scan,
        connect(sensorId, timeoutMs = DEFAULT_CONNECT_TIMEOUT_MS) {
            // A second native attempt would close the first on Android, so callers share one.
            return (connections.get(sensorId) ?? openConnection(sensorId, timeoutMs)).ready;
        },
        disconnect(sensorId) {
            connections.get(sensorId)?.close();
            return connector.waitForCancellation(sensorId);
        },
        onFrame: (listener) =>
            subscribe(emitter, 'frames', (parameters) => listener(...parameters)),
        onState: (listener) => subscribe(emitter, 'state', listener),
        battery: getBatteryPct,
    };
}
