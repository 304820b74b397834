import { useCallback, useSyncExternalStore } from 'react';

import type { Flags } from '@/db/flags';

import { useServices } from './use-services';

/** Like `useState`, for a flag that is stored and shared by every screen. */
export function useFlag<Name extends keyof Flags>(name: Name) {
    const { flags } = useServices();
    const value = useSyncExternalStore(flags.subscribe, () => flags.get(name));
    const setValue = useCallback((next: Flags[Name]) => flags.set(name, next), [flags, name]);
    return [value, setValue] as const;
}
