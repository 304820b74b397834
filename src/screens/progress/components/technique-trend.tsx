import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { getTechnique } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';
import { Sparkline } from '@/components/charts/sparkline';
import { SubscoreBars } from '@/components/charts/subscore-bars';
import { TrendChart } from '@/components/charts/trend-chart';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { Separator } from '@/components/layout/separator';
import { StatisticGrid } from '@/components/layout/statistic-grid';
import { Icon } from '@/components/primitives/icon';
import { HStack, VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { QueryState } from '@/components/states/query-state';
import { RowScore } from '@/components/technique/row-score';
import { formatDifference, NO_VALUE } from '@/helpers/format';
import type { TechniqueProgress, TrendDayCount } from '@/hooks/data-types';
import { useTechniqueProgress } from '@/hooks/use-progress';

function DirectionRows({ directions }: Pick<TechniqueProgress, 'directions'>) {
    const { t } = useTranslation('common');

    return directions.map(({ direction, attemptCount, points, averageScore }) => (
        <ListRow
            key={direction}
            title={t(`direction.${direction}`)}
            description={t('attemptCount', { count: attemptCount })}
            leading={<Icon icon={direction === 'clockwise' ? RotateCw : RotateCcw} color="muted" />}
            trailing={
                <HStack gap={3}>
                    <Sparkline points={points} />
                    <RowScore score={averageScore} />
                </HStack>
            }
        />
    ));
}

interface TechniqueTrendProps {
    techniqueId: TechniqueId;
    dayCount: TrendDayCount;
}

export function TechniqueTrend({ techniqueId, dayCount }: TechniqueTrendProps) {
    const { t } = useTranslation(['screens', 'common']);
    const progressQuery = useTechniqueProgress(techniqueId, dayCount);

    function renderProgress(progress: TechniqueProgress) {
        const { points, range, scoreChange, averageScore, scores, attemptCount } = progress;
        return (
            <Card gap={4}>
                <HStack justify="space-between" style={styles.heading}>
                    <Text role="heading" variant="label">
                        {getTechnique(techniqueId).name}
                    </Text>
                    {scoreChange !== null && points.length > 1 && (
                        <Text
                            variant="detailLabel"
                            color={scoreChange > 0 ? 'accentText' : 'muted'}
                        >
                            {t('progress.change', {
                                change: formatDifference(scoreChange),
                                count: dayCount,
                            })}
                        </Text>
                    )}
                </HStack>
                {points.length > 0 ? (
                    <TrendChart points={points} range={range} height={160} />
                ) : (
                    <Text color="muted">{t('progress.notSkated', { count: dayCount })}</Text>
                )}
                <StatisticGrid
                    statistics={[
                        { label: t('progress.average'), value: averageScore ?? NO_VALUE },
                        { label: t('common:personalBest'), value: scores?.bestScore ?? NO_VALUE },
                        { label: t('progress.attempts'), value: attemptCount },
                    ]}
                />
                {points.length > 0 && (
                    <>
                        <Separator />
                        <SubscoreBars subscores={progress.subscoreAverages} />
                    </>
                )}
                {progress.directions.length > 0 && (
                    <VStack>
                        <DirectionRows directions={progress.directions} />
                    </VStack>
                )}
            </Card>
        );
    }

    return <QueryState query={progressQuery}>{renderProgress}</QueryState>;
}

const styles = StyleSheet.create((theme) => ({
    heading: { flexWrap: 'wrap', columnGap: theme.space(3) },
}));
