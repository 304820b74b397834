import { and, between, count, eq, inArray, isNotNull, sql, sum, type SQL } from 'drizzle-orm';

import {
    DIRECTIONS,
    TECHNIQUE_IDS,
    type Direction,
    type SubscoreName,
    type TechniqueId,
} from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { attempts } from '@/db/schema';
import type { DayKey, DayRange } from '@/helpers/day-keys';

import {
    attemptRowId,
    averageSubscores,
    createTechniqueRows,
    selectBestRowId,
    selectLastScore,
} from './attempt-expressions';
import { buildTrend, type DayTotal, type Trend } from './trends';

/** Over all time. */
interface TechniqueScores {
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

function selectTechniqueScores(
    executor: Executor,
    techniqueIds: readonly TechniqueId[],
): Promise<TechniqueScores[]> {
    const techniques = createTechniqueRows(techniqueIds);
    const bestRowIds = sql`(select ${selectBestRowId(techniques.id)} from ${techniques.table})`;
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

/** Has an entry for each technique with an attempt that meets `condition`. */
async function selectDayTotals(executor: Executor, condition: SQL | undefined) {
    const { dayKey, techniqueId, score } = attempts;
    // Raw values: the overview has over 1,000 rows, which drizzle maps too slowly without a JIT.
    const rows = (await executor
        .select({ techniqueId, dayKey, scoreSum: sum(score), attemptCount: count() })
        .from(attempts)
        .where(and(condition, isNotNull(score)))
        .groupBy(dayKey, techniqueId)
        .orderBy(dayKey, techniqueId)
        .values()) as [TechniqueId, DayKey, number, number][];

    const totals: Partial<Record<TechniqueId, DayTotal[]>> = {};
    for (const [id, day, scoreSum, attemptCount] of rows) {
        (totals[id] ??= []).push({ dayKey: day, scoreSum, attemptCount });
    }
    return totals;
}

/** `condition` selects attempts of a single technique. */
async function selectTrend(executor: Executor, condition: SQL | undefined): Promise<Trend> {
    const [dayTotals = []] = Object.values(await selectDayTotals(executor, condition));
    return buildTrend(dayTotals);
}

async function selectDirectionTrends(executor: Executor, condition: SQL | undefined) {
    const trends: TechniqueProgress['directions'] = [];
    for (const direction of DIRECTIONS) {
        const hasDirection = and(condition, eq(attempts.direction, direction));
        trends.push({ direction, ...(await selectTrend(executor, hasDirection)) });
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
        const trend = await selectTrend(executor, condition);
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
            ...buildTrend(dayTotals[scores.techniqueId] ?? []),
        }));
        return rows.sort(
            (first, second) =>
                second.attemptCount - first.attemptCount ||
                TECHNIQUE_IDS.indexOf(first.techniqueId) -
                    TECHNIQUE_IDS.indexOf(second.techniqueId),
        );
    });
}
