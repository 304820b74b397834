import type { SensorFrame, Vector3 } from '../types';
import { addScaled, getAccelMg, getGyroDps, getLength, scaleVector } from './vectors';

/** Above the bias of a consumer gyroscope plus the sway of a standing skater. */
const MAX_ROTATION_DPS = 12;
/** A larger mean is a slow curve, not a bias. */
const MAX_BIAS_DPS = 6;
/** Four times the noise of a poor accelerometer, and a change of tilt of 7°. */
const MAX_FORCE_DEVIATION_MG = 120;
/** Rejects a sensor that reads zeros or is accelerating steadily. */
const MAX_GRAVITY_ERROR_MG = 150;

export interface Stillness {
    /** Unit vector against gravity, in sensor axes. */
    upAxis: Vector3;
    gyroBiasDps: Vector3;
}

export interface StillnessDetector {
    /** Returns the means over `durationMs` when that much stillness ends with `frame`. */
    pushFrame(frame: SensorFrame, timeMs: number): Stillness | null;
}

export function createStillnessDetector(durationMs: number): StillnessDetector {
    let frameCount = 0;
    let startMs = 0;
    let meanForceMg: Vector3 = [0, 0, 0];
    let meanRateDps: Vector3 = [0, 0, 0];

    function addFrame(frame: SensorFrame, timeMs: number): void {
        const forceDeviationMg = addScaled(getAccelMg(frame), meanForceMg, -1);
        const hasMoved = getLength(forceDeviationMg) > MAX_FORCE_DEVIATION_MG || timeMs < startMs;
        if (frameCount === 0 || hasMoved) {
            frameCount = 0;
            startMs = timeMs;
        }
        frameCount++;
        const rateDeviationDps = addScaled(getGyroDps(frame), meanRateDps, -1);
        meanForceMg = addScaled(meanForceMg, forceDeviationMg, 1 / frameCount);
        meanRateDps = addScaled(meanRateDps, rateDeviationDps, 1 / frameCount);
    }

    function pushFrame(frame: SensorFrame, timeMs: number): Stillness | null {
        const { gyroXDps: x, gyroYDps: y, gyroZDps: z } = frame;
        if (x * x + y * y + z * z > MAX_ROTATION_DPS * MAX_ROTATION_DPS) {
            frameCount = 0;
            return null;
        }
        addFrame(frame, timeMs);
        if (timeMs - startMs < durationMs) return null;

        frameCount = 0;
        const forceMg = getLength(meanForceMg);
        if (Math.abs(forceMg - 1000) > MAX_GRAVITY_ERROR_MG) return null;
        if (getLength(meanRateDps) > MAX_BIAS_DPS) return null;
        return { upAxis: scaleVector(meanForceMg, 1 / forceMg), gyroBiasDps: meanRateDps };
    }

    return { pushFrame };
}
