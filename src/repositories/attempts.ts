import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import { FEET, TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { attempts, sampleBlocks } from '@/db/schema';
import type { PersonalExample, SampleBlock } from '@/motion/types';

import { PAGE_SIZE } from './paging';
import { attemptRowId, createTechniqueRows, isPersonalBest } from './attempt-expressions';

export type AttemptDetail = typeof attempts.$inferSelect & { isPersonalBest: boolean };

/** A row of a list. */
export type Attempt = Omit<AttemptDetail, 'features'>;

/** Bounds the classifier's work per element, and lets recent form replace older form. */
const MAX_EXAMPLES_PER_TECHNIQUE = 10;

const { features, ...listColumns } = { ...getTableColumns(attempts), isPersonalBest };

// SQLite chooses a partial index by its literal condition, so these two bind no parameter.
const isFavorite = sql`${attempts.favorite} = 1`;
const isRelabeled = sql`${attempts.relabeled} = 1`;

export function selectAttempts(executor: Executor, condition: SQL | undefined) {
    return executor.select(listColumns).from(attempts).where(condition);
}

function listAttemptPage(database: Database, condition: SQL, order: SQL, offset: number) {
    return database.read((executor) =>
        selectAttempts(executor, condition).orderBy(order).limit(PAGE_SIZE).offset(offset),
    );
}

/** Last saved first: a set is saved when it ends, possibly after attempts that started later. */
export function listSessionAttempts(
    database: Database,
    sessionId: string,
    offset = 0,
): Promise<Attempt[]> {
    return listAttemptPage(database, eq(attempts.sessionId, sessionId), desc(attemptRowId), offset);
}

export function listTechniqueAttempts(
    database: Database,
    techniqueId: TechniqueId,
    offset = 0,
): Promise<Attempt[]> {
    const hasTechnique = eq(attempts.techniqueId, techniqueId);
    return listAttemptPage(database, hasTechnique, desc(attempts.startedAtMs), offset);
}

export function listFavoriteAttempts(database: Database, offset = 0): Promise<Attempt[]> {
    return listAttemptPage(database, isFavorite, desc(attempts.startedAtMs), offset);
}

export async function getAttempt(database: Database, id: string): Promise<AttemptDetail | null> {
    const attempt = await database.read((executor) =>
        executor
            .select({ ...listColumns, features })
            .from(attempts)
            .where(eq(attempts.id, id))
            .get(),
    );
    return attempt ?? null;
}

/** Empty once the samples are pruned. */
export function listSampleBlocks(database: Database, attemptId: string): Promise<SampleBlock[]> {
    const { foot, rateHz, data } = sampleBlocks;
    return database.read(async (executor) => {
        const blocks: SampleBlock[] = [];
        // One blob per query: expo-sqlite's web build corrupts the bytes of a multi-row result.
        for (const blockFoot of FEET) {
            const rows = await executor
                .select({ foot, rateHz, data })
                .from(sampleBlocks)
                .where(and(eq(sampleBlocks.attemptId, attemptId), eq(foot, blockFoot)));
            blocks.push(...rows);
        }
        return blocks;
    });
}

/** The most recent relabeled attempts of each technique. */
export function listPersonalExamples(database: Database): Promise<PersonalExample[]> {
    const techniques = createTechniqueRows(TECHNIQUE_IDS);
    return database.read((executor) => {
        const recentRowIds = executor
            .select({ rowId: attemptRowId })
            .from(attempts)
            .where(and(isRelabeled, eq(attempts.techniqueId, techniques.id)))
            .orderBy(desc(attempts.startedAtMs))
            .limit(MAX_EXAMPLES_PER_TECHNIQUE);
        return executor
            .select({ techniqueId: techniques.id, features })
            .from(techniques.table)
            .innerJoin(attempts, inArray(attemptRowId, recentRowIds));
    });
}
