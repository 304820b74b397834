import type { Choreography, ChoreographyContext } from '../choreography';
import { markElement, mirrorPhase, type Phase } from '../model/phase';
import { getCurveDps, wrapDegrees } from '../model/physics';
import type { Variation } from '../skater';
import { createBackwardCycle } from './crossovers';
import {
    drawExtension,
    extendFreeFoot,
    FREE_FOOT_BEHIND,
    FREE_FOOT_IN_FRONT,
    lowerFreeFoot,
    SKATING_FOOT,
} from './foot-positions';
import { createSpinPhase, SPIN_FAULT_IDS } from './spin-phase';
import { createStepForward } from './turn-phases';

/** The entry three-turn counts towards the spin's revolutions. */
const ENTRY_TURN_DEG = 180;
/** The free leg is still wide during the entry, which limits both rates. */
const MAX_ENTRY_TURN_DPS = 550;
const MAX_ENTRY_CURVE_DPS = 170;

/** Clockwise backward crossovers, a wound-up RBI edge, and a step into the circle onto LFO. */
function createBackwardEntry({ vary }: ChoreographyContext, speedMps: number): Phase[] {
    const cycle = createBackwardCycle({
        periodS: vary.byLevel([1.8, 2.4], [1.2, 1.5]),
        speedMps,
        outerPush: 0.8,
        underPush: 0.8,
        reach: 0.9,
        pushEdgeDeg: 6,
        toePushDeg: 0,
        crossLiftM: 0,
    });
    const exitPosition = extendFreeFoot(FREE_FOOT_BEHIND, 0.8);
    return [
        {
            name: 'enter the circle',
            edges: ['LBO', 'RBI'],
            durationS: 0.6,
            curveDps: -40,
            hipHeightM: 0.86,
        },
        ...cycle.slice(0, -1).map(mirrorPhase),
        {
            name: 'wind up',
            edges: ['RBI'],
            durationS: 0.7,
            curveDps: [-50, -20],
            left: {
                ...SKATING_FOOT,
                forwardM: [-0.3, -0.2],
                outM: [-0.2, 0.1],
                liftM: [0.08, 0.08],
            },
            right: SKATING_FOOT,
        },
        ...createStepForward({
            peakDps: vary.byLevel([250, 350], [350, 500]),
            openDeg: 60,
            exitPosition,
        }).map((phase, index) => ({ ...phase, edges: undefined, curveDps: 10 * index })),
    ];
}

const FORWARD_ENTRY: Phase[] = [
    {
        name: 'shift weight',
        durationS: 0.6,
        curveDps: 40,
        left: SKATING_FOOT,
        right: { outM: 0.15 },
    },
];

function drawSpinStyle(vary: Variation) {
    return {
        rotation: {
            revolutionCount: vary.byLevel([3, 4], [10, 25]),
            peakDps: vary.byLevel([380, 620], [1050, 1650]),
            initialShare: vary.byLevel([0.8, 1], [0.35, 0.55]),
        },
        speedMps: vary.byLevel([1, 1.5], [2, 3]),
        entryLeanDeg: vary.byLevel([10, 15], [20, 35]),
        extension: drawExtension(vary),
        freeLegSwing: vary.byLevel([0.2, 0.7], [0.7, 1.1]),
        kneeLiftM: vary.byLevel([0.08, 0.25], [0.15, 0.32]),
        freePitchDeg: vary.between(15, 45),
        edgeDeg: vary.between(0, 8),
        loopRadiusM: vary.byLevel([0.03, 0.09], [0.015, 0.05]),
        exitMps: vary.byLevel([0.5, 1], [1, 1.8]),
    };
}

type SpinStyle = ReturnType<typeof drawSpinStyle>;

/** The entry three-turn, which stops the skater's travel, and the spin on LBI. */
function createRotation(context: ChoreographyContext, style: SpinStyle): Phase[] {
    const { rotation, freeLegSwing, kneeLiftM, freePitchDeg, edgeDeg, loopRadiusM } = style;
    const { phase, revolutionCount } = createSpinPhase(context, rotation, ENTRY_TURN_DEG);
    const turnDps = Math.min(MAX_ENTRY_TURN_DPS, rotation.peakDps * rotation.initialShare);
    const turn: Phase = {
        name: 'turn',
        durationS: ENTRY_TURN_DEG / turnDps,
        turnDeg: ENTRY_TURN_DEG,
        speedMps: 0,
        curveDps: 0,
        leanGain: 0.4,
        hipHeightM: 0.87,
        left: { forwardM: -0.2 * loopRadiusM, outM: loopRadiusM, pitchDeg: 3, edgeDeg },
        right: {
            forwardM: -0.05,
            outM: 0.2 + 0.35 * freeLegSwing,
            liftM: 0.1 + 0.12 * freeLegSwing,
            pitchDeg: 15,
            tracking: 0,
        },
    };
    const spin: Phase = {
        ...phase,
        edges: ['LBI'],
        // The skater leaves the spin backward, wherever the rotation ends.
        travelTurnDeg: [0, wrapDegrees(360 * revolutionCount - 180), 0],
        hipHeightM: [0.94, 0.96, 0.96, 0.96, 0.9],
        right: {
            forwardM: [FREE_FOOT_IN_FRONT.forwardM * freeLegSwing * 0.7, 0.05, 0.03, 0.02, 0],
            outM: [0.1 + 0.15 * freeLegSwing, 0.09, 0.08, 0.08, 0.11],
            liftM: [kneeLiftM, kneeLiftM, 0.8 * kneeLiftM, 0.5 * kneeLiftM, 0.05],
            turnoutDeg: [25, 20, 15, 10, 0],
            pitchDeg: [10, freePitchDeg, freePitchDeg, freePitchDeg, 8],
            edgeDeg: 0,
        },
    };
    return markElement({ revolutionCount }, [turn, spin]);
}

function createEntryEdge(vary: Variation, { speedMps, entryLeanDeg, extension }: SpinStyle): Phase {
    return {
        name: 'deep entry edge',
        edges: ['LFO'],
        durationS: vary.between(0.8, 1.2),
        speedMps: 0.75 * speedMps,
        curveDps: Math.min(MAX_ENTRY_CURVE_DPS, getCurveDps(entryLeanDeg, 0.75 * speedMps)),
        hipHeightM: 0.8,
        left: { tracking: [1, 1, 0] },
        right: extendFreeFoot(FREE_FOOT_BEHIND, extension),
    };
}

function createExit(vary: Variation, { exitMps, extension }: SpinStyle): Phase[] {
    return [
        {
            name: 'push out',
            durationS: 0.55,
            speedMps: exitMps,
            curveDps: 55,
            hipHeightM: 0.86,
            left: { forwardM: 0.1, outM: 0.28, liftM: [0, 0, 0.04], pitchDeg: 0 },
            right: { ...SKATING_FOOT, liftM: [0, 0, 0], pitchDeg: [0, 0] },
        },
        {
            name: 'exit edge',
            edges: ['RBO'],
            durationS: 0.6,
            leanGain: 1,
            left: { ...extendFreeFoot(FREE_FOOT_BEHIND, extension), tracking: 1 },
            right: { tracking: 1 },
        },
        { name: 'exit edge', edges: ['RBO'], durationS: vary.between(0.3, 1), curveDps: 40 },
        { name: 'feet together', edges: ['RBO'], durationS: 0.55, left: lowerFreeFoot() },
    ];
}

export const UPRIGHT_SPIN: Choreography = {
    hasDirection: true,
    faultIds: SPIN_FAULT_IDS,
    build(context) {
        const { vary, skater } = context;
        const style = drawSpinStyle(vary);
        const isForwardEntry = vary.chance(0.6 - 0.4 * skater.skill);
        const rotation = createRotation(context, style);
        const spin = [createEntryEdge(vary, style), ...rotation, ...createExit(vary, style)];
        const approach = isForwardEntry
            ? FORWARD_ENTRY
            : createBackwardEntry(context, style.speedMps);
        return {
            entryTravel: isForwardEntry ? 'forward' : 'backward',
            entrySpeedMps: style.speedMps,
            phases: [...approach, ...spin],
        };
    },
};
