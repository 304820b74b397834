import fc from 'fast-check';

import { KeyframeTrack, MAX_BLEND_S } from './keyframe-track';

const STEP_S = 0.001;
const segments = fc.array(
    fc.record({
        durationS: fc.double({ min: 0.1, max: 2, noNaN: true }),
        value: fc.integer({ min: -1, max: 1 }),
    }),
    { minLength: 1, maxLength: 6 },
);

function sampleTrack(keyframes: { durationS: number; value: number }[]): number[] {
    const track = new KeyframeTrack(0);
    let endS = 0;
    for (const { durationS, value } of keyframes) {
        endS += durationS;
        track.append(endS, value);
    }
    track.append(endS + 1, track.getLastValue());
    const sampleCount = Math.ceil((endS + 2 * MAX_BLEND_S) / STEP_S) + 1;
    return Array.from({ length: sampleCount }, (_, index) =>
        track.evaluate(index * STEP_S - MAX_BLEND_S),
    );
}

function differentiate(values: number[]): number[] {
    return values.slice(1).map((value, index) => (value - values[index]) / STEP_S);
}

function getPeak(values: number[]): number {
    return values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

function checkTracks(check: (values: number[], lastValue: number) => void): void {
    fc.assert(
        fc.property(segments, (keyframes) =>
            check(sampleTrack(keyframes), keyframes[keyframes.length - 1].value),
        ),
        { seed: 1, numRuns: 25 },
    );
}

test('a track never overshoots its keyframes', () => {
    checkTracks((values) => expect(getPeak(values)).toBeLessThanOrEqual(1 + 1e-9));
});

test('a track settles on its last keyframe', () => {
    checkTracks((values, lastValue) => expect(values[values.length - 1]).toBeCloseTo(lastValue, 9));
});

test('the acceleration of a track is continuous', () => {
    // The sharpest corner here changes slope by 40 within +-0.05 s. An unrounded one would give 4e7.
    const maxJerk = 25_000;

    checkTracks((values) =>
        expect(getPeak(differentiate(differentiate(differentiate(values))))).toBeLessThan(maxJerk),
    );
});
