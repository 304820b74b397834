import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { DayButton } from '@/components/calendar/day-button';
import { WeekdayLabels } from '@/components/calendar/weekday-labels';
import { HStack, VStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { addDays, getMonthRange, getWeekRange, listDayKeys } from '@/helpers/day-keys';
import { useSkatedDays } from '@/hooks/use-history';
import { useTodayKey } from '@/hooks/use-today-key';

export function MonthCalendar() {
    const { t } = useTranslation('screens', { keyPrefix: 'history.calendar' });
    const todayKey = useTodayKey();
    const [month, setMonth] = useState(() => getMonthRange(todayKey));
    const skatedDayKeys = useSkatedDays(month).data ?? [];
    const firstWeek = getWeekRange(month.firstDayKey);
    const cellDayKeys = listDayKeys({ ...month, firstDayKey: firstWeek.firstDayKey });

    return (
        <VStack gap={2}>
            <HStack gap={2}>
                <VStack isFlexible>
                    <Text role="heading" variant="heading">
                        {dayjs(month.firstDayKey).format('MMMM YYYY')}
                    </Text>
                    <Text variant="detail" color="muted">
                        {t('skatedDays', { count: skatedDayKeys.length })}
                    </Text>
                </VStack>
                <IconButton
                    icon={ChevronLeft}
                    label={t('previous')}
                    onPress={() => setMonth(getMonthRange(addDays(month.firstDayKey, -1)))}
                />
                <IconButton
                    icon={ChevronRight}
                    label={t('next')}
                    disabled={month.lastDayKey >= todayKey}
                    onPress={() => setMonth(getMonthRange(addDays(month.lastDayKey, 1)))}
                />
            </HStack>
            <WeekdayLabels dayKeys={listDayKeys(firstWeek)} />
            <HStack style={styles.grid}>
                {cellDayKeys.map((dayKey) => (
                    <HStack key={dayKey} style={styles.cell}>
                        {dayKey >= month.firstDayKey && (
                            <DayButton
                                dayKey={dayKey}
                                todayKey={todayKey}
                                isSkated={skatedDayKeys.includes(dayKey)}
                            />
                        )}
                    </HStack>
                ))}
            </HStack>
        </VStack>
    );
}

const styles = StyleSheet.create((theme) => ({
    grid: { flexWrap: 'wrap', rowGap: theme.space(1) },
    // Just under a seventh, so that rounding never wraps the last day of a week.
    cell: { width: '14.28%' },
}));
