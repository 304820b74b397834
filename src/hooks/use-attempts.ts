import { useMutation, useQuery } from '@tanstack/react-query';

import type { TechniqueId } from '@/catalog/terms';
import { deleteAttempt, relabelAttempt, setAttemptFavorite } from '@/repositories/attempt-writes';
import {
    getAttempt,
    listFavoriteAttempts,
    listPersonalExamples,
    listSampleBlocks,
    listSessionAttempts,
    listTechniqueAttempts,
} from '@/repositories/attempts';

import { queryKeys } from './query-keys';
import { usePagedQuery } from './use-paged-query';
import { useServices } from './use-services';

export function useSessionAttempts(sessionId: string) {
    const { database } = useServices();
    return usePagedQuery(queryKeys.sessionAttempts(sessionId), (offset) =>
        listSessionAttempts(database, sessionId, offset),
    );
}

export function useTechniqueAttempts(techniqueId: TechniqueId) {
    const { database } = useServices();
    return usePagedQuery(queryKeys.techniqueAttempts(techniqueId), (offset) =>
        listTechniqueAttempts(database, techniqueId, offset),
    );
}

export function useFavoriteAttempts() {
    const { database } = useServices();
    return usePagedQuery(queryKeys.favoriteAttempts, (offset) =>
        listFavoriteAttempts(database, offset),
    );
}

/** `data` is null for a deleted attempt. */
export function useAttempt(id: string) {
    const { database } = useServices();
    return useQuery({ queryKey: queryKeys.attempt(id), queryFn: () => getAttempt(database, id) });
}

/** `data` is empty once the samples are pruned. */
export function useSampleBlocks(attemptId: string) {
    const { database } = useServices();
    return useQuery({
        queryKey: queryKeys.sampleBlocks(attemptId),
        queryFn: () => listSampleBlocks(database, attemptId),
        // Samples never change, so an open chart is not reloaded and redrawn after each write.
        staleTime: 'static',
        gcTime: 0,
    });
}

export function usePersonalExamples() {
    const { database } = useServices();
    return useQuery({
        queryKey: queryKeys.personalExamples,
        queryFn: () => listPersonalExamples(database),
    });
}

export function useRelabelAttempt() {
    const { database, session } = useServices();
    return useMutation({
        mutationFn: async ({ id, techniqueId }: { id: string; techniqueId: TechniqueId }) => {
            await relabelAttempt(database, id, techniqueId);
            await session.reloadExamples();
        },
    });
}

export function useSetFavorite() {
    const { database } = useServices();
    return useMutation({
        mutationFn: ({ id, favorite }: { id: string; favorite: boolean }) =>
            setAttemptFavorite(database, id, favorite),
    });
}

export function useDeleteAttempt() {
    const { database, session } = useServices();
    return useMutation({
        mutationFn: async (id: string) => {
            await deleteAttempt(database, id);
            await session.reloadExamples();
        },
    });
}
