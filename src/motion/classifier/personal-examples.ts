import type { ProfileStyle } from '@/catalog/profiles';
import type { Family, Foot, TechniqueId } from '@/catalog/terms';

import type { Quantities } from '../elements/element-family';
import type { PersonalExample } from '../types';
import { getFamilyFeatures } from './features';
import type { LabelledStyle } from './rank-techniques';

/** Within this RMS distance, in units of each feature's spread, a movement repeats an example. */
const REPEAT_DISTANCE = 0.2;
/** Two examples of one technique within this distance confirm each other. */
const CONFIRMING_DISTANCE = 1.2;
/** An example stands for movements within this multiple of each feature's smallest spread. */
const EXAMPLE_SPREAD_RATIO = 1;
/** An example outweighs a bundled profile, because it is this skater's own style. */
const EXAMPLE_WEIGHT = 2;

export interface FamilyExample {
    techniqueId: TechniqueId;
    values: Quantities;
}

/** The examples that the same detector found with the same sensors, whatever their label. */
export function selectExamples(
    examples: PersonalExample[],
    family: Family,
    singleFoot: Foot | undefined,
): FamilyExample[] {
    return examples.flatMap(({ techniqueId, features }) => {
        const example = getFamilyFeatures(features);
        const isComparable = example?.family === family && features.singleFoot === singleFoot;
        return isComparable ? [{ techniqueId, values: example.values }] : [];
    });
}

function getDistance(a: Quantities, b: Quantities, spreads: Quantities): number {
    let squaredSum = 0;
    let featureCount = 0;
    for (const name in spreads) {
        const deviation = (a[name] - b[name]) / spreads[name];
        if (Number.isNaN(deviation)) continue;
        squaredSum += deviation * deviation;
        featureCount++;
    }
    return featureCount > 0 ? Math.sqrt(squaredSum / featureCount) : Infinity;
}

/** The example that `values` repeats almost exactly, if any. */
export function findRepeatedExample(
    examples: FamilyExample[],
    values: Quantities,
    spreads: Quantities,
): FamilyExample | null {
    let nearest: FamilyExample | null = null;
    let nearestDistance = REPEAT_DISTANCE;
    for (const example of examples) {
        const distance = getDistance(example.values, values, spreads);
        if (distance >= nearestDistance) continue;
        nearest = example;
        nearestDistance = distance;
    }
    return nearest;
}

function createStyle(values: Quantities, spreads: Quantities): ProfileStyle {
    const style: ProfileStyle = {};
    for (const name in values) {
        if (name in spreads) style[name] = [values[name], EXAMPLE_SPREAD_RATIO * spreads[name]];
    }
    return style;
}

/**
 * Turns examples into styles. An example that contradicts a confident bundled profile may be a
 * slip of the finger, so it counts only once a similar example with the same label confirms it.
 */
export function learnStyles(
    examples: FamilyExample[],
    spreads: Quantities,
    contradictsProfiles: (example: FamilyExample) => boolean,
): LabelledStyle[] {
    const isConfirmed = (example: FamilyExample) =>
        examples.some(
            (other) =>
                other !== example &&
                other.techniqueId === example.techniqueId &&
                getDistance(other.values, example.values, spreads) < CONFIRMING_DISTANCE,
        );
    return examples
        .filter((example) => isConfirmed(example) || !contradictsProfiles(example))
        .map(({ techniqueId, values }) => ({
            techniqueId,
            style: createStyle(values, spreads),
            weight: EXAMPLE_WEIGHT,
        }));
}
