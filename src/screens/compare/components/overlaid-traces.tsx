import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FEET, getOtherFoot, type Foot } from '@/catalog/terms';
import { getFlightSpan } from '@/components/attempts/flight-span';
import { TraceChart } from '@/components/charts/trace-chart';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { Card } from '@/components/layout/card';
import { Text } from '@/components/primitives/text';
import { QueryState } from '@/components/states/query-state';
import type { Attempt } from '@/hooks/data-types';
import { useTraces, type TraceSample } from '@/hooks/use-traces';

/** Shifts `samples` by `offsetMs`, and drops those that would precede the time axis. */
function shiftSamples(samples: TraceSample[], offsetMs: number): TraceSample[] {
    return samples
        .map((sample) => ({ ...sample, timeMs: sample.timeMs + offsetMs }))
        .filter(({ timeMs }) => timeMs >= 0);
}

interface OverlaidTracesProps {
    attempt: Attempt;
    reference: Attempt;
    attemptLabel: string;
    referenceLabel: string;
}

/** One foot of both attempts on one chart. Jumps are aligned at their take-off. */
export function OverlaidTraces({
    attempt,
    reference,
    attemptLabel,
    referenceLabel,
}: OverlaidTracesProps) {
    const { t } = useTranslation(['screens', 'common']);
    const attemptTraces = useTraces(attempt.id);
    const referenceTraces = useTraces(reference.id);
    const [chosenFoot, setChosenFoot] = useState<Foot>('left');
    const flight = getFlightSpan(attempt);
    const referenceFlight = getFlightSpan(reference);
    const offsetMs = flight && referenceFlight ? flight.startMs - referenceFlight.startMs : 0;

    function listSeries(foot: Foot) {
        const findSamples = (traces: typeof attemptTraces) =>
            traces.data?.find((trace) => trace.foot === foot)?.samples ?? [];
        return [
            { label: attemptLabel, samples: findSamples(attemptTraces), isSecond: false },
            {
                label: referenceLabel,
                samples: shiftSamples(findSamples(referenceTraces), offsetMs),
                isSecond: true,
            },
        ].filter(({ samples }) => samples.length > 0);
    }

    function renderChart() {
        const recordedFeet = FEET.filter((foot) => listSeries(foot).length > 0);
        const foot = recordedFeet.includes(chosenFoot) ? chosenFoot : getOtherFoot(chosenFoot);
        const series = listSeries(foot);
        const isPruned = attemptTraces.data?.length === 0 || referenceTraces.data?.length === 0;
        return (
            <>
                {series.length > 0 && <TraceChart series={series} flight={flight} />}
                {recordedFeet.length > 1 && (
                    <SegmentedControl
                        label={t('compare.foot')}
                        surface="raised"
                        options={FEET.map((value) => ({
                            value,
                            label: t(`common:skate.${value}`),
                        }))}
                        value={foot}
                        onChange={setChosenFoot}
                    />
                )}
                {isPruned && (
                    <Text variant="detail" color="muted">
                        {t('common:trace.pruned')}
                    </Text>
                )}
            </>
        );
    }

    return (
        <Card gap={2}>
            <QueryState query={attemptTraces}>
                {() => <QueryState query={referenceTraces}>{renderChart}</QueryState>}
            </QueryState>
        </Card>
    );
}
