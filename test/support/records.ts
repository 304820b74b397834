import type { TechniqueId } from '@/catalog/terms';
import type { Database } from '@/db/database';
import { createId } from '@/db/ids';
import { attempts, sessions } from '@/db/schema';
import { toDayKey } from '@/helpers/day-keys';
import type { DetectedElement } from '@/motion/types';
import { saveAttempt } from '@/repositories/attempt-writes';
import type { Session } from '@/repositories/sessions';
import { addTodoItems } from '@/repositories/todo-edits';
import { openTodoList, selectTodoItemId } from '@/repositories/todo-list';

type AttemptRow = typeof attempts.$inferSelect;

/** Local time, so that `TODAY` is its date in every time zone. */
export const NOW_MS = new Date(2026, 5, 17, 17, 0).getTime();
export const TODAY = '2026-06-17';
export const DAY_MS = 86_400_000;

export function buildElement(overrides: Partial<DetectedElement> = {}): DetectedElement {
    return {
        startMs: NOW_MS,
        durationMs: 2400,
        emittedAtMs: NOW_MS + 2500,
        techniqueId: 'waltz_jump',
        confidence: 0.9,
        direction: 'counterclockwise',
        sensorCount: 2,
        peakRotationDps: 612,
        features: { version: 1, values: { jump: { flightTimeMs: 340 } } },
        measurements: {
            set: {},
            glide: {},
            stop: {},
            turn: {},
            spin: {},
            jump: { flightTimeMs: 340, takeoffOffsetMs: 1000, revolutionCount: 0.5 },
        },
        sampleBlocks: [
            { foot: 'left', rateHz: 100, data: Uint8Array.of(1, 2, 3, 4) },
            { foot: 'right', rateHz: 100, data: Uint8Array.of(5, 6, 7, 8) },
        ],
        ...overrides,
    };
}

/** Inserts an ended session of one hour. */
export async function insertSession(database: Database, overrides: Partial<Session> = {}) {
    const { startedAtMs = NOW_MS, activeMs = 3_600_000 } = overrides;
    const session: Session = {
        id: createId(),
        dayKey: toDayKey(startedAtMs),
        startedAtMs,
        endedAtMs: startedAtMs + activeMs,
        state: 'ended',
        activeMs,
        lastActivityAtMs: startedAtMs + activeMs,
        sensorIds: [],
        ...overrides,
    };
    await database.write((executor) => executor.insert(sessions).values(session));
    return session;
}

/**
 * Inserts an attempt with a chosen score, bypassing scoring, and links its to-do item. It gets its
 * own session unless `sessionId` is given, and is unrecognized if `techniqueId` is null.
 */
export async function insertAttempt(database: Database, overrides: Partial<AttemptRow> = {}) {
    const { techniqueId = 'waltz_jump', startedAtMs = NOW_MS, sensorCount = 2 } = overrides;
    const score = techniqueId && (overrides.score ?? 70);
    const dayKey = overrides.dayKey ?? toDayKey(startedAtMs);
    const sessionId = overrides.sessionId ?? (await insertSession(database, { startedAtMs })).id;
    return database.write(async (executor) => {
        const [attempt] = await executor
            .insert(attempts)
            .values({
                ...buildElement({ techniqueId, sensorCount }),
                id: createId(),
                sessionId,
                todoItemId: techniqueId && (await selectTodoItemId(executor, dayKey, techniqueId)),
                dayKey,
                startedAtMs,
                detectedTechniqueId: techniqueId,
                score,
                balance: sensorCount === 2 ? score : null,
                edge: score,
                rhythm: score,
                power: score,
                feedback: techniqueId ? ['Hold the landing edge.', 'Keep your knees soft.'] : [],
                ...overrides,
            })
            .returning();
        return attempt;
    });
}

/** Saves an element as the session service does, in a session of its own. */
export async function saveElement(database: Database, overrides: Partial<DetectedElement> = {}) {
    const element = buildElement(overrides);
    const session = await insertSession(database, { startedAtMs: element.startMs });
    return saveAttempt(database, { id: createId(), sessionId: session.id, element });
}

/** Adds the techniques with a target of 3 and returns the day's items. */
export async function planTechniques(
    database: Database,
    techniqueIds: TechniqueId[],
    dayKey = TODAY,
) {
    const items = techniqueIds.map((techniqueId) => ({ techniqueId, targetAttempts: 3 }));
    await addTodoItems(database, dayKey, items, NOW_MS);
    return (await openTodoList(database, dayKey, NOW_MS)).items;
}

export async function getDoneCounts(database: Database, dayKey = TODAY) {
    const { items } = await openTodoList(database, dayKey, NOW_MS);
    return Object.fromEntries(items.map((item) => [item.techniqueId, item.doneAttempts]));
}
