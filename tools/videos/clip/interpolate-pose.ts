import { quat, vec3 } from 'gl-matrix';

import type { RigidPose, SkaterPose } from '../../simulator/model/pose';

function interpolateRigid<Pose extends RigidPose>(from: Pose, to: Pose, fraction: number): Pose {
    const pose = { ...from, positionM: [0, 0, 0], orientation: [0, 0, 0, 1] };
    vec3.lerp(pose.positionM, from.positionM, to.positionM, fraction);
    quat.slerp(pose.orientation, from.orientation, to.orientation, fraction);
    return pose;
}

/** The pose at a fractional `index`. Only time, positions and orientations are interpolated. */
export function interpolatePose(poses: SkaterPose[], index: number): SkaterPose {
    const [from, to] = [poses[Math.floor(index)], poses[Math.ceil(index)]];
    const fraction = index % 1;
    return {
        phase: from.phase,
        timeS: from.timeS + fraction * (to.timeS - from.timeS),
        pelvis: interpolateRigid(from.pelvis, to.pelvis, fraction),
        left: interpolateRigid(from.left, to.left, fraction),
        right: interpolateRigid(from.right, to.right, fraction),
    };
}
