import { MathUtils, Vector3 } from 'three';

import { FEET, getOtherFoot } from '@/catalog/terms';

import { BODY_DIMENSIONS, type SkaterPose } from '../../simulator/model/pose';
import { smoothRows } from '../smooth-series';
import { getAnkle, getBladeHeight, getRelativeLift } from './boot-geometry';
import {
    ANKLE_OFFSET,
    attachBone,
    composeRotations,
    getAxis,
    getHipOffset,
    toTransform,
    type Transform,
    transformPoint,
} from './skeleton';

const STANDING_HIP_HEIGHT = BODY_DIMENSIONS.legLengthM + ANKLE_OFFSET.z;
/** The trunk leans forward to balance bent knees, and a leg that reaches back. */
const LEAN_DEG_PER_M_OF_CROUCH = 85;
const LEAN_DEG_PER_M_OF_REACH = 22;
/** The hips sit back as the trunk leans, which keeps the center of mass over the blade. */
const SETBACK_M_PER_DEG = 0.002;
/** A crouch deeper than this hides the legs under the skirt, so the figure takes half the rest. */
const DEEP_CROUCH_M = 0.11;
/** The hips follow a lone skating blade once it is this far from under them. */
const MAX_BLADE_OFFSET_M = 0.12;
/** The skater is on one foot once the other blade is this high. */
const SINGLE_SUPPORT_LIFT_RANGE_M = [0.01, 0.04] as const;
const SHIFT_SMOOTHING_FRAME_COUNT = 3;
const REACH_SOFTNESS_M = 0.01;

/** How far the hips are below standing height, and how far the rear foot is behind them. */
function measureStance(pose: SkaterPose) {
    const pelvis = toTransform(pose.pelvis);
    const toFeet = FEET.map((side) => new Vector3(...pose[side].positionM).sub(pelvis.position));
    const getExtent = (axis: 'x' | 'z') =>
        Math.max(0, ...toFeet.map((toFoot) => -toFoot.dot(getAxis(pelvis, axis))));
    return { crouchM: Math.max(STANDING_HIP_HEIGHT - getExtent('z'), 0), reachM: getExtent('x') };
}

/** The simulator's hip height is measured from the blade, but a pointed toe raises the ankle. */
function getAnkleRise(pose: SkaterPose): number {
    const ankleHeight = Math.min(...FEET.map((side) => getAnkle(pose[side]).z));
    const bladeHeight = Math.min(...FEET.map((side) => getBladeHeight(pose[side])));
    return Math.max(ankleHeight - bladeHeight - ANKLE_OFFSET.z, 0);
}

/** The simulator lets a blade that bites in a turn fall behind the body; this follows it. */
function getSupportShift(pose: SkaterPose): Vector3 {
    const pelvis = toTransform(pose.pelvis);
    const up = getAxis(pelvis, 'z');
    const base = pelvis.position.clone().addScaledVector(up, -pelvis.position.z / up.z);
    return FEET.filter((side) => pose[side].contact !== 'air').reduce((shift, side) => {
        const offset = new Vector3(...pose[side].positionM).setZ(0).sub(base);
        const freeLift = getRelativeLift(pose, getOtherFoot(side));
        const share = MathUtils.smoothstep(freeLift, ...SINGLE_SUPPORT_LIFT_RANGE_M);
        const excessM = Math.max(offset.length() - MAX_BLADE_OFFSET_M, 0);
        return shift.add(offset.setLength(share * excessM));
    }, new Vector3());
}

/** How far `pelvis` must come down for both legs to reach their boots. */
function getReachDrop(pose: SkaterPose, pelvis: Transform): number {
    // A smooth maximum (log-sum-exp) of 0 and each shortfall, so that a knee never snaps straight.
    const sum = FEET.reduce((total, side) => {
        const { x, y, z } = transformPoint(pelvis, getHipOffset(side)).sub(getAnkle(pose[side]));
        const shortfallM = z - Math.sqrt(BODY_DIMENSIONS.legLengthM ** 2 - x * x - y * y);
        return total + Math.exp(shortfallM / REACH_SOFTNESS_M);
    }, 1);
    return REACH_SOFTNESS_M * Math.log(sum);
}

/** The simulator's pelvis in each frame, tipped and shifted to balance a whole body. */
export function placePelvises(poses: SkaterPose[]): Transform[] {
    const shifts = smoothRows(
        poses.map((pose) => getSupportShift(pose).toArray()),
        SHIFT_SMOOTHING_FRAME_COUNT,
    );
    return poses.map((pose, index) => {
        const { crouchM, reachM } = measureStance(pose);
        const reliefM = Math.max(crouchM - DEEP_CROUCH_M, 0) / 2;
        const leanDeg =
            LEAN_DEG_PER_M_OF_CROUCH * (crouchM - reliefM) + LEAN_DEG_PER_M_OF_REACH * reachM;
        const pelvis = attachBone(
            toTransform(pose.pelvis),
            new Vector3(-SETBACK_M_PER_DEG * leanDeg, 0, getAnkleRise(pose) + reliefM),
            composeRotations(['y', leanDeg]),
        );
        pelvis.position.add(new Vector3().fromArray(shifts[index]));
        pelvis.position.z -= getReachDrop(pose, pelvis);
        return pelvis;
    });
}
