import type { SkillLevel, TechniqueId } from './terms';

interface StarterPlanItem {
    techniqueId: TechniqueId;
    targetAttempts: number;
}

/** Ordered as a lesson is: a warm-up set first, and the most demanding element last. */
const STARTER_PLANS: Record<SkillLevel, StarterPlanItem[]> = {
    beginner: [
        { techniqueId: 'forward_swizzles', targetAttempts: 3 },
        { techniqueId: 'forward_stroking', targetAttempts: 3 },
        { techniqueId: 'snowplow_stop', targetAttempts: 5 },
        { techniqueId: 'two_foot_turn', targetAttempts: 5 },
    ],
    intermediate: [
        { techniqueId: 'forward_crossovers', targetAttempts: 4 },
        { techniqueId: 'three_turn', targetAttempts: 6 },
        { techniqueId: 'two_foot_spin', targetAttempts: 3 },
        { techniqueId: 'waltz_jump', targetAttempts: 8 },
    ],
    advanced: [
        { techniqueId: 'backward_crossovers', targetAttempts: 3 },
        { techniqueId: 'upright_spin', targetAttempts: 4 },
        { techniqueId: 'salchow', targetAttempts: 5 },
        { techniqueId: 'loop', targetAttempts: 5 },
        { techniqueId: 'axel', targetAttempts: 5 },
    ],
};

export function getStarterPlan(level: SkillLevel): StarterPlanItem[] {
    return STARTER_PLANS[level];
}
