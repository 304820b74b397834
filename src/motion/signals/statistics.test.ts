import { createBootBuffers, createMotionSignals } from './motion-signals';
import { SLOW_STEP_MS } from './signal';
import { getOscillation } from './skating-measures';
import {
    findMaxTimeMs,
    getCorrelation,
    getIntegral,
    getMax,
    getMean,
    getStandardDeviation,
} from './statistics';

/** The window lies across the end of the ring buffer. */
const START_MS = 80_000;
const END_MS = 84_000;

/** Only the left boot has a sensor. `getRollDeg` takes the seconds since `START_MS`. */
function createSignals(getRollDeg: (timeS: number) => number) {
    const left = createBootBuffers();
    for (let timeMs = START_MS; timeMs <= END_MS; timeMs += SLOW_STEP_MS) {
        const index = (timeMs / SLOW_STEP_MS) % left.rollDeg.length;
        left.rollDeg[index] = left.pitchDeg[index] = getRollDeg((timeMs - START_MS) / 1000);
    }
    return createMotionSignals({ left }, { startMs: START_MS, endMs: END_MS });
}

const RAMP = createSignals((timeS) => timeS);

test('a window is clamped to the readable range', () => {
    expect(getMean(RAMP.left.rollDeg, 0, Infinity)).toBeCloseTo(2);
});

test('the integral is in value times seconds', () => {
    expect(getIntegral(RAMP.left.rollDeg, START_MS, END_MS)).toBeCloseTo(8);
});

test('a foot without a sensor reads NaN', () => {
    const results = [getMean, getMax, getStandardDeviation].map((read) =>
        read(RAMP.right.rollDeg, START_MS, END_MS),
    );

    expect(results).toEqual([NaN, NaN, NaN]);
});

test('the mirrored view exchanges the feet and negates the roll', () => {
    expect(findMaxTimeMs(RAMP.mirrored.right.rollDeg, START_MS, END_MS)).toBe(START_MS);
});

test('the mirrored view keeps the sign of the pitch', () => {
    const { rollDeg, pitchDeg } = RAMP.mirrored.right;

    expect(getCorrelation(rollDeg, pitchDeg, START_MS, END_MS)).toBeCloseTo(-1);
});

test('an oscillation of 3 Hz is measured without the slow change under it', () => {
    const signals = createSignals((timeS) => 2 * timeS + 10 * Math.sin(6 * Math.PI * timeS));

    const oscillation = getOscillation(signals.left.rollDeg, START_MS, END_MS);

    expect(Math.abs(oscillation - 10 / Math.SQRT2)).toBeLessThan(1.5);
});
