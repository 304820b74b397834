import type { Foot } from '@/catalog/terms';
import type {
    DetectedElement,
    MotionPipeline,
    MotionPipelineOptions,
    PersonalExample,
} from '@/motion/types';

import type { FrameBatch, SensorManager } from '../sensors/sensor-manager';

export type PipelineFactory = (options: MotionPipelineOptions) => MotionPipeline;

interface DetectorOptions {
    createPipeline: PipelineFactory;
    sensors: Pick<SensorManager, 'getCalibrations' | 'saveCalibration'>;
    onElement: (element: DetectedElement) => void;
    onFootCalibrated: (foot: Foot) => void;
}

/** Owns the motion pipeline, which it creates at the first frame from the saved calibrations. */
export function createElementDetector(options: DetectorOptions) {
    const { createPipeline, sensors, onElement, onFootCalibrated } = options;
    let pipeline: MotionPipeline | null = null;
    let examples: PersonalExample[] = [];

    return {
        pushFrames({ foot, frames, arrivalMs }: FrameBatch): void {
            pipeline ??= createPipeline({
                calibrations: sensors.getCalibrations(),
                examples,
                onElement,
                onCalibration(calibratedFoot, calibration) {
                    sensors.saveCalibration(calibratedFoot, calibration);
                    onFootCalibrated(calibratedFoot);
                },
            });
            for (const frame of frames) pipeline.pushFrame(foot, frame, arrivalMs);
        },
        /** Emits the elements that were waiting for later frames. */
        flush(): void {
            pipeline?.flush();
        },
        /** Flushes and frees the pipeline; the next frame starts a new one. */
        reset(): void {
            const finishedPipeline = pipeline;
            pipeline = null;
            finishedPipeline?.flush();
        },
        restartCalibration(): void {
            pipeline?.restartCalibration();
        },
        setExamples(personalExamples: PersonalExample[]): void {
            examples = personalExamples;
            pipeline?.setExamples(examples);
        },
    };
}
