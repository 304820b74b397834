import type { FaultId } from './faults';
import type { Phase } from './model/phase';
import type { Skater, Variation } from './skater';

export type Travel = 'forward' | 'backward';

export interface ChoreographyContext {
    skater: Skater;
    /** Draw the same values with and without a fault, so that only the fault differs. */
    vary: Variation;
    faultId: FaultId | null;
    /** The forward speed at which the skater arrives. Stroking starts from it. */
    arrivalSpeedMps?: number;
    /** Requested counts. Without them the choreography draws its own. */
    revolutionCount?: number;
    repetitionCount?: number;
}

/**
 * A movement of a counter-clockwise skater. It starts from a straight two-foot glide with neutral
 * channels and may end in any pose, from which the caller returns to that glide.
 */
export interface Movement {
    entryTravel: Travel;
    entrySpeedMps: number;
    /** The caller then leads in with fewer pushes, so that they do not add up to a set. */
    startsWithPush?: boolean;
    phases: Phase[];
}

export interface Choreography {
    /** False if an attempt has no direction of rotation, as with swizzles. */
    hasDirection: boolean;
    faultIds: readonly FaultId[];
    build(context: ChoreographyContext): Movement;
}
