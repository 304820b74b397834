import { type Foot, getOtherFoot } from '@/catalog/terms';

import type { ChoreographyContext } from '../choreography';
import { type FaultId, SHALLOW_EDGE_SCALE } from '../faults';
import type { Phase } from '../model/phase';
import { getCurveDps } from '../model/physics';
import type { Range } from '../random';
import { lowerFreeFoot } from './foot-positions';

export const TURN_FAULT_IDS: readonly FaultId[] = [
    'touch_down',
    'shallow_edge',
    'no_check',
    'scraped_turn',
];
const SCRAPED_RATE_SCALE = 1 / 1.5;
/** The path of a slow skater cannot tighten without limit to give the drawn lean. */
const MAX_CURVE_DPS = 75;
const NO_CHECK_RANGE_DEG: Range = [45, 70];
const TOUCH_DOWN_ROLL_DEG = 7;

export interface TurnStyle {
    speedMps: number;
    curveDps: number;
    peakDps: number;
}

type LevelRanges = [beginner: Range, advanced: Range];

export function drawTurnStyle(
    { vary, faultId }: ChoreographyContext,
    ranges: { speedMps: LevelRanges; edgeDeg: LevelRanges; peakDps: LevelRanges },
): TurnStyle {
    const speedMps = vary.byLevel(...ranges.speedMps);
    const fullCurveDps = Math.min(
        MAX_CURVE_DPS,
        getCurveDps(vary.byLevel(...ranges.edgeDeg), speedMps),
    );
    const rateScale = faultId === 'scraped_turn' ? SCRAPED_RATE_SCALE : 1;
    return {
        speedMps,
        curveDps: fullCurveDps * (faultId === 'shallow_edge' ? SHALLOW_EDGE_SCALE : 1),
        peakDps: rateScale * (vary.byLevel(...ranges.peakDps) - fullCurveDps),
    };
}

/** Adds the exit to `turn`, whose last phase is the check. `footToLower` is null on two feet. */
export function addExit(
    { vary, faultId }: ChoreographyContext,
    { speedMps }: TurnStyle,
    turn: Phase[],
    footToLower: Foot | null,
): Phase[] {
    const holdS = vary.byLevel([0.5, 1.2], [1, 1.6]);
    const overRotationDeg = vary.between(...NO_CHECK_RANGE_DEG);
    const check = { ...turn[turn.length - 1], speedMps: 0.88 * speedMps };
    const hold: Phase = { name: 'hold the exit', edges: check.edges, durationS: holdS };
    if (faultId === 'no_check') {
        // The body and the path keep turning together, with no lean to balance it.
        check.turnDeg = Number(check.turnDeg ?? 0) + 0.6 * overRotationDeg;
        check.travelTurnDeg = 0.6 * overRotationDeg;
        hold.turnDeg = [0.3 * overRotationDeg, 0.1 * overRotationDeg, 0];
        hold.travelTurnDeg = hold.turnDeg;
    }
    if (faultId === 'touch_down') {
        const foot = footToLower ?? 'right';
        const touchDown: Phase = {
            name: 'touch down',
            durationS: 0.45,
            curveDps: [0, 0],
            [foot]: {
                forwardM: [-0.05, 0],
                outM: [0.22, 0.2],
                liftM: [0, 0, 0],
                pitchDeg: [0, 0, 0],
                edgeDeg: [0, 0],
            },
            [getOtherFoot(foot)]: { edgeDeg: [TOUCH_DOWN_ROLL_DEG, -TOUCH_DOWN_ROLL_DEG / 2, 0] },
        };
        check[foot] = {
            ...check[foot],
            forwardM: -0.12,
            liftM: 0.07,
            turnoutDeg: 10,
            pitchDeg: 8,
            tracking: 0,
        };
        return [...turn.slice(0, -1), check, touchDown];
    }
    const lower: Phase[] =
        footToLower === null
            ? []
            : [
                  {
                      name: 'feet together',
                      edges: check.edges,
                      durationS: 0.55,
                      [footToLower]: lowerFreeFoot(),
                  },
              ];
    return [...turn.slice(0, -1), check, hold, ...lower];
}
