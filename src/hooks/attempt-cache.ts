import { matchQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import type { Attempt } from '@/repositories/attempts';

import { queryKeys } from './query-keys';

type Feed = InfiniteData<Attempt[]>;

function prependAttempt(feed: Feed, attempt: Attempt): Feed {
    const [firstPage, ...laterPages] = feed.pages;
    if (firstPage.some(({ id }) => id === attempt.id)) {
        return feed;
    }
    return { ...feed, pages: [[attempt, ...firstPage], ...laterPages] };
}

/** Puts a newly saved attempt at the top of its session's feed and refreshes the other queries. */
export function showSavedAttempt(queryClient: QueryClient, attempt: Attempt): void {
    const queryKey = queryKeys.sessionAttempts(attempt.sessionId);
    const state = queryClient.getQueryState<Feed>(queryKey);
    // A fetch in flight would overwrite the prepended row, and an invalidated feed lacks more.
    const currentFeed =
        state?.fetchStatus === 'idle' && !state.isInvalidated ? state.data : undefined;
    if (!currentFeed) {
        void queryClient.invalidateQueries();
        return;
    }
    queryClient.setQueryData(queryKey, prependAttempt(currentFeed, attempt));
    void queryClient.invalidateQueries({ predicate: (query) => !matchQuery({ queryKey }, query) });
}
