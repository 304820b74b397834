import type { RecordingRow } from '../../tools/csv/recording';
import { createStandstillRows } from '../sensors/frame-stream';
import type { ReplayLink } from '../sensors/replay-link';

/** Keeps the standstill from following the recording's last frame directly. */
const GAP_MS = 400;
/** Lets the session calibrate again before the next movement. */
const STANDSTILL_MS = 2_500;

/**
 * Replays a recording as `analyze` reads it: on a new pipeline with no calibration, since the
 * recording has a mounting of its own.
 */
export async function replayRecording(
    rows: RecordingRow[],
    link: ReplayLink,
    swapFeet: () => Promise<void>,
): Promise<void> {
    async function playOnNewPipeline(playedRows: RecordingRow[], gapMs: number) {
        link.goSilent(Infinity);
        try {
            // Moving a sensor clears its calibration and restarts the pipeline; moving it back
            // restores the assignment.
            await swapFeet();
            await swapFeet();
        } finally {
            link.endSilence();
        }
        link.stopPlayback();
        await link.play(playedRows, gapMs);
    }

    await playOnNewPipeline(rows, GAP_MS);
    await playOnNewPipeline(createStandstillRows(STANDSTILL_MS), 0);
}
