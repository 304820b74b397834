import { TECHNIQUES } from '@/catalog/techniques';
import { FAMILIES, type Foot, SUBSCORE_NAMES, type TechniqueId } from '@/catalog/terms';
import type { SensorFrame } from '@/motion/types';

import { FAULT_SUBSCORES } from './faults';
import type { SimulatedRecording, SimulatedRow } from './recording';
import { IDEAL_SENSORS } from './sensors/conditions';
import { type ElementOptions, simulateCircle, simulateElement } from './simulate-element';
import { getChoreography } from './techniques/choreographies';

function simulateIdeal(techniqueId: TechniqueId, options: Partial<ElementOptions> = {}) {
    return simulateElement({
        techniqueId,
        seed: 1,
        direction: 'counterclockwise',
        standstillS: 0,
        sensors: IDEAL_SENSORS,
        ...options,
    });
}

function listLabelledRows(
    { rows, labels: [label] }: SimulatedRecording,
    foot: Foot,
): SimulatedRow[] {
    return rows.filter(
        (row) =>
            row.foot === foot &&
            row.sampleTimeMs >= label.startMs &&
            row.sampleTimeMs < label.endMs,
    );
}

function getMean(rows: SimulatedRow[], getValue: (row: SimulatedRow) => number): number {
    return rows.reduce((sum, row) => sum + getValue(row), 0) / rows.length;
}

function getAccelG({ accelXMg, accelYMg, accelZMg }: SensorFrame): number {
    return Math.hypot(accelXMg, accelYMg, accelZMg) / 1000;
}

describe('a circle at 20° of lean', () => {
    const options = { seed: 1, direction: 'counterclockwise', sensors: IDEAL_SENSORS } as const;
    const rows = listLabelledRows(simulateCircle(options), 'left');

    test('rolls the boot 20° to the left', () => {
        expect(getMean(rows, (row) => row.bootRollDeg)).toBeCloseTo(-20, 0);
    });

    test('gives no sideways acceleration', () => {
        expect(Math.abs(getMean(rows, (row) => row.frame.accelYMg))).toBeLessThan(20);
    });

    test('has a pitch rate of tan(lean) times the yaw rate', () => {
        const ratio =
            getMean(rows, (row) => row.frame.gyroYDps) / getMean(rows, (row) => row.frame.gyroZDps);

        expect(ratio).toBeCloseTo(-Math.tan((20 * Math.PI) / 180), 1);
    });
});

test('a standing skater gives 1 g on the z axis and no rotation', () => {
    const { rows } = simulateIdeal('slalom', { standstillS: 2.5 });

    expect(rows[200].frame).toMatchObject({
        accelXMg: 0,
        accelYMg: 0,
        accelZMg: 1000,
        gyroXDps: 0,
        gyroYDps: 0,
        gyroZDps: 0,
    });
});

test('the same seed gives the same recording', () => {
    const options = { techniqueId: 'mohawk', seed: 7 } as const;

    expect(simulateElement(options)).toEqual(simulateElement(options));
});

test('another seed gives another attempt by the same skater', () => {
    const [first, second] = [1, 2].map((seed) => simulateIdeal('mohawk', { seed, skaterSeed: 1 }));

    expect(first.labels[0].endMs).not.toBe(second.labels[0].endMs);
});

test('a clockwise skater turns the other way on the other foot', () => {
    const options = { level: 'advanced' } as const;
    const original = listLabelledRows(simulateIdeal('three_turn', options), 'left');
    const mirrored = listLabelledRows(
        simulateIdeal('three_turn', { ...options, direction: 'clockwise' }),
        'right',
    );

    // Involuntary motion is not mirrored, and accounts for the remaining difference.
    const differenceDps = getMean(original, (row) => {
        const { frame } = mirrored[original.indexOf(row)];
        return Math.abs(row.frame.gyroZDps + frame.gyroZDps);
    });
    expect(differenceDps).toBeLessThan(0.1 * getMean(original, (row) => row.frame.gyroZDps));
});

test.each<TechniqueId>(['two_foot_spin', 'upright_spin'])(
    '%s rotates by its labelled count',
    (techniqueId) => {
        const recording = simulateIdeal(techniqueId, { revolutionCount: 5 });
        const rows = listLabelledRows(recording, 'left');
        const revolutionCount =
            (getMean(rows, (row) => row.frame.gyroZDps) * rows.length) / 100 / 360;

        expect(recording.labels[0].revolutionCount).toBe(5);
        expect(Math.abs(revolutionCount - 5)).toBeLessThan(0.25);
    },
);

test.each([
    [3, []],
    [4, [4]],
    [11, [8]],
    [12, [8, 4]],
])('%i repetitions are labelled as sets of %j', (repetitionCount, expectedCounts) => {
    const { labels } = simulateIdeal('slalom', { repetitionCount });

    expect(labels.map((label) => label.repetitionCount)).toEqual(expectedCounts);
});

test('the pushes that lead into an element are not labelled', () => {
    const { labels } = simulateIdeal('hockey_stop', { level: 'advanced', standstillS: 1 });

    expect(labels.map((label) => label.techniqueId)).toEqual(['hockey_stop']);
});

test.each<TechniqueId>([
    'forward_stroking',
    'backward_crossovers',
    't_stop',
    'three_turn',
    'mohawk',
])('a beginner stays under 3 g from the first push to the end of %s', (techniqueId) => {
    const { rows } = simulateIdeal(techniqueId, {
        level: 'beginner',
        standstillS: 1,
        repetitionCount: 4,
    });

    expect(Math.max(...rows.map((row) => getAccelG(row.frame)))).toBeLessThan(3);
});

test.each(FAMILIES)('the %s family has a fault for each subscore', (family) => {
    const subscoreNames = TECHNIQUES.filter((technique) => technique.family === family)
        .flatMap((technique) => getChoreography(technique.id).faultIds)
        .map((faultId) => FAULT_SUBSCORES[faultId]);

    expect(new Set(subscoreNames)).toEqual(new Set(SUBSCORE_NAMES));
});

test('a fault leaves the rest of the attempt unchanged', () => {
    const [clean, shallow] = [null, 'shallow_edge' as const].map((faultId) =>
        simulateIdeal('edge_glide', { faultId }),
    );

    expect(shallow.labels).toEqual([{ ...clean.labels[0], faultId: 'shallow_edge' }]);
});

test('a fault of another technique is refused', () => {
    expect(() => simulateIdeal('slalom', { faultId: 'stalling' })).toThrow(
        /faultId of slalom .* received stalling/,
    );
});
