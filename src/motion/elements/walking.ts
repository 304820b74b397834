import type { BootSignals, MotionSignals } from '../signals/motion-signals';
import { SLOW_STEP_MS } from '../signals/signal';
import { readValues } from '../signals/statistics';
import type { ElementSpan } from './element-family';
import { getHeadingChangeDeg } from './rotation';

/** A walker turns on the spot with small steps, so the strides before it count too. */
const CONTEXT_MS = 5000;
/** A walking foot rolls from heel to toe and swings through, faster than this for this long. */
const SWING_TILT_RATE_DPS = 170;
const MIN_SWING_MS = 280;
/** Between strides it is flat on the ground. */
const STANCE_TILT_RATE_DPS = 110;
const MIN_STANCE_MS = 120;
/** A stride tilts the foot more than it turns it; a jump or a turn does the opposite. */
const MIN_TILT_TO_YAW_RATIO = 1.5;
/** No step turns a foot this far in so short a time. */
const JUMP_ROTATION_DEG = 220;
const JUMP_DURATION_MS = 1000;

/** Uses only the rates about the vertical and across it, so it holds for any sensor axes. */
function countStrides(boot: BootSignals, startMs: number, endMs: number): number {
    const rotationsDps = readValues(boot.rotationDps, startMs, endMs);
    const yawRatesDps = readValues(boot.yawRateDps, startMs, endMs);
    let strideCount = 0;
    let stanceMs = MIN_STANCE_MS;
    let swingMs = 0;
    let tiltExcessDps = 0;
    for (let index = 0; index < rotationsDps.length; index++) {
        const rotationDps = rotationsDps[index];
        if (rotationDps < STANCE_TILT_RATE_DPS && stanceMs >= MIN_STANCE_MS) continue;
        const yawDps = Math.abs(yawRatesDps[index]);
        const tiltDps = Math.sqrt(Math.abs(rotationDps * rotationDps - yawDps * yawDps));
        tiltExcessDps += tiltDps - MIN_TILT_TO_YAW_RATIO * yawDps;
        if (tiltDps > SWING_TILT_RATE_DPS) swingMs += SLOW_STEP_MS;
        stanceMs = tiltDps < STANCE_TILT_RATE_DPS ? stanceMs + SLOW_STEP_MS : 0;
        if (stanceMs < MIN_STANCE_MS && index < rotationsDps.length - 1) continue;
        if (swingMs >= MIN_SWING_MS && tiltExcessDps > 0) strideCount++;
        swingMs = tiltExcessDps = 0;
    }
    return strideCount;
}

function isAirborneRotation(signals: MotionSignals, { coreStartMs, coreEndMs }: ElementSpan) {
    const rotationDeg = Math.abs(getHeadingChangeDeg(signals, coreStartMs, coreEndMs));
    return rotationDeg > JUMP_ROTATION_DEG && coreEndMs - coreStartMs < JUMP_DURATION_MS;
}

/**
 * A hop can look like one stride of each foot, so two sensors must show three. One sensor cannot
 * tell a hop from a first stride, and then ignores both.
 */
export function isWalking(signals: MotionSignals, span: ElementSpan): boolean {
    if (isAirborneRotation(signals, span)) return false;
    const strideCounts = signals.boots.map((boot) =>
        countStrides(boot, span.coreStartMs - CONTEXT_MS, signals.endMs),
    );
    const [first, second] = strideCounts;
    return strideCounts.length === 1 ? first > 0 : first > 0 && second > 0 && first + second > 2;
}
