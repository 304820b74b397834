import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptRow } from '@/components/attempts/attempt-row';
import { SessionRow } from '@/components/attempts/session-row';
import { Button } from '@/components/buttons/button';
import { SegmentedControl } from '@/components/forms/segmented-control';
import { ListScreen } from '@/components/layout/list-screen';
import { Separator } from '@/components/layout/separator';
import { MessageState } from '@/components/states/message-state';
import { QueryState } from '@/components/states/query-state';
import { formatDayAndTime } from '@/helpers/format';
import { loadNextPage } from '@/helpers/paging';
import type { Attempt, SessionOverview } from '@/hooks/data-types';
import { useFavoriteAttempts } from '@/hooks/use-attempts';
import { useSessionHistory } from '@/hooks/use-history';
import { useTodayKey } from '@/hooks/use-today-key';

import { MonthCalendar } from './components/month-calendar';

const SECTIONS = ['sessions', 'favorites'] as const;

type SectionName = (typeof SECTIONS)[number];

function EmptySection({ section }: { section: SectionName }) {
    const { t } = useTranslation(['screens', 'common']);

    return (
        <MessageState
            illustration="emptyProgress"
            title={t(`history.${section}.emptyTitle`)}
            description={t(`history.${section}.emptyDescription`)}
        >
            <Button label={t('common:goToToday')} onPress={() => router.dismissTo('/')} />
        </MessageState>
    );
}

function FavoriteRow({ attempt }: { attempt: Attempt }) {
    const time = formatDayAndTime(attempt.startedAtMs, useTodayKey());
    return <AttemptRow attempt={attempt} description={time} />;
}

function renderRow({ item }: { item: SessionOverview | Attempt }) {
    return 'sessionId' in item ? <FavoriteRow attempt={item} /> : <SessionRow session={item} />;
}

export function HistoryScreen() {
    const { t } = useTranslation();
    const [section, setSection] = useState<SectionName>('sessions');
    const query = { sessions: useSessionHistory(), favorites: useFavoriteAttempts() }[section];

    return (
        <ListScreen<SessionOverview | Attempt>
            title={t('history.title')}
            list={{
                data: query.data,
                keyExtractor: ({ id }) => id,
                renderItem: renderRow,
                ItemSeparatorComponent: Separator,
                onEndReached: () => loadNextPage(query),
                ListEmptyComponent: (
                    <QueryState<unknown> query={query}>
                        {() => <EmptySection section={section} />}
                    </QueryState>
                ),
            }}
        >
            <SegmentedControl
                label={t('history.title')}
                options={SECTIONS.map((value) => ({ value, label: t(`history.${value}.label`) }))}
                value={section}
                onChange={setSection}
            />
            {section === 'sessions' && <MonthCalendar />}
        </ListScreen>
    );
}
