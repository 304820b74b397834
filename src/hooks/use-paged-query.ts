import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { PAGE_SIZE } from '@/repositories/paging';

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
    return pages.flat();
}

/** The offset counts loaded rows, so it stays right after a row is prepended to the first page. */
function getNextOffset(lastPage: unknown[], pages: unknown[][]): number | undefined {
    return lastPage.length < PAGE_SIZE ? undefined : pages.flat().length;
}

/** An infinite query whose `data` is the flat list of the loaded rows. */
export function usePagedQuery<Row>(
    queryKey: QueryKey,
    loadPage: (offset: number) => Promise<Row[]>,
) {
    return useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => loadPage(pageParam),
        initialPageParam: 0,
        getNextPageParam: getNextOffset,
        select: flattenPages<Row>,
        // Structural sharing compares by index, so it would copy every row after a prepend.
        structuralSharing: false,
    });
}
