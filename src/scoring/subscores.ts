import { scaleLinear } from 'd3-scale';

import { getTechnique } from '@/catalog/techniques';
import type { SubscoreName, TechniqueId } from '@/catalog/terms';
import type { ElementMeasurements } from '@/motion/types';

import { ANCHOR_SUBSCORES, getSubscoreRule } from './subscore-rules';
import type { ScoringInput, Subscores } from './types';

/**
 * Motionless boots are perfectly steady, so steadiness alone must earn nothing. Below this power
 * subscore the other three shrink in proportion, down to 0.
 */
const FULL_CREDIT_POWER = 20;

/** Techniques whose push can come from the toe pick instead of the edge. */
const PUSHING_TECHNIQUE_IDS: TechniqueId[] = [
    'forward_stroking',
    'forward_crossovers',
    'backward_crossovers',
];

/** A boot tips this far toe-down when it leaves the ice after a correct push. */
const MAX_CLEAN_PUSH_PITCH_DEG = 14;

/** Share of the edge subscore that remains, by the toe-down pitch of the push. */
const getToePushFactor = scaleLinear([MAX_CLEAN_PUSH_PITCH_DEG, 30], [1, 0.4]).clamp(true);

/** The value behind a subscore, or undefined if it was not measured. */
export function getSubscoreMeasurement(
    techniqueId: TechniqueId,
    name: SubscoreName,
    measurements: ElementMeasurements,
): number | undefined {
    const { family } = getTechnique(techniqueId);
    return measurements[family][getSubscoreRule(techniqueId, name).measurement];
}

function getToePushDeg(techniqueId: TechniqueId, measurements: ElementMeasurements): number {
    return PUSHING_TECHNIQUE_IDS.includes(techniqueId) ? (measurements.set.toePushDeg ?? 0) : 0;
}

export function hasToePush(techniqueId: TechniqueId, measurements: ElementMeasurements): boolean {
    return getToePushDeg(techniqueId, measurements) > MAX_CLEAN_PUSH_PITCH_DEG;
}

function scaleMeasurement({ techniqueId, measurements }: ScoringInput, name: SubscoreName): number {
    const value = getSubscoreMeasurement(techniqueId, name, measurements);
    const { anchors } = getSubscoreRule(techniqueId, name);
    return scaleLinear(anchors, ANCHOR_SUBSCORES).clamp(true).unknown(0)(value ?? NaN);
}

export function computeSubscores(input: ScoringInput): Subscores {
    const power = Math.round(scaleMeasurement(input, 'power'));
    const credit = Math.min(1, power / FULL_CREDIT_POWER);
    const toePushFactor = getToePushFactor(getToePushDeg(input.techniqueId, input.measurements));
    return {
        balance:
            input.sensorCount === 2
                ? Math.round(credit * scaleMeasurement(input, 'balance'))
                : null,
        edge: Math.round(credit * toePushFactor * scaleMeasurement(input, 'edge')),
        rhythm: Math.round(credit * scaleMeasurement(input, 'rhythm')),
        power,
    };
}
