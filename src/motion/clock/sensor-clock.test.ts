import fc from 'fast-check';

import { createFrame } from '../../../test/support/motion';
import { createSensorClock } from './sensor-clock';

type Delivery = [timestampMs: number, arrivalMs: number];

function align(deliveries: Delivery[]) {
    const aligned: { timestampMs: number; timeMs: number; isAfterGap: boolean }[] = [];
    const clock = createSensorClock(({ timestampMs }, timeMs, isAfterGap) =>
        aligned.push({ timestampMs, timeMs, isAfterGap }),
    );
    for (const [timestampMs, arrivalMs] of deliveries) {
        clock.pushFrame(createFrame(timestampMs), arrivalMs);
    }
    clock.flush();
    return aligned;
}

function deliver(count: number, getDelivery: (sampleMs: number) => Delivery): Delivery[] {
    return Array.from({ length: count }, (_, index) => getDelivery(index * 10));
}

function countGaps(deliveries: Delivery[]): number {
    return align(deliveries).filter(({ isAfterGap }) => isAfterGap).length - 1;
}

test('frames that arrive in bursts get their sampling times back', () => {
    const aligned = align(deliver(400, (ms) => [5000 + ms, Math.ceil(ms / 40) * 40]));

    expect(aligned.map(({ timeMs }) => timeMs)).toEqual(
        deliver(400, (ms) => [ms, 0]).map(([ms]) => ms),
    );
});

test('a backlog at the very start keeps its spacing', () => {
    const aligned = align(deliver(400, (ms) => [ms, Math.max(ms, 3000)]));

    expect([aligned[0].timeMs, aligned[150].timeMs]).toEqual([0, 1500]);
});

test('a clock that drifts by 300 ppm stays aligned after ten minutes', () => {
    const aligned = align(deliver(60_000, (ms) => [Math.round(ms * 0.9997), ms]));

    expect(Math.abs(aligned[59_999].timeMs - 599_990)).toBeLessThan(3);
});

test('a uint32 wrap is no gap', () => {
    expect(countGaps(deliver(200, (ms) => [(2 ** 32 - 1000 + ms) % 2 ** 32, ms]))).toBe(0);
});

test('a restart of the sensor clock is a gap', () => {
    expect(countGaps(deliver(200, (ms) => [ms < 1000 ? 600_000 + ms : ms - 1000, ms]))).toBe(1);
});

test.each([
    [200, 0],
    [210, 1],
])('a step of %i ms makes %i gaps', (stepMs, gapCount) => {
    const deliveries = deliver(200, (ms) => {
        const timeMs = ms < 1000 ? ms : ms + stepMs - 10;
        return [timeMs, timeMs];
    });

    expect(countGaps(deliveries)).toBe(gapCount);
});

test.each([0, 9_000_000])(
    'an outlier timestamp of %i is dropped and changes no time',
    (outlierMs) => {
        const aligned = align(deliver(200, (ms) => [ms === 1000 ? outlierMs : 600_000 + ms, ms]));

        expect(aligned.map(({ timestampMs, timeMs }) => timestampMs - timeMs)).toEqual(
            Array(199).fill(600_000),
        );
    },
);

test('time never runs backward between gaps, whatever arrives', () => {
    const stepArbitrary = fc.oneof(
        { weight: 30, arbitrary: fc.integer({ min: -30, max: 40 }) },
        { weight: 1, arbitrary: fc.integer({ min: -5000, max: 5000 }) },
    );
    const stepsArbitrary = fc.array(fc.tuple(stepArbitrary, fc.nat(60)), {
        minLength: 100,
        maxLength: 400,
    });
    const property = fc.property(stepsArbitrary, (steps) => {
        let timestampMs = 1_000_000;
        let arrivalMs = 0;
        const aligned = align(
            steps.map(([stepMs, waitMs]) => [(timestampMs += stepMs), (arrivalMs += waitMs)]),
        );
        return aligned.every(
            ({ timeMs, isAfterGap }, index) => isAfterGap || timeMs > aligned[index - 1].timeMs,
        );
    });

    expect(fc.check(property, { seed: 1 }).failed).toBe(false);
});
