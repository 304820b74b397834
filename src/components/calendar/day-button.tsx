import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { DayKey } from '@/helpers/day-keys';
import { formatLongDay } from '@/helpers/format';

import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';

interface DayButtonProps {
    dayKey: DayKey;
    todayKey: DayKey;
    isSkated: boolean;
}

/** A day of the week strip or the calendar. It opens that day's sessions. */
export function DayButton({ dayKey, todayKey, isSkated }: DayButtonProps) {
    const { t } = useTranslation('common');
    const day = formatLongDay(dayKey);
    const isToday = dayKey === todayKey;
    const unskatedColor = isToday ? 'text' : 'muted';

    return (
        <Pressable
            aria-label={isSkated ? t('skatedDay', { day }) : day}
            disabled={dayKey > todayKey}
            onPress={() => router.navigate(`/days/${dayKey}`)}
            style={styles.button}
        >
            <View style={[styles.day, isSkated && styles.skated, isToday && styles.today]}>
                <Text
                    variant="detailLabel"
                    color={isSkated ? 'onAccent' : unskatedColor}
                    maxFontSizeMultiplier={1.3}
                >
                    {dayjs(dayKey).date()}
                </Text>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        flex: 1,
        minHeight: theme.controlSize.small,
        alignItems: 'center',
        justifyContent: 'center',
    },
    day: {
        width: theme.space(10.5),
        height: theme.space(10.5),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.full,
        borderWidth: 1,
        borderColor: theme.colors.border,
    },
    skated: { backgroundColor: theme.colors.accent, borderColor: theme.colors.accent },
    today: { borderWidth: 2, borderColor: theme.colors.text },
}));
