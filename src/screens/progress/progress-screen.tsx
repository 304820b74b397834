import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TechniqueId } from '@/catalog/terms';
import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { Sparkline } from '@/components/charts/sparkline';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { Screen } from '@/components/layout/screen';
import { HStack, VStack } from '@/components/primitives/stack';
import { MessageState } from '@/components/states/message-state';
import { QueryState } from '@/components/states/query-state';
import { RowScore } from '@/components/technique/row-score';
import { TechniqueRow } from '@/components/technique/technique-row';
import { joinDetails } from '@/helpers/format';
import type { ProgressOverviewRow, TrendDayCount } from '@/hooks/data-types';
import { useProgressOverview } from '@/hooks/use-progress';

import { TechniqueTrend } from './components/technique-trend';

const DAY_COUNTS: TrendDayCount[] = [7, 30, 90];

export function ProgressScreen() {
    const { t } = useTranslation(['screens', 'common']);
    const [dayCount, setDayCount] = useState<TrendDayCount>(30);
    const [chosenId, setChosenId] = useState<TechniqueId | null>(null);
    const overview = useProgressOverview(dayCount);

    function renderRow(row: ProgressOverviewRow) {
        return (
            <TechniqueRow
                key={row.techniqueId}
                techniqueId={row.techniqueId}
                tileSize={44}
                description={joinDetails(
                    t('common:attemptCount', { count: row.attemptCount }),
                    t('common:bestScore', { score: row.bestScore }),
                )}
                trailing={
                    <HStack gap={3}>
                        <Sparkline points={row.points} />
                        <RowScore score={row.averageScore} />
                    </HStack>
                }
                onPress={() => setChosenId(row.techniqueId)}
            />
        );
    }

    function renderOverview(rows: ProgressOverviewRow[]) {
        if (rows.length === 0) {
            return (
                <MessageState
                    illustration="emptyProgress"
                    title={t('progress.empty.title')}
                    description={t('progress.empty.description')}
                >
                    <Button label={t('common:goToToday')} onPress={() => router.navigate('/')} />
                </MessageState>
            );
        }
        const featuredRow = rows.find((row) => row.techniqueId === chosenId) ?? rows[0];
        return (
            <>
                <SegmentedControl
                    label={t('progress.period')}
                    options={DAY_COUNTS.map((count) => ({
                        value: count,
                        label: t('progress.days', { count }),
                    }))}
                    value={dayCount}
                    onChange={setDayCount}
                />
                <TechniqueTrend techniqueId={featuredRow.techniqueId} dayCount={dayCount} />
                <VStack>{rows.filter((row) => row !== featuredRow).map(renderRow)}</VStack>
            </>
        );
    }

    return (
        <Screen
            // A new scroll view starts at the top, where the chosen technique's chart is.
            key={chosenId}
            isTab
            title={t('progress.title')}
            actions={
                <IconButton
                    icon={History}
                    label={t('history.title')}
                    onPress={() => router.navigate('/history')}
                />
            }
        >
            <QueryState query={overview}>{renderOverview}</QueryState>
        </Screen>
    );
}
