import { speak, stop } from 'expo-speech';

import { waitForDelay } from '../platform/promises';
import { findOnDeviceVoice } from './on-device-voice';

/** The line starts as the tone before it fades out. */
const SPEECH_DELAY_MS = 500;

/** Both platforms queue utterances, so each line first cancels the previous one. */
export function createLineSpeaker() {
    let latestRequestId = 0;
    let hasSpoken = false;

    async function cancel(): Promise<void> {
        latestRequestId++;
        // On Android `stop` would start the speech engine for a skater who never uses speech.
        if (hasSpoken) await stop();
    }

    async function speakLine(line: string): Promise<void> {
        const cancellation = cancel();
        const requestId = latestRequestId;
        // Looked up for each line: Android silently replaces a voice that has been removed.
        const [voice] = await Promise.all([
            findOnDeviceVoice(),
            waitForDelay(SPEECH_DELAY_MS),
            cancellation,
        ]);
        if (voice === null || requestId !== latestRequestId) return;

        hasSpoken = true;
        speak(line, { voice });
    }

    return { speakLine, cancel };
}
