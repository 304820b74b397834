import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { estimateSpeedMps } from '../../signals/skating-measures';
import {
    averageBoots,
    getChange,
    getMax,
    getMean,
    getMeanAbsolute,
} from '../../signals/statistics';
import { DEGREES_PER_RADIAN } from '../../units';
import type { ElementSpan, Quantities } from '../element-family';
import { findGlidingBoot, MAX_FLIGHT_MS } from './locate-flight';
import { getTakeoffTravel } from './takeoff-travel';

/** A landing is measured for this long, so that feedback comes within a second. */
export const LANDING_MS = 800;
const MAX_ENTRY_HOLD_MS = 1500;
/** The rotation of the jump starts up to this long before the take-off. */
const PIVOT_MS = 320;
/** The searches for a touch-down and for the end of the entry move in steps of this size. */
const SEARCH_STEP_MS = 2 * SLOW_STEP_MS;
/** A swinging boot passes through any angle, so a state has to last this long. */
const STATE_MS = 160;

/** On the ice the force runs along the boot's z axis, whatever the lean. A free boot is tilted. */
const MAX_SUPPORT_TILT_DEG = 9;
/** A skater whose boots are both tilted this far has fallen. */
const MIN_FALL_TILT_DEG = 50;
/** A landing edge curves by less than this; more is a step-out or a spin-out. */
const MAX_LANDING_YAW_DEG = 130;
/** Faster than any held edge, and slower than any entry turn. */
const MIN_TURN_RATE_DPS = 140;
/** The shock of a blade that is set down. */
const MIN_STEP_IMPACT_G = 1.7;

/** The take-off edge and the landing edge add about this much to the jump's own rotation. */
const EDGE_YAW_DEG = 35;
/** A weaker `getTakeoffTravel` does not settle whether the take-off was forward. */
const MIN_DECISIVE_TRAVEL = 0.5;

function getForceTiltDeg(boot: BootSignals, startMs: number): number {
    const endMs = startMs + STATE_MS;
    const sidewaysG = Math.hypot(
        getMean(boot.forceXG, startMs, endMs),
        getMean(boot.forceYG, startMs, endMs),
    );
    return Math.atan2(sidewaysG, getMean(boot.forceZG, startMs, endMs)) * DEGREES_PER_RADIAN;
}

function isOnTwoFeet({ left, right }: MotionSignals, startMs: number): boolean {
    return [left, right].every((boot) => getForceTiltDeg(boot, startMs) < MAX_SUPPORT_TILT_DEG);
}

function measureLandingHoldMs(signals: MotionSignals, landingMs: number): number {
    const lastMs = Math.min(LANDING_MS, signals.endMs - landingMs) - STATE_MS;
    for (let holdMs = SEARCH_STEP_MS; holdMs <= lastMs; holdMs += SEARCH_STEP_MS) {
        const timeMs = landingMs + holdMs;
        const yawDeg = getChange(
            signals.right.headingDeg,
            landingMs + SEARCH_STEP_MS,
            timeMs + STATE_MS,
        );
        const hasFallen = signals.boots.every(
            (boot) => getForceTiltDeg(boot, timeMs) > MIN_FALL_TILT_DEG,
        );
        if (
            isOnTwoFeet(signals, timeMs) ||
            yawDeg > MAX_LANDING_YAW_DEG ||
            (hasFallen && signals.boots.length === 2)
        ) {
            return holdMs - SEARCH_STEP_MS;
        }
    }
    return LANDING_MS;
}

/** The time since the last turn, step or push. */
function measureEntryHoldMs(signals: MotionSignals, boot: BootSignals, takeoffMs: number): number {
    let isBeforePivot = false;
    let hasLiftedFoot = false;
    const lastMs = Math.min(MAX_ENTRY_HOLD_MS, takeoffMs - signals.startMs);
    for (let holdMs = PIVOT_MS; holdMs < lastMs; holdMs += SEARCH_STEP_MS) {
        const endMs = takeoffMs - holdMs;
        const startMs = endMs - SEARCH_STEP_MS;
        const isTurning = Math.abs(getMean(boot.yawRateDps, startMs, endMs)) > MIN_TURN_RATE_DPS;
        const isStepping = getMax(boot.impactG, startMs, endMs) > MIN_STEP_IMPACT_G;
        const isTwoFooted = isOnTwoFeet(signals, endMs - STATE_MS);
        if (isBeforePivot && (isTurning || isStepping || (isTwoFooted && hasLiftedFoot)))
            return holdMs;
        isBeforePivot ||= !isTurning && !isStepping;
        hasLiftedFoot ||= isBeforePivot && !isTwoFooted;
    }
    return MAX_ENTRY_HOLD_MS;
}

/** Every jump lands backward, so a forward take-off has a half revolution and a backward one none. */
function countRevolutions(signals: MotionSignals, span: ElementSpan): number {
    const yawDeg = averageBoots(signals, (boot) =>
        getChange(boot.headingDeg, span.coreStartMs - PIVOT_MS, span.coreEndMs + STATE_MS),
    );
    const turnCount = Math.max(0, Math.abs(yawDeg) - EDGE_YAW_DEG) / 360;
    const nearestCount = Math.round(2 * turnCount) / 2;
    const travel = signals.boots.length === 2 ? getTakeoffTravel(signals, span.coreStartMs) : 0;
    if (nearestCount === 0 || Math.abs(travel) < MIN_DECISIVE_TRAVEL) return nearestCount;
    return travel > 0 ? Math.floor(turnCount) + 0.5 : Math.max(0.5, Math.round(turnCount));
}

export function measureJump(signals: MotionSignals, span: ElementSpan): Quantities {
    const { coreStartMs: takeoffMs, coreEndMs: landingMs } = span;
    const glidingBoot = findGlidingBoot(signals, takeoffMs);
    const flightTimeMs = landingMs - takeoffMs;
    return {
        // The core of an element of another family is no flight.
        flightTimeMs: flightTimeMs <= MAX_FLIGHT_MS ? flightTimeMs : NaN,
        takeoffOffsetMs: takeoffMs - span.startMs,
        revolutionCount: countRevolutions(signals, span),
        takeoffEdgeDeg: getMeanAbsolute(glidingBoot.rollDeg, takeoffMs - 400, takeoffMs - 100),
        entryHoldMs: measureEntryHoldMs(signals, glidingBoot, takeoffMs),
        landingHoldMs: measureLandingHoldMs(signals, landingMs),
        speedMps: estimateSpeedMps(glidingBoot, takeoffMs - 720, takeoffMs - 480),
    };
}
