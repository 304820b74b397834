import type { TechniqueId } from '@/catalog/terms';

import { JUMP_CHOREOGRAPHIES } from './jumps/jump-choreographies';
import type { SkaterPose } from './model/pose';
import { streamPoses } from './model/stream-poses';
import { createFlyingStart, createGlide } from './practice/transitions';
import { createTextbookVariation, type Skater } from './skater';
import { getChoreography } from './techniques/choreographies';

/** A multiple of the usual video frame rates. */
export const DEMONSTRATION_RATE_HZ = 120;

const LEAD_S = 0.5;
/** The shortest set, which keeps a video brief. */
const REPETITION_COUNT = 4;

/** Skilled enough for clear edges, and slow enough for a beginner to follow. */
const DEMONSTRATOR: Skater = {
    seed: 0,
    level: 'intermediate',
    skill: 0.55,
    direction: 'counterclockwise',
    sizeScale: 1,
    unsteadiness: 0,
};

/** A jump needs more height and a fuller stretch of the free leg to be easy to read. */
const JUMP_DEMONSTRATOR: Skater = { ...DEMONSTRATOR, level: 'advanced', skill: 0.8 };

/** The textbook form of a technique, counter-clockwise, starting from a two-foot glide. */
export function simulateDemonstration(techniqueId: TechniqueId): SkaterPose[] {
    const skater = techniqueId in JUMP_CHOREOGRAPHIES ? JUMP_DEMONSTRATOR : DEMONSTRATOR;
    const movement = getChoreography(techniqueId).build({
        skater,
        vary: createTextbookVariation(skater),
        faultId: null,
        repetitionCount: REPETITION_COUNT,
    });
    const phases = [createFlyingStart(movement), createGlide(LEAD_S), ...movement.phases];
    return [...streamPoses(phases, skater, DEMONSTRATION_RATE_HZ)];
}
