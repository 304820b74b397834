import type { BootSignals, MotionSignals } from '../signals/motion-signals';
import { readValues } from '../signals/statistics';
import type { ElementSpan } from './element-family';

/** Strides this far before and after an element's core count, since walking has a context. */
const CONTEXT_MS = 2500;
/** A walking foot rolls from heel to toe at this rate or more; a blade on the ice does not. */
const SWING_TILT_RATE_DPS = 150;
/** Between strides a walking foot stands flat on the ground. */
const STANCE_RATE_DPS = 45;
/** A stride ends within this time; a free leg is held for longer. */
const MAX_STRIDE_STEPS = 40;
/** One or two swings are a hop or a toe pick. */
const MIN_STRIDE_COUNT = 3;

/** Uses only rates about the vertical and across it, so it holds for any sensor axes. */
function countStrides(boot: BootSignals, startMs: number, endMs: number): number {
    const rotationsDps = readValues(boot.rotationDps, startMs, endMs);
    const yawRatesDps = readValues(boot.yawRateDps, startMs, endMs);
    let strideCount = 0;
    let swingStepCount = 0;
    let movingStepCount = 0;
    for (let index = 0; index < rotationsDps.length; index++) {
        const rotationDps = rotationsDps[index];
        if (rotationDps < STANCE_RATE_DPS && movingStepCount > 0) {
            const isStride = swingStepCount >= 5 && swingStepCount >= 0.4 * movingStepCount;
            if (isStride && movingStepCount <= MAX_STRIDE_STEPS) strideCount++;
            swingStepCount = movingStepCount = 0;
        } else if (rotationDps >= STANCE_RATE_DPS) {
            movingStepCount++;
            const squaredTiltRate = rotationDps ** 2 - yawRatesDps[index] ** 2;
            if (squaredTiltRate > SWING_TILT_RATE_DPS ** 2) swingStepCount++;
        }
    }
    return strideCount;
}

export function isWalking(signals: MotionSignals, span: ElementSpan): boolean {
    const startMs = span.coreStartMs - CONTEXT_MS;
    const endMs = span.coreEndMs + CONTEXT_MS;
    return signals.boots.every((boot) => countStrides(boot, startMs, endMs) >= MIN_STRIDE_COUNT);
}
