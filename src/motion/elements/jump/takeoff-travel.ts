import type { BootSignals, MotionSignals } from '../../signals/motion-signals';
import { readValues } from '../../signals/statistics';
import { GRAVITY_MPS2, RADIANS_PER_DEGREE } from '../../units';

/** The take-off edge, in ms before the take-off. After it the blade pivots on its toe. */
const EDGE_START_MS = 600;
const EDGE_END_MS = 120;
/** Samples of a faster rotation count less, because the blade then starts to skid. */
const SKID_RATE_RADPS = 2;
/** Pulls the estimate towards 0 on a straight glide, where the direction cannot be observed. */
const STRAIGHT_SQUARED_RATE = 0.3;
/** Any speed above this says the same about the direction. */
const DECISIVE_SPEED_MPS = 1.2;

/**
 * From -1 for a boot that travels backward to 1 for one that travels forward. A blade on a curve
 * accelerates sideways by speed times yaw rate, so least squares give its signed speed.
 */
export function getBootTravel(boot: BootSignals, takeoffMs: number): number {
    const startMs = takeoffMs - EDGE_START_MS;
    const endMs = takeoffMs - EDGE_END_MS;
    const ratesDps = readValues(boot.yawRateDps, startMs, endMs);
    const accelsG = readValues(boot.leftwardAccelG, startMs, endMs);
    let productSum = 0;
    let squaredRateSum = STRAIGHT_SQUARED_RATE;
    for (let index = 0; index < ratesDps.length; index++) {
        const rateRadps = ratesDps[index] * RADIANS_PER_DEGREE;
        const weightedRate = rateRadps / (1 + (rateRadps / SKID_RATE_RADPS) ** 2);
        productSum += weightedRate * accelsG[index] * GRAVITY_MPS2;
        squaredRateSum += weightedRate * rateRadps;
    }
    return Math.tanh(productSum / squaredRateSum / DECISIVE_SPEED_MPS);
}

/** A free leg swings forward in most jumps, so the skater goes forward only if both boots do. */
export function getTakeoffTravel(signals: MotionSignals, takeoffMs: number): number {
    return Math.min(...signals.boots.map((boot) => getBootTravel(boot, takeoffMs)));
}
