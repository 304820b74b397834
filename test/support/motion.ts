import type { Foot } from '@/catalog/terms';
import type { SensorFrame } from '@/motion/types';

import type { RecordingRow } from '../../tools/csv/recording';

const FRAME_INTERVAL_MS = 10;

/** A level sensor at rest, with `values` changed. */
export function createFrame(timestampMs: number, values: Partial<SensorFrame> = {}): SensorFrame {
    return {
        timestampMs,
        accelXMg: 0,
        accelYMg: 0,
        accelZMg: 1000,
        gyroXDps: 0,
        gyroYDps: 0,
        gyroZDps: 0,
        ...values,
    };
}

/** Frames at 100 Hz from time 0. */
export function createFrames(
    durationMs: number,
    getValues: (timeMs: number) => Partial<SensorFrame> = () => ({}),
): SensorFrame[] {
    return Array.from({ length: durationMs / FRAME_INTERVAL_MS }, (_, index) =>
        createFrame(index * FRAME_INTERVAL_MS, getValues(index * FRAME_INTERVAL_MS)),
    );
}

/** Both feet send `frames`, which arrive without latency. */
export function createRows(frames: SensorFrame[]): RecordingRow[] {
    return frames.flatMap((frame) =>
        (['left', 'right'] as const).map((foot) => ({ foot, frame, arrivalMs: frame.timestampMs })),
    );
}

/** Changes the clock of one foot's sensor. */
export function mapTimestamps(
    rows: RecordingRow[],
    foot: Foot,
    getTimestampMs: (timestampMs: number) => number,
): RecordingRow[] {
    return rows.map((row) =>
        row.foot === foot
            ? {
                  ...row,
                  frame: { ...row.frame, timestampMs: getTimestampMs(row.frame.timestampMs) },
              }
            : row,
    );
}

/** The same rows, later on both the sensors' and the phone's clocks. */
export function delayRows(rows: RecordingRow[], delayMs: number): RecordingRow[] {
    return rows.map(({ foot, frame, arrivalMs }) => ({
        foot,
        frame: { ...frame, timestampMs: frame.timestampMs + delayMs },
        arrivalMs: arrivalMs + delayMs,
    }));
}
