import { quat, vec3 } from 'gl-matrix';

import { FEET, type Foot } from '@/catalog/terms';
import type { Vector3 } from '@/motion/types';

import { type BodyFrame, rotateVector } from './body-motion';
import { getAngleDeg } from './physics';
import {
    BODY_DIMENSIONS,
    type BootPose,
    FOOT_SIDES,
    type Quaternion,
    type RigidPose,
    transformPoint,
} from './pose';
import type { ChannelValues } from './timeline';

/** The pelvis approaches the limit of a leg's reach smoothly, over about this distance. */
const REACH_SOFTNESS_M = 0.012;
/** Keeps the pelvis off the ice when a choreography puts a foot out of reach. */
const MIN_VERTICAL_REACH_M = 0.05;

/** Vector from the ankle joint to the hip joint. */
export function getLegM(pelvis: RigidPose, boot: BootPose, foot: Foot, sizeScale: number): Vector3 {
    const hipOffsetM = FOOT_SIDES[foot] * BODY_DIMENSIONS.hipHalfWidthM;
    const legM = transformPoint(pelvis, [0, hipOffsetM, 0], sizeScale);
    vec3.subtract(legM, legM, transformPoint(boot, BODY_DIMENSIONS.ankleM, sizeScale));
    return legM;
}

/** Places the pelvis on the lean axis, and lowers it until both legs reach their boots. */
export function placePelvis(
    frame: BodyFrame,
    { body, totals }: ChannelValues,
    boots: Record<Foot, BootPose>,
    sizeScale: number,
): RigidPose {
    const { pathM, leanSlope, headingDeg } = frame;
    const heightM = (sizeScale * body.hipHeightM) / Math.hypot(1, leanSlope.x, leanSlope.y);
    const swayM = rotateVector(0, sizeScale * body.swayM, headingDeg);
    const bodySlope = rotateVector(leanSlope.x, leanSlope.y, -headingDeg);
    const orientation: Quaternion = [0, 0, 0, 1];
    quat.fromEuler(orientation, -getAngleDeg(bodySlope.y), getAngleDeg(bodySlope.x), headingDeg);
    const positionM: Vector3 = [
        pathM.x + swayM.x + heightM * leanSlope.x,
        pathM.y + swayM.y + heightM * leanSlope.y,
        heightM + totals.flightHeightM,
    ];
    const pelvis = { positionM, orientation, headingDeg };

    // Smooth maximum (log-sum-exp) of 0 and the height by which each leg falls short.
    let exponentialSum = 1;
    for (const foot of FEET) {
        const [x, y, z] = getLegM(pelvis, boots[foot], foot, sizeScale);
        const squaredReachM2 = (sizeScale * BODY_DIMENSIONS.legLengthM) ** 2 - x * x - y * y;
        const reachM = Math.sqrt(Math.max(squaredReachM2, MIN_VERTICAL_REACH_M ** 2));
        exponentialSum += Math.exp((z - reachM) / REACH_SOFTNESS_M);
    }
    positionM[2] -= REACH_SOFTNESS_M * Math.log(exponentialSum);
    return pelvis;
}
