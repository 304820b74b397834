import { and, between, count, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import {
    DIRECTIONS,
    TECHNIQUE_IDS,
    type Direction,
    type SubscoreName,
    type TechniqueId,
} from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { attempts } from '@/db/schema';
import type { DayRange } from '@/helpers/day-keys';

import {
    attemptRowId,
    averageSubscores,
    selectBestRowId,
    selectLastScore,
} from './score-expressions';
import { buildTrend, type Trend } from './trends';

/** Over all time. */
export interface TechniqueScores {
    techniqueId: TechniqueId;
    bestScore: number;
    bestAttemptId: string;
    lastScore: number;
}

export interface TechniqueProgress extends Trend {
    range: DayRange;
    subscoreAverages: Record<SubscoreName, number | null>;
    /** Empty unless both directions were skated in `range`. */
    directions: (Trend & { direction: Direction })[];
    scores: TechniqueScores | null;
}

export type ProgressOverviewRow = Trend & TechniqueScores;

/** Seeks each technique's best attempt in an index, where a `group by` would read every attempt. */
function selectTechniqueScores(
    executor: Executor,
    techniqueIds: readonly TechniqueId[],
): Promise<TechniqueScores[]> {
    const idRows = sql.join(
        techniqueIds.map((id) => sql`(${id})`),
        sql`, `,
    );
    const bestRowIds = sql`(
        select ${selectBestRowId(sql`techniques.column1`)} from (values ${idRows}) techniques
    )`;
    return executor
        .select({
            techniqueId: sql<TechniqueId>`${attempts.techniqueId}`,
            bestScore: sql<number>`${attempts.score}`,
            bestAttemptId: attempts.id,
            lastScore: sql<number>`${selectLastScore(attempts.techniqueId)}`,
        })
        .from(attempts)
        .where(inArray(attemptRowId, bestRowIds));
}

function isInRange({ firstDayKey, lastDayKey }: DayRange) {
    return between(attempts.dayKey, firstDayKey, lastDayKey);
}

function selectDayTotals(executor: Executor, condition: SQL | undefined) {
    const { dayKey, techniqueId, score } = attempts;
    return executor
        .select({
            dayKey,
            techniqueId,
            scoreSum: sql<number>`sum(${score})`,
            attemptCount: count(),
        })
        .from(attempts)
        .where(and(condition, isNotNull(score)))
        .groupBy(dayKey, techniqueId)
        .orderBy(dayKey, techniqueId);
}

async function selectDirectionTrends(executor: Executor, condition: SQL | undefined) {
    const trends: TechniqueProgress['directions'] = [];
    for (const direction of DIRECTIONS) {
        const hasDirection = and(condition, eq(attempts.direction, direction));
        trends.push({ direction, ...buildTrend(await selectDayTotals(executor, hasDirection)) });
    }
    return trends.every((trend) => trend.attemptCount > 0) ? trends : [];
}

/** Has an entry for each technique that was ever scored. */
export async function getTechniqueScores(
    database: Database,
): Promise<Partial<Record<TechniqueId, TechniqueScores>>> {
    const rows = await database.read((executor) => selectTechniqueScores(executor, TECHNIQUE_IDS));
    return Object.fromEntries(rows.map((scores) => [scores.techniqueId, scores]));
}

export function getTechniqueProgress(
    database: Database,
    techniqueId: TechniqueId,
    range: DayRange,
): Promise<TechniqueProgress> {
    const condition = and(eq(attempts.techniqueId, techniqueId), isInRange(range));
    return database.read(async (executor) => {
        const trend = buildTrend(await selectDayTotals(executor, condition));
        const directions = await selectDirectionTrends(executor, condition);
        const [subscoreAverages] = await executor
            .select(averageSubscores(attempts))
            .from(attempts)
            .where(condition);
        const [scores = null] = await selectTechniqueScores(executor, [techniqueId]);
        return { ...trend, range, subscoreAverages, directions, scores };
    });
}

/** Every technique that was ever scored, those with the most attempts in `range` first. */
export function listProgressOverview(
    database: Database,
    range: DayRange,
): Promise<ProgressOverviewRow[]> {
    return database.read(async (executor) => {
        const dayTotals = await selectDayTotals(executor, isInRange(range));
        const techniqueScores = await selectTechniqueScores(executor, TECHNIQUE_IDS);
        const rows = techniqueScores.map((scores) => ({
            ...scores,
            ...buildTrend(dayTotals.filter((day) => day.techniqueId === scores.techniqueId)),
        }));
        return rows.sort(
            (first, second) =>
                second.attemptCount - first.attemptCount ||
                TECHNIQUE_IDS.indexOf(first.techniqueId) -
                    TECHNIQUE_IDS.indexOf(second.techniqueId),
        );
    });
}
