import { TECHNIQUES } from '@/catalog/techniques';
import type { Family, TechniqueId } from '@/catalog/terms';

import type { ElementFeatures, PersonalExample } from '../types';
import { createClassifier } from './classifier';
import { readMovement } from './features';

/** The families that an element is most easily mistaken for, which order the other techniques. */
const NEAREST_FAMILIES: Record<Family, Family[]> = {
    set: ['set', 'glide', 'stop', 'turn', 'spin', 'jump'],
    glide: ['glide', 'set', 'turn', 'stop', 'spin', 'jump'],
    stop: ['stop', 'turn', 'set', 'glide', 'spin', 'jump'],
    turn: ['turn', 'jump', 'stop', 'spin', 'glide', 'set'],
    spin: ['spin', 'turn', 'jump', 'glide', 'stop', 'set'],
    jump: ['jump', 'turn', 'spin', 'stop', 'glide', 'set'],
};

interface RankedTechnique {
    techniqueId: TechniqueId;
    confidence: number;
}

/** Every technique of the catalog, likeliest first. */
export function rankTechniques(
    features: ElementFeatures,
    examples: PersonalExample[],
): RankedTechnique[] {
    const confidences = createClassifier(examples).getConfidences(features);
    return NEAREST_FAMILIES[readMovement(features)?.family ?? 'set']
        .flatMap((family) => TECHNIQUES.filter((technique) => technique.family === family))
        .map(({ id }) => ({ techniqueId: id, confidence: confidences[id] ?? 0 }))
        .sort((a, b) => b.confidence - a.confidence);
}
