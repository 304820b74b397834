import { DeviceEventEmitter } from 'react-native';

/** The constants that the native module exports. */
export const EVENT_NAMES = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
};

/** `BleErrorCode`, repeated because the library must load after its native module is installed. */
export const ERROR_CODES = {
    cancelled: 2,
    timedOut: 3,
    poweredOff: 102,
    disconnected: 201,
    alreadyConnected: 203,
    deviceNotFound: 204,
    notConnected: 205,
    serviceNotFound: 302,
    characteristicNotFound: 404,
    scanStartFailed: 600,
    locationOff: 601,
};

/** Native code passes errors as JSON in the message. */
export function createNativeError(errorCode: number): Error {
    return new Error(JSON.stringify({ errorCode }));
}

export function emitNativeEvent(name: keyof typeof EVENT_NAMES, payload: unknown): void {
    DeviceEventEmitter.emit(name, payload);
}

export function countNativeListeners(name: keyof typeof EVENT_NAMES): number {
    return DeviceEventEmitter.listenerCount(name);
}
