import { getDayStartMs } from '@/helpers/day-keys';

import { TODAY } from '../../../test/support/records';
import {
    advanceTime,
    CONNECT_TIME_MS,
    installFakeTimers,
    type SessionHarness,
    startRunningSession,
    startSessionHarness,
} from '../../../test/support/session-harness';

const HOUR_MS = 3_600_000;

installFakeTimers();

/** Kills the app and launches it on the same database `delayMs` later. */
async function relaunchApp({ database, stop }: SessionHarness, delayMs = 0) {
    await stop();
    jest.setSystemTime(Date.now() + delayMs);
    const harness = await startSessionHarness({ database });
    await advanceTime(CONNECT_TIME_MS);
    return harness;
}

describe('after a kill', () => {
    test('the session is paused as interrupted, with its attempts', async () => {
        const killed = await startRunningSession();
        await killed.detectElement();

        const { getLiveSession, listAttemptRows } = await relaunchApp(killed);

        expect(getLiveSession()?.pauseReason).toBe('interrupted');
        expect(await listAttemptRows()).toMatchObject([{ sessionId: getLiveSession()?.id }]);
    });

    test('start returns the recovered session and opens no second one', async () => {
        const { session, listSessionRows } = await relaunchApp(await startRunningSession());

        const id = await session.actions.start();

        expect(await listSessionRows()).toMatchObject([{ id }]);
    });

    test('the active time is that of the last checkpoint', async () => {
        const killed = await startRunningSession();
        await advanceTime(25_000);

        const { session } = await relaunchApp(killed, HOUR_MS);

        expect(Math.round(session.getActiveMs() / 1000)).toBe(20);
    });

    test('resuming detects again and restarts the foreground service', async () => {
        const harness = await relaunchApp(await startRunningSession());

        await harness.session.actions.resume();
        await advanceTime(100);
        await harness.detectElement();

        expect(await harness.listAttemptRows()).toHaveLength(1);
        expect(harness.isForegroundServiceRunning()).toBe(true);
    });

    test('a session reopened 35 h later is ended at its last activity', async () => {
        const killed = await startRunningSession();
        await advanceTime(25_000);
        await killed.detectElement();

        const { getLiveSession, listSessionRows } = await relaunchApp(killed, 35 * HOUR_MS);

        const [{ startedAtMs, endedAtMs, activeMs }] = await listSessionRows();
        expect(getLiveSession()).toBeNull();
        expect(endedAtMs).toBe(startedAtMs + activeMs);
        expect(Math.round(activeMs / 1000)).toBe(25);
    });
});

describe('after a suspension', () => {
    test('the session is paused as interrupted, although the retry window has passed', async () => {
        const { clock, enterForeground, getLiveSession } = await startRunningSession();
        clock.advance(HOUR_MS);

        await enterForeground();
        await advanceTime(CONNECT_TIME_MS);

        expect(getLiveSession()).toMatchObject({
            pauseReason: 'interrupted',
            sendingFeet: ['left', 'right'],
        });
    });

    test('a session from an earlier day is ended', async () => {
        const { clock, enterForeground, listSessionRows } = await startRunningSession();
        clock.advance(24 * HOUR_MS);

        await enterForeground();

        expect(await listSessionRows()).toMatchObject([{ state: 'ended' }]);
    });

    test('a session that receives frames across midnight keeps running', async () => {
        jest.setSystemTime(getDayStartMs(TODAY) - 10_000);
        const { enterForeground, getLiveSession } = await startRunningSession();
        await advanceTime(20_000);

        await enterForeground();

        expect(getLiveSession()?.pauseReason).toBeNull();
    });
});

describe('with a full disk', () => {
    async function failAttemptWrite() {
        const harness = await startRunningSession();
        harness.setDiskFull(true);
        await harness.detectElement();
        return harness;
    }

    test('the session pauses and holds the attempt without announcing it', async () => {
        const { getLiveSession, feedbackPlayer } = await failAttemptWrite();

        expect(getLiveSession()).toMatchObject({
            pauseReason: 'saveFailed',
            unsavedAttemptCount: 1,
        });
        expect(feedbackPlayer.playDetection).not.toHaveBeenCalled();
    });

    test('resume stays paused while the write still fails', async () => {
        const { session, getLiveSession } = await failAttemptWrite();

        await session.actions.resume();

        expect(getLiveSession()).toMatchObject({
            pauseReason: 'saveFailed',
            unsavedAttemptCount: 1,
        });
    });

    test('resume saves the attempt once there is space', async () => {
        const { session, setDiskFull, getLiveSession, listAttemptRows } = await failAttemptWrite();
        setDiskFull(false);

        await session.actions.resume();

        expect(await listAttemptRows()).toHaveLength(1);
        expect(getLiveSession()).toMatchObject({ pauseReason: null, unsavedAttemptCount: 0 });
    });

    test('end is refused and keeps the attempt', async () => {
        const { session, getLiveSession } = await failAttemptWrite();

        await expect(session.actions.end()).rejects.toThrow();

        expect(getLiveSession()?.unsavedAttemptCount).toBe(1);
    });

    test('a discarded attempt does not reach the next session', async () => {
        const { session, setDiskFull, listAttemptRows } = await failAttemptWrite();
        setDiskFull(false);

        await session.actions.discardAndEnd();
        await session.actions.start();
        await session.actions.end();

        expect(await listAttemptRows()).toEqual([]);
    });

    test('a launch that cannot end an old session still succeeds', async () => {
        const killed = await startRunningSession();
        killed.setDiskFull(true);

        const { getLiveSession } = await relaunchApp(killed, 35 * HOUR_MS);

        expect(getLiveSession()?.pauseReason).toBe('saveFailed');
    });
});
