import { getAvailableVoicesAsync, type Voice, VoiceQuality } from 'expo-speech';

import { findOnDeviceVoice } from './on-device-voice';

jest.mock('expo-speech');

function createVoice(
    identifier: string,
    language = 'en-US',
    quality = VoiceQuality.Default,
): Voice {
    return { identifier, name: identifier, language, quality };
}

function findAmong(voices: Voice[]) {
    jest.mocked(getAvailableVoicesAsync).mockResolvedValue(voices);
    return findOnDeviceVoice();
}

test.each(['com.apple.voice.compact.en-US.Samantha', 'en-us-x-sfg-local'])(
    '%s qualifies',
    async (identifier) => {
        expect(await findAmong([createVoice(identifier)])).toBe(identifier);
    },
);

test.each([
    ['a network voice', 'en-us-x-sfg-network', 'en-US'],
    ['an engine default', 'en-US-language', 'en-US'],
    ['a voice that may not be installed', 'en-au-x-auc-local', 'en-AU'],
    ['a novelty voice', 'com.apple.speech.synthesis.voice.BadNews', 'en-US'],
    ['a voice in another language', 'com.apple.voice.compact.de-DE.Anna', 'de-DE'],
])('%s does not qualify', async (_description, identifier, language) => {
    expect(await findAmong([createVoice(identifier, language)])).toBeNull();
});

test('an enhanced voice is preferred', async () => {
    const enhanced = createVoice(
        'com.apple.voice.enhanced.en-GB.Kate',
        'en-GB',
        VoiceQuality.Enhanced,
    );

    const identifier = await findAmong([
        createVoice('com.apple.voice.compact.en-US.Samantha'),
        enhanced,
    ]);

    expect(identifier).toBe(enhanced.identifier);
});

test('an engine that fails has no voice', async () => {
    jest.mocked(getAvailableVoicesAsync).mockRejectedValue(new Error('no engine'));

    expect(await findOnDeviceVoice()).toBeNull();
});

test('an engine that never answers has no voice', async () => {
    jest.useFakeTimers();
    jest.mocked(getAvailableVoicesAsync).mockReturnValue(new Promise(() => {}));

    const result = findOnDeviceVoice();
    await jest.advanceTimersByTimeAsync(3000);

    expect(await result).toBeNull();
});
