import type { MotionSignals } from '../../signals/motion-signals';
import type { Candidate, Detector } from '../element-family';
import {
    describeRotation,
    getHeadingChangeDeg,
    getLatestYawRateDps,
    getMeanYawRateDps,
} from '../rotation';

/** Above the tightest curve that a skater holds, and half of the slowest sustained spin. */
const SPINNING_RATE_DPS = 110;
/** A dip shorter than this is a wobble, not the end. */
const END_AFTER_MS = 240;
/** A little under two revolutions, the fewest that count as a spin. */
const MIN_ROTATION_DEG = 560;
/** A jump turns as far, but in less time. */
const MIN_DURATION_MS = 1400;
/** A skater cannot spin for longer than the signals remember. */
const MAX_DURATION_MS = 35_000;
const ENTRY_MS = 300;
/** The entry edge turns at less than this share of the spin's mean rate, and never faster than this. */
const ENTRY_RATE_SHARE = 0.45;
const MAX_ENTRY_RATE_DPS = 220;
const ENTRY_STEP_MS = 80;

/** Skips the entry edge, which before a fast spin curves faster than a slow spin turns. */
function findSpinStartMs(signals: MotionSignals, startMs: number, endMs: number): number {
    const meanRateDps = Math.abs(getMeanYawRateDps(signals, startMs, endMs));
    const entryRateDps = Math.min(MAX_ENTRY_RATE_DPS, ENTRY_RATE_SHARE * meanRateDps);
    let timeMs = startMs;
    while (Math.abs(getMeanYawRateDps(signals, timeMs, timeMs + ENTRY_STEP_MS)) < entryRateDps) {
        timeMs += ENTRY_STEP_MS;
    }
    return timeMs;
}

/** Finds unbroken rotation in one direction. */
export function createSpinDetector(
    signals: MotionSignals,
    onCandidate: (candidate: Candidate) => void,
): Detector {
    let startMs: number | null = null;
    let lastSpinningMs = 0;
    let sign = 1;

    function finish(): void {
        if (startMs === null) return;
        const rotationStartMs = startMs;
        const coreEndMs = lastSpinningMs;
        startMs = null;
        if (coreEndMs - rotationStartMs < MIN_DURATION_MS) return;
        if (sign * getHeadingChangeDeg(signals, rotationStartMs, coreEndMs) < MIN_ROTATION_DEG)
            return;
        const coreStartMs = findSpinStartMs(signals, rotationStartMs, coreEndMs);
        onCandidate({
            startMs: coreStartMs - ENTRY_MS,
            endMs: coreEndMs + END_AFTER_MS,
            coreStartMs,
            coreEndMs,
            ...describeRotation(sign),
        });
    }

    function update(): void {
        const rateDps = getLatestYawRateDps(signals);
        if (startMs === null) {
            if (rateDps < SPINNING_RATE_DPS && rateDps > -SPINNING_RATE_DPS) return;
            startMs = signals.endMs;
            sign = Math.sign(rateDps);
        }
        const nowMs = signals.endMs;
        if (sign * rateDps >= SPINNING_RATE_DPS) lastSpinningMs = nowMs;
        if (nowMs - lastSpinningMs >= END_AFTER_MS || nowMs - startMs >= MAX_DURATION_MS) finish();
    }

    return { update, finish, getPendingStartMs: () => startMs };
}
