import type { BootBuffers } from '../signals/motion-signals';
import type { Calibration, SensorFrame } from '../types';
import { createForceAxisEstimator, type ForceAxisCheck } from './force-axis';
import { getBootAxes, NO_CALIBRATION, rotateToSensor } from './mounting';
import { createStillnessDetector, type StillnessDetector } from './stillness';

/** Just under 2 s, so that a recording that opens with exactly 2 s of stillness calibrates. */
const STILLNESS_MS = 1800;

/** Without any calibration, a rough axis after one second is better than a tilt of 45°. */
const FIRST_CHECK: ForceAxisCheck = { durationMs: 600, toleranceDeg: 18 };
const UNCALIBRATED_CHECK: ForceAxisCheck = { durationMs: 10_000, toleranceDeg: 8 };
/** Stillness is exact if the skater stood, so only a clear difference means that they sat. */
const CALIBRATED_CHECK: ForceAxisCheck = { durationMs: 15_000, toleranceDeg: 15 };

export type CalibrationSource = 'stillness' | 'skating';

export interface Calibrator {
    pushFrame(frame: SensorFrame, timeMs: number): void;
    /** Checks the up axis against the slow sample that `buffers` holds for `timeMs`. */
    pushStep(timeMs: number): void;
    /** Calibrates again at the next stillness. */
    restart(): void;
}

/** Keeps one sensor's calibration current. It never delays a frame. */
export function createCalibrator(
    buffers: BootBuffers,
    stored: Calibration | undefined,
    onChange: (calibration: Calibration, source: CalibrationSource) => void,
): Calibrator {
    const forceAxisEstimator = createForceAxisEstimator(buffers);
    let stillnessDetector: StillnessDetector | null = null;
    let calibration = stored ?? NO_CALIBRATION;
    let check = stored ? CALIBRATED_CHECK : FIRST_CHECK;

    function pushFrame(frame: SensorFrame, timeMs: number): void {
        const stillness = stillnessDetector?.pushFrame(frame, timeMs);
        if (!stillness) return;
        stillnessDetector = null;
        forceAxisEstimator.reset();
        check = CALIBRATED_CHECK;
        calibration = { ...stillness, toeAxis: calibration.toeAxis };
        onChange(calibration, 'stillness');
    }

    function pushStep(timeMs: number): void {
        const result = forceAxisEstimator.addStep(timeMs, check);
        if (!result) return;
        if (check === FIRST_CHECK) check = UNCALIBRATED_CHECK;
        if (result.isWithinTolerance) return;
        const upAxis = rotateToSensor(getBootAxes(calibration), result.forceAxis);
        calibration = { ...calibration, upAxis };
        onChange(calibration, 'skating');
    }

    function restart(): void {
        stillnessDetector = createStillnessDetector(STILLNESS_MS);
    }

    restart();
    return { pushFrame, pushStep, restart };
}
