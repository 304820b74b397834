import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { getTechnique } from '@/catalog/techniques';
import { SessionStopwatch } from '@/components/attempts/session-stopwatch';
import { Circle } from '@/components/primitives/circle';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useCurrentTodoItem } from '@/hooks/use-live-session';
import type { LiveSession } from '@/stores/session-store';

export function RunningSessionCard({ session }: { session: LiveSession }) {
    const { t } = useTranslation();
    const current = useCurrentTodoItem();
    const runningStatus = session.silentFeet.length > 0 ? 'reconnecting' : 'running';
    const status = t(`today.session.${session.pauseReason === null ? runningStatus : 'paused'}`);

    return (
        <Pressable
            aria-label={t('today.session.open', { status })}
            onPress={() => router.navigate('/live')}
            style={styles.card}
        >
            <VStack isFlexible>
                <Text variant="detailLabel" color="onAccent">
                    {status}
                </Text>
                <Text variant="heading" color="onAccent" numberOfLines={1}>
                    {current ? getTechnique(current.item.techniqueId).name : t('live.freeSkate')}
                </Text>
            </VStack>
            <SessionStopwatch />
            <Circle size={44} color="onAccentSubtle">
                <Icon icon={ChevronUp} color="onAccent" />
            </Circle>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        padding: theme.space(4),
        paddingLeft: theme.space(6),
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.accent,
    },
}));
