import type { ChoreographyContext } from '../choreography';
import { type FaultId, SHALLOW_EDGE_SCALE } from '../faults';
import { markElement, type Phase } from '../model/phase';

const FULL_SET_REPETITION_COUNT = 8;
const MIN_SET_REPETITION_COUNT = 4;
const WEAK_LEG_SCALE = 0.55;
const WEAK_PUSH_SCALE = 0.6;
/** Relative change of the period with the `uneven_rhythm` fault. */
const UNEVEN_PERIOD_SHARE = 0.27;
/** Short and long repetitions, in an order that no left-right asymmetry would produce. */
const UNEVEN_PERIOD_SIGNS = [1, -1, -1, 1, -1, 1, 1, -1];
const TOE_PUSH_PITCH_DEG = 25;

export const SET_FAULT_IDS: readonly FaultId[] = [
    'weak_leg',
    'shallow_edge',
    'uneven_rhythm',
    'weak_push',
];

/** What every repeating technique varies. A scale is 1 for a typical, fault-free attempt. */
interface SetStyle {
    /** One entry per repetition. */
    periodScales: number[];
    swingScales: { left: number; right: number };
    edgeScale: number;
    toePushDeg: number;
}

export function drawSetStyle({ vary, faultId, repetitionCount }: ChoreographyContext): SetStyle {
    const drawnCount = vary.choose([8, 8, 8, 4, 5, 6, 7, 8, 9, 10, 12, 13]);
    const periodJitter = vary.byLevel([0.03, 0.1], [0.01, 0.04]);
    const asymmetry = vary.byLevel([-0.1, 0.1], [-0.04, 0.04]);
    const swingScale = faultId === 'weak_push' ? WEAK_PUSH_SCALE : 1;
    const unevenShare = faultId === 'uneven_rhythm' ? UNEVEN_PERIOD_SHARE : 0;
    return {
        periodScales: Array.from(
            { length: repetitionCount ?? drawnCount },
            (_, index) =>
                vary.between(1 - periodJitter, 1 + periodJitter) +
                unevenShare * UNEVEN_PERIOD_SIGNS[index % UNEVEN_PERIOD_SIGNS.length],
        ),
        swingScales: {
            left: swingScale * (1 - asymmetry) * (faultId === 'weak_leg' ? WEAK_LEG_SCALE : 1),
            right: swingScale * (1 + asymmetry),
        },
        edgeScale: faultId === 'shallow_edge' ? SHALLOW_EDGE_SCALE : 1,
        toePushDeg: faultId === 'toe_push' ? TOE_PUSH_PITCH_DEG : 0,
    };
}

/** Marks each 8 repetitions, and a remainder of 4 or more, as one attempt. */
export function markSets(repetitions: Phase[][]): Phase[] {
    const phases: Phase[] = [];
    for (let index = 0; index < repetitions.length; index += FULL_SET_REPETITION_COUNT) {
        const set = repetitions.slice(index, index + FULL_SET_REPETITION_COUNT);
        const isAttempt = set.length >= MIN_SET_REPETITION_COUNT;
        phases.push(
            ...(isAttempt ? markElement({ repetitionCount: set.length }, set.flat()) : set.flat()),
        );
    }
    return phases;
}
