import type { Direction, SkillLevel, SubscoreName, TechniqueId } from '@/catalog/terms';
import type { ElementMeasurements } from '@/motion/types';

/** Integers from 0 to 100. `balance` is null with one sensor. */
export interface Subscores {
    balance: number | null;
    edge: number;
    rhythm: number;
    power: number;
}

export interface ScoringInput {
    techniqueId: TechniqueId;
    measurements: ElementMeasurements;
    direction: Direction | null;
    sensorCount: 1 | 2;
}

/** Affects the tips only; the score scale is the same for every skater. */
export interface SkaterContext {
    level: SkillLevel;
    expectedDirection: Direction;
    /** The skater's recent mean of each subscore for this technique, where one exists. */
    recentAverages: Partial<Record<SubscoreName, number>>;
}

export interface AttemptScore extends Subscores {
    score: number;
    /** Two or three tips. The first is the live line. */
    feedback: string[];
    scoringVersion: number;
}
