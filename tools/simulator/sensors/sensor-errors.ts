import type { Vector3 } from '@/motion/types';

import { clamp } from '../model/physics';
import type { BootPose } from '../model/pose';
import type { Random, Range } from '../random';
import type { SensorConditions } from './conditions';

const GYRO_RANGE_DPS = 2000;
/** Figures of a consumer MEMS sensor sampled at 100 Hz. */
const ACCEL_NOISE_MG = 3;
const GYRO_NOISE_DPS = 0.12;
const MAX_ACCEL_BIAS_MG = 15;
const MAX_SENSITIVITY_ERROR = 0.005;

/** Vibration RMS per m/s along the blade and across it. These are estimates, not measurements. */
const GLIDE_VIBRATION_MG_PER_MPS = 22;
const SKID_VIBRATION_MG_PER_MPS = 170;
const MAX_VIBRATION_MG = 700;
const GYRO_VIBRATION_DPS_PER_MG = 0.03;
/** Ice and blade quality, and the firmness of the mounting, differ between recordings. */
const ROUGHNESS_RANGE: Range = [0.3, 1.7];

/** A shock rings: each sample is this multiple of the one before, so it adds little velocity. */
const IMPACT_RING_RATIO = -0.55;
const GYRO_IMPACT_DPS_PER_MG = 0.008;
/** The share of a shock that is not along the sensor's z axis. */
const CROSS_AXIS_IMPACT_SHARE = 0.3;

/** Adds vibration, shocks, bias, noise, clipping and quantization to exact readings. */
export class SensorErrors {
    private readonly accelRangeMg: number;
    private readonly roughness: number;
    private readonly accelBiasMg: Vector3;
    private readonly gyroBiasDps: Vector3;
    private readonly gyroGains: Vector3;
    private impactMg = 0;

    constructor(
        private readonly conditions: SensorConditions,
        private readonly random: Random,
        private readonly drawNormal: () => number,
    ) {
        const drawVector = (limit: number, middle = 0): Vector3 => [
            middle + random.between(-limit, limit),
            middle + random.between(-limit, limit),
            middle + random.between(-limit, limit),
        ];
        this.accelRangeMg = 1000 * random.choose(conditions.accelRangesG);
        this.roughness = conditions.vibrationScale * random.between(...ROUGHNESS_RANGE);
        this.accelBiasMg = drawVector(conditions.noiseScale * MAX_ACCEL_BIAS_MG);
        this.gyroBiasDps = drawVector(conditions.maxGyroBiasDps);
        this.gyroGains = drawVector(conditions.noiseScale * MAX_SENSITIVITY_ERROR, 1);
    }

    /** The sampling instant decides how much of a shock's peak the next sample catches. */
    addImpact(impactG: number): void {
        this.impactMg =
            1000 * impactG * this.conditions.impactScale * this.random.between(0.5, 1.4);
    }

    /** Changes both vectors in place. Call it once per sample. */
    distort(accelMg: Vector3, gyroDps: Vector3, boot: BootPose): void {
        const { noiseScale } = this.conditions;
        const vibrationMg = this.getVibrationMg(boot);
        const shockMg = Math.abs(this.impactMg);
        const accelDeviationMg =
            noiseScale * ACCEL_NOISE_MG + vibrationMg + CROSS_AXIS_IMPACT_SHARE * shockMg;
        const gyroDeviationDps =
            noiseScale * GYRO_NOISE_DPS +
            GYRO_VIBRATION_DPS_PER_MG * vibrationMg +
            GYRO_IMPACT_DPS_PER_MG * shockMg;
        accelMg[2] += this.impactMg;
        this.impactMg *= IMPACT_RING_RATIO;
        for (let axis = 0; axis < 3; axis += 1) {
            const accel =
                accelMg[axis] + this.accelBiasMg[axis] + accelDeviationMg * this.drawNormal();
            const gyro =
                gyroDps[axis] * this.gyroGains[axis] +
                this.gyroBiasDps[axis] +
                gyroDeviationDps * this.drawNormal();
            // Adding 0 turns the -0 of a rounded negative value into 0.
            accelMg[axis] = Math.round(clamp(accel, -this.accelRangeMg, this.accelRangeMg)) + 0;
            gyroDps[axis] = Math.round(10 * clamp(gyro, -GYRO_RANGE_DPS, GYRO_RANGE_DPS)) / 10 + 0;
        }
    }

    private getVibrationMg({ contact, glideMps, skidMps }: BootPose): number {
        if (contact === 'air') {
            return 0;
        }
        // A toe pick that travels scrapes the ice as a skidding blade does.
        const scrapeMps = contact === 'toePick' ? Math.hypot(glideMps, skidMps) : Math.abs(skidMps);
        const scrapeMg = contact === 'glide' ? 0 : SKID_VIBRATION_MG_PER_MPS * scrapeMps;
        const glideMg = GLIDE_VIBRATION_MG_PER_MPS * Math.abs(glideMps);
        return this.roughness * Math.min(MAX_VIBRATION_MG, glideMg + scrapeMg);
    }
}
