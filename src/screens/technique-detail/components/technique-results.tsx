import { useTranslation } from 'react-i18next';

import type { TechniqueId } from '@/catalog/terms';
import { DatedAttemptRow } from '@/components/attempts/attempt-row';
import { TrendChart } from '@/components/charts/trend-chart';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { StatisticGrid } from '@/components/layout/statistic-grid';
import { Text } from '@/components/primitives/text';
import { QueryState } from '@/components/states/query-state';
import { openAttempt } from '@/helpers/navigation';
import type { TechniqueProgress } from '@/hooks/data-types';
import { useTechniqueAttempts } from '@/hooks/use-attempts';
import { useTechniqueProgress } from '@/hooks/use-progress';

const TREND_DAY_COUNT = 30;
const RECENT_ATTEMPT_COUNT = 5;

function ScoreCard({ progress }: { progress: TechniqueProgress }) {
    const { t } = useTranslation();
    const { scores, points, range, attemptCount } = progress;

    if (scores === null) {
        return (
            <Card>
                <Text color="muted">{t('detail.noScores')}</Text>
            </Card>
        );
    }
    return (
        <Card gap={4}>
            <StatisticGrid
                statistics={[
                    { label: t('detail.best'), value: scores.bestScore },
                    { label: t('detail.last'), value: scores.lastScore },
                    {
                        label: t('detail.attempts', { count: TREND_DAY_COUNT }),
                        value: attemptCount,
                    },
                ]}
            />
            {points.length > 0 && <TrendChart points={points} range={range} height={84} />}
        </Card>
    );
}

export function TechniqueResults({ techniqueId }: { techniqueId: TechniqueId }) {
    const { t } = useTranslation();
    const progressQuery = useTechniqueProgress(techniqueId, TREND_DAY_COUNT);
    const attempts = useTechniqueAttempts(techniqueId).data ?? [];

    return (
        <>
            <Section title={t('detail.scores')}>
                <QueryState query={progressQuery}>
                    {(progress) => <ScoreCard progress={progress} />}
                </QueryState>
            </Section>
            {attempts.length > 0 && (
                <Section title={t('detail.recent')}>
                    <Card hasRows>
                        {attempts.slice(0, RECENT_ATTEMPT_COUNT).map((attempt) => (
                            <DatedAttemptRow
                                key={attempt.id}
                                attempt={attempt}
                                onPress={() => openAttempt(attempt.id)}
                            />
                        ))}
                    </Card>
                </Section>
            )}
        </>
    );
}
