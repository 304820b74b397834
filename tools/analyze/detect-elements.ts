import { createMotionPipeline } from '@/motion/pipeline';
import type { DetectedElement, MotionPipelineOptions } from '@/motion/types';

import type { RecordingRow } from '../csv/recording';

/** Runs a fresh pipeline over a whole recording. */
export function detectElements(
    rows: Iterable<RecordingRow>,
    options: Omit<MotionPipelineOptions, 'onElement'> = {},
): DetectedElement[] {
    const elements: DetectedElement[] = [];
    const pipeline = createMotionPipeline({
        ...options,
        onElement: (element) => elements.push(element),
    });
    for (const { foot, frame, arrivalMs } of rows) pipeline.pushFrame(foot, frame, arrivalMs);
    pipeline.flush();
    return elements;
}
