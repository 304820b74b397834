import { type Foot, getOtherFoot } from '@/catalog/terms';

import type { EdgeCode, Phase } from '../model/phase';
import { FREE_FOOT_AT_HEEL, type FootPosition, SKATING_FOOT } from './foot-positions';

/** A real blade both carves the cusp and skids through it. */
const CUSP_BITE = 0.8;
/** Turns are made on the ball of the foot. */
const CUSP_PITCH_DEG = 4;
/** Each foot turns this far in the fastest phase of a step. */
const STEP_TURN_DEG = 110;

interface ThreeTurn {
    foot: Foot;
    /** Rotation rate against the path at the cusp. */
    peakDps: number;
    /** Where the free foot is held after the turn. */
    exitPosition: FootPosition;
}

/** A counter-clockwise half turn from a forward edge: LFO to LBI, or RFI to RBO. */
export function createThreeTurn({ foot, peakDps, exitPosition }: ThreeTurn): Phase[] {
    const [entryEdge, exitEdge]: EdgeCode[] = foot === 'left' ? ['LFO', 'LBI'] : ['RFI', 'RBO'];
    const freeFoot = getOtherFoot(foot);
    const cuspS = 180 / peakDps;
    return [
        {
            name: 'rise',
            edges: [entryEdge],
            durationS: Math.max(0.3, 0.7 * cuspS),
            hipHeightM: 0.94,
            rigidTilt: 1,
            [foot]: { tracking: [0, 0], bite: CUSP_BITE },
            [freeFoot]: FREE_FOOT_AT_HEEL,
        },
        {
            name: 'turn',
            durationS: cuspS,
            turnDeg: 180,
            [foot]: { pitchDeg: [CUSP_PITCH_DEG, 0] },
        },
        {
            name: 'check',
            edges: [exitEdge],
            durationS: Math.max(0.3, 0.7 * cuspS),
            hipHeightM: 0.88,
            rigidTilt: 0,
            [foot]: { tracking: [0, 1], bite: 0 },
            [freeFoot]: exitPosition,
        },
    ];
}

export interface StepTurn {
    /** Peak rotation rate of each foot, while it is in the air. */
    peakDps: number;
    /** Turnout of each foot at the change of feet; 90 would need no skid. */
    openDeg: number;
    /** Where the new free foot is held after the step. */
    exitPosition: FootPosition;
}

/**
 * A counter-clockwise half turn by a step from the right foot to the left: RFI to LBI, which is a
 * mohawk. The left foot, already lifted, turns first; the right foot turns once it has left the ice.
 */
export function createMohawk({ peakDps, openDeg, exitPosition }: StepTurn): Phase[] {
    const turnS = STEP_TURN_DEG / peakDps;
    return [
        {
            name: 'heel to instep',
            edges: ['RFI'],
            durationS: 0.45,
            turnDeg: 15,
            left: {
                forwardM: 0.06,
                outM: 0.17,
                liftM: 0.06,
                turnoutDeg: 25,
                pitchDeg: 8,
                tracking: 0,
            },
            right: { turnoutDeg: 15, tracking: 0 },
        },
        {
            name: 'open',
            edges: ['RFI'],
            durationS: turnS,
            turnDeg: 65,
            left: {
                forwardM: 0.1,
                outM: 0.15,
                liftM: 0.035,
                turnoutDeg: openDeg,
                pitchDeg: 4,
                edgeDeg: 0,
            },
            right: { outM: 0.08, turnoutDeg: openDeg },
        },
        {
            name: 'change feet',
            durationS: 0.12 + 0.25 * turnS,
            turnDeg: 20,
            left: { forwardM: 0.04, outM: 0.08, liftM: [0, 0], pitchDeg: 0 },
            right: { forwardM: -0.05, outM: 0.16, liftM: [0, 0.035] },
        },
        {
            name: 'close',
            edges: ['LBI'],
            durationS: turnS,
            turnDeg: 65,
            left: { ...SKATING_FOOT, turnoutDeg: 15 },
            right: { forwardM: -0.18, outM: 0.15, liftM: 0.07, turnoutDeg: 25, pitchDeg: 15 },
        },
        {
            name: 'check',
            edges: ['LBI'],
            durationS: 0.35,
            turnDeg: 15,
            hipHeightM: 0.88,
            left: { turnoutDeg: 0, tracking: 1 },
            right: { ...exitPosition, tracking: 1 },
        },
    ];
}

/** The step from backward to forward, RBO to LFO: the mohawk's footwork, begun backward. */
export function createStepForward(step: StepTurn): Phase[] {
    const { peakDps, openDeg, exitPosition } = step;
    return createMohawk({ peakDps, openDeg, exitPosition }).map((phase) => ({
        ...phase,
        name: 'step forward',
        edges: phase.edges?.map((edge) => (edge === 'RFI' ? 'RBO' : 'LFO')),
    }));
}
