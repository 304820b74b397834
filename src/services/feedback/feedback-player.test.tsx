import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { getAvailableVoicesAsync, speak, stop, VoiceQuality } from 'expo-speech';

import { createFeedbackPlayer } from './feedback-player';
import { getScoreTone } from './tones';

jest.mock('expo-haptics');
jest.mock('expo-speech');
// jest-expo turns every asset into the number 1.
jest.mock('../../../assets/sounds/score-good.wav', () => 'score-good');
jest.mock('../../../assets/sounds/item-completed.wav', () => 'item-completed');

const DETECTION = { score: 82, spokenLine: 'Waltz jump, 82.', isAudible: true, isSpoken: true };

function setVoice(identifier: string): void {
    jest.mocked(getAvailableVoicesAsync).mockResolvedValue([
        { identifier, name: identifier, language: 'en-US', quality: VoiceQuality.Default },
    ]);
}

function listPlayedTones() {
    const { calls, results } = jest.mocked(createAudioPlayer).mock;
    return calls.flatMap(([tone], index) => results[index].value.play.mock.calls.map(() => tone));
}

const listSpokenLines = () => jest.mocked(speak).mock.calls.map(([line]) => line);
const waitForCues = () => jest.advanceTimersByTimeAsync(1000);

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    setVoice('en-us-x-sfg-local');
});

test.each([
    [null, 'unrecognized'],
    [49, 'scoreLow'],
    [50, 'scoreFair'],
    [70, 'scoreGood'],
    [85, 'scoreGreat'],
])('the score %s has the tone %s', (score, expectedTone) => {
    expect(getScoreTone(score)).toBe(expectedTone);
});

test('a detection with sound off is only a haptic tap', async () => {
    createFeedbackPlayer().playDetection({ ...DETECTION, isAudible: false });
    await waitForCues();

    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect([...listPlayedTones(), ...listSpokenLines()]).toEqual([]);
});

test('sound mixes with music and continues on a locked screen', () => {
    createFeedbackPlayer().prepare();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
        interruptionMode: 'mixWithOthers',
        playsInSilentMode: true,
        shouldPlayInBackground: true,
    });
});

test('a repeated tone reuses its native player', async () => {
    const player = createFeedbackPlayer();

    player.playDetection(DETECTION);
    await waitForCues();
    player.playDetection(DETECTION);
    await waitForCues();

    expect(listPlayedTones()).toEqual(['score-good', 'score-good']);
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('the line is spoken with the on-device voice', async () => {
    createFeedbackPlayer().playDetection(DETECTION);
    await waitForCues();

    expect(speak).toHaveBeenCalledWith('Waltz jump, 82.', { voice: 'en-us-x-sfg-local' });
});

test('without an on-device voice only the tone plays', async () => {
    setVoice('en-us-x-sfg-network');

    createFeedbackPlayer().playDetection(DETECTION);
    await waitForCues();

    expect([...listPlayedTones(), ...listSpokenLines()]).toEqual(['score-good']);
});

test('a burst of detections plays only the last', async () => {
    const player = createFeedbackPlayer();

    for (const spokenLine of ['first', 'second', 'third']) {
        player.playDetection({ ...DETECTION, spokenLine });
    }
    await waitForCues();

    expect([...listPlayedTones(), ...listSpokenLines()]).toEqual(['score-good', 'third']);
});

test('a detection interrupts the line before it', async () => {
    const player = createFeedbackPlayer();
    player.playDetection(DETECTION);
    await waitForCues();

    player.playDetection(DETECTION);

    expect(stop).toHaveBeenCalledTimes(1);
});

test('a completed item replaces the score tone and keeps the line', async () => {
    const player = createFeedbackPlayer();

    player.playDetection(DETECTION);
    player.playItemCompleted();
    await waitForCues();

    expect([...listPlayedTones(), ...listSpokenLines()]).toEqual([
        'item-completed',
        'Waltz jump, 82.',
    ]);
});

test('releasing cancels the cues that have not started', async () => {
    const player = createFeedbackPlayer();

    player.playDetection(DETECTION);
    player.release();
    await waitForCues();

    expect([...listPlayedTones(), ...listSpokenLines()]).toEqual([]);
});

test('a failed tap and a failed tone leave the spoken line', async () => {
    jest.mocked(impactAsync).mockRejectedValueOnce(new Error('no vibrator'));
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('phone call in progress'));

    createFeedbackPlayer().playDetection(DETECTION);
    await waitForCues();

    expect(listSpokenLines()).toEqual(['Waltz jump, 82.']);
});
