import type { ProfileStyle } from '@/catalog/profiles';

import type { Quantities } from '../elements/element-family';

/** Student's t with few degrees of freedom: one odd feature cannot overrule all the others. */
const DEGREES_OF_FREEDOM = 4;
/** A feature that a style never has counts as this many standard deviations off. */
const ABSENT_FEATURE_DEVIATION = 2;
/** Typicality is one half at this RMS deviation; a member of the style has about 0.7. */
const HALF_TYPICAL_DEVIATION = 2;
const TYPICALITY_STEEPNESS = 7;

interface StyleFit {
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
    let cost = 0;
    let squaredSum = 0;
    let featureCount = 0;
    for (const name in values) {
        const distribution = style[name];
        const deviation = distribution
            ? (values[name] - distribution[0]) / distribution[1]
            : ABSENT_FEATURE_DEVIATION;
        cost += getDeviationCost(deviation);
        if (distribution) cost += Math.log(distribution[1] / (minSpreads[name] ?? distribution[1]));
        squaredSum += deviation * deviation;
        featureCount++;
    }
    const rmsDeviation = featureCount > 0 ? Math.sqrt(squaredSum / featureCount) : Infinity;
    const typicality = 1 / (1 + (rmsDeviation / HALF_TYPICAL_DEVIATION) ** TYPICALITY_STEEPNESS);
    return { cost, typicality };
}
