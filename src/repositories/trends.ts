import type { DayKey } from '@/helpers/day-keys';

export interface TrendPoint {
    dayKey: DayKey;
    averageScore: number;
    attemptCount: number;
}

export interface Trend {
    /** One point per skated day, oldest first. */
    points: TrendPoint[];
    attemptCount: number;
    /** The mean over attempts, so a day weighs by its attempt count. */
    averageScore: number | null;
    /** The last point minus the first; null with fewer than two points. */
    scoreChange: number | null;
}

export interface DayTotal {
    dayKey: DayKey;
    scoreSum: number;
    attemptCount: number;
}

/** `dayTotals` holds one entry per day, oldest first. */
export function buildTrend(dayTotals: DayTotal[]): Trend {
    const points = dayTotals.map(({ dayKey, scoreSum, attemptCount }) => ({
        dayKey,
        averageScore: Math.round(scoreSum / attemptCount),
        attemptCount,
    }));
    const scoreSum = dayTotals.reduce((sum, day) => sum + day.scoreSum, 0);
    const attemptCount = dayTotals.reduce((sum, day) => sum + day.attemptCount, 0);
    return {
        points,
        attemptCount,
        averageScore: attemptCount > 0 ? Math.round(scoreSum / attemptCount) : null,
        scoreChange:
            points.length > 1
                ? points[points.length - 1].averageScore - points[0].averageScore
                : null,
    };
}
