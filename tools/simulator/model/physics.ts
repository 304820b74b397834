import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '@/motion/units';

/** Angle in degrees whose tangent is `slope`. */
export function getAngleDeg(slope: number): number {
    return Math.atan(slope) / RADIANS_PER_DEGREE;
}

export function getSlope(angleDeg: number): number {
    return Math.tan(angleDeg * RADIANS_PER_DEGREE);
}

/** Turn rate of a balanced curve: tan(lean) = speed * rate / g. */
export function getCurveDps(leanDeg: number, speedMps: number): number {
    return (GRAVITY_MPS2 * getSlope(leanDeg)) / speedMps / RADIANS_PER_DEGREE;
}

export function clamp(value: number, minimum: number, maximum: number): number {
    return Math.min(maximum, Math.max(minimum, value));
}

/** C2 step from 0 at `value` <= 0 to 1 at `value` >= `width`. */
export function getSmoothStep(value: number, width: number): number {
    const progress = clamp(value / width, 0, 1);
    return progress ** 3 * (10 + progress * (6 * progress - 15));
}

/** The equivalent angle from -180 to 180. */
export function wrapDegrees(angleDeg: number): number {
    return angleDeg - 360 * Math.round(angleDeg / 360);
}
