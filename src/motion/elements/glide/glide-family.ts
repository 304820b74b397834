import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { estimateSpeedMps, getOscillation } from '../../signals/skating-measures';
import { getMean, getMeanAbsolute } from '../../signals/statistics';
import type { ElementFamily, ElementSpan, Quantities } from '../element-family';
import { findSkatingBoot } from '../free-foot';
import { createGlideDetector } from './glide-detector';

/** Stepping onto and off the edge is not part of its steadiness. */
const TRANSITION_MS = 300;
/** Averages out a wobble of 2 Hz and more, which the balance subscore covers. */
const RATE_SMOOTHING_MS = 400;

function getHeldRange({ coreStartMs, coreEndMs }: ElementSpan): [number, number] {
    const transitionMs = Math.min(TRANSITION_MS, (coreEndMs - coreStartMs) / 4);
    return [coreStartMs + transitionMs, coreEndMs - transitionMs];
}

function getYawVariationPct({ yawRateDps }: BootSignals, startMs: number, endMs: number): number {
    const meanDps = getMean(yawRateDps, startMs, endMs);
    let squaredSum = 0;
    let windowCount = 0;
    for (
        let timeMs = startMs + RATE_SMOOTHING_MS;
        timeMs <= endMs;
        timeMs += RATE_SMOOTHING_MS / 2
    ) {
        squaredSum += (getMean(yawRateDps, timeMs - RATE_SMOOTHING_MS, timeMs) - meanDps) ** 2;
        windowCount++;
    }
    return (100 * Math.sqrt(squaredSum / windowCount)) / Math.abs(meanDps);
}

function computeFeatures(signals: MotionSignals, span: ElementSpan): Quantities {
    const [startMs, endMs] = getHeldRange(span);
    const boot = findSkatingBoot(signals, startMs, endMs);
    return {
        yawRateLog2Dps: Math.log2(getMean(boot.yawRateDps, startMs, endMs)),
        yawVariationPct: getYawVariationPct(boot, startMs, endMs),
        edgeDeg: getMeanAbsolute(boot.rollDeg, startMs, endMs),
        pitchDeg: getMean(boot.pitchDeg, startMs, endMs),
        holdLog2S: Math.log2((span.coreEndMs - span.coreStartMs) / 1000),
    };
}

function measure(signals: MotionSignals, span: ElementSpan): Quantities {
    const [startMs, endMs] = getHeldRange(span);
    const boot = findSkatingBoot(signals, startMs, endMs);
    return {
        wobbleDps: getOscillation(boot.rollRateDps, startMs, endMs),
        edgeAngleDeg: getMeanAbsolute(boot.rollDeg, startMs, endMs),
        yawVariationPct: getYawVariationPct(boot, startMs, endMs),
        holdMs: span.endMs - span.startMs,
        speedMps: estimateSpeedMps(boot, startMs, endMs),
    };
}

export const GLIDE_FAMILY: ElementFamily = {
    createDetector: createGlideDetector,
    needsSegment: false,
    featureSpreads: {
        yawRateLog2Dps: 0.5,
        yawVariationPct: 12,
        edgeDeg: 6,
        pitchDeg: 5,
        holdLog2S: 0.8,
    },
    computeFeatures,
    measure,
};
