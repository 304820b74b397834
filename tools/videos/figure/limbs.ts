import { MathUtils } from 'three';

import type { Foot } from '@/catalog/terms';

import { FOOT_SIDES } from '../../simulator/model/pose';
import { THIGH_LENGTH } from '../body/skeleton';
import { blendFields, createCapsule, createEllipsoid, createLoft, type Triple } from './fields';
import { MATERIALS } from './materials';
import { createRigidPart, createSkinnedPart, type Part } from './part';
import { polygonize } from './polygonize';

/** In the frame of the thigh, from inside the boot up to the hip. */
const leg = createLoft([
    [-0.78, 0, 0.029, 0.026],
    [-0.72, -0.002, 0.034, 0.03],
    [-0.63, -0.009, 0.046, 0.041],
    [-0.55, -0.013, 0.055, 0.049],
    [-0.47, -0.003, 0.047, 0.044],
    [-0.415, 0.004, 0.05, 0.046],
    [-0.33, 0.005, 0.058, 0.053],
    [-0.2, 0.004, 0.072, 0.065],
    [-0.11, -0.002, 0.076, 0.067],
    [-0.045, -0.006, 0.064, 0.054],
]);

export function createLeg(side: Foot): Part {
    return createSkinnedPart(
        [(pose) => pose[side].thigh, (pose) => pose[side].shin],
        polygonize(leg, [-0.12, -0.11, -0.86], [0.12, 0.11, 0.08], 0.02),
        MATERIALS.tights,
        (vertex) => {
            const shinShare = MathUtils.smoothstep(-vertex.z - THIGH_LENGTH, -0.055, 0.055);
            return [1 - shinShare, shinShare];
        },
    );
}

/** From the index finger to the little finger. `curl` moves the tip toward the palm. */
const FINGERS = [
    { x: 0.022, length: 0.074, curl: 0.004 },
    { x: 0.007, length: 0.078, curl: 0.024 },
    { x: -0.008, length: 0.072, curl: 0.02 },
    { x: -0.022, length: 0.058, curl: 0.008 },
];

export function createHand(side: Foot): Part {
    const palmSign = -FOOT_SIDES[side];
    const fingers = FINGERS.flatMap(({ x, length, curl }) => {
        const joint: Triple = [x * 1.15, palmSign * curl * 0.25, -0.08 - length / 2];
        const tip: Triple = [x * 1.3, palmSign * curl, -0.08 - length];
        return [
            createCapsule([x, 0, -0.07], joint, 0.009, 0.0078),
            createCapsule(joint, tip, 0.0078, 0.0068),
        ];
    });
    const field = blendFields(
        0.006,
        createCapsule([0, 0, 0.01], [0, 0, -0.025], 0.016),
        createEllipsoid([0, 0, -0.048], [0.033, 0.014, 0.048]),
        createCapsule([0.014, 0, -0.025], [0.046, palmSign * 0.02, -0.085], 0.012, 0.007),
        ...fingers,
    );
    const geometry = polygonize(field, [-0.06, -0.05, -0.18], [0.07, 0.05, 0.05], 0.0075);
    return createRigidPart((pose) => pose[side].hand, geometry, MATERIALS.skin);
}
