import { FEET, type Foot } from '@/catalog/terms';

/** Limits within which each sensor of a recording draws its own properties. */
export interface SensorConditions {
    feet: readonly Foot[];
    /** Angle between the sensor's and the boot's z axes, mostly towards the toe, as on the laces. */
    maxTiltDeg: number;
    /** Rotation about the sensor's z axis. */
    maxTwistDeg: number;
    maxGyroBiasDps: number;
    /** Scales white noise, accelerometer bias and sensitivity error. */
    noiseScale: number;
    /** Scales the vibration of a blade that glides or skids. */
    vibrationScale: number;
    /** Scales the shock of a touch-down. */
    impactScale: number;
    accelRangesG: readonly number[];
    sampleRatesHz: readonly number[];
    maxClockOffsetMs: number;
    maxClockDriftPpm: number;
    /** The uint32 clock wraps during the first seconds of skating. */
    hasClockWrap: boolean;
    /** Longest interval between deliveries. 0 delivers each frame as it is sampled. */
    maxBurstMs: number;
    duplicateRatio: number;
    lossRatio: number;
}

/** The model's own motion in boot axes, with timestamps equal to arrival times. */
export const IDEAL_SENSORS: SensorConditions = {
    feet: FEET,
    maxTiltDeg: 0,
    maxTwistDeg: 0,
    maxGyroBiasDps: 0,
    noiseScale: 0,
    vibrationScale: 0,
    impactScale: 0,
    accelRangesG: [32],
    sampleRatesHz: [100],
    maxClockOffsetMs: 0,
    maxClockDriftPpm: 0,
    hasClockWrap: false,
    maxBurstMs: 0,
    duplicateRatio: 0,
    lossRatio: 0,
};

export const TYPICAL_SENSORS: SensorConditions = {
    feet: FEET,
    maxTiltDeg: 30,
    maxTwistDeg: 5,
    maxGyroBiasDps: 1.5,
    noiseScale: 1,
    vibrationScale: 1,
    impactScale: 1,
    accelRangesG: [16],
    sampleRatesHz: [99.3, 100, 104],
    maxClockOffsetMs: 3_600_000,
    maxClockDriftPpm: 50,
    hasClockWrap: false,
    maxBurstMs: 45,
    duplicateRatio: 0,
    lossRatio: 0,
};

export const HARSH_SENSORS: SensorConditions = {
    ...TYPICAL_SENSORS,
    maxTiltDeg: 45,
    maxTwistDeg: 15,
    maxGyroBiasDps: 3,
    accelRangesG: [8, 16],
    maxClockDriftPpm: 300,
    hasClockWrap: true,
    maxBurstMs: 150,
    duplicateRatio: 0.02,
    lossRatio: 0.1,
};
