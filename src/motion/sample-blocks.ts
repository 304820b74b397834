import type { Foot } from '@/catalog/terms';

import type { BootSignals } from './signals/motion-signals';
import { SLOW_STEP_MS, type TimeRange } from './signals/signal';
import { readValues } from './signals/statistics';
import type { SampleBlock } from './types';

/**
 * A sample is two little-endian int16 values: the yaw rate, then the roll. At 25 Hz that is
 * 0.72 MB for an hour of attempts on both feet.
 */
const SAMPLE_BYTES = 4;
const ROLL_OFFSET_BYTES = 2;
const UNITS_PER_DPS = 5;
const UNITS_PER_DEG = 100;

interface TracePoint {
    /** From the element's start. */
    timeMs: number;
    /** Rate of rotation about the vertical, positive counter-clockwise. */
    rotationDps: number;
    /** Positive when the boot leans to the right. */
    edgeDeg: number;
}

export function createSampleBlock(foot: Foot, boot: BootSignals, range: TimeRange): SampleBlock {
    const ratesDps = readValues(boot.yawRateDps, range.startMs, range.endMs);
    const rollsDeg = readValues(boot.rollDeg, range.startMs, range.endMs);
    const view = new DataView(new ArrayBuffer(ratesDps.length * SAMPLE_BYTES));
    for (let index = 0; index < ratesDps.length; index++) {
        const offset = index * SAMPLE_BYTES;
        view.setInt16(offset, Math.round(ratesDps[index] * UNITS_PER_DPS), true);
        view.setInt16(
            offset + ROLL_OFFSET_BYTES,
            Math.round(rollsDeg[index] * UNITS_PER_DEG),
            true,
        );
    }
    return { foot, rateHz: 1000 / SLOW_STEP_MS, data: new Uint8Array(view.buffer) };
}

export function readTrace({ data, rateHz }: SampleBlock): TracePoint[] {
    const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
    return Array.from({ length: Math.floor(data.byteLength / SAMPLE_BYTES) }, (_, index) => ({
        timeMs: (index * 1000) / rateHz,
        rotationDps: view.getInt16(index * SAMPLE_BYTES, true) / UNITS_PER_DPS,
        edgeDeg: view.getInt16(index * SAMPLE_BYTES + ROLL_OFFSET_BYTES, true) / UNITS_PER_DEG,
    }));
}
