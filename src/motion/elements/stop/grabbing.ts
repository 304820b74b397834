import { SLOW_STEP_MS } from '../../signals/signal';
import { getMean } from '../../signals/statistics';
import { getBootBrakingG, type TurnedBoot } from './braking';

/** A blade that grabs and slips does so a few times a second. */
const FREQUENCIES_HZ = [1.6, 2, 2.4, 2.8, 3.2];
/** Braking builds up over this share of every skid and fades at its end; neither is grabbing. */
const BUILD_UP_SHARE = 0.22;
const FADE_MS = 160;
/** Noise of a 40 ms mean, as a share of `vibrationG`, and the least that any boot has. */
const NOISE_PER_VIBRATION = 0.44;
const MIN_NOISE_G = 0.015;
const NOISE_HALF_WINDOW_MS = 80;
/** Noise alone gives the strongest frequency about this many times a single one's variance. */
const NOISE_ALLOWANCE = 2;

interface Sample {
    timeS: number;
    brakingG: number;
    /** Inverse of the noise variance. */
    weight: number;
}

function readSamples(boots: TurnedBoot[], startMs: number, endMs: number): Sample[] {
    const samples: Sample[] = [];
    for (let timeMs = startMs; timeMs <= endMs; timeMs += SLOW_STEP_MS) {
        let weight = 0;
        let weightedSumG = 0;
        for (const turned of boots) {
            const vibrationG = getMean(
                turned.boot.vibrationG,
                timeMs - NOISE_HALF_WINDOW_MS,
                timeMs + NOISE_HALF_WINDOW_MS,
            );
            const bootWeight = 1 / (MIN_NOISE_G ** 2 + (NOISE_PER_VIBRATION * vibrationG) ** 2);
            weight += bootWeight;
            weightedSumG += bootWeight * getBootBrakingG(turned, timeMs, timeMs);
        }
        samples.push({ timeS: (timeMs - startMs) / 1000, brakingG: weightedSumG / weight, weight });
    }
    return samples;
}

/**
 * Amplitude of the strongest oscillation in the braking. A skid vibrates far more than it brakes,
 * so each sample is weighted by how quiet its boot is, and what noise would give is subtracted.
 */
export function getGrabbingG(boots: TurnedBoot[], startMs: number, endMs: number): number {
    const samples = readSamples(
        boots,
        startMs + BUILD_UP_SHARE * (endMs - startMs),
        endMs - FADE_MS,
    );
    const getSum = (getValue: (sample: Sample) => number) =>
        samples.reduce((sum, sample) => sum + sample.weight * getValue(sample), 0);
    const weightSum = getSum(() => 1);
    const meanG = getSum((sample) => sample.brakingG) / weightSum;
    const squaredAmplitudes = FREQUENCIES_HZ.map((frequencyHz) => {
        const getComponentG = (wave: (phaseRad: number) => number) =>
            getSum(
                ({ timeS, brakingG }) =>
                    (brakingG - meanG) * wave(2 * Math.PI * frequencyHz * timeS),
            );
        return (2 / weightSum) ** 2 * (getComponentG(Math.sin) ** 2 + getComponentG(Math.cos) ** 2);
    });
    const noiseVariance = 4 / weightSum;
    return Math.sqrt(Math.max(0, Math.max(...squaredAmplitudes) - NOISE_ALLOWANCE * noiseVariance));
}
