import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { getOutwardSign } from '../../signals/outward-sign';
import {
    averageBoots,
    getChange,
    getCorrelation,
    getMean,
    getStandardDeviation,
} from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';

/** Each ratio below is one half at this value, and saturates so that the level does not matter. */
const HALF_CURVE_RATE_DPS = 12;
const HALF_LEAN_DEG = 2;
const HALF_PITCH_DEVIATION_DEG = 2;
/** A sensor twisted by 15° on the laces reads this share of the boot's roll as pitch. */
const MAX_ROLL_LEAKAGE = 0.27;

export const SET_FEATURE_SPREADS: Quantities = {
    curveRatio: 0.12,
    leanRatio: 0.3,
    yawCorrelation: 0.3,
    carveCorrelation: 0.35,
    insideEdgeRatio: 0.25,
    liftRatio: 0.2,
};

function saturate(value: number, halfValue: number): number {
    return value / (Math.abs(value) + halfValue);
}

/** Mean rate of the path's curve, positive counter-clockwise. Exact over whole cycles. */
export function getCurveRateDps(signals: MotionSignals, startMs: number, endMs: number): number {
    const changeDeg = averageBoots(signals, (boot) => getChange(boot.headingDeg, startMs, endMs));
    return (1000 * changeDeg) / (endMs - startMs);
}

/** 1 if the boots turn together, -1 if they mirror each other, NaN with one sensor. */
export function getYawCorrelation(signals: MotionSignals, startMs: number, endMs: number): number {
    return getCorrelation(signals.left.yawRateDps, signals.right.yawRateDps, startMs, endMs);
}

/** 1 for a blade that curves forward toward the side it leans to, -1 for one that goes backward. */
export function getCarveCorrelation(boot: BootSignals, startMs: number, endMs: number): number {
    return -getCorrelation(boot.rollDeg, boot.yawRateDps, startMs, endMs);
}

/** Near 1 for a boot that stays on its inside edge, near 0 for one that uses both edges alike. */
export function getInsideEdgeRatio(
    signals: MotionSignals,
    boot: BootSignals,
    startMs: number,
    endMs: number,
): number {
    const meanDeg = getOutwardSign(signals, boot) * getMean(boot.rollDeg, startMs, endMs);
    return saturate(meanDeg, getStandardDeviation(boot.rollDeg, startMs, endMs));
}

/** Near 0 for a blade that stays on the ice, which keeps the boot from pitching. */
export function getLiftRatio(boot: BootSignals, startMs: number, endMs: number): number {
    const pitchDeg = getStandardDeviation(boot.pitchDeg, startMs, endMs);
    const rollDeg = getStandardDeviation(boot.rollDeg, startMs, endMs);
    const correlation = Math.abs(getCorrelation(boot.pitchDeg, boot.rollDeg, startMs, endMs)) || 0;
    const sharedDeg = correlation * pitchDeg;
    const leakedDeg = Math.min(sharedDeg, MAX_ROLL_LEAKAGE * rollDeg);
    const residualVariance = pitchDeg ** 2 - sharedDeg ** 2 + (sharedDeg - leakedDeg) ** 2;
    return saturate(Math.sqrt(residualVariance), HALF_PITCH_DEVIATION_DEG);
}

export function computeSetFeatures(signals: MotionSignals, span: ElementSpan): Quantities {
    const { coreStartMs: startMs, coreEndMs: endMs } = span;
    const leanDeg = averageBoots(signals, (boot) => getMean(boot.rollDeg, startMs, endMs));
    return {
        curveRatio: saturate(
            Math.abs(getCurveRateDps(signals, startMs, endMs)),
            HALF_CURVE_RATE_DPS,
        ),
        leanRatio: saturate(leanDeg, HALF_LEAN_DEG),
        yawCorrelation: getYawCorrelation(signals, startMs, endMs),
        carveCorrelation: averageBoots(signals, (boot) =>
            getCarveCorrelation(boot, startMs, endMs),
        ),
        insideEdgeRatio: averageBoots(signals, (boot) =>
            getInsideEdgeRatio(signals, boot, startMs, endMs),
        ),
        liftRatio: averageBoots(signals, (boot) => getLiftRatio(boot, startMs, endMs)),
    };
}
