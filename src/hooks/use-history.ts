import { useMutation, useQuery } from '@tanstack/react-query';

import type { DayKey, DayRange } from '@/helpers/day-keys';
import { listDaySessions, listSessionHistory, listSkatedDays } from '@/repositories/history';
import { getSessionSummary } from '@/repositories/session-summary';
import { deleteSession } from '@/repositories/sessions';

import { queryKeys } from './query-keys';
import { usePagedQuery } from './use-paged-query';
import { useServices } from './use-services';

export function useSkatedDays(range: DayRange) {
    const { database } = useServices();
    return useQuery({
        queryKey: queryKeys.skatedDays(range),
        queryFn: () => listSkatedDays(database, range),
    });
}

export function useDaySessions(dayKey: DayKey) {
    const { database } = useServices();
    return useQuery({
        queryKey: queryKeys.daySessions(dayKey),
        queryFn: () => listDaySessions(database, dayKey),
    });
}

export function useSessionHistory() {
    const { database } = useServices();
    return usePagedQuery(queryKeys.sessionHistory, (offset) =>
        listSessionHistory(database, offset),
    );
}

/** `data` is null for a deleted session. */
export function useSessionSummary(sessionId: string) {
    const { database } = useServices();
    return useQuery({
        queryKey: queryKeys.sessionSummary(sessionId),
        queryFn: () => getSessionSummary(database, sessionId),
    });
}

export function useDeleteSession() {
    const { database, session } = useServices();
    return useMutation({
        mutationFn: async (id: string) => {
            await deleteSession(database, id);
            await session.reloadExamples();
        },
    });
}
