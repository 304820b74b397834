import { inArray, lt } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
    attempts,
    profiles,
    sampleBlocks,
    sensors,
    sessions,
    todoDays,
    todoItems,
    todoTemplateItems,
    todoTemplates,
} from '@/db/schema';
import { addDays, type DayKey } from '@/helpers/day-keys';

const SAMPLE_RETENTION_DAYS = 90;

/** Small enough that a screen's query never waits long in the queue behind a batch. */
const PRUNE_BATCH_SIZE = 50;

/** Referencing tables come first, so that no delete cascades. */
const ALL_TABLES = [
    sampleBlocks,
    attempts,
    sessions,
    todoItems,
    todoDays,
    todoTemplateItems,
    todoTemplates,
    sensors,
    profiles,
];

async function deleteSampleBatch(database: Database, oldestKeptDayKey: DayKey): Promise<number> {
    const deletedBlocks = await database.write((executor) => {
        const expiredIds = executor
            .select({ id: sampleBlocks.id })
            .from(sampleBlocks)
            .where(lt(sampleBlocks.dayKey, oldestKeptDayKey))
            .limit(PRUNE_BATCH_SIZE);
        return executor
            .delete(sampleBlocks)
            .where(inArray(sampleBlocks.id, expiredIds))
            .returning({ id: sampleBlocks.id });
    });
    return deletedBlocks.length;
}

/** Deletes samples older than 90 days and keeps their attempts. Each commit shrinks the file. */
export async function pruneSampleBlocks(database: Database, todayKey: DayKey): Promise<void> {
    const oldestKeptDayKey = addDays(todayKey, -SAMPLE_RETENTION_DAYS);
    let deletedCount;
    do {
        deletedCount = await deleteSampleBatch(database, oldestKeptDayKey);
    } while (deletedCount === PRUNE_BATCH_SIZE);
}

/** Empties every table in one transaction, then rewrites the file so that no content remains. */
export async function deleteAllRows(database: Database): Promise<void> {
    await database.write(async (executor) => {
        for (const table of ALL_TABLES) {
            await executor.delete(table);
        }
    });
    // The rows are gone and already overwritten, so a failure must not stop the caller's cleanup.
    await database.vacuum().catch(() => undefined);
}
