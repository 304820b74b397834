import type { ProfileStyle } from '@/catalog/profiles';

import type { Quantities } from '../elements/element-family';

/** Student's t with few degrees of freedom: one odd feature cannot overrule all the others. */
const DEGREES_OF_FREEDOM = 4;
/** A feature that a style never has counts as this many standard deviations off. */
const ABSENT_FEATURE_DEVIATION = 2;
/** Typicality is one half at this mean cost per feature; a member of the style has about 0.5. */
const HALF_TYPICAL_COST = 1.9;
const TYPICALITY_STEEPNESS = 6;

export interface StyleFit {
    /** Negative log likelihood, up to a constant that all styles share. */
    cost: number;
    /** Near 1 for a movement within the style's spread, near 0 for one unlike it. */
    typicality: number;
}

function getDeviationCost(deviation: number): number {
    return ((DEGREES_OF_FREEDOM + 1) / 2) * Math.log1p(deviation ** 2 / DEGREES_OF_FREEDOM);
}

/** `minSpreads` scales each feature's standard deviation, so that units cancel. */
export function fitStyle(
    values: Quantities,
    style: ProfileStyle,
    minSpreads: Quantities,
): StyleFit {
    let deviationCost = 0;
    let spreadProduct = 1;
    let featureCount = 0;
    for (const name in values) {
        featureCount++;
        const distribution = style[name];
        if (!distribution) {
            deviationCost += getDeviationCost(ABSENT_FEATURE_DEVIATION);
            continue;
        }
        deviationCost += getDeviationCost((values[name] - distribution[0]) / distribution[1]);
        spreadProduct *= distribution[1] / (minSpreads[name] ?? distribution[1]);
    }
    const meanCost = featureCount > 0 ? deviationCost / featureCount : Infinity;
    return {
        cost: deviationCost + Math.log(spreadProduct),
        typicality: 1 / (1 + (meanCost / HALF_TYPICAL_COST) ** TYPICALITY_STEEPNESS),
    };
}
