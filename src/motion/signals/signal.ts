/** Step of the time grid that both boots are resampled to. */
export const FAST_STEP_MS = 10;
/** Step of the decimated signals, which are enough for everything but impacts and flight. */
export const SLOW_STEP_MS = 40;
export const SAMPLES_PER_STEP = SLOW_STEP_MS / FAST_STEP_MS;

/** Ring capacity: the longest element, plus the lead that one sensor may have over the other. */
const CAPACITY_MS = 81_920;
/** How far back from the newest sample a signal can be read. */
export const HISTORY_MS = 40_000;

export interface TimeRange {
    startMs: number;
    endMs: number;
}

/** A ring buffer whose sample for time `t` is at `(t / stepMs) & indexMask`. */
export interface Signal {
    readonly values: Float64Array;
    readonly indexMask: number;
    readonly stepMs: number;
    /** -1 where a mirrored view negates `values`. */
    readonly sign: number;
    /** The readable times; shared by all signals of a run and advanced in place. */
    readonly range: TimeRange;
}

export function createRingBuffer(stepMs: number): Float64Array {
    return new Float64Array(CAPACITY_MS / stepMs);
}
