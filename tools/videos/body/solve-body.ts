import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

import { FEET, type Foot, getOtherFoot } from '@/catalog/terms';

import { BODY_DIMENSIONS, type SkaterPose } from '../../simulator/model/pose';
import { filterExtremes, smoothSeries } from '../smooth-series';
import {
    ANKLE_OFFSET,
    attachBone,
    type BodyPose,
    composeRotations,
    getAxis,
    getHipOffset,
    type Leg,
    SHIN_LENGTH,
    THIGH_LENGTH,
    toTransform,
    type Transform,
    transformPoint,
} from './skeleton';
import { type Posture, solveArm, solveSpine } from './upper-body';

const STANDING_HIP_HEIGHT = BODY_DIMENSIONS.legLengthM + ANKLE_OFFSET.z;
/** The trunk leans forward to balance bent knees, and a leg that reaches back. */
const LEAN_DEG_PER_M_OF_CROUCH = 90;
const LEAN_DEG_PER_M_OF_REACH = 22;
/** The hips sit back as the trunk leans, which keeps the center of mass over the blade. */
const SETBACK_M_PER_DEG = 0.002;
const REACH_SOFTNESS_M = 0.01;
/** A knee points mostly along its boot, and by this share along the pelvis. */
const KNEE_PELVIS_SHARE = 0.25;
/** A free leg straightens as its blade rises and as it moves away from under the hip. */
const STRETCH_LIFT_RANGE_M = [0.005, 0.085] as const;
const STRETCH_SPREAD_RANGE_M = [0.1, 0.36] as const;
const STRETCH_EASING_FRAME_COUNT = 7;
const STRETCHED_LEG_LENGTH = 0.995 * BODY_DIMENSIONS.legLengthM;

function getAnkle(pose: SkaterPose, side: Foot): Vector3 {
    return transformPoint(toTransform(pose[side]), ANKLE_OFFSET);
}

function getBladeHeight(boot: Transform): number {
    return boot.position.z - BODY_DIMENSIONS.bladeHalfLengthM * Math.abs(getAxis(boot, 'x').z);
}

function getLeanDeg(pose: SkaterPose): number {
    const pelvis = toTransform(pose.pelvis);
    const toFeet = FEET.map((side) => new Vector3(...pose[side].positionM).sub(pelvis.position));
    const height = Math.max(...toFeet.map((toFoot) => -toFoot.dot(getAxis(pelvis, 'z'))));
    const reach = Math.max(...toFeet.map((toFoot) => -toFoot.dot(getAxis(pelvis, 'x'))));
    return (
        LEAN_DEG_PER_M_OF_CROUCH * Math.max(STANDING_HIP_HEIGHT - height, 0) +
        LEAN_DEG_PER_M_OF_REACH * Math.max(reach, 0)
    );
}

/** The simulator's hip height is measured from the blade, but a pointed toe raises the ankle. */
function getAnkleRise(pose: SkaterPose): number {
    const ankleHeight = Math.min(...FEET.map((side) => getAnkle(pose, side).z));
    const bladeHeight = Math.min(...FEET.map((side) => getBladeHeight(toTransform(pose[side]))));
    return Math.max(ankleHeight - bladeHeight - ANKLE_OFFSET.z, 0);
}

/** Tips and shifts the simulator's pelvis, then lowers it if a boot has gone out of reach. */
function solvePelvis(pose: SkaterPose): Transform {
    const leanDeg = getLeanDeg(pose);
    const pelvis = attachBone(
        toTransform(pose.pelvis),
        new Vector3(-SETBACK_M_PER_DEG * leanDeg, 0, getAnkleRise(pose)),
        composeRotations(['y', leanDeg]),
    );
    const shortfalls = FEET.map((side) => {
        const { x, y, z } = transformPoint(pelvis, getHipOffset(side)).sub(getAnkle(pose, side));
        return z - Math.sqrt(BODY_DIMENSIONS.legLengthM ** 2 - x * x - y * y);
    });
    // A smooth maximum (log-sum-exp) of 0 and the shortfalls, so that a knee never snaps straight.
    const sum = shortfalls.reduce((total, value) => total + Math.exp(value / REACH_SOFTNESS_M), 1);
    pelvis.position.z -= REACH_SOFTNESS_M * Math.log(sum);
    return pelvis;
}

/** The horizontal offset of a raised boot that would straighten its leg. */
function getStretch(pose: SkaterPose, pelvis: Transform, side: Foot): Vector3 {
    const boot = toTransform(pose[side]);
    const leg = getAnkle(pose, side).sub(transformPoint(pelvis, getHipOffset(side)));
    const spread = leg.clone().projectOnPlane(getAxis(toTransform(pose.pelvis), 'z'));
    const otherBoot = toTransform(pose[getOtherFoot(side)]);
    const lift = getBladeHeight(boot) - Math.max(getBladeHeight(otherBoot), 0);
    const share =
        MathUtils.smoothstep(lift, ...STRETCH_LIFT_RANGE_M) *
        MathUtils.smoothstep(spread.length(), ...STRETCH_SPREAD_RANGE_M);
    // The horizontal distance at which the ankle is STRETCHED_LEG_LENGTH from the hip.
    const direction = spread.setZ(0).normalize();
    const along = leg.dot(direction);
    const slack = Math.max(STRETCHED_LEG_LENGTH ** 2 - leg.lengthSq(), 0);
    return direction.multiplyScalar(share * (Math.sqrt(along ** 2 + slack) - along));
}

/** The boot of `side` in each frame. Its stretch eases in after a lift, and out before a landing. */
function placeBoots(poses: SkaterPose[], pelvises: Transform[], side: Foot): Transform[] {
    const stretches = poses.map((pose, index) => getStretch(pose, pelvises[index], side));
    const lengths = stretches.map((stretch) => stretch.length());
    const easedLengths = smoothSeries(
        filterExtremes(lengths, STRETCH_EASING_FRAME_COUNT, Math.min),
        STRETCH_EASING_FRAME_COUNT / 2,
    );
    return poses.map((pose, index) => {
        const boot = toTransform(pose[side]);
        boot.position.add(stretches[index].clampLength(0, Math.max(easedLengths[index], 0)));
        return boot;
    });
}

function createLimbBone(joint: Vector3, end: Vector3, hingeAxis: Vector3): Transform {
    const z = joint.clone().sub(end).normalize();
    const basis = new Matrix4().makeBasis(hingeAxis.clone().cross(z), hingeAxis, z);
    return { position: joint, rotation: new Quaternion().setFromRotationMatrix(basis) };
}

/** Two-bone inverse kinematics: the law of cosines places the knee between hip and ankle. */
function solveLeg(pelvis: Transform, boot: Transform, side: Foot): Leg {
    const hip = transformPoint(pelvis, getHipOffset(side));
    const ankle = transformPoint(boot, ANKLE_OFFSET);
    const distance = hip.distanceTo(ankle);
    const up = hip.clone().sub(ankle).normalize();
    const hingeAxis = getAxis(boot, 'y')
        .lerp(getAxis(pelvis, 'y'), KNEE_PELVIS_SHARE)
        .projectOnPlane(up)
        .normalize();
    const hipCosine =
        (THIGH_LENGTH ** 2 + distance ** 2 - SHIN_LENGTH ** 2) / (2 * THIGH_LENGTH * distance);
    const knee = up
        .clone()
        .applyAxisAngle(hingeAxis, -Math.acos(MathUtils.clamp(hipCosine, -1, 1)))
        .multiplyScalar(-THIGH_LENGTH)
        .add(hip);
    return {
        thigh: createLimbBone(hip, knee, hingeAxis),
        shin: createLimbBone(knee, ankle, hingeAxis),
        boot,
    };
}

/**
 * Extends the simulator's boots and pelvis to the whole body, from one pose and one posture for
 * each video frame. A boot on the ice stays where the simulator puts it.
 */
export function solveBodies(poses: SkaterPose[], postures: Posture[]): BodyPose[] {
    const pelvises = poses.map(solvePelvis);
    const boots = {
        left: placeBoots(poses, pelvises, 'left'),
        right: placeBoots(poses, pelvises, 'right'),
    };
    return pelvises.map((pelvis, index) => {
        const { chest, head } = solveSpine(pelvis, postures[index]);
        const solveSide = (side: Foot) => ({
            ...solveLeg(pelvis, boots[side][index], side),
            ...solveArm(chest, side, postures[index][side]),
        });
        return { pelvis, chest, head, left: solveSide('left'), right: solveSide('right') };
    });
}
