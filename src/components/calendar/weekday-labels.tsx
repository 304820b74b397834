import dayjs from 'dayjs';

import type { DayKey } from '@/helpers/day-keys';

import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

export function WeekdayLabels({ dayKeys, todayKey }: { dayKeys: DayKey[]; todayKey?: DayKey }) {
    return (
        <HStack aria-hidden>
            {dayKeys.map((dayKey) => (
                <VStack key={dayKey} isFlexible>
                    <Text
                        variant={dayKey === todayKey ? 'detailLabel' : 'detail'}
                        color={dayKey === todayKey ? 'text' : 'muted'}
                        align="center"
                        maxFontSizeMultiplier={1.3}
                    >
                        {dayjs(dayKey).format('ddd')}
                    </Text>
                </VStack>
            ))}
        </HStack>
    );
}
