import type { ElementFamily } from '../element-family';
import { createStopDetector } from './stop-detector';
import { computeStopFeatures, STOP_FEATURE_SPREADS } from './stop-features';
import { measureStop } from './stop-measurements';

export const STOP_FAMILY: ElementFamily = {
    createDetector: createStopDetector,
    // Gentle braking stays below the segment rule's 60 °/s.
    needsSegment: false,
    featureSpreads: STOP_FEATURE_SPREADS,
    computeFeatures: computeStopFeatures,
    measure: measureStop,
};
