import type { Direction } from '@/catalog/terms';

import type { ActivityId } from './activities/activities';
import { markElement, type Phase } from './model/phase';
import { getCurveDps } from './model/physics';
import { type AttemptRequest, Routine } from './practice/routine';
import { createRandom } from './random';
import { type SimulatedRecording, streamRows } from './recording';
import { type SensorConditions, TYPICAL_SENSORS } from './sensors/conditions';
import { createSkater, type SkaterOptions } from './skater';
import { FREE_FOOT_AT_HEEL, SKATING_FOOT } from './techniques/foot-positions';

/** Long enough for the 2 s of stillness that calibrate a sensor. */
export const DEFAULT_STANDSTILL_S = 2.5;
/** With the settling phase and the gap after it, the pipeline gets 2.5 s to emit an element. */
const TAIL_S = 0.8;

export interface RecordingOptions extends SkaterOptions {
    seed: number;
    /** Recordings with the same value show the same body and habits. Defaults to `seed`. */
    skaterSeed?: number;
    /** 0 starts in motion, at the speed of the first movement. */
    standstillS?: number;
    sensors?: SensorConditions;
}

export type ElementOptions = RecordingOptions & Omit<AttemptRequest, 'direction'>;

function simulateMovement(
    options: RecordingOptions,
    perform: (routine: Routine, direction: Direction) => Iterable<Phase>,
): SimulatedRecording {
    const { seed, skaterSeed = seed, standstillS = DEFAULT_STANDSTILL_S } = options;
    const skater = createSkater(skaterSeed, options);
    const routine = new Routine(skater, seed);
    const phases = [
        ...routine.wait(standstillS),
        ...perform(routine, skater.direction),
        ...routine.wait(TAIL_S),
    ];
    const rows = [...streamRows(phases, skater, options.sensors ?? TYPICAL_SENSORS, seed)];
    return { rows, ...routine.truth };
}

/** One technique, after a standstill and at most three pushes. */
export function simulateElement(options: ElementOptions): SimulatedRecording {
    return simulateMovement(options, (routine, direction) =>
        routine.performTechnique({ ...options, direction }),
    );
}

/** One movement that is not an attempt. */
export function simulateActivity(
    options: RecordingOptions & { activityId: ActivityId },
): SimulatedRecording {
    return simulateMovement(options, (routine, direction) =>
        routine.performActivity(options.activityId, direction),
    );
}

/** A forward outside edge held at a constant lean. Its label spans the steady part. */
export function simulateCircle(
    options: RecordingOptions & { leanDeg?: number; durationS?: number },
): SimulatedRecording {
    const { leanDeg = 20, durationS = 20 } = options;
    const entrySpeedMps = createRandom(options.seed, 'circle').between(3.5, 4.5);
    const phases: Phase[] = [
        {
            name: 'enter the circle',
            durationS: 1.2,
            curveDps: getCurveDps(leanDeg, entrySpeedMps),
            left: SKATING_FOOT,
            right: FREE_FOOT_AT_HEEL,
        },
        ...markElement({ variant: 'LFO' }, [{ name: 'hold', edges: ['LFO'], durationS }]),
    ];
    return simulateMovement(options, (routine, direction) =>
        routine.performMovement({ entryTravel: 'forward', entrySpeedMps, phases }, direction, {
            techniqueId: 'edge_glide',
            direction,
            faultId: null,
        }),
    );
}
