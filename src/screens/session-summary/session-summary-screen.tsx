import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ATTEMPT_LIST_PROPS } from '@/components/attempts/attempt-list';
import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { ListScreen } from '@/components/layout/list-screen';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { HStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { MessageState } from '@/components/states/message-state';
import { MissingScreen } from '@/components/states/missing-screen';
import { QueryState } from '@/components/states/query-state';
import { formatLongDay, formatTimeOfDay, joinDetails } from '@/helpers/format';
import { navigateBack, navigateBackAfter } from '@/helpers/navigation';
import { loadNextPage } from '@/helpers/paging';
import type { SessionSummary } from '@/hooks/data-types';
import { useSessionAttempts } from '@/hooks/use-attempts';
import { useDeleteSession, useSessionSummary } from '@/hooks/use-history';

import { NextFocusCard } from './components/next-focus-card';
import {
    PersonalBests,
    PlanCompletion,
    TechniqueTotals,
    TotalsCard,
} from './components/summary-sections';

function DeleteSessionButton({ sessionId }: { sessionId: string }) {
    const { t } = useTranslation('screens', { keyPrefix: 'summary.delete' });
    const deleteSession = useDeleteSession();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <IconButton icon={Trash} label={t('action')} onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <ConfirmSheet
                    title={t('title')}
                    description={t('description')}
                    confirmLabel={t('confirm')}
                    isBusy={deleteSession.isPending}
                    onConfirm={() => navigateBackAfter(deleteSession.mutateAsync(sessionId))}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}

function Summary({ summary }: { summary: SessionSummary }) {
    const { t } = useTranslation('screens', { keyPrefix: 'summary' });
    const { session, weakest, personalBests, techniques, todoItems } = summary;
    const attempts = useSessionAttempts(session.id);
    const hasAttempts = summary.attemptCount + summary.unrecognizedCount > 0;

    return (
        <ListScreen
            title={t('title')}
            actions={session.state === 'ended' && <DeleteSessionButton sessionId={session.id} />}
            footer={
                <HStack gap={2}>
                    <Button isFlexible label={t('done')} tone="secondary" onPress={navigateBack} />
                    <Button
                        isFlexible
                        label={t('seeProgress')}
                        tone="accent"
                        onPress={() => router.dismissTo('/progress')}
                    />
                </HStack>
            }
            list={{
                ...ATTEMPT_LIST_PROPS,
                data: attempts.data,
                onEndReached: () => loadNextPage(attempts),
            }}
        >
            <Text color="muted">
                {joinDetails(formatLongDay(session.dayKey), formatTimeOfDay(session.startedAtMs))}
            </Text>
            <TotalsCard summary={summary} />
            {!hasAttempts && (
                <MessageState
                    illustration="wearSensors"
                    title={t('empty.title')}
                    description={t('empty.description')}
                >
                    <Button
                        label={t('empty.action')}
                        tone="secondary"
                        size="small"
                        onPress={() => router.navigate('/sensors')}
                    />
                </MessageState>
            )}
            {weakest && <NextFocusCard weakest={weakest} />}
            {personalBests.length > 0 && <PersonalBests attempts={personalBests} />}
            {techniques.length > 0 && <TechniqueTotals techniques={techniques} />}
            {hasAttempts && todoItems.length > 0 && <PlanCompletion summary={summary} />}
            {hasAttempts && <Section title={t('attempts')} />}
        </ListScreen>
    );
}

export function SessionSummaryScreen() {
    const { t } = useTranslation('screens', { keyPrefix: 'summary.deleted' });
    const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
    const summary = useSessionSummary(sessionId);

    if (summary.data === undefined) {
        return (
            <Screen>
                <QueryState query={summary} />
            </Screen>
        );
    }
    if (summary.data === null) {
        return <MissingScreen title={t('title')} description={t('description')} />;
    }
    return <Summary summary={summary.data} />;
}
