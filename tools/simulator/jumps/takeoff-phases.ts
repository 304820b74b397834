/** The phases that every take-off has, from the arrival on its edge until the skater leaves the ice. */
import { type Foot, getOtherFoot } from '@/catalog/terms';

import { type EdgeCode, type Phase, sampleKeyframes } from '../model/phase';
import { clamp } from '../model/physics';
import type { Variation } from '../skater';
import { type FootPosition, SKATING_FOOT } from '../techniques/foot-positions';
import type { JumpStyle } from './jump-style';

export type Takeoff = (style: JumpStyle, vary: Variation) => Phase[];

/** Keyframes of a blade that is drawn round without the skater's weight: it carves and skids. */
export const CARVING_BITE = [0.6, 0.6, 0.6];

const STRETCHED_HIP_HEIGHT_M = 0.99;
const PIVOT_PART_COUNT = 6;
/** The curve tightens by this factor in the push, too briefly for the lean to follow. */
const EDGE_DEEPENING_RANGE = [1.5, 4] as const;
/** Bending the knee takes at least this long, even when the entry is rushed. */
const KNEE_BEND_RANGE_S = [0.16, 0.5] as const;
const MIN_EDGE_HOLD_S = 0.04;
/** A free leg needs this long to reach its position; in a shorter hold it moves during the bend. */
const MIN_LEG_MOVE_S = 0.2;

export function getEdgeFoot(edge: EdgeCode): Foot {
    return edge.startsWith('L') ? 'left' : 'right';
}

interface EdgeOptions {
    edge: EdgeCode;
    curveDps: number;
    /** The free leg while the edge is held, and at the bottom of the knee bend. */
    heldLeg: FootPosition;
    bentLeg: FootPosition;
    /** How far the skating foot moves out from under the body during the knee bend. */
    bentOutM?: number;
}

/** Holds the take-off edge and bends the knee, together for `style.entryHoldS`. */
export function buildTakeoffEdge(style: JumpStyle, options: EdgeOptions): Phase[] {
    const { edge, curveDps, heldLeg, bentLeg, bentOutM = 0 } = options;
    const foot = getEdgeFoot(edge);
    const freeFoot = getOtherFoot(foot);
    const bendS = clamp(0.6 * style.entryHoldS, ...KNEE_BEND_RANGE_S);
    const holdS = Math.max(MIN_EDGE_HOLD_S, style.entryHoldS - bendS);
    const settleS = Math.min(0.5, 0.8 * holdS);
    const heldFreeLeg = settleS > MIN_LEG_MOVE_S ? heldLeg : {};
    const hold = { name: 'takeoff_edge', edges: [edge] };
    return [
        { ...hold, durationS: settleS, curveDps, [foot]: SKATING_FOOT, [freeFoot]: heldFreeLeg },
        { ...hold, durationS: holdS - settleS },
        {
            name: 'knee_bend',
            durationS: bendS,
            edges: [edge],
            hipHeightM: style.bentHipHeightM,
            [foot]: { outM: bentOutM },
            [freeFoot]: bentLeg,
        },
    ];
}

/**
 * The body channels of the push from the ice. The edge deepens, the rotation accelerates to the
 * rate of the flight, and the skater trades forward speed for height.
 */
export function buildPivot(style: JumpStyle, vary: Variation, durationS: number): Phase {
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
