import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { findMaxTimeMs, getMean, getValueAt } from '../../signals/statistics';
import type { Candidate, Detector } from '../element-family';
import { describeRotation, getLatestYawRateDps, getMeanYawRateDps } from '../rotation';

/** The mean of both boots passes this even in a mohawk, whose feet turn one after the other. */
const TRIGGER_RATE_DPS = 110;
/** A peak is judged when no higher one has followed for this long. */
const SETTLE_MS = 1200;
/** Each boot turns within this time of the body's peak. */
const FOOT_SEARCH_MS = 600;
/** Below the slowest turn of a beginner, above the swing of a slow stroke or crossover. */
const MIN_PEAK_RATE_DPS = 150;
/** A boot's rotation lasts while its rate is above this share of its peak. */
const CUSP_RATE_SHARE = 0.35;
const MAX_CUSP_HALF_MS = 700;
/** The heading is averaged over this time on each side, so a swing that returns cancels out. */
const HEADING_WINDOW_MS = 700;
/** Half a revolution less the error; a hockey stop or a slalom curve turns about 90°. */
const MIN_STEP_DEG = 115;
/** The part of the step that the curve does not explain; crossovers have little of it. */
const MIN_TWIST_DEG = 75;
/** More than this is a spin or a jump. */
const MAX_STEP_DEG = 480;
const ENTRY_MS = 600;
const EXIT_MS = 1200;

export interface Cusp {
    startMs: number;
    endMs: number;
    peakRateDps: number;
}

/** The counter-clockwise rotation of one boot around its peak between `startMs` and `endMs`. */
export function findCusp({ yawRateDps }: BootSignals, startMs: number, endMs: number): Cusp {
    const peakMs = findMaxTimeMs(yawRateDps, startMs, endMs);
    const peakRateDps = getValueAt(yawRateDps, peakMs);

    function findBoundaryMs(stepMs: number): number {
        let timeMs = peakMs;
        while (
            Math.abs(timeMs - peakMs) < MAX_CUSP_HALF_MS &&
            getValueAt(yawRateDps, timeMs) > CUSP_RATE_SHARE * peakRateDps
        ) {
            timeMs += stepMs;
        }
        return timeMs;
    }

    return {
        startMs: findBoundaryMs(-SLOW_STEP_MS),
        endMs: findBoundaryMs(SLOW_STEP_MS),
        peakRateDps,
    };
}

/** The lasting change of a boot's heading across a turn. */
export function getHeadingStepDeg(boot: BootSignals, startMs: number, endMs: number): number {
    return (
        getMean(boot.headingDeg, endMs, endMs + HEADING_WINDOW_MS) -
        getMean(boot.headingDeg, startMs - HEADING_WINDOW_MS, startMs)
    );
}

/** The yaw rate of the curve that a turn sits on. */
export function getCurveRateDps(signals: MotionSignals, startMs: number, endMs: number): number {
    const beforeDps = getMeanYawRateDps(signals, startMs - HEADING_WINDOW_MS, startMs) || 0;
    const afterDps = getMeanYawRateDps(signals, endMs, endMs + HEADING_WINDOW_MS) || 0;
    return (beforeDps + afterDps) / 2;
}

/** `view` is mirrored so that the rotation at `peakMs` is counter-clockwise. */
function findTurnCore(view: MotionSignals, peakMs: number) {
    const cusps = view.boots.map((boot) =>
        findCusp(boot, peakMs - FOOT_SEARCH_MS, peakMs + FOOT_SEARCH_MS),
    );
    if (cusps.every((cusp) => cusp.peakRateDps < MIN_PEAK_RATE_DPS)) return null;
    const coreStartMs = Math.min(...cusps.map((cusp) => cusp.startMs));
    const coreEndMs = Math.max(...cusps.map((cusp) => cusp.endMs));
    const stepsDeg = view.boots.map((boot) => getHeadingStepDeg(boot, coreStartMs, coreEndMs));
    if (Math.min(...stepsDeg) < MIN_STEP_DEG || Math.max(...stepsDeg) > MAX_STEP_DEG) return null;
    const stepS = (coreEndMs - coreStartMs + HEADING_WINDOW_MS) / 1000;
    const curveDeg = getCurveRateDps(view, coreStartMs, coreEndMs) * stepS;
    if (Math.max(...stepsDeg) - curveDeg < MIN_TWIST_DEG) return null;
    return { coreStartMs, coreEndMs };
}

/** Finds a quick half revolution after which both boots keep their new heading. */
export function createTurnDetector(
    signals: MotionSignals,
    onCandidate: (candidate: Candidate) => void,
): Detector {
    let peakMs: number | null = null;
    let peakRateDps = 0;
    let lastCoreEndMs = -Infinity;

    function finish(): void {
        if (peakMs === null) return;
        const rotation = describeRotation(peakRateDps);
        const core = findTurnCore(rotation.isMirrored ? signals.mirrored : signals, peakMs);
        peakMs = null;
        peakRateDps = 0;
        if (!core || core.coreStartMs < lastCoreEndMs) return;
        lastCoreEndMs = core.coreEndMs;
        const startMs = core.coreStartMs - ENTRY_MS;
        onCandidate({ startMs, endMs: core.coreEndMs + EXIT_MS, ...core, ...rotation });
    }

    function update(): void {
        const rateDps = getLatestYawRateDps(signals);
        const speedDps = Math.abs(rateDps);
        if (speedDps > TRIGGER_RATE_DPS && speedDps > Math.abs(peakRateDps)) {
            peakMs = signals.endMs;
            peakRateDps = rateDps;
        } else if (peakMs !== null && signals.endMs - peakMs >= SETTLE_MS) {
            finish();
        }
    }

    return { update, finish, getPendingStartMs: () => peakMs && peakMs - FOOT_SEARCH_MS };
}
