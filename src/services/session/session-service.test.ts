import { relabelAttempt } from '@/repositories/attempt-writes';
import { deleteAllRows } from '@/repositories/maintenance';
import { updateProfile } from '@/repositories/profile';
import { listSensors } from '@/repositories/sensors';
import { createMotionPipeline } from '@/motion/pipeline';

import { NOW_MS } from '../../../test/support/records';
import {
    advanceTime,
    CONNECT_TIME_MS,
    installFakeTimers,
    pairSensors,
    startRunningSession,
    startSessionHarness,
} from '../../../test/support/session-harness';

installFakeTimers();

describe('start and end', () => {
    test('start is refused without a connected sensor', async () => {
        const { session } = await startSessionHarness();

        await expect(session.actions.start()).rejects.toThrow('at least 1 connected sensor');
    });

    test('two starts at once open one session', async () => {
        const { session, sensors, listSessionRows } = await startSessionHarness();
        await pairSensors(sensors);

        const ids = await Promise.all([session.actions.start(), session.actions.start()]);

        const [row, ...otherRows] = await listSessionRows();
        expect(ids).toEqual([row.id, row.id]);
        expect(otherRows).toEqual([]);
    });

    test('end stores the active time without the pauses', async () => {
        const { session, listSessionRows } = await startRunningSession();
        await advanceTime(4_900);
        await session.actions.pause();
        await advanceTime(20_000);
        await session.actions.resume();
        await advanceTime(3_000);

        await session.actions.end();

        expect(await listSessionRows()).toMatchObject([{ state: 'ended', activeMs: 8_000 }]);
    });

    test.each(['pause', 'end'] as const)(
        '%s saves an element still in the pipeline',
        async (action) => {
            const { session, holdElement, listAttemptRows } = await startRunningSession();
            holdElement();

            await session.actions[action]();
            await advanceTime(0);

            expect(await listAttemptRows()).toHaveLength(1);
        },
    );

    test('a paused session passes no frames to the pipeline', async () => {
        const { session, pipeline } = await startRunningSession();
        await session.actions.pause();

        await advanceTime(1_000);

        expect(pipeline.isReceivingFrames).toBe(false);
    });

    test('the foreground service runs through a pause, until the end', async () => {
        const { session, isForegroundServiceRunning } = await startRunningSession();

        await session.actions.pause();
        expect(isForegroundServiceRunning()).toBe(true);

        await session.actions.end();
        expect(isForegroundServiceRunning()).toBe(false);
    });

    test('a refused foreground service does not stop the session', async () => {
        const { session, sensors, foregroundService, getLiveSession } = await startSessionHarness();
        jest.spyOn(foregroundService, 'start').mockRejectedValue(new Error('Not allowed'));
        await pairSensors(sensors);

        await session.actions.start();

        expect(getLiveSession()?.pauseReason).toBeNull();
    });

    test('deleting all rows closes the session and writes nothing afterwards', async () => {
        const harness = await startRunningSession();
        harness.holdElement();

        await harness.session.discardSession(() => deleteAllRows(harness.database));
        await advanceTime(15_000);

        expect(harness.getLiveSession()).toBeNull();
        expect([
            ...(await harness.listSessionRows()),
            ...(await harness.listAttemptRows()),
        ]).toEqual([]);
    });
});

describe('calibration', () => {
    test('standing still finishes it and saves it with each sensor', async () => {
        const harness = await startRunningSession({ createPipeline: createMotionPipeline });
        expect(harness.getLiveSession()?.isCalibrating).toBe(true);

        await advanceTime(2_500);

        expect(harness.getLiveSession()?.isCalibrating).toBe(false);
        expect(await listSensors(harness.database)).toMatchObject([
            { calibration: { upAxis: [0, 0, 1] } },
            { calibration: { upAxis: [0, 0, 1] } },
        ]);
    });

    test('it can be redone', async () => {
        const harness = await startRunningSession({ createPipeline: createMotionPipeline });
        await advanceTime(2_500);

        harness.session.actions.recalibrate();
        expect(harness.getLiveSession()?.isCalibrating).toBe(true);

        await advanceTime(2_500);
        expect(harness.getLiveSession()?.isCalibrating).toBe(false);
    });

    test('an element detected before it has finished is saved and ends the prompt', async () => {
        const { detectElement, getLiveSession, listAttemptRows } = await startRunningSession();

        await detectElement();

        expect(await listAttemptRows()).toHaveLength(1);
        expect(getLiveSession()?.isCalibrating).toBe(false);
    });
});

describe('sensor loss', () => {
    test('the banner appears after 2 s of silence', async () => {
        const { link, getLiveSession } = await startRunningSession();
        link.dropSensor('right');

        await advanceTime(1_900);
        expect(getLiveSession()?.silentFeet).toEqual([]);

        await advanceTime(400);
        expect(getLiveSession()).toMatchObject({ silentFeet: ['right'], sendingFeet: ['left'] });
    });

    test('61 s of silence pause the session for a sensor check', async () => {
        const { link, getLiveSession } = await startRunningSession();
        link.goSilent(61_000);

        await advanceTime(59_000);
        expect(getLiveSession()?.pauseReason).toBeNull();

        await advanceTime(2_000);
        expect(getLiveSession()?.pauseReason).toBe('checkSensors');
    });

    test('reconnect resumes once the sensors are back', async () => {
        const { link, session, getLiveSession } = await startRunningSession();
        link.goSilent(61_000);
        await advanceTime(62_000);

        await session.actions.reconnect();
        await advanceTime(CONNECT_TIME_MS);

        expect(getLiveSession()).toMatchObject({
            pauseReason: null,
            sendingFeet: ['left', 'right'],
        });
    });

    test('continuing with one sensor runs without a banner or another pause', async () => {
        const { link, session, getLiveSession } = await startRunningSession();
        link.dropSensor('right');
        await advanceTime(61_000);

        await session.actions.continueWithOneSensor();
        await advanceTime(70_000);

        expect(getLiveSession()).toMatchObject({ pauseReason: null, silentFeet: [] });
    });
});

describe('changes during a session', () => {
    test('a relabel reaches the running pipeline', async () => {
        const harness = await startRunningSession();
        await harness.detectElement();
        const [{ id }] = await harness.listAttemptRows();
        await relabelAttempt(harness.database, id, 'salchow');

        await harness.session.reloadExamples();

        expect(harness.pipeline.setExamples.mock.lastCall).toMatchObject([
            [{ techniqueId: 'salchow' }],
        ]);
    });

    test('a new handedness applies to the next attempt', async () => {
        const { database, detectElement, listAttemptRows } = await startRunningSession();
        await detectElement();

        await updateProfile(database, { handedness: 'left' }, NOW_MS);
        await detectElement();

        const [before, after] = await listAttemptRows();
        expect(after.feedback).not.toEqual(before.feedback);
    });

    test('swapping feet starts a new pipeline', async () => {
        const { sensors, createPipeline } = await startRunningSession();

        await sensors.actions.swapFeet();
        await advanceTime(100);

        expect(createPipeline).toHaveBeenCalledTimes(2);
    });
});
