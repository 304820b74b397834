import type { Foot, TechniqueId } from '@/catalog/terms';
import type { Attempt } from '@/repositories/attempts';
import type { PauseReason } from '@/stores/session-store';

export type SessionEvents = {
    /** The attempt and its samples are committed. */
    attemptSaved: { attempt: Attempt };
    itemCompleted: { techniqueId: TechniqueId };
    /** Follows the `itemCompleted` of the last open item. */
    listCompleted: undefined;
    /** The sensor has been silent for 2 s while the session was running. */
    sensorLost: { foot: Foot };
    /** The session was paused, and not by the skater. */
    pausedAutomatically: { pauseReason: PauseReason };
    /** A session's start or end is committed. */
    openSessionChanged: undefined;
};
