import type { ChoreographyContext } from '../choreography';
import { type FaultId, SHALLOW_EDGE_SCALE } from '../faults';
import { getCurveDps } from '../model/physics';
import type { Range } from '../random';
import type { Variation } from '../skater';

type LevelRanges = readonly [beginner: Range, advanced: Range];

/** The ranges that distinguish one jump from another. */
export interface JumpRanges {
    /** Nominal revolutions of the single, double and triple, as far as they exist. */
    revolutionCounts: readonly number[];
    /** Lean on the take-off edge. */
    edgeDeg: LevelRanges;
    /** From the end of the entry turn or step to the start of the take-off. */
    entryHoldS: Range;
    /** Rotation on the ice before the take-off of a single and of a multiple jump. */
    preRotationDeg: readonly [single: Range, multiple: Range];
}

/** Everything that varies between two attempts at a jump. */
export interface JumpStyle {
    faultId: FaultId | null;
    revolutionCount: number;
    speedMps: number;
    /** Magnitude of the turn rate on the take-off edge. */
    curveDps: number;
    entryHoldS: number;
    /** Scales the duration of the exit of the entry turn, and of the push from an edge. */
    tempo: number;
    flightS: number;
    /** The three rotations add up to `revolutionCount`. */
    preRotationDeg: number;
    flightRotationDeg: number;
    postRotationDeg: number;
    /** Scales every movement of the free leg; 1 is a full extension. */
    extension: number;
    /** From 0, with the legs apart in flight, to 1, with the ankles crossed. */
    tightness: number;
    /** Pelvis height at the bottom of the take-off and of the landing. */
    bentHipHeightM: number;
    /** Toe-down pitch of both boots in flight. */
    toePointDeg: number;
}

export const JUMP_FAULT_IDS: readonly FaultId[] = [
    'two_foot_landing',
    'step_out',
    'shallow_edge',
    'rushed_entry',
    'low_jump',
];

export const LOW_JUMP_SCALE = 0.7;
export const RUSHED_ENTRY_SCALE = 0.25;
const RUSHED_TEMPO = 0.7;

/** Fastest rotation in the air. A waltz jump is slower than a single. */
const MAX_SINGLE_DPS = 800;
const MAX_MULTIPLE_DPS = 1750;

/** Air time by nominal revolutions. More revolutions come mostly from faster rotation. */
const FLIGHT_RANGES_S: Record<number, LevelRanges> = {
    0.5: [
        [0.15, 0.28],
        [0.35, 0.5],
    ],
    1: [
        [0.2, 0.3],
        [0.35, 0.45],
    ],
    1.5: [
        [0.3, 0.38],
        [0.36, 0.5],
    ],
    2: [
        [0.35, 0.42],
        [0.35, 0.52],
    ],
    2.5: [
        [0.47, 0.52],
        [0.48, 0.58],
    ],
    3: [
        [0.5, 0.56],
        [0.5, 0.64],
    ],
};

/** Beginners jump singles, intermediate skaters up to doubles and advanced ones up to triples. */
function drawRevolutionCount(
    { skater, vary, revolutionCount }: ChoreographyContext,
    ranges: JumpRanges,
) {
    const availableCount = 1 + Math.round(2 * skater.skill);
    const drawnCount = vary.choose(ranges.revolutionCounts.slice(0, availableCount));
    const count = revolutionCount ?? drawnCount;
    if (!ranges.revolutionCounts.includes(count)) {
        throw new RangeError(
            `revolutionCount must be one of ${ranges.revolutionCounts.join(', ')}, received ${count}`,
        );
    }
    return count;
}

function drawRotations(
    vary: Variation,
    ranges: JumpRanges,
    revolutionCount: number,
    flightS: number,
) {
    const isMultiple = revolutionCount > 1;
    const preRotationDeg = vary.between(...ranges.preRotationDeg[isMultiple ? 1 : 0]);
    const postRotationDeg = isMultiple ? vary.between(25, 70) : vary.between(8, 30);
    const remainingDeg = 360 * revolutionCount - preRotationDeg - postRotationDeg;
    // A skater who cannot turn that fast does more of the rotation on the ice.
    const maxRateDps = isMultiple ? MAX_MULTIPLE_DPS : MAX_SINGLE_DPS * Math.sqrt(revolutionCount);
    const shortfallDeg = Math.max(0, remainingDeg - maxRateDps * flightS);
    return {
        preRotationDeg: preRotationDeg + shortfallDeg / 2,
        flightRotationDeg: remainingDeg - shortfallDeg,
        postRotationDeg: postRotationDeg + shortfallDeg / 2,
    };
}

export function drawJumpStyle(context: ChoreographyContext, ranges: JumpRanges): JumpStyle {
    const { vary, faultId } = context;
    const revolutionCount = drawRevolutionCount(context, ranges);
    const isMultiple = revolutionCount > 1;
    const speedMps = vary.byLevel([1.5, 2.5], [3, 5]);
    const edgeDeg = vary.byLevel(...ranges.edgeDeg);
    const flightS =
        vary.byLevel(...FLIGHT_RANGES_S[revolutionCount]) *
        (faultId === 'low_jump' ? LOW_JUMP_SCALE : 1);
    return {
        faultId,
        revolutionCount,
        speedMps,
        curveDps: getCurveDps(
            edgeDeg * (faultId === 'shallow_edge' ? SHALLOW_EDGE_SCALE : 1),
            speedMps,
        ),
        entryHoldS:
            vary.between(...ranges.entryHoldS) *
            (faultId === 'rushed_entry' ? RUSHED_ENTRY_SCALE : 1),
        tempo: faultId === 'rushed_entry' ? RUSHED_TEMPO : 1,
        flightS,
        ...drawRotations(vary, ranges, revolutionCount, flightS),
        extension: vary.byLevel([0.3, 0.8], [0.7, 1.15]),
        tightness: isMultiple ? vary.between(0.7, 1) : vary.between(0, 0.4),
        bentHipHeightM: vary.byLevel([0.8, 0.88], [0.72, 0.82]),
        toePointDeg: vary.byLevel([8, 25], [18, 40]),
    };
}
