import { and, count, eq, max, sql } from 'drizzle-orm';

import type { TechniqueId } from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { attempts, todoItems } from '@/db/schema';
import type { DayKey } from '@/helpers/day-keys';

import { selectLastScore } from './attempt-expressions';
import { applyTemplate, selectRepeatsDaily } from './todo-template';

export interface TodoItem extends Omit<typeof todoItems.$inferSelect, 'order'> {
    /** The count of linked attempts. It can exceed `targetAttempts`. */
    doneAttempts: number;
    isDone: boolean;
    bestScoreToday: number | null;
    lastScore: number | null;
}

export interface TodoProgress {
    itemCount: number;
    doneItemCount: number;
    targetAttempts: number;
    /** A done item contributes exactly its target. */
    doneAttempts: number;
}

export interface TodoList {
    items: TodoItem[];
    repeatsDaily: boolean;
    progress: TodoProgress;
}

export async function selectTodoItems(executor: Executor, dayKey: DayKey): Promise<TodoItem[]> {
    const linkedCount = executor
        .select({ value: count() })
        .from(attempts)
        .where(eq(attempts.todoItemId, todoItems.id));
    const bestScoreOfDay = executor
        .select({ value: max(attempts.score) })
        .from(attempts)
        .where(and(eq(attempts.dayKey, dayKey), eq(attempts.techniqueId, todoItems.techniqueId)));
    const rows = await executor
        .select({
            id: todoItems.id,
            dayKey: todoItems.dayKey,
            techniqueId: todoItems.techniqueId,
            targetAttempts: todoItems.targetAttempts,
            manualDone: todoItems.manualDone,
            note: todoItems.note,
            doneAttempts: sql<number>`${linkedCount}`,
            bestScoreToday: sql<number | null>`${bestScoreOfDay}`,
            lastScore: sql<number | null>`${selectLastScore(todoItems.techniqueId)}`,
        })
        .from(todoItems)
        .where(eq(todoItems.dayKey, dayKey))
        .orderBy(todoItems.order);
    return rows.map((row) => ({
        ...row,
        isDone: row.manualDone || row.doneAttempts >= row.targetAttempts,
    }));
}

export async function selectTodoItemId(
    executor: Executor,
    dayKey: DayKey,
    techniqueId: TechniqueId,
): Promise<string | null> {
    const item = await executor
        .select({ id: todoItems.id })
        .from(todoItems)
        .where(and(eq(todoItems.dayKey, dayKey), eq(todoItems.techniqueId, techniqueId)))
        .get();
    return item?.id ?? null;
}

export function computeTodoProgress(items: TodoItem[]): TodoProgress {
    const progress = {
        itemCount: items.length,
        doneItemCount: 0,
        targetAttempts: 0,
        doneAttempts: 0,
    };
    for (const item of items) {
        progress.doneItemCount += item.isDone ? 1 : 0;
        progress.targetAttempts += item.targetAttempts;
        progress.doneAttempts += item.isDone ? item.targetAttempts : item.doneAttempts;
    }
    return progress;
}

/** Reads the list of `dayKey`. The first call for a day copies the template into it. */
export function openTodoList(database: Database, dayKey: DayKey, nowMs: number): Promise<TodoList> {
    return database.write(async (executor) => {
        await applyTemplate(executor, dayKey, nowMs);
        const items = await selectTodoItems(executor, dayKey);
        const repeatsDaily = await selectRepeatsDaily(executor);
        return { items, repeatsDaily, progress: computeTodoProgress(items) };
    });
}
