import type { BootSignals, MotionSignals } from '../signals/motion-signals';
import { SLOW_STEP_MS } from '../signals/signal';
import { getMin, readValues } from '../signals/statistics';
import type { ElementSpan } from './element-family';
import { getHeadingChangeDeg } from './rotation';

/** A walker turns on the spot with small steps, so the strides before it count too. */
const CONTEXT_MS = 5000;
/** A walker takes a stride about every second, and a skater's free leg swings like one at times. */
const MAX_STRIDE_INTERVAL_MS = 2500;

/** A stride starts above this rate, and ends when the foot has been flat for this long. */
const STRIDE_START_DPS = 110;
const MIN_STANCE_MS = 120;
/** The fast part of a stride lasts from the first time to about the second. */
const MIN_SWING_MS = 240;
const MAX_SWING_MS = 600;

/** A stride tilts the foot fast, and more than it turns it; a jump or a turn does the opposite. */
interface StrideRule {
    swingRateDps: number;
    stanceRateDps: number;
    tiltToYawRatio: number;
}

/** A skate seldom rests between two swings, so after a rest a weaker swing is enough. */
const REST_RATE_DPS = 15;
const REST_SEARCH_MS = 520;
const RESTED_STRIDE: StrideRule = { swingRateDps: 135, stanceRateDps: 50, tiltToYawRatio: 1.4 };
const ROLLING_STRIDE: StrideRule = { swingRateDps: 170, stanceRateDps: 110, tiltToYawRatio: 2.4 };

/** No step turns a foot this far in so short a time. */
const JUMP_ROTATION_DEG = 220;
const JUMP_DURATION_MS = 1000;

/** Follows one movement of the foot to its next stance, or to the end of the signals. */
function measureSwing(
    rotationsDps: Float64Array,
    yawRatesDps: Float64Array,
    firstIndex: number,
    rule: StrideRule,
) {
    let index = firstIndex;
    let stanceMs = 0;
    let swingMs = 0;
    let tiltExcessDps = 0;
    for (; index < rotationsDps.length && stanceMs < MIN_STANCE_MS; index++) {
        const yawDps = Math.abs(yawRatesDps[index]);
        const tiltDps = Math.sqrt(Math.abs(rotationsDps[index] ** 2 - yawDps ** 2));
        tiltExcessDps += tiltDps - rule.tiltToYawRatio * yawDps;
        if (tiltDps > rule.swingRateDps) swingMs += SLOW_STEP_MS;
        stanceMs = tiltDps < rule.stanceRateDps ? stanceMs + SLOW_STEP_MS : 0;
    }
    const isStride = swingMs >= MIN_SWING_MS && tiltExcessDps > 0;
    // Strides without a clear stance between them run together.
    return { nextIndex: index, strideCount: isStride ? Math.max(1, swingMs / MAX_SWING_MS) : 0 };
}

/** Uses only the rates about the vertical and across it, so it holds for any sensor axes. */
function countStrides(boot: BootSignals, startMs: number, endMs: number): number {
    const rotationsDps = readValues(boot.rotationDps, startMs, endMs);
    const yawRatesDps = readValues(boot.yawRateDps, startMs, endMs);
    let strideCount = 0;
    let index = 0;
    while (index < rotationsDps.length) {
        if (rotationsDps[index] < STRIDE_START_DPS) {
            index++;
            continue;
        }
        const timeMs = startMs + index * SLOW_STEP_MS;
        const hasRested = getMin(boot.rotationDps, timeMs - REST_SEARCH_MS, timeMs) < REST_RATE_DPS;
        const swing = measureSwing(
            rotationsDps,
            yawRatesDps,
            index,
            hasRested ? RESTED_STRIDE : ROLLING_STRIDE,
        );
        strideCount += swing.strideCount;
        index = swing.nextIndex;
    }
    return Math.floor(strideCount);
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
    const startMs = Math.max(signals.startMs, span.coreStartMs - CONTEXT_MS);
    const [firstCount, secondCount = Infinity] = signals.boots.map((boot) =>
        countStrides(boot, startMs, signals.endMs),
    );
    const minCount = Math.max(1, (span.coreEndMs - span.coreStartMs) / MAX_STRIDE_INTERVAL_MS);
    return Math.min(firstCount, secondCount) >= minCount && firstCount + secondCount > 2;
}
