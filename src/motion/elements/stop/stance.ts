import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { getOutwardSign } from '../../signals/outward-sign';
import { SLOW_STEP_MS } from '../../signals/signal';
import { getChange, getValueAt } from '../../signals/statistics';
import { getTurnedBoots, type TurnedBoot } from './braking';

/** A beginner's snowplow opens at 30 °/s at its fastest, so it can take this long. */
const MAX_PLOW_TURN_MS = 2200;
/** A quarter turn that takes longer is a curve of the path. */
const MAX_QUARTER_TURN_MS = 1600;
/** The snowplow starts at 20°, and the T-stop and the hockey stop at 70°. */
const MIN_TOE_IN_DEG = 13;
const MIN_QUARTER_TURN_DEG = 54;
const MAX_QUARTER_TURN_DEG = 135;
/** A quarter turn that follows this much turning the other way is the last curve of a slalom. */
const MAX_COUNTER_TURN_DEG = 22;
const COUNTER_TURN_WINDOW_MS = 500;

/** A boot's turn starts where its rate falls below this, or below a share of its peak. */
const MIN_TURN_RATE_DPS = 6;
const MIN_SHARE_OF_PEAK_RATE = 0.15;
const RATE_WINDOW_MS = 120;
/** One boot can finish turning this long before the other. */
const MAX_LAG_MS = 400;
const MOVING_RATE_DPS = 20;

/** `wedge` is the snowplow's toe-in, and `across` the quarter turn of a T-stop or hockey stop. */
type Shape = 'wedge' | 'across';

/** How the boots turned before they came to hold their heading. */
export interface Stance {
    shape: Shape;
    turnStartMs: number;
    holdStartMs: number;
    boots: TurnedBoot[];
    /** The boot that turned furthest. */
    leading: TurnedBoot;
    /** Only a hockey stop turns a toe inward across the path. */
    isSideways: boolean;
}

type Turn = Omit<Stance, 'shape' | 'isSideways'>;

function findTurnStartMs(boot: BootSignals, endMs: number): number {
    const isMoving = (timeMs: number) =>
        Math.abs(getValueAt(boot.yawRateDps, timeMs)) > MOVING_RATE_DPS;
    let timeMs = endMs;
    while (timeMs > endMs - MAX_LAG_MS && !isMoving(timeMs)) timeMs -= SLOW_STEP_MS;
    const sign = Math.sign(getValueAt(boot.yawRateDps, timeMs));
    let peakRateDps = 0;
    for (; timeMs > endMs - MAX_PLOW_TURN_MS; timeMs -= SLOW_STEP_MS) {
        const changeDeg = getChange(boot.headingDeg, timeMs - RATE_WINDOW_MS, timeMs);
        const rateDps = (1000 * sign * changeDeg) / RATE_WINDOW_MS;
        peakRateDps = Math.max(peakRateDps, rateDps);
        if (rateDps < Math.max(MIN_TURN_RATE_DPS, MIN_SHARE_OF_PEAK_RATE * peakRateDps)) break;
    }
    return timeMs - SLOW_STEP_MS;
}

function isQuarterTurn({ turnStartMs, holdStartMs, leading }: Turn): boolean {
    const priorStartMs = turnStartMs - COUNTER_TURN_WINDOW_MS;
    const priorTurnDeg = getChange(leading.boot.headingDeg, priorStartMs, turnStartMs);
    return (
        Math.abs(leading.turnDeg) < MAX_QUARTER_TURN_DEG &&
        holdStartMs - turnStartMs < MAX_QUARTER_TURN_MS &&
        -Math.sign(leading.turnDeg) * priorTurnDeg < MAX_COUNTER_TURN_DEG
    );
}

function getToeInDeg(signals: MotionSignals, { boot, turnDeg }: TurnedBoot): number {
    return -getOutwardSign(signals, boot) * turnDeg;
}

function classifyShape(signals: MotionSignals, turn: Turn): Shape | null {
    const { boots, leading } = turn;
    if (Math.abs(leading.turnDeg) > MIN_QUARTER_TURN_DEG) {
        return isQuarterTurn(turn) ? 'across' : null;
    }
    const wedgeDeg = boots.reduce((sum, boot) => sum + getToeInDeg(signals, boot), 0);
    return Math.min(wedgeDeg, getToeInDeg(signals, leading)) > MIN_TOE_IN_DEG ? 'wedge' : null;
}

/** The stance that the boots have held since `holdStartMs`, or null if no stop has it. */
export function findStance(signals: MotionSignals, holdStartMs: number): Stance | null {
    const turns = signals.boots.map((boot) => {
        const startMs = findTurnStartMs(boot, holdStartMs);
        return { startMs, sizeDeg: Math.abs(getChange(boot.headingDeg, startMs, holdStartMs)) };
    });
    const leadingIndex = turns.length === 2 && turns[1].sizeDeg > turns[0].sizeDeg ? 1 : 0;
    const turnStartMs = turns[leadingIndex].startMs;
    const boots = getTurnedBoots(signals, { startMs: turnStartMs, endMs: signals.endMs });
    const turn = { turnStartMs, holdStartMs, boots, leading: boots[leadingIndex] };
    const shape = classifyShape(signals, turn);
    if (shape === null) return null;
    const isSideways = boots.some((boot) => getToeInDeg(signals, boot) > MIN_QUARTER_TURN_DEG);
    return { ...turn, shape, isSideways };
}
