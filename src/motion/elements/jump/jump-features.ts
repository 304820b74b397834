/**
 * What tells the jumps of a counter-clockwise skater apart. Each feature saturates, or compares
 * the two boots, so that a beginner's single and a triple give about the same values.
 */
import type { MotionSignals } from '../../signals/motion-signals';
import { getChange, getMean, readValues } from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { getLiftBalance, getRamp } from '../free-foot';
import { type LegActions, measureLegActions } from './leg-actions';
import { levelBoot, type LevelledBoot } from './level-boot';
import { getBootTravel, isOrientationSettled } from './takeoff-travel';

export const JUMP_FEATURE_SPREADS: Quantities = {
    /** None in a bunny hop, half a turn in a waltz jump, and a turn or more in the others. */
    rotationDeg: 27,
    /** With the rotation, all that describes a hop. */
    legSplit: 0.15,
    /** Net rotation of the entry, and its fastest part: a flip has a turn, a lutz has none. */
    entryYawDeg: 26,
    entryTurnDeg: 20,
    /** Of the left boot, or the only one: 1 in a waltz jump or an axel, and -1 going backward. */
    travel: 0.26,
    /** 1 for a take-off edge on the left foot, and 0 for the loop and the toe loop. */
    rightFree: 0.25,
    /** The `LegActions`, from 0 to 1. */
    leftReach: 0.25,
    rightReach: 0.25,
    leftToeRoll: 0.45,
    rightToeRoll: 0.45,
    /** The sides are positive where the right leg does more than the left one. */
    reachSide: 0.25,
    descentSide: 0.4,
    pickSide: 0.18,
    riseSide: 0.55,
    /** With one sensor there is nothing to compare, so these describe the one leg. */
    reach: 0.22,
    descent: 0.4,
    strike: 0.35,
    toeRoll: 0.2,
};

/** The entry, in ms before the take-off; the rotation of the jump itself starts after it. */
const ENTRY_START_MS = 1800;
const NET_ENTRY_START_MS = 1500;
const EDGE_START_MS = 680;
const ENTRY_END_MS = 400;
const SWING_END_MS = 200;
const ENTRY_TURN_MS = 600;
const ENTRY_TURN_STEP_MS = 100;
/** The free leg swings for this long before and after a hop. */
const SWING_MS = 400;
/** Under half of a waltz jump's rotation. */
const MAX_HOP_ROTATION_DEG = 80;
/** Signals this long after the landing help to find the vertical. */
const LEAD_OUT_MS = 600;

/** An edge and the wind-up of the body give this much yaw in an entry that has no turn. */
const EDGE_YAW_DEG = 30;
/** Larger values say no more about the kind of jump. */
const MAX_ROTATION_DEG = 360;
const MAX_ENTRY_YAW_DEG = 125;
const MAX_ENTRY_TURN_DEG = 110;
const DECISIVE_PITCH_DEG = 30;
const DECISIVE_CLIMB_MPS = 1.5;
const DECISIVE_STRIKE_G = 4;
/** Below each range a leg may be swinging; above it, it picks or drives into an axel. */
const PICK_STRIKE_RANGE_G = [1.2, 2.8] as const;
const PICK_REACH_RANGE_DEG = [38, 52] as const;
const SWING_RANGE_G = [0.5, 1.1] as const;
/** Two boots that both move less than this are alike. */
const NOISE_PITCH_DEG = 12;
const NOISE_CLIMB_MPS = 0.5;

function describeRotation(
    getYawDeg: (startMs: number, endMs: number) => number,
    span: ElementSpan,
): Quantities {
    const startMs = span.coreStartMs - ENTRY_START_MS;
    const endMs = span.coreStartMs - ENTRY_END_MS;
    const netYawDeg = getYawDeg(span.coreStartMs - NET_ENTRY_START_MS, endMs);
    let turnDeg = EDGE_YAW_DEG;
    for (let timeMs = startMs; timeMs + ENTRY_TURN_MS <= endMs; timeMs += ENTRY_TURN_STEP_MS) {
        turnDeg = Math.max(turnDeg, getYawDeg(timeMs, timeMs + ENTRY_TURN_MS));
    }
    return {
        rotationDeg: Math.min(
            MAX_ROTATION_DEG,
            getYawDeg(span.coreStartMs - 300, span.coreEndMs + 150),
        ),
        entryYawDeg: Math.min(MAX_ENTRY_YAW_DEG, Math.max(EDGE_YAW_DEG, netYawDeg)),
        entryTurnDeg: Math.min(MAX_ENTRY_TURN_DEG, turnDeg),
    };
}

/** From 0 to 1. Either sign is enough: a beginner reaches little, and a sensor may filter shocks. */
function getPickEvidence(leg: LegActions, other: LegActions): number {
    return Math.max(
        getRamp(leg.strikeG - other.strikeG, ...PICK_STRIKE_RANGE_G),
        getRamp(leg.reachDeg, ...PICK_REACH_RANGE_DEG),
    );
}

/** From 0 to 1. A skating foot glides backward: it is not lifted, and neither swings nor picks. */
function getRightFreeEvidence(
    signals: MotionSignals,
    [left, right]: LegActions[],
    takeoffMs: number,
): number {
    const lift = isOrientationSettled(signals.right, takeoffMs)
        ? getLiftBalance(signals, takeoffMs - EDGE_START_MS, takeoffMs - ENTRY_END_MS)
        : 0;
    // The swing of a salchow pulls the right boot inward, and a skating edge pushes it outward.
    const swingG = getMean(
        signals.right.leftwardAccelG,
        takeoffMs - EDGE_START_MS,
        takeoffMs - SWING_END_MS,
    );
    const swing = Math.max(
        getRamp(swingG, ...SWING_RANGE_G),
        getBootTravel(signals.right, takeoffMs),
    );
    return Math.max(lift, swing, getPickEvidence(right, left));
}

function compareLegs(left: LegActions, right: LegActions): Quantities {
    const compare = (name: keyof LegActions, noise: number) =>
        (right[name] - left[name]) / (Math.abs(right[name]) + Math.abs(left[name]) + noise);
    return {
        leftReach: Math.tanh(left.reachDeg / DECISIVE_PITCH_DEG),
        rightReach: Math.tanh(right.reachDeg / DECISIVE_PITCH_DEG),
        leftToeRoll: Math.tanh(left.toeRollDeg / DECISIVE_PITCH_DEG),
        rightToeRoll: Math.tanh(right.toeRollDeg / DECISIVE_PITCH_DEG),
        reachSide: compare('reachDeg', NOISE_PITCH_DEG),
        descentSide: compare('descentMps', NOISE_CLIMB_MPS),
        pickSide: getPickEvidence(right, left) - getPickEvidence(left, right),
        riseSide: compare('riseMps', NOISE_CLIMB_MPS),
    };
}

/** How differently the boots pitch during a hop: near 0 on two feet, near 1 in a bunny hop. */
function getLegSplit([left, right]: LevelledBoot[], span: ElementSpan): number {
    const [leftDeg, rightDeg] = [left, right].map(({ pitchDeg }) =>
        readValues(pitchDeg, span.coreStartMs - SWING_MS, span.coreEndMs + SWING_MS),
    );
    const gapsDeg = rightDeg.map((pitchDeg, index) => pitchDeg - leftDeg[index]);
    return Math.tanh((Math.max(...gapsDeg) - Math.min(...gapsDeg)) / DECISIVE_PITCH_DEG);
}

function describeLeg(leg: LegActions): Quantities {
    return {
        reach: Math.tanh(leg.reachDeg / DECISIVE_PITCH_DEG),
        descent: Math.tanh(leg.descentMps / DECISIVE_CLIMB_MPS),
        strike: Math.tanh(leg.strikeG / DECISIVE_STRIKE_G),
        toeRoll: Math.tanh(leg.toeRollDeg / DECISIVE_PITCH_DEG),
    };
}

export function computeJumpFeatures(signals: MotionSignals, span: ElementSpan): Quantities {
    const takeoffMs = span.coreStartMs;
    const levelled = signals.boots.map((boot) =>
        levelBoot(boot, takeoffMs - ENTRY_START_MS, span.coreEndMs + LEAD_OUT_MS),
    );
    const legs = signals.boots.map((boot, index) =>
        measureLegActions(boot, levelled[index], takeoffMs),
    );
    const getYawDeg = (startMs: number, endMs: number) =>
        levelled.reduce((sum, boot) => sum + getChange(boot.headingDeg, startMs, endMs), 0) /
        levelled.length;
    const rotation = describeRotation(getYawDeg, span);
    if (levelled.length === 2 && rotation.rotationDeg < MAX_HOP_ROTATION_DEG) {
        return { rotationDeg: rotation.rotationDeg, legSplit: getLegSplit(levelled, span) };
    }
    return {
        ...rotation,
        travel: getBootTravel(signals.boots[0], takeoffMs),
        ...(legs.length === 2
            ? {
                  rightFree: getRightFreeEvidence(signals, legs, takeoffMs),
                  ...compareLegs(legs[0], legs[1]),
              }
            : describeLeg(legs[0])),
    };
}
