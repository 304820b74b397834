import * as fc from 'fast-check';

import { createBootBuffers, createMotionSignals } from '../../signals/motion-signals';
import type { Cycle, Pattern } from './cycles';
import { createSetCounter, type CountedSet } from './set-counter';

const { boots } = createMotionSignals(
    { left: createBootBuffers(), right: createBootBuffers() },
    { startMs: 0, endMs: 0 },
);
const BEAT_INTERVAL_MS = 1000;
const CURVE_RATES_DPS: Partial<Record<Pattern, number>> = { counterclockwise: 30, clockwise: -30 };

function createCycle(pattern: Pattern | null, index: number, bootIndex = index % 2): Cycle {
    const beatMs = index * BEAT_INTERVAL_MS;
    const isCrossover = pattern === 'clockwise' || pattern === 'counterclockwise';
    return {
        boot: boots[bootIndex],
        startMs: beatMs - 600,
        apexMs: beatMs - 300,
        beatMs,
        endMs: beatMs + 300,
        amplitudeDeg: 30,
        footwork: isCrossover ? null : pattern,
        curveRateDps: pattern === null ? NaN : (CURVE_RATES_DPS[pattern] ?? 0),
        pattern,
    };
}

function countSets(cycles: Cycle[]): CountedSet[] {
    const sets: CountedSet[] = [];
    const counter = createSetCounter(boots, (set) => sets.push(set));
    cycles.forEach(counter.addCycle);
    counter.finish();
    return sets;
}

/** Each run is a pattern and its number of cycles, which alternate between the boots. */
function countRuns(...runs: [Pattern, number][]): [Pattern, number][] {
    const patterns = runs.flatMap(([pattern, count]) => Array<Pattern>(count).fill(pattern));
    const cycles = patterns.map((pattern, index) => createCycle(pattern, index));
    return countSets(cycles).map((set) => [set.pattern, set.repetitionCount]);
}

test('a stroke takes one boot and a crossover both', () => {
    expect(countRuns(['stroking', 6], ['clockwise', 10])).toEqual([
        ['stroking', 6],
        ['clockwise', 5],
    ]);
});

test('a single cycle of another pattern does not split a set', () => {
    expect(countRuns(['slalom', 3], ['stroking', 1], ['slalom', 3])).toEqual([['slalom', 7]]);
});

test('crossovers that change their circle are two sets', () => {
    expect(countRuns(['clockwise', 8], ['counterclockwise', 8])).toEqual([
        ['clockwise', 4],
        ['counterclockwise', 4],
    ]);
});

test('crossovers are counted when only one boot swings enough to be seen', () => {
    const cycles = [0, 2, 4, 6, 8].map((index) => createCycle('clockwise', index));

    expect(countSets(cycles)).toMatchObject([{ repetitionCount: 5 }]);
});

test('a step after a pause does not make three strokes a set', () => {
    const cycles = [0, 1, 2, 5].map((index) => createCycle('stroking', index));

    expect(countSets(cycles)).toEqual([]);
});

test('any sequence of cycles gives sets of 4 to 8 repetitions that share no cycle', () => {
    const runArbitrary = fc.tuple(
        fc.constantFrom<Pattern | null>('stroking', 'swizzles', 'slalom', 'clockwise', null),
        fc.array(fc.constantFrom(0, 1), { maxLength: 24, size: 'max' }),
    );

    fc.assert(
        fc.property(fc.array(runArbitrary), (runs) => {
            const cycles = runs
                .flatMap(([pattern, bootIndexes]) => bootIndexes.map((boot) => ({ pattern, boot })))
                .map(({ pattern, boot }, index) => createCycle(pattern, index, boot));

            const sets = countSets(cycles);

            const counts = sets.map((set) => set.repetitionCount);
            const countedCycles = sets.flatMap((set) => set.cycles);
            expect(counts.filter((count) => count < 4 || count > 8)).toEqual([]);
            expect(new Set(countedCycles).size).toBe(countedCycles.length);
        }),
        { seed: 1, numRuns: 300 },
    );
});
