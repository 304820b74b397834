/** The approaches to a jump. Each ends as the skater arrives on the take-off edge. */
import { type Foot, getOtherFoot } from '@/catalog/terms';

import type { Travel } from '../choreography';
import type { EdgeCode, Phase } from '../model/phase';
import type { Variation } from '../skater';
import type { JumpStyle } from './jump-style';
import { chainLeg, getFreeLeg, SUPPORT_LEG } from './leg-positions';

type EntryStyle = Pick<JumpStyle, 'curveDps' | 'extension'>;

export interface Entry {
    name: string;
    travel: Travel;
    build(style: EntryStyle, vary: Variation): Phase[];
}

/** Share of the take-off curve that the edge before an entry turn has. */
const APPROACH_CURVE_SHARE = 0.6;

function getFoot(edge: EdgeCode): Foot {
    return edge.startsWith('L') ? 'left' : 'right';
}

/** Takes the weight onto `edge` and lifts the other foot. */
function buildApproach(edge: EdgeCode, style: EntryStyle, vary: Variation): Phase[] {
    const foot = getFoot(edge);
    const freeLeg = getFreeLeg(edge[1] === 'F' ? 'trailing' : 'front', 0.7 * style.extension);
    const approach = { name: 'approach', edges: [edge] };
    return [
        {
            ...approach,
            durationS: 0.5,
            curveDps: APPROACH_CURVE_SHARE * style.curveDps,
            hipHeightM: 0.87,
            [foot]: SUPPORT_LEG,
            [getOtherFoot(foot)]: freeLeg,
        },
        { ...approach, durationS: vary.between(0.4, 0.9) },
    ];
}

/** Half a revolution in five parts, whose rate rises and falls. */
const HALF_TURN_DEG = [14, 46, 60, 46, 14];

function buildThreeTurn(from: EdgeCode, to: EdgeCode, style: EntryStyle, vary: Variation): Phase[] {
    const foot = getFoot(from);
    return [
        ...buildApproach(from, style, vary),
        {
            name: 'three_turn',
            durationS: vary.byLevel([0.5, 0.75], [0.35, 0.6]),
            edges: [from, to],
            turnDeg: HALF_TURN_DEG,
            hipHeightM: [0.93, 0.88],
            [foot]: { tracking: [0, 0, 0, 0, 1], bite: [0.5, 0.5, 0.5, 0], pitchDeg: [3, 0] },
            [getOtherFoot(foot)]: getFreeLeg('trailing', style.extension),
        },
    ];
}

/** Half a revolution with a change of foot: the new blade is set down turned out. */
function buildTurningStep(name: string, to: EdgeCode, style: EntryStyle, vary: Variation): Phase {
    const foot = getFoot(to);
    const turnedOut = { ...SUPPORT_LEG, outM: 0.12, turnoutDeg: vary.between(50, 75) };
    const raised = { ...turnedOut, liftM: 0.05 };
    const halfRaised = { ...raised, turnoutDeg: turnedOut.turnoutDeg / 2 };
    return {
        name,
        durationS: vary.byLevel([0.65, 0.95], [0.5, 0.8]),
        edges: [to],
        turnDeg: HALF_TURN_DEG,
        [foot]: chainLeg(raised, turnedOut, { ...SUPPORT_LEG, turnoutDeg: 30 }, SUPPORT_LEG),
        [getOtherFoot(foot)]: chainLeg(
            { ...SUPPORT_LEG, turnoutDeg: 25 },
            turnedOut,
            { ...halfRaised, turnoutDeg: turnedOut.turnoutDeg },
            getFreeLeg('trailing', 0.7 * style.extension),
        ),
    };
}

/** Changes from the left foot to RBO without turning. */
function buildStepToRight(style: EntryStyle): Phase {
    const beside = { ...SUPPORT_LEG, outM: 0.08 };
    return {
        name: 'step',
        durationS: 0.45,
        edges: ['RBO'],
        left: chainLeg(beside, beside, getFreeLeg('front', 0.4 * style.extension)),
        right: chainLeg(getFreeLeg('passing', 0.5), beside, SUPPORT_LEG),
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
            left: SUPPORT_LEG,
            right: chainLeg(
                { ...SUPPORT_LEG, forwardM: -0.08, outM: 0.16, turnoutDeg: 25, edgeDeg: 10 },
                { ...SUPPORT_LEG, forwardM: -0.25, outM: 0.26, turnoutDeg: 35, edgeDeg: 20 },
                getFreeLeg('trailing', style.extension),
            ),
        },
    ],
};

/** Glides on RBO and steps forward onto LFO. */
export const STEP_FORWARD: Entry = {
    name: 'step_forward',
    travel: 'backward',
    build: (style, vary) => [
        ...buildApproach('RBO', style, vary),
        buildTurningStep('step_forward', 'LFO', style, vary),
    ],
};

export const OUTSIDE_THREE_TURN: Entry = {
    name: 'outside_three_turn',
    travel: 'forward',
    build: (style, vary) => buildThreeTurn('LFO', 'LBI', style, vary),
};

export const INSIDE_THREE_TURN: Entry = {
    name: 'inside_three_turn',
    travel: 'forward',
    build: (style, vary) => buildThreeTurn('RFI', 'RBO', style, vary),
};

export const MOHAWK: Entry = {
    name: 'mohawk',
    travel: 'forward',
    build: (style, vary) => [
        ...buildApproach('RFI', style, vary),
        buildTurningStep('mohawk', 'LBI', style, vary),
    ],
};

export const THREE_TURN_AND_STEP: Entry = {
    name: 'three_turn_and_step',
    travel: 'forward',
    build: (style, vary) => [...OUTSIDE_THREE_TURN.build(style, vary), buildStepToRight(style)],
};

/** The skater already travels backward, as after crossovers. */
export const BACKWARD_GLIDE: Entry = {
    name: 'backward_glide',
    travel: 'backward',
    build: () => [{ name: 'approach', durationS: 0.4, edges: ['LB', 'RB'] }],
};
