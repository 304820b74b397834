import type { Foot } from '@/catalog/terms';
import type { SensorFrame } from '@/motion/types';

import { clamp } from './model/physics';

const FRAME_BYTE_COUNT = 20;
const READINGS_OFFSET = 4;
const BATTERY_OFFSET = 16;
const FLAGS_OFFSET = 17;
const RIGHT_FOOT_FLAG = 0b1;
const GYRO_UNITS_PER_DPS = 10;
const INT16_MIN = -32768;
const INT16_MAX = 32767;

/** Encodes one little-endian Edgewise frame. Readings saturate at the int16 range, as a sensor's do. */
export function encodeFrame(
    frame: SensorFrame,
    { foot, batteryPct }: { foot: Foot; batteryPct: number },
): Uint8Array {
    const view = new DataView(new ArrayBuffer(FRAME_BYTE_COUNT));
    const readings = [
        frame.accelXMg,
        frame.accelYMg,
        frame.accelZMg,
        frame.gyroXDps * GYRO_UNITS_PER_DPS,
        frame.gyroYDps * GYRO_UNITS_PER_DPS,
        frame.gyroZDps * GYRO_UNITS_PER_DPS,
    ];
    view.setUint32(0, Math.round(frame.timestampMs), true);
    readings.forEach((reading, index) => {
        const offset = READINGS_OFFSET + index * Int16Array.BYTES_PER_ELEMENT;
        view.setInt16(offset, clamp(Math.round(reading), INT16_MIN, INT16_MAX), true);
    });
    view.setUint8(BATTERY_OFFSET, batteryPct);
    view.setUint8(FLAGS_OFFSET, foot === 'right' ? RIGHT_FOOT_FLAG : 0);
    return new Uint8Array(view.buffer);
}
