import { and, eq, inArray, sql } from 'drizzle-orm';

import type { TechniqueId } from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { createId } from '@/db/ids';
import { attempts, todoItems } from '@/db/schema';
import type { DayKey } from '@/helpers/day-keys';
import { parseNote, parseTargetAttempts } from '@/helpers/input-rules';

import { selectTodoItemId } from './todo-list';
import { deleteTemplate, replaceTemplate, selectRepeatsDaily, startTodoDay } from './todo-template';

type TodoItemRow = typeof todoItems.$inferSelect;

export interface NewTodoItem {
    techniqueId: TechniqueId;
    targetAttempts: number;
    note?: string | null;
}

export type TodoItemChanges = Partial<Pick<TodoItemRow, 'targetAttempts' | 'note' | 'manualDone'>>;

/** What `restoreTodoItem` needs to undo a removal. */
export interface RemovedTodoItem {
    item: TodoItemRow;
    attemptIds: string[];
}

/** While "Repeat daily" is on, every edit of a list also becomes the template. */
async function syncTemplate(executor: Executor, dayKey: DayKey) {
    if (await selectRepeatsDaily(executor)) {
        await replaceTemplate(executor, dayKey);
    }
}

function parseChanges({ targetAttempts, note, manualDone }: TodoItemChanges): TodoItemChanges {
    return {
        targetAttempts:
            targetAttempts === undefined ? undefined : parseTargetAttempts(targetAttempts),
        note: note === undefined ? undefined : parseNote(note),
        manualDone,
    };
}

function assertItemFound(item: TodoItemRow | undefined, id: string): asserts item is TodoItemRow {
    if (!item) {
        throw new Error(`id must name a stored to-do item, received "${id}"`);
    }
}

/** Appends `newItems`. A technique that the day already lists takes the new values instead. */
export function addTodoItems(
    database: Database,
    dayKey: DayKey,
    newItems: NewTodoItem[],
    nowMs: number,
): Promise<void> {
    const order = sql`(
        select coalesce(max(${todoItems.order}) + 1, 0) from ${todoItems}
        where ${todoItems.dayKey} = ${dayKey}
    )`;
    return database.write(async (executor) => {
        await startTodoDay(executor, dayKey, nowMs);
        for (const item of newItems) {
            const changes = parseChanges(item);
            await executor
                .insert(todoItems)
                .values({ ...item, ...changes, id: createId(), dayKey, order })
                .onConflictDoUpdate({
                    target: [todoItems.dayKey, todoItems.techniqueId],
                    set: changes,
                });
        }
        await syncTemplate(executor, dayKey);
    });
}

export function updateTodoItem(database: Database, id: string, changes: TodoItemChanges) {
    return database.write(async (executor) => {
        const [item] = await executor
            .update(todoItems)
            .set(parseChanges(changes))
            .where(eq(todoItems.id, id))
            .returning();
        assertItemFound(item, id);
        await syncTemplate(executor, item.dayKey);
    });
}

/** `orderedIds` lists the day's items from first to last. */
export function reorderTodoItems(database: Database, dayKey: DayKey, orderedIds: string[]) {
    return database.write(async (executor) => {
        for (const [order, id] of orderedIds.entries()) {
            const [item] = await executor
                .update(todoItems)
                .set({ order })
                .where(and(eq(todoItems.id, id), eq(todoItems.dayKey, dayKey)))
                .returning();
            assertItemFound(item, id);
        }
        await syncTemplate(executor, dayKey);
    });
}

export function removeTodoItem(database: Database, id: string): Promise<RemovedTodoItem> {
    return database.write(async (executor) => {
        const linkedAttempts = await executor
            .select({ id: attempts.id })
            .from(attempts)
            .where(eq(attempts.todoItemId, id));
        const [item] = await executor.delete(todoItems).where(eq(todoItems.id, id)).returning();
        assertItemFound(item, id);
        await syncTemplate(executor, item.dayKey);
        return { item, attemptIds: linkedAttempts.map((attempt) => attempt.id) };
    });
}

/** If the technique was added again meanwhile, that item stays and receives the attempts. */
export function restoreTodoItem(database: Database, { item, attemptIds }: RemovedTodoItem) {
    const { dayKey, techniqueId } = item;
    return database.write(async (executor) => {
        await executor.insert(todoItems).values(item).onConflictDoNothing();
        await executor
            .update(attempts)
            .set({ todoItemId: await selectTodoItemId(executor, dayKey, techniqueId) })
            .where(and(inArray(attempts.id, attemptIds), eq(attempts.techniqueId, techniqueId)));
        await syncTemplate(executor, dayKey);
    });
}

/** Turning it on makes the list of `dayKey` the template. */
export function setRepeatDaily(database: Database, dayKey: DayKey, isOn: boolean, nowMs: number) {
    return database.write(async (executor) => {
        await startTodoDay(executor, dayKey, nowMs);
        await (isOn ? replaceTemplate(executor, dayKey) : deleteTemplate(executor));
    });
}
