import type { BootSignals } from '../../signals/motion-signals';
import { fitsPattern, isCrossovers, type Cycle, type Pattern } from './cycles';
import { countRepetitions, isAlternating, isLongEnough } from './repetitions';
import { continuesPush, followsPause, isGlidingFoot, repeatsCrossover } from './stray-swings';

/** A set is reported as soon as it has this many repetitions. */
const FULL_REPETITION_COUNT = 8;
/** This many consecutive cycles of another pattern start a new set; fewer are a slip. */
const PATTERN_CHANGE_CYCLE_COUNT = 2;

export interface CountedSet {
    pattern: Pattern;
    cycles: Cycle[];
    repetitionCount: number;
}

interface SetCounter {
    addCycle(cycle: Cycle): void;
    /** Reports the remainder, if it is long enough, and starts again. */
    finish(): void;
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
        if (isCrossovers(current) && repeatsCrossover(cycle, counted)) return;
        if (current === 'stroking' && boots.length === 2 && continuesPush(cycle, counted))
            counted.pop();
        if (current === 'stroking' && followsPause(cycle, counted)) reportSet();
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
        const all = [...counted, ...undecided.filter((cycle) => !isGlidingFoot(cycle, next))];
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
            countUndecided(proven, (other) => !isGlidingFoot(other, proven));
            return;
        }
        // A cycle of unknown curve fits any circle, so it is no evidence for one.
        const evidence = undecided.filter((other) =>
            isCrossovers(proven) ? other.pattern === proven : fitsPattern(other, proven),
        );
        if (evidence.length >= PATTERN_CHANGE_CYCLE_COUNT) changePattern(proven);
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
