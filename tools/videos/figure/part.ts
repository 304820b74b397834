import {
    Bone,
    type BufferGeometry,
    Float32BufferAttribute,
    type Material,
    Matrix4,
    Mesh,
    Skeleton,
    SkinnedMesh,
    Uint16BufferAttribute,
    Vector3,
} from 'three';

import { type BodyPose, type BoneSelector, toMatrix } from '../body/skeleton';
import { REST_POSE } from './rest-pose';

/** One mesh of the figure. */
export interface Part {
    mesh: Mesh;
    setPose(pose: BodyPose): void;
}

/** three.js blends at most this many bones for one vertex. */
const BONES_PER_VERTEX = 4;

export function listVertices(geometry: BufferGeometry): Vector3[] {
    const positions = geometry.getAttribute('position');
    return Array.from({ length: positions.count }, (_, index) =>
        new Vector3().fromBufferAttribute(positions, index),
    );
}

/** `geometry` is in the frame of `bone`, and follows it without deforming. */
export function createRigidPart(
    bone: BoneSelector,
    geometry: BufferGeometry,
    material: Material,
): Part {
    const mesh = new Mesh(geometry, material);
    return {
        mesh,
        setPose(pose) {
            mesh.position.copy(bone(pose).position);
            mesh.quaternion.copy(bone(pose).rotation);
        },
    };
}

/**
 * `geometry` is in the rest frame of the first of `bones`. `getWeights` receives a vertex in that
 * frame, and returns one weight for each of `bones`, with a sum of 1.
 */
export function createSkinnedPart(
    bones: BoneSelector[],
    geometry: BufferGeometry,
    material: Material,
    getWeights: (vertex: Vector3) => number[],
): Part {
    const influences = listVertices(geometry).flatMap((vertex) => {
        const weights = getWeights(vertex)
            .map((weight, boneIndex) => ({ weight, boneIndex }))
            .sort((a, b) => b.weight - a.weight);
        return Array.from(
            { length: BONES_PER_VERTEX },
            (_, rank) => weights[rank] ?? { weight: 0, boneIndex: 0 },
        );
    });
    const boneIndices = influences.map(({ boneIndex }) => boneIndex);
    const weights = influences.map(({ weight }) => weight);
    geometry
        .setAttribute('skinIndex', new Uint16BufferAttribute(boneIndices, BONES_PER_VERTEX))
        .setAttribute('skinWeight', new Float32BufferAttribute(weights, BONES_PER_VERTEX))
        .applyMatrix4(toMatrix(bones[0](REST_POSE)));

    const skeleton = new Skeleton(
        bones.map(() => new Bone()),
        bones.map((bone) => toMatrix(bone(REST_POSE)).invert()),
    );
    const mesh = new SkinnedMesh(geometry, material);
    mesh.bind(skeleton, new Matrix4());
    return {
        mesh,
        setPose(pose) {
            bones.forEach((bone, index) => {
                skeleton.bones[index].matrixWorld.copy(toMatrix(bone(pose)));
            });
        },
    };
}
