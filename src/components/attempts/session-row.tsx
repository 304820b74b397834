import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { formatActiveTime, formatDay, formatTimeOfDay, joinDetails } from '@/helpers/format';
import type { SessionOverview } from '@/hooks/data-types';
import { useTodayKey } from '@/hooks/use-today-key';

import { ListRow } from '../layout/list-row';
import { Circle } from '../primitives/circle';
import { Icon } from '../primitives/icon';
import { RowScore } from '../technique/row-score';

export function SessionRow({ session }: { session: SessionOverview }) {
    const { t } = useTranslation('common');
    const todayKey = useTodayKey();
    const isEnded = session.state === 'ended';

    return (
        <ListRow
            title={`${formatDay(session.dayKey, todayKey)} ${formatTimeOfDay(session.startedAtMs)}`}
            description={joinDetails(
                isEnded ? formatActiveTime(session.activeMs) : t('inProgress'),
                t('attemptCount', { count: session.attemptCount }),
            )}
            leading={
                <Circle size={44} color={isEnded ? 'raised' : 'accent'}>
                    <Icon icon={Timer} color={isEnded ? 'text' : 'onAccent'} />
                </Circle>
            }
            trailing={<RowScore score={session.averageScore} caption={t('averageShort')} />}
            onPress={() => router.navigate(isEnded ? `/sessions/${session.id}` : '/live')}
        />
    );
}
