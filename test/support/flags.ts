import { createFlagStore, type FlagStorage, type FlagStore } from '@/db/flags';

export function createMemoryStorage(): FlagStorage {
    const values = new Map<string, string>();
    return {
        getString: (key) => values.get(key),
        set: (key, value) => void values.set(key, value),
        clearAll: () => values.clear(),
    };
}

export function createTestFlagStore(): FlagStore {
    return createFlagStore(createMemoryStorage());
}
