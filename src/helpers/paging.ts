interface PagedQuery {
    hasNextPage: boolean;
    isFetching: boolean;
    fetchNextPage: () => unknown;
}

/** Waits out a running fetch, which `fetchNextPage` would cancel. */
export function loadNextPage(query: PagedQuery): void {
    if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
    }
}
