import { createCalibrator, type CalibrationSource } from './calibration/calibrator';
import { createFrameConverter } from './calibration/frame-converter';
import { getBootAxes, NO_CALIBRATION, rotateToBoot, rotateToSensor } from './calibration/mounting';
import { getLength, normalizeVector } from './calibration/vectors';
import type { Uncertainty } from './orientation/error-filter';
import {
    createOrientationFilter,
    getRollDeg,
    getUpAxis,
    type InertialSample,
} from './orientation/orientation-filter';
import { createDecimator } from './signals/decimator';
import { createBootBuffers, type BootBuffers } from './signals/motion-signals';
import { createResampler } from './signals/resampler';
import { createRingBuffer, SLOW_STEP_MS } from './signals/signal';
import type { Calibration, SensorFrame, Vector3 } from './types';

const AFTER_STILLNESS: Uncertainty = { tiltDeg: 0.5, biasDps: 0.08 };
/** A start in motion can be at any lean, and an uncalibrated gyroscope is off by about 1 °/s. */
const IN_MOTION: Uncertainty = { tiltDeg: 15, biasDps: 0.7 };
/** A force this close to 1 g is a better first guess of the vertical than the boot's z axis. */
const MAX_GRAVITY_ERROR_G = 0.1;

export interface BootTrackerOptions {
    calibration?: Calibration;
    /** False keeps every signal in sensor axes; the gyroscope bias is still removed. */
    correctsMounting: boolean;
    onStillness?: (calibration: Calibration) => void;
    /** Called when the slow sample for `timeMs` has been written. */
    onStep?: (timeMs: number) => void;
}

interface BootTracker {
    readonly buffers: BootBuffers;
    /** `timeMs` is positive and increases, except after a gap. */
    pushFrame(frame: SensorFrame, timeMs: number, isAfterGap: boolean): void;
    hasStep(timeMs: number): boolean;
    getRollDeg(): number;
    restartCalibration(): void;
}

function guessUpAxis({ accelXG, accelYG, accelZG }: InertialSample): Vector3 {
    const force: Vector3 = [accelXG, accelYG, accelZG];
    const isGravity = Math.abs(getLength(force) - 1) < MAX_GRAVITY_ERROR_G;
    return isGravity ? normalizeVector(force) : [0, 0, 1];
}

/** Turns one sensor's aligned frames into its boot's signals. */
export function createBootTracker(options: BootTrackerOptions): BootTracker {
    const buffers = createBootBuffers();
    const stepTimesMs = createRingBuffer(SLOW_STEP_MS);
    const stepMask = stepTimesMs.length - 1;
    const decimator = createDecimator(buffers);
    const resampler = createResampler(buffers, decimator.addSample, writeStep);
    const calibrator = createCalibrator(buffers, options.calibration, applyCalibration);
    const initial = options.calibration ?? NO_CALIBRATION;
    let axes = getBootAxes(initial);
    let convertFrame = createFrameConverter(axes, initial.gyroBiasDps);
    let filter = createOrientationFilter([0, 0, 1], IN_MOTION);
    let frameMs = 0;
    let uncheckedStepMs = 0;

    function restartFilter(upAxis: Vector3, uncertainty: Uncertainty): void {
        filter = createOrientationFilter(upAxis, uncertainty);
        decimator.restartHeading();
    }

    function applyCalibration(calibration: Calibration, source: CalibrationSource): void {
        if (source === 'skating' && !options.correctsMounting) return;
        const previousAxes = axes;
        if (options.correctsMounting) axes = getBootAxes(calibration);
        convertFrame = createFrameConverter(axes, calibration.gyroBiasDps);
        if (source === 'stillness') {
            restartFilter(rotateToBoot(axes, calibration.upAxis), AFTER_STILLNESS);
            options.onStillness?.(calibration);
            return;
        }
        const upAxis = rotateToSensor(previousAxes, getUpAxis(filter.getQuaternion()));
        restartFilter(rotateToBoot(axes, upAxis), IN_MOTION);
    }

    function writeStep(timeMs: number): void {
        decimator.writeStep(timeMs, filter.getQuaternion(), timeMs - frameMs);
        stepTimesMs[(timeMs / SLOW_STEP_MS) & stepMask] = timeMs;
        uncheckedStepMs = timeMs;
    }

    function pushFrame(frame: SensorFrame, timeMs: number, isAfterGap: boolean): void {
        const sample = convertFrame(frame);
        if (isAfterGap) {
            restartFilter(guessUpAxis(sample), IN_MOTION);
            resampler.restart(timeMs);
            decimator.discardSamples();
        } else {
            filter.update(sample, timeMs - frameMs);
        }
        frameMs = timeMs;
        resampler.pushSample(sample, timeMs);
        calibrator.pushFrame(frame, timeMs);
        if (uncheckedStepMs === 0) return;
        const stepMs = uncheckedStepMs;
        uncheckedStepMs = 0;
        calibrator.pushStep(stepMs);
        options.onStep?.(stepMs);
    }

    return {
        buffers,
        pushFrame,
        hasStep: (timeMs) => stepTimesMs[(timeMs / SLOW_STEP_MS) & stepMask] === timeMs,
        getRollDeg: () => getRollDeg(filter.getQuaternion()),
        restartCalibration: calibrator.restart,
    };
}
