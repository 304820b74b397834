/**
 * A boot's motion against the vertical over a few seconds around a jump.
 *
 * The streaming orientation filter needs many seconds of skating to settle, and a recording may
 * start just before a take-off. A window has its own vertical: the mean force, once the gyroscope
 * has turned every sample into common axes. It does not depend on how the sensor is mounted.
 */
import type { BootSignals } from '../../signals/motion-signals';
import { FAST_STEP_MS, type Signal, type TimeRange } from '../../signals/signal';
import { getChange, readValues } from '../../signals/statistics';
import { DEGREES_PER_RADIAN, GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../../units';

const STEP_S = FAST_STEP_MS / 1000;
/** Gives half of one step's rotation, in radians, from the sum of the rates at its two ends. */
const HALF_RADIANS_PER_RATE_SUM = (STEP_S * RADIANS_PER_DEGREE) / 4;

export interface LevelledBoot {
    /** Upward velocity plus an unknown constant, so only differences are meaningful. */
    climbMps: Signal;
    /** Cumulative rotation about the vertical, positive counter-clockwise. */
    headingDeg: Signal;
    /** Horizontal acceleration towards the boot's left. */
    leftwardAccelG: Signal;
    /** Toe down, plus the unknown tilt of the mounting. */
    pitchDeg: Signal;
}

type Axes = [x: Float64Array, y: Float64Array, z: Float64Array];

/** Rotates `vector` by the step from sample `index` to the next, times `sign` (1 or -1). */
function rotateByStep(vector: Float64Array, gyro: Axes, index: number, sign: number): void {
    const scale = sign * HALF_RADIANS_PER_RATE_SUM;
    const halfX = scale * (gyro[0][index] + gyro[0][index + 1]);
    const halfY = scale * (gyro[1][index] + gyro[1][index + 1]);
    const halfZ = scale * (gyro[2][index] + gyro[2][index + 1]);
    // Rodrigues' formula, v + (sin θ / h) h × v + ((1 - cos θ) / h²) h × (h × v) with θ = 2h,
    // expanded to the second order in h.
    const squaredHalf = halfX * halfX + halfY * halfY + halfZ * halfZ;
    const firstGain = 2 - (4 / 3) * squaredHalf;
    const secondGain = 2 - (2 / 3) * squaredHalf;
    const crossX = halfY * vector[2] - halfZ * vector[1];
    const crossY = halfZ * vector[0] - halfX * vector[2];
    const crossZ = halfX * vector[1] - halfY * vector[0];
    vector[0] += firstGain * crossX + secondGain * (halfY * crossZ - halfZ * crossY);
    vector[1] += firstGain * crossY + secondGain * (halfZ * crossX - halfX * crossZ);
    vector[2] += firstGain * crossZ + secondGain * (halfX * crossY - halfY * crossX);
}

/** The up axis at the first sample. The weights taper, so that a leg swing at an end is harmless. */
function estimateUpAxis(accel: Axes, gyro: Axes): Float64Array {
    const [accelX, accelY, accelZ] = accel;
    const count = accelX.length;
    const sum = new Float64Array(3);
    for (let index = count - 1; index >= 0; index--) {
        const weight = (index + 1) * (count - index);
        sum[0] += weight * accelX[index];
        sum[1] += weight * accelY[index];
        sum[2] += weight * accelZ[index];
        if (index > 0) rotateByStep(sum, gyro, index - 1, 1);
    }
    const length = Math.hypot(...sum);
    return sum.map((component) => component / length);
}

function createSignal(range: TimeRange, sampleCount: number): Signal {
    const capacity = 2 ** Math.ceil(Math.log2(sampleCount));
    const values = new Float64Array(capacity);
    return { values, indexMask: capacity - 1, stepMs: FAST_STEP_MS, sign: 1, range };
}

/** Every value is NaN for a foot without a sensor. */
export function levelBoot(boot: BootSignals, startMs: number, endMs: number): LevelledBoot {
    const available = boot.accelXG.range;
    const firstIndex = Math.round(Math.max(startMs, available.startMs) / FAST_STEP_MS);
    const range = { startMs: firstIndex * FAST_STEP_MS, endMs: Math.min(endMs, available.endMs) };
    const read = (signal: Signal) => readValues(signal, range.startMs, range.endMs);
    const accel: Axes = [read(boot.accelXG), read(boot.accelYG), read(boot.accelZG)];
    const gyro: Axes = [read(boot.gyroXDps), read(boot.gyroYDps), read(boot.gyroZDps)];
    const count = accel[0].length;
    const climbMps = createSignal(range, count);
    const headingDeg = createSignal(range, count);
    const leftwardAccelG = createSignal(range, count);
    const pitchDeg = createSignal(range, count);

    const up = estimateUpAxis(accel, gyro);
    let velocityMps = 0;
    let yawDeg = 0;
    for (let index = 0; index < count; index++) {
        if (index > 0) rotateByStep(up, gyro, index - 1, -1);
        const upX = up[0];
        const upY = up[1];
        const upZ = up[2];
        const slot = (firstIndex + index) & climbMps.indexMask;
        const verticalG = accel[0][index] * upX + accel[1][index] * upY + accel[2][index] * upZ;
        velocityMps += (verticalG - 1) * GRAVITY_MPS2 * STEP_S;
        yawDeg += (gyro[0][index] * upX + gyro[1][index] * upY + gyro[2][index] * upZ) * STEP_S;
        climbMps.values[slot] = velocityMps;
        headingDeg.values[slot] = yawDeg;
        leftwardAccelG.values[slot] = accel[1][index] - verticalG * upY;
        pitchDeg.values[slot] = Math.atan2(-upX, upZ) * DEGREES_PER_RADIAN;
    }
    return { climbMps, headingDeg, leftwardAccelG, pitchDeg };
}

/** Mean rate of rotation about the vertical. */
export function getYawRateDps(boot: LevelledBoot, startMs: number, endMs: number): number {
    return (1000 * getChange(boot.headingDeg, startMs, endMs)) / (endMs - startMs);
}
