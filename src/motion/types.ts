import type { Direction, Family, Foot, TechniqueId } from '@/catalog/terms';

/** One reading in sensor axes: x to the toe, y to the skater's left, z up. */
export interface SensorFrame {
    /** The sensor's own clock: unrelated to the phone's, and it may wrap or restart. */
    timestampMs: number;
    accelXMg: number;
    accelYMg: number;
    accelZMg: number;
    gyroXDps: number;
    gyroYDps: number;
    gyroZDps: number;
}

export type Vector3 = [x: number, y: number, z: number];

/** How one sensor sits on its boot. Stored with the sensor as JSON. */
export interface Calibration {
    /** Unit vector in sensor axes that points up through the sole. */
    upAxis: Vector3;
    /** Unit vector in sensor axes that points to the toe, from the toe lift; null if skipped. */
    toeAxis: Vector3 | null;
    gyroBiasDps: Vector3;
}

/** Classifier input, by family and feature name. Stored with the attempt as JSON. */
export interface ElementFeatures {
    version: number;
    /** Holds the family whose detector found the element. */
    values: Partial<Record<Family, Record<string, number>>>;
    /** The foot of the only sensor, after mirroring; absent with two sensors. */
    singleFoot?: Foot;
    /** Each boot's pitch and yaw rates around the peak: the size and timing of this movement. */
    rotationShapeDps?: number[];
}

/**
 * Physical quantities of an element, by family and then by name with unit (`flightTimeMs`).
 * Every family is measured, so that a relabel can rescore after the samples are pruned.
 */
export type ElementMeasurements = Record<Family, Record<string, number>>;

/** One foot's packed samples over an element, starting at the element's `startMs`. */
export interface SampleBlock {
    foot: Foot;
    rateHz: number;
    data: Uint8Array;
}

/** An element that the skater labelled. */
export interface PersonalExample {
    techniqueId: TechniqueId;
    features: ElementFeatures;
}

/** A finished movement. All times are on the arrival clock. */
export interface DetectedElement {
    startMs: number;
    durationMs: number;
    emittedAtMs: number;
    /** Null when `confidence` is below the acceptance threshold. */
    techniqueId: TechniqueId | null;
    confidence: number;
    /** Null for a movement without rotation, such as swizzles. */
    direction: Direction | null;
    sensorCount: 1 | 2;
    peakRotationDps: number;
    features: ElementFeatures;
    measurements: ElementMeasurements;
    sampleBlocks: SampleBlock[];
}

/** A detector's report, with the times of its core on the arrival clock. */
export interface ElementCandidate {
    startMs: number;
    endMs: number;
    features: ElementFeatures;
}

export interface MotionPipelineOptions {
    /** Each sensor's last calibration, used until stillness gives a new one. */
    calibrations?: Partial<Record<Foot, Calibration>>;
    examples?: PersonalExample[];
    onElement: (element: DetectedElement) => void;
    /** Called when 2 s of stillness have calibrated `foot`. */
    onCalibration?: (foot: Foot, calibration: Calibration) => void;
    /** Called for everything that a detector reports, before arbitration. Profiles train on it. */
    onCandidate?: (candidate: ElementCandidate) => void;
}

export interface MotionPipeline {
    pushFrame(foot: Foot, frame: SensorFrame, arrivalMs: number): void;
    /** Emits elements that still wait for later frames, at a pause or the end of a recording. */
    flush(): void;
    /** Calibrates again at the next 2 s of stillness. */
    restartCalibration(): void;
    setExamples(examples: PersonalExample[]): void;
}
