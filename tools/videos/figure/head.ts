import {
    MathUtils,
    QuadraticBezierCurve3,
    SphereGeometry,
    TorusGeometry,
    TubeGeometry,
    Vector3,
} from 'three';

import type { BoneSelector } from '../body/skeleton';
import { blendFields, createCapsule, createEllipsoid, subtractField, type Triple } from './fields';
import { MATERIALS } from './materials';
import { createRigidPart, createSkinnedPart, type Part } from './part';
import { polygonize } from './polygonize';

const selectHead: BoneSelector = (pose) => pose.head;

const face = blendFields(
    0.008,
    blendFields(
        0.028,
        createEllipsoid([0.008, 0, 0.125], [0.086, 0.07, 0.082]),
        createEllipsoid([0.036, 0, 0.076], [0.054, 0.052, 0.058]),
        createEllipsoid([0.066, 0, 0.036], [0.019, 0.02, 0.018]),
    ),
    createCapsule([0.088, 0, 0.108], [0.099, 0, 0.083], 0.004, 0.008),
    createEllipsoid([0.002, 0.07, 0.098], [0.012, 0.007, 0.02]),
    createEllipsoid([0.002, -0.07, 0.098], [0.012, 0.007, 0.02]),
);

const neck = createCapsule([-0.003, 0, -0.025], [0.004, 0, 0.06], 0.037, 0.036);

const hair = blendFields(
    0.012,
    subtractField(
        0.012,
        createEllipsoid([0, 0, 0.131], [0.099, 0.081, 0.091]),
        blendFields(
            0.02,
            createEllipsoid([0.085, 0.012, 0.085], [0.062, 0.1, 0.088]),
            createEllipsoid([0.03, 0, 0.05], [0.055, 0.16, 0.07]),
        ),
    ),
    createEllipsoid([-0.098, 0, 0.196], [0.044, 0.046, 0.043]),
);

const SMILE = new QuadraticBezierCurve3(
    new Vector3(0.084, -0.02, 0.065),
    new Vector3(0.097, 0, 0.052),
    new Vector3(0.084, 0.02, 0.065),
);

function createFeature(center: Triple, radii: Triple, yawRad: number): SphereGeometry {
    return new SphereGeometry(1, 10, 6)
        .scale(...radii)
        .rotateZ(yawRad)
        .translate(...center);
}

export function createHead(): Part[] {
    const skin = createSkinnedPart(
        [selectHead, (pose) => pose.chest],
        polygonize(blendFields(0.012, face, neck), [-0.1, -0.1, -0.08], [0.13, 0.1, 0.23], 0.009),
        MATERIALS.skin,
        (vertex) => {
            const headShare = MathUtils.smoothstep(vertex.z, -0.005, 0.025);
            return [headShare, 1 - headShare];
        },
    );
    const eyesAndBrows = [1, -1].flatMap((sign) => [
        createFeature([0.0865, sign * 0.03, 0.11], [0.003, 0.0095, 0.0068], sign * 0.5),
        createFeature([0.0845, sign * 0.033, 0.137], [0.003, 0.014, 0.0017], sign * 0.55),
    ]);
    const hairTie = new TorusGeometry(0.039, 0.008, 6, 20).rotateY(-1).translate(-0.08, 0, 0.184);
    const lips = new TubeGeometry(SMILE, 8, 0.0032, 5);
    const collar = new TorusGeometry(0.039, 0.007, 6, 24).translate(-0.014, 0, 0.356);
    const hairGeometry = polygonize(hair, [-0.17, -0.11, 0.01], [0.13, 0.11, 0.27], 0.01);
    return [
        skin,
        createRigidPart(selectHead, hairGeometry, MATERIALS.hair),
        createRigidPart(selectHead, hairTie, MATERIALS.trim),
        createRigidPart((pose) => pose.chest, collar, MATERIALS.trim),
        createRigidPart(selectHead, lips, MATERIALS.lips),
        ...eyesAndBrows.map((geometry) => createRigidPart(selectHead, geometry, MATERIALS.eyes)),
    ];
}
