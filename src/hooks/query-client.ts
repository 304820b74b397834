import { MutationCache, QueryClient } from '@tanstack/react-query';

interface QueryClientOptions {
    /** Called for every failed write, in addition to the mutation's own `onError`. */
    onMutationError: (error: Error) => void;
}

export function createQueryClient({ onMutationError }: QueryClientOptions): QueryClient {
    const queryClient: QueryClient = new QueryClient({
        defaultOptions: {
            // The data is local: it needs no network, and changes only through a write.
            queries: { networkMode: 'always', staleTime: Infinity, retry: false },
            mutations: { networkMode: 'always' },
        },
        mutationCache: new MutationCache({
            onError: (error) => onMutationError(error),
            // Queries take milliseconds, so refreshing all of them is safer than choosing. It is
            // not awaited: the refresh may unmount a row before its `mutate` callbacks have run.
            onSuccess: () => void queryClient.invalidateQueries(),
        }),
    });
    return queryClient;
}
