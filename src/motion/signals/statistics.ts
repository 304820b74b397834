/**
 * Window statistics over signals. Times are clamped to the readable range, both ends are
 * inclusive, and a foot without a sensor gives NaN.
 */
import type { BootSignals, MotionSignals } from './motion-signals';
import type { Signal } from './signal';

function getIndex(signal: Signal, timeMs: number): number {
    const { startMs, endMs } = signal.range;
    const clampedMs = timeMs > endMs ? endMs : timeMs > startMs ? timeMs : startMs;
    return (clampedMs / signal.stepMs + 0.5) | 0;
}

function getIndexRange(signal: Signal, startMs: number, endMs: number) {
    const first = getIndex(signal, startMs);
    return { first, last: endMs > startMs ? getIndex(signal, endMs) : first };
}

export function getLatest(signal: Signal): number {
    return signal.sign * signal.values[(signal.range.endMs / signal.stepMs) & signal.indexMask];
}

export function getValueAt(signal: Signal, timeMs: number): number {
    return signal.sign * signal.values[getIndex(signal, timeMs) & signal.indexMask];
}

/** The value at `endMs` minus the value at `startMs`. */
export function getChange(signal: Signal, startMs: number, endMs: number): number {
    return getValueAt(signal, endMs) - getValueAt(signal, startMs);
}

/** Copies the window, one value for each `signal.stepMs`. */
export function readValues(signal: Signal, startMs: number, endMs: number): Float64Array {
    const { values, indexMask, sign } = signal;
    const { first, last } = getIndexRange(signal, startMs, endMs);
    const copy = new Float64Array(last - first + 1);
    for (let index = first; index <= last; index++) {
        copy[index - first] = sign * values[index & indexMask];
    }
    return copy;
}

export function getMean(signal: Signal, startMs: number, endMs: number): number {
    const { values, indexMask } = signal;
    const { first, last } = getIndexRange(signal, startMs, endMs);
    let sum = 0;
    for (let index = first; index <= last; index++) sum += values[index & indexMask];
    return (signal.sign * sum) / (last - first + 1);
}

export function getMeanAbsolute(signal: Signal, startMs: number, endMs: number): number {
    const { values, indexMask } = signal;
    const { first, last } = getIndexRange(signal, startMs, endMs);
    let sum = 0;
    for (let index = first; index <= last; index++) {
        const value = values[index & indexMask];
        sum += value < 0 ? -value : value;
    }
    return sum / (last - first + 1);
}

/** The integral over the readable part of the window, in the signal's unit times seconds. */
export function getIntegral(signal: Signal, startMs: number, endMs: number): number {
    const { first, last } = getIndexRange(signal, startMs, endMs);
    return (getMean(signal, startMs, endMs) * (last - first) * signal.stepMs) / 1000;
}

function getCovariance(a: Signal, b: Signal, startMs: number, endMs: number): number {
    const { values: valuesA, indexMask: maskA } = a;
    const { values: valuesB, indexMask: maskB } = b;
    const { first, last } = getIndexRange(a, startMs, endMs);
    let sumA = 0;
    let sumB = 0;
    let productSum = 0;
    for (let index = first; index <= last; index++) {
        const valueA = valuesA[index & maskA];
        const valueB = valuesB[index & maskB];
        sumA += valueA;
        sumB += valueB;
        productSum += valueA * valueB;
    }
    const count = last - first + 1;
    return (a.sign * b.sign * (productSum - (sumA * sumB) / count)) / count;
}

export function getStandardDeviation(signal: Signal, startMs: number, endMs: number): number {
    return Math.sqrt(Math.max(0, getCovariance(signal, signal, startMs, endMs)));
}

/** Pearson correlation of two signals with the same `stepMs`; NaN if either is constant. */
export function getCorrelation(a: Signal, b: Signal, startMs: number, endMs: number): number {
    const scale = getStandardDeviation(a, startMs, endMs) * getStandardDeviation(b, startMs, endMs);
    return scale > 0 ? getCovariance(a, b, startMs, endMs) / scale : NaN;
}

/** `polarity` is 1 for the maximum and -1 for the minimum. */
function findExtremeTimeMs(signal: Signal, startMs: number, endMs: number, polarity: number) {
    const { values, indexMask } = signal;
    const { first, last } = getIndexRange(signal, startMs, endMs);
    const isMaximum = polarity === signal.sign;
    let extremeIndex = first;
    let extreme = values[first & indexMask];
    for (let index = first + 1; index <= last; index++) {
        const value = values[index & indexMask];
        if (isMaximum ? value > extreme : value < extreme) {
            extreme = value;
            extremeIndex = index;
        }
    }
    return Number.isNaN(extreme) ? NaN : extremeIndex * signal.stepMs;
}

export function findMaxTimeMs(signal: Signal, startMs: number, endMs: number): number {
    return findExtremeTimeMs(signal, startMs, endMs, 1);
}

export function findMinTimeMs(signal: Signal, startMs: number, endMs: number): number {
    return findExtremeTimeMs(signal, startMs, endMs, -1);
}

export function getMax(signal: Signal, startMs: number, endMs: number): number {
    return getValueAt(signal, findMaxTimeMs(signal, startMs, endMs));
}

export function getMin(signal: Signal, startMs: number, endMs: number): number {
    return getValueAt(signal, findMinTimeMs(signal, startMs, endMs));
}

export function getMaxAbsolute(signal: Signal, startMs: number, endMs: number): number {
    return Math.max(getMax(signal, startMs, endMs), -getMin(signal, startMs, endMs));
}

/** The mean of `getValue` over the boots that have a sensor. */
export function averageBoots(
    signals: MotionSignals,
    getValue: (boot: BootSignals) => number,
): number {
    const { boots } = signals;
    return boots.length === 1 ? getValue(boots[0]) : (getValue(boots[0]) + getValue(boots[1])) / 2;
}
