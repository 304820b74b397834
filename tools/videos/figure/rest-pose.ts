import { Quaternion, Vector3 } from 'three';

import type { Foot } from '@/catalog/terms';

import {
    ANKLE_OFFSET,
    attachBone,
    type BodyPose,
    getHipOffset,
    getLimbOffset,
    NECK_OFFSET,
    SHIN_LENGTH,
    THIGH_LENGTH,
    WAIST_OFFSET,
} from '../body/skeleton';
import { type ArmAngles, solveArm } from '../body/upper-body';

/** Near the middle of the arms' range in the videos, where skinning distorts the shoulder least. */
const REST_ARM: ArmAngles = [10, -25, 0, 0];

const pelvis = { position: new Vector3(), rotation: new Quaternion() };
const chest = attachBone(pelvis, WAIST_OFFSET);

function createRestSide(side: Foot): BodyPose[Foot] {
    const thigh = attachBone(pelvis, getHipOffset(side));
    const shin = attachBone(thigh, getLimbOffset(THIGH_LENGTH));
    const boot = attachBone(shin, getLimbOffset(SHIN_LENGTH).sub(ANKLE_OFFSET));
    return { thigh, shin, boot, ...solveArm(chest, side, REST_ARM) };
}

/** The pose in which the figure is modelled: upright, with the pelvis at the origin. */
export const REST_POSE: BodyPose = {
    pelvis,
    chest,
    head: attachBone(chest, NECK_OFFSET),
    left: createRestSide('left'),
    right: createRestSide('right'),
};
