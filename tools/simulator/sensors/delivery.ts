import type { Random } from '../random';
import type { SimulatedRow } from '../recording';
import { POSE_INTERVAL_MS, type Sample } from './boot-sensor';
import type { SensorConditions } from './conditions';

/** The radio link of one sensor: it queues samples and delivers them in bursts. */
export class Delivery {
    private queue: Sample[] = [];
    private nextBurstMs = 0;

    constructor(
        private readonly conditions: SensorConditions,
        private readonly random: Random,
    ) {}

    enqueue(samples: Sample[]): void {
        for (const sample of samples) {
            if (this.random.chance(this.conditions.lossRatio)) {
                continue;
            }
            this.queue.push(sample);
            if (this.random.chance(this.conditions.duplicateRatio)) {
                this.queue.push(sample);
            }
        }
    }

    /** Returns the rows that arrive in the pose interval that starts at `nowMs`. */
    deliver(nowMs: number): SimulatedRow[] {
        if (nowMs < this.nextBurstMs) {
            return [];
        }
        const { maxBurstMs } = this.conditions;
        const latencyMs = maxBurstMs === 0 ? 0 : this.random.integer(1, POSE_INTERVAL_MS - 1);
        const arrivalMs = nowMs + latencyMs;
        const rows = this.queue.map(
            ({ foot, frame, sampleTimeMs, bootRollDeg, sensorRollDeg }) => ({
                foot,
                frame,
                arrivalMs,
                sampleTimeMs,
                bootRollDeg,
                sensorRollDeg,
            }),
        );
        this.queue = [];
        this.nextBurstMs = nowMs + this.random.between(0, maxBurstMs);
        return rows;
    }
}
