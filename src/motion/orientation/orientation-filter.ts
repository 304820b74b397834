import type { Vector3 } from '../types';
import { DEGREES_PER_RADIAN, GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../units';
import {
    BIAS_X,
    BIAS_Y,
    BIAS_Z,
    createErrorFilter,
    TILT_X,
    TILT_Y,
    VELOCITY_X,
    VELOCITY_Y,
    type HorizontalRotation,
    type Uncertainty,
} from './error-filter';

/** The errors grow slowly, so correcting three times a second is enough. */
const CORRECTION_INTERVAL_MS = 300;
/** Speed across the blade that mounting twist and body sway leave on a clean edge. */
const ACROSS_SPEED_MPS = 0.25;
/** At this angular rate the boot is as likely to be turning or off the ice as on an edge. */
const FREE_FOOT_RATE_RADPS = 100 * RADIANS_PER_DEGREE;
/** Along the blade any speed is plausible up to this, and only the excess is an error. */
const MAX_ALONG_SPEED_MPS = 7;
const EXCESS_SPEED_MPS = 2;
/** Random walk of the tilt per √s: gyroscope noise, and a share of the rate for scale errors. */
const GYRO_NOISE_RAD = 0.03 * RADIANS_PER_DEGREE;
const GYRO_SCALE_ERROR = 0.0025;

const MPS_PER_G_MS = GRAVITY_MPS2 / 1000;
const HALF_RADIANS_PER_DEGREE_MS = RADIANS_PER_DEGREE / 2000;

/** One reading in the axes whose orientation is tracked. Callers reuse one object. */
export interface InertialSample {
    accelXG: number;
    accelYG: number;
    accelZG: number;
    gyroXDps: number;
    gyroYDps: number;
    gyroZDps: number;
}

/** Rotation from the tracked axes to the world, whose z axis points up. */
export interface Quaternion {
    w: number;
    x: number;
    y: number;
    z: number;
}

interface OrientationFilter {
    update(sample: InertialSample, stepMs: number): void;
    /** Returns one reused object, valid until the next call. */
    getQuaternion(): Quaternion;
}

/** The angle of the y axis above the horizontal: positive when leaning to the right. */
export function getRollDeg({ w, x, y, z }: Quaternion): number {
    const sine = 2 * (y * z + w * x);
    return Math.asin(sine > 1 ? 1 : sine < -1 ? -1 : sine) * DEGREES_PER_RADIAN;
}

/** The direction against gravity in the tracked axes: the third row of the rotation matrix. */
export function getUpAxis({ w, x, y, z }: Quaternion): Vector3 {
    return [2 * (x * z - w * y), 2 * (y * z + w * x), 1 - 2 * (x * x + y * y)];
}

/** Starts from `upAxis`, the direction against gravity in the tracked axes. */
export function createOrientationFilter(
    upAxis: Vector3,
    uncertainty: Uncertainty,
): OrientationFilter {
    const errorFilter = createErrorFilter(uncertainty);
    const rotation: HorizontalRotation = { xx: 1, xy: 0, xz: 0, yx: 0, yy: 1, yz: 0 };
    const quaternion: Quaternion = { w: 1, x: 0, y: 0, z: 0 };
    // The shortest rotation from `upAxis` to the world's z axis; EPSILON defines it upside down.
    let w = 1 + upAxis[2];
    let x = upAxis[1] + Number.EPSILON;
    let y = -upAxis[0];
    let z = 0;
    let biasXDps = 0;
    let biasYDps = 0;
    let biasZDps = 0;
    /** Integrated horizontal acceleration, in g·ms. */
    let velocityX = 0;
    let velocityY = 0;
    let sinceCorrectionMs = 0;
    let updateCount = 0;
    let halfAngleSquaredSum = 0;

    function normalize(): void {
        const scale = 1 / Math.sqrt(w * w + x * x + y * y + z * z);
        w *= scale;
        x *= scale;
        y *= scale;
        z *= scale;
    }

    function subtractErrors(errors: Float64Array): void {
        velocityX -= errors[VELOCITY_X] / MPS_PER_G_MS;
        velocityY -= errors[VELOCITY_Y] / MPS_PER_G_MS;
        biasXDps += errors[BIAS_X] / RADIANS_PER_DEGREE;
        biasYDps += errors[BIAS_Y] / RADIANS_PER_DEGREE;
        biasZDps += errors[BIAS_Z] / RADIANS_PER_DEGREE;
        const halfX = -errors[TILT_X] / 2;
        const halfY = -errors[TILT_Y] / 2;
        const nextW = w - halfX * x - halfY * y;
        const nextX = x + halfX * w + halfY * z;
        const nextY = y + halfY * w - halfX * z;
        z += halfX * y - halfY * x;
        w = nextW;
        x = nextX;
        y = nextY;
        normalize();
    }

    function writeRotationRows(): void {
        rotation.xx = 1 - 2 * (y * y + z * z);
        rotation.xy = 2 * (x * y - w * z);
        rotation.xz = 2 * (x * z + w * y);
        rotation.yx = 2 * (x * y + w * z);
        rotation.yy = 1 - 2 * (x * x + z * z);
        rotation.yz = 2 * (y * z - w * x);
    }

    function observeVelocity(meanSquaredRate: number): void {
        const acrossRad = Math.atan2(rotation.yy, rotation.xy);
        const acrossX = Math.cos(acrossRad);
        const acrossY = Math.sin(acrossRad);
        const acrossMps = (acrossX * velocityX + acrossY * velocityY) * MPS_PER_G_MS;
        const alongMps = (acrossY * velocityX - acrossX * velocityY) * MPS_PER_G_MS;
        const looseness = 1 + meanSquaredRate / FREE_FOOT_RATE_RADPS ** 2;
        errorFilter.observe(acrossX, acrossY, acrossMps, looseness * ACROSS_SPEED_MPS ** 2);
        if (Math.abs(alongMps) <= MAX_ALONG_SPEED_MPS) return;
        const excessMps = alongMps - Math.sign(alongMps) * MAX_ALONG_SPEED_MPS;
        errorFilter.observe(acrossY, -acrossX, excessMps, EXCESS_SPEED_MPS ** 2);
    }

    function correctErrors(): void {
        const stepS = sinceCorrectionMs / 1000;
        const meanSquaredRate = (4 * halfAngleSquaredSum * updateCount) / stepS ** 2;
        const tiltNoise = GYRO_NOISE_RAD ** 2 + GYRO_SCALE_ERROR ** 2 * meanSquaredRate;
        normalize();
        writeRotationRows();
        errorFilter.predict(stepS, rotation, tiltNoise * stepS);
        observeVelocity(meanSquaredRate);
        subtractErrors(errorFilter.errors);
        sinceCorrectionMs = 0;
        updateCount = 0;
        halfAngleSquaredSum = 0;
    }

    function update(sample: InertialSample, stepMs: number): void {
        // q ← q ⊗ (cos θ/2, sin θ/2 · axis), with both functions expanded to third order.
        const halfStep = stepMs * HALF_RADIANS_PER_DEGREE_MS;
        const halfX = (sample.gyroXDps - biasXDps) * halfStep;
        const halfY = (sample.gyroYDps - biasYDps) * halfStep;
        const halfZ = (sample.gyroZDps - biasZDps) * halfStep;
        const halfAngleSquared = halfX * halfX + halfY * halfY + halfZ * halfZ;
        const sinc = 1 - halfAngleSquared / 6;
        const ratio = 1 - halfAngleSquared / 3;
        const nextW = sinc * (ratio * w - halfX * x - halfY * y - halfZ * z);
        const nextX = sinc * (ratio * x + halfX * w + halfZ * y - halfY * z);
        const nextY = sinc * (ratio * y + halfY * w + halfX * z - halfZ * x);
        z = sinc * (ratio * z + halfZ * w + halfY * x - halfX * y);
        w = nextW;
        x = nextX;
        y = nextY;

        // The acceleration in the world is a + 2w (v × a) + 2 v × (v × a), with v = (x, y, z).
        const { accelXG, accelYG, accelZG } = sample;
        const crossX = y * accelZG - z * accelYG;
        const crossY = z * accelXG - x * accelZG;
        const crossZ = x * accelYG - y * accelXG;
        velocityX += (accelXG + 2 * (w * crossX + y * crossZ - z * crossY)) * stepMs;
        velocityY += (accelYG + 2 * (w * crossY + z * crossX - x * crossZ)) * stepMs;

        halfAngleSquaredSum += halfAngleSquared;
        updateCount++;
        sinceCorrectionMs += stepMs;
        if (sinceCorrectionMs >= CORRECTION_INTERVAL_MS) correctErrors();
    }

    function getQuaternion(): Quaternion {
        quaternion.w = w;
        quaternion.x = x;
        quaternion.y = y;
        quaternion.z = z;
        return quaternion;
    }

    normalize();
    return { update, getQuaternion };
}
