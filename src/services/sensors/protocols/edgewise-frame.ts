import type { Foot } from '@/catalog/terms';
import type { SensorFrame } from '@/motion/types';

const FRAME_BYTE_COUNT = 20;
/** A single frame may carry a third reserved byte. */
const PADDED_FRAME_BYTE_COUNT = 21;

const TIMESTAMP_OFFSET = 0;
const ACCEL_OFFSET = 4;
const GYRO_OFFSET = 10;
const BATTERY_OFFSET = 16;
const FLAGS_OFFSET = 17;

const GYRO_UNITS_PER_DPS = 10;
const RIGHT_FOOT_FLAG = 0b1;
const MAX_BATTERY_PCT = 100;

interface EdgewiseNotification {
    frames: SensorFrame[];
    /** From the last frame of the notification, as is `foot`. */
    batteryPct: number;
    foot: Foot;
}

function countFrames(byteCount: number): number {
    if (byteCount === PADDED_FRAME_BYTE_COUNT) return 1;
    return byteCount % FRAME_BYTE_COUNT === 0 ? byteCount / FRAME_BYTE_COUNT : 0;
}

function readFrame(view: DataView, offset: number): SensorFrame {
    return {
        timestampMs: view.getUint32(offset + TIMESTAMP_OFFSET, true),
        accelXMg: view.getInt16(offset + ACCEL_OFFSET, true),
        accelYMg: view.getInt16(offset + ACCEL_OFFSET + 2, true),
        accelZMg: view.getInt16(offset + ACCEL_OFFSET + 4, true),
        gyroXDps: view.getInt16(offset + GYRO_OFFSET, true) / GYRO_UNITS_PER_DPS,
        gyroYDps: view.getInt16(offset + GYRO_OFFSET + 2, true) / GYRO_UNITS_PER_DPS,
        gyroZDps: view.getInt16(offset + GYRO_OFFSET + 4, true) / GYRO_UNITS_PER_DPS,
    };
}

/** Returns null unless `bytes` has a length of 21 or a positive multiple of 20. */
export function decodeEdgewiseNotification(bytes: Uint8Array): EdgewiseNotification | null {
    const frameCount = countFrames(bytes.length);
    if (frameCount === 0) return null;

    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const frames: SensorFrame[] = [];
    for (let index = 0; index < frameCount; index++) {
        frames.push(readFrame(view, index * FRAME_BYTE_COUNT));
    }

    const lastFrameOffset = (frameCount - 1) * FRAME_BYTE_COUNT;
    return {
        frames,
        batteryPct: Math.min(bytes[lastFrameOffset + BATTERY_OFFSET], MAX_BATTERY_PCT),
        foot: bytes[lastFrameOffset + FLAGS_OFFSET] & RIGHT_FOOT_FLAG ? 'right' : 'left',
    };
}
