import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { ATTEMPT_LIST_PROPS } from '@/components/attempts/attempt-list';
import { List } from '@/components/layout/list-screen';
import { Separator } from '@/components/layout/separator';
import { VStack } from '@/components/primitives/stack';
import { MessageState } from '@/components/states/message-state';
import { QueryState } from '@/components/states/query-state';
import { loadNextPage } from '@/helpers/paging';
import { useSessionAttempts } from '@/hooks/use-attempts';
import { useCurrentTodoItem } from '@/hooks/use-live-session';
import type { LiveSession } from '@/stores/session-store';

import { LatestAttempt } from './latest-attempt';
import { CompletionBanner, StatusBanner } from './session-banners';

function EmptyFeed({ session }: { session: LiveSession }) {
    const { t } = useTranslation('screens', { keyPrefix: 'live' });
    const note = useCurrentTodoItem()?.item.note;

    if (session.pauseReason !== null) {
        return <MessageState illustration="emptyPlan" title={t('noAttempts')} />;
    }
    if (session.isCalibrating) {
        return (
            <MessageState
                illustration="standStill"
                title={t('calibrating.title')}
                description={t('calibrating.description')}
            />
        );
    }
    return (
        <MessageState
            illustration="welcome"
            title={t('waiting.title')}
            description={note ?? t('waiting.description')}
        />
    );
}

export function LiveFeed({ session }: { session: LiveSession }) {
    const attempts = useSessionAttempts(session.id);
    const latestAttempt = attempts.data?.at(0);
    const earlierAttempts = attempts.data?.slice(1) ?? [];

    return (
        <>
            {/* Outside the list, so that it stays in sight while the feed is scrolled. */}
            <VStack style={styles.status}>
                <StatusBanner session={session} hasAttempts={latestAttempt !== undefined} />
            </VStack>
            <List
                {...ATTEMPT_LIST_PROPS}
                data={earlierAttempts}
                onEndReached={() => loadNextPage(attempts)}
                ListHeaderComponent={
                    <VStack gap={2} style={styles.header}>
                        <CompletionBanner />
                        {latestAttempt ? (
                            <LatestAttempt attempt={latestAttempt} />
                        ) : (
                            <QueryState query={attempts}>
                                {() => <EmptyFeed session={session} />}
                            </QueryState>
                        )}
                        {earlierAttempts.length > 0 && <Separator />}
                    </VStack>
                }
            />
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    status: { paddingTop: theme.space(2), paddingHorizontal: theme.gutter },
    header: { paddingTop: theme.space(2) },
}));
