import { interpolate } from 'react-native-reanimated';

import { countDaysBetween, type DayRange } from '@/helpers/day-keys';
import type { TrendPoint } from '@/hooks/data-types';

/** The score axis starts and ends on a multiple of this, which keeps its midpoint round. */
const SCORE_AXIS_STEP = 20;

interface PlotArea {
    width: number;
    height: number;
    /** Keeps a point's marker inside the area. */
    padding: number;
}

export function getScoreDomain(points: TrendPoint[]): [number, number] {
    const scores = points.map((point) => point.averageScore);
    const minimum = Math.floor((Math.min(...scores) - 1) / SCORE_AXIS_STEP) * SCORE_AXIS_STEP;
    const maximum = Math.ceil((Math.max(...scores) + 1) / SCORE_AXIS_STEP) * SCORE_AXIS_STEP;
    return [Math.max(minimum, 0), Math.min(maximum, 100)];
}

/** The position of `point` on the date axis of `range`, from 0 to 1. */
export function getDayFraction(point: TrendPoint, { firstDayKey, lastDayKey }: DayRange): number {
    return countDaysBetween(firstDayKey, point.dayKey) / countDaysBetween(firstDayKey, lastDayKey);
}

/** Places `points`, of which there must be at least one, on a true date axis. */
export function layOutTrend(points: TrendPoint[], range: DayRange, area: PlotArea) {
    const [minimum, maximum] = getScoreDomain(points);
    const scaleX = (fraction: number) =>
        interpolate(fraction, [0, 1], [area.padding, area.width - area.padding]);
    const scaleY = (score: number) =>
        interpolate(score, [minimum, maximum], [area.height - area.padding, area.padding]);
    const markers = points.map((point) => ({
        dayKey: point.dayKey,
        x: scaleX(getDayFraction(point, range)),
        y: scaleY(point.averageScore),
    }));

    return {
        markers,
        ticks: [minimum, (minimum + maximum) / 2, maximum].map((score) => ({
            score,
            y: scaleY(score),
        })),
    };
}
