import { FEET, type Foot } from '@/catalog/terms';

import type { RecordingRow } from '../../tools/csv/recording';

const FRAME_INTERVAL_MS = 10;

/** A level sensor at rest. */
const STANDSTILL_READING = {
    accelXMg: 0,
    accelYMg: 0,
    accelZMg: 1000,
    gyroXDps: 0,
    gyroYDps: 0,
    gyroZDps: 0,
};

interface Playback {
    rows: RecordingRow[];
    gapMs: number;
    onEnd: () => void;
}

interface ScheduledPlayback extends Playback {
    rowIndex: number;
}

export function createStandstillRows(durationMs: number, startMs = 0): RecordingRow[] {
    const rows: RecordingRow[] = [];
    for (let timeMs = startMs; timeMs < startMs + durationMs; timeMs += FRAME_INTERVAL_MS) {
        const frame = { ...STANDSTILL_READING, timestampMs: timeMs };
        for (const foot of FEET) rows.push({ foot, frame, arrivalMs: timeMs });
    }
    return rows;
}

/** Moves the arrival clock and each sensor's clock of a recording onto the stream's time. */
function schedulePlayback(playback: Playback, startMs: number): ScheduledPlayback {
    const { rows } = playback;
    const arrivalShiftMs = startMs - (rows[0]?.arrivalMs ?? 0);
    const firstRows: Partial<Record<Foot, RecordingRow>> = {};
    const shiftedRows = rows.map((row) => {
        const firstRow = (firstRows[row.foot] ??= row);
        // `| 0` keeps the difference right across a wrap of the 32-bit sensor clock.
        const elapsedMs = Math.round(row.frame.timestampMs - firstRow.frame.timestampMs) | 0;
        const timestampMs = firstRow.arrivalMs + arrivalShiftMs + elapsedMs;
        const arrivalMs = row.arrivalMs + arrivalShiftMs;
        return { foot: row.foot, frame: { ...row.frame, timestampMs }, arrivalMs };
    });
    return { ...playback, rows: shiftedRows, rowIndex: 0 };
}

/** An endless recording of both feet: the queued recordings in order, and standstill between. */
export function createFrameStream() {
    const queue: Playback[] = [];
    let current: ScheduledPlayback | null = null;
    /** Where the next standstill frame or recording starts. */
    let cursorMs = 0;

    function readPlayback(playback: ScheduledPlayback, timeMs: number): RecordingRow[] {
        const firstIndex = playback.rowIndex;
        while (playback.rows[playback.rowIndex]?.arrivalMs <= timeMs) playback.rowIndex += 1;
        return playback.rows.slice(firstIndex, playback.rowIndex);
    }

    return {
        /** The rows not read yet that arrive up to `timeMs`, counted from the stream's start. */
        readRows(timeMs: number): RecordingRow[] {
            const rows: RecordingRow[] = [];
            while (cursorMs <= timeMs) {
                const next = current ? undefined : queue.shift();
                if (next) current = schedulePlayback(next, cursorMs);
                if (current === null) {
                    rows.push(...createStandstillRows(FRAME_INTERVAL_MS, cursorMs));
                    cursorMs += FRAME_INTERVAL_MS;
                    continue;
                }
                rows.push(...readPlayback(current, timeMs));
                if (current.rowIndex < current.rows.length) break;
                const lastRow = current.rows.at(-1);
                if (lastRow) cursorMs = lastRow.arrivalMs + FRAME_INTERVAL_MS;
                cursorMs += current.gapMs;
                current.onEnd();
                current = null;
            }
            return rows;
        },
        /** Resolves at the last row, after which no frame is sent for `gapMs`. */
        play(rows: RecordingRow[], gapMs = 0): Promise<void> {
            return new Promise((onEnd) => queue.push({ rows, gapMs, onEnd }));
        },
        isPlaying: () => current !== null || queue.length > 0,
        stopPlayback(): void {
            for (const playback of queue.splice(0)) playback.onEnd();
            if (current) current.rows = current.rows.slice(0, current.rowIndex);
        },
    };
}
