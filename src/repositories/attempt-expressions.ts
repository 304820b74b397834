import { and, desc, eq, exists, gt, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/sqlite-core';

import type { SubscoreName, TechniqueId } from '@/catalog/terms';
import { attempts } from '@/db/schema';

// SQL fragments on `attempts` that several repositories share. SQL aggregates skip null, which
// leaves out unrecognized attempts and the balance of one-sensor attempts.

const subquery = new QueryBuilder();
const other = alias(attempts, 'other');

/** Null when every value is null. */
export function roundAverage<Result extends number | null = number | null>(column: SQLWrapper) {
    return sql<Result>`round(avg(${column}))`;
}

export function averageSubscores(columns: Record<SubscoreName, SQLWrapper>) {
    return {
        balance: roundAverage(columns.balance),
        edge: roundAverage(columns.edge),
        rhythm: roundAverage(columns.rhythm),
        power: roundAverage(columns.power),
    };
}

function hasEarlierAttempt(...conditions: SQL[]) {
    const isEarlier = lt(other.startedAtMs, attempts.startedAtMs);
    return exists(
        subquery
            .select({ score: other.score })
            .from(other)
            .where(and(eq(other.techniqueId, attempts.techniqueId), isEarlier, ...conditions)),
    );
}

const hasMoreSensors = gt(other.sensorCount, attempts.sensorCount);
const hasSameSensors = eq(other.sensorCount, attempts.sensorCount);

/**
 * True for an attempt that outranks all earlier ones of its technique and improves on one.
 * Attempts rank by sensor count first, so one sensor never beats a two-sensor best.
 */
export const isPersonalBest = sql`case
    when ${hasEarlierAttempt(hasMoreSensors)} then 0
    when ${hasEarlierAttempt(hasSameSensors, gte(other.score, attempts.score))} then 0
    else ${hasEarlierAttempt(hasSameSensors, lt(other.score, attempts.score))}
end`.mapWith(Boolean);

/** Every index holds the rowid, so selecting it reads no table row. */
export const attemptRowId = sql<number>`${attempts}.rowid`;

/**
 * A table with one row per technique. Joining it seeks each technique's attempts in an index,
 * where `group by` would read the whole history.
 */
export function createTechniqueRows(techniqueIds: readonly TechniqueId[]) {
    const rows = sql.join(
        techniqueIds.map((id) => sql`(${id})`),
        sql`, `,
    );
    return { table: sql`(values ${rows}) techniques`, id: sql<TechniqueId>`techniques.column1` };
}

/** The rowid of the best attempt of `techniqueId`: the first that reached the top rank. */
export function selectBestRowId(techniqueId: SQLWrapper) {
    return subquery
        .select({ rowId: sql`${other}.rowid` })
        .from(other)
        .where(eq(other.techniqueId, techniqueId))
        .orderBy(desc(other.sensorCount), desc(other.score), other.startedAtMs)
        .limit(1);
}

export function selectLastScore(techniqueId: SQLWrapper) {
    return subquery
        .select({ score: other.score })
        .from(other)
        .where(eq(other.techniqueId, techniqueId))
        .orderBy(desc(other.startedAtMs))
        .limit(1);
}
