import type { RecordingRow } from '../../tools/csv/recording';
import { createStandstillRows } from '../sensors/frame-stream';
import type { ReplayLink } from '../sensors/replay-link';

/** Time for two database writes, and less than the 2 s of silence that raise the banner. */
const GAP_MS = 1_500;
/** Lets the session calibrate again before the next movement. */
const STANDSTILL_MS = 2_500;

/**
 * Replays a recording as `analyze` reads it: on a new pipeline with no calibration, since the
 * recording has a mounting of its own.
 */
export async function replayRecording(
    rows: RecordingRow[],
    link: Pick<ReplayLink, 'play' | 'stopPlayback'>,
    swapFeet: () => Promise<void>,
): Promise<void> {
    link.stopPlayback();
    const gapStarts = [link.play([], GAP_MS), link.play(rows, GAP_MS)];
    void link.play(createStandstillRows(STANDSTILL_MS));

    for (const gapStart of gapStarts) {
        await gapStart;
        // Moving a sensor clears its calibration and restarts the pipeline; moving it back
        // restores the assignment.
        await swapFeet();
        await swapFeet();
    }
}
