import { useCallback, useSyncExternalStore } from 'react';

import { toDayKey, type DayKey } from '@/helpers/day-keys';

import { subscribeToAppState } from './use-is-app-active';
import { useServices } from './use-services';

/** Polling also follows a change of time zone or system time, which a midnight timer would miss. */
const POLL_INTERVAL_MS = 10_000;

function subscribeToDayChanges(listener: () => void) {
    const interval = setInterval(listener, POLL_INTERVAL_MS);
    const unsubscribe = subscribeToAppState(listener);
    return () => {
        clearInterval(interval);
        unsubscribe();
    };
}

/** The local date. It renders again only when the date changes. */
export function useTodayKey(): DayKey {
    const { clock } = useServices();
    const getTodayKey = useCallback(() => toDayKey(clock.getTimeMs()), [clock]);
    return useSyncExternalStore(subscribeToDayChanges, getTodayKey);
}
