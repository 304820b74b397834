import type { Calibration, SensorFrame, Vector3 } from '../types';
import { createStillnessDetector, type Stillness } from './stillness';
import {
    addScaled,
    getAccelMg,
    getAngleDeg,
    getCrossProduct,
    getDotProduct,
    getGyroDps,
    getLength,
    normalizeVector,
} from './vectors';

/** The boot rests this long before the lift, which gives the up axis and the bias. */
const REST_MS = 500;
/** A stiff boot rocks back on its heel by about 20°. */
const MIN_LIFT_DEG = 12;
/** A slower change is the skater settling, and integrates too much bias. */
const MAX_LIFT_MS = 3000;
/** A lift turns about a horizontal axis; more yaw than this share is a step or a twist. */
const MAX_YAW_SHARE = 0.5;
/** The accelerometer must confirm this share of the tilt that the gyroscope integrated. */
const MIN_CONFIRMED_SHARE = 0.5;

interface ToeLiftDetector {
    pushFrame(frame: SensorFrame): void;
}

/** Reports each toe lift from rest, with the calibration that it gives. Use one per sensor. */
export function createToeLiftDetector(onLift: (calibration: Calibration) => void): ToeLiftDetector {
    const stillnessDetector = createStillnessDetector(REST_MS);
    let rest: Stillness | null = null;
    let restEndMs = 0;
    let previousMs = 0;
    let rotationDeg: Vector3 = [0, 0, 0];

    function followLift({ upAxis, gyroBiasDps }: Stillness, frame: SensorFrame): void {
        const rateDps = addScaled(getGyroDps(frame), gyroBiasDps, -1);
        rotationDeg = addScaled(rotationDeg, rateDps, (frame.timestampMs - previousMs) / 1000);
        // A rising toe turns the boot about its -y axis, and z × -y = x.
        const toeDirection = getCrossProduct(upAxis, rotationDeg);
        const liftDeg = getLength(toeDirection);
        if (liftDeg < MIN_LIFT_DEG) return;
        if (Math.abs(getDotProduct(rotationDeg, upAxis)) > MAX_YAW_SHARE * liftDeg) return;
        if (getAngleDeg(getAccelMg(frame), upAxis) < MIN_CONFIRMED_SHARE * liftDeg) return;
        rest = null;
        onLift({ upAxis, toeAxis: normalizeVector(toeDirection), gyroBiasDps });
    }

    function pushFrame(frame: SensorFrame): void {
        const stillness = stillnessDetector.pushFrame(frame, frame.timestampMs);
        const sinceRestMs = frame.timestampMs - restEndMs;
        if (stillness) {
            rest = stillness;
            restEndMs = frame.timestampMs;
            rotationDeg = [0, 0, 0];
        } else if (rest && sinceRestMs >= 0 && sinceRestMs <= MAX_LIFT_MS) {
            followLift(rest, frame);
        }
        previousMs = frame.timestampMs;
    }

    return { pushFrame };
}
