import { and, count, desc, eq, isNotNull, max, sql } from 'drizzle-orm';

import { getTechnique } from '@/catalog/techniques';
import { SUBSCORE_NAMES, type SubscoreName, type TechniqueId } from '@/catalog/terms';
import type { Database, Executor } from '@/db/database';
import { attempts, sessions } from '@/db/schema';

import { selectAttempts, type Attempt } from './attempts';
import { averageSubscores, isPersonalBest, roundAverage } from './attempt-expressions';
import type { Session } from './sessions';
import {
    computeTodoProgress,
    selectTodoItems,
    type TodoItem,
    type TodoProgress,
} from './todo-list';

interface TechniqueTotals {
    techniqueId: TechniqueId;
    attemptCount: number;
    averageScore: number;
    bestScore: number;
    subscoreAverages: Record<SubscoreName, number | null>;
}

interface WeakestSubscore {
    techniqueId: TechniqueId;
    subscoreName: SubscoreName;
    average: number;
}

export interface SessionSummary {
    session: Session;
    /** Recognized attempts only. */
    attemptCount: number;
    unrecognizedCount: number;
    jumpCount: number;
    averageScore: number | null;
    bestScore: number | null;
    /** Most attempts first. */
    techniques: TechniqueTotals[];
    /** The list of the day on which the session started, counting all sessions of that day. */
    todoItems: TodoItem[];
    todoProgress: TodoProgress;
    /** The highest new best of each technique. */
    personalBests: Attempt[];
    weakest: WeakestSubscore | null;
}

async function selectSessionTotals(executor: Executor, sessionId: string) {
    const [totals] = await executor
        .select({
            attemptCount: count(attempts.score),
            unrecognizedCount: sql<number>`${count()} - ${count(attempts.score)}`,
            averageScore: roundAverage(attempts.score),
            bestScore: max(attempts.score),
        })
        .from(attempts)
        .where(eq(attempts.sessionId, sessionId));
    return totals;
}

function selectTechniqueTotals(executor: Executor, sessionId: string): Promise<TechniqueTotals[]> {
    return executor
        .select({
            techniqueId: sql<TechniqueId>`${attempts.techniqueId}`,
            attemptCount: count(),
            averageScore: roundAverage<number>(attempts.score),
            bestScore: sql<number>`${max(attempts.score)}`,
            subscoreAverages: averageSubscores(attempts),
        })
        .from(attempts)
        .where(and(eq(attempts.sessionId, sessionId), isNotNull(attempts.techniqueId)))
        .groupBy(attempts.techniqueId)
        .orderBy(desc(count()), attempts.techniqueId);
}

async function selectPersonalBests(executor: Executor, sessionId: string): Promise<Attempt[]> {
    const condition = and(eq(attempts.sessionId, sessionId), isPersonalBest);
    const bests = await selectAttempts(executor, condition).orderBy(attempts.startedAtMs);
    // A later best of a technique replaces the earlier one in the map.
    return [...new Map(bests.map((attempt) => [attempt.techniqueId, attempt])).values()];
}

function countJumps(techniques: TechniqueTotals[]): number {
    return techniques
        .filter(({ techniqueId }) => getTechnique(techniqueId).family === 'jump')
        .reduce((sum, { attemptCount }) => sum + attemptCount, 0);
}

function findWeakestSubscore(techniques: TechniqueTotals[]): WeakestSubscore | null {
    let weakest: WeakestSubscore | null = null;
    for (const { techniqueId, subscoreAverages } of techniques) {
        for (const subscoreName of SUBSCORE_NAMES) {
            const average = subscoreAverages[subscoreName];
            if (average !== null && (weakest === null || average < weakest.average)) {
                weakest = { techniqueId, subscoreName, average };
            }
        }
    }
    return weakest;
}

/** Null when the session does not exist. */
export function getSessionSummary(
    database: Database,
    sessionId: string,
): Promise<SessionSummary | null> {
    return database.read(async (executor) => {
        const session = await executor
            .select()
            .from(sessions)
            .where(eq(sessions.id, sessionId))
            .get();
        if (!session) {
            return null;
        }
        const techniques = await selectTechniqueTotals(executor, sessionId);
        const todoItems = await selectTodoItems(executor, session.dayKey);
        return {
            session,
            ...(await selectSessionTotals(executor, sessionId)),
            jumpCount: countJumps(techniques),
            techniques,
            todoItems,
            todoProgress: computeTodoProgress(todoItems),
            personalBests: await selectPersonalBests(executor, sessionId),
            weakest: findWeakestSubscore(techniques),
        };
    });
}
