import { type BleError, BleErrorCode, type Device, ScanMode } from 'react-native-ble-plx';

import { i18n } from '@/locale/i18n';
import type { Clock } from '@/services/platform-services';
import { runOptional } from '@/services/platform/promises';

import { isSupportedAdvertisement } from '../protocols/find-protocol';
import type { DiscoveredSensor, Unsubscribe } from '../sensor-link';
import type { BluetoothAdapter } from './bluetooth-adapter';

/** Android fails the sixth scan start within 30 s. The extra second covers call latency. */
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31_000;
const RESTART_DELAY_MS = 3000;
/** iOS reports this RSSI when it has no measurement. */
const UNAVAILABLE_RSSI = 127;

/** By default iOS reports a device once, and Android scans a tenth of the time. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

type SensorListener = (sensor: DiscoveredSensor) => void;

function readAdvertisement(device: Device): DiscoveredSensor | null {
    const name = device.localName || device.name;
    if (device.rssi === null || device.rssi === UNAVAILABLE_RSSI) return null;
    if (!isSupportedAdvertisement(name, device.serviceUUIDs ?? [])) return null;
    return { id: device.id, name: name || i18n.t('device:unnamedSensor'), rssiDbm: device.rssi };
}

/** Shares one native scan between all listeners and keeps its starts within Android's limit. */
export function createBleScanner(adapter: BluetoothAdapter, clock: Clock) {
    const listeners = new Set<SensorListener>();
    let startTimesMs: number[] = [];
    let isScanning = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function getStartDelayMs(): number {
        const nowMs = clock.getTimeMs();
        startTimesMs = startTimesMs.filter((timeMs) => Math.abs(nowMs - timeMs) < START_WINDOW_MS);
        return startTimesMs.length < MAX_START_COUNT
            ? 0
            : startTimesMs[0] + START_WINDOW_MS - nowMs;
    }

    function scheduleUpdate(delayMs: number): void {
        clearTimeout(timer);
        timer = setTimeout(updateScan, delayMs);
    }

    function stopScan(): void {
        if (!isScanning) return;
        isScanning = false;
        void runOptional(() => adapter.getManager().stopDeviceScan());
    }

    /** A failed scan has ended natively, but the library keeps its listener until it is stopped. */
    function handleError(error: BleError): void {
        stopScan();
        scheduleUpdate(RESTART_DELAY_MS);
        if (error.errorCode === BleErrorCode.LocationServicesDisabled) {
            adapter.setLocationOff(true);
        } else {
            void runOptional(adapter.refreshStatus);
        }
    }

    function handleResult(error: BleError | null, device: Device | null): void {
        if (error) return handleError(error);
        const sensor = device && readAdvertisement(device);
        if (sensor) listeners.forEach((listener) => listener(sensor));
    }

    function startScan(): void {
        isScanning = true;
        startTimesMs.push(clock.getTimeMs());
        // Unfiltered, because WitMotion sensors are not known to advertise their service.
        adapter.getManager().startDeviceScan(null, SCAN_OPTIONS, handleResult).catch(handleError);
    }

    /** Starts or stops the native scan to match the listeners and the Bluetooth status. */
    function updateScan(): void {
        clearTimeout(timer);
        if (adapter.getLastStatus() !== 'ready') return stopScan();
        const isNeeded = listeners.size > 0;
        if (isNeeded === isScanning) return;

        // With no start left, a stop is deferred too, so the next listener finds a running scan.
        const delayMs = getStartDelayMs();
        if (delayMs > 0) scheduleUpdate(delayMs);
        else if (isNeeded) startScan();
        else stopScan();
    }

    function scan(listener: SensorListener): Unsubscribe {
        listeners.add(listener);
        if (adapter.getLastStatus() === 'unknown') void runOptional(adapter.refreshStatus);
        updateScan();
        return () => {
            listeners.delete(listener);
            updateScan();
        };
    }

    return { scan, updateScan };
}
