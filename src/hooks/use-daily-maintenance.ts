import { useEffect, useRef } from 'react';

import type { DayKey } from '@/helpers/day-keys';
import { pruneSampleBlocks } from '@/repositories/maintenance';
import { runOptional } from '@/services/platform/promises';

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

    // Deleting all data reloads the list and clears the flag, which must then stay cleared.
    const checkedDayKey = useRef<DayKey | null>(null);

    useEffect(() => {
        if (!isListLoaded || checkedDayKey.current === todayKey) {
            return;
        }
        checkedDayKey.current = todayKey;
        if (flags.get('lastOpenedDayKey') === todayKey) {
            return;
        }
        // A failure loses nothing that the skater did, and the next launch retries.
        void runOptional(async () => {
            await pruneSampleBlocks(database, todayKey);
            flags.set('lastOpenedDayKey', todayKey);
        });
    }, [database, flags, isListLoaded, todayKey]);
}
