import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DayKey } from '@/helpers/day-keys';
import { pruneSampleBlocks } from '@/repositories/maintenance';

import { useServices } from './use-services';
import { useTodayKey } from './use-today-key';
import { useTodoList } from './use-todo-list';

/**
 * On the first open of each day, copies the to-do template and then prunes old samples.
 * Mount it once, at the root.
 */
export function useDailyMaintenance(): void {
    const { database, flags } = useServices();
    const todayKey = useTodayKey();
    // Reading the list copies the template. Pruning waits for it, so the first screen loads first.
    const { isSuccess: isListLoaded } = useTodoList();
    const { mutate: pruneSamples } = useMutation({
        mutationFn: (dayKey: DayKey) => pruneSampleBlocks(database, dayKey),
        onSuccess: (_, dayKey) => flags.set('lastOpenedDayKey', dayKey),
    });

    useEffect(() => {
        if (isListLoaded && flags.get('lastOpenedDayKey') !== todayKey) {
            pruneSamples(todayKey);
        }
    }, [flags, isListLoaded, pruneSamples, todayKey]);
}
