import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '@/motion/units';

import type { Choreography, ChoreographyContext, Movement, Travel } from '../choreography';
import type { Phase } from '../model/phase';
import { SKATING_FOOT } from './foot-positions';
import { drawSetStyle, markSets, SET_FAULT_IDS } from './set-phases';

interface CrossoverCycle {
    periodS: number;
    speedMps: number;
    /** Size of the outer foot's push and of the inner foot's push under the body; 1 is full. */
    outerPush: number;
    underPush: number;
    /** Scales the sideways travel of both pushes. A deep lean already uses up the legs' length. */
    reach: number;
    /** Roll of a pushing foot on top of the lean. */
    pushEdgeDeg: number;
    toePushDeg: number;
    /** Lift of the crossing foot. In backward crossovers it often stays on the ice. */
    crossLiftM: number;
}

/** Speed changes by this share between a push and the end of the step that follows it. */
const SPEED_RIPPLE = 0.02;
/** Spans neighbouring keyframes, so that a foot moves on one curve through a step. */
const MIN_STEP_BLEND_S = 0.15;
const STEP_BLEND_SHARE = 0.12;
/** A cycle that covers less ice than this has narrower steps. */
const FULL_REACH_CYCLE_M = 4.5;
/** Both per unit of tan(lean): the pushes shorten, and the hips stay outside the lean axis. */
const REACH_LOSS = 0.7;
const HIP_SWAY_M = 0.16;

function blendSteps(periodS: number, phases: Phase[]): Phase[] {
    const blendS = Math.max(MIN_STEP_BLEND_S, STEP_BLEND_SHARE * periodS);
    return phases.map((phase) => ({ ...phase, blendS }));
}

function createForwardCycle(cycle: CrossoverCycle): Phase[] {
    const { periodS, speedMps, outerPush, underPush, pushEdgeDeg, toePushDeg, crossLiftM } = cycle;
    const outerReach = cycle.reach * outerPush;
    const underReach = cycle.reach * underPush;
    return blendSteps(periodS, [
        {
            name: 'push',
            edges: ['LFO', 'RFI'],
            durationS: 0.2 * periodS,
            speedMps: speedMps * (1 + SPEED_RIPPLE),
            left: { ...SKATING_FOOT, outM: 0.05, liftM: [0, 0, 0], tracking: 1 },
            right: {
                forwardM: -0.2 * outerPush,
                outM: 0.1 + 0.26 * outerReach,
                turnoutDeg: 24 * outerPush,
                pitchDeg: [0, toePushDeg],
                edgeDeg: pushEdgeDeg,
                tracking: [1, 0.4],
            },
        },
        {
            name: 'cross over',
            edges: ['LFO'],
            durationS: 0.34 * periodS,
            speedMps: speedMps * (1 - SPEED_RIPPLE),
            left: { forwardM: -0.08, outM: -0.03 },
            right: {
                forwardM: [-0.2 * outerPush, 0.08, 0.27, 0.24],
                outM: [0.12 + 0.3 * outerReach, 0.12 + 0.14 * outerReach, 0.04, -0.11],
                liftM: [0.7 * crossLiftM, crossLiftM, crossLiftM, 0.025],
                turnoutDeg: [28 * outerPush, 12 * outerPush, -6 * outerPush, -8 * outerPush],
                pitchDeg: [Math.max(toePushDeg, 12 * outerPush), 6, -4, 0],
                edgeDeg: 0,
                tracking: [0, 0, 0, 0],
            },
        },
        {
            name: 'push under',
            edges: ['RFI', 'LFO'],
            durationS: 0.2 * periodS,
            speedMps: speedMps * (1 + SPEED_RIPPLE),
            left: {
                forwardM: -0.12 - 0.16 * underReach,
                outM: -0.03 - 0.27 * underReach,
                turnoutDeg: -22 * underPush,
                pitchDeg: [0, toePushDeg],
                edgeDeg: -pushEdgeDeg * underPush,
                tracking: [1, 0.4],
            },
            right: { ...SKATING_FOOT, forwardM: 0.08, outM: -0.05, liftM: [0, 0, 0], tracking: 1 },
        },
        {
            name: 'step in',
            edges: ['RFI'],
            durationS: 0.26 * periodS,
            speedMps: speedMps * (1 - SPEED_RIPPLE),
            left: {
                forwardM: [-0.2 - 0.16 * underReach, -0.36, -0.06],
                outM: [-0.03 - 0.3 * underReach, 0.02, 0.13],
                liftM: [0.06, 0.07, 0.025],
                turnoutDeg: [-24 * underPush, -6 * underPush, 6 * underPush],
                pitchDeg: [Math.max(toePushDeg, 18 * underPush), 14, 0],
                edgeDeg: 0,
                tracking: [0, 0, 0],
            },
            right: { forwardM: 0, outM: 0.08 },
        },
    ]);
}

export function createBackwardCycle(cycle: CrossoverCycle): Phase[] {
    const { periodS, speedMps, outerPush, underPush, pushEdgeDeg, crossLiftM } = cycle;
    const underReach = cycle.reach * underPush;
    const stepInM = 0.1 + 0.16 * underPush;
    return blendSteps(periodS, [
        {
            name: 'push',
            edges: ['RBO', 'LBI'],
            durationS: 0.24 * periodS,
            speedMps: speedMps * (1 + SPEED_RIPPLE),
            left: {
                forwardM: 0.16,
                outM: 0.1 + 0.28 * cycle.reach * outerPush,
                edgeDeg: pushEdgeDeg,
            },
            right: { ...SKATING_FOOT, outM: 0.6 * stepInM, liftM: [0, 0, 0], tracking: 1 },
        },
        {
            name: 'cross in front',
            edges: crossLiftM > 0 ? ['RBO'] : ['RBO', 'LBI'],
            durationS: 0.3 * periodS,
            speedMps: speedMps * (1 - SPEED_RIPPLE),
            left: {
                forwardM: 0.27,
                outM: -0.08,
                liftM: [crossLiftM, crossLiftM, 0],
                turnoutDeg: [12 * outerPush, 12 * outerPush, 0],
                edgeDeg: 0,
            },
            right: { forwardM: -0.1, outM: -0.04 },
        },
        {
            name: 'push under',
            edges: ['LBI', 'RBO'],
            durationS: 0.2 * periodS,
            speedMps: speedMps * (1 + SPEED_RIPPLE),
            left: { forwardM: 0.14, outM: -0.06 },
            right: {
                forwardM: -0.14,
                outM: -0.05 - 0.27 * underReach,
                turnoutDeg: 20 * underPush,
                pitchDeg: [0, cycle.toePushDeg],
                edgeDeg: -pushEdgeDeg * underPush,
                tracking: [1, 0.4],
            },
        },
        {
            name: 'reach in',
            edges: ['LBI'],
            durationS: 0.26 * periodS,
            speedMps: speedMps * (1 - SPEED_RIPPLE),
            left: { forwardM: 0.06, outM: 0.08 },
            right: {
                forwardM: [-0.2, -0.26, -0.1],
                outM: [-0.05 - 0.29 * underReach, 0, stepInM],
                liftM: [0.06, 0.07, 0.025],
                turnoutDeg: [22 * underPush, 10 * underPush, 4 * underPush],
                pitchDeg: [Math.max(cycle.toePushDeg, 12), 14, 4],
                edgeDeg: 0,
                tracking: [0, 0, 0],
            },
        },
    ]);
}

function createCrossovers(context: ChoreographyContext, travel: Travel): Movement {
    const { vary } = context;
    const isForward = travel === 'forward';
    const periodS = vary.byLevel(isForward ? [1.6, 2.4] : [1.8, 2.6], [1, 1.4]);
    const curveDps = vary.byLevel(isForward ? [20, 32] : [15, 30], isForward ? [55, 75] : [55, 85]);
    const speedMps = vary.byLevel(isForward ? [1.5, 2.5] : [1.2, 2.2], [4.5, isForward ? 6 : 6.5]);
    const push = vary.byLevel([0.5, 1], [0.9, 1.25]);
    const underShare = vary.byLevel([0.7, 1], [0.9, 1.05]);
    const pushEdgeDeg = vary.byLevel([3, 9], [7, 14]);
    const liftM = vary.between(0.05, 0.13);
    const isCrossingFootLifted = isForward || vary.chance(0.45 - 0.3 * context.skater.skill);
    const hipHeightM = vary.byLevel([0.88, 0.93], [0.8, 0.87]);
    const { periodScales, swingScales, edgeScale, toePushDeg } = drawSetStyle(context);
    // Lean is proportional to speed times turn rate, so a shallow edge reduces both.
    const circleScale = Math.sqrt(edgeScale);

    const leanSlope = (speedMps * curveDps * RADIANS_PER_DEGREE) / GRAVITY_MPS2;

    const repetitions = periodScales.map((periodScale) =>
        (isForward ? createForwardCycle : createBackwardCycle)({
            periodS: periodS * periodScale,
            speedMps: speedMps * circleScale,
            outerPush: push * swingScales.right,
            underPush: push * underShare * swingScales.left,
            reach: Math.min(1 - REACH_LOSS * leanSlope, (speedMps * periodS) / FULL_REACH_CYCLE_M),
            pushEdgeDeg: pushEdgeDeg * edgeScale,
            toePushDeg,
            crossLiftM: isCrossingFootLifted ? liftM : 0,
        }),
    );
    const entry: Phase = {
        name: 'enter the circle',
        edges: isForward ? ['LFO', 'RFI'] : ['RBO', 'LBI'],
        durationS: 0.8,
        curveDps: curveDps * circleScale,
        swayM: (isForward ? -1 : 1) * HIP_SWAY_M * leanSlope * edgeScale,
        hipHeightM,
    };
    return {
        entryTravel: travel,
        entrySpeedMps: speedMps * circleScale,
        phases: [entry, ...markSets(repetitions)],
    };
}

export const FORWARD_CROSSOVERS: Choreography = {
    hasDirection: true,
    faultIds: [...SET_FAULT_IDS, 'toe_push'],
    build: (context) => createCrossovers(context, 'forward'),
};

export const BACKWARD_CROSSOVERS: Choreography = {
    hasDirection: true,
    faultIds: [...SET_FAULT_IDS, 'toe_push'],
    build: (context) => createCrossovers(context, 'backward'),
};
