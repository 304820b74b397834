import { ticks } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { interpolate } from 'react-native-reanimated';
import { Line, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { formatSeconds } from '@/helpers/format';
import type { TraceSample } from '@/hooks/use-traces';

import { SegmentedControl } from '../forms/segmented-control';
import { HStack, VStack } from '../primitives/stack';
import { AxisLabels } from './axis-labels';
import { findNearest } from './find-nearest';
import { GridLine } from './grid-line';
import { ScrubArea } from './scrub-area';
import { FlightLegend, SeriesLegend } from './series-legend';
import { SeriesLine } from './series-line';

const HEIGHT_PT = 132;
const PLOT_PADDING_PT = 7;
const TICK_COUNT = 3;
const QUANTITIES = ['rotationDps', 'edgeDeg'] as const;

interface TraceSeries {
    label: string;
    /** At least one. */
    samples: TraceSample[];
    isSecond: boolean;
}

interface TraceChartProps {
    series: TraceSeries[];
    /** Shaded behind the lines. */
    flight?: { startMs: number; endMs: number };
}

/** Motion traces on one time axis, switchable between rotation rate and edge angle. */
export function TraceChart({ series, flight }: TraceChartProps) {
    const { t } = useTranslation('common');
    const { colors } = useUnistyles().theme;
    const [quantity, setQuantity] = useState<(typeof QUANTITIES)[number]>('rotationDps');
    const [scrubFraction, setScrubFraction] = useState<number | null>(null);
    const allSamples = series.flatMap(({ samples }) => samples);
    const durationMs = Math.max(...allSamples.map((sample) => sample.timeMs));
    const scrubMs = scrubFraction === null ? null : scrubFraction * durationMs;

    function describeSeries({ label, samples }: TraceSeries) {
        if (scrubMs === null) {
            return label;
        }
        const value = Math.round(findNearest(samples, scrubMs, ({ timeMs }) => timeMs)[quantity]);
        return `${label} ${t(`trace.${quantity}.value`, { value })}`;
    }

    function renderPlot(plotWidth: number) {
        const values = allSamples.map((sample) => sample[quantity]);
        const [minimum, maximum] = [Math.min(0, ...values), Math.max(1, ...values)];
        const scaleX = (timeMs: number) => interpolate(timeMs, [0, durationMs], [0, plotWidth]);
        const scaleY = (value: number) =>
            interpolate(value, [minimum, maximum], [HEIGHT_PT - PLOT_PADDING_PT, PLOT_PADDING_PT]);
        const toPoint = (sample: TraceSample) => ({
            x: scaleX(sample.timeMs),
            y: scaleY(sample[quantity]),
        });
        return (
            <>
                {flight && (
                    <Rect
                        x={scaleX(flight.startMs)}
                        width={scaleX(flight.endMs - flight.startMs)}
                        height={HEIGHT_PT}
                        rx={8}
                        fill={colors.raised}
                    />
                )}
                {ticks(minimum, maximum, TICK_COUNT).map((tick) => (
                    <GridLine key={tick} y={scaleY(tick)} plotWidth={plotWidth} label={`${tick}`} />
                ))}
                {series.map(({ label, samples, isSecond }) => (
                    <SeriesLine key={label} points={samples.map(toPoint)} isSecond={isSecond} />
                ))}
                {scrubMs !== null && (
                    <Line
                        x1={scaleX(scrubMs)}
                        x2={scaleX(scrubMs)}
                        y2={HEIGHT_PT}
                        stroke={colors.text}
                    />
                )}
            </>
        );
    }

    function formatTime(timeMs: number) {
        return t('duration.seconds', { seconds: formatSeconds(timeMs) });
    }

    return (
        <VStack gap={3}>
            <HStack style={styles.legend}>
                {series.map((item) => (
                    <SeriesLegend
                        key={item.label}
                        label={describeSeries(item)}
                        isSecond={item.isSecond}
                    />
                ))}
                {flight && <FlightLegend />}
            </HStack>
            <VStack gap={1.5}>
                <ScrubArea
                    label={t(`trace.${quantity}.description`)}
                    height={HEIGHT_PT}
                    onScrub={setScrubFraction}
                >
                    {renderPlot}
                </ScrubArea>
                <AxisLabels
                    start={t('duration.seconds', { seconds: 0 })}
                    middle={scrubMs === null ? undefined : formatTime(scrubMs)}
                    end={formatTime(durationMs)}
                />
            </VStack>
            <SegmentedControl
                label={t('trace.quantity')}
                surface="raised"
                options={QUANTITIES.map((value) => ({ value, label: t(`trace.${value}.label`) }))}
                value={quantity}
                onChange={setQuantity}
            />
        </VStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    legend: { flexWrap: 'wrap', columnGap: theme.space(3), rowGap: theme.space(1) },
}));
