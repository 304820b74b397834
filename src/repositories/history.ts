import { between, count, desc, eq, inArray, or, sql } from 'drizzle-orm';

import type { TechniqueId } from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { attempts, sessions } from '@/db/schema';
import type { DayKey, DayRange } from '@/helpers/day-keys';

import { PAGE_SIZE } from './paging';
import { roundAverage } from './attempt-expressions';
import type { Session } from './sessions';

export interface SessionOverview extends Session {
    /** Recognized attempts only. */
    attemptCount: number;
    averageScore: number | null;
    techniqueIds: TechniqueId[];
}

function parseTechniqueIds(commaSeparatedIds: string) {
    return commaSeparatedIds.split(',') as TechniqueId[];
}

async function addTotals(executor: Executor, rows: Session[]): Promise<SessionOverview[]> {
    const sessionIds = rows.map((session) => session.id);
    const totals = await executor
        .select({
            id: attempts.sessionId,
            attemptCount: count(attempts.score),
            averageScore: roundAverage(attempts.score),
            techniqueIds: sql`group_concat(distinct ${attempts.techniqueId})`.mapWith(
                parseTechniqueIds,
            ),
        })
        .from(attempts)
        .where(inArray(attempts.sessionId, sessionIds))
        .groupBy(attempts.sessionId);
    return rows.map((session) => {
        const total = totals.find(({ id }) => id === session.id);
        return {
            ...session,
            attemptCount: total?.attemptCount ?? 0,
            averageScore: total?.averageScore ?? null,
            techniqueIds: total?.techniqueIds ?? [],
        };
    });
}

/** One page of sessions, newest first. */
export function listSessionHistory(database: Database, offset = 0): Promise<SessionOverview[]> {
    return database.read(async (executor) => {
        const rows = await executor
            .select()
            .from(sessions)
            .orderBy(desc(sessions.startedAtMs))
            .limit(PAGE_SIZE)
            .offset(offset);
        return addTotals(executor, rows);
    });
}

/** Sessions that started on `dayKey` or continued into it, newest first. */
export function listDaySessions(database: Database, dayKey: DayKey): Promise<SessionOverview[]> {
    return database.read(async (executor) => {
        const idsWithAttempts = executor
            .select({ id: attempts.sessionId })
            .from(attempts)
            .where(eq(attempts.dayKey, dayKey));
        const rows = await executor
            .select()
            .from(sessions)
            .where(or(eq(sessions.dayKey, dayKey), inArray(sessions.id, idsWithAttempts)))
            .orderBy(desc(sessions.startedAtMs));
        return addTotals(executor, rows);
    });
}

/** The days of `range` that have an attempt, oldest first. */
export async function listSkatedDays(database: Database, range: DayRange): Promise<DayKey[]> {
    const rows = await database.read((executor) =>
        executor
            .select({ dayKey: attempts.dayKey })
            .from(attempts)
            .where(between(attempts.dayKey, range.firstDayKey, range.lastDayKey))
            .groupBy(attempts.dayKey)
            .orderBy(attempts.dayKey),
    );
    return rows.map((row) => row.dayKey);
}
