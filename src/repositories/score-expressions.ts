import { and, desc, eq, exists, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/sqlite-core';

import type { SubscoreName } from '@/catalog/terms';
import { attempts } from '@/db/schema';

// SQL fragments that define how scores are averaged and ranked. SQL aggregates skip null, which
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

function selectEarlierAttempts(condition: SQL | undefined) {
    const isEarlier = lt(other.startedAtMs, attempts.startedAtMs);
    return subquery
        .select({ score: other.score })
        .from(other)
        .where(and(eq(other.techniqueId, attempts.techniqueId), isEarlier, condition));
}

/** Attempts rank by sensor count first, so one sensor never beats a two-sensor best. */
const ranksAtLeastEqual = gte(
    sql`(${other.sensorCount}, ${other.score})`,
    sql`(${attempts.sensorCount}, ${attempts.score})`,
);

const scoresLower = and(
    eq(other.sensorCount, attempts.sensorCount),
    lt(other.score, attempts.score),
);

/** True for an attempt that outranks all earlier ones of its technique and improves on one. */
export const isPersonalBest = sql`case
    when ${exists(selectEarlierAttempts(ranksAtLeastEqual))} then 0
    else ${exists(selectEarlierAttempts(scoresLower))} end`.mapWith(Boolean);

/** The id of the best attempt of `techniqueId`: the first that reached the top rank. */
export function selectBestAttemptId(techniqueId: SQLWrapper) {
    return subquery
        .select({ id: other.id })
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
