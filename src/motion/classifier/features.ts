import { FAMILIES, type Family } from '@/catalog/terms';

import type { Quantities } from '../elements/element-family';
import type { ElementFeatures } from '../types';

/** Raise this when a feature changes its meaning: features of other versions are ignored. */
export const FEATURES_VERSION = 1;

export interface FamilyFeatures {
    family: Family;
    values: Quantities;
}

/** The detecting family and its values, or null if `features` has another version. */
export function getFamilyFeatures(features: ElementFeatures): FamilyFeatures | null {
    if (features.version !== FEATURES_VERSION) return null;
    for (const family of FAMILIES) {
        const values = features.values[family];
        if (values) return { family, values };
    }
    return null;
}
