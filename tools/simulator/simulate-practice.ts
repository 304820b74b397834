import { getTechnique } from '@/catalog/techniques';
import { type Direction, TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';

import { type ActivityId, UNCATALOGUED_MOVEMENT_IDS } from './activities/activities';
import type { Phase } from './model/phase';
import { Routine } from './practice/routine';
import { createRandom, type Random } from './random';
import {
    type GroundTruth,
    type SimulatedRecording,
    type SimulatedRow,
    streamRows,
} from './recording';
import { TYPICAL_SENSORS } from './sensors/conditions';
import { DEFAULT_STANDSTILL_S, type RecordingOptions } from './simulate-element';
import { createSkater, type Skater } from './skater';
import { getChoreography } from './techniques/choreographies';

const DEFAULT_FAULT_PROBABILITY = 0.3;
/** Shares of the gaps between attempts. */
const INTERLUDE_PROBABILITY = 0.4;
const STROKING_PROBABILITY = 0.2;
const INTERLUDE_IDS: ActivityId[] = [
    ...UNCATALOGUED_MOVEMENT_IDS,
    ...(['rest', 'rest', 'rest', 'walking', 'walking', 'stumble', 'stumble', 'fall'] as const),
];
const STOP_IDS = ['snowplow_stop', 't_stop', 'hockey_stop'] as const;
/** Skaters jump and spin almost only in their own direction, and practise the rest both ways. */
const OPPOSITE_ROTATION_PROBABILITY = 0.05;

export interface PracticeOptions extends RecordingOptions {
    /** The practice ends with the movement that passes this time. It may be Infinity. */
    durationS: number;
    faultProbability?: number;
    /** Read lazily; the practice ends with them. Defaults to shuffled rounds of the catalog. */
    techniqueIds?: Iterable<TechniqueId>;
    /** Whether stroking, rests, walking, stumbles and uncatalogued movements separate attempts. */
    hasInterludes?: boolean;
}

/** The ground truth grows as `rows` is read, and runs a few seconds ahead of it. */
interface PracticeStream extends GroundTruth {
    rows: Generator<SimulatedRow>;
}

function* shuffleCatalog(random: Random): Generator<TechniqueId> {
    for (;;) {
        const remainingIds = [...TECHNIQUE_IDS];
        while (remainingIds.length > 0) {
            yield* remainingIds.splice(random.integer(0, remainingIds.length - 1), 1);
        }
    }
}

function drawDirection(skater: Skater, random: Random, techniqueId?: TechniqueId): Direction {
    const family = techniqueId === undefined ? null : getTechnique(techniqueId).family;
    const isOpposite = random.chance(
        family === 'jump' || family === 'spin' ? OPPOSITE_ROTATION_PROBABILITY : 0.5,
    );
    const opposite = skater.direction === 'clockwise' ? 'counterclockwise' : 'clockwise';
    return isOpposite ? opposite : skater.direction;
}

function* performInterlude(routine: Routine, skater: Skater, random: Random): Generator<Phase> {
    if (random.chance(INTERLUDE_PROBABILITY)) {
        const activityId = random.choose(INTERLUDE_IDS);
        if (routine.isMoving() && (activityId === 'rest' || activityId === 'walking')) {
            const techniqueId = random.choose(STOP_IDS);
            yield* routine.performTechnique({
                techniqueId,
                direction: drawDirection(skater, random),
            });
        }
        yield* routine.performActivity(activityId, drawDirection(skater, random));
    }
    if (random.chance(STROKING_PROBABILITY)) {
        const direction = drawDirection(skater, random);
        yield* routine.performTechnique({ techniqueId: 'forward_stroking', direction });
    }
}

function* performPractice(
    routine: Routine,
    skater: Skater,
    options: PracticeOptions,
): Generator<Phase> {
    const { faultProbability = DEFAULT_FAULT_PROBABILITY, hasInterludes = true } = options;
    const random = createRandom(options.seed, 'practice');
    yield* routine.wait(options.standstillS ?? DEFAULT_STANDSTILL_S);
    for (const techniqueId of options.techniqueIds ?? shuffleCatalog(random)) {
        const faultId = random.choose(getChoreography(techniqueId).faultIds);
        yield* routine.performTechnique({
            techniqueId,
            direction: drawDirection(skater, random, techniqueId),
            faultId: random.chance(faultProbability) ? faultId : null,
        });
        yield* routine.wait(random.between(0.8, 2));
        if (routine.timeS >= options.durationS) {
            return;
        }
        if (hasInterludes) {
            yield* performInterlude(routine, skater, random);
        }
    }
}

/** A whole practice, generated as it is read, so that its length does not affect memory. */
export function streamPractice(options: PracticeOptions): PracticeStream {
    const { seed, skaterSeed = seed, sensors = TYPICAL_SENSORS, durationS } = options;
    if (!(durationS > 0)) {
        throw new RangeError(`durationS must be positive, received ${durationS}`);
    }
    const skater = createSkater(skaterSeed, options);
    const routine = new Routine(skater, seed);
    const rows = streamRows(performPractice(routine, skater, options), skater, sensors, seed);
    return { rows, ...routine.truth };
}

export function simulatePractice(options: PracticeOptions): SimulatedRecording {
    const { rows, labels, activities } = streamPractice(options);
    return { rows: [...rows], labels, activities };
}
