import { shallow } from 'zustand/vanilla/shallow';

import { isSending, listPairedSensors, type SensorStore } from '@/stores/sensor-store';
import { createSessionStore, type LiveSession } from '@/stores/session-store';

import type { Clock } from '../platform-services';
import {
    listSilentFeet,
    reduceSession,
    type SessionContext,
    type SessionEvent,
    type SessionState,
} from './session-reducer';

interface MachineOptions {
    clock: Clock;
    sensorStore: SensorStore;
    getUnsavedAttemptCount: () => number;
    /** Called after the store shows the new state. */
    onTransition: (state: SessionState, previous: SessionState) => void;
}

/** `previous` if it has the same content, so that a selector on it causes no render. */
function reuseIfEqual<Value>(next: Value, previous: Value | undefined): Value {
    return previous !== undefined && shallow(next, previous) ? previous : next;
}

/** Holds the reducer's state, and publishes to the store only what the screens show of it. */
export function createSessionMachine(options: MachineOptions) {
    const { clock, sensorStore, getUnsavedAttemptCount, onTransition } = options;
    const store = createSessionStore();
    let state: SessionState | null = null;

    function getContext(): SessionContext {
        const sensors = listPairedSensors(sensorStore.getState().pairedSensors);
        return { nowMs: clock.getTimeMs(), sensors };
    }

    function publishState(): void {
        if (state === null) {
            store.setState({ liveSession: null, pickedItemId: null });
            return;
        }
        const { id, startedAtMs, pauseReason, uncalibratedFeet } = state;
        const { sensors } = getContext();
        const previous = store.getState().liveSession;
        const sendingFeet = sensors.filter(isSending).map(({ foot }) => foot);
        const liveSession: LiveSession = {
            id,
            startedAtMs,
            pauseReason,
            isCalibrating: sendingFeet.some((foot) => uncalibratedFeet.includes(foot)),
            silentFeet: reuseIfEqual(listSilentFeet(state, sensors), previous?.silentFeet),
            sendingFeet: reuseIfEqual(sendingFeet, previous?.sendingFeet),
            unsavedAttemptCount: pauseReason === 'saveFailed' ? getUnsavedAttemptCount() : 0,
        };
        if (!shallow(liveSession, previous)) store.setState({ liveSession });
    }

    return {
        store,
        getContext,
        getState: () => state,
        /** Opens a session, or closes it with null. */
        setState(next: SessionState | null): void {
            state = next;
            publishState();
        },
        /** Does nothing without an open session. */
        dispatch(event: SessionEvent): void {
            if (state === null) return;
            const previous = state;
            const next = reduceSession(previous, event, getContext());
            state = next;
            publishState();
            onTransition(next, previous);
        },
    };
}
