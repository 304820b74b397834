import type { Calibration, Vector3 } from '../types';
import {
    addScaled,
    getCrossProduct,
    getDotProduct,
    getLength,
    normalizeVector,
    scaleVector,
} from './vectors';

/** The boot's toe, left and up axes in sensor axes: the rows of the sensor-to-boot rotation. */
export type BootAxes = [toe: Vector3, left: Vector3, up: Vector3];

export const NO_CALIBRATION: Calibration = {
    upAxis: [0, 0, 1],
    toeAxis: null,
    gyroBiasDps: [0, 0, 0],
};

/** Below this length the toe axis is within 6° of vertical, and its projection is mostly noise. */
const MIN_PROJECTION_LENGTH = 0.1;

/** Without a toe lift, the sensor's x axis is taken to point to the toe. */
export function getBootAxes({ upAxis, toeAxis }: Calibration): BootAxes {
    const toeDirection = toeAxis ?? [1, 0, 0];
    const projection = addScaled(toeDirection, upAxis, -getDotProduct(toeDirection, upAxis));
    const isDefined = getLength(projection) >= MIN_PROJECTION_LENGTH;
    const [x, y, z] = upAxis;
    const perpendicular: Vector3 = Math.abs(y) < 0.9 ? [z, 0, -x] : [y, -x, 0];
    const toe = normalizeVector(isDefined ? projection : perpendicular);
    return [toe, getCrossProduct(upAxis, toe), upAxis];
}

export function rotateToBoot([toe, left, up]: BootAxes, vector: Vector3): Vector3 {
    return [getDotProduct(toe, vector), getDotProduct(left, vector), getDotProduct(up, vector)];
}

export function rotateToSensor([toe, left, up]: BootAxes, [x, y, z]: Vector3): Vector3 {
    return addScaled(addScaled(scaleVector(toe, x), left, y), up, z);
}
