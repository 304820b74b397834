import type { ElementFamily } from '../element-family';
import { createSetDetector } from './set-detector';
import { computeSetFeatures, SET_FEATURE_SPREADS } from './set-features';
import { measureSet } from './set-measurements';

export const SET_FAMILY: ElementFamily = {
    createDetector: createSetDetector,
    // A beginner's swizzles and slalom stay below the segment rule's 60 °/s.
    needsSegment: false,
    featureSpreads: SET_FEATURE_SPREADS,
    computeFeatures: computeSetFeatures,
    measure: measureSet,
};
