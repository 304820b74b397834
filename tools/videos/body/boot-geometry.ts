import type { Vector3 } from 'three';

import { type Foot, getOtherFoot } from '@/catalog/terms';

import { BODY_DIMENSIONS, type BootPose, type SkaterPose } from '../../simulator/model/pose';
import { ANKLE_OFFSET, getAxis, toTransform, transformPoint } from './skeleton';

export function getAnkle(boot: BootPose): Vector3 {
    return transformPoint(toTransform(boot), ANKLE_OFFSET);
}

/** The height of the lower end of the blade. */
export function getBladeHeight(boot: BootPose): number {
    const slope = Math.abs(getAxis(toTransform(boot), 'x').z);
    return boot.positionM[2] - BODY_DIMENSIONS.bladeHalfLengthM * slope;
}

/** The height of the blade of `side` above the other blade, so that a jump adds nothing to it. */
export function getRelativeLift(pose: SkaterPose, side: Foot): number {
    return getBladeHeight(pose[side]) - Math.max(getBladeHeight(pose[getOtherFoot(side)]), 0);
}
