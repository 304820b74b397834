import { quat, vec3 } from 'gl-matrix';

import type { Vector3 } from '@/motion/types';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '@/motion/units';

import { type BootPose, type Quaternion, transformPoint } from '../model/pose';
import type { Random } from '../random';
import type { SensorConditions } from './conditions';

/** The laces over the instep, in boot axes. */
const SENSOR_POSITION_M: Vector3 = [0.03, 0, 0.13];
/** The laces slope towards the toe; the tilt's direction varies by this much around that. */
const TILT_AZIMUTH_SPREAD_DEG = 25;

/** What an error-free sensor reads, in its own axes, and the true roll. */
export interface InertialReading {
    boot: BootPose;
    accelMg: Vector3;
    gyroDps: Vector3;
    bootRollDeg: number;
    sensorRollDeg: number;
}

interface SensorPose {
    boot: BootPose;
    positionM: Vector3;
    orientation: Quaternion;
}

/** Draws the rotation from sensor axes to boot axes. */
export function drawMounting(conditions: SensorConditions, random: Random): Quaternion {
    const azimuthRad = random.between(-1, 1) * TILT_AZIMUTH_SPREAD_DEG * RADIANS_PER_DEGREE;
    const tiltRad = random.between(0, conditions.maxTiltDeg) * RADIANS_PER_DEGREE;
    const twistRad = random.between(-1, 1) * conditions.maxTwistDeg * RADIANS_PER_DEGREE;
    const mounting: Quaternion = [0, 0, 0, 1];
    quat.setAxisAngle(mounting, [Math.sin(azimuthRad), Math.cos(azimuthRad), 0], tiltRad);
    quat.rotateZ(mounting, mounting, twistRad);
    return mounting;
}

/** Arcsine of the world z component of the y axis. */
function getRollDeg([x, y, z, w]: Quaternion): number {
    return Math.asin(2 * (y * z + w * x)) / RADIANS_PER_DEGREE;
}

function invertRotation([x, y, z, w]: Quaternion): Quaternion {
    return [-x, -y, -z, w];
}

/** Rotation vector from `from` to `to`, in the rotating axes, divided by `intervalS`. */
function getRateDps(from: Quaternion, to: Quaternion, intervalS: number): Vector3 {
    const step = invertRotation(from);
    quat.multiply(step, step, to);
    const [x, y, z, w] = step;
    const sine = Math.hypot(x, y, z);
    const scale =
        sine === 0 ? 0 : (2 * Math.atan2(sine, w)) / sine / RADIANS_PER_DEGREE / intervalS;
    return [x * scale, y * scale, z * scale];
}

/** Differentiates the poses of a sensor on a boot, by central differences. */
export class InertialMotion {
    private readonly poses: SensorPose[] = [];

    constructor(
        private readonly mounting: Quaternion,
        private readonly sizeScale: number,
        private readonly stepS: number,
    ) {}

    /** Returns the reading at the previous pose, or null until three poses are known. */
    pushPose(boot: BootPose): InertialReading | null {
        const orientation: Quaternion = [0, 0, 0, 1];
        quat.multiply(orientation, boot.orientation, this.mounting);
        const positionM = transformPoint(boot, SENSOR_POSITION_M, this.sizeScale);
        this.poses.push({ boot, positionM, orientation });
        if (this.poses.length < 3) {
            return null;
        }
        const [previous, current, next] = this.poses;
        this.poses.shift();
        return {
            boot: current.boot,
            accelMg: this.getSpecificForceMg(previous, current, next),
            gyroDps: getRateDps(previous.orientation, next.orientation, 2 * this.stepS),
            bootRollDeg: getRollDeg(current.boot.orientation),
            sensorRollDeg: getRollDeg(current.orientation),
        };
    }

    private getSpecificForceMg(
        previous: SensorPose,
        current: SensorPose,
        next: SensorPose,
    ): Vector3 {
        const mgPerM = 1000 / GRAVITY_MPS2 / this.stepS ** 2;
        const forceMg: Vector3 = [0, 0, 1000];
        for (let axis = 0; axis < 3; axis += 1) {
            const curvatureM =
                next.positionM[axis] - 2 * current.positionM[axis] + previous.positionM[axis];
            forceMg[axis] += curvatureM * mgPerM;
        }
        vec3.transformQuat(forceMg, forceMg, invertRotation(current.orientation));
        return forceMg;
    }
}
