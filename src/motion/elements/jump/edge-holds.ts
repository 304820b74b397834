/** How long the skater holds the edges before and after a flight. */
import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { getChange, getMean } from '../../signals/statistics';
import { DEGREES_PER_RADIAN } from '../../units';
import { getLiftBalance } from '../free-foot';

/** A landing is measured for this long, so that feedback comes within a second. */
export const LANDING_MS = 800;
const MAX_ENTRY_HOLD_MS = 1500;
/** The shortest push into a take-off. */
const MIN_ENTRY_HOLD_MS = 240;
/** A rotation that lasts longer than this before the take-off began with the entry turn. */
const MAX_PIVOT_MS = 520;
const SEARCH_STEP_MS = 2 * SLOW_STEP_MS;
/** A swinging boot passes through any angle, so a state has to last this long. */
const STATE_MS = 160;

/** Two blades on the ice differ by less than this. */
const MAX_ROLL_GAP_DEG = 8;
const MAX_PITCH_GAP_DEG = 5;
const MAX_PITCH_GAP_CHANGE_DEG = 2.5;
/** On the scale of `getLiftBalance`. */
const MIN_LIFT_EVIDENCE = 0.5;
/** On the ice the force runs along a boot's z axis. This far from it on both, the skater is down. */
const MIN_FALL_TILT_DEG = 65;
/** A landing edge curves by less than this; more is a step-out or a spin-out. */
const MAX_LANDING_YAW_DEG = 130;
/** Faster than any held edge, and slower than any entry turn. */
const MIN_TURN_RATE_DPS = 140;

function getForceTiltDeg(boot: BootSignals, startMs: number): number {
    const [forceXG, forceYG, forceZG] = [boot.forceXG, boot.forceYG, boot.forceZG].map((signal) =>
        getMean(signal, startMs, startMs + STATE_MS),
    );
    return Math.atan2(Math.hypot(forceXG, forceYG), forceZG) * DEGREES_PER_RADIAN;
}

function hasFallen({ left, right }: MotionSignals, startMs: number): boolean {
    return [left, right].every((boot) => getForceTiltDeg(boot, startMs) > MIN_FALL_TILT_DEG);
}

/** A free boot that passes through the flat position is still pitching. */
function haveSteadyPitchGap({ left, right }: MotionSignals, startMs: number): boolean {
    const [leftDeg, rightDeg] = [left, right].map((boot) =>
        getChange(boot.pitchDeg, startMs, startMs + STATE_MS),
    );
    return Math.abs(leftDeg - rightDeg) < MAX_PITCH_GAP_CHANGE_DEG;
}

/** False with one sensor, because the other boot reads NaN. */
function isSideBySide(signals: MotionSignals, startMs: number): boolean {
    const endMs = startMs + STATE_MS;
    const getGapDeg = (channel: 'rollDeg' | 'pitchDeg') =>
        Math.abs(
            getMean(signals.left[channel], startMs, endMs) -
                getMean(signals.right[channel], startMs, endMs),
        );
    return (
        getGapDeg('rollDeg') < MAX_ROLL_GAP_DEG &&
        getGapDeg('pitchDeg') < MAX_PITCH_GAP_DEG &&
        haveSteadyPitchGap(signals, startMs) &&
        Math.abs(getLiftBalance(signals, startMs, endMs)) < MIN_LIFT_EVIDENCE
    );
}

type Support = 'left' | 'right' | 'both';

/** The feet that carry the skater, or null while that is unclear. */
function getSupport(signals: MotionSignals, startMs: number): Support | null {
    if (signals.boots.length === 1) return null;
    const balance = getLiftBalance(signals, startMs, startMs + STATE_MS);
    if (Math.abs(balance) >= MIN_LIFT_EVIDENCE) return balance > 0 ? 'left' : 'right';
    return haveSteadyPitchGap(signals, startMs) ? 'both' : null;
}

function hasLostLanding(signals: MotionSignals, landingMs: number, timeMs: number): boolean {
    const yawDeg = getChange(
        signals.right.headingDeg,
        landingMs + SEARCH_STEP_MS,
        timeMs + STATE_MS,
    );
    // A low free foot is level for a moment on its way round, but a foot that is down stays down.
    const laterMs = Math.min(timeMs + 2 * STATE_MS, signals.endMs - STATE_MS);
    const isTwoFooted = isSideBySide(signals, timeMs) && isSideBySide(signals, laterMs);
    return isTwoFooted || yawDeg > MAX_LANDING_YAW_DEG || hasFallen(signals, timeMs);
}

/** The time until the free foot touches down, or the skater steps out or falls. */
export function measureLandingHoldMs(signals: MotionSignals, landingMs: number): number {
    const lastMs = Math.min(LANDING_MS, signals.endMs - landingMs) - STATE_MS;
    for (let holdMs = SEARCH_STEP_MS; holdMs <= lastMs; holdMs += SEARCH_STEP_MS) {
        if (hasLostLanding(signals, landingMs, landingMs + holdMs)) return holdMs - SEARCH_STEP_MS;
    }
    // Signals that end early do not show whether the landing was held.
    return lastMs >= LANDING_MS - 2 * STATE_MS ? LANDING_MS : NaN;
}

/** The time since the last turn, step or push. */
export function measureEntryHoldMs(
    signals: MotionSignals,
    glidingBoot: BootSignals,
    takeoffMs: number,
): number {
    // The search runs backward from the take-off, which itself turns and moves both feet.
    let hasSeenEdge = false;
    let edgeSupport: Support | null = null;
    const lastMs = Math.min(MAX_ENTRY_HOLD_MS, takeoffMs - signals.startMs);
    for (let holdMs = MIN_ENTRY_HOLD_MS; holdMs < lastMs; holdMs += SEARCH_STEP_MS) {
        const endMs = takeoffMs - holdMs;
        const yawRateDps = getMean(glidingBoot.yawRateDps, endMs - SLOW_STEP_MS, endMs);
        const isTurning = Math.abs(yawRateDps) > MIN_TURN_RATE_DPS;
        if (isTurning && (hasSeenEdge || holdMs > MAX_PIVOT_MS)) return holdMs;
        hasSeenEdge ||= !isTurning;
        const support = hasSeenEdge ? getSupport(signals, endMs - STATE_MS) : null;
        // In a loop the left blade may be set down in front without ending the edge.
        if (edgeSupport === 'both' && support === 'right') edgeSupport = support;
        if (support && edgeSupport && support !== edgeSupport) return holdMs;
        if (support !== 'both' || isSideBySide(signals, endMs - STATE_MS)) edgeSupport ??= support;
    }
    return Math.max(0, lastMs);
}
