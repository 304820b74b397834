import type { BootSignals } from '../../signals/motion-signals';
import { getMedian } from './list-statistics';
import { fitsPattern, type Cycle, type Pattern } from './cycles';

/** A set has this many repetitions; a shorter remainder counts from `MIN_REPETITION_COUNT`. */
const FULL_REPETITION_COUNT = 8;
const MIN_REPETITION_COUNT = 4;
/** This many consecutive cycles of another pattern start a new set; fewer are a slip. */
const PATTERN_CHANGE_CYCLE_COUNT = 2;
/** Repetitions resemble each other. A swing this many times larger or smaller is a stray step. */
const MAX_AMPLITUDE_FACTOR = 2;
const MAX_STRIDE_FACTOR = 1.3;

export interface CountedSet {
    pattern: Pattern;
    cycles: Cycle[];
    repetitionCount: number;
}

export interface SetCounter {
    addCycle(cycle: Cycle): void;
    /** Reports the remainder, if it is long enough, and starts again. */
    finish(): void;
}

/** Strokes and slalom curves alternate between the boots; the others need both boots for one. */
export function isAlternating(pattern: Pattern): boolean {
    return pattern === 'stroking' || pattern === 'slalom';
}

export function groupByBoot(cycles: Cycle[], boots: BootSignals[]): Cycle[][] {
    return boots.map((boot) => cycles.filter((cycle) => cycle.boot === boot));
}

/** One boot can swing too little to be seen, so the other one's count decides. */
function countRepetitions(cycles: Cycle[], pattern: Pattern, boots: BootSignals[]): number {
    return isAlternating(pattern)
        ? (2 * cycles.length) / boots.length
        : Math.max(...groupByBoot(cycles, boots).map((bootCycles) => bootCycles.length));
}

function hasTypicalAmplitude(cycle: Cycle, _index: number, bootCycles: Cycle[]): boolean {
    const ratio = cycle.amplitudeDeg / getMedian(bootCycles.map((other) => other.amplitudeDeg));
    return ratio < MAX_AMPLITUDE_FACTOR && ratio > 1 / MAX_AMPLITUDE_FACTOR;
}

/** Four strokes are two strides, one of each boot, and equally long unless one has a pause. */
function hasStrayStroke(cyclesByBoot: Cycle[][]): boolean {
    if (cyclesByBoot.some((bootCycles) => bootCycles.length !== 2)) return true;
    const [leftMs, rightMs] = cyclesByBoot.map(([first, second]) => second.beatMs - first.beatMs);
    return Math.max(leftMs / rightMs, rightMs / leftMs) > MAX_STRIDE_FACTOR;
}

function isLongEnough(cycles: Cycle[], pattern: Pattern, boots: BootSignals[]): boolean {
    const regularByBoot = groupByBoot(cycles, boots).map((own) => own.filter(hasTypicalAmplitude));
    const count = countRepetitions(regularByBoot.flat(), pattern, boots);
    if (pattern === 'stroking' && count === MIN_REPETITION_COUNT) {
        // Three strokes are the usual approach to an element, and one sensor cannot rule them out.
        return boots.length === 2 && !hasStrayStroke(regularByBoot);
    }
    return count >= MIN_REPETITION_COUNT;
}

/** Groups an unbroken sequence of cycles into sets of one pattern. */
export function createSetCounter(
    boots: BootSignals[],
    onSet: (set: CountedSet) => void,
): SetCounter {
    let pattern: Pattern | null = null;
    let counted: Cycle[] = [];
    /** The cycles since the last one that proved `pattern`. */
    let undecided: Cycle[] = [];

    function reportSet(): void {
        if (pattern !== null && isLongEnough(counted, pattern, boots)) {
            const repetitionCount = countRepetitions(counted, pattern, boots);
            onSet({ pattern, cycles: counted, repetitionCount });
        }
        counted = [];
    }

    /** The last swizzle or crossover of a set is complete when both boots have swung. */
    function countCycle(cycle: Cycle, current: Pattern): void {
        if (countRepetitions([...counted, cycle], current, boots) > FULL_REPETITION_COUNT) {
            reportSet();
        }
        counted.push(cycle);
        const fullCycleCount =
            (FULL_REPETITION_COUNT * boots.length) / (isAlternating(current) ? 2 : 1);
        if (counted.length === fullCycleCount) reportSet();
    }

    function countUndecided(current: Pattern, isIncluded: (cycle: Cycle) => boolean): void {
        for (const cycle of undecided.filter(isIncluded)) countCycle(cycle, current);
        undecided = [];
    }

    /** The new set starts where its cycles do, which is up to one cycle a boot into the old set. */
    function changePattern(next: Pattern): void {
        const all = [...counted, ...undecided];
        const minIndex = Math.max(0, counted.length - boots.length);
        let index = all.length - 1;
        while (index > minIndex && fitsPattern(all[index - 1], next)) index--;
        undecided = all.slice(counted.length, index);
        counted = counted.slice(0, index);
        finish();
        pattern = next;
        for (const cycle of all.slice(index)) countCycle(cycle, next);
    }

    function addCycle(cycle: Cycle): void {
        undecided.push(cycle);
        const proven = cycle.pattern;
        if (proven === null) return;
        if (proven === pattern) {
            countUndecided(
                proven,
                (other) => other.footwork !== null || fitsPattern(other, proven),
            );
            return;
        }
        const fitting = undecided.filter((other) => fitsPattern(other, proven));
        if (fitting.length >= PATTERN_CHANGE_CYCLE_COUNT) changePattern(proven);
    }

    function finish(): void {
        const current = pattern;
        if (current !== null) {
            const isIncluded = (cycle: Cycle) =>
                cycle.pattern !== null && fitsPattern(cycle, current);
            countUndecided(current, isIncluded);
        }
        reportSet();
        pattern = null;
        undecided = [];
    }

    return { addCycle, finish };
}
