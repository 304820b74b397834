import { getAverage } from '@/motion/signals/list-statistics';

export function getRootMeanSquare(values: number[]): number {
    return Math.sqrt(getAverage(values.map((value) => value * value)));
}

/** Nearest-rank percentile; NaN for no values. */
export function getPercentile(values: number[], percent: number): number {
    const sorted = [...values].sort((a, b) => a - b);
    return sorted[Math.ceil((percent / 100) * sorted.length) - 1] ?? NaN;
}

export function listSeeds(firstSeed: number, count: number): number[] {
    return Array.from({ length: count }, (_, index) => firstSeed + index);
}
