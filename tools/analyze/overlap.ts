import type { TimeRange } from '@/motion/signals/signal';
import type { DetectedElement } from '@/motion/types';

/** Negative when the ranges are apart. */
export function getOverlapMs(a: TimeRange, b: TimeRange): number {
    return Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs);
}

export function getElementRange({ startMs, durationMs }: DetectedElement): TimeRange {
    return { startMs, endMs: startMs + durationMs };
}

/** The item that overlaps `range` the most, or undefined if none touches it. */
export function findMostOverlapping<Item>(
    items: Item[],
    range: TimeRange,
    getRange: (item: Item) => TimeRange,
): Item | undefined {
    const getItemOverlapMs = (item: Item) => getOverlapMs(getRange(item), range);
    return items
        .filter((item) => getItemOverlapMs(item) >= 0)
        .sort((a, b) => getItemOverlapMs(b) - getItemOverlapMs(a))[0];
}
