import { getStarterPlan } from './starter-plans';
import { getTechnique } from './techniques';
import { SKILL_LEVELS, type SkillLevel } from './terms';

function getMaxDifficulty(level: SkillLevel): number {
    return Math.max(
        ...getStarterPlan(level).map((item) => getTechnique(item.techniqueId).difficulty),
    );
}

test.each(SKILL_LEVELS)('the %s plan has at most one item per technique', (level) => {
    const techniqueIds = getStarterPlan(level).map((item) => item.techniqueId);

    expect(new Set(techniqueIds).size).toBe(techniqueIds.length);
});

test('plan difficulty increases with the skill level', () => {
    expect(getMaxDifficulty('beginner')).toBeLessThan(getMaxDifficulty('intermediate'));
    expect(getMaxDifficulty('intermediate')).toBeLessThan(getMaxDifficulty('advanced'));
});
