import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import type { TimeRange } from '../../signals/signal';
import { estimateSpeedMps } from '../../signals/skating-measures';
import {
    averageBoots,
    getMax,
    getMaxAbsolute,
    getMean,
    getMin,
    getValueAt,
    findMaxTimeMs,
} from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { isCrossovers } from './cycles';
import { groupByBoot, isAlternating, type CountedSet } from './set-counter';

export interface SetSpan extends ElementSpan {
    /** Absent on an element of another family, which is measured as a single repetition. */
    set?: CountedSet;
}

function getAverage(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getIntervals(timesMs: number[]): number[] {
    return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

/** Times from one repetition to the next. */
function listPeriodsMs({ pattern, cycles }: CountedSet): number[] {
    const boots = [...new Set(cycles.map((cycle) => cycle.boot))];
    if (isAlternating(pattern) && boots.length === 2) {
        return getIntervals(cycles.map((cycle) => cycle.beatMs));
    }
    return groupByBoot(cycles, boots).flatMap((bootCycles) =>
        getIntervals(bootCycles.map((cycle) => cycle.beatMs)),
    );
}

function getVariationPct(values: number[]): number {
    const mean = getAverage(values);
    return (100 * Math.sqrt(getAverage(values.map((value) => (value - mean) ** 2)))) / mean;
}

/** Whole periods of the boot that swung most often. Each holds one swing of either boot. */
function listWindows(span: SetSpan): TimeRange[] {
    if (!span.set) return [span];
    const { cycles } = span.set;
    const [leading] = groupByBoot(cycles, [...new Set(cycles.map((cycle) => cycle.boot))]).sort(
        (a, b) => b.length - a.length,
    );
    return leading
        .slice(1)
        .map((cycle, index) => ({ startMs: leading[index].endMs, endMs: cycle.endMs }));
}

export function measureSet(signals: MotionSignals, span: SetSpan): Quantities {
    const windows = listWindows(span);
    const average = (getValue: (startMs: number, endMs: number) => number) =>
        getAverage(windows.map(({ startMs, endMs }) => getValue(startMs, endMs)));
    const getPushRateDps = ({ yawRateDps }: BootSignals) =>
        average(
            (startMs, endMs) =>
                getMax(yawRateDps, startMs, endMs) - getMin(yawRateDps, startMs, endMs),
        ) / 2;
    const pushRatesDps = signals.boots.map(getPushRateDps);
    const pushRateDps = getAverage(pushRatesDps);
    const periodsMs = span.set ? listPeriodsMs(span.set) : [];
    return {
        repetitionCount: span.set?.repetitionCount ?? NaN,
        periodMs: getAverage(periodsMs),
        periodVariationPct: getVariationPct(periodsMs),
        pushRateDps,
        asymmetryPct: (50 * Math.abs(pushRatesDps[0] - pushRatesDps[1])) / pushRateDps,
        edgeAngleDeg: averageBoots(signals, (boot) =>
            average((startMs, endMs) => getMaxAbsolute(boot.rollDeg, startMs, endMs)),
        ),
        toePushDeg: averageBoots(signals, (boot) =>
            average((startMs, endMs) => getMax(boot.pitchDeg, startMs, endMs)),
        ),
        speedMps: averageBoots(signals, (boot) =>
            span.set && isCrossovers(span.set.pattern)
                ? estimateSpeedMps(boot, span.coreStartMs, span.coreEndMs)
                : NaN,
        ),
    };
}
