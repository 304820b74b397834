import type { ElementFamily } from '../element-family';
import { createJumpDetector } from './jump-detector';
import { computeJumpFeatures, JUMP_FEATURE_SPREADS } from './jump-features';
import { measureJump } from './jump-measurements';

export const JUMP_FAMILY: ElementFamily = {
    createDetector: createJumpDetector,
    // A beginner's hop is over before the segment rule's 150 ms have passed.
    needsSegment: false,
    featureSpreads: JUMP_FEATURE_SPREADS,
    computeFeatures: computeJumpFeatures,
    measure: measureJump,
};
