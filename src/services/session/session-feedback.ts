import { getTechnique } from '@/catalog/techniques';
import type { FlagStore } from '@/db/flags';
import { i18n } from '@/locale/i18n';
import type { SavedAttempt } from '@/repositories/attempt-writes';
import type { Attempt } from '@/repositories/attempts';

import type { FeedbackPlayer } from '../feedback/feedback-player';

/** For example "Waltz jump, 82. Hold the landing longer." Empty for an unrecognized attempt. */
function getSpokenLine({ techniqueId, score, feedback }: Attempt): string {
    if (techniqueId === null) return '';
    const technique = getTechnique(techniqueId).name;
    return i18n.t('device:spokenDetection', { technique, score, tip: feedback[0] });
}

/** Decides which cues play. The flags are read at each cue, so a toggle applies at once. */
export function createSessionFeedback(player: FeedbackPlayer, flags: FlagStore) {
    return {
        playAttempt({ attempt, todoItems, hasCompletedItem }: SavedAttempt): void {
            const isPlanned = todoItems.length === 0 || attempt.todoItemId !== null;
            const isAudible = flags.get('isSoundOn') && isPlanned;
            player.playDetection({
                score: attempt.score,
                spokenLine: getSpokenLine(attempt),
                isAudible,
                isSpoken: flags.get('isSpeechOn') && attempt.techniqueId !== null,
            });
            if (isAudible && hasCompletedItem) player.playItemCompleted();
        },
        /** For a lost sensor and an automatic pause, which both need the skater at the phone. */
        playWarning(): void {
            if (flags.get('isSoundOn')) player.playWarning();
        },
    };
}
