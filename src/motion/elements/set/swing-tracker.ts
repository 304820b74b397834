import type { BootSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS } from '../../signals/signal';
import { getLatest } from '../../signals/statistics';

/**
 * The path's heading is the boot's mean heading over this many steps (0.68 s) either side. A
 * centered mean follows a circle without lag, and still leaves a 3 s swizzle a third of its size.
 */
const HALF_WINDOW_STEP_COUNT = 17;
const WINDOW_STEP_COUNT = 2 * HALF_WINDOW_STEP_COUNT + 1;
const DELAY_MS = HALF_WINDOW_STEP_COUNT * SLOW_STEP_MS;

/** The toe counts as out or in beyond this angle to the path; a beginner's slalom reaches 4°. */
const MIN_THRESHOLD_DEG = 2;
/** The threshold rises to this share of recent angles, so that a large swing's ripple is ignored. */
const THRESHOLD_SHARE = 0.3;
const THRESHOLD_DECAY_PER_STEP = Math.exp(-SLOW_STEP_MS / 1500);
/** A toe that takes longer from its apex to pointing in has paused between two movements. */
const MAX_RETURN_MS = 2000;

/** A turn of one boot's toe from outward to inward, relative to the path. */
export interface Swing {
    /** When the toe points furthest out. */
    apexMs: number;
    /** When the toe passes the path's heading: the sharpest instant of the swing. */
    beatMs: number;
    /** When the toe points furthest in. */
    endMs: number;
    amplitudeDeg: number;
}

/** Returns a function that reads one step and gives the boot's angle to the path `DELAY_MS` ago. */
function createPathAngleReader(boot: BootSignals): () => number {
    const headingsDeg = new Float64Array(WINDOW_STEP_COUNT);
    let headingSumDeg = 0;
    let stepCount = 0;

    return () => {
        const headingDeg = getLatest(boot.headingDeg);
        if (stepCount === 0) {
            headingsDeg.fill(headingDeg);
            headingSumDeg = headingDeg * WINDOW_STEP_COUNT;
        }
        const index = stepCount++ % WINDOW_STEP_COUNT;
        headingSumDeg += headingDeg - headingsDeg[index];
        headingsDeg[index] = headingDeg;
        const centerDeg = headingsDeg[(index + HALF_WINDOW_STEP_COUNT + 1) % WINDOW_STEP_COUNT];
        return centerDeg - headingSumDeg / WINDOW_STEP_COUNT;
    };
}

/**
 * Every set turns each boot out and in once a cycle. Returns a function to call at every step.
 * `outwardSign` is the sign of a yaw that turns the toe out: 1 for the left boot.
 */
export function createSwingTracker(
    boot: BootSignals,
    outwardSign: number,
    onSwing: (swing: Swing) => void,
): (nowMs: number) => void {
    const readPathAngleDeg = createPathAngleReader(boot);
    let phase: 'toeIn' | 'toeOut' | 'returning' = 'toeIn';
    let previousDeg = 0;
    let thresholdDeg = MIN_THRESHOLD_DEG;
    let apexDeg = 0;
    let apexMs = 0;
    let beatMs = 0;

    function followToeOut(angleDeg: number, timeMs: number): void {
        if (angleDeg > thresholdDeg && angleDeg >= previousDeg) {
            apexDeg = angleDeg;
            apexMs = timeMs;
        } else if (previousDeg > 0 && angleDeg <= 0) {
            beatMs = timeMs - (SLOW_STEP_MS * angleDeg) / (angleDeg - previousDeg);
        }
        if (angleDeg < -thresholdDeg) {
            phase = timeMs - apexMs < MAX_RETURN_MS ? 'returning' : 'toeIn';
        }
    }

    return (nowMs) => {
        const angleDeg = outwardSign * readPathAngleDeg();
        const timeMs = nowMs - DELAY_MS;
        if (phase === 'toeIn' && angleDeg > thresholdDeg) {
            phase = 'toeOut';
            apexDeg = angleDeg;
            apexMs = timeMs;
        } else if (phase === 'toeOut') {
            followToeOut(angleDeg, timeMs);
        } else if (phase === 'returning' && angleDeg > previousDeg) {
            phase = 'toeIn';
            onSwing({ apexMs, beatMs, endMs: timeMs, amplitudeDeg: apexDeg - previousDeg });
        }
        thresholdDeg = Math.max(
            MIN_THRESHOLD_DEG,
            THRESHOLD_SHARE * (angleDeg < 0 ? -angleDeg : angleDeg),
            THRESHOLD_DECAY_PER_STEP * thresholdDeg,
        );
        previousDeg = angleDeg;
    };
}
