/**
 * A balanced skater's force runs along the boot's z axis, whatever the lean. A free foot hangs at
 * every angle, so the commonest direction is the estimate and the mean would be biased.
 */
import type { Vector3 } from '../types';
import { RADIANS_PER_DEGREE } from '../units';
import { addScaled, getDotProduct, normalizeVector } from './vectors';

/** Forces within this angle of an axis support it. */
const SUPPORT_COSINE = Math.cos(6 * RADIANS_PER_DEGREE);
/** With this share of the best axis's support, z is right; below the second it is wrong. */
const CONFIRMING_SUPPORT_RATIO = 0.7;
const REFUTING_SUPPORT_RATIO = 0.15;

type ForceAxisVerdict =
    { kind: 'confirmed' } | { kind: 'undecided' } | { kind: 'refuted'; forceAxis: Vector3 };

function listSupport(directions: Vector3[], axis: Vector3): Vector3[] {
    return directions.filter((direction) => getDotProduct(direction, axis) > SUPPORT_COSINE);
}

/** Judges the boot's z axis by `forces`, which were sampled in boot axes while skating. */
export function checkForceAxis(forces: Vector3[]): ForceAxisVerdict {
    const directions = forces.map(normalizeVector);
    const bestSupport = directions
        .map((axis) => listSupport(directions, axis))
        .reduce((best, support) => (support.length > best.length ? support : best));
    const supportRatio = listSupport(directions, [0, 0, 1]).length / bestSupport.length;
    if (supportRatio >= CONFIRMING_SUPPORT_RATIO) return { kind: 'confirmed' };
    if (!(supportRatio < REFUTING_SUPPORT_RATIO)) return { kind: 'undecided' };
    const sum = bestSupport.reduce((total, direction) => addScaled(total, direction, 1));
    return { kind: 'refuted', forceAxis: normalizeVector(sum) };
}
