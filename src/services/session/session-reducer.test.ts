import type { ConnectionStatus } from '@/stores/sensor-store';

import {
    getActiveMs,
    listSilentFeet,
    reduceSession,
    type SessionContext,
    type SessionEvent,
    type SessionState,
    startSession,
} from './session-reducer';

type SimpleEventType = Exclude<SessionEvent['type'], 'footCalibrated'>;
type Step = [type: SimpleEventType, nowMs: number, sensors?: SessionContext['sensors']];

function buildSensors(left: ConnectionStatus, right: ConnectionStatus): SessionContext['sensors'] {
    return [
        { id: 'L', foot: 'left', connection: left },
        { id: 'R', foot: 'right', connection: right },
    ];
}

const BOTH_SENDING = buildSensors('connected', 'connected');
const RIGHT_SILENT = buildSensors('connected', 'reconnecting');
const RIGHT_LOST = buildSensors('connected', 'disconnected');
const RIGHT_RETRYING = buildSensors('connected', 'connecting');
const RUNNING = startSession('session', { nowMs: 0, sensors: BOTH_SENDING });

function applySteps(state: SessionState, ...steps: Step[]): SessionState {
    return steps.reduce(
        (current, [type, nowMs, sensors = BOTH_SENDING]) =>
            reduceSession(current, { type }, { nowMs, sensors }),
        state,
    );
}

const CHECKING_SENSORS = applySteps(RUNNING, ['sensorsChanged', 0, RIGHT_LOST]);

describe('active time', () => {
    test('it leaves out a pause', () => {
        const state = applySteps(RUNNING, ['pause', 4_000], ['resume', 30_000]);

        expect(getActiveMs(state, 31_000)).toBe(5_000);
    });

    test('it ends at the last frame when the session is interrupted', () => {
        const state = applySteps(RUNNING, ['framesReceived', 7_000], ['enteredForeground', 50_000]);

        expect(getActiveMs(state, 90_000)).toBe(7_000);
    });

    test('it does not fall when the clock is set back', () => {
        const state = applySteps(RUNNING, ['framesReceived', 7_000], ['framesReceived', -60_000]);

        expect(getActiveMs(state, -59_000)).toBe(8_000);
    });
});

describe('background', () => {
    test('a return to the foreground with frames arriving does not pause', () => {
        const state = applySteps(
            RUNNING,
            ['framesReceived', 30_000],
            ['enteredForeground', 30_900],
        );

        expect(state.pauseReason).toBeNull();
    });

    test('a return to the foreground after a gap pauses as interrupted', () => {
        expect(applySteps(RUNNING, ['enteredForeground', 6_000]).pauseReason).toBe('interrupted');
    });

    test('frames that return within the retry window continue the session', () => {
        expect(applySteps(RUNNING, ['framesReceived', 45_000]).pauseReason).toBeNull();
    });

    test('frames that return after the retry window pause as interrupted', () => {
        expect(applySteps(RUNNING, ['framesReceived', 61_000]).pauseReason).toBe('interrupted');
    });

    test("a return to the foreground keeps the skater's own pause", () => {
        const state = applySteps(RUNNING, ['pause', 0], ['enteredForeground', 600_000]);

        expect(state.pauseReason).toBe('skater');
    });
});

describe('sensors', () => {
    test('a silent sensor is reported while the session keeps running', () => {
        const state = applySteps(RUNNING, ['sensorsChanged', 2_000, RIGHT_SILENT]);

        expect(state.pauseReason).toBeNull();
        expect(listSilentFeet(state, RIGHT_SILENT)).toEqual(['right']);
    });

    test('a sensor whose retries have ended pauses the session', () => {
        expect(CHECKING_SENSORS.pauseReason).toBe('checkSensors');
    });

    test('a sensor that was absent at the start does not pause the session', () => {
        const started = startSession('session', { nowMs: 0, sensors: RIGHT_RETRYING });

        expect(applySteps(started, ['sensorsChanged', 0, RIGHT_LOST]).pauseReason).toBeNull();
    });

    test('a sensor that connects later joins the session', () => {
        const started = startSession('session', { nowMs: 0, sensors: RIGHT_RETRYING });

        expect(applySteps(started, ['sensorsChanged', 0]).usedSensorIds).toEqual(['L', 'R']);
    });

    test('forgetting one of two sensors continues on the other', () => {
        const state = applySteps(RUNNING, ['sensorsChanged', 0, BOTH_SENDING.slice(1)]);

        expect(state.pauseReason).toBeNull();
    });

    test('forgetting the last sensor pauses the session', () => {
        expect(applySteps(RUNNING, ['sensorsChanged', 0, []]).pauseReason).toBe('checkSensors');
    });

    test('resuming with one sensor stops expecting the other', () => {
        const state = applySteps(CHECKING_SENSORS, ['resume', 0, RIGHT_LOST]);

        expect(state).toMatchObject({ pauseReason: null, expectedSensorIds: ['L'] });
    });

    test('resuming with no sensor sending expects every paired one', () => {
        const sensors = buildSensors('connecting', 'connecting');

        const state = applySteps(RUNNING, ['pause', 0], ['resume', 0, sensors]);

        expect(listSilentFeet(state, sensors)).toEqual(['left', 'right']);
    });

    test('after reconnect the session resumes only when the sensor is back', () => {
        const awaiting = applySteps(CHECKING_SENSORS, ['reconnect', 0, RIGHT_RETRYING]);

        expect(awaiting.pauseReason).toBe('checkSensors');
        expect(applySteps(awaiting, ['sensorsChanged', 0]).pauseReason).toBeNull();
    });

    test('a sensor that returns after the retries of reconnect does not resume the session', () => {
        const state = applySteps(
            CHECKING_SENSORS,
            ['reconnect', 0, RIGHT_RETRYING],
            ['sensorsChanged', 60_000, RIGHT_LOST],
            ['sensorsChanged', 900_000],
        );

        expect(state.pauseReason).toBe('skater');
    });

    test('without reconnect a returning sensor leaves an ordinary pause', () => {
        const state = applySteps(CHECKING_SENSORS, ['sensorsChanged', 0]);

        expect(state.pauseReason).toBe('skater');
    });
});

describe('failed writes', () => {
    test('they replace any other pause reason', () => {
        expect(applySteps(CHECKING_SENSORS, ['saveFailed', 0]).pauseReason).toBe('saveFailed');
    });

    test('they keep the active time up to the failure', () => {
        expect(getActiveMs(applySteps(RUNNING, ['saveFailed', 900]), 5_000)).toBe(900);
    });

    test('reconnect does not leave their pause', () => {
        const state = applySteps(RUNNING, ['saveFailed', 0], ['reconnect', 0]);

        expect(state.pauseReason).toBe('saveFailed');
    });
});
