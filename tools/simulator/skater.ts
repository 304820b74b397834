import { type Direction, DIRECTIONS, SKILL_LEVELS, type SkillLevel } from '@/catalog/terms';

import {
    createNormalSource,
    createRandom,
    createSource,
    type Random,
    type Range,
    wrapSource,
} from './random';

export interface Skater {
    /** Determines the skater's habits, which recur in every attempt at a technique. */
    seed: number;
    level: SkillLevel;
    /** 0 uses the beginner ranges of a choreography and 1 the advanced ones. */
    skill: number;
    /** The usual direction of jumps and spins. */
    direction: Direction;
    /** Scales the body and the foot offsets. */
    sizeScale: number;
    /** Scales involuntary motion. 0 is none and 1 is a typical beginner. */
    unsteadiness: number;
}

export interface SkaterOptions {
    level?: SkillLevel;
    direction?: Direction;
}

/** Random draws of one attempt. `choose` lists the textbook variant first. */
export interface Variation extends Random {
    /** Draws from the range that the skater's skill interpolates. */
    byLevel(beginner: Range, advanced: Range): number;
}

const SKILL_RANGES: Record<SkillLevel, Range> = {
    beginner: [0, 0],
    intermediate: [0.3, 0.7],
    advanced: [1, 1],
};

/** From a child of about eight to a tall adult. */
const SIZE_SCALE_RANGE: Range = [0.75, 1.1];

/** Standard deviation of an attempt around the skater's habit, as a share of a range. */
const ATTEMPT_DEVIATION = 0.2;

export function createSkater(seed: number, options: SkaterOptions = {}): Skater {
    const random = createRandom(seed, 'skater');
    const drawnLevel = random.choose(SKILL_LEVELS);
    const drawnDirection = random.choose(DIRECTIONS);
    const level = options.level ?? drawnLevel;
    const skill = random.between(...SKILL_RANGES[level]);
    return {
        seed,
        level,
        skill,
        direction: options.direction ?? drawnDirection,
        sizeScale: random.between(...SIZE_SCALE_RANGE),
        unsteadiness: random.between(0.5, 1.4) * (1 - 0.55 * skill),
    };
}

function addLevelRanges(random: Random, skill: number): Variation {
    return {
        ...random,
        byLevel: (beginner, advanced) =>
            random.between(
                beginner[0] + (advanced[0] - beginner[0]) * skill,
                beginner[1] + (advanced[1] - beginner[1]) * skill,
            ),
    };
}

/** Reflection at both ends keeps a uniform habit plus a deviation uniform in [0, 1). */
function reflectIntoUnitRange(value: number): number {
    return Math.min(1 - Number.EPSILON, Math.abs(value - 2 * Math.round(value / 2)));
}

/** Continuous draws scatter around the skater's habits; discrete draws are independent. */
export function createVariation(skater: Skater, movementName: string, seed: number): Variation {
    const drawHabit = createSource(skater.seed, `habit:${movementName}`);
    const drawDeviation = createNormalSource(seed, `deviation:${movementName}`);
    const { between } = wrapSource(() =>
        reflectIntoUnitRange(drawHabit() + ATTEMPT_DEVIATION * drawDeviation()),
    );
    const discrete = createRandom(seed, `choice:${movementName}`);
    return addLevelRanges({ ...discrete, between }, skater.skill);
}

/** The middle of every range, the first of every choice, and no chance event. */
export function createTextbookVariation(skater: Skater): Variation {
    return addLevelRanges(
        { ...wrapSource(() => 0.5), chance: () => false, choose: (options) => options[0] },
        skater.skill,
    );
}
