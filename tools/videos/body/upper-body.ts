import { Quaternion, Vector3 } from 'three';

import type { Foot } from '@/catalog/terms';

import { FOOT_SIDES } from '../../simulator/model/pose';
import {
    type Arm,
    attachBone,
    composeRotations,
    FOREARM_LENGTH,
    getAxis,
    getLimbOffset,
    getShoulderOffset,
    NECK_OFFSET,
    type Transform,
    UPPER_ARM_LENGTH,
    WAIST_OFFSET,
} from './skeleton';

/** Relative to the chest. With all four at 0 the arm points straight out sideways, palm down. */
export type ArmAngles = [
    forwardDeg: number,
    upDeg: number,
    elbowDeg: number,
    /** Rolls the upper arm so that the elbow bends upward (positive) instead of forward. */
    rollDeg: number,
];

export interface Posture {
    left: ArmAngles;
    right: ArmAngles;
    /** Shoulders against the hips, counter-clockwise from above. */
    twistDeg: number;
    /** Head against the shoulders, counter-clockwise from above. */
    gazeDeg: number;
    /** Forward bend at the waist, on top of the lean that bent knees bring. */
    bendDeg: number;
}

/** Lifts the fingers slightly, as skaters carry them. */
const WRIST_EXTENSION_DEG = 12;
/** The shoulder blade slides forward and back with the arm. */
const SHOULDER_GLIDE_M_PER_DEG = 0.0003;
/** Skaters carry the chest more upright than the hips, and the head nearly level. */
const CHEST_LEVELING_SHARE = 0.3;
const HEAD_LEVELING_SHARE = 0.6;
const CHIN_LIFT_DEG = 14;
const UP = new Vector3(0, 0, 1);

export function solveArm(chest: Transform, side: Foot, angles: ArmAngles): Arm {
    const [forwardDeg, upDeg, elbowDeg, rollDeg] = angles;
    const sign = FOOT_SIDES[side];
    const upperArm = attachBone(
        chest,
        getShoulderOffset(side).add(new Vector3(forwardDeg * SHOULDER_GLIDE_M_PER_DEG, 0, 0)),
        composeRotations(
            ['z', -sign * forwardDeg],
            ['x', sign * (90 + upDeg)],
            ['z', sign * rollDeg],
        ),
    );
    const forearm = attachBone(
        upperArm,
        getLimbOffset(UPPER_ARM_LENGTH),
        composeRotations(['y', -elbowDeg]),
    );
    const hand = attachBone(
        forearm,
        getLimbOffset(FOREARM_LENGTH),
        composeRotations(['x', sign * WRIST_EXTENSION_DEG]),
    );
    return { upperArm, forearm, hand };
}

/** Turns `bone` about its own origin, by `share` of the way to vertical. */
function levelBone(bone: Transform, share: number): Transform {
    const toVertical = new Quaternion().setFromUnitVectors(getAxis(bone, 'z'), UP);
    const rotation = new Quaternion().slerp(toVertical, share).multiply(bone.rotation);
    return { position: bone.position, rotation };
}

export function solveSpine(pelvis: Transform, { bendDeg, twistDeg, gazeDeg }: Posture) {
    const chest = levelBone(
        attachBone(pelvis, WAIST_OFFSET, composeRotations(['y', bendDeg], ['z', twistDeg])),
        CHEST_LEVELING_SHARE,
    );
    const head = levelBone(
        attachBone(chest, NECK_OFFSET, composeRotations(['z', gazeDeg], ['y', -CHIN_LIFT_DEG])),
        HEAD_LEVELING_SHARE,
    );
    return { chest, head };
}
