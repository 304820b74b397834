import { vec3 } from 'gl-matrix';

import type { Foot } from '@/catalog/terms';
import type { Vector3 } from '@/motion/types';

import type { BootPose } from '../model/pose';
import { createNormalSource, createRandom, type Range } from '../random';
import type { SimulatedRow } from '../recording';
import type { SensorConditions } from './conditions';
import { drawMounting, InertialMotion, type InertialReading } from './inertial-motion';
import { SensorErrors } from './sensor-errors';

/** Rate of the poses that a sensor is fed. It interpolates them to its own sample rate. */
export const POSE_RATE_HZ = 100;
export const POSE_INTERVAL_MS = 1000 / POSE_RATE_HZ;

const CLOCK_MODULUS_MS = 2 ** 32;
/** Early enough to fall inside the recording of a single element. */
const WRAP_TIME_RANGE_MS: Range = [3000, 9000];

export type Sample = Omit<SimulatedRow, 'arrivalMs'>;

/** One sensor on one boot, with its own mounting, errors, sample rate and clock. */
export class BootSensor {
    private readonly motion: InertialMotion;
    private readonly errors: SensorErrors;
    private readonly sampleIntervalMs: number;
    private readonly clockOffsetMs: number;
    private readonly clockRate: number;
    private previousReading: InertialReading | null = null;
    private nextSampleMs: number;

    constructor(
        private readonly foot: Foot,
        conditions: SensorConditions,
        sizeScale: number,
        seed: number,
    ) {
        const random = createRandom(seed, `${foot} sensor`);
        const mounting = drawMounting(conditions, random);
        this.motion = new InertialMotion(mounting, sizeScale, 1 / POSE_RATE_HZ);
        this.sampleIntervalMs = 1000 / random.choose(conditions.sampleRatesHz);
        this.clockRate = 1 + random.between(-1, 1) * conditions.maxClockDriftPpm * 1e-6;
        const offsetMs = random.between(0, conditions.maxClockOffsetMs);
        const wrapTimeMs = random.between(...WRAP_TIME_RANGE_MS);
        this.clockOffsetMs = conditions.hasClockWrap ? CLOCK_MODULUS_MS - wrapTimeMs : offsetMs;
        // The first interpolation ends at the third pose. Unrelated clocks also sample out of phase.
        this.nextSampleMs = 2 * POSE_INTERVAL_MS + (offsetMs % this.sampleIntervalMs);
        this.errors = new SensorErrors(
            conditions,
            random,
            createNormalSource(seed, `${foot} noise`),
        );
    }

    /** Returns the samples up to `readingMs`, which is the time of the pose before `boot`. */
    pushPose(boot: BootPose, readingMs: number): Sample[] {
        const previous = this.previousReading;
        const current = this.motion.pushPose(boot);
        this.previousReading = current;
        const samples: Sample[] = [];
        if (previous === null || current === null) {
            return samples;
        }
        if (current.boot.impactG > 0) {
            this.errors.addImpact(current.boot.impactG);
        }
        for (; this.nextSampleMs <= readingMs; this.nextSampleMs += this.sampleIntervalMs) {
            const progress = 1 - (readingMs - this.nextSampleMs) / POSE_INTERVAL_MS;
            samples.push(this.createSample(previous, current, progress));
        }
        return samples;
    }

    private createSample(from: InertialReading, to: InertialReading, progress: number): Sample {
        const accelMg: Vector3 = [0, 0, 0];
        const gyroDps: Vector3 = [0, 0, 0];
        vec3.lerp(accelMg, from.accelMg, to.accelMg, progress);
        vec3.lerp(gyroDps, from.gyroDps, to.gyroDps, progress);
        this.errors.distort(accelMg, gyroDps, to.boot);
        const clockMs = Math.round(this.clockOffsetMs + this.nextSampleMs * this.clockRate);
        return {
            foot: this.foot,
            frame: {
                timestampMs: clockMs % CLOCK_MODULUS_MS,
                accelXMg: accelMg[0],
                accelYMg: accelMg[1],
                accelZMg: accelMg[2],
                gyroXDps: gyroDps[0],
                gyroYDps: gyroDps[1],
                gyroZDps: gyroDps[2],
            },
            sampleTimeMs: this.nextSampleMs,
            bootRollDeg: from.bootRollDeg + (to.bootRollDeg - from.bootRollDeg) * progress,
            sensorRollDeg: from.sensorRollDeg + (to.sensorRollDeg - from.sensorRollDeg) * progress,
        };
    }
}
