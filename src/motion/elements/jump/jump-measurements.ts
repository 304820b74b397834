import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { estimateSpeedMps } from '../../signals/skating-measures';
import { getChange, getMean, getMeanAbsolute } from '../../signals/statistics';
import { DEGREES_PER_RADIAN } from '../../units';
import type { ElementSpan, Quantities } from '../element-family';
import { getLiftBalance } from '../free-foot';
import { getHeadingChangeDeg } from '../rotation';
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

const MAX_ROLL_GAP_DEG = 8;
const MAX_PITCH_GAP_DEG = 5;
/** On the ice the force runs along a boot's z axis. This far from it on both, the skater is down. */
const MIN_FALL_TILT_DEG = 65;
/** A landing edge curves by less than this; more is a step-out or a spin-out. */
const MAX_LANDING_YAW_DEG = 130;
/** Faster than any held edge, and slower than any entry turn. */
const MIN_TURN_RATE_DPS = 140;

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

function hasFallen({ left, right }: MotionSignals, startMs: number): boolean {
    return [left, right].every((boot) => getForceTiltDeg(boot, startMs) > MIN_FALL_TILT_DEG);
}

/** Two blades on the ice stand alike. A free boot differs from the skating one, or is moving. */
function isOnTwoFeet(signals: MotionSignals, startMs: number): boolean {
    const endMs = startMs + STATE_MS;
    const getGap = (channel: keyof BootSignals) =>
        Math.abs(
            getMean(signals.left[channel], startMs, endMs) -
                getMean(signals.right[channel], startMs, endMs),
        );
    return (
        getGap('rollDeg') < MAX_ROLL_GAP_DEG &&
        getGap('pitchDeg') < MAX_PITCH_GAP_DEG &&
        Math.abs(
            getChange(signals.left.pitchDeg, startMs, endMs) -
                getChange(signals.right.pitchDeg, startMs, endMs),
        ) <
            MAX_PITCH_GAP_DEG / 2 &&
        Math.abs(getLiftBalance(signals, startMs, endMs)) < 0.5
    );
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
        if (
            isOnTwoFeet(signals, timeMs) ||
            hasFallen(signals, timeMs) ||
            yawDeg > MAX_LANDING_YAW_DEG
        ) {
            return holdMs - SEARCH_STEP_MS;
        }
    }
    return LANDING_MS;
}

/** The time since the last turn, or since the skater last stood on two feet to step or push. */
function measureEntryHoldMs(signals: MotionSignals, boot: BootSignals, takeoffMs: number): number {
    // The search runs backward, from a take-off that turns and may be on two feet.
    let isBeforePivot = false;
    let isBeforeOneFoot = false;
    const lastMs = Math.min(MAX_ENTRY_HOLD_MS, takeoffMs - signals.startMs);
    for (let holdMs = PIVOT_MS; holdMs < lastMs; holdMs += SEARCH_STEP_MS) {
        const endMs = takeoffMs - holdMs;
        const yawRateDps = getMean(boot.yawRateDps, endMs - SEARCH_STEP_MS, endMs);
        const isTurning = Math.abs(yawRateDps) > MIN_TURN_RATE_DPS;
        const isTwoFooted = isOnTwoFeet(signals, endMs - STATE_MS);
        if ((isTurning && isBeforePivot) || (isTwoFooted && isBeforeOneFoot)) return holdMs;
        isBeforePivot ||= !isTurning;
        isBeforeOneFoot ||=
            isBeforePivot && !isTwoFooted && getLiftBalance(signals, endMs - STATE_MS, endMs) !== 0;
    }
    return MAX_ENTRY_HOLD_MS;
}

/** Every jump lands backward, so a forward take-off has a half revolution and a backward one none. */
function countRevolutions(signals: MotionSignals, span: ElementSpan): number {
    const yawDeg = getHeadingChangeDeg(
        signals,
        span.coreStartMs - PIVOT_MS,
        span.coreEndMs + STATE_MS,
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
