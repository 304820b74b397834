import type { Choreography } from '../choreography';
import { markElement } from '../model/phase';
import { BUNNY_HOP } from './bunny-hop';
import { buildForwardTakeoff, buildLoopTakeoff, buildSalchowTakeoff } from './edge-takeoffs';
import {
    BACKWARD_GLIDE,
    BACKWARD_STEP,
    CHANGE_OF_CURVE,
    type Entry,
    FORWARD_PUSH,
    INSIDE_THREE_TURN,
    MOHAWK,
    OUTSIDE_THREE_TURN,
    STEP_FORWARD,
    THREE_TURN_AND_STEP,
} from './entries';
import { buildFlight } from './flight';
import { drawJumpStyle, JUMP_FAULT_IDS, type JumpRanges } from './jump-style';
import { buildLanding } from './landing';
import { buildFlipTakeoff, buildLutzTakeoff, buildToeLoopTakeoff } from './pick-takeoffs';
import type { Takeoff } from './takeoff-phases';

interface RotatingJump extends JumpRanges {
    /** The textbook entry comes first. */
    entries: Entry[];
    /** Replaces `entries` where a glide has no step from which the take-off could be rushed. */
    rushedEntries?: Entry[];
    buildTakeoff: Takeoff;
}

/** Every rotating jump is an entry, its own take-off, a flight and a landing on RBO. */
function defineJump(jump: RotatingJump): Choreography {
    return {
        hasDirection: true,
        faultIds: JUMP_FAULT_IDS,
        build(context) {
            const { vary } = context;
            const style = drawJumpStyle(context, jump);
            const rushedEntries =
                context.faultId === 'rushed_entry' ? jump.rushedEntries : undefined;
            const entry = vary.choose(rushedEntries ?? jump.entries);
            const takeoff = jump.buildTakeoff(style, vary);
            const flight = buildFlight(style, vary, takeoff[takeoff.length - 1]);
            const landing = buildLanding(style, vary);
            const mark = { revolutionCount: style.revolutionCount, variant: entry.name };
            return {
                entryTravel: entry.travel,
                entrySpeedMps: style.speedMps,
                phases: [
                    ...entry.build(style, vary),
                    ...markElement(mark, [...takeoff, flight, ...landing]),
                ],
            };
        },
    };
}

const FORWARD_TAKEOFF = {
    buildTakeoff: buildForwardTakeoff,
    edgeDeg: [
        [5, 10],
        [13, 25],
    ],
    entryHoldS: [0.45, 0.95],
    preRotationDeg: [
        [20, 60],
        [45, 120],
    ],
} as const;

const BACKWARD_TAKEOFF = {
    revolutionCounts: [1, 2, 3],
    preRotationDeg: [
        [70, 150],
        [120, 200],
    ],
} as const;

export const JUMP_CHOREOGRAPHIES = {
    bunny_hop: BUNNY_HOP,
    waltz_jump: defineJump({
        ...FORWARD_TAKEOFF,
        revolutionCounts: [0.5],
        entries: [FORWARD_PUSH, STEP_FORWARD],
    }),
    axel: defineJump({
        ...FORWARD_TAKEOFF,
        revolutionCounts: [1.5, 2.5],
        entries: [STEP_FORWARD, FORWARD_PUSH],
    }),
    salchow: defineJump({
        ...BACKWARD_TAKEOFF,
        entries: [OUTSIDE_THREE_TURN, MOHAWK],
        buildTakeoff: buildSalchowTakeoff,
        edgeDeg: [
            [8, 15],
            [14, 28],
        ],
        entryHoldS: [0.35, 0.8],
    }),
    toe_loop: defineJump({
        ...BACKWARD_TAKEOFF,
        entries: [INSIDE_THREE_TURN, THREE_TURN_AND_STEP, BACKWARD_GLIDE],
        buildTakeoff: buildToeLoopTakeoff,
        edgeDeg: [
            [5, 12],
            [8, 22],
        ],
        entryHoldS: [0.3, 0.58],
    }),
    loop: defineJump({
        ...BACKWARD_TAKEOFF,
        entries: [BACKWARD_GLIDE, BACKWARD_STEP, INSIDE_THREE_TURN],
        rushedEntries: [BACKWARD_STEP, BACKWARD_STEP, INSIDE_THREE_TURN],
        buildTakeoff: buildLoopTakeoff,
        edgeDeg: [
            [6, 13],
            [10, 25],
        ],
        entryHoldS: [0.45, 0.85],
    }),
    flip: defineJump({
        ...BACKWARD_TAKEOFF,
        entries: [OUTSIDE_THREE_TURN, MOHAWK],
        buildTakeoff: buildFlipTakeoff,
        edgeDeg: [
            [4, 9],
            [5, 16],
        ],
        entryHoldS: [0.3, 0.75],
    }),
    lutz: defineJump({
        ...BACKWARD_TAKEOFF,
        entries: [BACKWARD_GLIDE, CHANGE_OF_CURVE],
        buildTakeoff: buildLutzTakeoff,
        edgeDeg: [
            [4, 10],
            [6, 20],
        ],
        entryHoldS: [0.4, 2],
    }),
};
