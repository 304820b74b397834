import { createMotionPipeline } from '@/motion/pipeline';
import { waitForDelay } from '@/services/platform/promises';

import {
    advanceTime,
    installFakeTimers,
    startRunningSession,
} from '../../test/support/session-harness';
import { detectElements } from '../../tools/analyze/detect-elements';
import { TYPICAL_SENSORS } from '../../tools/simulator/sensors/conditions';
import { createTechniqueRows } from './movements';
import { replayRecording } from './replay-recording';

installFakeTimers();

/** A jump on tilted sensors with unrelated clocks, unlike the replay link's own. */
const ROWS = createTechniqueRows('loop', { sensors: TYPICAL_SENSORS, standstillS: 2.5 });
const REPLAY_TIME_MS = 25_000;

async function replayInSession() {
    const harness = await startRunningSession({ createPipeline: createMotionPipeline });
    await advanceTime(3_000);
    // A slow database must not cost the start of the recording.
    const swapFeetSlowly = () => waitForDelay(1_200).then(harness.sensors.actions.swapFeet);
    void replayRecording(ROWS, harness.link, swapFeetSlowly);
    await advanceTime(REPLAY_TIME_MS);
    return harness;
}

test('a recording with its own mounting gives the attempt that analyze gives', async () => {
    const [element] = detectElements(ROWS);

    const { listAttemptRows } = await replayInSession();

    const attempts = await listAttemptRows();
    expect(attempts).toMatchObject([{ techniqueId: 'loop' }]);
    expect(attempts[0].confidence).toBeCloseTo(element.confidence, 1);
});

test('afterwards the sensors are calibrated as level again', async () => {
    const { sensors } = await replayInSession();

    expect(sensors.getCalibrations()).toMatchObject({
        left: { upAxis: [0, 0, 1] },
        right: { upAxis: [0, 0, 1] },
    });
});
