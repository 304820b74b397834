import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { getOscillation } from '../../signals/skating-measures';
import { getChange, getMaxAbsolute, getMean } from '../../signals/statistics';
import type { Candidate, Detector } from '../element-family';
import { getLiftBalance } from '../free-foot';
import { describeRotation, getHeadingChangeDeg } from '../rotation';

/** A held edge changes slowly, so it is judged in blocks of this length. */
const BLOCK_MS = 5 * SLOW_STEP_MS;
/** Below the widest curve of a beginner, even at the low point of an uneven one. */
const MIN_RATE_DPS = 8;
/** Above the tightest held edge, on average and at its peaks; a pivot circles faster. */
const MAX_MEAN_RATE_DPS = 88;
const MAX_RATE_DPS = 125;
/** A larger change from one block to the next is a push or a step. */
const MAX_RATE_CHANGE_DPS = 35;
/** A block needs a hint of a free foot, and the whole hold needs more than a hint. */
const MIN_BLOCK_LIFT_EVIDENCE = 0.15;
const MIN_HOLD_LIFT_EVIDENCE = 0.4;
const STEPPING_OSCILLATION_DPS = 35;
/** The foot is off the ice for about this long at each end before its lift shows. */
const UNSEEN_LIFT_MS = 200;
const MIN_HOLD_MS = 2000;
/** The glide of a stroke can last as long, but is shorter than this and curves less. */
const MAX_STROKE_GLIDE_MS = 2400;
const MAX_STROKE_CURVE_DEG = 70;
/** In stroking, the gliding boot has pushed within the first time or pushes within the second. */
const PUSH_BEFORE_MS = 2000;
const PUSH_AFTER_MS = 800;
const MIN_PUSH_RATE_DPS = 60;
/** An edge whose curve goes on turns less than this within `PUSH_AFTER_MS`. */
const MIN_TURN_DEG = 80;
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
    const ratesDps = boots.map((boot) => getMean(boot.yawRateDps, startMs, endMs));
    if (!ratesDps.some(isCurving)) return null;
    const liftBalance = boots.length === 2 ? getLiftBalance(signals, startMs, endMs) : 1;
    if (Math.abs(liftBalance) < MIN_BLOCK_LIFT_EVIDENCE) return null;
    const index = liftBalance > 0 ? 0 : 1;
    const rateDps = ratesDps[index];
    return isCurving(rateDps) ? { boot: boots[index], startMs, endMs, rateDps } : null;
}

function continuesHold(hold: Hold, block: Hold): boolean {
    return (
        block.boot === hold.boot &&
        block.rateDps * hold.rateDps > 0 &&
        Math.abs(block.rateDps - hold.rateDps) <= MAX_RATE_CHANGE_DPS &&
        block.endMs - hold.startMs <= MAX_HOLD_MS
    );
}

function isStrokeGlide({ boot, startMs, endMs }: Hold): boolean {
    if (endMs - startMs >= MAX_STROKE_GLIDE_MS) return false;
    if (Math.abs(getChange(boot.headingDeg, startMs, endMs)) >= MAX_STROKE_CURVE_DEG) return false;
    const beforeDps = getMaxAbsolute(boot.yawRateDps, startMs - PUSH_BEFORE_MS, startMs);
    const afterDps = getMaxAbsolute(boot.yawRateDps, endMs, endMs + PUSH_AFTER_MS);
    return Math.max(beforeDps, afterDps) > MIN_PUSH_RATE_DPS;
}

/** One sensor cannot see the other foot, only that its own boot takes no steps. */
function isOnOneFoot(signals: MotionSignals, { boot, startMs, endMs }: Hold): boolean {
    if (signals.boots.length === 2) {
        return Math.abs(getLiftBalance(signals, startMs, endMs)) >= MIN_HOLD_LIFT_EVIDENCE;
    }
    return [boot.rollRateDps, boot.pitchRateDps].every(
        (rate) => getOscillation(rate, startMs, endMs) < STEPPING_OSCILLATION_DPS,
    );
}

function leadsIntoTurn(signals: MotionSignals, { endMs }: Hold): boolean {
    return Math.abs(getHeadingChangeDeg(signals, endMs, endMs + PUSH_AFTER_MS)) > MIN_TURN_DEG;
}

function createCandidate(signals: MotionSignals, hold: Hold): Candidate | null {
    if (!isOnOneFoot(signals, hold) || leadsIntoTurn(signals, hold)) return null;
    const meanRateDps = getMean(hold.boot.yawRateDps, hold.startMs, hold.endMs);
    if (Math.abs(meanRateDps) > MAX_MEAN_RATE_DPS || isStrokeGlide(hold)) return null;
    return {
        startMs: hold.startMs - UNSEEN_LIFT_MS,
        endMs: hold.endMs + UNSEEN_LIFT_MS,
        coreStartMs: hold.startMs,
        coreEndMs: hold.endMs,
        ...describeRotation(meanRateDps),
    };
}

/** Finds a steady curve on one foot. It works below the segment rule's thresholds. */
export function createGlideDetector(
    signals: MotionSignals,
    onCandidate: (candidate: Candidate) => void,
): Detector {
    let hold: Hold | null = null;
    /** Waits for `PUSH_AFTER_MS`, which shows whether it was part of a stroke. */
    let endedHold: Hold | null = null;
    let blockEndMs = signals.endMs + BLOCK_MS;

    function reportEndedHold(): void {
        const candidate = endedHold && createCandidate(signals, endedHold);
        endedHold = null;
        if (candidate) onCandidate(candidate);
    }

    function endHold(): void {
        if (hold && hold.endMs - hold.startMs + 2 * UNSEEN_LIFT_MS >= MIN_HOLD_MS) endedHold = hold;
        hold = null;
    }

    function update(): void {
        const nowMs = signals.endMs;
        if (nowMs < blockEndMs) return;
        blockEndMs = nowMs + BLOCK_MS;
        if (endedHold && nowMs - endedHold.endMs >= PUSH_AFTER_MS) reportEndedHold();
        const block = readBlock(signals, nowMs - BLOCK_MS, nowMs);
        if (hold && block && continuesHold(hold, block)) {
            hold.endMs = nowMs;
            hold.rateDps = block.rateDps;
        } else {
            endHold();
            hold = block;
        }
    }

    function finish(): void {
        reportEndedHold();
        endHold();
        reportEndedHold();
    }

    return { update, finish, getPendingStartMs: () => (endedHold ?? hold)?.startMs ?? null };
}
