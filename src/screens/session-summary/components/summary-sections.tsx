import { useTranslation } from 'react-i18next';

import { AttemptRow } from '@/components/attempts/attempt-row';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { StatisticGrid } from '@/components/layout/statistic-grid';
import { Text } from '@/components/primitives/text';
import { RowScore } from '@/components/technique/row-score';
import { TechniqueRow } from '@/components/technique/technique-row';
import { TodoRing } from '@/components/technique/todo-ring';
import { formatStopwatch, formatTimeOfDay, joinDetails, NO_VALUE } from '@/helpers/format';
import { openTechnique } from '@/helpers/navigation';
import type { Attempt, SessionSummary } from '@/hooks/data-types';

export function TotalsCard({ summary }: { summary: SessionSummary }) {
    const { t } = useTranslation('screens', { keyPrefix: 'summary.totals' });

    return (
        <Card>
            <StatisticGrid
                statistics={[
                    { label: t('activeTime'), value: formatStopwatch(summary.session.activeMs) },
                    { label: t('attempts'), value: summary.attemptCount },
                    { label: t('average'), value: summary.averageScore ?? NO_VALUE },
                    { label: t('jumps'), value: summary.jumpCount },
                    { label: t('unrecognized'), value: summary.unrecognizedCount },
                    { label: t('best'), value: summary.bestScore ?? NO_VALUE },
                ]}
            />
        </Card>
    );
}

export function PersonalBests({ attempts }: { attempts: Attempt[] }) {
    const { t } = useTranslation();

    return (
        <Section title={t('summary.personalBests', { count: attempts.length })}>
            <Card hasRows>
                {attempts.map((attempt) => (
                    <AttemptRow
                        key={attempt.id}
                        attempt={attempt}
                        description={formatTimeOfDay(attempt.startedAtMs)}
                    />
                ))}
            </Card>
        </Section>
    );
}

export function TechniqueTotals({ techniques }: Pick<SessionSummary, 'techniques'>) {
    const { t } = useTranslation(['screens', 'common']);

    return (
        <Section title={t('summary.techniques')}>
            <Card hasRows>
                {techniques.map(({ techniqueId, attemptCount, averageScore, bestScore }) => (
                    <TechniqueRow
                        key={techniqueId}
                        techniqueId={techniqueId}
                        tileSize={44}
                        description={joinDetails(
                            t('common:attemptCount', { count: attemptCount }),
                            t('common:bestScore', { score: bestScore }),
                        )}
                        trailing={
                            <RowScore score={averageScore} caption={t('common:averageShort')} />
                        }
                        onPress={() => openTechnique(techniqueId)}
                    />
                ))}
            </Card>
        </Section>
    );
}

export function PlanCompletion({ summary }: { summary: SessionSummary }) {
    const { t } = useTranslation();

    return (
        <Section
            title={t('today.plan.title')}
            trailing={
                <Text variant="detail" color="muted">
                    {t('summary.planProgress', { ...summary.todoProgress })}
                </Text>
            }
        >
            <Card hasRows>
                {summary.todoItems.map((item) => (
                    <TechniqueRow
                        key={item.id}
                        techniqueId={item.techniqueId}
                        tileSize={44}
                        description={t('summary.itemProgress', { ...item })}
                        trailing={<TodoRing item={item} />}
                    />
                ))}
            </Card>
        </Section>
    );
}
