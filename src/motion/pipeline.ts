import { FEET, type Foot } from '@/catalog/terms';

import { createBootTracker } from './boot-tracker';
import { createClassifier } from './classifier/classifier';
import { createSensorClock } from './clock/sensor-clock';
import {
    createElementFinder,
    type ElementFinder,
    type FoundElement,
} from './elements/element-finder';
import { HISTORY_MS, SLOW_STEP_MS } from './signals/signal';
import { createStepMerger } from './signals/step-merger';
import type { ElementCandidate, MotionPipeline, MotionPipelineOptions, SensorFrame } from './types';

/** A new alignment this far before a sensor's last frame means that the phone's clock was set. */
const MAX_REWIND_MS = 2000;

/** Frames in, elements out: clock alignment, boot signals, merging, then the element finder. */
export function createMotionPipeline(options: MotionPipelineOptions): MotionPipeline {
    const sensors = { left: createSensor('left'), right: createSensor('right') };
    const merger = createStepMerger({
        hasStep: (foot, timeMs) => sensors[foot].tracker.hasStep(timeMs),
        onStep: handleStep,
    });
    let classifier = createClassifier(options.examples ?? []);
    let run: { finder: ElementFinder; hasLeft: boolean; hasRight: boolean } | null = null;
    let latestArrivalMs = 0;
    /** Grid time minus arrival time. It keeps the grid's times small, positive and increasing. */
    let gridShiftMs: number | null = null;

    function createSensor(foot: Foot) {
        const tracker = createBootTracker({
            calibration: options.calibrations?.[foot],
            correctsMounting: true,
            onStillness: (calibration) => options.onCalibration?.(foot, calibration),
            onStep: (timeMs) => merger.advanceFoot(foot, timeMs, latestArrivalMs),
        });
        const sensor = { tracker, clock: createSensorClock(handleFrame), lastGridMs: 0 };

        function handleFrame(frame: SensorFrame, timeMs: number, isAfterGap: boolean): void {
            if (gridShiftMs === null || timeMs + gridShiftMs < sensor.lastGridMs - MAX_REWIND_MS) {
                gridShiftMs = restartGrid(timeMs);
            }
            sensor.lastGridMs = timeMs + gridShiftMs;
            tracker.pushFrame(frame, sensor.lastGridMs, isAfterGap);
        }

        return sensor;
    }

    /** Returns the shift that places `timeMs` well after every earlier frame. */
    function restartGrid(timeMs: number): number {
        if (gridShiftMs !== null) finishSteps();
        const gridMs = Math.max(...FEET.map((foot) => sensors[foot].lastGridMs)) + HISTORY_MS;
        return Math.round((gridMs - timeMs) / SLOW_STEP_MS) * SLOW_STEP_MS;
    }

    function getArrivalMs(gridMs: number): number {
        return gridMs - (gridShiftMs ?? 0);
    }

    function emitCandidate({ startMs, endMs, features }: ElementCandidate): void {
        options.onCandidate?.({
            startMs: getArrivalMs(startMs),
            endMs: getArrivalMs(endMs),
            features,
        });
    }

    function emitElement(element: FoundElement): void {
        const startMs = getArrivalMs(element.startMs);
        options.onElement({ ...element, startMs, emittedAtMs: latestArrivalMs });
    }

    function finishRun(): void {
        const finder = run?.finder;
        run = null;
        finder?.finish();
    }

    function startRun(startMs: number, hasLeft: boolean, hasRight: boolean): void {
        const buffers = {
            left: hasLeft ? sensors.left.tracker.buffers : undefined,
            right: hasRight ? sensors.right.tracker.buffers : undefined,
        };
        const finder = createElementFinder({
            buffers,
            startMs,
            classify: (features) => classifier.classify(features),
            onCandidate: emitCandidate,
            onElement: emitElement,
        });
        run = { finder, hasLeft, hasRight };
    }

    function handleStep(timeMs: number, hasLeft: boolean, hasRight: boolean): void {
        if (run && (run.hasLeft !== hasLeft || run.hasRight !== hasRight)) finishRun();
        if (!run && (hasLeft || hasRight)) startRun(timeMs, hasLeft, hasRight);
        run?.finder.update(timeMs);
    }

    function finishSteps(): void {
        merger.flush();
        finishRun();
    }

    return {
        pushFrame(foot, frame, arrivalMs) {
            latestArrivalMs = arrivalMs;
            const sensor = sensors[foot];
            if (sensor.lastGridMs === 0) merger.expectFoot(foot);
            sensor.clock.pushFrame(frame, arrivalMs);
        },
        flush() {
            for (const foot of FEET) sensors[foot].clock.flush();
            finishSteps();
        },
        restartCalibration() {
            for (const foot of FEET) sensors[foot].tracker.restartCalibration();
        },
        setExamples(examples) {
            classifier = createClassifier(examples);
        },
    };
}
