/** From the arrival on the take-off edge to the instant at which the last blade leaves the ice. */
import { type Foot, getOtherFoot } from '@/catalog/terms';

import { type EdgeCode, type Phase, sampleKeyframes } from '../model/phase';
import { clamp } from '../model/physics';
import type { Variation } from '../skater';
import { SKATING_FOOT, type FootPosition } from '../techniques/foot-positions';
import { getStrideLeg } from './flight';
import type { JumpStyle } from './jump-style';
import { chainLeg, type FreeLegName, getFreeLeg, interpolateLeg } from './leg-positions';

export type Takeoff = (style: JumpStyle, vary: Variation) => Phase[];

const STRETCHED_HIP_HEIGHT_M = 0.99;
const PIVOT_PART_COUNT = 6;
const MAX_VAULT_M = 0.6;
const MAX_EXTENSION = 1.15;
const MAX_CROSSED_LIFT_M = 0.08;
/** A blade that is drawn round without the skater's weight carves and skids. */
const CARVING_BITE = 0.6;
/** The curve tightens by this factor in the push, too briefly for the lean to follow. */
const EDGE_DEEPENING_RANGE = [1.5, 4] as const;
/** Bending the knee takes at least this long, even when the entry is rushed. */
const KNEE_BEND_RANGE_S = [0.18, 0.5] as const;
const MIN_EDGE_HOLD_S = 0.05;

interface EdgeOptions {
    edge: EdgeCode;
    curveDps: number;
    /** The free leg while the edge is held, and at the bottom of the knee bend. */
    heldLeg: FootPosition;
    bentLeg: FootPosition;
}

/** Holds the take-off edge and bends the knee, together for `style.entryHoldS`. */
function buildTakeoffEdge(style: JumpStyle, { edge, curveDps, heldLeg, bentLeg }: EdgeOptions) {
    const foot: Foot = edge.startsWith('L') ? 'left' : 'right';
    const freeFoot = getOtherFoot(foot);
    const bendS = clamp(0.6 * style.entryHoldS, ...KNEE_BEND_RANGE_S);
    const holdS = Math.max(MIN_EDGE_HOLD_S, style.entryHoldS - bendS);
    const settleS = Math.min(0.5, 0.8 * holdS);
    // A free leg cannot reach its position within a rushed hold, so it moves during the bend.
    const heldFreeLeg = settleS > 0.2 ? heldLeg : {};
    const hold = { name: 'takeoff_edge', edges: [edge] };
    return [
        { ...hold, durationS: settleS, curveDps, [foot]: SKATING_FOOT, [freeFoot]: heldFreeLeg },
        { ...hold, durationS: holdS - settleS },
        {
            name: 'knee_bend',
            durationS: bendS,
            edges: [edge],
            hipHeightM: style.bentHipHeightM,
            [freeFoot]: bentLeg,
        },
    ] satisfies Phase[];
}

/**
 * The body channels of the push from the ice. The edge deepens, the rotation accelerates to the
 * rate of the flight, and the skater trades forward speed for height.
 */
function buildPivot(style: JumpStyle, vary: Variation, durationS: number): Phase {
    const flightRateDps = style.flightRotationDeg / style.flightS;
    const exponent = clamp((flightRateDps * durationS) / style.preRotationDeg, 1.5, 5);
    const getShare = (progress: number) => Math.max(0, progress) ** exponent;
    const partShare = 1 / PIVOT_PART_COUNT;
    const deepening = vary.between(...EDGE_DEEPENING_RANGE);
    return {
        name: 'takeoff',
        durationS,
        blendS: partShare * durationS,
        turnDeg: sampleKeyframes(
            PIVOT_PART_COUNT,
            (progress) =>
                style.preRotationDeg * (getShare(progress) - getShare(progress - partShare)),
        ),
        speedMps: style.speedMps * vary.between(0.6, 0.85),
        curveDps: [deepening * style.curveDps, deepening * style.curveDps, 0],
        leanGain: [1 / deepening, 0.7 / deepening, 0.3 / deepening],
        hipHeightM: [style.bentHipHeightM, STRETCHED_HIP_HEIGHT_M],
    };
}

/** A blade that hooks round with the body, and rolls up to its toe pick as it leaves. */
function buildHook(style: JumpStyle, vary: Variation) {
    const bite = vary.between(0.55, 0.95);
    return {
        tracking: [0, 0, 0, 0],
        bite: [bite, bite, bite, bite],
        pitchDeg: [0, 0, 3, vary.between(0.3, 0.8) * style.toePointDeg],
    };
}

/** Waltz jump and axel: from LFO, as the right leg swings through from behind. */
export const buildForwardTakeoff: Takeoff = (style, vary) => {
    const { extension } = style;
    const swingEnd =
        style.revolutionCount > 1
            ? getFreeLeg('knee', extension)
            : getStrideLeg(0.5, style.preRotationDeg, style);
    return [
        ...buildTakeoffEdge(style, {
            edge: 'LFO',
            curveDps: style.curveDps,
            heldLeg: getFreeLeg('trailing', extension),
            bentLeg: getFreeLeg('behind', extension * vary.between(0.7, 1.1)),
        }),
        {
            ...buildPivot(style, vary, vary.between(0.3, 0.42)),
            edges: ['LFO'],
            left: buildHook(style, vary),
            right: chainLeg(getFreeLeg('trailing', extension), getFreeLeg('passing', 1), swingEnd),
        },
    ];
};

/** From LBI, as the right leg swings round: in a wide arc, or from behind and close by. */
export const buildSalchowTakeoff: Takeoff = (style, vary) => {
    const getLeg = (name: FreeLegName) => getFreeLeg(name, style.extension);
    const narrowness = vary.choose([0, 1]);
    const hangingToeDeg = narrowness * vary.between(5, 25);
    const midSwing = interpolateLeg(
        getLeg('side'),
        { ...getLeg('trailing'), forwardM: -0.15, outM: 0.28 },
        narrowness,
    );
    return [
        ...buildTakeoffEdge(style, {
            edge: 'LBI',
            curveDps: style.curveDps,
            heldLeg: getLeg('trailing'),
            bentLeg: interpolateLeg(getLeg('diagonal'), getLeg('trailing'), narrowness),
        }),
        {
            ...buildPivot(style, vary, vary.between(0.34, 0.48)),
            edges: ['LBI'],
            left: buildHook(style, vary),
            right: chainLeg(
                { ...midSwing, pitchDeg: midSwing.pitchDeg + hangingToeDeg },
                { ...getFreeLeg('front', 0.7 * style.extension), pitchDeg: hangingToeDeg - 10 },
                interpolateLeg(getLeg('knee'), getFreeLeg('knee', 0.3), narrowness),
            ),
        },
    ];
};

/** From RBO, with the left foot crossed in front: on the ice for some skaters, above it for others. */
export const buildLoopTakeoff: Takeoff = (style, vary) => {
    const liftM = Math.max(0, vary.between(-0.06, MAX_CROSSED_LIFT_M));
    const crossed = {
        ...SKATING_FOOT,
        forwardM: vary.between(0.25, 0.38),
        outM: -0.03,
        liftM,
        pitchDeg: (liftM / MAX_CROSSED_LIFT_M) * style.toePointDeg,
    };
    return [
        ...buildTakeoffEdge(style, {
            edge: 'RBO',
            curveDps: style.curveDps,
            heldLeg: { ...crossed, outM: 0.08 },
            bentLeg: crossed,
        }),
        {
            ...buildPivot(style, vary, vary.between(0.3, 0.44)),
            edges: ['RBO'],
            left: {
                ...chainLeg(
                    crossed,
                    { ...crossed, liftM: liftM + 0.02 },
                    {
                        ...crossed,
                        forwardM: 0.16,
                        outM: 0.06,
                        liftM: 0.14 * style.extension + 0.04,
                        pitchDeg: 5,
                    },
                ),
                tracking: [0, 0, 0],
                bite: liftM > 0 ? 0 : [CARVING_BITE, CARVING_BITE, CARVING_BITE],
            },
            right: buildHook(style, vary),
        },
    ];
};

/** The free leg reaches back and plants its toe pick, and the skater vaults over it. */
function buildPickTakeoff(edge: EdgeCode, curveDps: number, style: JumpStyle, vary: Variation) {
    const glidingFoot: Foot = edge.startsWith('L') ? 'left' : 'right';
    const pickingFoot = getOtherFoot(glidingFoot);
    const reach = getFreeLeg(
        'behind',
        Math.min(MAX_EXTENSION, style.extension * vary.between(0.8, 1.2)),
    );
    const pivotS = vary.between(0.16, 0.26);
    // A pick that cannot stay within reach of a fast skater drags through the ice.
    const grip = Math.min(1, MAX_VAULT_M / (style.speedMps * pivotS));
    const pick = {
        ...SKATING_FOOT,
        forwardM: Math.max(reach.forwardM, -0.8 * grip * style.speedMps * pivotS),
        outM: 0.13,
        turnoutDeg: pickingFoot === 'left' ? vary.between(5, 45) : vary.between(-5, 20),
        pitchDeg: clamp(reach.pitchDeg, 28, 55),
    };
    const leaving = {
        ...SKATING_FOOT,
        outM: 0.06,
        pitchDeg: vary.between(0.1, 0.8) * pick.pitchDeg,
    };
    // The body turns its left side to the pick, so a left boot passes outside it.
    const drawn = { ...SKATING_FOOT, forwardM: 0.04, outM: glidingFoot === 'left' ? 0.26 : 0.05 };
    const lifted = {
        ...drawn,
        forwardM: 0.14,
        outM: 0.06 + drawn.outM / 2,
        liftM: 0.03 + 0.07 * style.extension,
        pitchDeg: -18,
    };
    return [
        ...buildTakeoffEdge(style, {
            edge,
            curveDps,
            heldLeg: getFreeLeg(
                vary.choose(['trailing', 'front', 'passing']),
                0.7 * style.extension,
            ),
            bentLeg: reach,
        }),
        {
            name: 'toe_pick',
            durationS: vary.between(0.12, 0.18),
            edges: [edge],
            curveDps: 1.5 * style.curveDps,
            [glidingFoot]: { outM: 0.6 * drawn.outM },
            [pickingFoot]: { ...pick, tracking: 0, anchor: [0, 0, 0, 0.5] },
        },
        {
            ...buildPivot(style, vary, pivotS),
            edges: [edge],
            [glidingFoot]: {
                ...chainLeg({ ...drawn, forwardM: 0 }, drawn, lifted),
                tracking: [0, 0, 0],
                bite: [CARVING_BITE, CARVING_BITE, CARVING_BITE],
            },
            [pickingFoot]: { ...leaving, anchor: [grip, grip, grip, grip, grip / 2] },
        },
    ] satisfies Phase[];
}

export const buildToeLoopTakeoff: Takeoff = (style, vary) =>
    buildPickTakeoff('RBO', style.curveDps, style, vary);

export const buildFlipTakeoff: Takeoff = (style, vary) =>
    buildPickTakeoff('LBI', style.curveDps, style, vary);

/** LBO curves clockwise, against the rotation of the jump. */
export const buildLutzTakeoff: Takeoff = (style, vary) =>
    buildPickTakeoff('LBO', -style.curveDps, style, vary);
