import { DayButton } from '@/components/calendar/day-button';
import { WeekdayLabels } from '@/components/calendar/weekday-labels';
import { HStack, VStack } from '@/components/primitives/stack';
import { getWeekRange, listDayKeys } from '@/helpers/day-keys';
import { useSkatedDays } from '@/hooks/use-history';
import { useTodayKey } from '@/hooks/use-today-key';

export function WeekStrip() {
    const todayKey = useTodayKey();
    const week = getWeekRange(todayKey);
    const dayKeys = listDayKeys(week);
    const skatedDayKeys = useSkatedDays(week).data ?? [];

    return (
        <VStack gap={1}>
            <WeekdayLabels dayKeys={dayKeys} todayKey={todayKey} />
            <HStack>
                {dayKeys.map((dayKey) => (
                    <DayButton
                        key={dayKey}
                        dayKey={dayKey}
                        todayKey={todayKey}
                        isSkated={skatedDayKeys.includes(dayKey)}
                    />
                ))}
            </HStack>
        </VStack>
    );
}
