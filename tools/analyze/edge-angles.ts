import { FEET } from '@/catalog/terms';
import { createBootTracker } from '@/motion/boot-tracker';
import { createSensorClock } from '@/motion/clock/sensor-clock';
import type { SensorFrame } from '@/motion/types';

import type { RecordingRow } from '../csv/recording';

function trackRoll(rows: RecordingRow[], rollsDeg: Map<SensorFrame, number>): void {
    const tracker = createBootTracker({ correctsMounting: false });
    let previousMs = 0;
    let trackedMs = 0;
    const clock = createSensorClock((frame, timeMs, isAfterGap) => {
        trackedMs += isAfterGap ? 0 : timeMs - previousMs;
        previousMs = timeMs;
        tracker.pushFrame(frame, trackedMs, isAfterGap);
        rollsDeg.set(frame, tracker.getRollDeg());
    });
    for (const { frame, arrivalMs } of rows) clock.pushFrame(frame, arrivalMs);
    clock.flush();
}

/**
 * The orientation filter's roll for each row, in sensor axes and positive to the right. A row
 * that the pipeline drops, such as a duplicate, repeats its sensor's previous angle.
 */
export function computeEdgeAngles(rows: RecordingRow[]): number[] {
    const rollsDeg = new Map<SensorFrame, number>();
    for (const foot of FEET) {
        const footRows = rows.filter((row) => row.foot === foot);
        trackRoll(footRows, rollsDeg);
    }
    const latestDeg = { left: 0, right: 0 };
    return rows.map(({ foot, frame }) => {
        latestDeg[foot] = rollsDeg.get(frame) ?? latestDeg[foot];
        return latestDeg[foot];
    });
}
