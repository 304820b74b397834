import { getAverage, getMedian, listDifferences } from '../../signals/list-statistics';
import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { SLOW_STEP_MS, type TimeRange } from '../../signals/signal';
import { estimateSpeedMps } from '../../signals/skating-measures';
import {
    averageBoots,
    getMax,
    getMaxAbsolute,
    getMean,
    getMin,
    getValueAt,
    readValues,
} from '../../signals/statistics';
import type { ElementSpan, Quantities } from '../element-family';
import { isCrossovers, type Cycle } from './cycles';
import { groupByBoot, isAlternating } from './repetitions';
import type { CountedSet } from './set-counter';

/** A push is at its strongest, and the blade still on the ice, at this share of its edge. */
const PUSH_EDGE_SHARE = 0.85;

export interface SetSpan extends ElementSpan {
    /** Absent on an element of another family, which is measured as a single repetition. */
    set?: CountedSet;
}

/** The cycles of each boot that swung, the boot with the most first. */
function listBootCycles({ cycles }: CountedSet): Cycle[][] {
    const boots = [...new Set(cycles.map((cycle) => cycle.boot))];
    return groupByBoot(cycles, boots).sort((a, b) => b.length - a.length);
}

/**
 * The median period, and its median change from one repetition to the next. Medians and the
 * steadier boot keep one extra or missed swing from reading as a broken rhythm.
 */
function measureRhythm(set: CountedSet): Quantities {
    const bootCycles = listBootCycles(set);
    const alternates = isAlternating(set.pattern);
    const sequences = alternates ? [set.cycles] : bootCycles;
    const repetitionsPerPeriod = alternates && bootCycles.length === 1 ? 2 : 1;
    const rhythms = sequences.map((cycles) => {
        const periodsMs = listDifferences(cycles.map((cycle) => cycle.beatMs));
        const periodMs = getMedian(periodsMs);
        const changeMs = getMedian(listDifferences(periodsMs).map(Math.abs));
        return {
            periodMs: periodMs / repetitionsPerPeriod,
            periodVariationPct: (100 * changeMs) / periodMs,
        };
    });
    return rhythms.reduce((best, rhythm) =>
        rhythm.periodVariationPct < best.periodVariationPct ? rhythm : best,
    );
}

/** Whole periods of one boot, so that each window holds one swing of either boot. */
function listWindows(span: SetSpan): TimeRange[] {
    if (!span.set) return [span];
    const [cycles] = listBootCycles(span.set);
    return cycles.slice(1).map(({ endMs }, index) => ({ startMs: cycles[index].endMs, endMs }));
}

/** Half of the yaw rate's range: its peak against the curve of the path. */
function getPushRateDps({ yawRateDps }: BootSignals, { startMs, endMs }: TimeRange): number {
    return (getMax(yawRateDps, startMs, endMs) - getMin(yawRateDps, startMs, endMs)) / 2;
}

/** Toe-down pitch as the edge deepens. A free leg points its toe later, which is correct. */
function getToePushDeg(boot: BootSignals, { startMs, endMs }: TimeRange): number {
    const edgesDeg = readValues(boot.rollDeg, startMs, endMs).map(Math.abs);
    const deepestDeg = Math.max(...edgesDeg);
    const shallowestDeg = Math.min(...edgesDeg);
    const pushEdgeDeg = shallowestDeg + PUSH_EDGE_SHARE * (deepestDeg - shallowestDeg);
    let index = edgesDeg.indexOf(deepestDeg);
    while (index > 0 && edgesDeg[index - 1] > pushEdgeDeg) index--;
    return Math.max(0, getValueAt(boot.pitchDeg, startMs + index * SLOW_STEP_MS));
}

/** In crossovers the feet do different work, and the fault is an inside foot that does none. */
function getAsymmetryPct(signals: MotionSignals, span: SetSpan, ratesDps: number[]): number {
    const leftExcessPct = (100 * (ratesDps[0] - ratesDps[1])) / (ratesDps[0] + ratesDps[1]);
    if (!span.set || !isCrossovers(span.set.pattern)) return Math.abs(leftExcessPct);
    const isLeftInside = getMean(signals.left.rollDeg, span.startMs, span.endMs) < 0;
    return Math.max(0, isLeftInside ? -leftExcessPct : leftExcessPct);
}

export function measureSet(signals: MotionSignals, span: SetSpan): Quantities {
    const { set } = span;
    const windows = listWindows(span);
    const getTypical = (getValue: (boot: BootSignals, window: TimeRange) => number) =>
        signals.boots.map((boot) => getMedian(windows.map((window) => getValue(boot, window))));
    const pushRatesDps = getTypical(getPushRateDps);
    const measurements = {
        pushRateDps: getAverage(pushRatesDps),
        asymmetryPct: getAsymmetryPct(signals, span, pushRatesDps),
        edgeAngleDeg: getAverage(
            getTypical((boot, { startMs, endMs }) => getMaxAbsolute(boot.rollDeg, startMs, endMs)),
        ),
    };
    if (!set) return measurements;
    return {
        ...measurements,
        ...measureRhythm(set),
        repetitionCount: set.repetitionCount,
        toePushDeg: Math.max(...getTypical(getToePushDeg)),
        speedMps: isCrossovers(set.pattern)
            ? averageBoots(signals, (boot) => estimateSpeedMps(boot, span.startMs, span.endMs))
            : NaN,
    };
}
