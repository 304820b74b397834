import { toDayKey } from '@/helpers/day-keys';
import { listPersonalExamples } from '@/repositories/attempts';
import { createSession, endSession } from '@/repositories/sessions';
import { isSending } from '@/stores/sensor-store';

import { runOptional } from '../platform/promises';
import { subscribe } from '../subscribe';
import { loadOpenSession, saveCheckpoint } from './session-records';
import { getActiveMs, type SessionState, startSession } from './session-reducer';
import { createSessionRunner, type SessionDependencies } from './session-runner';

/** The commands of a session. Resolves once a session that was left open has been recovered. */
export async function startSessionService(dependencies: SessionDependencies) {
    const { database, clock, sensors } = dependencies;
    const runner = createSessionRunner(dependencies);
    const { machine, mutex, detector, attemptQueue } = runner;

    /** A failed read keeps the previous examples: detection works without the newest. */
    async function reloadExamples(): Promise<void> {
        await runOptional(async () => detector.setExamples(await listPersonalExamples(database)));
    }

    function requireOpenSession(): SessionState {
        const state = machine.getState();
        if (state === null) throw new Error('An open session is required, found none');
        return state;
    }

    async function start(): Promise<string> {
        const openSession = machine.getState();
        if (openSession !== null) return openSession.id;
        const sensorIds = machine
            .getContext()
            .sensors.filter(isSending)
            .map(({ id }) => id);
        if (sensorIds.length === 0) {
            throw new Error('A session requires at least 1 connected sensor, found 0');
        }
        await reloadExamples();
        const { id } = await createSession(database, { startedAtMs: clock.getTimeMs(), sensorIds });
        runner.openSession(startSession(id, machine.getContext()));
        return id;
    }

    async function resume(): Promise<void> {
        const state = machine.getState();
        if (state?.pauseReason === 'saveFailed' && !(await runner.saveProgress(state))) return;
        machine.dispatch({ type: 'resume' });
    }

    async function end(endedAtMs: number, unsavedAttempts: 'save' | 'discard'): Promise<string> {
        const { id } = requireOpenSession();
        await runner.closeSession(async () => {
            if (unsavedAttempts === 'save') await attemptQueue.saveAll(id);
            const state = requireOpenSession();
            await saveCheckpoint(database, state);
            await endSession(database, id, { endedAtMs, activeMs: state.activeMs });
        });
        return id;
    }

    /** A session that is running through midnight is not paused, so it continues. */
    async function endSessionFromEarlierDay(): Promise<void> {
        const state = machine.getState();
        if (state === null || state.pauseReason === null) return;
        if (toDayKey(state.lastActivityMs) >= toDayKey(clock.getTimeMs())) return;
        // A failure shows as the `saveFailed` pause.
        await runOptional(() => end(state.lastActivityMs, 'save'));
    }

    machine.setState(await loadOpenSession(database));
    await endSessionFromEarlierDay();
    if (machine.getState() !== null) void reloadExamples();

    const subscriptions = [
        subscribe(sensors.events, 'frames', runner.handleFrames),
        subscribe(sensors.events, 'mountingChanged', detector.reset),
        sensors.store.subscribe((state, previous) => {
            if (state.pairedSensors !== previous.pairedSensors) runner.handleSensorChange();
        }),
    ];
    machine.dispatch({ type: 'sensorsChanged' });

    return {
        store: machine.store,
        events: runner.events,
        actions: {
            start: () => mutex.runExclusive(start),
            pause: () => mutex.runExclusive(() => machine.dispatch({ type: 'pause' })),
            resume(): Promise<void> {
                sensors.actions.reconnectSensors();
                return mutex.runExclusive(resume);
            },
            reconnect(): Promise<void> {
                sensors.actions.reconnectSensors();
                return mutex.runExclusive(() => machine.dispatch({ type: 'reconnect' }));
            },
            continueWithOneSensor: () => mutex.runExclusive(resume),
            end: () => mutex.runExclusive(() => end(clock.getTimeMs(), 'save')),
            discardAndEnd: () => mutex.runExclusive(() => end(clock.getTimeMs(), 'discard')),
            recalibrate(): void {
                detector.restartCalibration();
                machine.dispatch({ type: 'recalibrate' });
            },
            pickTodoItem: (pickedItemId: string) => machine.store.setState({ pickedItemId }),
        },
        reloadExamples,
        getActiveMs(): number {
            const state = machine.getState();
            return state === null ? 0 : getActiveMs(state, clock.getTimeMs());
        },
        handleForeground(): Promise<void> {
            machine.dispatch({ type: 'enteredForeground' });
            return mutex.runExclusive(endSessionFromEarlierDay);
        },
        /** Runs `deleteRows` with no write in progress, then forgets any open session. */
        discardSession: (deleteRows: () => Promise<void>) =>
            mutex.runExclusive(() => runner.closeSession(deleteRows)),
        /** Leaves an open session in the database, as the end of the process does. */
        async stop(): Promise<void> {
            for (const unsubscribe of subscriptions) unsubscribe();
            await mutex.runExclusive(runner.stopBackgroundWork);
        },
    };
}
