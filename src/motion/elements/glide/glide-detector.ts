import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { getChange, getMean } from '../../signals/statistics';
import type { Candidate, Detector } from '../element-family';
import { getLiftBalance } from '../free-foot';
import { describeRotation } from '../rotation';

/** A held edge changes slowly, so it is judged in blocks of this length. */
const BLOCK_MS = 5 * SLOW_STEP_MS;
/** Below the widest curve of a beginner, even at the low point of an uneven one. */
const MIN_RATE_DPS = 8;
/** Above the tightest held edge; a faster boot is pushing, turning or spinning. */
const MAX_RATE_DPS = 125;
/** A larger change from one block to the next is a push or a step. */
const MAX_RATE_CHANGE_DPS = 35;
const MIN_LIFT_EVIDENCE = 0.5;
/** Two seconds, less the blocks in which the foot lifts and returns. */
const MIN_HOLD_MS = 1800;
/** The glide of a stroke can last about as long, but is shorter than this and curves less. */
const MAX_STROKE_GLIDE_MS = 2200;
const MAX_STROKE_CURVE_DEG = 48;
/** Longer holds are reported in parts, because the signals do not remember more. */
const MAX_HOLD_MS = 30_000;

interface Hold {
    boot: BootSignals;
    startMs: number;
    endMs: number;
    rateDps: number;
}

function isCurving(rateDps: number): boolean {
    const speedDps = Math.abs(rateDps);
    return speedDps >= MIN_RATE_DPS && speedDps <= MAX_RATE_DPS;
}

/** The skating boot and its yaw rate if the block is a curve on one foot, as far as can be seen. */
function readBlock(signals: MotionSignals, startMs: number, endMs: number): Hold | null {
    const { boots } = signals;
    const liftBalance = boots.length === 2 ? getLiftBalance(signals, startMs, endMs) : 1;
    if (Math.abs(liftBalance) < MIN_LIFT_EVIDENCE) return null;
    const boot = boots[liftBalance > 0 ? 0 : 1];
    const rateDps = getMean(boot.yawRateDps, startMs, endMs);
    return isCurving(rateDps) ? { boot, startMs, endMs, rateDps } : null;
}

function continuesHold(hold: Hold, block: Hold): boolean {
    return (
        block.boot === hold.boot &&
        block.rateDps * hold.rateDps > 0 &&
        Math.abs(block.rateDps - hold.rateDps) <= MAX_RATE_CHANGE_DPS &&
        block.endMs - hold.startMs <= MAX_HOLD_MS
    );
}

/** Finds a steady curve on one foot. It works below the segment rule's thresholds. */
export function createGlideDetector(
    signals: MotionSignals,
    onCandidate: (candidate: Candidate) => void,
): Detector {
    let hold: Hold | null = null;
    let blockEndMs = signals.endMs + BLOCK_MS;

    function finish(): void {
        if (!hold) return;
        const { boot, startMs, endMs, rateDps } = hold;
        hold = null;
        if (endMs - startMs < MIN_HOLD_MS) return;
        const curveDeg = Math.abs(getChange(boot.headingDeg, startMs, endMs));
        if (endMs - startMs < MAX_STROKE_GLIDE_MS && curveDeg < MAX_STROKE_CURVE_DEG) return;
        const span = { startMs, endMs, coreStartMs: startMs, coreEndMs: endMs };
        onCandidate({ ...span, ...describeRotation(rateDps) });
    }

    function update(): void {
        const nowMs = signals.endMs;
        if (nowMs < blockEndMs) return;
        blockEndMs = nowMs + BLOCK_MS;
        const block = readBlock(signals, nowMs - BLOCK_MS, nowMs);
        if (hold && block && continuesHold(hold, block)) {
            hold.endMs = nowMs;
            hold.rateDps = block.rateDps;
            return;
        }
        finish();
        hold = block;
    }

    return { update, finish, getPendingStartMs: () => hold?.startMs ?? null };
}
