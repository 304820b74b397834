import type { BootSignals } from '../../signals/motion-signals';
import { getLatest, getValueAt } from '../../signals/statistics';
import { isCrossovers, type Pattern } from './cycles';

const ACTIVITY_WINDOW_MS = 240;
/** The final glide lasts this many times the longest one inside the set. */
const FINAL_GLIDE_FACTOR = 1.5;

/**
 * The boots are working while a yaw rate changes, within `ACTIVITY_WINDOW_MS`, by `shareOfRange`
 * of the last swing's range or by `changeDps`. The final glide lasts `minGlideMs` or more.
 */
const LIMITS = {
    /** Swizzles can slow down to a crawl from one to the next. */
    swizzles: { shareOfRange: 0.13, changeDps: 9, minGlideMs: 1300 },
    /** One of two boots is always stepping, and leaving the circle must not count as work. */
    twoSensorCrossovers: { shareOfRange: 0.22, changeDps: 30, minGlideMs: 1000 },
    other: { shareOfRange: 0.13, changeDps: 20, minGlideMs: 1300 },
};

/** Tells the glide that ends a set from the glides between its repetitions. */
export interface GlideTimer {
    /** `rateRangeDps` is the swing's highest minus its lowest yaw rate. */
    addSwing(pattern: Pattern | null, rateRangeDps: number): void;
    /** Call at every step. Returns true once the final glide has lasted long enough. */
    update(nowMs: number): boolean;
}

export function createGlideTimer(boots: BootSignals[], startMs: number): GlideTimer {
    let currentPattern: Pattern | null = null;
    let limits = LIMITS.other;
    let activeChangeDps = 0;
    let latestActivityMs = startMs;
    let longestGlideMs = 0;

    function changePattern(pattern: Pattern): void {
        currentPattern = pattern;
        const hasTwoSensors = boots.length === 2;
        limits = pattern === 'swizzles' ? LIMITS.swizzles : LIMITS.other;
        if (hasTwoSensors && isCrossovers(pattern)) limits = LIMITS.twoSensorCrossovers;
        // The glide into a pattern is not one of its own, except a single boot's between pushes.
        if (hasTwoSensors || pattern !== 'stroking') longestGlideMs = 0;
    }

    function addSwing(pattern: Pattern | null, rateRangeDps: number): void {
        if (pattern !== null && pattern !== currentPattern) changePattern(pattern);
        activeChangeDps = Math.min(limits.changeDps, limits.shareOfRange * rateRangeDps);
    }

    function isActive(nowMs: number): boolean {
        for (let index = 0; index < boots.length; index++) {
            const rate = boots[index].yawRateDps;
            const changeDps = getLatest(rate) - getValueAt(rate, nowMs - ACTIVITY_WINDOW_MS);
            if (changeDps > activeChangeDps || changeDps < -activeChangeDps) return true;
        }
        return false;
    }

    function update(nowMs: number): boolean {
        const glideMs = nowMs - latestActivityMs;
        if (!isActive(nowMs)) {
            return glideMs > limits.minGlideMs && glideMs > FINAL_GLIDE_FACTOR * longestGlideMs;
        }
        if (glideMs > longestGlideMs) longestGlideMs = glideMs;
        latestActivityMs = nowMs;
        return false;
    }

    return { addSwing, update };
}
