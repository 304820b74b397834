import { type FootKeyframes, type FootValues, NEUTRAL_FOOT, type Phase } from '../model/phase';
import type { Variation } from '../skater';

export type FootPosition = Pick<
    FootValues,
    'forwardM' | 'outM' | 'liftM' | 'turnoutDeg' | 'pitchDeg' | 'edgeDeg'
>;

/** Under the centre of mass, carrying the skater alone. */
export const SKATING_FOOT: FootPosition = {
    forwardM: 0,
    outM: 0,
    liftM: 0,
    turnoutDeg: 0,
    pitchDeg: 0,
    edgeDeg: 0,
};

/** Just off the ice beside the skating foot, as before and after a step. */
export const FREE_FOOT_BESIDE: FootPosition = { ...SKATING_FOOT, outM: 0.14, liftM: 0.04 };

export const FREE_FOOT_AT_HEEL: FootPosition = {
    forwardM: -0.2,
    outM: 0.12,
    liftM: 0.08,
    turnoutDeg: 22,
    pitchDeg: 22,
    edgeDeg: 0,
};

export const FREE_FOOT_BEHIND: FootPosition = {
    forwardM: -0.56,
    outM: 0.14,
    liftM: 0.11,
    turnoutDeg: 38,
    pitchDeg: 38,
    edgeDeg: 10,
};

export const FREE_FOOT_IN_FRONT: FootPosition = {
    forwardM: 0.36,
    outM: 0.1,
    liftM: 0.1,
    turnoutDeg: 20,
    pitchDeg: -8,
    edgeDeg: 0,
};

/** Interpolates from beside the skating foot, at `extension` 0, to `position` at 1. */
export function extendFreeFoot(position: FootPosition, extension: number): FootPosition {
    const extended = { ...FREE_FOOT_BESIDE };
    for (const name of Object.keys(extended) as (keyof FootPosition)[]) {
        extended[name] += (position[name] - extended[name]) * extension;
    }
    return extended;
}

/** The extension at which the knee of a leg held behind is straight. */
const FULL_EXTENSION = 1.3;
const RELAXED_LEG_PROBABILITY = 0.85;

/** A relaxed free leg stays close and low, above all a beginner's. */
export function drawExtension(vary: Variation): number {
    const relaxedExtension = vary.byLevel([0.2, 0.8], [0.7, 1.15]);
    return vary.chance(RELAXED_LEG_PROBABILITY) ? relaxedExtension : FULL_EXTENSION;
}

export function moveBothFeet(keyframes: FootKeyframes): Pick<Phase, 'left' | 'right'> {
    return { left: keyframes, right: keyframes };
}

/** Keyframes that bring a free foot in beside the other one, and only then lower it to the ice. */
export function lowerFreeFoot(): FootKeyframes {
    const { forwardM, turnoutDeg, pitchDeg, edgeDeg } = NEUTRAL_FOOT;
    return {
        forwardM: [forwardM, forwardM],
        outM: [FREE_FOOT_BESIDE.outM, FREE_FOOT_BESIDE.outM],
        liftM: [FREE_FOOT_BESIDE.liftM, 0],
        turnoutDeg: [turnoutDeg, turnoutDeg],
        pitchDeg: [pitchDeg, pitchDeg],
        edgeDeg,
    };
}
