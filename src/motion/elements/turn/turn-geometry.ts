/** Quantities of a counter-clockwise turn that its detector, features and measurements share. */
import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import {
    averageBoots,
    findMaxTimeMs,
    getMean,
    getValueAt,
    readValues,
} from '../../signals/statistics';
import type { ElementSpan } from '../element-family';
import { findSkatingBoot, getLiftBalance } from '../free-foot';
import { getMeanYawRateDps } from '../rotation';

/** The entry and exit edges are read over this time, next to the cusp. */
export const EDGE_WINDOW_MS = 600;
/** A boot's rotation lasts while its rate is above this share of its peak. */
const CUSP_RATE_SHARE = 0.35;
const MAX_CUSP_HALF_MS = 700;

export type TurnCore = Pick<ElementSpan, 'coreStartMs' | 'coreEndMs'>;

/** The rotation of one boot around its peak between `startMs` and `endMs`. */
export function findCusp({ yawRateDps }: BootSignals, startMs: number, endMs: number) {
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

/** The lasting change of a boot's heading. Both sides are means, so a swing that returns is 0. */
export function getHeadingStepDeg(boot: BootSignals, { coreStartMs, coreEndMs }: TurnCore): number {
    return (
        getMean(boot.headingDeg, coreEndMs, coreEndMs + EDGE_WINDOW_MS) -
        getMean(boot.headingDeg, coreStartMs - EDGE_WINDOW_MS, coreStartMs)
    );
}

/** The yaw rates of the entry and the exit; 0 for one that lies outside the data. */
export function getEdgeRatesDps(signals: MotionSignals, { coreStartMs, coreEndMs }: TurnCore) {
    return {
        entryDps: getMeanYawRateDps(signals, coreStartMs - EDGE_WINDOW_MS, coreStartMs) || 0,
        exitDps: getMeanYawRateDps(signals, coreEndMs, coreEndMs + EDGE_WINDOW_MS) || 0,
    };
}

/** The yaw rate of the curve that the turn sits on. */
export function getCurveRateDps(signals: MotionSignals, core: TurnCore): number {
    const { entryDps, exitDps } = getEdgeRatesDps(signals, core);
    return (entryDps + exitDps) / 2;
}

/** The part of the heading step that the curve does not explain. */
export function getTwistDeg(signals: MotionSignals, core: TurnCore): number {
    const stepS = (core.coreEndMs - core.coreStartMs + EDGE_WINDOW_MS) / 1000;
    const stepDeg = averageBoots(signals, (boot) => getHeadingStepDeg(boot, core));
    return stepDeg - getCurveRateDps(signals, core) * stepS;
}

/** How far the left boot turns ahead of the right: heel to heel in a mohawk. */
export function getFootOpeningDeg({ left, right }: MotionSignals, core: TurnCore): number {
    const startMs = core.coreStartMs - EDGE_WINDOW_MS;
    const endMs = core.coreEndMs + EDGE_WINDOW_MS;
    const rightDeg = readValues(right.headingDeg, startMs, endMs);
    const leadsDeg = readValues(left.headingDeg, startMs, endMs).map(
        (headingDeg, index) => headingDeg - rightDeg[index],
    );
    return Math.max(...leadsDeg) - (leadsDeg[0] + leadsDeg[leadsDeg.length - 1]) / 2;
}

export function getEntryLift(signals: MotionSignals, { coreStartMs }: TurnCore): number {
    return getLiftBalance(signals, coreStartMs - EDGE_WINDOW_MS, coreStartMs);
}

export function getExitLift(signals: MotionSignals, { coreEndMs }: TurnCore): number {
    return getLiftBalance(signals, coreEndMs, coreEndMs + EDGE_WINDOW_MS);
}

/** 1 if the skater enters on one foot and leaves on the other, 0 if the same feet carry them. */
export function getFootChangeRatio(signals: MotionSignals, core: TurnCore): number {
    return (
        Math.abs(getExitLift(signals, core) - getEntryLift(signals, core)) / signals.boots.length
    );
}

function getSkatingRollDeg(signals: MotionSignals, startMs: number): number {
    const endMs = startMs + EDGE_WINDOW_MS;
    return getMean(findSkatingBoot(signals, startMs, endMs).rollDeg, startMs, endMs);
}

/**
 * The skater keeps leaning into the same circle, which is to their left going forward and to their
 * right going backward. So this is positive from forward to backward, and negative the other way.
 */
export function getLeanReversalDeg(signals: MotionSignals, core: TurnCore): number {
    return (
        getSkatingRollDeg(signals, core.coreEndMs) -
        getSkatingRollDeg(signals, core.coreStartMs - EDGE_WINDOW_MS)
    );
}
