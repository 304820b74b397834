import { eq } from 'drizzle-orm';

import type { TechniqueId } from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { createId } from '@/db/ids';
import { attempts, sampleBlocks } from '@/db/schema';
import { toDayKey } from '@/helpers/day-keys';
import type { DetectedElement } from '@/motion/types';
import type { ScoringInput } from '@/scoring/types';

import { scoreForSkater } from './attempt-scoring';
import { selectAttempts, type Attempt } from './attempts';
import { selectTodoItemId, selectTodoItems, type TodoItem } from './todo-list';
import { applyTemplate } from './todo-template';

interface NewAttempt {
    /** Chosen by the caller, so that retrying a failed save cannot store a duplicate. */
    id: string;
    sessionId: string;
    /** Its times must be milliseconds since the Unix epoch. */
    element: DetectedElement;
}

export interface SavedAttempt {
    attempt: Attempt;
    /** The list of the attempt's day, with the attempt counted. */
    todoItems: TodoItem[];
    /** True when this attempt is the one that reached its item's target. */
    hasCompletedItem: boolean;
}

type Movement = Omit<ScoringInput, 'techniqueId'> & Pick<Attempt, 'startedAtMs' | 'dayKey'>;

/** The columns that follow from naming `movement` as `techniqueId`. */
async function deriveLabelColumns(
    executor: Executor,
    movement: Movement,
    techniqueId: TechniqueId,
) {
    const score = await scoreForSkater(executor, { ...movement, techniqueId });
    const todoItemId = await selectTodoItemId(executor, movement.dayKey, techniqueId);
    return { ...score, techniqueId, todoItemId };
}

async function insertAttempt(executor: Executor, { id, sessionId, element }: NewAttempt) {
    const { techniqueId, direction, sensorCount, measurements } = element;
    const startedAtMs = Math.round(element.startMs);
    const dayKey = toDayKey(startedAtMs);
    const movement = { startedAtMs, dayKey, direction, sensorCount, measurements };

    // A session can pass midnight with the screen locked, before any screen opens the new day.
    await applyTemplate(executor, dayKey, startedAtMs);
    const labelColumns = techniqueId
        ? await deriveLabelColumns(executor, movement, techniqueId)
        : { feedback: [] };
    await executor.insert(attempts).values({
        ...movement,
        ...labelColumns,
        id,
        sessionId,
        detectedTechniqueId: techniqueId,
        confidence: element.confidence,
        durationMs: Math.round(element.durationMs),
        peakRotationDps: element.peakRotationDps,
        features: element.features,
    });
    const blockRows = element.sampleBlocks.map((block) => ({
        ...block,
        id: createId(),
        attemptId: id,
        dayKey,
    }));
    if (blockRows.length > 0) {
        await executor.insert(sampleBlocks).values(blockRows);
    }
}

async function selectAttempt(executor: Executor, id: string): Promise<Attempt> {
    const attempt = await selectAttempts(executor, eq(attempts.id, id)).get();
    if (!attempt) {
        throw new Error(`id must name a stored attempt, received "${id}"`);
    }
    return attempt;
}

/** Scores and stores an element with its samples. Saving an `id` again changes nothing. */
export function saveAttempt(database: Database, newAttempt: NewAttempt): Promise<SavedAttempt> {
    const { id } = newAttempt;
    return database.write(async (executor) => {
        const stored = await executor
            .select({ id: attempts.id })
            .from(attempts)
            .where(eq(attempts.id, id))
            .get();
        if (!stored) {
            await insertAttempt(executor, newAttempt);
        }
        const attempt = await selectAttempt(executor, id);
        const todoItems = await selectTodoItems(executor, attempt.dayKey);
        const hasCompletedItem = todoItems.some(
            (item) =>
                item.id === attempt.todoItemId &&
                item.doneAttempts === item.targetAttempts &&
                !item.manualDone,
        );
        return { attempt, todoItems, hasCompletedItem };
    });
}

/** Rescores the attempt, moves its to-do count and makes it a personal example. */
export function relabelAttempt(database: Database, id: string, techniqueId: TechniqueId) {
    return database.write(async (executor) => {
        const attempt = await selectAttempt(executor, id);
        const labelColumns = await deriveLabelColumns(executor, attempt, techniqueId);
        await executor
            .update(attempts)
            .set({ ...labelColumns, relabeled: true })
            .where(eq(attempts.id, id));
    });
}

export function setAttemptFavorite(database: Database, id: string, favorite: boolean) {
    return database.write(async (executor) => {
        await executor.update(attempts).set({ favorite }).where(eq(attempts.id, id));
    });
}

/** Also removes its samples, its to-do count and its personal example. */
export function deleteAttempt(database: Database, id: string) {
    return database.write(async (executor) => {
        await executor.delete(attempts).where(eq(attempts.id, id));
    });
}
