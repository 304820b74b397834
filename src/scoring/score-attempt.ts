import { SUBSCORE_NAMES, type SubscoreName } from '@/catalog/terms';

import { computeSubscores } from './subscores';
import { selectTips } from './tips';
import type { AttemptScore, ScoringInput, SkaterContext, Subscores } from './types';

/** Stored with each attempt. Increment it when a measurement or a scale changes. */
const SCORING_VERSION = 1;

/** In tenths, so that the sum is exact and a score of exactly n + 0.5 always rounds up. */
const SUBSCORE_WEIGHTS: Record<SubscoreName, number> = { balance: 3, edge: 3, rhythm: 2, power: 2 };

/** Weighted mean of the subscores. A null `balance` renormalizes the other three weights. */
export function combineSubscores(subscores: Subscores): number {
    let weightedSum = 0;
    let weightSum = 0;
    for (const name of SUBSCORE_NAMES) {
        const subscore = subscores[name];
        if (subscore !== null) {
            weightedSum += SUBSCORE_WEIGHTS[name] * subscore;
            weightSum += SUBSCORE_WEIGHTS[name];
        }
    }
    return Math.round(weightedSum / weightSum);
}

export function scoreAttempt(input: ScoringInput, context: SkaterContext): AttemptScore {
    const subscores = computeSubscores(input);
    return {
        ...subscores,
        score: combineSubscores(subscores),
        feedback: selectTips(input, subscores, context),
        scoringVersion: SCORING_VERSION,
    };
}
