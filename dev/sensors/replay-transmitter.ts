import type { Foot } from '@/catalog/terms';
import type { Clock } from '@/services/platform-services';

import type { RecordingRow } from '../../tools/csv/recording';
import { encodeFrame } from '../../tools/simulator/frame-encoder';
import { createFrameStream } from './frame-stream';
import { REPLAY_SENSORS } from './replay-sensors';

const TICK_INTERVAL_MS = 40;
/** A longer time between two ticks is a clock change or a suspension, and is not replayed. */
const MAX_CATCH_UP_MS = 2_000;

interface TransmitterOptions {
    clock: Clock;
    getBatteryPct: (foot: Foot) => number;
    onNotification: (foot: Foot, bytes: Uint8Array, arrivalMs: number) => void;
}

/** The sensors' side of the replay: it sends the frame stream in real time, as notifications. */
export function createReplayTransmitter(options: TransmitterOptions) {
    const { clock, getBatteryPct, onNotification } = options;
    const stream = createFrameStream();
    const stalledNotifications: { foot: Foot; bytes: Uint8Array }[] = [];
    let timer: ReturnType<typeof setInterval> | undefined;
    let streamTimeMs = 0;
    let lastTickMs = 0;
    let silenceEndMs = 0;
    let stallEndMs = 0;

    function encodeRow({ foot, frame }: RecordingRow, streamOriginMs: number): Uint8Array {
        const sensorTimeMs =
            streamOriginMs + frame.timestampMs + REPLAY_SENSORS[foot].clockOffsetMs;
        return encodeFrame(
            { ...frame, timestampMs: Math.round(sensorTimeMs) >>> 0 },
            { foot, batteryPct: getBatteryPct(foot) },
        );
    }

    function transmitDueFrames(): void {
        const nowMs = clock.getTimeMs();
        const elapsedMs = nowMs - lastTickMs;
        lastTickMs = nowMs;
        if (elapsedMs > 0 && elapsedMs <= MAX_CATCH_UP_MS) streamTimeMs += elapsedMs;
        const streamOriginMs = nowMs - streamTimeMs;

        for (const row of stream.readRows(streamTimeMs)) {
            // The row's own arrival time keeps a replay independent of the timer's jitter.
            const arrivalMs = streamOriginMs + row.arrivalMs;
            if (arrivalMs < silenceEndMs) continue;
            stalledNotifications.push({ foot: row.foot, bytes: encodeRow(row, streamOriginMs) });
            if (arrivalMs < stallEndMs) continue;
            for (const { foot, bytes } of stalledNotifications.splice(0)) {
                onNotification(foot, bytes, arrivalMs);
            }
        }
    }

    return {
        stream,
        setRunning(isRunning: boolean): void {
            if (isRunning === (timer !== undefined)) return;
            clearInterval(timer);
            lastTickMs = clock.getTimeMs();
            timer = isRunning ? setInterval(transmitDueFrames, TICK_INTERVAL_MS) : undefined;
        },
        isSilent: () => clock.getTimeMs() < silenceEndMs,
        goSilent(durationMs: number): void {
            silenceEndMs = clock.getTimeMs() + durationMs;
        },
        endSilence(): void {
            silenceEndMs = 0;
        },
        stall(durationMs: number): void {
            stallEndMs = clock.getTimeMs() + durationMs;
        },
    };
}
