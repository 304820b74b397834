import { and, desc, eq, lt } from 'drizzle-orm';

import { SUBSCORE_NAMES } from '@/catalog/terms';
import type { Executor } from '@/db/database';
import { attempts } from '@/db/schema';
import { scoreAttempt } from '@/scoring/score-attempt';
import type { AttemptScore, ScoringInput, SkaterContext } from '@/scoring/types';

import { selectProfile } from './profile';
import { averageSubscores } from './attempt-expressions';

type TimedScoringInput = ScoringInput & { startedAtMs: number };

/** About two practices of one technique: steady enough to compare with, and still current. */
const RECENT_ATTEMPT_COUNT = 20;

async function selectRecentAverages(executor: Executor, input: TimedScoringInput) {
    const { balance, edge, rhythm, power, techniqueId, startedAtMs } = attempts;
    const recent = executor
        .select({ balance, edge, rhythm, power })
        .from(attempts)
        .where(and(eq(techniqueId, input.techniqueId), lt(startedAtMs, input.startedAtMs)))
        .orderBy(desc(startedAtMs))
        .limit(RECENT_ATTEMPT_COUNT)
        .as('recent');
    const [averages] = await executor.select(averageSubscores(recent)).from(recent);

    const recentAverages: SkaterContext['recentAverages'] = {};
    for (const name of SUBSCORE_NAMES) {
        recentAverages[name] = averages[name] ?? undefined;
    }
    return recentAverages;
}

/** Scores `input` with the stored profile and the attempts that were skated before it. */
export async function scoreForSkater(
    executor: Executor,
    input: TimedScoringInput,
): Promise<AttemptScore> {
    const { level, expectedDirection } = await selectProfile(executor);
    const recentAverages = await selectRecentAverages(executor, input);
    return scoreAttempt(input, { level, expectedDirection, recentAverages });
}
