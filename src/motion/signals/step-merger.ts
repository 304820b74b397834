import { FEET, type Foot } from '@/catalog/terms';

import { HISTORY_MS, SLOW_STEP_MS } from './signal';

/** A sensor that delivers nothing for this long has dropped out; shorter stalls end in a burst. */
const SENSOR_TIMEOUT_MS = 3500;

interface StepMergerOptions {
    hasStep(foot: Foot, timeMs: number): boolean;
    /** Called for each slow step in order, with the boots that have a sample for it. */
    onStep(timeMs: number, hasLeft: boolean, hasRight: boolean): void;
}

interface StepMerger {
    /** Makes the other foot wait for `foot`, whose first step is about to be written. */
    expectFoot(foot: Foot): void;
    /** Records that `foot` has samples up to `timeMs`, and releases the steps that are complete. */
    advanceFoot(foot: Foot, timeMs: number, arrivalMs: number): void;
    /** Releases every step without waiting for the slower foot. */
    flush(): void;
}

/** Merges the two boots by time, never by frame count, whichever sensor's frames arrive first. */
export function createStepMerger({ hasStep, onStep }: StepMergerOptions): StepMerger {
    const writtenMs: Record<Foot, number> = { left: 0, right: 0 };
    const isExpected: Record<Foot, boolean> = { left: false, right: false };
    let releasedMs = 0;
    let leadingFoot: Foot | null = null;
    let leadStartArrivalMs = 0;

    function releaseSteps(endMs: number): void {
        if (endMs - releasedMs > HISTORY_MS + SLOW_STEP_MS) {
            onStep(releasedMs + SLOW_STEP_MS, false, false);
            releasedMs = endMs - HISTORY_MS;
        }
        while (releasedMs < endMs) {
            releasedMs += SLOW_STEP_MS;
            onStep(releasedMs, hasStep('left', releasedMs), hasStep('right', releasedMs));
        }
    }

    function advanceFoot(foot: Foot, timeMs: number, arrivalMs: number): void {
        const otherFoot = foot === 'left' ? 'right' : 'left';
        writtenMs[foot] = timeMs;
        isExpected[foot] = true;
        if (leadingFoot !== foot) {
            leadingFoot = foot;
            leadStartArrivalMs = arrivalMs;
        } else if (arrivalMs - leadStartArrivalMs > SENSOR_TIMEOUT_MS) {
            isExpected[otherFoot] = false;
        }
        const otherMs = isExpected[otherFoot] ? writtenMs[otherFoot] : timeMs;
        releaseSteps(otherMs < timeMs ? otherMs : timeMs);
    }

    return {
        expectFoot(foot) {
            isExpected[foot] = true;
        },
        advanceFoot,
        flush: () => releaseSteps(Math.max(...FEET.map((foot) => writtenMs[foot]))),
    };
}
