import { FEET, type Foot } from '@/catalog/terms';
import { isSending, type PairedSensor } from '@/stores/sensor-store';
import type { PauseReason } from '@/stores/session-store';

import { RETRY_WINDOW_MS } from '../sensors/connection-supervisor';

/** No frame for this long before a return to the foreground means that the app was suspended. */
const SUSPENSION_GAP_MS = 5_000;

/** An open session. An ended one has no state: it exists only in the database. */
export interface SessionState {
    id: string;
    startedAtMs: number;
    /** Null while running. */
    pauseReason: PauseReason | null;
    /** Running time up to `lastActivityMs`. */
    activeMs: number;
    /** The last frame while running, or the last start, pause or resume. */
    lastActivityMs: number;
    /** The sensors whose silence raises the banner and then pauses the session. */
    expectedSensorIds: string[];
    /** Every sensor that has sent frames to this session. */
    usedSensorIds: string[];
    /** From `reconnect` until its retries end: resume when every expected sensor is sending. */
    isAwaitingSensors: boolean;
    uncalibratedFeet: readonly Foot[];
}

export type SessionEvent =
    | { type: 'pause' }
    | { type: 'resume' }
    | { type: 'reconnect' }
    | { type: 'recalibrate' }
    | { type: 'framesReceived' }
    | { type: 'sensorsChanged' }
    | { type: 'enteredForeground' }
    | { type: 'footCalibrated'; foot: Foot }
    | { type: 'elementDetected' }
    | { type: 'saveFailed' };

export interface SessionContext {
    nowMs: number;
    sensors: Pick<PairedSensor, 'id' | 'foot' | 'connection'>[];
}

type SavedProgress = Pick<
    SessionState,
    'id' | 'startedAtMs' | 'activeMs' | 'lastActivityMs' | 'usedSensorIds'
>;

/** The state of a session that a previous process left open. */
export function restoreSession(progress: SavedProgress, pauseReason: PauseReason): SessionState {
    return {
        ...progress,
        pauseReason,
        expectedSensorIds: [],
        isAwaitingSensors: false,
        uncalibratedFeet: FEET,
    };
}

export function startSession(id: string, context: SessionContext): SessionState {
    const { nowMs } = context;
    const progress = { id, startedAtMs: nowMs, activeMs: 0, lastActivityMs: nowMs };
    return resume(restoreSession({ ...progress, usedSensorIds: [] }, 'skater'), context);
}

export function getActiveMs(state: SessionState, nowMs: number): number {
    if (state.pauseReason !== null) return state.activeMs;
    const gapMs = nowMs - state.lastActivityMs;
    // A gap outside this range is a suspension or a change of the phone's clock, not practice.
    return state.activeMs + (gapMs >= 0 && gapMs <= RETRY_WINDOW_MS ? gapMs : 0);
}

function recordActivity(state: SessionState, nowMs: number): SessionState {
    return { ...state, activeMs: getActiveMs(state, nowMs), lastActivityMs: nowMs };
}

/** The active time ends at `lastActivityMs`. */
function pause(state: SessionState, pauseReason: PauseReason): SessionState {
    return { ...state, pauseReason, isAwaitingSensors: false };
}

/** Expects the sensors that are sending, or every paired one if none is. */
function resume(state: SessionState, context: SessionContext): SessionState {
    const expectedSensors = context.sensors.some(isSending) ? [] : context.sensors;
    const running: SessionState = {
        ...state,
        pauseReason: null,
        lastActivityMs: context.nowMs,
        expectedSensorIds: expectedSensors.map(({ id }) => id),
        isAwaitingSensors: false,
    };
    return checkSensors(running, context);
}

/** A sensor that starts sending joins the session; one whose retries have ended pauses it. */
function checkSensors(state: SessionState, { sensors }: SessionContext): SessionState {
    const expectedSensors = sensors.filter(
        (sensor) => isSending(sensor) || state.expectedSensorIds.includes(sensor.id),
    );
    const sendingIds = sensors.filter(isSending).map(({ id }) => id);
    const next = {
        ...state,
        expectedSensorIds: expectedSensors.map(({ id }) => id),
        usedSensorIds: [...new Set([...state.usedSensorIds, ...sendingIds])],
    };
    const isSensorLost = expectedSensors.length === 0 || haveRetriesEnded(next, sensors);
    return isSensorLost ? pause(next, 'checkSensors') : next;
}

function haveRetriesEnded(state: SessionState, sensors: SessionContext['sensors']): boolean {
    return sensors.some(
        ({ id, connection }) =>
            connection === 'disconnected' && state.expectedSensorIds.includes(id),
    );
}

export function listSilentFeet(state: SessionState, sensors: SessionContext['sensors']): Foot[] {
    return sensors
        .filter((sensor) => !isSending(sensor) && state.expectedSensorIds.includes(sensor.id))
        .map(({ foot }) => foot);
}

/** Without a pending `reconnect`, sensors that return leave it to the skater to resume. */
function resolveSensorCheck(state: SessionState, context: SessionContext): SessionState {
    if (state.pauseReason !== 'checkSensors') return state;
    if (haveRetriesEnded(state, context.sensors)) return { ...state, isAwaitingSensors: false };
    const haveSensorsReturned =
        context.sensors.some(isSending) && listSilentFeet(state, context.sensors).length === 0;
    if (!haveSensorsReturned) return state;
    return state.isAwaitingSensors ? resume(state, context) : pause(state, 'skater');
}

function reduceRunning(state: SessionState, event: SessionEvent, context: SessionContext) {
    const gapMs = context.nowMs - state.lastActivityMs;
    switch (event.type) {
        case 'framesReceived':
            // iOS suspends the app while both sensors are out of range and wakes it when one
            // returns. Within the retry window that is a drop, and the session continues.
            return gapMs > RETRY_WINDOW_MS
                ? pause(state, 'interrupted')
                : recordActivity(state, context.nowMs);
        case 'enteredForeground':
            return gapMs > SUSPENSION_GAP_MS ? pause(state, 'interrupted') : state;
        case 'sensorsChanged':
            return checkSensors(state, context);
        case 'pause':
            return pause(recordActivity(state, context.nowMs), 'skater');
        case 'saveFailed':
            return pause(recordActivity(state, context.nowMs), 'saveFailed');
        default:
            return state;
    }
}

function reducePaused(state: SessionState, event: SessionEvent, context: SessionContext) {
    switch (event.type) {
        case 'resume':
            return resume(state, context);
        case 'reconnect':
            return state.pauseReason === 'checkSensors'
                ? resolveSensorCheck({ ...state, isAwaitingSensors: true }, context)
                : state;
        case 'sensorsChanged':
            return resolveSensorCheck(state, context);
        case 'pause':
            return { ...state, isAwaitingSensors: false };
        case 'saveFailed':
            return pause(state, 'saveFailed');
        default:
            return state;
    }
}

/** The session state machine. docs/sessions.md has the transitions as a table. */
export function reduceSession(
    state: SessionState,
    event: SessionEvent,
    context: SessionContext,
): SessionState {
    switch (event.type) {
        case 'recalibrate':
            return { ...state, uncalibratedFeet: FEET };
        case 'footCalibrated':
            return {
                ...state,
                uncalibratedFeet: state.uncalibratedFeet.filter((foot) => foot !== event.foot),
            };
        case 'elementDetected':
            // The skater is under way, so the request to stand still is withdrawn.
            return { ...state, uncalibratedFeet: [] };
        default:
            return state.pauseReason === null
                ? reduceRunning(state, event, context)
                : reducePaused(state, event, context);
    }
}
