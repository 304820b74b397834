import { PROFILES, type ProfileStyle } from '@/catalog/profiles';
import { TECHNIQUES } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';

import { ELEMENT_FAMILIES } from '../elements/element-families';
import type { Movement } from './features';
import { fitStyle } from './style-fit';

/** Below this confidence an element is Unrecognized. */
export const MIN_CONFIDENCE = 0.6;
/** Features are correlated, so their summed costs overstate the evidence by about this factor. */
const COST_TEMPERATURE = 1.5;

export interface LabelledStyle {
    techniqueId: TechniqueId;
    style: ProfileStyle;
    /** Prior weight; the bundled styles of one technique add up to 1. */
    weight: number;
}

export type Confidences = Partial<Record<TechniqueId, number>>;

/** The bundled styles that `movement` can be compared with. */
export function listBundledStyles({ family, sensorSet }: Movement): LabelledStyle[] {
    return TECHNIQUES.filter((technique) => technique.family === family).flatMap((technique) => {
        const styles = PROFILES[technique.modelKey]?.[sensorSet] ?? [];
        const weight = 1 / styles.length;
        return styles.map((style) => ({ techniqueId: technique.id, style, weight }));
    });
}

/** Each style's share of the likelihood, times how typical of that style the movement is. */
export function computeConfidences(movement: Movement, styles: LabelledStyle[]): Confidences {
    const minSpreads = ELEMENT_FAMILIES[movement.family].featureSpreads;
    const fits = styles.map(({ style }) => fitStyle(movement.values, style, minSpreads));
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
