import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { getOscillation } from '../../signals/skating-measures';
import { averageBoots, getMax, getMean, getMin } from '../../signals/statistics';
import { DEGREES_PER_RADIAN, GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../../units';
import type { ElementFamily, ElementSpan, Quantities } from '../element-family';
import { findSkatingBoot, getLiftBalance } from '../free-foot';
import { getHeadingChangeDeg, getMeanYawRateDps } from '../rotation';
import { createSpinDetector } from './spin-detector';

/** The share of the core, at each end, in which the skater enters or leaves the position. */
const TRANSITION_SHARE = 0.2;
const ENTRY_EDGE_MS = 1200;

function getSustainedRange({ coreStartMs, coreEndMs }: ElementSpan): [number, number] {
    const transitionMs = TRANSITION_SHARE * (coreEndMs - coreStartMs);
    return [coreStartMs + transitionMs, coreEndMs - transitionMs];
}

/** A spin's axis is vertical, so the gyroscope alone gives the boot's tilt. */
function getAxisTiltDeg(boot: BootSignals, startMs: number, endMs: number): number {
    const acrossDps = Math.hypot(
        getMean(boot.rollRateDps, startMs, endMs),
        getMean(boot.pitchRateDps, startMs, endMs),
    );
    const sine = Math.min(1, acrossDps / getMean(boot.rotationDps, startMs, endMs));
    return Math.asin(sine) * DEGREES_PER_RADIAN;
}

/** The boot's distance from the axis, from a = ω² r. */
function getRadiusM(boot: BootSignals, startMs: number, endMs: number): number {
    const centripetalG = Math.hypot(
        getMean(boot.forwardAccelG, startMs, endMs),
        getMean(boot.leftwardAccelG, startMs, endMs),
    );
    const rateRadps = getMean(boot.yawRateDps, startMs, endMs) * RADIANS_PER_DEGREE;
    return (centripetalG * GRAVITY_MPS2) / rateRadps ** 2;
}

function computeFeatures(signals: MotionSignals, span: ElementSpan): Quantities {
    const [startMs, endMs] = getSustainedRange(span);
    const tiltsDeg = signals.boots.map((boot) => getAxisTiltDeg(boot, startMs, endMs));
    const radiiM = signals.boots.map((boot) => getRadiusM(boot, startMs, endMs));
    const entryMs = span.coreStartMs - ENTRY_EDGE_MS;
    const entryBoot = findSkatingBoot(signals, entryMs, span.coreStartMs);
    return {
        oneFootRatio: Math.abs(getLiftBalance(signals, startMs, endMs)),
        lowestTiltDeg: Math.min(...tiltsDeg),
        highestTiltDeg: Math.max(...tiltsDeg),
        levelBootRadiusM: radiiM[tiltsDeg.indexOf(Math.min(...tiltsDeg))],
        outerRadiusM: Math.max(...radiiM),
        yawRateLog2Dps: Math.log2(getMeanYawRateDps(signals, startMs, endMs)),
        entryEdgeDeg: -getMin(entryBoot.rollDeg, entryMs, span.coreStartMs),
        durationLog2S: Math.log2((span.coreEndMs - span.coreStartMs) / 1000),
    };
}

function measure(signals: MotionSignals, span: ElementSpan): Quantities {
    const [startMs, endMs] = getSustainedRange(span);
    const { coreStartMs, coreEndMs } = span;
    const boot = findSkatingBoot(signals, startMs, endMs);
    const middleMs = (startMs + endMs) / 2;
    const rateRatio =
        getMeanYawRateDps(signals, middleMs, endMs) / getMeanYawRateDps(signals, startMs, middleMs);
    return {
        wobbleDps: getOscillation(boot.rollRateDps, startMs, endMs),
        rockingDps: getOscillation(boot.pitchRateDps, startMs, endMs),
        rateDecayPct: 100 * Math.min(1, Math.max(0, 1 - rateRatio)),
        revolutionCount: Math.abs(getHeadingChangeDeg(signals, coreStartMs, coreEndMs)) / 360,
        peakYawRateDps: averageBoots(signals, ({ yawRateDps }) =>
            Math.abs(getMax(yawRateDps, coreStartMs, coreEndMs)),
        ),
    };
}

export const SPIN_FAMILY: ElementFamily = {
    createDetector: createSpinDetector,
    needsSegment: true,
    featureSpreads: {
        oneFootRatio: 0.25,
        lowestTiltDeg: 5,
        highestTiltDeg: 7,
        levelBootRadiusM: 0.06,
        outerRadiusM: 0.1,
        yawRateLog2Dps: 0.4,
        entryEdgeDeg: 8,
        durationLog2S: 0.6,
    },
    computeFeatures,
    measure,
};
