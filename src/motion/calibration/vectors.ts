import type { SensorFrame, Vector3 } from '../types';
import { DEGREES_PER_RADIAN } from '../units';

export function getDotProduct(a: Vector3, b: Vector3): number {
    return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
    return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getLength(vector: Vector3): number {
    return Math.sqrt(getDotProduct(vector, vector));
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
    return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `a + factor * b`. */
export function addScaled(a: Vector3, b: Vector3, factor: number): Vector3 {
    return [a[0] + factor * b[0], a[1] + factor * b[1], a[2] + factor * b[2]];
}

export function normalizeVector(vector: Vector3): Vector3 {
    return scaleVector(vector, 1 / getLength(vector));
}

export function getAngleDeg(a: Vector3, b: Vector3): number {
    return Math.atan2(getLength(getCrossProduct(a, b)), getDotProduct(a, b)) * DEGREES_PER_RADIAN;
}

export function getAccelMg(frame: SensorFrame): Vector3 {
    return [frame.accelXMg, frame.accelYMg, frame.accelZMg];
}

export function getGyroDps(frame: SensorFrame): Vector3 {
    return [frame.gyroXDps, frame.gyroYDps, frame.gyroZDps];
}
