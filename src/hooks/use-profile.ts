import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getProfile, updateProfile, type ProfileChanges } from '@/repositories/profile';

import { queryKeys } from './query-keys';
import { useServices } from './use-services';

export function useProfile() {
    const { database } = useServices();
    return useQuery({ queryKey: queryKeys.profile, queryFn: () => getProfile(database) });
}

export function useUpdateProfile() {
    const { database, clock } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (changes: ProfileChanges) =>
            updateProfile(database, changes, clock.getTimeMs()),
        // A caller that navigates on success must not meet a route guard with the old profile.
        onSuccess: (profile) => queryClient.setQueryData(queryKeys.profile, profile),
    });
}
