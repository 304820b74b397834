import { type Foot, getOtherFoot } from '@/catalog/terms';

import type { Choreography, ChoreographyContext, Movement } from '../choreography';
import { type FaultId, SHALLOW_EDGE_SCALE } from '../faults';
import { type EdgeCode, markElement, type Phase } from '../model/phase';
import { getCurveDps } from '../model/physics';
import type { Range } from '../random';
import {
    drawExtension,
    extendFreeFoot,
    FREE_FOOT_BEHIND,
    lowerFreeFoot,
    moveBothFeet,
    SKATING_FOOT,
} from './foot-positions';
import { createMohawk, createThreeTurn } from './turn-phases';

const TURN_FAULT_IDS: readonly FaultId[] = [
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

interface TurnStyle {
    speedMps: number;
    curveDps: number;
    peakDps: number;
}

type LevelRanges = [beginner: Range, advanced: Range];

function drawTurnStyle(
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
function addExit(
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
            },
            [getOtherFoot(foot)]: { edgeDeg: [TOUCH_DOWN_ROLL_DEG, -TOUCH_DOWN_ROLL_DEG / 2, 0] },
        };
        check[foot] = { ...check[foot], forwardM: -0.12, liftM: 0.07, turnoutDeg: 10, pitchDeg: 8 };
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

/** Steps onto `edge` and holds it. With the turn's own first phase it stays under a glide's 2 s. */
function createEntryEdge(
    { vary }: ChoreographyContext,
    { curveDps }: TurnStyle,
    foot: Foot,
    edge: EdgeCode,
): Phase[] {
    const freeFoot = getOtherFoot(foot);
    return [
        {
            name: 'shift weight',
            durationS: 0.6,
            curveDps,
            hipHeightM: 0.87,
            [foot]: SKATING_FOOT,
            [freeFoot]: { outM: 0.15 },
        },
        {
            name: 'entry edge',
            edges: [edge],
            durationS: 0.5,
            [freeFoot]: extendFreeFoot(FREE_FOOT_BEHIND, 0.8 * drawExtension(vary)),
        },
        { name: 'entry edge', edges: [edge], durationS: vary.between(0.1, 0.85) },
    ];
}

function createTurn(style: TurnStyle, variant: string, entry: Phase[], turn: Phase[]): Movement {
    return {
        entryTravel: variant === 'backward to forward' ? 'backward' : 'forward',
        entrySpeedMps: style.speedMps,
        phases: [...entry, ...markElement({ variant }, turn)],
    };
}

export const TWO_FOOT_TURN: Choreography = {
    hasDirection: true,
    faultIds: TURN_FAULT_IDS,
    build(context) {
        const { vary } = context;
        const style = drawTurnStyle(context, {
            speedMps: [
                [0.3, 1.5],
                [2, 4],
            ],
            edgeDeg: [
                [0, 3],
                [8, 15],
            ],
            peakDps: [
                [250, 400],
                [500, 800],
            ],
        });
        const isBackwardEntry = vary.chance(0.25);
        const footLagDeg = vary.byLevel([0, 14], [0, 5]);
        const outM = vary.between(0.08, 0.13);
        const forwardEdges: EdgeCode[] = ['LFO', 'RFI'];
        const backwardEdges: EdgeCode[] = ['LBI', 'RBO'];
        const entryEdges = isBackwardEntry ? backwardEdges : forwardEdges;
        const turnS = 180 / style.peakDps;
        const entry: Phase = {
            name: 'entry curve',
            edges: entryEdges,
            durationS: 1.2,
            curveDps: [style.curveDps, style.curveDps],
            hipHeightM: 0.86,
            ...moveBothFeet({ outM }),
        };
        const turn: Phase[] = [
            {
                name: 'rise',
                edges: entryEdges,
                durationS: Math.max(0.35, 0.7 * turnS),
                hipHeightM: 0.94,
                rigidTilt: 1,
                ...moveBothFeet({ tracking: [0, 0], bite: 0.3 }),
            },
            {
                name: 'turn',
                durationS: turnS,
                turnDeg: 180,
                ...moveBothFeet({
                    turnoutDeg: [footLagDeg / 2, 0],
                    pitchDeg: [isBackwardEntry ? -2 : 3, 0],
                }),
            },
            {
                name: 'check',
                edges: isBackwardEntry ? forwardEdges : backwardEdges,
                durationS: Math.max(0.3, 0.6 * turnS),
                hipHeightM: 0.87,
                rigidTilt: 0,
                ...moveBothFeet({ tracking: [0, 1], bite: 0 }),
            },
        ];
        const variant = isBackwardEntry ? 'backward to forward' : 'forward to backward';
        return createTurn(style, variant, [entry], addExit(context, style, turn, null));
    },
};

export const THREE_TURN: Choreography = {
    hasDirection: true,
    faultIds: TURN_FAULT_IDS,
    build(context) {
        const style = drawTurnStyle(context, {
            speedMps: [
                [1, 2],
                [3, 4],
            ],
            edgeDeg: [
                [4, 10],
                [15, 25],
            ],
            peakDps: [
                [300, 450],
                [550, 900],
            ],
        });
        const foot = context.vary.choose<Foot>(['left', 'left', 'right']);
        const exitPosition = extendFreeFoot(FREE_FOOT_BEHIND, drawExtension(context.vary));
        const turn = createThreeTurn({ foot, peakDps: style.peakDps, exitPosition });
        return createTurn(
            style,
            foot === 'left' ? 'forward outside' : 'forward inside',
            createEntryEdge(context, style, foot, foot === 'left' ? 'LFO' : 'RFI'),
            addExit(context, style, turn, getOtherFoot(foot)),
        );
    },
};

export const MOHAWK: Choreography = {
    hasDirection: true,
    faultIds: TURN_FAULT_IDS,
    build(context) {
        const { vary } = context;
        const style = drawTurnStyle(context, {
            speedMps: [
                [1, 2],
                [3, 4],
            ],
            edgeDeg: [
                [3, 8],
                [12, 25],
            ],
            peakDps: [
                [200, 350],
                [400, 650],
            ],
        });
        const turn = createMohawk({
            peakDps: style.peakDps,
            openDeg: vary.byLevel([52, 70], [65, 78]),
            exitPosition: extendFreeFoot(FREE_FOOT_BEHIND, drawExtension(vary)),
        });
        return createTurn(
            style,
            'forward inside',
            createEntryEdge(context, style, 'right', 'RFI'),
            addExit(context, style, turn, 'right'),
        );
    },
};
