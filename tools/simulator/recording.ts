import type { Direction, TechniqueId } from '@/catalog/terms';

import type { RecordingRow } from '../csv/recording';
import type { ActivityId } from './activities/activities';
import type { FaultId } from './faults';
import type { ElementMark, Phase } from './model/phase';
import { streamPoses } from './model/stream-poses';
import { createRandom } from './random';
import { BootSensor, POSE_INTERVAL_MS, POSE_RATE_HZ } from './sensors/boot-sensor';
import type { SensorConditions } from './sensors/conditions';
import { Delivery } from './sensors/delivery';
import type { Skater } from './skater';

/** Roll is the arcsine of the world z component of the y axis: positive to the right. */
export interface SimulatedRow extends RecordingRow {
    /** When the frame was sampled, on the arrival clock. */
    sampleTimeMs: number;
    bootRollDeg: number;
    sensorRollDeg: number;
}

/** One attempt that the app should count. Times are on the arrival clock, which starts at 0. */
export interface ElementLabel extends ElementMark {
    techniqueId: TechniqueId;
    startMs: number;
    endMs: number;
    direction: Direction | null;
    faultId: FaultId | null;
    takeoffMs?: number;
    flightTimeMs?: number;
}

/** Something that the app should not count. */
export interface ActivityLabel {
    activityId: ActivityId;
    startMs: number;
    endMs: number;
}

export interface GroundTruth {
    labels: ElementLabel[];
    activities: ActivityLabel[];
}

export interface SimulatedRecording extends GroundTruth {
    /** In arrival order. */
    rows: SimulatedRow[];
}

/** Yields what the sensors deliver while `skater` performs `phases`, which it reads lazily. */
export function* streamRows(
    phases: Iterable<Phase>,
    skater: Skater,
    conditions: SensorConditions,
    seed: number,
): Generator<SimulatedRow> {
    const links = conditions.feet.map((foot) => ({
        foot,
        sensor: new BootSensor(foot, conditions, skater.sizeScale, seed),
        delivery: new Delivery(conditions, createRandom(seed, `${foot} delivery`)),
    }));
    // A central difference gives the reading one pose late.
    let readingMs = -POSE_INTERVAL_MS;
    for (const pose of streamPoses(phases, skater, POSE_RATE_HZ)) {
        const rows: SimulatedRow[] = [];
        for (const { foot, sensor, delivery } of links) {
            delivery.enqueue(sensor.pushPose(pose[foot], readingMs));
            rows.push(...delivery.deliver(readingMs));
        }
        yield* rows.sort((first, second) => first.arrivalMs - second.arrivalMs);
        readingMs += POSE_INTERVAL_MS;
    }
}
