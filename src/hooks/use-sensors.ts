import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Foot } from '@/catalog/terms';
import type { BluetoothStatus } from '@/services/sensors/sensor-link';
import {
    isSending,
    listPairedSensors,
    type PairedSensors,
    type Pairing,
    type SensorScan,
    type ToeLiftStatus,
} from '@/stores/sensor-store';

import { useIsAppActive } from './use-is-app-active';
import { useServices } from './use-services';

export function usePairedSensors(): PairedSensors {
    return useStore(useServices().sensors.store, (state) => state.pairedSensors);
}

export function useHasConnectedSensor(): boolean {
    return useStore(useServices().sensors.store, (state) =>
        listPairedSensors(state.pairedSensors).some(isSending),
    );
}

/** `unknown` until the skater has been asked for access or has a saved sensor. */
export function useBluetoothStatus(): BluetoothStatus {
    return useStore(useServices().sensors.store, (state) => state.bluetoothStatus);
}

export function usePairing(): Pairing {
    return useStore(useServices().sensors.store, (state) => state.pairing);
}

export function useSensorActions() {
    return useServices().sensors.actions;
}

/** Scans while enabled and in the foreground, once Bluetooth is ready. Never asks for access. */
export function useSensorScan(isEnabled = true): SensorScan {
    const { sensors } = useServices();
    const isAppActive = useIsAppActive();
    const isScanning = useBluetoothStatus() === 'ready' && isEnabled && isAppActive;
    useEffect(() => (isScanning ? sensors.startScan() : undefined), [isScanning, sensors]);
    return useStore(sensors.store, (state) => state.scan);
}

/** Waits for the skater to lift the toe of `foot`. Starts over when that foot's sensor changes. */
export function useToeLiftCheck(foot: Foot): ToeLiftStatus {
    const { sensors } = useServices();
    const sensorId = useStore(sensors.store, (state) => state.pairedSensors[foot]?.id);
    const checkKey = `${foot}:${sensorId}`;
    const [result, setResult] = useState<{ checkKey: string; status: ToeLiftStatus } | null>(null);
    useEffect(() => {
        const unsubscribe = sensors.watchToeLift(foot, (status) => setResult({ checkKey, status }));
        return () => {
            unsubscribe();
            setResult(null);
        };
    }, [checkKey, foot, sensors]);
    return result?.checkKey === checkKey ? result.status : 'waiting';
}
