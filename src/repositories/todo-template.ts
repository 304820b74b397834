import { eq } from 'drizzle-orm';

import type { Executor } from '@/db/database';
import { createId } from '@/db/ids';
import { SINGLETON_ID, todoDays, todoItems, todoTemplateItems, todoTemplates } from '@/db/schema';
import type { DayKey } from '@/helpers/day-keys';

type PlanFields = Omit<typeof todoTemplateItems.$inferSelect, 'id' | 'templateId'>;

function copyPlanFields({ techniqueId, targetAttempts, note, order }: PlanFields) {
    return { id: createId(), techniqueId, targetAttempts, note, order };
}

export async function selectRepeatsDaily(executor: Executor): Promise<boolean> {
    return (await executor.select().from(todoTemplates).get()) !== undefined;
}

/** Starts the list of `dayKey` as a copy of the template. Does nothing the second time. */
export async function startTodoDay(executor: Executor, dayKey: DayKey, nowMs: number) {
    const insertedDay = await executor
        .insert(todoDays)
        .values({ dayKey, createdAtMs: nowMs })
        .onConflictDoNothing()
        .returning()
        .get();
    if (!insertedDay) {
        return;
    }
    for (const item of await executor.select().from(todoTemplateItems)) {
        await executor.insert(todoItems).values({ ...copyPlanFields(item), dayKey });
    }
}

/** Without a template it writes nothing, so merely opening the app stores no row. */
export async function applyTemplate(executor: Executor, dayKey: DayKey, nowMs: number) {
    if (await selectRepeatsDaily(executor)) {
        await startTodoDay(executor, dayKey, nowMs);
    }
}

export async function deleteTemplate(executor: Executor) {
    await executor.delete(todoTemplates);
}

/** Makes the list of `dayKey` the template. */
export async function replaceTemplate(executor: Executor, dayKey: DayKey) {
    await deleteTemplate(executor);
    await executor.insert(todoTemplates).values({ id: SINGLETON_ID });
    const items = await executor.select().from(todoItems).where(eq(todoItems.dayKey, dayKey));
    if (items.length > 0) {
        await executor
            .insert(todoTemplateItems)
            .values(items.map((item) => ({ ...copyPlanFields(item), templateId: SINGLETON_ID })));
    }
}
