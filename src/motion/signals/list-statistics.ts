/** Statistics over plain lists. An empty list gives NaN. */

export function getAverage(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getMedian(values: number[]): number {
    const sorted = [...values].sort((a, b) => a - b);
    return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** Each value minus the one before it. */
export function listDifferences(values: number[]): number[] {
    return values.slice(1).map((value, index) => value - values[index]);
}
