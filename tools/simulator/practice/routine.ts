import { type Direction, FEET, type TechniqueId } from '@/catalog/terms';

import { ACTIVITIES, type ActivityId } from '../activities/activities';
import type { ChoreographyContext, Movement } from '../choreography';
import type { FaultId } from '../faults';
import {
    type ElementMark,
    type Keyframes,
    mirrorPhase,
    type Phase,
    sumKeyframes,
} from '../model/phase';
import { createRandom, type Random } from '../random';
import type { ElementLabel, GroundTruth } from '../recording';
import { createVariation, type Skater } from '../skater';
import { getChoreography } from '../techniques/choreographies';
import {
    createFlyingStart,
    createGlide,
    createSettling,
    createSpeedChange,
    createTravelChange,
    isAtRest,
    isTravellingBackward,
    type SkatingState,
} from './transitions';

/** With the settling phase, this keeps attempts over 1.5 s apart, so that none is another's entry. */
const MIN_GAP_S = 0.8;
/** Longer than any stroke, so that the next pushes do not extend a set of strokes. */
const GAP_AFTER_STROKING_S = 2.6;
const MAX_SEED = 2 ** 31;

export interface AttemptRequest extends Pick<
    ChoreographyContext,
    'revolutionCount' | 'repetitionCount'
> {
    techniqueId: TechniqueId;
    direction: Direction;
    faultId?: FaultId | null;
}

type LabelFields = Pick<ElementLabel, 'techniqueId' | 'direction' | 'faultId'>;

function getLastKeyframe(keyframes: Keyframes | undefined, fallback: number): number {
    return [keyframes ?? fallback].flat().slice(-1)[0];
}

/** Joins movements into continuous skating, and records the ground truth of what it yields. */
export class Routine {
    readonly truth: GroundTruth = { labels: [], activities: [] };
    timeS = 0;
    private readonly state: SkatingState = {
        speedMps: 0,
        yawDeg: 0,
        liftsM: { left: 0, right: 0 },
    };
    private readonly random: Random;

    constructor(
        private readonly skater: Skater,
        seed: number,
    ) {
        this.random = createRandom(seed, 'routine');
    }

    /** Holds the current glide or standstill. */
    *wait(durationS: number): Generator<Phase> {
        if (durationS > 0) {
            yield* this.emit([createGlide(durationS)]);
        }
    }

    *performTechnique(request: AttemptRequest): Generator<Phase> {
        const {
            techniqueId,
            direction,
            faultId = null,
            revolutionCount,
            repetitionCount,
        } = request;
        const choreography = getChoreography(techniqueId);
        if (faultId !== null && !choreography.faultIds.includes(faultId)) {
            throw new RangeError(
                `faultId of ${techniqueId} must be one of ${choreography.faultIds.join(', ')}, received ${faultId}`,
            );
        }
        const context = {
            ...this.createContext(techniqueId),
            faultId,
            revolutionCount,
            repetitionCount,
        };
        const fields = {
            techniqueId,
            faultId,
            direction: choreography.hasDirection ? direction : null,
        };
        yield* this.performMovement(choreography.build(context), direction, fields);
        yield* this.wait(techniqueId === 'forward_stroking' ? GAP_AFTER_STROKING_S : MIN_GAP_S);
    }

    *performActivity(activityId: ActivityId, direction: Direction): Generator<Phase> {
        const movement = ACTIVITIES[activityId](this.createContext(activityId));
        const span = yield* this.performMovement(movement, direction, null);
        this.truth.activities.push({ activityId, ...span });
        yield* this.wait(MIN_GAP_S);
    }

    /** Approaches `movement`, performs it and settles. Returns the time span of the movement itself. */
    *performMovement(movement: Movement, direction: Direction, fields: LabelFields | null) {
        yield* this.approach(movement, direction);
        const startMs = this.getTimeMs();
        yield* this.emit(movement.phases, direction, fields);
        const endMs = this.getTimeMs();
        yield* this.emit([createSettling(this.state)]);
        return { startMs, endMs };
    }

    isMoving(): boolean {
        return !isAtRest(this.state);
    }

    private getTimeMs(): number {
        return Math.round(1000 * this.timeS);
    }

    private createContext(movementName: string): ChoreographyContext {
        return {
            skater: this.skater,
            vary: createVariation(this.skater, movementName, this.random.integer(0, MAX_SEED)),
            faultId: null,
            arrivalSpeedMps: this.timeS === 0 ? undefined : this.state.speedMps,
        };
    }

    private *approach(movement: Movement, direction: Direction): Generator<Phase> {
        if (this.timeS === 0) {
            yield* this.emit([createFlyingStart(movement), createGlide(MIN_GAP_S)]);
            return;
        }
        if (movement.entrySpeedMps > 0) {
            yield* this.setTravel(movement.entryTravel === 'backward', direction);
        }
        const context = this.createContext('forward_stroking');
        const speedChange = createSpeedChange(context, this.state, movement);
        if (speedChange.length > 0) {
            yield* this.emit(speedChange, direction);
            yield* this.emit([
                createSettling(this.state),
                createGlide(context.vary.between(0.1, 0.6)),
            ]);
        }
        if (isAtRest(this.state)) {
            yield* this.emit(createTravelChange(this.state, movement.entryTravel === 'backward'));
        }
    }

    /** A moving skater turns backward with a turn of the catalog, which is an attempt like any other. */
    private *setTravel(isBackward: boolean, direction: Direction): Generator<Phase> {
        if (isAtRest(this.state)) {
            yield* this.emit(createTravelChange(this.state, isBackward));
        } else if (isBackward && !isTravellingBackward(this.state)) {
            const techniqueId = this.random.choose(['three_turn', 'mohawk'] as const);
            yield* this.performTechnique({ techniqueId, direction });
        } else if (!isBackward && isTravellingBackward(this.state)) {
            yield* this.performActivity('step_forward', this.skater.direction);
        }
    }

    private *emit(
        phases: Phase[],
        direction: Direction = 'counterclockwise',
        fields: LabelFields | null = null,
    ): Generator<Phase> {
        const labels = new Map<ElementMark, ElementLabel>();
        const directedPhases = direction === 'clockwise' ? phases.map(mirrorPhase) : phases;
        for (const phase of directedPhases) {
            const startMs = this.getTimeMs();
            this.advanceState(phase);
            if (phase.element === undefined || fields === null) {
                continue;
            }
            const endMs = this.getTimeMs();
            const label = labels.get(phase.element) ?? {
                ...fields,
                ...phase.element,
                startMs,
                endMs,
            };
            const flight = phase.isAirborne
                ? { takeoffMs: startMs, flightTimeMs: endMs - startMs }
                : {};
            labels.set(phase.element, { ...label, ...flight, endMs });
        }
        this.truth.labels.push(...labels.values());
        yield* directedPhases;
    }

    private advanceState(phase: Phase): void {
        const { state } = this;
        this.timeS += phase.durationS;
        state.speedMps = getLastKeyframe(phase.speedMps, state.speedMps);
        state.yawDeg += sumKeyframes(phase.turnDeg) - sumKeyframes(phase.travelTurnDeg);
        for (const foot of FEET) {
            state.liftsM[foot] = getLastKeyframe(phase[foot]?.liftM, state.liftsM[foot]);
        }
    }
}
