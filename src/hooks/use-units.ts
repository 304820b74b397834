import type { UnitSystem } from '@/catalog/terms';

import { useProfile } from './use-profile';

export function useUnits(): UnitSystem {
    return useProfile().data?.units ?? 'metric';
}
