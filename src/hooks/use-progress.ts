import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { TechniqueId } from '@/catalog/terms';
import { getTrailingRange } from '@/helpers/day-keys';
import {
    getTechniqueProgress,
    getTechniqueScores,
    listProgressOverview,
} from '@/repositories/progress';

import type { TrendDayCount } from './data-types';
import { queryKeys } from './query-keys';
import { useServices } from './use-services';
import { useTodayKey } from './use-today-key';

export function useTechniqueScores() {
    const { database } = useServices();
    return useQuery({
        queryKey: queryKeys.techniqueScores,
        queryFn: () => getTechniqueScores(database),
    });
}

export function useTechniqueProgress(techniqueId: TechniqueId, dayCount: TrendDayCount) {
    const { database } = useServices();
    const range = getTrailingRange(useTodayKey(), dayCount);
    return useQuery({
        queryKey: queryKeys.techniqueProgress(techniqueId, range),
        queryFn: () => getTechniqueProgress(database, techniqueId, range),
        placeholderData: keepPreviousData,
    });
}

export function useProgressOverview(dayCount: TrendDayCount) {
    const { database } = useServices();
    const range = getTrailingRange(useTodayKey(), dayCount);
    return useQuery({
        queryKey: queryKeys.progressOverview(range),
        queryFn: () => listProgressOverview(database, range),
        placeholderData: keepPreviousData,
    });
}
