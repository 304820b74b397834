import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { DayRange } from '@/helpers/day-keys';
import { formatDay } from '@/helpers/format';
import type { TrendPoint } from '@/hooks/data-types';

import { VStack } from '../primitives/stack';
import { AxisLabels } from './axis-labels';
import { findNearest } from './find-nearest';
import { GridLine } from './grid-line';
import { ScrubArea } from './scrub-area';
import { SeriesLine } from './series-line';
import { getDayFraction, layOutTrend } from './trend-geometry';

const PLOT_PADDING_PT = 7;

/** Beyond this many points, markers of the usual size would merge into a band. */
const DENSE_POINT_COUNT = 30;

interface TrendChartProps {
    /** At least one. */
    points: TrendPoint[];
    range: DayRange;
    height: number;
}

export function TrendChart({ points, range, height }: TrendChartProps) {
    const { t } = useTranslation('common');
    const { colors } = useUnistyles().theme;
    const [scrubFraction, setScrubFraction] = useState<number | null>(null);
    const scrubbedPoint =
        scrubFraction === null
            ? null
            : findNearest(points, scrubFraction, (point) => getDayFraction(point, range));
    const highlightedDayKey = (scrubbedPoint ?? points[points.length - 1]).dayKey;
    const markerRadius = points.length > DENSE_POINT_COUNT ? 2 : 3.5;

    function describePoint({ dayKey, averageScore }: TrendPoint) {
        return t('trend.point', { day: formatDay(dayKey, range.lastDayKey), score: averageScore });
    }

    function renderPlot(width: number) {
        const area = { width, height, padding: PLOT_PADDING_PT };
        const { markers, ticks } = layOutTrend(points, range, area);
        return (
            <>
                {ticks.map(({ score, y }) => (
                    <GridLine key={score} y={y} plotWidth={width} label={String(score)} />
                ))}
                <SeriesLine points={markers} />
                {markers.map(({ dayKey, x, y }) => (
                    <Circle
                        key={dayKey}
                        cx={x}
                        cy={y}
                        r={dayKey === highlightedDayKey ? 6 : markerRadius}
                        fill={dayKey === highlightedDayKey ? colors.text : colors.accentText}
                    />
                ))}
            </>
        );
    }

    return (
        <VStack gap={1.5}>
            <ScrubArea
                label={t('trend.label', { points: points.map(describePoint).join(', ') })}
                height={height}
                onScrub={setScrubFraction}
            >
                {renderPlot}
            </ScrubArea>
            <AxisLabels
                start={formatDay(range.firstDayKey, range.lastDayKey)}
                middle={scrubbedPoint ? describePoint(scrubbedPoint) : undefined}
                end={t('today')}
            />
        </VStack>
    );
}
