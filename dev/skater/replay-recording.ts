import type { RecordingRow } from '../../tools/csv/recording';
import { createStandstillRows } from '../sensors/frame-stream';
import type { ReplayLink } from '../sensors/replay-link';

/** Above the pipeline's 200 ms limit, so that the recording is a run of its own. */
const GAP_MS = 400;
/** Calibration needs 2 s of stillness. */
const STANDSTILL_MS = 2_500;

/**
 * Replays a recording as `analyze` reads it. The recording has a mounting of its own, so the
 * session starts it from a level calibration, may calibrate on its stillness, and is level again
 * afterwards.
 */
export async function replayRecording(
    rows: RecordingRow[],
    link: ReplayLink,
    recalibrate: () => void,
): Promise<void> {
    link.stopPlayback();
    recalibrate();
    await link.play(createStandstillRows(STANDSTILL_MS));
    recalibrate();
    await link.play(rows, GAP_MS);
    recalibrate();
    await link.play(createStandstillRows(STANDSTILL_MS));
}
