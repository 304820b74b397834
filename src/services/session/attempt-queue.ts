import type { Database } from '@/db/database';
import { createId } from '@/db/ids';
import type { DetectedElement } from '@/motion/types';
import { saveAttempt, type SavedAttempt } from '@/repositories/attempt-writes';

/** Detected elements in order, each held until its transaction has committed. */
export function createAttemptQueue(database: Database, onSaved: (saved: SavedAttempt) => void) {
    const entries: { id: string; element: DetectedElement }[] = [];

    return {
        getLength: () => entries.length,
        /** The id is assigned here, so that a retried write cannot store a duplicate. */
        enqueue(element: DetectedElement): void {
            entries.push({ id: createId(), element });
        },
        /** Rejects at the first failed write and keeps the rest. Calls must not overlap. */
        async saveAll(sessionId: string): Promise<void> {
            while (entries.length > 0) {
                const saved = await saveAttempt(database, { ...entries[0], sessionId });
                entries.shift();
                onSaved(saved);
            }
        },
        clear(): void {
            entries.length = 0;
        },
    };
}
