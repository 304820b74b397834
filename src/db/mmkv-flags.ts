import { createMMKV } from 'react-native-mmkv';

import { createFlagStore, type FlagStore } from './flags';

export function openFlagStore(name: string): FlagStore {
    return createFlagStore(createMMKV({ id: name }));
}
