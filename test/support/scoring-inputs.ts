import { getTechnique } from '@/catalog/techniques';
import { SUBSCORE_NAMES, type SubscoreName, type TechniqueId } from '@/catalog/terms';
import type { ElementMeasurements } from '@/motion/types';
import { getSubscoreRule } from '@/scoring/subscore-rules';
import type { ScoringInput, SkaterContext } from '@/scoring/types';

/** Index of each anchor in a subscore rule. They earn 0, 50, 85 and 100. */
const ANCHOR_INDEXES = { worst: 0, beginner: 1, advanced: 2, best: 3 };
type AnchorName = keyof typeof ANCHOR_INDEXES;

export const BEGINNER_CONTEXT: SkaterContext = {
    level: 'beginner',
    expectedDirection: 'counterclockwise',
    recentAverages: {},
};

export function createMeasurements(values: Partial<ElementMeasurements> = {}): ElementMeasurements {
    return { set: {}, glide: {}, stop: {}, turn: {}, spin: {}, jump: {}, ...values };
}

/** A two-sensor attempt whose measurements sit on the given anchors, by default "advanced". */
export function createScoringInput(
    techniqueId: TechniqueId,
    anchorNames: Partial<Record<SubscoreName, AnchorName>> = {},
): ScoringInput {
    const measurements = createMeasurements();
    for (const name of SUBSCORE_NAMES) {
        const { measurement, anchors } = getSubscoreRule(techniqueId, name);
        measurements[getTechnique(techniqueId).family][measurement] =
            anchors[ANCHOR_INDEXES[anchorNames[name] ?? 'advanced']];
    }
    return { techniqueId, measurements, direction: 'counterclockwise', sensorCount: 2 };
}
