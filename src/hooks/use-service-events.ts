import { useQueryClient } from '@tanstack/react-query';

import { showSavedAttempt } from './attempt-cache';
import { useSessionEvent } from './use-live-session';

/** Keeps the query cache current with what the session service writes. Mount it once. */
export function useServiceEvents(): void {
    const queryClient = useQueryClient();
    useSessionEvent('attemptSaved', ({ attempt }) => void showSavedAttempt(queryClient, attempt));
    useSessionEvent('openSessionChanged', () => void queryClient.invalidateQueries());
}
