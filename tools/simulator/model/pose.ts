import { vec3 } from 'gl-matrix';

import type { Foot } from '@/catalog/terms';
import type { Vector3 } from '@/motion/types';

import type { Phase } from './phase';

/** Dimensions of a skater of `sizeScale` 1, about 1.70 m tall without skates. */
export const BODY_DIMENSIONS = {
    hipHalfWidthM: 0.09,
    /** Thigh plus shin, from the hip joint to the ankle joint. */
    legLengthM: 0.84,
    /** The ankle joint in boot axes. */
    ankleM: [-0.04, 0, 0.15] as Vector3,
    bladeHalfLengthM: 0.15,
};

/** Sign of a foot's outward direction along the body's y axis. */
export const FOOT_SIDES: Record<Foot, 1 | -1> = { left: 1, right: -1 };

export type Quaternion = [x: number, y: number, z: number, w: number];
export type Contact = 'air' | 'glide' | 'skid' | 'toePick';

/** World axes have z up and the ice at z = 0. Body axes have x forward, y left and z up. */
export interface RigidPose {
    positionM: Vector3;
    /** Body axes to world axes. */
    orientation: Quaternion;
    /** Counter-clockwise from the world's x axis, unwrapped. */
    headingDeg: number;
}

/** `positionM` is the middle of the blade's underside. */
export interface BootPose extends RigidPose {
    /** Positive to the skater's right. */
    rollDeg: number;
    /** Positive toe down. */
    pitchDeg: number;
    contact: Contact;
    /** Horizontal velocity along the blade (negative is backward) and across it. */
    glideMps: number;
    skidMps: number;
    /** Peak shock of a touch-down in this frame, otherwise 0. */
    impactG: number;
}

export interface SkaterPose extends Record<Foot, BootPose> {
    timeS: number;
    phase: Phase;
    /** `positionM` is midway between the hip joints. */
    pelvis: RigidPose;
}

/** World position of a point that is given in the axes of `pose`, for a skater of `sizeScale`. */
export function transformPoint(pose: RigidPose, pointM: Vector3, sizeScale: number): Vector3 {
    const worldM: Vector3 = [0, 0, 0];
    vec3.transformQuat(worldM, pointM, pose.orientation);
    vec3.scaleAndAdd(worldM, pose.positionM, worldM, sizeScale);
    return worldM;
}
