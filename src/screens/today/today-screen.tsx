import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import { Screen } from '@/components/layout/screen';
import { QueryState } from '@/components/states/query-state';
import { useLiveSession } from '@/hooks/use-live-session';
import { useProfile } from '@/hooks/use-profile';
import { useTodoList } from '@/hooks/use-todo-list';

import { EmptyPlan } from './components/empty-plan';
import { PracticePlan } from './components/practice-plan';
import { ProfilePrompt } from './components/profile-prompt';
import { RunningSessionCard } from './components/running-session-card';
import { SensorChips } from './components/sensor-chips';
import { StartButton } from './components/start-button';
import { WeekStrip } from './components/week-strip';

export function TodayScreen() {
    const { t } = useTranslation();
    const profile = useProfile().data;
    const todoList = useTodoList();
    const session = useLiveSession();

    return (
        <Screen
            isTab
            title={t('today.title')}
            greeting={
                profile?.nickname ? t('today.greeting', { nickname: profile.nickname }) : undefined
            }
            actions={
                <IconButton
                    icon={Plus}
                    label={t('today.addToPlan')}
                    tone="primary"
                    onPress={() => router.navigate('/plan/add')}
                />
            }
            footer={session ? <RunningSessionCard session={session} /> : <StartButton />}
        >
            <WeekStrip />
            <SensorChips />
            {profile?.onboardingDone === false && <ProfilePrompt />}
            <QueryState query={todoList}>
                {(list) => (list.items.length > 0 ? <PracticePlan list={list} /> : <EmptyPlan />)}
            </QueryState>
        </Screen>
    );
}
