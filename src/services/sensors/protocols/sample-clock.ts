import type { SensorFrame } from '@/motion/types';

import type { MotionSample } from './witmotion-packets';

/** A WitMotion sensor set to 100 Hz is reported to sample at 99.26 Hz. */
const SAMPLE_PERIOD_MS = 1000 / 99.26;
/** Each sample removes this fraction of the lag: a time constant of 5 s. */
const CORRECTION_GAIN = 0.002;
/** The correction changes no duration by more than 2%. */
const MAX_CORRECTION_MS = 0.02 * SAMPLE_PERIOD_MS;
/** Radio jitter stays below this lag. A larger one means that samples were delayed or lost. */
const MAX_LAG_MS = 200;
/** Delayed samples arrive as a burst within this time; a lag that outlasts it is a loss. */
const CATCH_UP_TIMEOUT_MS = 300;

/**
 * Synthesizes timestamps from the sample count, starting at 0, and steers them slowly toward the
 * arrival times. Late samples are held back until it is known whether a gap precedes them.
 */
export function createSampleClock(): (samples: MotionSample[], arrivalMs: number) => SensorFrame[] {
    const pendingSamples: MotionSample[] = [];
    let nextTimestampMs = 0;
    /** The arrival time that corresponds to timestamp 0. */
    let originMs: number | null = null;
    let lateSinceMs: number | null = null;

    function flushSamples(correctionMs: number): SensorFrame[] {
        lateSinceMs = null;
        return pendingSamples.splice(0).map((sample) => {
            const timestampMs = Math.round(nextTimestampMs);
            nextTimestampMs += SAMPLE_PERIOD_MS + correctionMs;
            return { timestampMs, ...sample };
        });
    }

    return function assignTimestamps(samples, arrivalMs) {
        if (samples.length === 0) return [];
        pendingSamples.push(...samples);

        const endTimestampMs = nextTimestampMs + pendingSamples.length * SAMPLE_PERIOD_MS;
        originMs ??= arrivalMs - endTimestampMs;
        const lagMs = arrivalMs - originMs - endTimestampMs;

        if (lagMs > MAX_LAG_MS) {
            lateSinceMs ??= arrivalMs;
            if (arrivalMs - lateSinceMs < CATCH_UP_TIMEOUT_MS) return [];
            nextTimestampMs += lagMs;
            return flushSamples(0);
        }
        if (lagMs < -MAX_LAG_MS) {
            // The origin was taken from a delayed notification, or the phone's clock was set back.
            originMs += lagMs;
            return flushSamples(0);
        }
        // The lag of a burst that is catching up says nothing about the sensor's rate.
        const correctionMs = lateSinceMs === null ? CORRECTION_GAIN * lagMs : 0;
        return flushSamples(
            Math.max(-MAX_CORRECTION_MS, Math.min(MAX_CORRECTION_MS, correctionMs)),
        );
    };
}
