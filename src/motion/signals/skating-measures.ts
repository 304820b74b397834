import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../units';
import type { BootSignals } from './motion-signals';
import { SLOW_STEP_MS, type Signal } from './signal';
import { getMean, readValues } from './statistics';

/** Half of the window whose mean is the slow change that an oscillation rides on. */
const TREND_HALF_WINDOW_MS = 240;

/** Below these the ratio of lean to yaw rate is mostly error. */
const MIN_SPEED_EDGE_DEG = 2;
const MIN_SPEED_YAW_RATE_DPS = 10;
const MIN_SPEED_MPS = 0.3;
const MAX_SPEED_MPS = 10;

/**
 * RMS of a slow signal between about 1.5 and 8 Hz: neither blade vibration nor a slow change of
 * lean counts. On `rollRateDps` this is the wobble, and on `pitchRateDps` the rocking.
 */
export function getOscillation(signal: Signal, startMs: number, endMs: number): number {
    const values = readValues(signal, startMs, endMs);
    const halfCount = TREND_HALF_WINDOW_MS / SLOW_STEP_MS;
    let windowSum = 0;
    let first = 0;
    let next = 0;
    let squaredSum = 0;
    for (let index = 0; index < values.length; index++) {
        while (next <= index + halfCount && next < values.length) windowSum += values[next++];
        if (first < index - halfCount) windowSum -= values[first++];
        const deviation = values[index] - windowSum / (next - first);
        squaredSum += deviation * deviation;
    }
    return Math.sqrt(squaredSum / values.length);
}

/** Speed on a steady curve, from v = g tan(lean) / yaw rate; NaN on a curve too shallow for it. */
export function estimateSpeedMps(boot: BootSignals, startMs: number, endMs: number): number {
    const edgeDeg = Math.abs(getMean(boot.rollDeg, startMs, endMs));
    const yawRateDps = Math.abs(getMean(boot.yawRateDps, startMs, endMs));
    if (edgeDeg < MIN_SPEED_EDGE_DEG || yawRateDps < MIN_SPEED_YAW_RATE_DPS) return NaN;
    const speedMps =
        (GRAVITY_MPS2 * Math.tan(edgeDeg * RADIANS_PER_DEGREE)) / (yawRateDps * RADIANS_PER_DEGREE);
    return speedMps >= MIN_SPEED_MPS && speedMps <= MAX_SPEED_MPS ? speedMps : NaN;
}
