import type { InertialSample } from '../orientation/orientation-filter';
import type { BootBuffers } from './motion-signals';
import { FAST_STEP_MS, SAMPLES_PER_STEP, SLOW_STEP_MS } from './signal';

const CHANNELS = ['accelXG', 'accelYG', 'accelZG', 'gyroXDps', 'gyroYDps', 'gyroZDps'] as const;

interface Resampler {
    pushSample(sample: InertialSample, timeMs: number): void;
    /** Continues after a gap, at `timeMs`, without interpolating across it. */
    restart(timeMs: number): void;
}

export function createInertialSample(): InertialSample {
    return { accelXG: 0, accelYG: 0, accelZG: 0, gyroXDps: 0, gyroYDps: 0, gyroZDps: 0 };
}

/**
 * Writes samples to the nearest point of the time grid, which keeps one-sample impacts at their
 * height, and interpolates the points that lost frames leave empty. `onStep` follows the
 * last sample of each slow step.
 */
export function createResampler(
    buffers: BootBuffers,
    onSample: (sample: InertialSample) => void,
    onStep: (timeMs: number) => void,
): Resampler {
    const { accelXG, accelYG, accelZG, gyroXDps, gyroYDps, gyroZDps } = buffers;
    const indexMask = accelXG.length - 1;
    const interpolated = createInertialSample();
    let nextIndex = 0;
    let hasPrevious = false;

    function writeSample(sample: InertialSample): void {
        const ringIndex = nextIndex & indexMask;
        accelXG[ringIndex] = sample.accelXG;
        accelYG[ringIndex] = sample.accelYG;
        accelZG[ringIndex] = sample.accelZG;
        gyroXDps[ringIndex] = sample.gyroXDps;
        gyroYDps[ringIndex] = sample.gyroYDps;
        gyroZDps[ringIndex] = sample.gyroZDps;
        onSample(sample);
        if (nextIndex % SAMPLES_PER_STEP === 0) onStep(nextIndex * FAST_STEP_MS);
        nextIndex++;
    }

    function writeInterpolated(sample: InertialSample, sampleIndex: number): void {
        const weight = hasPrevious ? 1 / (sampleIndex - nextIndex + 1) : 1;
        const previousIndex = (nextIndex - 1) & indexMask;
        for (let index = 0; index < CHANNELS.length; index++) {
            const channel = CHANNELS[index];
            const previous = buffers[channel][previousIndex];
            interpolated[channel] = previous + weight * (sample[channel] - previous);
        }
        writeSample(interpolated);
    }

    function pushSample(sample: InertialSample, timeMs: number): void {
        const sampleIndex = (timeMs / FAST_STEP_MS + 0.5) | 0;
        if (sampleIndex < nextIndex) return;
        while (nextIndex < sampleIndex) writeInterpolated(sample, sampleIndex);
        writeSample(sample);
        hasPrevious = true;
    }

    /** Resumes on a whole slow step, and leaves at least one out so that the gap shows. */
    function restart(timeMs: number): void {
        const lastStep = Math.ceil(nextIndex / SAMPLES_PER_STEP);
        const step = Math.max(Math.ceil(timeMs / SLOW_STEP_MS), lastStep + 1);
        nextIndex = step * SAMPLES_PER_STEP + 1;
        hasPrevious = false;
    }

    return { pushSample, restart };
}
