import type { Phase } from './model/phase';
import { type SimulatedRow, streamRows } from './recording';
import { HARSH_SENSORS, IDEAL_SENSORS, type SensorConditions } from './sensors/conditions';
import { createSkater } from './skater';

const STANDSTILL: Phase[] = [{ name: 'stand', durationS: 10 }];
const HOP: Phase[] = [
    { name: 'stand', durationS: 1 },
    { name: 'flight', durationS: 0.4, isAirborne: true },
    { name: 'stand', durationS: 1 },
];

function recordLeftFoot(
    conditions: Partial<SensorConditions>,
    phases = STANDSTILL,
): SimulatedRow[] {
    return [
        ...streamRows(
            phases,
            createSkater(1),
            { ...IDEAL_SENSORS, feet: ['left'], ...conditions },
            1,
        ),
    ];
}

test('a boot in free flight reads no acceleration', () => {
    const apex = recordLeftFoot({}, HOP).find((row) => row.sampleTimeMs === 1200);

    expect(Math.abs(apex?.frame.accelZMg ?? NaN)).toBeLessThan(20);
});

test('a landing shock is clipped at the range of the accelerometer', () => {
    const rows = recordLeftFoot({ impactScale: 5, accelRangesG: [8] }, HOP);

    expect(Math.max(...rows.map((row) => row.frame.accelZMg))).toBe(8000);
});

test('a tilted sensor at rest reads gravity along its own roll', () => {
    const [{ frame, sensorRollDeg, bootRollDeg }] = recordLeftFoot({
        maxTiltDeg: 45,
        maxTwistDeg: 15,
    });

    expect(bootRollDeg).toBeCloseTo(0);
    expect(Math.abs(sensorRollDeg)).toBeGreaterThan(1);
    expect(frame.accelYMg).toBe(Math.round(1000 * Math.sin((sensorRollDeg * Math.PI) / 180)));
});

test('a sensor samples at its own rate', () => {
    expect(recordLeftFoot({ sampleRatesHz: [104] }).length / 10).toBeCloseTo(104, 0);
});

test('a wrapping clock restarts from 0 once', () => {
    const timestampsMs = recordLeftFoot({ hasClockWrap: true }).map((row) => row.frame.timestampMs);

    const restartsMs = timestampsMs.filter(
        (timestampMs, index) => timestampMs < timestampsMs[index - 1],
    );

    expect(restartsMs).toHaveLength(1);
    expect(restartsMs[0]).toBeLessThan(10);
});

test('a lossy link drops its share of frames', () => {
    expect(recordLeftFoot({ lossRatio: 0.1 }).length / recordLeftFoot({}).length).toBeCloseTo(
        0.9,
        1,
    );
});

test('rows of both sensors are in arrival order', () => {
    const arrivalsMs = [...streamRows(STANDSTILL, createSkater(1), HARSH_SENSORS, 1)].map(
        (row) => row.arrivalMs,
    );

    expect(arrivalsMs).toEqual([...arrivalsMs].sort((first, second) => first - second));
});

test('a phase without duration is refused after the start', () => {
    expect(() => recordLeftFoot({}, [...STANDSTILL, { name: 'blink', durationS: 0 }])).toThrow(
        'durationS of phase "blink" must be positive, received 0',
    );
});
