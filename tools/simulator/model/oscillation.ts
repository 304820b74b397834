import type { Random, Range } from '../random';

/** A smooth function of time with zero mean and the RMS of a unit sine. */
export type Oscillation = (timeS: number) => number;

/** Two sines of unrelated frequencies, so that the sum does not repeat. */
export function createOscillation(random: Random, [minimumHz, maximumHz]: Range): Oscillation {
    const middleHz = (minimumHz + maximumHz) / 2;
    const slowRadPerS = 2 * Math.PI * random.between(minimumHz, middleHz);
    const fastRadPerS = 2 * Math.PI * random.between(middleHz, maximumHz);
    const slowPhaseRad = random.between(0, 2 * Math.PI);
    const fastPhaseRad = random.between(0, 2 * Math.PI);
    return (timeS) =>
        0.85 * Math.sin(slowRadPerS * timeS + slowPhaseRad) +
        0.53 * Math.sin(fastRadPerS * timeS + fastPhaseRad);
}
