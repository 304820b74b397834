import type { BootSignals } from '../../signals/motion-signals';
import type { TimeRange } from '../../signals/signal';
import { getMax, getMean, getMin } from '../../signals/statistics';
import { GRAVITY_MPS2 } from '../../units';
import { MAX_REST_VIBRATION_G, REST_MS } from './skid';

/** Between coasting, at 0.025 g or less, and the gentlest stop, at 0.05 g. */
const MIN_BRAKING_G = 0.038;
/** The quickest T-stop takes 1 s, and the slowest under 6 s. */
const MIN_SKID_MS = 800;
const MAX_SKID_MS = 6000;
/** A T-stop starts from 1.5 m/s or more, and the last step of a walk from less than this. */
const MIN_SPEED_LOSS_MPS = 0.9;
const ONSET_STEP_MS = 200;
/** A boot that tips forward or back moves gravity along its blade, which reads as braking. */
const MAX_PITCH_DEG = 4;
const MAX_PITCH_CHANGE_DEG = 2;
/** A gliding blade vibrates at least this many times as much as one at rest. */
const MIN_VIBRATION_FACTOR = 1.6;

function hasComeToRest(boot: BootSignals, endMs: number, nowMs: number): boolean {
    const startMs = endMs - MIN_SKID_MS;
    const restVibrationG = getMean(boot.vibrationG, endMs, nowMs);
    if (restVibrationG > MAX_REST_VIBRATION_G) return false;
    const restPitchDeg = getMean(boot.pitchDeg, endMs, nowMs);
    return (
        getMean(boot.vibrationG, startMs, endMs) > MIN_VIBRATION_FACTOR * restVibrationG &&
        Math.abs(restPitchDeg) < MAX_PITCH_DEG &&
        getMax(boot.pitchDeg, startMs, nowMs) - getMin(boot.pitchDeg, startMs, nowMs) <
            MAX_PITCH_CHANGE_DEG
    );
}

/**
 * A single sensor on the gliding foot of a T-stop shows nothing but the braking. Returns the skid
 * that ended `REST_MS` before `nowMs`, if there was one. A blade on the ice is level, so the force
 * along it, against the same force at rest, is the braking with no tilt error in it.
 */
export function findGlidingFootSkid(
    boot: BootSignals,
    holdStartMs: number,
    nowMs: number,
): TimeRange | null {
    const endMs = nowMs - REST_MS;
    if (endMs - holdStartMs < MIN_SKID_MS) return null;
    if (!hasComeToRest(boot, endMs, nowMs)) return null;
    const restG = getMean(boot.forceXG, endMs, nowMs);
    const getExcessG = (startMs: number, durationMs: number) =>
        restG - getMean(boot.forceXG, startMs, startMs + durationMs) - MIN_BRAKING_G;
    if (getExcessG(endMs - MIN_SKID_MS, MIN_SKID_MS) < 0) return null;

    // The skid starts where the sum of the braking above the threshold, taken backward, peaks.
    const minStartMs = Math.max(holdStartMs, endMs - MAX_SKID_MS);
    let startMs = endMs - MIN_SKID_MS;
    let excessSumG = 0;
    let maxExcessSumG = 0;
    for (let timeMs = startMs - ONSET_STEP_MS; timeMs >= minStartMs; timeMs -= ONSET_STEP_MS) {
        excessSumG += getExcessG(timeMs, ONSET_STEP_MS);
        if (excessSumG > maxExcessSumG) {
            maxExcessSumG = excessSumG;
            startMs = timeMs;
        }
    }
    const brakingG = restG - getMean(boot.forceXG, startMs, endMs);
    const speedLossMps = (brakingG * GRAVITY_MPS2 * (endMs - startMs)) / 1000;
    return speedLossMps > MIN_SPEED_LOSS_MPS ? { startMs, endMs } : null;
}
