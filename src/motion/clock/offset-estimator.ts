/**
 * Latency is never negative, so the smallest `arrivalMs - sensorMs` is the best estimate of the
 * clock offset. The minimum covers the current and the previous window, so that it follows drift.
 */
const WINDOW_MS = 2000;
/** The offset changes by at most this fraction of elapsed time, which keeps durations true. */
const MAX_SLEW_RATIO = 0.02;
/** A larger error means that a clock was set, which slewing would take too long to follow. */
const MAX_OFFSET_ERROR_MS = 1000;

export interface OffsetEstimator {
    /** Returns the offset to add to the sensor's time, or null if the estimate no longer holds. */
    update(lagMs: number, arrivalMs: number, stepMs: number): number | null;
}

export function createOffsetEstimator(
    initialOffsetMs: number,
    initialArrivalMs: number,
): OffsetEstimator {
    let offsetMs = initialOffsetMs;
    let windowEndMs = initialArrivalMs + WINDOW_MS;
    let windowMinimumMs = initialOffsetMs;
    let targetMs = initialOffsetMs;

    function update(lagMs: number, arrivalMs: number, stepMs: number): number | null {
        if (arrivalMs > windowEndMs) {
            targetMs = windowMinimumMs;
            windowMinimumMs = lagMs;
            windowEndMs = arrivalMs + WINDOW_MS;
        }
        if (lagMs < windowMinimumMs) windowMinimumMs = lagMs;
        if (lagMs < targetMs) targetMs = lagMs;
        if (targetMs === offsetMs) return offsetMs;

        const errorMs = targetMs - offsetMs;
        if (Math.abs(errorMs) > MAX_OFFSET_ERROR_MS) return null;
        const maxSlewMs = stepMs * MAX_SLEW_RATIO;
        if (errorMs > maxSlewMs) offsetMs += maxSlewMs;
        else if (errorMs < -maxSlewMs) offsetMs -= maxSlewMs;
        else offsetMs = targetMs;
        return offsetMs;
    }

    return { update };
}
