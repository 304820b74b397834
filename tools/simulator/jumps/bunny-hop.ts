import type { Choreography, ChoreographyContext, Movement } from '../choreography';
import { markElement, type Phase } from '../model/phase';
import { SKATING_FOOT } from '../techniques/foot-positions';
import { FORWARD_PUSH } from './entries';
import { LOW_JUMP_SCALE, RUSHED_ENTRY_SCALE } from './jump-style';
import { chainLeg, getFreeLeg } from './leg-positions';

/** Under 0.1 s a hop cannot be told from a step, so `low_jump` stops there. */
const MIN_FLIGHT_S = 0.1;

function buildTakeoff({ vary, faultId }: ChoreographyContext, extension: number): Phase[] {
    const holdS = vary.between(0.55, 1) * (faultId === 'rushed_entry' ? RUSHED_ENTRY_SCALE : 1);
    const bentHipHeightM = vary.byLevel([0.83, 0.89], [0.76, 0.84]);
    return [
        { name: 'takeoff_edge', durationS: 0.2 * holdS, edges: ['LF'] },
        {
            name: 'knee_bend',
            durationS: 0.8 * holdS,
            edges: ['LF'],
            hipHeightM: bentHipHeightM,
            right: getFreeLeg('behind', 0.75 * extension),
        },
        {
            name: 'takeoff',
            durationS: vary.between(0.28, 0.4),
            edges: ['LF'],
            hipHeightM: [bentHipHeightM, 0.99],
            left: {
                tracking: 0,
                forwardM: -0.12,
                pitchDeg: [0, 0, vary.byLevel([8, 20], [15, 28])],
            },
            right: chainLeg(getFreeLeg('passing', 1), getFreeLeg('march', extension)),
        },
    ];
}

/** The right toe pick lands first and pushes, and the left blade takes over the glide. */
function buildHop({ vary, faultId }: ChoreographyContext, extension: number): Phase[] {
    const flightS = vary.byLevel([0.11, 0.2], [0.25, 0.35]);
    const pickPitchDeg = vary.between(20, 38);
    const pick = { ...SKATING_FOOT, forwardM: 0.16, outM: 0.09, pitchDeg: pickPitchDeg };
    const raised = {
        ...getFreeLeg('trailing', 0.75 * extension),
        outM: 0.08,
        turnoutDeg: 0,
        edgeDeg: 0,
    };
    return [
        {
            name: 'flight',
            durationS: Math.max(
                MIN_FLIGHT_S,
                flightS * (faultId === 'low_jump' ? LOW_JUMP_SCALE : 1),
            ),
            isAirborne: true,
            edges: [],
            hipHeightM: 0.97,
            left: { ...raised, pitchDeg: vary.byLevel([15, 30], [25, 40]) },
            right: { ...chainLeg(getFreeLeg('march', 0.85 * extension), pick), tracking: 0 },
        },
        {
            name: 'toe_pick',
            durationS: vary.between(0.12, 0.28),
            edges: [],
            hipHeightM: 0.88,
            left: chainLeg(
                { ...raised, forwardM: -0.05, liftM: 0.6 * raised.liftM },
                { ...SKATING_FOOT, forwardM: 0.06 },
            ),
            right: { forwardM: -0.25, pitchDeg: pickPitchDeg + 10, anchor: [0.8, 0.8, 0.8, 0.4] },
        },
    ];
}

/** With `two_foot_landing`, the right blade drops flat instead of pushing off. */
function buildExit({ faultId }: ChoreographyContext, extension: number): Phase[] {
    const isTwoFooted = faultId === 'two_foot_landing';
    const rightLeg = isTwoFooted
        ? { ...SKATING_FOOT, outM: 0.2 }
        : getFreeLeg('trailing', extension);
    const edges: Phase['edges'] = isTwoFooted ? ['LF', 'RF'] : ['LF'];
    return [
        {
            name: 'glide',
            durationS: isTwoFooted ? 0.2 : 0.35,
            edges,
            hipHeightM: 0.85,
            left: { ...SKATING_FOOT, tracking: 1 },
            right: { ...rightLeg, anchor: [0, 0, 0, 0], tracking: 1 },
        },
        { name: 'glide', durationS: 0.8, edges, hipHeightM: 0.9 },
    ];
}

function buildBunnyHop(context: ChoreographyContext): Movement {
    const { vary } = context;
    const extension = vary.byLevel([0.4, 0.8], [0.7, 1.1]);
    return {
        entryTravel: 'forward',
        entrySpeedMps: vary.byLevel([1, 2], [3, 4]),
        phases: [
            ...FORWARD_PUSH.build({ extension, curveDps: 0, tempo: 1 }, vary),
            ...markElement({ revolutionCount: 0 }, [
                ...buildTakeoff(context, extension),
                ...buildHop(context, extension),
                ...buildExit(context, extension),
            ]),
        ],
    };
}

export const BUNNY_HOP: Choreography = {
    hasDirection: false,
    faultIds: ['two_foot_landing', 'rushed_entry', 'low_jump'],
    build: buildBunnyHop,
};
