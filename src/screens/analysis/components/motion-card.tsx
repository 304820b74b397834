import { useTranslation } from 'react-i18next';

import { getFlightSpan } from '@/components/attempts/flight-span';
import { TraceChart } from '@/components/charts/trace-chart';
import { Card } from '@/components/layout/card';
import { StatisticGrid } from '@/components/layout/statistic-grid';
import { Text } from '@/components/primitives/text';
import { QueryState } from '@/components/states/query-state';
import { formatSeconds } from '@/helpers/format';
import type { Attempt } from '@/hooks/data-types';
import { useTraces } from '@/hooks/use-traces';
import { useUnits } from '@/hooks/use-units';
import { listStatistics } from '@/scoring/describe-measurements';

export function MotionCard({ attempt }: { attempt: Attempt }) {
    const { t } = useTranslation(['screens', 'common']);
    const units = useUnits();
    const tracesQuery = useTraces(attempt.id);
    const { techniqueId, measurements, durationMs, peakRotationDps } = attempt;

    return (
        <Card gap={5}>
            <StatisticGrid
                statistics={[
                    { label: t('analysis.duration'), value: formatSeconds(durationMs), unit: 's' },
                    {
                        label: t('analysis.peakRotation'),
                        value: Math.round(peakRotationDps),
                        unit: '°/s',
                    },
                    ...(techniqueId ? listStatistics(techniqueId, measurements, units) : []),
                ]}
            />
            <QueryState query={tracesQuery}>
                {(traces) =>
                    traces.length > 0 ? (
                        <TraceChart
                            flight={getFlightSpan(attempt)}
                            series={traces.map(({ foot, samples }) => ({
                                label: t(`common:foot.${foot}`),
                                samples,
                                isSecond: foot === 'right',
                            }))}
                        />
                    ) : (
                        <Text variant="detail" color="muted">
                            {t('common:trace.pruned')}
                        </Text>
                    )
                }
            </QueryState>
        </Card>
    );
}
