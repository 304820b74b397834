import { createStore } from 'zustand/vanilla';

/** The system clock plus an offset. Timers are not affected, as after a suspension. */
export function createDevClock() {
    const store = createStore(() => ({ offsetMs: 0 }));

    return {
        store,
        getTimeMs: () => Date.now() + store.getState().offsetMs,
        advance(durationMs: number): void {
            store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs }));
        },
    };
}
