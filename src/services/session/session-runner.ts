import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import type { Database } from '@/db/database';
import type { FlagStore } from '@/db/flags';
import type { SavedAttempt } from '@/repositories/attempt-writes';

import type { FeedbackPlayer } from '../feedback/feedback-player';
import type { Clock, ForegroundService } from '../platform-services';
import { runOptional } from '../platform/promises';
import type { FrameBatch, SensorManager } from '../sensors/sensor-manager';
import { createAttemptQueue } from './attempt-queue';
import { createElementDetector, type PipelineFactory } from './element-detector';
import type { SessionEvents } from './session-events';
import { createSessionFeedback } from './session-feedback';
import { createSessionMachine } from './session-machine';
import { saveCheckpoint } from './session-records';
import type { SessionState } from './session-reducer';

/** Frames reach the reducer at this interval, not one by one. */
const ACTIVITY_INTERVAL_MS = 1_000;
/** The most active time that a kill can lose. */
const CHECKPOINT_INTERVAL_MS = 10_000;

export interface SessionDependencies {
    database: Database;
    flags: FlagStore;
    clock: Clock;
    sensors: SensorManager;
    foregroundService: ForegroundService;
    feedbackPlayer: FeedbackPlayer;
    createPipeline: PipelineFactory;
}

/** The effects of the state machine: frames in, and saved attempts, cues and events out. */
export function createSessionRunner(dependencies: SessionDependencies) {
    const { database, clock, sensors, foregroundService, feedbackPlayer } = dependencies;
    const events = mitt<SessionEvents>();
    /** Serializes the skater's commands and every write. */
    const mutex = new Mutex();
    const feedback = createSessionFeedback(feedbackPlayer, dependencies.flags);
    const attemptQueue = createAttemptQueue(database, announceAttempt);
    const machine = createSessionMachine({
        clock,
        sensorStore: sensors.store,
        getUnsavedAttemptCount: attemptQueue.getLength,
        onTransition: handleTransition,
    });
    const detector = createElementDetector({
        createPipeline: dependencies.createPipeline,
        sensors,
        onFootCalibrated: (foot) => machine.dispatch({ type: 'footCalibrated', foot }),
        onElement(element) {
            attemptQueue.enqueue(element);
            machine.dispatch({ type: 'elementDetected' });
            scheduleSave();
        },
    });

    function announceAttempt(saved: SavedAttempt): void {
        const { attempt, todoItems, hasCompletedItem } = saved;
        feedback.playAttempt(saved);
        events.emit('attemptSaved', { attempt });
        if (!hasCompletedItem || attempt.techniqueId === null) return;
        if (machine.store.getState().pickedItemId === attempt.todoItemId) {
            machine.store.setState({ pickedItemId: null });
        }
        events.emit('itemCompleted', { techniqueId: attempt.techniqueId });
        if (todoItems.every(({ isDone }) => isDone)) events.emit('listCompleted');
    }

    /** Writes the queued attempts and the checkpoint, and tells whether all of it committed. */
    async function saveProgress(state: SessionState): Promise<boolean> {
        try {
            await attemptQueue.saveAll(state.id);
            await saveCheckpoint(database, state);
            return true;
        } catch {
            machine.dispatch({ type: 'saveFailed' });
            return false;
        }
    }

    /** After a failed write, only the skater's `resume` or `end` tries again. */
    function scheduleSave(): void {
        void mutex.runExclusive(async () => {
            const state = machine.getState();
            if (state !== null && state.pauseReason !== 'saveFailed') await saveProgress(state);
        });
    }

    function startBackgroundWork(): void {
        feedbackPlayer.prepare();
        // Android can refuse the service; the session then needs the screen on, but it runs.
        void runOptional(() => foregroundService.start());
    }

    function stopBackgroundWork(): void {
        feedbackPlayer.release();
        void runOptional(() => foregroundService.stop());
    }

    function handleTransition(state: SessionState, previous: SessionState): void {
        const getCheckpointIndex = ({ activeMs }: SessionState) =>
            Math.floor(activeMs / CHECKPOINT_INTERVAL_MS);
        if (state.pauseReason === previous.pauseReason) {
            if (getCheckpointIndex(state) !== getCheckpointIndex(previous)) scheduleSave();
            return;
        }
        if (state.pauseReason === null) startBackgroundWork();
        if (previous.pauseReason === null) detector.flush();
        if (state.pauseReason !== null && state.pauseReason !== 'skater') {
            feedback.playWarning();
            events.emit('pausedAutomatically', { pauseReason: state.pauseReason });
        }
        scheduleSave();
    }

    function handleFrames(batch: FrameBatch): void {
        const state = machine.getState();
        if (state?.pauseReason !== null) return;
        if (Math.abs(clock.getTimeMs() - state.lastActivityMs) >= ACTIVITY_INTERVAL_MS) {
            machine.dispatch({ type: 'framesReceived' });
        }
        if (machine.getState()?.pauseReason === null) detector.pushFrames(batch);
    }

    function handleSensorChange(): void {
        const previous = machine.store.getState().liveSession;
        machine.dispatch({ type: 'sensorsChanged' });
        const current = machine.store.getState().liveSession;
        if (current?.pauseReason !== null) return;
        for (const foot of current.silentFeet) {
            if (!previous?.sendingFeet.includes(foot)) continue;
            feedback.playWarning();
            events.emit('sensorLost', { foot });
        }
    }

    function openSession(state: SessionState): void {
        machine.setState(state);
        startBackgroundWork();
        events.emit('openSessionChanged');
    }

    /** Stops detection, runs `write`, and closes the session unless `write` rejects. */
    async function closeSession(write: () => Promise<void>): Promise<void> {
        machine.dispatch({ type: 'pause' });
        detector.reset();
        try {
            await write();
        } catch (error) {
            machine.dispatch({ type: 'saveFailed' });
            throw error;
        }
        attemptQueue.clear();
        machine.setState(null);
        stopBackgroundWork();
        events.emit('openSessionChanged');
    }

    return {
        events,
        mutex,
        machine,
        detector,
        attemptQueue,
        saveProgress,
        handleFrames,
        handleSensorChange,
        openSession,
        closeSession,
        stopBackgroundWork,
    };
}
