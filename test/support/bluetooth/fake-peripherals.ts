import { encodeFrame } from '../../../tools/simulator/frame-encoder';
import { encodeMotionPackets, encodeRegisterReply } from './witmotion-bytes';

export interface FakePeripheral {
    id: string;
    name: string | null;
    rssi: number;
    advertisedServiceUuids: string[] | null;
    serviceUuids: string[];
    streamUuid: string;
    /** Values by characteristic UUID. */
    readableValues: Record<string, Uint8Array>;
    /** Called at each connection event. */
    createNotification(): Uint8Array | null;
    /** Returns the notification that answers the write, if any. */
    handleWrite?(characteristicUuid: string, bytes: Uint8Array): Uint8Array | null;
}

/** The interval between two calls of `createNotification`. */
export const NOTIFICATION_INTERVAL_MS = 40;

const EDGEWISE_SERVICE_UUID = '7afe0001-fa9f-4596-85ca-e0fc202ba81f';
const RESTING_READINGS = {
    accelXMg: 0,
    accelYMg: 0,
    accelZMg: 1000,
    gyroXDps: 0,
    gyroYDps: 0,
    gyroZDps: 0,
};

/** A right-foot sensor at rest with 81% charge, which packs four frames in a notification. */
export function createEdgewisePeripheral(
    id: string,
    overrides: Partial<FakePeripheral> = {},
): FakePeripheral {
    let timestampMs = 0;

    function encodeNextFrame(): number[] {
        timestampMs += 10;
        return [
            ...encodeFrame({ timestampMs, ...RESTING_READINGS }, { foot: 'right', batteryPct: 81 }),
        ];
    }

    return {
        id,
        name: 'Boot sensor',
        rssi: -60,
        advertisedServiceUuids: [EDGEWISE_SERVICE_UUID],
        serviceUuids: ['0000180a-0000-1000-8000-00805f9b34fb', EDGEWISE_SERVICE_UUID],
        streamUuid: '7afe0002-fa9f-4596-85ca-e0fc202ba81f',
        readableValues: { '00002a26-0000-1000-8000-00805f9b34fb': Buffer.from('1.4.2\0\0') },
        createNotification: () =>
            Uint8Array.from(Array.from({ length: 4 }, encodeNextFrame).flat()),
        ...overrides,
    };
}

/** A WT901BLE at its factory rate of 10 Hz. It ignores the first `lostWriteCount` writes. */
export function createWitmotionPeripheral(id: string, lostWriteCount = 0) {
    const registers: Record<number, number> = {
        0x03: 0x06,
        0x2e: 0x0116,
        0x2f: 0x89d8,
        0x64: 388,
        0x96: 1,
    };
    let isUnlocked = false;
    let writeCount = 0;

    function handleWrite(characteristicUuid: string, bytes: Uint8Array): Uint8Array | null {
        const [firstByte, secondByte, register, lowByte, highByte] = bytes;
        const value = lowByte + highByte * 256;
        const isCommand =
            characteristicUuid === '0000ffe9-0000-1000-8000-00805f9a34fb' &&
            firstByte === 0xff &&
            secondByte === 0xaa;
        if (!isCommand || ++writeCount <= lostWriteCount) return null;

        if (register === 0x27) {
            return encodeRegisterReply(value, [registers[value], registers[value + 1] ?? 0]);
        }
        if (register === 0x69) isUnlocked = value === 0xb588;
        else if (isUnlocked) registers[register] = value;
        return null;
    }

    const peripheral: FakePeripheral = {
        id,
        name: 'WT901BLE68',
        rssi: -70,
        advertisedServiceUuids: null,
        serviceUuids: ['0000ffe5-0000-1000-8000-00805f9a34fb'],
        streamUuid: '0000ffe4-0000-1000-8000-00805f9a34fb',
        readableValues: {},
        createNotification: () =>
            encodeMotionPackets(Array(registers[0x03] === 0x09 ? 4 : 1).fill([0, 0, 2048])),
        handleWrite,
    };
    return { ...peripheral, registers };
}
