import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { getTechnique } from '@/catalog/techniques';
import { SessionStopwatch } from '@/components/attempts/session-stopwatch';
import { IconButton } from '@/components/buttons/icon-button';
import { ProgressRing } from '@/components/charts/progress-ring';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { HStack, VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { describeSensorStatus } from '@/components/sensors/sensor-status';
import { formatTodoCount } from '@/components/technique/todo-ring';
import { joinDetails } from '@/helpers/format';
import { navigateBack } from '@/helpers/navigation';
import { useFlag } from '@/hooks/use-flag';
import { useCurrentTodoItem } from '@/hooks/use-live-session';
import { usePairedSensors } from '@/hooks/use-sensors';
import { useTodoList } from '@/hooks/use-todo-list';
import { listPairedSensors } from '@/stores/sensor-store';

import { SessionOptionsSheet } from './session-options-sheet';

function SensorLine() {
    const { t } = useTranslation('common');
    const statuses = listPairedSensors(usePairedSensors()).map(
        (sensor) => `${t(`foot.${sensor.foot}`)} ${describeSensorStatus(sensor).toLowerCase()}`,
    );

    return (
        <HStack gap={1.5}>
            <Icon icon={Bluetooth} size={15} color="onAccent" />
            <Text variant="detail" color="onAccent" isTabular>
                {joinDetails(...statuses)}
            </Text>
        </HStack>
    );
}

function CurrentItem({ onPress }: { onPress: () => void }) {
    const { t } = useTranslation();
    const current = useCurrentTodoItem();
    const hasPlan = (useTodoList().data?.items.length ?? 0) > 0;
    const eyebrow = current
        ? t('live.now', { position: current.index + 1, itemCount: current.itemCount })
        : t(hasPlan ? 'live.planDone' : 'live.noPlan');

    return (
        <Pressable accessibilityHint={t('live.options.hint')} onPress={onPress}>
            <HStack gap={3}>
                <VStack isFlexible gap={0.5}>
                    <HStack gap={1}>
                        <Text variant="detailLabel" color="onAccent">
                            {eyebrow}
                        </Text>
                        <Icon icon={ChevronDown} size={15} color="onAccent" />
                    </HStack>
                    <Text variant="subtitle" color="onAccent">
                        {current
                            ? getTechnique(current.item.techniqueId).name
                            : t('live.freeSkate')}
                    </Text>
                    <SensorLine />
                </VStack>
                {current && (
                    <ProgressRing
                        size={78}
                        fraction={current.item.doneAttempts / current.item.targetAttempts}
                        color="onAccent"
                        trackColor="onAccentSubtle"
                    >
                        <Text
                            variant={current.item.targetAttempts < 10 ? 'heading' : 'label'}
                            color="onAccent"
                            maxFontSizeMultiplier={1}
                        >
                            {formatTodoCount(current.item)}
                        </Text>
                    </ProgressRing>
                )}
            </HStack>
        </Pressable>
    );
}

export function LiveHeader() {
    const { t } = useTranslation();
    const [isSoundOn, setIsSoundOn] = useFlag('isSoundOn');
    const [areOptionsOpen, setAreOptionsOpen] = useState(false);

    return (
        <VStack gap={3} style={styles.header}>
            <HStack justify="space-between">
                <IconButton
                    icon={ChevronDown}
                    label={t('live.minimize')}
                    tone="onAccent"
                    onPress={navigateBack}
                />
                <SessionStopwatch />
                <IconButton
                    icon={isSoundOn ? Volume2 : VolumeX}
                    label={t(isSoundOn ? 'live.mute' : 'live.unmute')}
                    tone="onAccent"
                    onPress={() => setIsSoundOn(!isSoundOn)}
                />
            </HStack>
            <CurrentItem onPress={() => setAreOptionsOpen(true)} />
            {areOptionsOpen && <SessionOptionsSheet onClose={() => setAreOptionsOpen(false)} />}
        </VStack>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    header: {
        paddingTop: runtime.insets.top + theme.space(2),
        paddingBottom: theme.space(5),
        paddingHorizontal: theme.gutter,
        borderBottomLeftRadius: theme.radius.card,
        borderBottomRightRadius: theme.radius.card,
        backgroundColor: theme.colors.accent,
    },
}));
