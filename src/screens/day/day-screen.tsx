import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { SessionRow } from '@/components/attempts/session-row';
import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { Separator } from '@/components/layout/separator';
import { Text } from '@/components/primitives/text';
import { MessageState } from '@/components/states/message-state';
import { NotFoundScreen } from '@/components/states/missing-screen';
import { QueryState } from '@/components/states/query-state';
import { TechniqueRow } from '@/components/technique/technique-row';
import type { DayKey } from '@/helpers/day-keys';
import { openTechnique } from '@/helpers/navigation';
import type { SessionOverview } from '@/hooks/data-types';
import { useDaySessions } from '@/hooks/use-history';

const dayKeySchema = z.string().date();

function Day({ dayKey }: { dayKey: DayKey }) {
    const { t } = useTranslation(['screens', 'common']);
    const sessionsQuery = useDaySessions(dayKey);

    function renderSessions(sessions: SessionOverview[]) {
        if (sessions.length === 0) {
            return (
                <MessageState
                    illustration="emptyProgress"
                    title={t('day.empty.title')}
                    description={t('day.empty.description')}
                >
                    <Button label={t('common:goToToday')} onPress={() => router.dismissTo('/')} />
                </MessageState>
            );
        }
        return sessions.map((session) => (
            <Card key={session.id} hasRows>
                <SessionRow session={session} />
                {session.techniqueIds.length > 0 && <Separator />}
                {session.techniqueIds.map((techniqueId) => (
                    <TechniqueRow
                        key={techniqueId}
                        techniqueId={techniqueId}
                        tileSize={44}
                        onPress={() => openTechnique(techniqueId)}
                    />
                ))}
            </Card>
        ));
    }

    return (
        <Screen title={dayjs(dayKey).format('dddd')}>
            <Text color="muted">{dayjs(dayKey).format('D MMMM YYYY')}</Text>
            <QueryState query={sessionsQuery}>{renderSessions}</QueryState>
        </Screen>
    );
}

export function DayScreen() {
    const dayKey = dayKeySchema.safeParse(useLocalSearchParams().dayKey).data;

    return dayKey === undefined ? <NotFoundScreen /> : <Day dayKey={dayKey} />;
}
