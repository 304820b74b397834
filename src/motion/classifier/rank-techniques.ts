import { PROFILES, type ProfileStyle } from '@/catalog/profiles';
import { TECHNIQUES } from '@/catalog/techniques';
import type { Family, TechniqueId } from '@/catalog/terms';

import { ELEMENT_FAMILIES } from '../elements/element-families';
import type { ElementFeatures, PersonalExample } from '../types';
import { getFamilyFeatures, type FamilyFeatures } from './features';
import { findRepeatedExample, learnStyles, selectExamples } from './personal-examples';
import { fitStyle } from './style-fit';

/** Below this confidence an element is Unrecognized. */
export const MIN_CONFIDENCE = 0.6;
/** Features are correlated, so their summed costs overstate the evidence by about this factor. */
const COST_TEMPERATURE = 1.5;
/** The skater has named this very movement, which outweighs every profile. */
const REPEATED_EXAMPLE_CONFIDENCE = 0.95;

/** The families that an element is most easily mistaken for, which order the other techniques. */
const NEAREST_FAMILIES: Record<Family, Family[]> = {
    set: ['set', 'glide', 'stop', 'turn', 'spin', 'jump'],
    glide: ['glide', 'set', 'turn', 'stop', 'spin', 'jump'],
    stop: ['stop', 'turn', 'set', 'glide', 'spin', 'jump'],
    turn: ['turn', 'jump', 'stop', 'spin', 'glide', 'set'],
    spin: ['spin', 'turn', 'jump', 'glide', 'stop', 'set'],
    jump: ['jump', 'turn', 'spin', 'stop', 'glide', 'set'],
};

export interface RankedTechnique {
    techniqueId: TechniqueId;
    confidence: number;
}

export interface Classification {
    techniqueId: TechniqueId | null;
    confidence: number;
}

export interface LabelledStyle {
    techniqueId: TechniqueId;
    style: ProfileStyle;
    /** Prior weight; the bundled styles of one technique add up to 1. */
    weight: number;
}

type Confidences = Partial<Record<TechniqueId, number>>;

function getBundledStyles(family: Family, features: ElementFeatures): LabelledStyle[] {
    return TECHNIQUES.filter((technique) => technique.family === family).flatMap((technique) => {
        const styles = PROFILES[technique.modelKey]?.[features.singleFoot ?? 'both'] ?? [];
        const weight = 1 / styles.length;
        return styles.map((style) => ({ techniqueId: technique.id, style, weight }));
    });
}

/** Each style's share of the likelihood, times how typical of that style the movement is. */
function computeConfidences({ family, values }: FamilyFeatures, styles: LabelledStyle[]) {
    const minSpreads = ELEMENT_FAMILIES[family]?.featureSpreads ?? {};
    const fits = styles.map(({ style }) => fitStyle(values, style, minSpreads));
    const bestCost = Math.min(...fits.map((fit) => fit.cost));
    const likelihoods = fits.map(
        (fit, index) => styles[index].weight * Math.exp((bestCost - fit.cost) / COST_TEMPERATURE),
    );
    const likelihoodSum = likelihoods.reduce((sum, likelihood) => sum + likelihood, 0);
    const confidences: Confidences = {};
    styles.forEach(({ techniqueId }, index) => {
        const confidence = (likelihoods[index] / likelihoodSum) * fits[index].typicality;
        confidences[techniqueId] = (confidences[techniqueId] ?? 0) + confidence;
    });
    return confidences;
}

function preferTechnique(confidences: Confidences, techniqueId: TechniqueId): Confidences {
    const preferred: Confidences = {};
    for (const { id } of TECHNIQUES) {
        const share = id === techniqueId ? REPEATED_EXAMPLE_CONFIDENCE : 0;
        preferred[id] = share + (1 - REPEATED_EXAMPLE_CONFIDENCE) * (confidences[id] ?? 0);
    }
    return preferred;
}

function computePersonalConfidences(
    element: FamilyFeatures,
    features: ElementFeatures,
    allExamples: PersonalExample[],
): Confidences {
    const minSpreads = ELEMENT_FAMILIES[element.family]?.featureSpreads ?? {};
    const bundledStyles = getBundledStyles(element.family, features);
    const examples = selectExamples(allExamples, element.family, features.singleFoot);
    const personalStyles = learnStyles(examples, minSpreads, ({ techniqueId, values }) => {
        const confidences = computeConfidences({ family: element.family, values }, bundledStyles);
        return Object.entries(confidences).some(
            ([id, confidence]) => id !== techniqueId && confidence >= MIN_CONFIDENCE,
        );
    });
    const confidences = computeConfidences(element, [...bundledStyles, ...personalStyles]);
    const repeated = findRepeatedExample(examples, element.values, minSpreads);
    return repeated ? preferTechnique(confidences, repeated.techniqueId) : confidences;
}

/** Every technique of the catalog, likeliest first. */
export function rankTechniques(
    features: ElementFeatures,
    examples: PersonalExample[],
): RankedTechnique[] {
    const element = getFamilyFeatures(features);
    const confidences = element ? computePersonalConfidences(element, features, examples) : {};
    return NEAREST_FAMILIES[element?.family ?? 'set']
        .flatMap((family) => TECHNIQUES.filter((technique) => technique.family === family))
        .map(({ id }) => ({ techniqueId: id, confidence: confidences[id] ?? 0 }))
        .sort((a, b) => b.confidence - a.confidence);
}

export function classifyElement(
    features: ElementFeatures,
    examples: PersonalExample[],
): Classification {
    const [best] = rankTechniques(features, examples);
    const confidence = Math.floor(best.confidence * 1000) / 1000;
    return { techniqueId: confidence >= MIN_CONFIDENCE ? best.techniqueId : null, confidence };
}
