import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
} from 'expo-haptics';

import { runOptional } from '../platform/promises';
import { createLineSpeaker } from './line-speaker';
import { configureAudioSession, createTonePlayer, getScoreTone } from './tones';

interface DetectionFeedback {
    /** Null for an unrecognized attempt. */
    score: number | null;
    spokenLine: string;
    isAudible: boolean;
    /** Takes effect only with `isAudible`. */
    isSpoken: boolean;
}

/** No method throws: a cue that cannot play is skipped, and the session continues. */
export interface FeedbackPlayer {
    /** Call at the start of a session, while the app is in the foreground. */
    prepare(): void;
    playDetection(feedback: DetectionFeedback): void;
    /** Directly after `playDetection`, it replaces the score tone and keeps the spoken line. */
    playItemCompleted(): void;
    playWarning(): void;
    /** Stops all sound and frees the native players. The player remains usable. */
    release(): void;
}

export function createFeedbackPlayer(): FeedbackPlayer {
    const tones = createTonePlayer();
    const speaker = createLineSpeaker();

    return {
        prepare() {
            void runOptional(configureAudioSession);
        },
        playDetection({ score, spokenLine, isAudible, isSpoken }) {
            void runOptional(() => impactAsync(ImpactFeedbackStyle.Heavy));
            if (!isAudible) return;
            void runOptional(() => tones.play(getScoreTone(score)));
            void runOptional(() => (isSpoken ? speaker.speakLine(spokenLine) : speaker.cancel()));
        },
        playItemCompleted() {
            void runOptional(() => notificationAsync(NotificationFeedbackType.Success));
            void runOptional(() => tones.play('itemCompleted'));
        },
        playWarning() {
            void runOptional(() => notificationAsync(NotificationFeedbackType.Warning));
            void runOptional(speaker.cancel);
            void runOptional(() => tones.play('sensorLost'));
        },
        release() {
            void runOptional(speaker.cancel);
            void runOptional(tones.release);
        },
    };
}
