import type { SystemSettings } from '@/services/platform-services';

import { useServices } from './use-services';

export function useSystemSettings(): SystemSettings {
    return useServices().systemSettings;
}
