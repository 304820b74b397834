import { Color, Float32BufferAttribute, MathUtils, Vector3 } from 'three';

import { FEET, type Foot } from '@/catalog/terms';

import { type BoneSelector, toMatrix, UPPER_ARM_LENGTH, WAIST_OFFSET } from '../body/skeleton';
import { blendFields, createCapsule, createLoft, transformField } from './fields';
import { DRESS_COLOR, DRESS_TRIM_COLOR, MATERIALS } from './materials';
import { createSkinnedPart, listVertices, type Part } from './part';
import { polygonize } from './polygonize';
import { REST_POSE } from './rest-pose';

const { smoothstep } = MathUtils;

const trunk = blendFields(
    0.03,
    createLoft([
        [0, -0.012, 0.092, 0.135],
        [0.06, -0.008, 0.092, 0.133],
        [0.12, 0.002, 0.078, 0.112],
        [0.17, 0.006, 0.072, 0.101],
        [0.24, 0.006, 0.081, 0.113],
        [0.31, 0.002, 0.088, 0.127],
        [0.36, -0.005, 0.079, 0.133],
        [0.4, -0.011, 0.065, 0.134],
        [0.43, -0.015, 0.053, 0.112],
        [0.452, -0.016, 0.044, 0.064],
        [0.47, -0.015, 0.04, 0.042],
    ]),
    createCapsule([0.045, 0.04, 0.305], [0.045, -0.04, 0.305], 0.05),
);

/** In the frame of the upper arm, from the wrist over the shoulder to the neck. */
const arm = createLoft([
    [-0.495, 0, 0.023, 0.018],
    [-0.44, 0, 0.026, 0.022],
    [-0.345, 0, 0.035, 0.032],
    [-0.275, -0.002, 0.031, 0.031],
    [-0.19, 0, 0.037, 0.035],
    [-0.09, 0, 0.042, 0.04],
    [-0.015, 0, 0.047, 0.043],
    [0.05, 0, 0.046, 0.034],
    [0.11, 0, 0.036, 0.016],
]);

const arms = {
    left: transformField(REST_POSE.left.upperArm, arm),
    right: transformField(REST_POSE.right.upperArm, arm),
};

const BONES: BoneSelector[] = [
    (pose) => pose.pelvis,
    (pose) => pose.chest,
    ...FEET.flatMap((side): BoneSelector[] => [
        (pose) => pose[side].upperArm,
        (pose) => pose[side].forearm,
    ]),
];

/** `share` is how much `vertex` belongs to the arm, and `reach` its distance along the arm. */
function locateOnArm(vertex: Vector3, side: Foot) {
    const reach = -vertex.clone().applyMatrix4(toMatrix(REST_POSE[side].upperArm).invert()).z;
    const proximity = smoothstep(trunk(vertex) - arms[side](vertex), -0.06, 0.02);
    return { reach, share: proximity * smoothstep(reach, -0.075, 0.055) };
}

function getWeights(vertex: Vector3): number[] {
    const armWeights = FEET.flatMap((side) => {
        const { reach, share } = locateOnArm(vertex, side);
        const forearmShare = smoothstep(reach - UPPER_ARM_LENGTH, -0.035, 0.035);
        return [share * (1 - forearmShare), share * forearmShare];
    });
    const trunkShare = 1 - armWeights.reduce((sum, weight) => sum + weight);
    const chestShare = smoothstep(vertex.z - WAIST_OFFSET.z, -0.05, 0.17);
    return [trunkShare * (1 - chestShare), trunkShare * chestShare, ...armWeights];
}

/** The sleeves lighten toward the cuffs, so that they stand out in front of the bodice. */
function getColor(vertex: Vector3): Color {
    const { reach, share } = locateOnArm(vertex, vertex.y > 0 ? 'left' : 'right');
    const trimShare = share * smoothstep(reach, 0.05, 0.55);
    return new Color(DRESS_COLOR).lerp(new Color(DRESS_TRIM_COLOR), trimShare);
}

/** The bodice and both sleeves as one continuous surface. */
export function createTorso(): Part {
    const field = blendFields(0.02, trunk, arms.left, arms.right);
    const geometry = polygonize(field, [-0.14, -0.68, -0.13], [0.16, 0.68, 0.55], 0.017);
    const colors = listVertices(geometry).flatMap((vertex) => getColor(vertex).toArray());
    geometry.setAttribute('color', new Float32BufferAttribute(colors, 3));
    return createSkinnedPart(BONES, geometry, MATERIALS.dress, getWeights);
}
