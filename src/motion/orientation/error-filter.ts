/**
 * Kalman filter for the errors of gyroscope and accelerometer integration.
 *
 * A tilt error leaks gravity into the horizontal acceleration, so the integrated velocity grows
 * without bound. The real velocity is bounded, and across a blade it is close to zero. Observing
 * that, rather than the direction of the force, keeps the tilt right through a long curve.
 */
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../units';

/** State indexes: world velocity error in m/s, world tilt error in rad, gyro bias in rad/s. */
export const VELOCITY_X = 0;
export const VELOCITY_Y = 1;
export const TILT_X = 2;
export const TILT_Y = 3;
export const BIAS_X = 4;
export const BIAS_Y = 5;
export const BIAS_Z = 6;
const STATE_COUNT = 7;

/** Random walk of the integrated velocity from vibration and clipped impacts, per √s. */
const VELOCITY_NOISE_MPS = 0.25;
/** Random walk of the gyroscope bias as the sensor cools on the ice, per √s. */
const BIAS_DRIFT_DPS = 0.002;
/** A skid or a swinging free foot breaks the assumption, so a large innovation counts less. */
const OUTLIER_WEIGHT = 1;

/** A skater's speed is unknown even at rest, which a straight glide cannot be told from. */
const INITIAL_VELOCITY_MPS = 5;

/** Standard deviations of the initial state. */
export interface Uncertainty {
    tiltDeg: number;
    biasDps: number;
}

/** The first two rows of the boot-to-world matrix, named by row and column. */
export type HorizontalRotation = Record<'xx' | 'xy' | 'xz' | 'yx' | 'yy' | 'yz', number>;

interface ErrorFilter {
    /** The estimated errors since the last `predict`, for the caller to subtract. */
    readonly errors: Float64Array;
    predict(stepS: number, rotation: HorizontalRotation, tiltVarianceRad2: number): void;
    /** Observes a velocity error of `integratedMps` along the unit vector (x, y). */
    observe(x: number, y: number, integratedMps: number, varianceM2s2: number): void;
}

export function createErrorFilter(initial: Uncertainty): ErrorFilter {
    const errors = new Float64Array(STATE_COUNT);
    const crossCovariance = new Float64Array(STATE_COUNT);
    const covariance = new Float64Array(STATE_COUNT * STATE_COUNT);

    function addVariance(first: number, last: number, variance: number): void {
        for (let state = first; state <= last; state++) {
            covariance[state * (STATE_COUNT + 1)] += variance;
        }
    }

    /** Multiplies the covariance by the transition matrix: from the left, or from the right. */
    function applyTransition(stepS: number, rotation: HorizontalRotation, isLeft: boolean): void {
        const stride = isLeft ? STATE_COUNT : 1;
        const lineStride = isLeft ? 1 : STATE_COUNT;
        const leakMps = GRAVITY_MPS2 * stepS;
        const { xx, xy, xz, yx, yy, yz } = rotation;
        for (let line = 0; line < STATE_COUNT * lineStride; line += lineStride) {
            const tiltX = line + TILT_X * stride;
            const tiltY = line + TILT_Y * stride;
            const biasX = covariance[line + BIAS_X * stride];
            const biasY = covariance[line + BIAS_Y * stride];
            const biasZ = covariance[line + BIAS_Z * stride];
            covariance[line + VELOCITY_X * stride] += leakMps * covariance[tiltY];
            covariance[line + VELOCITY_Y * stride] -= leakMps * covariance[tiltX];
            covariance[tiltX] += stepS * (xx * biasX + xy * biasY + xz * biasZ);
            covariance[tiltY] += stepS * (yx * biasX + yy * biasY + yz * biasZ);
        }
    }

    function predict(stepS: number, rotation: HorizontalRotation, tiltVarianceRad2: number): void {
        errors.fill(0);
        applyTransition(stepS, rotation, true);
        applyTransition(stepS, rotation, false);
        addVariance(VELOCITY_X, VELOCITY_Y, VELOCITY_NOISE_MPS ** 2 * stepS);
        addVariance(TILT_X, TILT_Y, tiltVarianceRad2);
        addVariance(BIAS_X, BIAS_Z, (BIAS_DRIFT_DPS * RADIANS_PER_DEGREE) ** 2 * stepS);
    }

    function observe(x: number, y: number, integratedMps: number, varianceM2s2: number): void {
        for (let state = 0; state < STATE_COUNT; state++) {
            crossCovariance[state] = x * covariance[state] + y * covariance[STATE_COUNT + state];
        }
        const innovationMps = integratedMps - x * errors[VELOCITY_X] - y * errors[VELOCITY_Y];
        const expectedVariance =
            x * crossCovariance[VELOCITY_X] + y * crossCovariance[VELOCITY_Y] + varianceM2s2;
        const variance = expectedVariance + OUTLIER_WEIGHT * innovationMps * innovationMps;
        for (let row = 0, index = 0; row < STATE_COUNT; row++) {
            const gain = crossCovariance[row] / variance;
            errors[row] += gain * innovationMps;
            for (let column = 0; column < STATE_COUNT; column++, index++) {
                covariance[index] -= gain * crossCovariance[column];
            }
        }
    }

    addVariance(VELOCITY_X, VELOCITY_Y, INITIAL_VELOCITY_MPS ** 2);
    addVariance(TILT_X, TILT_Y, (initial.tiltDeg * RADIANS_PER_DEGREE) ** 2);
    addVariance(BIAS_X, BIAS_Z, (initial.biasDps * RADIANS_PER_DEGREE) ** 2);
    return { errors, predict, observe };
}
