import { TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';

import type { ElementFeatures, PersonalExample } from '../types';
import {
    computeConfidences,
    listBundledStyles,
    MIN_CONFIDENCE,
    type Confidences,
    type LabelledStyle,
} from './confidences';
import { readMovement, type Movement } from './features';
import {
    findRepeatedExample,
    learnStyles,
    selectExamples,
    type Example,
} from './personal-examples';

/** The skater has named this very movement, which outweighs every profile. */
const REPEATED_EXAMPLE_CONFIDENCE = 0.95;

export interface Classification {
    /** Null when `confidence` is below `MIN_CONFIDENCE`. */
    techniqueId: TechniqueId | null;
    confidence: number;
}

interface Classifier {
    getConfidences(features: ElementFeatures): Confidences;
    classify(features: ElementFeatures): Classification;
}

function preferTechnique(confidences: Confidences, techniqueId: TechniqueId): Confidences {
    const preferred: Confidences = {};
    for (const id of TECHNIQUE_IDS) {
        const share = id === techniqueId ? REPEATED_EXAMPLE_CONFIDENCE : 0;
        preferred[id] = share + (1 - REPEATED_EXAMPLE_CONFIDENCE) * (confidences[id] ?? 0);
    }
    return preferred;
}

/** Compares elements with the bundled profiles and with one skater's `personalExamples`. */
export function createClassifier(personalExamples: PersonalExample[]): Classifier {
    /** By family and sensor set. Learning compares every pair of examples, so it runs once. */
    const models = new Map<string, { examples: Example[]; styles: LabelledStyle[] }>();

    function getModel(movement: Movement) {
        const key = `${movement.family} ${movement.sensorSet}`;
        let model = models.get(key);
        if (!model) {
            const examples = selectExamples(personalExamples, movement);
            model = {
                examples,
                styles: [...listBundledStyles(movement), ...learnStyles(examples)],
            };
            models.set(key, model);
        }
        return model;
    }

    function getConfidences(features: ElementFeatures): Confidences {
        const movement = readMovement(features);
        if (!movement) return {};
        const { examples, styles } = getModel(movement);
        const confidences = computeConfidences(movement, styles);
        const repeated = findRepeatedExample(examples, movement);
        return repeated ? preferTechnique(confidences, repeated.techniqueId) : confidences;
    }

    function classify(features: ElementFeatures): Classification {
        const confidences = getConfidences(features);
        const getConfidence = (id: TechniqueId) => confidences[id] ?? 0;
        const bestId = TECHNIQUE_IDS.reduce((a, b) =>
            getConfidence(b) > getConfidence(a) ? b : a,
        );
        const confidence = Math.floor(getConfidence(bestId) * 1000) / 1000;
        return { techniqueId: confidence >= MIN_CONFIDENCE ? bestId : null, confidence };
    }

    return { getConfidences, classify };
}
