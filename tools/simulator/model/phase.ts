import type { Foot, TechniqueId } from '@/catalog/terms';

/** Rest values of the body channels: standing with soft knees. */
export const NEUTRAL_BODY = {
    /** Speed along the path, the tracing of the point under the centre of mass. */
    speedMps: 0,
    /** Turn rate of the path, positive counter-clockwise. The body turns with it. */
    curveDps: 0,
    /** Share of the balanced lean, atan(acceleration / g). Under 1 in curves too brief to settle. */
    leanGain: 1,
    /** Added lean, relative to the direction of travel. */
    leanLeftDeg: 0,
    leanForwardDeg: 0,
    /** 1 lets the lean pitch the boots as well as roll them, as in flight or on a cusp. */
    rigidTilt: 0,
    /** Pelvis above the ice along the lean axis. The model lowers it until both legs reach. */
    hipHeightM: 0.92,
    /** Pelvis offset from the path, to the skater's left. */
    swayM: 0,
    /** Amplitudes of a 2 to 4 Hz oscillation of the boots' roll and pitch. */
    wobbleDeg: 0,
    rockingDeg: 0,
};

/** Rest values of the foot channels. Offsets are from the path point, in the body's axes. */
export const NEUTRAL_FOOT = {
    forwardM: 0,
    /** Away from the midline; a negative value crosses it. */
    outM: 0.1,
    /** Lowest point of the blade above the ice. */
    liftM: 0,
    /** Toe away from the midline. */
    turnoutDeg: 0,
    /** Toe down. */
    pitchDeg: 0,
    /** Roll on top of the body's lean, positive towards the inside edge. */
    edgeDeg: 0,
    /** 1 steers a blade on the ice along its own path, overriding `turnoutDeg`; 0 lets it skid. */
    tracking: 1,
    /** 1 cancels the blade's sideways motion, which traces the cusp of a turn. */
    bite: 0,
    /** 1 cancels all horizontal motion, as for a planted toe pick or a step. */
    anchor: 0,
    /** Scales the shock of the next touch-down. */
    impactGain: 1,
};

export type BodyValues = typeof NEUTRAL_BODY;
export type FootValues = typeof NEUTRAL_FOOT;

/** The value at the end of a phase, or several values at the ends of equal parts of it. */
export type Keyframes = number | number[];
export type FootKeyframes = Partial<Record<keyof FootValues, Keyframes>>;

/** Foot, forward or backward, and outside or inside edge. No third letter is a flat blade. */
export type EdgeCode = `${'L' | 'R'}${'F' | 'B'}${'O' | 'I' | ''}`;

/** Ground truth that consecutive phases share by identity. */
export interface ElementMark {
    /** Defaults to the technique of the choreography. */
    techniqueId?: TechniqueId;
    variant?: string;
    revolutionCount?: number;
    repetitionCount?: number;
}

/**
 * One step of a choreography. A channel that it names moves linearly to the given value, and every
 * other channel holds. The model then rounds each corner, so motion is smooth across phases.
 */
export interface Phase
    extends Partial<Record<keyof BodyValues, Keyframes>>, Partial<Record<Foot, FootKeyframes>> {
    name: string;
    /** 0 is valid for the first phase only, where it sets the initial values. */
    durationS: number;
    /** The blades that carry the skater. */
    edges?: EdgeCode[];
    /** Rotation of the body against the path during this phase, or during each part of it. */
    turnDeg?: Keyframes;
    /** Rotation of the direction of travel alone. It causes no lean, so use it at rest. */
    travelTurnDeg?: Keyframes;
    /** The skater flies on a parabola for the whole phase. */
    isAirborne?: boolean;
    /** Half-width of the corners at this phase's keyframes. Default: half the shorter segment. */
    blendS?: number;
    element?: ElementMark;
}

/** Marks `phases` as one labelled element. */
export function markElement(element: ElementMark, phases: Phase[]): Phase[] {
    return phases.map((phase) => ({ ...phase, element }));
}

export function sumKeyframes(keyframes: Keyframes = 0): number {
    return [keyframes].flat().reduce((sum, value) => sum + value, 0);
}

/** Samples `getValue` at the ends of `count` equal parts of a phase; its argument is in (0, 1]. */
export function sampleKeyframes(count: number, getValue: (progress: number) => number): number[] {
    return Array.from({ length: count }, (_, index) => getValue((index + 1) / count));
}

/**
 * Keyframes of a smooth curve over a phase. Each corner spans two keyframe intervals on both sides,
 * so that neighbouring corners merge and the acceleration does not pulse.
 */
export function createCurveSampler(durationS: number, intervalS: number) {
    const count = Math.max(2, Math.round(durationS / intervalS));
    return {
        timing: { durationS, blendS: (2 * durationS) / count },
        sample: (getValue: (progress: number) => number) => sampleKeyframes(count, getValue),
    };
}

const SIGNED_CHANNELS = ['curveDps', 'leanLeftDeg', 'swayM', 'turnDeg', 'travelTurnDeg'] as const;

function mirrorEdge(edge: EdgeCode): EdgeCode {
    return `${edge[0] === 'L' ? 'R' : 'L'}${edge.slice(1)}` as EdgeCode;
}

/** Swaps left and right. Foot channels are symmetric, so only body channels change sign. */
export function mirrorPhase(phase: Phase): Phase {
    const mirrored = {
        ...phase,
        left: phase.right,
        right: phase.left,
        edges: phase.edges?.map(mirrorEdge),
    };
    for (const channel of SIGNED_CHANNELS) {
        const keyframes = phase[channel];
        if (keyframes !== undefined) {
            mirrored[channel] = [keyframes].flat().map((value) => -value);
        }
    }
    return mirrored;
}
