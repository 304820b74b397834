import { createMMKV } from 'react-native-mmkv';
import type { StoreApi } from 'zustand/vanilla';

import type { DevPlatform } from './dev-platform';

/** Keeps the switches and the clock offset across a reload, apart from the app's own flags. */
export function persistControls({ link, clock, automaticSkaterStore }: DevPlatform): void {
    const storage = createMMKV({ id: 'edgewise-dev-controls' });

    function persistStore<State>(key: string, store: StoreApi<State>): void {
        store.setState(JSON.parse(storage.getString(key) ?? '{}'));
        store.subscribe((state) => storage.set(key, JSON.stringify(state)));
    }

    persistStore('link', link.conditions);
    persistStore('clock', clock.store);
    persistStore('automaticSkater', automaticSkaterStore);
}
