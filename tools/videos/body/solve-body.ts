import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

import type { Foot } from '@/catalog/terms';

import { BODY_DIMENSIONS, type SkaterPose } from '../../simulator/model/pose';
import { filterExtremes, smoothSeries } from '../smooth-series';
import { getAnkle, getRelativeLift } from './boot-geometry';
import { placePelvises } from './place-pelvis';
import {
    ANKLE_OFFSET,
    type BodyPose,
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

/** A knee points mostly along its boot, and by this share along the pelvis. */
const KNEE_PELVIS_SHARE = 0.25;
/** A free leg straightens as its blade rises and as it moves away from under the hip. */
const STRETCH_LIFT_RANGE_M = [0.005, 0.085] as const;
const STRETCH_SPREAD_RANGE_M = [0.1, 0.36] as const;
const STRETCH_EASING_FRAME_COUNT = 7;
const STRETCHED_LEG_LENGTH = 0.995 * BODY_DIMENSIONS.legLengthM;

/** The horizontal offset of a raised boot that would straighten its leg. */
function getStretch(pose: SkaterPose, pelvis: Transform, side: Foot): Vector3 {
    const leg = getAnkle(pose[side]).sub(transformPoint(pelvis, getHipOffset(side)));
    const spread = leg.clone().projectOnPlane(getAxis(toTransform(pose.pelvis), 'z'));
    const share =
        MathUtils.smoothstep(getRelativeLift(pose, side), ...STRETCH_LIFT_RANGE_M) *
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
    const pelvises = placePelvises(poses);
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
