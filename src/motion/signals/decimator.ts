import {
    getRollDeg,
    type InertialSample,
    type Quaternion,
} from '../orientation/orientation-filter';
import { DEGREES_PER_RADIAN } from '../units';
import type { BootBuffers } from './motion-signals';
import { SAMPLES_PER_STEP, SLOW_STEP_MS } from './signal';

interface Decimator {
    addSample(sample: InertialSample): void;
    /** Writes the samples added since the last call as the slow sample for `timeMs`. */
    writeStep(timeMs: number, orientation: Quaternion, orientationAgeMs: number): void;
    /** Drops the samples of an unfinished step. */
    discardSamples(): void;
    /** Keeps the heading continuous when the orientation filter restarts. */
    restartHeading(): void;
}

/** Derives one boot's slow signals from its grid samples and its orientation. */
export function createDecimator(buffers: BootBuffers): Decimator {
    const indexMask = buffers.rollDeg.length - 1;
    let accelXSum = 0;
    let accelYSum = 0;
    let accelZSum = 0;
    let gyroXSum = 0;
    let gyroYSum = 0;
    let gyroZSum = 0;
    let vibrationSum = 0;
    let previousAccelZG = 1;
    let peakSquaredAccel = 0;
    let headingDeg = 0;
    let previousTwistDeg: number | null = null;

    function addSample({
        accelXG,
        accelYG,
        accelZG,
        gyroXDps,
        gyroYDps,
        gyroZDps,
    }: InertialSample) {
        accelXSum += accelXG;
        accelYSum += accelYG;
        accelZSum += accelZG;
        gyroXSum += gyroXDps;
        gyroYSum += gyroYDps;
        gyroZSum += gyroZDps;
        const change = accelZG - previousAccelZG;
        vibrationSum += change < 0 ? -change : change;
        previousAccelZG = accelZG;
        const squaredAccel = accelXG * accelXG + accelYG * accelYG + accelZG * accelZG;
        if (squaredAccel > peakSquaredAccel) peakSquaredAccel = squaredAccel;
    }

    function discardSamples(): void {
        accelXSum = accelYSum = accelZSum = vibrationSum = peakSquaredAccel = 0;
        gyroXSum = gyroYSum = gyroZSum = 0;
    }

    /** The heading is the twist about the vertical, which stays defined with the toe down. */
    function advanceHeading({ w, z }: Quaternion, expectedChangeDeg: number): void {
        const twistDeg = 2 * Math.atan2(z, w) * DEGREES_PER_RADIAN;
        const changeDeg =
            previousTwistDeg === null ? expectedChangeDeg : twistDeg - previousTwistDeg;
        headingDeg += changeDeg - 360 * Math.round(changeDeg / 360);
        previousTwistDeg = twistDeg;
    }

    function writeForces(index: number, upX: number, upY: number, upZ: number): void {
        const forceX = accelXSum / SAMPLES_PER_STEP;
        const forceY = accelYSum / SAMPLES_PER_STEP;
        const forceZ = accelZSum / SAMPLES_PER_STEP;
        const verticalG = forceX * upX + forceY * upY + forceZ * upZ;
        // The shortest rotation from the up axis to z levels the force and keeps the heading.
        const leveling = (verticalG + forceZ) / (1 + upZ + Number.EPSILON);
        buffers.forceXG[index] = forceX;
        buffers.forceYG[index] = forceY;
        buffers.forceZG[index] = forceZ;
        buffers.forwardAccelG[index] = forceX - upX * leveling;
        buffers.leftwardAccelG[index] = forceY - upY * leveling;
        buffers.upwardAccelG[index] = verticalG - 1;
        buffers.vibrationG[index] = vibrationSum / SAMPLES_PER_STEP;
        buffers.impactG[index] = Math.sqrt(peakSquaredAccel);
    }

    function writeStep(timeMs: number, orientation: Quaternion, orientationAgeMs: number): void {
        const index = (timeMs / SLOW_STEP_MS) & indexMask;
        const { w, x, y, z } = orientation;
        const upX = 2 * (x * z - w * y);
        const upY = 2 * (y * z + w * x);
        const upZ = 1 - 2 * (x * x + y * y);
        const rateX = gyroXSum / SAMPLES_PER_STEP;
        const rateY = gyroYSum / SAMPLES_PER_STEP;
        const rateZ = gyroZSum / SAMPLES_PER_STEP;
        const yawRateDps = rateX * upX + rateY * upY + rateZ * upZ;
        advanceHeading(orientation, (yawRateDps * SLOW_STEP_MS) / 1000);
        buffers.headingDeg[index] = headingDeg + (yawRateDps * orientationAgeMs) / 1000;
        buffers.rollDeg[index] = getRollDeg(orientation);
        buffers.pitchDeg[index] = Math.atan2(-upX, upZ) * DEGREES_PER_RADIAN;
        buffers.yawRateDps[index] = yawRateDps;
        buffers.rollRateDps[index] = rateX;
        buffers.pitchRateDps[index] = rateY;
        buffers.rotationDps[index] = Math.sqrt(rateX * rateX + rateY * rateY + rateZ * rateZ);
        writeForces(index, upX, upY, upZ);
        discardSamples();
    }

    function restartHeading(): void {
        previousTwistDeg = null;
    }

    return { addSample, writeStep, discardSamples, restartHeading };
}
