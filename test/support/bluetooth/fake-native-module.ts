import { NativeModules, Platform } from 'react-native';

import { FakeRadio } from './fake-radio';
import { createNativeError, ERROR_CODES, EVENT_NAMES } from './native-events';

const ANDROID_SCAN_START_LIMIT = 5;
const ANDROID_SCAN_WINDOW_MS = 30_000;

let radio: FakeRadio;

export function resetFakeRadio(): FakeRadio {
    radio = new FakeRadio();
    return radio;
}

function getConnection(deviceId: string) {
    const connection = radio.connections.get(deviceId);
    if (!connection) throw createNativeError(ERROR_CODES.notConnected);
    return connection;
}

/** Services are known only after a discovery on the current connection. */
function getDiscoveredConnection(deviceId: string, serviceUuid: string) {
    const connection = getConnection(deviceId);
    if (!connection.isDiscovered || !connection.peripheral.serviceUuids.includes(serviceUuid)) {
        throw createNativeError(ERROR_CODES.serviceNotFound);
    }
    return connection;
}

function findScanErrorCode(): number | null {
    if (radio.state !== 'PoweredOn') return ERROR_CODES.poweredOff;
    if (radio.isLocationOff) return ERROR_CODES.locationOff;
    const recentStartCount = radio.scanStartTimesMs.filter(
        (timeMs) => Date.now() - timeMs < ANDROID_SCAN_WINDOW_MS,
    ).length;
    const isThrottled = Platform.OS === 'android' && recentStartCount > ANDROID_SCAN_START_LIMIT;
    return isThrottled ? ERROR_CODES.scanStartFailed : null;
}

/**
 * Stands in for the native half of react-native-ble-plx, so that tests run the library's real
 * `BleManager`. The library reads `NativeModules.BlePlx` at import: import this module first.
 */
NativeModules.BlePlx = {
    ...EVENT_NAMES,
    addListener() {},
    removeListeners() {},
    createClient() {},
    async destroyClient() {},
    state: async () => radio.state,

    async startDeviceScan() {
        radio.scanStartTimesMs.push(Date.now());
        radio.isScanning = true;
        // The promise resolves even if the scan fails; the error is an event.
        const errorCode = findScanErrorCode();
        if (errorCode !== null) setTimeout(() => radio.failScan(errorCode));
    },
    async stopDeviceScan() {
        radio.isScanning = false;
    },

    isDeviceConnected: async (id: string) => radio.connections.has(id),
    connectToDevice: (id: string, options?: { timeout?: number }) =>
        radio.connect(id, options?.timeout).then(() => ({ id })),
    cancelDeviceConnection: (id: string) => radio.cancel(id).then(() => ({ id })),
    requestConnectionPriorityForDevice: async (id: string) => getConnection(id).peripheral,
    requestMTUForDevice: async (id: string) => getConnection(id).peripheral,

    async discoverAllServicesAndCharacteristicsForDevice(id: string) {
        if (radio.isDiscoveryStalled) await new Promise(() => {});
        getConnection(id).isDiscovered = true;
        return { id };
    },
    servicesForDevice: async (id: string) =>
        getConnection(id).peripheral.serviceUuids.map((uuid) => ({ uuid })),

    async readCharacteristicForDevice(id: string, serviceUuid: string, uuid: string) {
        const bytes = getDiscoveredConnection(id, serviceUuid).peripheral.readableValues[uuid];
        if (!bytes) throw createNativeError(ERROR_CODES.characteristicNotFound);
        return { value: Buffer.from(bytes).toString('base64') };
    },
    async writeCharacteristicForDevice(
        id: string,
        serviceUuid: string,
        uuid: string,
        value: string,
    ) {
        const connection = getDiscoveredConnection(id, serviceUuid);
        const reply = connection.peripheral.handleWrite?.(uuid, Buffer.from(value, 'base64'));
        setTimeout(() => radio.notify(connection, reply));
        return { value };
    },
    /** The promise stays pending for as long as the monitor runs. */
    monitorCharacteristicForDevice: (
        id: string,
        serviceUuid: string,
        uuid: string,
        transactionId: string,
    ) =>
        new Promise((_resolve, reject) => {
            const { monitors, peripheral } = getDiscoveredConnection(id, serviceUuid);
            if (uuid !== peripheral.streamUuid) {
                throw createNativeError(ERROR_CODES.characteristicNotFound);
            }
            monitors.set(transactionId, reject);
        }),
    async cancelTransaction(transactionId: string) {
        for (const { monitors } of radio.connections.values()) {
            monitors.get(transactionId)?.(createNativeError(ERROR_CODES.cancelled));
            monitors.delete(transactionId);
        }
    },
};
