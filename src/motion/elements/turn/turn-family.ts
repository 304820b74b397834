import type { ElementFamily } from '../element-family';
import { createTurnDetector } from './turn-detector';
import { computeTurnFeatures, TURN_FEATURE_SPREADS } from './turn-features';
import { measureTurn } from './turn-measurements';

export const TURN_FAMILY: ElementFamily = {
    createDetector: createTurnDetector,
    needsSegment: true,
    featureSpreads: TURN_FEATURE_SPREADS,
    computeFeatures: computeTurnFeatures,
    measure: measureTurn,
};
