/** Swings that look like a repetition and are not. `counted` is the set so far. */
import { listDifferences } from '../../signals/list-statistics';
import { fitsPattern, type Cycle, type Pattern } from './cycles';

/** The longest stroke. */
const MAX_PUSH_MS = 2000;
/** A boot that swings again within this share of the other's period has swung twice. */
const MAX_REPEAT_SHARE_OF_PERIOD = 0.7;
/** A stroke this much longer than every earlier one of its set contains a pause. */
const MIN_PAUSE_MS = 1100;

function listGapsMs(cycles: Cycle[]): number[] {
    return listDifferences(cycles.map((cycle) => cycle.beatMs));
}

/** On a straight path, a swing without footwork is the gliding foot weaving between pushes. */
export function isGlidingFoot(cycle: Cycle, pattern: Pattern): boolean {
    return cycle.footwork === null && !fitsPattern(cycle, pattern);
}

/** A long push swings twice: the blade carves inward, and then the leg extends and returns. */
export function continuesPush({ boot, beatMs }: Cycle, counted: Cycle[]): boolean {
    const last = counted.at(-1);
    return last?.boot === boot && beatMs - last.beatMs < MAX_PUSH_MS;
}

/** A crossing foot can swing twice before the other foot is due again. */
export function repeatsCrossover({ boot, beatMs }: Cycle, counted: Cycle[]): boolean {
    const last = counted.at(-1);
    const periodMs = listGapsMs(counted.filter((cycle) => cycle.boot !== boot)).pop() ?? 0;
    return last?.boot === boot && beatMs - last.beatMs < MAX_REPEAT_SHARE_OF_PERIOD * periodMs;
}

/** Keeps the steps into an element from joining the strokes that approached it. */
export function followsPause(cycle: Cycle, counted: Cycle[]): boolean {
    const gapsMs = listGapsMs([...counted, cycle]);
    const latestGapMs = gapsMs.pop() ?? 0;
    return gapsMs.length >= 2 && latestGapMs > Math.max(...gapsMs) + MIN_PAUSE_MS;
}
