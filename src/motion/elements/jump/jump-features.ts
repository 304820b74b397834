/**
 * What tells the jumps of a counter-clockwise skater apart. Each feature saturates, or compares
 * the two boots, so that a beginner's single and a triple give about the same values.
 */
import type { MotionSignals } from '../../signals/motion-signals';
import {
    averageBoots,
    findMaxTimeMs,
    findMinTimeMs,
    getChange,
    getMax,
    getMean,
    getMin,
    getValueAt,
} from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { levelBoot, type LevelledBoot } from './level-boot';
import { getBootTravel, getTakeoffTravel } from './takeoff-travel';

export const JUMP_FEATURE_SPREADS: Quantities = {
    /** None in a bunny hop, half a turn in a waltz jump, and a turn or more in the others. */
    rotationDeg: 35,
    /** Net rotation of the entry, and its fastest part: a flip has a turn, a lutz has none. */
    entryYawDeg: 26,
    entryTurnDeg: 20,
    /** 1 for the forward take-off of a waltz jump or an axel, and -1 for a backward one. */
    travel: 0.35,
    /** The right boot swings forward in a salchow, and glides backward in a loop. */
    rightTravel: 0.6,
    /** Near 1 for a leg that reaches back, toe down, to pick or to swing through. */
    leftReach: 0.25,
    rightReach: 0.25,
    /** The sides are positive where the right boot does more than the left one. */
    reachSide: 0.25,
    descentSide: 0.3,
    /** The boot that rises first is not the one that the skater jumps from. */
    riseSide: 0.3,
    /** With one sensor there is nothing to compare, so these describe the one boot. */
    descent: 0.3,
    rise: 0.3,
    toeRoll: 0.3,
};

/** The entry, in ms before the take-off; the rotation of the jump itself starts after it. */
const ENTRY_START_MS = 1900;
const ENTRY_END_MS = 400;
const ENTRY_TURN_MS = 600;
const ENTRY_TURN_STEP_MS = 100;
/** Signals this long after the landing help to find the vertical. */
const LEAD_OUT_MS = 600;

/** An edge and the wind-up of the body give this much yaw in an entry that has no turn. */
const EDGE_YAW_DEG = 30;
/** Larger values say no more about the kind of jump. */
const MAX_ROTATION_DEG = 360;
const MAX_ENTRY_YAW_DEG = 140;
const MAX_ENTRY_TURN_DEG = 110;
const DECISIVE_PITCH_DEG = 30;
const DECISIVE_CLIMB_MPS = 1.5;
/** Two boots that both move less than this are alike. */
const NOISE_PITCH_DEG = 12;
const NOISE_CLIMB_MPS = 0.5;

/** How far the toe points down, against the flatter pitch before and after it. */
function getReachDeg({ pitchDeg }: LevelledBoot, takeoffMs: number): number {
    const peakMs = findMaxTimeMs(pitchDeg, takeoffMs - 450, takeoffMs - 140);
    const beforeDeg = getMin(pitchDeg, takeoffMs - 1000, peakMs);
    const afterDeg = getMin(pitchDeg, peakMs, takeoffMs);
    return getValueAt(pitchDeg, peakMs) - (beforeDeg + afterDeg) / 2;
}

/** How fast the boot comes down towards the ice, to pick or at the bottom of a swing. */
function getDescentMps({ climbMps }: LevelledBoot, takeoffMs: number): number {
    const fastestMs = findMinTimeMs(climbMps, takeoffMs - 400, takeoffMs - 100);
    return getMax(climbMps, takeoffMs - 800, fastestMs) - getValueAt(climbMps, fastestMs);
}

/** How fast the boot already rises just before the take-off. */
function getRiseMps({ climbMps }: LevelledBoot, takeoffMs: number): number {
    const restMps = getMean(climbMps, takeoffMs - 1000, takeoffMs - 200);
    return getMax(climbMps, takeoffMs - 200, takeoffMs - 30) - restMps;
}

/** From -1 if only `left` is large to 1 if only `right` is. */
function compareSides(left: number, right: number, noise: number): number {
    return (right - left) / (Math.abs(right) + Math.abs(left) + noise);
}

function describeRotation(
    getYawDeg: (startMs: number, endMs: number) => number,
    span: ElementSpan,
): Quantities {
    const startMs = span.coreStartMs - ENTRY_START_MS;
    const endMs = span.coreStartMs - ENTRY_END_MS;
    let turnDeg = EDGE_YAW_DEG;
    for (let timeMs = startMs; timeMs + ENTRY_TURN_MS <= endMs; timeMs += ENTRY_TURN_STEP_MS) {
        turnDeg = Math.max(turnDeg, getYawDeg(timeMs, timeMs + ENTRY_TURN_MS));
    }
    return {
        rotationDeg: Math.min(
            MAX_ROTATION_DEG,
            getYawDeg(span.coreStartMs - 300, span.coreEndMs + 150),
        ),
        entryYawDeg: Math.min(MAX_ENTRY_YAW_DEG, Math.max(EDGE_YAW_DEG, getYawDeg(startMs, endMs))),
        entryTurnDeg: Math.min(MAX_ENTRY_TURN_DEG, turnDeg),
    };
}

function describeBothBoots(left: LevelledBoot, right: LevelledBoot, takeoffMs: number): Quantities {
    const compare = (measure: typeof getReachDeg, noise: number) =>
        compareSides(measure(left, takeoffMs), measure(right, takeoffMs), noise);
    return {
        reachSide: compare(getReachDeg, NOISE_PITCH_DEG),
        descentSide: compare(getDescentMps, NOISE_CLIMB_MPS),
        riseSide: compare(getRiseMps, NOISE_CLIMB_MPS),
    };
}

function describeOneBoot(boot: LevelledBoot, takeoffMs: number): Quantities {
    // A blade rolls up to its toe when the skater jumps from it, and a picking boot flattens.
    const toeRollDeg = getChange(boot.pitchDeg, takeoffMs - 250, takeoffMs);
    return {
        descent: Math.tanh(getDescentMps(boot, takeoffMs) / DECISIVE_CLIMB_MPS),
        rise: Math.tanh(getRiseMps(boot, takeoffMs) / DECISIVE_CLIMB_MPS),
        toeRoll: Math.tanh(toeRollDeg / DECISIVE_PITCH_DEG),
    };
}

export function computeJumpFeatures(signals: MotionSignals, span: ElementSpan): Quantities {
    const takeoffMs = span.coreStartMs;
    const [left, right] = [signals.left, signals.right].map((boot) =>
        levelBoot(boot, takeoffMs - ENTRY_START_MS, span.coreEndMs + LEAD_OUT_MS),
    );
    const getYawDeg = (startMs: number, endMs: number) =>
        averageBoots(signals, (boot) =>
            getChange((boot === signals.left ? left : right).headingDeg, startMs, endMs),
        );
    const hasBothBoots = signals.boots.length === 2;
    return {
        ...describeRotation(getYawDeg, span),
        travel: getTakeoffTravel(signals, takeoffMs),
        rightTravel: getBootTravel(signals.right, takeoffMs),
        leftReach: Math.tanh(getReachDeg(left, takeoffMs) / DECISIVE_PITCH_DEG),
        rightReach: Math.tanh(getReachDeg(right, takeoffMs) / DECISIVE_PITCH_DEG),
        ...(hasBothBoots
            ? describeBothBoots(left, right, takeoffMs)
            : describeOneBoot(signals.boots[0] === signals.left ? left : right, takeoffMs)),
    };
}
