import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Foot } from '@/catalog/terms';

/**
 * - `skater`: nothing is wrong, and the session waits for the skater.
 * - `interrupted`: the system suspended or killed the process.
 */
export type PauseReason = 'skater' | 'checkSensors' | 'interrupted' | 'saveFailed';

/** What the screens show of the open session. It does not change with frames or time. */
export interface LiveSession {
    id: string;
    startedAtMs: number;
    /** Null while the session is running. */
    pauseReason: PauseReason | null;
    isCalibrating: boolean;
    /** Feet whose sensor the session expects and receives no frames from. */
    silentFeet: Foot[];
    sendingFeet: Foot[];
    /** Attempts held in memory after a failed write. */
    unsavedAttemptCount: number;
}

interface SessionStoreState {
    liveSession: LiveSession | null;
    /** The to-do item that the skater chose as the current one. */
    pickedItemId: string | null;
}

export function createSessionStore(): StoreApi<SessionStoreState> {
    return createStore<SessionStoreState>(() => ({ liveSession: null, pickedItemId: null }));
}
