import type { BootBuffers } from '../signals/motion-signals';
import { SLOW_STEP_MS } from '../signals/signal';
import type { Calibration, SensorFrame, Vector3 } from '../types';
import { checkForceAxis } from './force-axis';
import { getBootAxes, NO_CALIBRATION, rotateToSensor } from './mounting';
import { createStillnessDetector, type StillnessDetector } from './stillness';

/** Just under 2 s, so that a recording that opens with exactly 2 s of stillness calibrates. */
const STILLNESS_MS = 1800;

/** One check against skating takes 20 s of it, which holds both feet's share of several strokes. */
const FORCE_INTERVAL_MS = 5 * SLOW_STEP_MS;
const FORCES_PER_CHECK = 100;
/** A slower boot may be resting in any position; a faster one is off the ice. */
const MIN_SKATING_RATE_DPS = 8;
const MAX_SKATING_RATE_DPS = 150;

export type CalibrationSource = 'stillness' | 'skating';

interface Calibrator {
    pushFrame(frame: SensorFrame, timeMs: number): void;
    /** Checks the up axis against the slow sample that `buffers` holds for `timeMs`. */
    pushStep(timeMs: number): void;
    /** Calibrates again at the next stillness. */
    restart(): void;
}

/**
 * Keeps one sensor's calibration current, and never delays a frame. Stillness gives the tilt and
 * the bias. The skater may have been sitting, so the tilt is checked until skating confirms it.
 */
export function createCalibrator(
    buffers: BootBuffers,
    stored: Calibration | undefined,
    onChange: (calibration: Calibration, source: CalibrationSource) => void,
): Calibrator {
    let stillnessDetector: StillnessDetector | null = createStillnessDetector(STILLNESS_MS);
    let calibration = stored ?? NO_CALIBRATION;
    let isConfirmed = false;
    let forces: Vector3[] = [];

    function pushFrame(frame: SensorFrame, timeMs: number): void {
        const stillness = stillnessDetector?.pushFrame(frame, timeMs);
        if (!stillness) return;
        stillnessDetector = null;
        isConfirmed = false;
        forces = [];
        calibration = { ...stillness, toeAxis: calibration.toeAxis };
        onChange(calibration, 'stillness');
    }

    function checkForces(): void {
        const verdict = checkForceAxis(forces);
        forces = [];
        isConfirmed = verdict.kind === 'confirmed';
        if (verdict.kind !== 'refuted') return;
        const upAxis = rotateToSensor(getBootAxes(calibration), verdict.forceAxis);
        calibration = { ...calibration, upAxis };
        onChange(calibration, 'skating');
    }

    function pushStep(timeMs: number): void {
        if (isConfirmed || timeMs % FORCE_INTERVAL_MS !== 0) return;
        const index = (timeMs / SLOW_STEP_MS) % buffers.rotationDps.length;
        const rateDps = buffers.rotationDps[index];
        if (rateDps < MIN_SKATING_RATE_DPS || rateDps > MAX_SKATING_RATE_DPS) return;
        forces.push([buffers.forceXG[index], buffers.forceYG[index], buffers.forceZG[index]]);
        if (forces.length === FORCES_PER_CHECK) checkForces();
    }

    function restart(): void {
        stillnessDetector = createStillnessDetector(STILLNESS_MS);
    }

    return { pushFrame, pushStep, restart };
}
