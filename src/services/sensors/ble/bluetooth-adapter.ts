import { type BleManager, State } from 'react-native-ble-plx';

import { resolveWithin, runOptional } from '@/services/platform/promises';

import type { BluetoothStatus } from '../sensor-link';
import { hasBluetoothPermissions } from './bluetooth-permissions';

/** iOS reports `Unknown` briefly after launch, and for as long as its prompt is open. */
const TRANSIENT_STATE_TIMEOUT_MS = 3000;

const STATUS_BY_STATE: Record<State, BluetoothStatus> = {
    [State.Unknown]: 'unknown',
    [State.Resetting]: 'unknown',
    [State.Unsupported]: 'unsupported',
    [State.Unauthorized]: 'permissionDenied',
    [State.PoweredOff]: 'poweredOff',
    [State.PoweredOn]: 'ready',
};

export interface BluetoothAdapter {
    /** Creates the manager on first use, which shows the iOS permission prompt. */
    getManager(): BleManager;
    getLastStatus(): BluetoothStatus;
    /** Reads the permissions and the adapter state, and waits briefly for a transient state. */
    refreshStatus(): Promise<BluetoothStatus>;
    /** The location switch of Android 11 and older shows only in the result of a scan. */
    setLocationOff(isOff: boolean): void;
}

export function createBluetoothAdapter(
    createManager: () => BleManager,
    onStatusChange: (status: BluetoothStatus) => void,
): BluetoothAdapter {
    let manager: BleManager | null = null;
    let state = State.Unknown;
    let hasPermissions = true;
    let isLocationOff = false;
    let status: BluetoothStatus = 'unknown';
    const statusWaiters: (() => void)[] = [];

    function deriveStatus(): BluetoothStatus {
        // Android reports `PoweredOn` without the permissions, and never `Unauthorized`.
        if (!hasPermissions && state !== State.Unsupported) return 'permissionDenied';
        return isLocationOff && state === State.PoweredOn ? 'locationOff' : STATUS_BY_STATE[state];
    }

    function updateStatus(): void {
        const nextStatus = deriveStatus();
        if (nextStatus === status) return;
        status = nextStatus;
        statusWaiters.splice(0).forEach((resolve) => resolve());
        onStatusChange(status);
    }

    function getManager(): BleManager {
        if (manager === null) {
            // Never destroyed: the library keeps one instance for the process.
            manager = createManager();
            // `emitCurrentState` is not used, because it leaves a failed read unhandled.
            manager.onStateChange((nextState) => {
                state = nextState;
                updateStatus();
            });
        }
        return manager;
    }

    async function refreshStatus(): Promise<BluetoothStatus> {
        hasPermissions = await hasBluetoothPermissions();
        const bleManager = getManager();
        state = (await runOptional(() => bleManager.state())) ?? state;
        updateStatus();
        if (status === 'unknown') {
            const statusChange = new Promise<void>((resolve) => statusWaiters.push(resolve));
            await resolveWithin(statusChange, TRANSIENT_STATE_TIMEOUT_MS);
        }
        return status;
    }

    function setLocationOff(isOff: boolean): void {
        isLocationOff = isOff;
        updateStatus();
    }

    return { getManager, getLastStatus: () => status, refreshStatus, setLocationOff };
}
