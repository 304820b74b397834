import { type Foot, getOtherFoot } from '@/catalog/terms';

import type { Choreography, ChoreographyContext, Movement } from '../choreography';
import { type EdgeCode, markElement, type Phase } from '../model/phase';
import { createEdgeEntry } from './edge-entry';
import { drawExtension, extendFreeFoot, FREE_FOOT_BEHIND, moveBothFeet } from './foot-positions';
import { createMohawk, createThreeTurn } from './turn-phases';
import { addExit, drawTurnStyle, TURN_FAULT_IDS, type TurnStyle } from './turn-style';

/** Puts the entry edge before `turn`. Together with the turn's first phase it stays under 2 s. */
function createOneFootTurn(
    { vary }: ChoreographyContext,
    style: TurnStyle,
    foot: Foot,
    turn: Phase[],
): Movement {
    const edges: EdgeCode[] = [foot === 'left' ? 'LFO' : 'RFI'];
    const { phase, entry } = createEdgeEntry(vary, { ...style, foot, travel: 'forward' });
    const freePosition = extendFreeFoot(FREE_FOOT_BEHIND, 0.8 * drawExtension(vary));
    return {
        ...entry,
        phases: [
            phase,
            { name: 'entry edge', edges, durationS: 0.5, [getOtherFoot(foot)]: freePosition },
            { name: 'entry edge', edges, durationS: vary.between(0.1, 0.85) },
            ...markElement(
                { variant: foot === 'left' ? 'forward outside' : 'forward inside' },
                turn,
            ),
        ],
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
        return {
            entryTravel: isBackwardEntry ? 'backward' : 'forward',
            entrySpeedMps: style.speedMps,
            phases: [entry, ...markElement({ variant }, addExit(context, style, turn, null))],
        };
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
        return createOneFootTurn(
            context,
            style,
            foot,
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
        return createOneFootTurn(context, style, 'right', addExit(context, style, turn, 'right'));
    },
};
