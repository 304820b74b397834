import type { Foot, TechniqueId } from '@/catalog/terms';

import type { RecordingRow } from '../../tools/csv/recording';
import {
    type SensorConditions,
    IDEAL_SENSORS,
    TYPICAL_SENSORS,
} from '../../tools/simulator/sensors/conditions';
import { simulateActivity, simulateElement } from '../../tools/simulator/simulate-element';

/**
 * Noise, vibration and impacts as on real sensors, but level and unbiased like the replay link's
 * standstill, on which a session calibrates.
 */
const LEVEL_SENSORS: SensorConditions = {
    ...IDEAL_SENSORS,
    noiseScale: TYPICAL_SENSORS.noiseScale,
    vibrationScale: TYPICAL_SENSORS.vibrationScale,
    impactScale: TYPICAL_SENSORS.impactScale,
};

/** Starts in motion: to a sensor, a straight glide follows a standstill without a step. */
const MOVEMENT_DEFAULTS = {
    seed: 1,
    level: 'intermediate',
    direction: 'counterclockwise',
    standstillS: 0,
    sensors: LEVEL_SENSORS,
} as const;

/** One full set, and so one attempt. Other families ignore it. */
const SET_REPETITION_COUNT = 8;

export type TechniqueOptions = Partial<Omit<Parameters<typeof simulateElement>[0], 'techniqueId'>>;

export function createTechniqueRows(
    techniqueId: TechniqueId,
    options: TechniqueOptions = {},
): RecordingRow[] {
    return simulateElement({
        ...MOVEMENT_DEFAULTS,
        repetitionCount: SET_REPETITION_COUNT,
        ...options,
        techniqueId,
    }).rows;
}

/** A movement outside the catalog that the pipeline logs as unrecognized. */
export function createUnknownMovementRows(): RecordingRow[] {
    return simulateActivity({ ...MOVEMENT_DEFAULTS, activityId: 'twizzle' }).rows;
}

export function createToeLiftRows(foot: Foot): RecordingRow[] {
    const direction = foot === 'left' ? 'counterclockwise' : 'clockwise';
    return simulateActivity({ ...MOVEMENT_DEFAULTS, activityId: 'toe_lift', direction }).rows;
}
