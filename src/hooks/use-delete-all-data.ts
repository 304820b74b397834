import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from './use-services';

export function useDeleteAllData() {
    const { deleteAllData } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: deleteAllData,
        // Invalidation alone would keep the deleted rows of unmounted screens in the cache.
        onSuccess: () => queryClient.resetQueries(),
    });
}
