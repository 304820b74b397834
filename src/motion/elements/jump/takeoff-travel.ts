import type { BootSignals } from '../../signals/motion-signals';
import { readValues } from '../../signals/statistics';

/** The take-off edge, in ms before the take-off. After it the blade pivots on its toe. */
const EDGE_START_MS = 720;
const EDGE_END_MS = 120;
/** Above this rate the edge hooks into the take-off. */
const HOOK_RATE_DPS = 100;
/** Samples of the hook are weighted by their rate, so that noise at a lower rate counts less. */
const FULL_HOOK_RATE_DPS = 400;
/** Below this rate a glide is straight, and its direction cannot be observed. */
const STRAIGHT_RATE_DPS = 10;
/** A beginner's edge gives this much sideways acceleration. */
const DECISIVE_EDGE_G = 0.07;
/** A skidding blade gives up to this much with either sign; a carving one gives several g. */
const DECISIVE_HOOK_G = 0.7;
/** A steady edge counts as much as a hook of this many `DECISIVE_HOOK_G`. */
const EDGE_WEIGHT = 1.5;
/** Until the orientation filter has run this long, its error exceeds the lean of an edge. */
const SETTLED_MS = 5000;

export function isOrientationSettled(boot: BootSignals, timeMs: number): boolean {
    return timeMs - boot.pitchDeg.range.startMs >= SETTLED_MS;
}

function getAverage(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

/**
 * From -1 for a boot that travels backward to 1 for one that travels forward. A blade accelerates
 * sideways by its speed times its yaw rate, so their signs give the sign of the speed.
 */
export function getBootTravel(boot: BootSignals, takeoffMs: number): number {
    const startMs = takeoffMs - EDGE_START_MS;
    const endMs = takeoffMs - EDGE_END_MS;
    const accelsG = readValues(boot.leftwardAccelG, startMs, endMs);
    const edgeAccelsG: number[] = [];
    const hookAccelsG: number[] = [];
    readValues(boot.yawRateDps, startMs, endMs).forEach((rateDps, index) => {
        if (Math.abs(rateDps) < HOOK_RATE_DPS) {
            edgeAccelsG.push(accelsG[index] * Math.tanh(rateDps / STRAIGHT_RATE_DPS));
        } else {
            hookAccelsG.push((accelsG[index] * rateDps) / FULL_HOOK_RATE_DPS);
        }
    });
    const edgeWeight = isOrientationSettled(boot, takeoffMs) ? EDGE_WEIGHT : 0;
    const edgeTravel = Math.tanh(getAverage(edgeAccelsG) / DECISIVE_EDGE_G);
    return Math.tanh(edgeWeight * edgeTravel + getAverage(hookAccelsG) / DECISIVE_HOOK_G);
}
