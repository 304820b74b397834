import type { BootBuffers } from '../signals/motion-signals';
import { SLOW_STEP_MS } from '../signals/signal';
import type { Vector3 } from '../types';
import { getAngleDeg, normalizeVector } from './vectors';

/** Slower boots may be resting in any position; faster ones are off the ice. */
const MIN_SKATING_RATE_DPS = 15;
const MAX_SKATING_RATE_DPS = 200;

export interface ForceAxisCheck {
    /** Time of skating that one estimate averages. */
    durationMs: number;
    /** The estimate replaces the up axis only if they differ by more than this. */
    toleranceDeg: number;
}

interface ForceAxisResult {
    /** Unit vector in boot axes. */
    forceAxis: Vector3;
    isWithinTolerance: boolean;
}

export interface ForceAxisEstimator {
    /** Returns a result when the step at `timeMs` completes `check.durationMs` of skating. */
    addStep(timeMs: number, check: ForceAxisCheck): ForceAxisResult | null;
    reset(): void;
}

/** A balanced skater's force runs along the boot's z axis, whatever the lean. */
export function createForceAxisEstimator(buffers: BootBuffers): ForceAxisEstimator {
    const indexMask = buffers.rotationDps.length - 1;
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let skatingMs = 0;

    function reset(): void {
        sumX = sumY = sumZ = skatingMs = 0;
    }

    function addStep(timeMs: number, check: ForceAxisCheck): ForceAxisResult | null {
        const index = (timeMs / SLOW_STEP_MS) & indexMask;
        const rateDps = buffers.rotationDps[index];
        if (rateDps < MIN_SKATING_RATE_DPS || rateDps > MAX_SKATING_RATE_DPS) return null;
        sumX += buffers.forceXG[index];
        sumY += buffers.forceYG[index];
        sumZ += buffers.forceZG[index];
        skatingMs += SLOW_STEP_MS;
        if (skatingMs < check.durationMs) return null;

        const forceAxis: Vector3 = [sumX, sumY, sumZ];
        reset();
        const isWithinTolerance = getAngleDeg(forceAxis, [0, 0, 1]) <= check.toleranceDeg;
        return { forceAxis: normalizeVector(forceAxis), isWithinTolerance };
    }

    return { addStep, reset };
}
