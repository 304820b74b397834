import type { Direction, SkillLevel, TechniqueId } from '@/catalog/terms';

import type { RecordingRow } from '../../tools/csv/recording';
import { createRandom } from '../../tools/simulator/random';
import { getChoreography } from '../../tools/simulator/techniques/choreographies';
import { createTechniqueRows, type TechniqueOptions } from './movements';

/** One body and one set of habits for every attempt. */
const SKATER_SEED = 1;

interface PracticeAttempt extends Pick<TechniqueOptions, 'repetitionCount' | 'revolutionCount'> {
    techniqueId: TechniqueId;
    seed: number;
    level: SkillLevel;
    direction: Direction;
    faultProbability: number;
}

/** One attempt of varied quality: it has one of the technique's faults, or none. */
export function createPracticeRows(attempt: PracticeAttempt): RecordingRow[] {
    const { techniqueId, faultProbability, ...options } = attempt;
    const random = createRandom(attempt.seed, 'practice fault');
    const { faultIds } = getChoreography(techniqueId);
    const faultId = random.chance(faultProbability) ? random.choose(faultIds) : undefined;
    return createTechniqueRows(techniqueId, { ...options, faultId, skaterSeed: SKATER_SEED });
}
