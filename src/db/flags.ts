import mitt from 'mitt';
import { z } from 'zod/v3';

/** A missing or invalid stored value reads as the default that follows its schema. */
const FLAG_SCHEMAS = {
    onboardingStep: z.enum(['profile', 'handedness', 'pairing']).catch('profile'),
    lastOpenedDayKey: z.string().nullable().catch(null),
    theme: z.enum(['dark', 'light', 'system']).catch('dark'),
    isSoundOn: z.boolean().catch(true),
    isSpeechOn: z.boolean().catch(false),
};

export type Flags = { [Name in keyof typeof FLAG_SCHEMAS]: z.infer<(typeof FLAG_SCHEMAS)[Name]> };

/** The part of an MMKV instance that the flags use. */
export interface FlagStorage {
    getString(key: string): string | undefined;
    set(key: string, value: string): void;
    clearAll(): void;
}

/** Small settings that can be read synchronously, before the database is open. */
export interface FlagStore {
    get<Name extends keyof Flags>(name: Name): Flags[Name];
    set<Name extends keyof Flags>(name: Name, value: Flags[Name]): void;
    /** Calls `listener` after each change, until the result is called. */
    subscribe(listener: () => void): () => void;
    clear(): void;
}

export function createFlagStore(storage: FlagStorage): FlagStore {
    const events = mitt<{ change: undefined }>();

    return {
        get<Name extends keyof Flags>(name: Name) {
            const storedValue: unknown = JSON.parse(storage.getString(name) ?? 'null');
            return FLAG_SCHEMAS[name].parse(storedValue) as Flags[Name];
        },
        set(name, value) {
            storage.set(name, JSON.stringify(value));
            events.emit('change');
        },
        subscribe(listener) {
            events.on('change', listener);
            return () => events.off('change', listener);
        },
        clear() {
            storage.clearAll();
            events.emit('change');
        },
    };
}
