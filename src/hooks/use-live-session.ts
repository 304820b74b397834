import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { TodoItem } from '@/repositories/todo-list';
import type { SessionEvents } from '@/services/session/session-events';
import { subscribe } from '@/services/subscribe';
import type { LiveSession } from '@/stores/session-store';

import { useServices } from './use-services';
import { useTodoList } from './use-todo-list';

/** Shorter than a second, so that the displayed time skips none. */
const ACTIVE_TIME_POLL_MS = 250;

/** The open session, or null. */
export function useLiveSession(): LiveSession | null {
    return useStore(useServices().session.store, (state) => state.liveSession);
}

export function useSessionActions() {
    return useServices().session.actions;
}

function subscribeToTime(onChange: () => void) {
    const timer = setInterval(onChange, ACTIVE_TIME_POLL_MS);
    return () => clearInterval(timer);
}

/** Rounded down to whole seconds. The caller renders once a second while the session runs. */
export function useActiveTimeMs(): number {
    const { session } = useServices();
    return useSyncExternalStore(
        subscribeToTime,
        () => Math.floor(session.getActiveMs() / 1000) * 1000,
    );
}

interface CurrentTodoItem {
    item: TodoItem;
    index: number;
    itemCount: number;
}

/** The skater's pick, or else the first item that is not done. */
export function useCurrentTodoItem(): CurrentTodoItem | null {
    const pickedItemId = useStore(useServices().session.store, (state) => state.pickedItemId);
    const items = useTodoList().data?.items ?? [];
    const item = items.find(({ id }) => id === pickedItemId) ?? items.find(({ isDone }) => !isDone);
    return item ? { item, index: items.indexOf(item), itemCount: items.length } : null;
}

export function useSessionEvent<Name extends keyof SessionEvents>(
    name: Name,
    handler: (event: SessionEvents[Name]) => void,
): void {
    const { events } = useServices().session;
    const handleEvent = useEffectEvent(handler);
    useEffect(() => subscribe(events, name, (event) => handleEvent(event)), [events, name]);
}
