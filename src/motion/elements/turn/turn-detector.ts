import type { MotionSignals } from '../../signals/motion-signals';
import type { Candidate, Detector } from '../element-family';
import { describeRotation, getLatestYawRateDps } from '../rotation';
import {
    findCusp,
    getEdgeRatesDps,
    getFootChangeRatio,
    getFootOpeningDeg,
    getHeadingStepDeg,
    getLeanReversalDeg,
    getTwistDeg,
    type TurnCore,
} from './turn-geometry';

/** The mean of both boots passes this even in a mohawk, whose feet turn one after the other. */
const TRIGGER_RATE_DPS = 82;
/** A peak is judged when no higher one has followed for this long. */
const SETTLE_MS = 1200;
/** Each boot turns within this time of the body's peak. */
const FOOT_SEARCH_MS = 1000;
/** Each boot passes this in a beginner's slowest turn, and no held edge does. */
const MIN_PEAK_RATE_DPS = 115;
/** Rotation that goes on at this share of the peak is a pivot or a spin, not a turn. */
const MAX_EDGE_RATE_SHARE = 0.5;
/** Half a revolution less the error; a hockey stop or a slalom curve turns about 90°. */
const MIN_STEP_DEG = 130;
/** The part of the step that the curve does not explain; crossovers have little of it. */
const MIN_TWIST_DEG = 75;
/** More than this is a spin or a jump. */
const MAX_STEP_DEG = 480;
/** A turn at the very start of the data has no entry to be judged by. */
const MIN_VISIBLE_ENTRY_MS = 400;
/** Above these the feet turned one after the other. */
const MIN_STEP_OPENING_DEG = 55;
const MIN_STEP_FOOT_CHANGE_RATIO = 0.5;
/** Even a mohawk on very shallow edges reverses its lean by this much. */
const MIN_MOHAWK_LEAN_REVERSAL_DEG = 1.6;
const ENTRY_MS = 600;
const EXIT_MS = 1200;

/** Skaters step from backward to forward between most elements, and nobody counts it. */
function isStepForward(view: MotionSignals, core: TurnCore): boolean {
    const isStep =
        view.boots.length === 2
            ? getFootOpeningDeg(view, core) > MIN_STEP_OPENING_DEG
            : getFootChangeRatio(view, core) > MIN_STEP_FOOT_CHANGE_RATIO;
    return isStep && getLeanReversalDeg(view, core) < MIN_MOHAWK_LEAN_REVERSAL_DEG;
}

/** `view` is mirrored so that the rotation at `peakMs` is counter-clockwise. */
function findTurnCore(view: MotionSignals, peakMs: number): TurnCore | null {
    const cusps = view.boots.map((boot) =>
        findCusp(boot, peakMs - FOOT_SEARCH_MS, peakMs + FOOT_SEARCH_MS),
    );
    const peakRateDps = Math.max(...cusps.map((cusp) => cusp.peakRateDps));
    if (cusps.some((cusp) => cusp.peakRateDps < MIN_PEAK_RATE_DPS)) return null;
    const core = {
        coreStartMs: Math.min(...cusps.map((cusp) => cusp.startMs)),
        coreEndMs: Math.max(...cusps.map((cusp) => cusp.endMs)),
    };
    if (core.coreStartMs - view.startMs < MIN_VISIBLE_ENTRY_MS) return null;
    const { entryDps, exitDps } = getEdgeRatesDps(view, core);
    if (Math.max(entryDps, exitDps) > MAX_EDGE_RATE_SHARE * peakRateDps) return null;
    const stepsDeg = view.boots.map((boot) => getHeadingStepDeg(boot, core));
    if (Math.min(...stepsDeg) < MIN_STEP_DEG || Math.max(...stepsDeg) > MAX_STEP_DEG) return null;
    return getTwistDeg(view, core) >= MIN_TWIST_DEG ? core : null;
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
        const view = rotation.isMirrored ? signals.mirrored : signals;
        const core = findTurnCore(view, peakMs);
        peakMs = null;
        peakRateDps = 0;
        if (!core || core.coreStartMs < lastCoreEndMs) return;
        lastCoreEndMs = core.coreEndMs;
        onCandidate({
            startMs: core.coreStartMs - ENTRY_MS,
            endMs: core.coreEndMs + EXIT_MS,
            ...core,
            ...rotation,
            isTransition: isStepForward(view, core),
        });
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

    return { update, finish, getPendingStartMs: () => peakMs && peakMs - ENTRY_MS };
}
