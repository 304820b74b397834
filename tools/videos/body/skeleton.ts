import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

import type { Foot } from '@/catalog/terms';

import { BODY_DIMENSIONS, FOOT_SIDES, type RigidPose } from '../../simulator/model/pose';

// Lengths are in meters. Every bone has x forward, y to the left and z up, and a limb bone runs
// along its negative z axis from the joint at its origin.

export const THIGH_LENGTH = 0.505 * BODY_DIMENSIONS.legLengthM;
export const SHIN_LENGTH = BODY_DIMENSIONS.legLengthM - THIGH_LENGTH;
export const UPPER_ARM_LENGTH = 0.275;
export const FOREARM_LENGTH = 0.235;

/** In the boot's frame, whose origin is the middle of the blade's lower edge. */
export const ANKLE_OFFSET = new Vector3(...BODY_DIMENSIONS.ankleM);
/** In the pelvis frame, whose origin is midway between the hip joints. */
export const WAIST_OFFSET = new Vector3(0, 0, 0.13);
/** In the chest frame, whose origin is the waist. */
export const NECK_OFFSET = new Vector3(-0.012, 0, 0.362);
const SHOULDER_OFFSET = new Vector3(-0.012, 0.15, 0.265);

export interface Transform {
    position: Vector3;
    rotation: Quaternion;
}

export type Leg = Record<'thigh' | 'shin' | 'boot', Transform>;
export type Arm = Record<'upperArm' | 'forearm' | 'hand', Transform>;

/** The world transform of every bone. */
export interface BodyPose {
    pelvis: Transform;
    chest: Transform;
    head: Transform;
    left: Leg & Arm;
    right: Leg & Arm;
}

/** Selects one bone of a pose. */
export type BoneSelector = (pose: BodyPose) => Transform;

const AXES = { x: new Vector3(1, 0, 0), y: new Vector3(0, 1, 0), z: new Vector3(0, 0, 1) };

/** Composes rotations in degrees, each about an axis of the frame that the previous ones give. */
export function composeRotations(...steps: [axis: keyof typeof AXES, deg: number][]): Quaternion {
    return steps.reduce(
        (rotation, [axis, deg]) =>
            rotation.multiply(
                new Quaternion().setFromAxisAngle(AXES[axis], MathUtils.degToRad(deg)),
            ),
        new Quaternion(),
    );
}

export function getAxis({ rotation }: Transform, axis: keyof typeof AXES): Vector3 {
    return AXES[axis].clone().applyQuaternion(rotation);
}

export function transformPoint({ position, rotation }: Transform, point: Vector3): Vector3 {
    return point.clone().applyQuaternion(rotation).add(position);
}

export function toTransform({ positionM, orientation }: RigidPose): Transform {
    return { position: new Vector3(...positionM), rotation: new Quaternion(...orientation) };
}

export function toMatrix({ position, rotation }: Transform): Matrix4 {
    return new Matrix4().compose(position, rotation, new Vector3(1, 1, 1));
}

/** `offset` and `rotation` are in the frame of `parent`. */
export function attachBone(
    parent: Transform,
    offset: Vector3,
    rotation = new Quaternion(),
): Transform {
    return {
        position: transformPoint(parent, offset),
        rotation: parent.rotation.clone().multiply(rotation),
    };
}

export function getLimbOffset(length: number): Vector3 {
    return new Vector3(0, 0, -length);
}

export function getHipOffset(side: Foot): Vector3 {
    return new Vector3(0, FOOT_SIDES[side] * BODY_DIMENSIONS.hipHalfWidthM, 0);
}

export function getShoulderOffset(side: Foot): Vector3 {
    return SHOULDER_OFFSET.clone().setY(FOOT_SIDES[side] * SHOULDER_OFFSET.y);
}
