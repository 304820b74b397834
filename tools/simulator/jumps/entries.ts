/** The approaches to a jump. Each ends as the skater arrives on the take-off edge. */
import { getOtherFoot } from '@/catalog/terms';

import type { Travel } from '../choreography';
import type { EdgeCode, Phase } from '../model/phase';
import type { Variation } from '../skater';
import { FREE_FOOT_AT_HEEL, SKATING_FOOT } from '../techniques/foot-positions';
import {
    createMohawk,
    createStepForward,
    createThreeTurn,
    type StepTurn,
} from '../techniques/turn-phases';
import type { JumpStyle } from './jump-style';
import { chainLeg, getFreeLeg } from './leg-positions';
import { getEdgeFoot } from './takeoff-phases';

type EntryStyle = Pick<JumpStyle, 'curveDps' | 'extension' | 'tempo'>;

export interface Entry {
    name: string;
    travel: Travel;
    build(style: EntryStyle, vary: Variation): Phase[];
}

/** Share of the take-off curve that the edge before an entry turn has. */
const APPROACH_CURVE_SHARE = 0.6;
const CHECK_S = 0.16;

/** Takes the weight onto `edge` and lifts the other foot. */
function buildApproach(edge: EdgeCode, style: EntryStyle, vary: Variation): Phase[] {
    const foot = getEdgeFoot(edge);
    const freeLeg = getFreeLeg(edge[1] === 'F' ? 'trailing' : 'front', 0.7 * style.extension);
    const approach = { name: 'approach', edges: [edge] };
    return [
        {
            ...approach,
            durationS: 0.5,
            curveDps: APPROACH_CURVE_SHARE * style.curveDps,
            hipHeightM: 0.87,
            [foot]: SKATING_FOOT,
            [getOtherFoot(foot)]: freeLeg,
        },
        { ...approach, durationS: vary.between(0.4, 0.9) },
    ];
}

/** Names the phases of a turn, and cuts its exit short: the take-off edge continues it. */
function adaptTurn(name: string, phases: Phase[], { tempo }: EntryStyle): Phase[] {
    return phases.map((phase) => {
        const durationS = phase.name === 'check' ? CHECK_S : phase.durationS;
        const isExit = phase.name === 'check' || phase.name === 'close';
        return { ...phase, name, durationS: isExit ? tempo ** 2 * durationS : durationS };
    });
}

function buildThreeTurn(edge: EdgeCode, style: EntryStyle, vary: Variation): Phase[] {
    const peakDps = vary.byLevel([300, 450], [380, 700]);
    const turn = createThreeTurn({
        foot: getEdgeFoot(edge),
        peakDps,
        exitPosition: FREE_FOOT_AT_HEEL,
    });
    return [...buildApproach(edge, style, vary), ...adaptTurn('three_turn', turn, style)];
}

function drawStepTurn(vary: Variation): StepTurn {
    return {
        peakDps: vary.byLevel([250, 380], [400, 650]),
        openDeg: vary.between(52, 78),
        exitPosition: FREE_FOOT_AT_HEEL,
    };
}

/** Changes feet onto a backward edge without turning. */
function buildStep(edge: EdgeCode, style: EntryStyle): Phase {
    const foot = getEdgeFoot(edge);
    const beside = { ...SKATING_FOOT, outM: 0.08 };
    return {
        name: 'step',
        durationS: 0.36,
        edges: [edge],
        [foot]: {
            ...chainLeg(getFreeLeg('passing', 0.5), beside, SKATING_FOOT),
            tracking: [0, 0, 1],
        },
        [getOtherFoot(foot)]: {
            ...chainLeg(beside, beside, getFreeLeg('passing', style.extension)),
            tracking: [0, 0, 0],
        },
    };
}

/** Pushes from two feet onto the left foot, going forward. */
export const FORWARD_PUSH: Entry = {
    name: 'push',
    travel: 'forward',
    build: (style) => [
        {
            name: 'push',
            durationS: 0.55,
            edges: ['LF', 'RFI'],
            hipHeightM: [0.84, 0.88],
            left: SKATING_FOOT,
            right: {
                tracking: [0, 0, 0],
                ...chainLeg(
                    { ...SKATING_FOOT, forwardM: -0.08, outM: 0.16, turnoutDeg: 25, edgeDeg: 10 },
                    { ...SKATING_FOOT, forwardM: -0.25, outM: 0.26, turnoutDeg: 35, edgeDeg: 20 },
                    getFreeLeg('trailing', style.extension),
                ),
            },
        },
    ],
};

/** Glides on RBO and steps forward onto LFO. */
export const STEP_FORWARD: Entry = {
    name: 'step_forward',
    travel: 'backward',
    build: (style, vary) => [
        ...buildApproach('RBO', style, vary),
        ...adaptTurn('step_forward', createStepForward(drawStepTurn(vary)), style),
    ],
};

export const OUTSIDE_THREE_TURN: Entry = {
    name: 'outside_three_turn',
    travel: 'forward',
    build: (style, vary) => buildThreeTurn('LFO', style, vary),
};

export const INSIDE_THREE_TURN: Entry = {
    name: 'inside_three_turn',
    travel: 'forward',
    build: (style, vary) => buildThreeTurn('RFI', style, vary),
};

export const MOHAWK: Entry = {
    name: 'mohawk',
    travel: 'forward',
    build: (style, vary) => [
        ...buildApproach('RFI', style, vary),
        ...adaptTurn('mohawk', createMohawk(drawStepTurn(vary)), style),
    ],
};

export const THREE_TURN_AND_STEP: Entry = {
    name: 'three_turn_and_step',
    travel: 'forward',
    build: (style, vary) => [...OUTSIDE_THREE_TURN.build(style, vary), buildStep('RBO', style)],
};

/** The skater already travels backward, as after crossovers. */
export const BACKWARD_GLIDE: Entry = {
    name: 'backward_glide',
    travel: 'backward',
    build: () => [{ name: 'approach', durationS: 0.4, edges: ['LB', 'RB'] }],
};

/** Steps from LBI onto RBO, as at the end of backward crossovers. */
export const BACKWARD_STEP: Entry = {
    name: 'backward_step',
    travel: 'backward',
    build: (style, vary) => [...buildApproach('LBI', style, vary), buildStep('RBO', style)],
};

/** Leaves a counter-clockwise curve on RBO for the opposite curve on LBO. */
export const CHANGE_OF_CURVE: Entry = {
    name: 'change_of_curve',
    travel: 'backward',
    build: (style, vary) => [
        ...buildApproach('RBO', { ...style, curveDps: 1.6 * style.curveDps }, vary),
        buildStep('LBO', style),
    ],
};
