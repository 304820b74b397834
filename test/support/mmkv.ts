// Stand-in for the `react-native-mmkv` module in jest. The library's own mock starts empty for each
// instance, whereas this one keeps its values by id across a restart of the app.
import type { FlagStorage } from '@/db/flags';

import { createMemoryStorage } from './flags';

const storagesById = new Map<string, FlagStorage>();

export function resetStores(): void {
    storagesById.clear();
}

export function createMMKV({ id }: { id: string }): FlagStorage {
    const storage = storagesById.get(id) ?? createMemoryStorage();
    storagesById.set(id, storage);
    return storage;
}
