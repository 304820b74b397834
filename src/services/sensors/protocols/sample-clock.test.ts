import * as fc from 'fast-check';

import { createSampleClock } from './sample-clock';

const SAMPLE = { accelXMg: 0, accelYMg: 0, accelZMg: 0, gyroXDps: 0, gyroYDps: 0, gyroZDps: 0 };
const SAMPLES_PER_NOTIFICATION = 4;
const EPOCH_MS = 1_800_000_000_000;

function createArrivalTimes(durationMs: number, rateHz = 99.26): number[] {
    const intervalMs = (SAMPLES_PER_NOTIFICATION * 1000) / rateHz;
    const length = Math.floor(durationMs / intervalMs);
    return Array.from({ length }, (_, index) => index * intervalMs);
}

function synthesizeTimestamps(arrivalTimesMs: number[]): number[] {
    const assignTimestamps = createSampleClock();
    const samples = Array(SAMPLES_PER_NOTIFICATION).fill(SAMPLE);
    return arrivalTimesMs
        .flatMap((arrivalMs) => assignTimestamps(samples, EPOCH_MS + arrivalMs))
        .map((frame) => frame.timestampMs);
}

function listSteps(timestampsMs: number[]): number[] {
    return timestampsMs.slice(1).map((timestampMs, index) => timestampMs - timestampsMs[index]);
}

test('packed samples are evenly spaced despite a 30 ms connection interval', () => {
    const arrivalTimesMs = createArrivalTimes(10_000).map((timeMs) => Math.ceil(timeMs / 30) * 30);

    expect(new Set(listSteps(synthesizeTimestamps(arrivalTimesMs)))).toEqual(new Set([10, 11]));
});

test.each([98.5, 100.5])('timestamps follow a sensor at %f Hz for ten minutes', (rateHz) => {
    const timestampsMs = synthesizeTimestamps(createArrivalTimes(600_000, rateHz));

    const trueDurationMs = ((timestampsMs.length - 1) * 1000) / rateHz;
    expect(Math.abs(timestampsMs[timestampsMs.length - 1] - trueDurationMs)).toBeLessThan(100);
});

test('3 s of samples delivered in one burst keep their timestamps within 10 ms', () => {
    const steadyTimesMs = createArrivalTimes(10_000);
    const burstTimesMs = steadyTimesMs.map((timeMs) =>
        timeMs > 2000 && timeMs < 5000 ? 5000 : timeMs,
    );

    const expectedMs = synthesizeTimestamps(steadyTimesMs);
    const errorsMs = synthesizeTimestamps(burstTimesMs).map((timestampMs, index) =>
        Math.abs(timestampMs - expectedMs[index]),
    );

    expect(errorsMs).toHaveLength(expectedMs.length);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(10);
});

test('lost samples leave one gap of their duration, at their position', () => {
    const arrivalTimesMs = createArrivalTimes(10_000);
    arrivalTimesMs.splice(50, 25);

    const gaps = listSteps(synthesizeTimestamps(arrivalTimesMs))
        .map((stepMs, index) => ({ stepMs, index }))
        .filter(({ stepMs }) => stepMs > 11);

    expect(gaps).toEqual([{ stepMs: expect.closeTo(1017, -1), index: 199 }]);
});

test('setting the phone clock back does not disturb the timestamps', () => {
    const steadyTimesMs = createArrivalTimes(10_000);
    const shiftedTimesMs = steadyTimesMs.map((timeMs) =>
        timeMs > 5000 ? timeMs - 3_600_000 : timeMs,
    );

    expect(synthesizeTimestamps(shiftedTimesMs)).toEqual(synthesizeTimestamps(steadyTimesMs));
});

test('timestamps increase for any arrival times', () => {
    const property = fc.property(
        fc.array(fc.nat(5000), { maxLength: 60, size: 'max' }),
        (timesMs) => {
            expect(listSteps(synthesizeTimestamps(timesMs)).every((stepMs) => stepMs >= 9)).toBe(
                true,
            );
        },
    );
    fc.assert(property, { seed: 3 });
});
