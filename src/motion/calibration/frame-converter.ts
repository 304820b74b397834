import type { InertialSample } from '../orientation/orientation-filter';
import { createInertialSample } from '../signals/resampler';
import type { SensorFrame, Vector3 } from '../types';
import type { BootAxes } from './mounting';

/** Returns one reused sample, valid until the next call. */
type FrameConverter = (frame: SensorFrame) => InertialSample;

/** Removes the gyroscope bias from frames and rotates them to `axes`. */
export function createFrameConverter(axes: BootAxes, gyroBiasDps: Vector3): FrameConverter {
    const [[toeX, toeY, toeZ], [leftX, leftY, leftZ], [upX, upY, upZ]] = axes;
    const [biasXDps, biasYDps, biasZDps] = gyroBiasDps;
    const sample = createInertialSample();

    return function convertFrame(frame) {
        const { accelXMg, accelYMg, accelZMg } = frame;
        sample.accelXG = (toeX * accelXMg + toeY * accelYMg + toeZ * accelZMg) / 1000;
        sample.accelYG = (leftX * accelXMg + leftY * accelYMg + leftZ * accelZMg) / 1000;
        sample.accelZG = (upX * accelXMg + upY * accelYMg + upZ * accelZMg) / 1000;
        const rateX = frame.gyroXDps - biasXDps;
        const rateY = frame.gyroYDps - biasYDps;
        const rateZ = frame.gyroZDps - biasZDps;
        sample.gyroXDps = toeX * rateX + toeY * rateY + toeZ * rateZ;
        sample.gyroYDps = leftX * rateX + leftY * rateY + leftZ * rateZ;
        sample.gyroZDps = upX * rateX + upY * rateY + upZ * rateZ;
        return sample;
    };
}
