import type { Vector3 } from '../types';
import type { BootBuffers } from './motion-signals';
import { FAST_STEP_MS } from './signal';

/** Covers the entry of a jump that is in progress when the mounting estimate changes. */
const ROTATED_HISTORY_MS = 4000;

/** Re-expresses the recent 100 Hz samples in new boot axes, so that they show no step. */
export function rotateHistory(
    buffers: BootBuffers,
    endMs: number,
    rotateVector: (vector: Vector3) => Vector3,
): void {
    const indexMask = buffers.accelXG.length - 1;
    const lastIndex = Math.round(endMs / FAST_STEP_MS);
    const vectorBuffers = [
        [buffers.accelXG, buffers.accelYG, buffers.accelZG],
        [buffers.gyroXDps, buffers.gyroYDps, buffers.gyroZDps],
    ];
    for (const [x, y, z] of vectorBuffers) {
        for (let age = 0; age < ROTATED_HISTORY_MS / FAST_STEP_MS; age++) {
            const index = (lastIndex - age) & indexMask;
            [x[index], y[index], z[index]] = rotateVector([x[index], y[index], z[index]]);
        }
    }
}
