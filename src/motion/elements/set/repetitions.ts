import type { BootSignals } from '../../signals/motion-signals';
import { isCrossovers, type Cycle, type Pattern } from './cycles';
import { getMedian } from '../../signals/list-statistics';

/** A remainder shorter than this is not a set. */
const MIN_REPETITION_COUNT = 4;
/** Repetitions resemble each other. A swing this many times larger or smaller is a stray step. */
const MAX_AMPLITUDE_FACTOR = 2;
/** The two strides of four strokes differ by less than this, unless one contains a pause. */
const MAX_STRIDE_FACTOR = 1.3;
/** A foot that crosses or pushes swings further than this. */
const MAX_WOBBLE_AMPLITUDE_DEG = 20;

/** Strokes and slalom curves alternate between the boots; the others need both boots for one. */
export function isAlternating(pattern: Pattern): boolean {
    return pattern === 'stroking' || pattern === 'slalom';
}

export function groupByBoot(cycles: Cycle[], boots: BootSignals[]): Cycle[][] {
    return boots.map((boot) => cycles.filter((cycle) => cycle.boot === boot));
}

/** One boot can swing too little to be seen, so the other one's count decides. */
export function countRepetitions(cycles: Cycle[], pattern: Pattern, boots: BootSignals[]): number {
    return isAlternating(pattern)
        ? (2 * cycles.length) / boots.length
        : Math.max(...groupByBoot(cycles, boots).map((bootCycles) => bootCycles.length));
}

function hasTypicalAmplitude(cycle: Cycle, _index: number, bootCycles: Cycle[]): boolean {
    const ratio = cycle.amplitudeDeg / getMedian(bootCycles.map((other) => other.amplitudeDeg));
    return ratio < MAX_AMPLITUDE_FACTOR && ratio > 1 / MAX_AMPLITUDE_FACTOR;
}

/** Three strokes are the usual approach to an element, so a fourth has to be certain. */
function isFourEvenStrokes(cyclesByBoot: Cycle[][]): boolean {
    if (cyclesByBoot.length < 2 || cyclesByBoot[0].length !== 2) return false;
    const [leftMs, rightMs] = cyclesByBoot.map(([first, second]) => second.beatMs - first.beatMs);
    return Math.max(leftMs / rightMs, rightMs / leftMs) < MAX_STRIDE_FACTOR;
}

/** In crossovers both feet step. Small swings of one alone are the free foot of an edge glide. */
function isFreeFootWobble(cyclesByBoot: Cycle[][]): boolean {
    const amplitudesDeg = cyclesByBoot.flat().map((cycle) => cycle.amplitudeDeg);
    return (
        cyclesByBoot.some((bootCycles) => bootCycles.length <= 1) &&
        getMedian(amplitudesDeg) < MAX_WOBBLE_AMPLITUDE_DEG
    );
}

/** True if `cycles` hold enough repetitions for a set, not counting stray steps. */
export function isLongEnough(cycles: Cycle[], pattern: Pattern, boots: BootSignals[]): boolean {
    if (pattern === 'swizzles' || pattern === 'slalom') {
        return countRepetitions(cycles, pattern, boots) >= MIN_REPETITION_COUNT;
    }
    const regularByBoot = groupByBoot(cycles, boots).map((own) => own.filter(hasTypicalAmplitude));
    const regularCount = countRepetitions(regularByBoot.flat(), pattern, boots);
    if (regularCount < MIN_REPETITION_COUNT) return false;
    if (isCrossovers(pattern)) {
        if (isFreeFootWobble(regularByBoot)) return false;
        // A boot's first cycle cannot show the circle; the others must.
        const proven = cycles.filter((cycle) => cycle.pattern === pattern);
        return countRepetitions(proven, pattern, boots) >= MIN_REPETITION_COUNT - 1;
    }
    return regularCount > MIN_REPETITION_COUNT || isFourEvenStrokes(regularByBoot);
}
