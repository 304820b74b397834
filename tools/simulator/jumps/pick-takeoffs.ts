/** The take-offs in which the free leg reaches back and the skater vaults over its toe pick. */
import { type Foot, getOtherFoot } from '@/catalog/terms';

import type { EdgeCode, Phase } from '../model/phase';
import { clamp } from '../model/physics';
import type { Variation } from '../skater';
import { type FootPosition, SKATING_FOOT } from '../techniques/foot-positions';
import type { JumpStyle } from './jump-style';
import { chainLeg, getFreeLeg } from './leg-positions';
import {
    buildPivot,
    buildTakeoffEdge,
    CARVING_BITE,
    getEdgeFoot,
    type Takeoff,
} from './takeoff-phases';

/** The farthest that the body travels over a planted pick. A faster skater drags it. */
const MAX_VAULT_M = 0.6;
const MAX_VAULT_S = 0.27;
/** A flatter boot would set down its blade instead of its pick. */
const PICK_PITCH_RANGE_DEG = [52, 60] as const;
/** Beyond this the leg would not reach its boot. */
const MAX_EXTENSION = 1.15;
/** The body turns its left side to the pick, so a left gliding boot has to pass outside it. */
const DRAWN_OUT_M: Record<Foot, number> = { left: 0.26, right: 0.05 };

/** The gliding boot is drawn towards the pick, and leaves the ice first, toe up. */
function buildDraw(foot: Foot, { extension }: JumpStyle) {
    const drawn = { ...SKATING_FOOT, outM: DRAWN_OUT_M[foot] };
    const lifted = {
        ...drawn,
        forwardM: 0.14,
        outM: 0.06 + drawn.outM / 2,
        liftM: 0.03 + 0.05 * extension,
        pitchDeg: -20 * extension ** 2,
    };
    return {
        ...chainLeg(drawn, { ...drawn, forwardM: 0.04, liftM: 0.02 }, lifted),
        tracking: [0, 0, 0],
        bite: CARVING_BITE,
    };
}

function buildVault(
    edge: EdgeCode,
    reach: FootPosition,
    style: JumpStyle,
    vary: Variation,
): Phase[] {
    const glidingFoot = getEdgeFoot(edge);
    const pickingFoot = getOtherFoot(glidingFoot);
    // A slow jump needs longer for its rotation on the ice.
    const slowestS = (1.5 * style.preRotationDeg * style.flightS) / style.flightRotationDeg;
    const pivotS = clamp(slowestS, vary.between(0.16, 0.24), MAX_VAULT_S);
    const grip = Math.min(1, MAX_VAULT_M / (style.speedMps * pivotS));
    const pick = {
        ...SKATING_FOOT,
        forwardM: Math.max(reach.forwardM, -0.8 * grip * style.speedMps * pivotS),
        outM: 0.13,
        turnoutDeg: pickingFoot === 'left' ? vary.between(5, 45) : vary.between(-5, 20),
        pitchDeg: clamp(reach.pitchDeg, ...PICK_PITCH_RANGE_DEG),
    };
    const leaving = {
        ...SKATING_FOOT,
        outM: 0.06,
        pitchDeg: vary.between(0.1, 0.8) * pick.pitchDeg,
    };
    return [
        {
            name: 'toe_pick',
            durationS: vary.between(0.12, 0.18),
            edges: [edge],
            curveDps: 1.5 * style.curveDps,
            [glidingFoot]: { outM: 0.8 * DRAWN_OUT_M[glidingFoot] },
            [pickingFoot]: { ...pick, tracking: 0, anchor: [0, 0, 0, 0.5] },
        },
        {
            ...buildPivot(style, vary, pivotS),
            edges: [edge],
            [glidingFoot]: buildDraw(glidingFoot, style),
            [pickingFoot]: { ...leaving, anchor: [grip, grip, grip, grip, grip / 2] },
        },
    ];
}

/** `curveSign` is -1 for an edge that curves clockwise, against the rotation of the jump. */
function definePickTakeoff(edge: EdgeCode, curveSign: 1 | -1): Takeoff {
    return (style, vary) => {
        const reach = getFreeLeg(
            'behind',
            Math.min(MAX_EXTENSION, style.extension * vary.between(0.8, 1.2)),
        );
        return [
            ...buildTakeoffEdge(style, {
                edge,
                curveDps: curveSign * style.curveDps,
                heldLeg: getFreeLeg(
                    vary.choose(['trailing', 'front', 'passing']),
                    0.7 * style.extension,
                ),
                bentLeg: reach,
                bentOutM: 0.45 * DRAWN_OUT_M[getEdgeFoot(edge)],
            }),
            ...buildVault(edge, reach, style, vary),
        ];
    };
}

export const buildToeLoopTakeoff = definePickTakeoff('RBO', 1);
export const buildFlipTakeoff = definePickTakeoff('LBI', 1);
export const buildLutzTakeoff = definePickTakeoff('LBO', -1);
