import { getTechnique } from '@/catalog/techniques';
import { SUBSCORE_NAMES, type SubscoreName, type TechniqueId } from '@/catalog/terms';
import { getAverage } from '@/motion/signals/list-statistics';
import type { ElementMeasurements } from '@/motion/types';

import { interpolateAnchors } from './interpolate-anchors';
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

/** A blade that pushes from its edge tips toe-down by less than this. */
const MAX_CLEAN_PUSH_PITCH_DEG = 7;

/** Share of the edge subscore that remains, by the toe-down pitch of the push. */
function getToePushFactor(pitchDeg: number): number {
    return interpolateAnchors(pitchDeg, [MAX_CLEAN_PUSH_PITCH_DEG, 11, 30], [1, 0.7, 0.3]);
}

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

function scaleMeasurement(input: ScoringInput, name: SubscoreName): number | undefined {
    const value = getSubscoreMeasurement(input.techniqueId, name, input.measurements);
    if (value === undefined || (name === 'balance' && input.sensorCount === 1)) return undefined;
    const { anchors } = getSubscoreRule(input.techniqueId, name);
    return interpolateAnchors(value, anchors, ANCHOR_SUBSCORES);
}

/**
 * A subscore that could not be measured takes the mean of the others, so that it neither helps
 * nor hurts. Power is the exception: without it the technique was not performed.
 */
export function computeSubscores(input: ScoringInput): Subscores {
    const [balance, edge, rhythm, power = 0] = SUBSCORE_NAMES.map((name) =>
        scaleMeasurement(input, name),
    );
    const mean = getAverage([balance, edge, rhythm, power].filter((value) => value !== undefined));
    const credit = Math.min(1, Math.round(power) / FULL_CREDIT_POWER);
    const toePushFactor = getToePushFactor(getToePushDeg(input.techniqueId, input.measurements));
    return {
        balance: input.sensorCount === 2 ? Math.round(credit * (balance ?? mean)) : null,
        edge: Math.round(credit * toePushFactor * (edge ?? mean)),
        rhythm: Math.round(credit * (rhythm ?? mean)),
        power: Math.round(power),
    };
}
