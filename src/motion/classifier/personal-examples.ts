/**
 * What the skater's relabels teach. One example renames the movements that repeat it closely. It
 * widens its technique as well, unless it may be a slip of the finger.
 */
import type { ProfileStyle } from '@/catalog/profiles';
import type { TechniqueId } from '@/catalog/terms';

import { ELEMENT_FAMILIES } from '../elements/element-families';
import type { PersonalExample } from '../types';
import {
    computeConfidences,
    listBundledStyles,
    MIN_CONFIDENCE,
    type LabelledStyle,
} from './confidences';
import { readMovement, type Movement } from './features';

/**
 * Distances are RMS differences in units of each feature's spread. A skater's attempts at one
 * technique are typically 0.3 apart, and two techniques more than 1.5.
 */
const SIMILAR_DISTANCE = 0.9;
/**
 * Features ignore size and tempo, so a repeat is judged by the product of the distance and the
 * relative error of the rotation shape. Few of a steady skater's attempts are this near.
 */
const REPEAT_MISMATCH = 0.007;
/** A technique's examples together outweigh its bundled profile, being this skater's own style. */
const PERSONAL_WEIGHT = 3;

export interface Example extends Movement {
    techniqueId: TechniqueId;
}

/** The examples that the same detector found with the same sensors, whatever their label. */
export function selectExamples(
    examples: PersonalExample[],
    { family, sensorSet }: Movement,
): Example[] {
    return examples.flatMap(({ techniqueId, features }) => {
        const movement = readMovement(features);
        const isComparable = movement?.family === family && movement.sensorSet === sensorSet;
        return isComparable ? [{ ...movement, techniqueId }] : [];
    });
}

function getDistance(a: Movement, b: Movement): number {
    const spreads = ELEMENT_FAMILIES[a.family].featureSpreads;
    let squaredSum = 0;
    let featureCount = 0;
    for (const name in a.values) {
        const deviation = (a.values[name] - b.values[name]) / spreads[name];
        if (Number.isNaN(deviation)) continue;
        squaredSum += deviation * deviation;
        featureCount++;
    }
    return featureCount > 0 ? Math.sqrt(squaredSum / featureCount) : Infinity;
}

function getMismatch(a: Movement, b: Movement): number {
    const errorsDps = a.rotationShapeDps.map(
        (rateDps, index) => rateDps - b.rotationShapeDps[index],
    );
    return (getDistance(a, b) * Math.hypot(...errorsDps)) / Math.hypot(...a.rotationShapeDps);
}

/** Counts the other examples near `example` that share its label, and those that do not. */
function countVotes(example: Example, examples: Example[]) {
    const similar = examples.filter(
        (other) => other !== example && getDistance(other, example) < SIMILAR_DISTANCE,
    );
    const agreeCount = similar.filter((other) => other.techniqueId === example.techniqueId).length;
    return { agreeCount, disagreeCount: similar.length - agreeCount };
}

function isOutvoted(example: Example, examples: Example[]): boolean {
    const { agreeCount, disagreeCount } = countVotes(example, examples);
    return agreeCount === 0 && disagreeCount > 1;
}

/** The nearest example that `movement` repeats almost exactly, if any. */
export function findRepeatedExample(examples: Example[], movement: Movement): Example | undefined {
    return examples
        .filter((example) => getMismatch(example, movement) < REPEAT_MISMATCH)
        .filter((example) => !isOutvoted(example, examples))
        .sort((a, b) => getMismatch(a, movement) - getMismatch(b, movement))[0];
}

function contradictsProfiles(example: Example): boolean {
    return Object.entries(computeConfidences(example, listBundledStyles(example))).some(
        ([id, confidence]) => id !== example.techniqueId && confidence >= MIN_CONFIDENCE,
    );
}

/** A lone example is doubted if confident profiles or several other examples contradict it. */
function isTrusted(example: Example, examples: Example[]): boolean {
    if (countVotes(example, examples).agreeCount > 0) return true;
    return !isOutvoted(example, examples) && !contradictsProfiles(example);
}

function createStyle({ family, values }: Example): ProfileStyle {
    const spreads = ELEMENT_FAMILIES[family].featureSpreads;
    const style: ProfileStyle = {};
    for (const name in values) {
        if (name in spreads) style[name] = [values[name], spreads[name]];
    }
    return style;
}

export function learnStyles(examples: Example[]): LabelledStyle[] {
    const trusted = examples.filter((example) => isTrusted(example, examples));
    return trusted.map((example) => {
        const { techniqueId } = example;
        const exampleCount = trusted.filter((other) => other.techniqueId === techniqueId).length;
        return { techniqueId, style: createStyle(example), weight: PERSONAL_WEIGHT / exampleCount };
    });
}
