import type { SensorSet } from '@/catalog/profiles';
import { FAMILIES, type Family } from '@/catalog/terms';

import type { Quantities } from '../elements/element-family';
import type { ElementFeatures } from '../types';

/** Raise this when a feature changes its meaning: features of other versions are ignored. */
export const FEATURES_VERSION = 1;

/** An element's features, as the classifier compares them. */
export interface Movement {
    family: Family;
    sensorSet: SensorSet;
    values: Quantities;
    rotationShapeDps: number[];
}

/** Null if `features` has another version or no values. */
export function readMovement(features: ElementFeatures): Movement | null {
    if (features.version !== FEATURES_VERSION) return null;
    const { singleFoot: sensorSet = 'both', rotationShapeDps = [] } = features;
    for (const family of FAMILIES) {
        const values = features.values[family];
        if (values) return { family, sensorSet, values, rotationShapeDps };
    }
    return null;
}
