import { getAvailableVoicesAsync, type Voice, VoiceQuality } from 'expo-speech';

import { resolveWithin, runOptional } from '../platform/promises';

/** The voice list stays pending for as long as the speech engine does not start. */
const VOICE_LIST_TIMEOUT_MS = 3000;

/**
 * expo-speech exposes no network flag, so the identifier decides. Apple's voices all run on the
 * device; these two prefixes leave out its novelty voices. Google's engine marks offline voices
 * with `-local`. It also lists voices that are not installed, for which it would substitute a
 * default that may use the network, so only its preinstalled US English ones qualify.
 */
const ON_DEVICE_IDENTIFIERS = [/^com\.apple\.(voice|ttsbundle)\./, /^en-us-x-.+-local$/];

function isOnDeviceEnglish({ identifier, language }: Voice): boolean {
    return (
        language.startsWith('en') &&
        ON_DEVICE_IDENTIFIERS.some((pattern) => pattern.test(identifier))
    );
}

function rankVoice({ language, quality }: Voice): number {
    return (quality === VoiceQuality.Enhanced ? 2 : 0) + (language === 'en-US' ? 1 : 0);
}

/** Resolves to the identifier of the best English voice known to work offline, or to null. */
export async function findOnDeviceVoice(): Promise<string | null> {
    const voices = await resolveWithin(runOptional(getAvailableVoicesAsync), VOICE_LIST_TIMEOUT_MS);
    if (!voices) return null;

    // Android lists voices in hash order; the identifier keeps the choice stable.
    const candidates = voices
        .filter(isOnDeviceEnglish)
        .sort((a, b) => rankVoice(b) - rankVoice(a) || a.identifier.localeCompare(b.identifier));
    return candidates[0]?.identifier ?? null;
}
