import { TECHNIQUES } from '@/catalog/techniques';
import { FEET, type Foot, type TechniqueId } from '@/catalog/terms';

import { detectElements } from '../../../../tools/analyze/detect-elements';
import type { FaultId } from '../../../../tools/simulator/faults';
import { createFlyingStart, createGlide } from '../../../../tools/simulator/practice/transitions';
import { streamRows } from '../../../../tools/simulator/recording';
import {
    HARSH_SENSORS,
    IDEAL_SENSORS,
    TYPICAL_SENSORS,
} from '../../../../tools/simulator/sensors/conditions';
import {
    type ElementOptions,
    simulateActivity,
    simulateElement,
} from '../../../../tools/simulator/simulate-element';
import { createSkater, createTextbookVariation } from '../../../../tools/simulator/skater';
import { getChoreography } from '../../../../tools/simulator/techniques/choreographies';
import type { DetectedElement } from '../../types';

const JUMP_IDS = TECHNIQUES.filter(({ family }) => family === 'jump').map(({ id }) => id);

function selectJumps(elements: DetectedElement[]): DetectedElement[] {
    return elements.filter(({ features }) => features.values.jump);
}

function simulateJump(techniqueId: TechniqueId, options: Partial<ElementOptions> = {}) {
    const { rows, labels } = simulateElement({
        techniqueId,
        seed: 1,
        level: 'beginner',
        direction: 'counterclockwise',
        ...options,
    });
    const { takeoffMs = NaN, flightTimeMs = NaN } = labels[labels.length - 1];
    return { rows, takeoffMs, flightTimeMs, landingMs: takeoffMs + flightTimeMs };
}

function measureJump(techniqueId: TechniqueId, options: Partial<ElementOptions> = {}) {
    const [jump] = selectJumps(detectElements(simulateJump(techniqueId, options).rows));
    return jump.measurements.jump;
}

describe.each(JUMP_IDS)('%s', (techniqueId) => {
    const { rows, takeoffMs, flightTimeMs, landingMs } = simulateJump(techniqueId);
    const elements = detectElements(rows);

    test('by a beginner is one attempt, with its entry and its exit', () => {
        expect(elements.map((element) => element.techniqueId)).toEqual([techniqueId]);
    });

    test('is emitted within 1 s of the landing', () => {
        expect(elements[0].emittedAtMs - landingMs).toBeLessThanOrEqual(1000);
    });

    test('has its air time to within 40 ms', () => {
        const errorMs = elements[0].measurements.jump.flightTimeMs - flightTimeMs;

        expect(Math.abs(errorMs)).toBeLessThanOrEqual(40);
    });

    test('has its take-off time to within 60 ms', () => {
        const { startMs, measurements } = elements[0];

        expect(Math.abs(startMs + measurements.jump.takeoffOffsetMs - takeoffMs)).toBeLessThan(60);
    });

    test.each<[string, Partial<ElementOptions>]>([
        ['by an advanced clockwise skater', { level: 'advanced', direction: 'clockwise' }],
        ['without vibration or impacts', { sensors: IDEAL_SENSORS }],
        ['with tilted sensors and lost frames', { sensors: HARSH_SENSORS }],
    ])('is recognized %s', (_description, options) => {
        const jumps = selectJumps(detectElements(simulateJump(techniqueId, options).rows));

        expect(jumps.map((jump) => jump.techniqueId)).toEqual([techniqueId]);
    });
});

test.each<[TechniqueId, number]>([
    ['bunny_hop', 0],
    ['waltz_jump', 0.5],
    ['salchow', 1],
    ['axel', 1.5],
    ['flip', 2],
    ['axel', 2.5],
    ['lutz', 3],
])('%s is counted as %d revolutions', (techniqueId, revolutionCount) => {
    expect(measureJump(techniqueId, { level: 'advanced', revolutionCount })).toMatchObject({
        revolutionCount,
    });
});

test.each<[FaultId, string]>([
    ['two_foot_landing', 'landingHoldMs'],
    ['step_out', 'landingHoldMs'],
    ['shallow_edge', 'takeoffEdgeDeg'],
    ['rushed_entry', 'entryHoldMs'],
    ['low_jump', 'flightTimeMs'],
])('the fault %s lowers %s by a fifth or more', (faultId, name) => {
    const clean = measureJump('salchow', { level: 'advanced' });
    const flawed = measureJump('salchow', { level: 'advanced', faultId });

    expect(flawed[name]).toBeLessThanOrEqual(0.8 * clean[name]);
});

test.each(['clockwise', 'counterclockwise'] as const)(
    'a %s jump stores its direction',
    (direction) => {
        const { rows } = simulateJump('waltz_jump', { direction });

        expect(detectElements(rows)).toMatchObject([{ direction }]);
    },
);

test.each(FEET)('an axel is found with a %s sensor only', (foot) => {
    const { rows } = simulateJump('axel', { sensors: { ...TYPICAL_SENSORS, feet: [foot] } });

    expect(selectJumps(detectElements(rows))).toMatchObject([{ sensorCount: 1 }]);
});

test.each<[TechniqueId, Foot]>([
    ['toe_loop', 'left'],
    ['flip', 'right'],
])('%s is recognized with a sensor on its picking foot only', (techniqueId, foot) => {
    const { rows } = simulateJump(techniqueId, { sensors: { ...TYPICAL_SENSORS, feet: [foot] } });

    expect(selectJumps(detectElements(rows))).toMatchObject([{ techniqueId }]);
});

describe('a recording that starts in motion and ends 300 ms after the landing', () => {
    const { rows, takeoffMs, landingMs } = simulateJump('flip', { level: 'advanced' });
    const clip = rows.filter(
        ({ arrivalMs }) => arrivalMs > takeoffMs - 2000 && arrivalMs < landingMs + 300,
    );
    const jumps = selectJumps(detectElements(clip));

    test('gives the jump', () => {
        expect(jumps.map((jump) => jump.techniqueId)).toEqual(['flip']);
    });

    test('leaves the hold of the landing unmeasured', () => {
        expect(jumps[0].measurements.jump).not.toHaveProperty('landingHoldMs');
    });
});

test.each<TechniqueId>(['toe_loop', 'loop'])(
    'an axel and a %s in combination are two attempts',
    (secondId) => {
        const skater = createSkater(1, { level: 'advanced' });
        const context = { skater, vary: createTextbookVariation(skater), faultId: null };
        const first = getChoreography('axel').build(context);
        const second = getChoreography(secondId).build(context);
        const checkIndex = first.phases.findIndex(({ name }) => name === 'check');
        const phases = [
            createFlyingStart(first),
            createGlide(5),
            ...first.phases.slice(0, checkIndex),
            ...second.phases.filter(({ element }) => element),
        ];

        const jumps = selectJumps(detectElements(streamRows(phases, skater, IDEAL_SENSORS, 1)));

        expect(jumps.map((jump) => jump.techniqueId)).toEqual(['axel', secondId]);
    },
);

test.each<TechniqueId>([
    'upright_spin',
    'two_foot_spin',
    'three_turn',
    'mohawk',
    'hockey_stop',
    'forward_crossovers',
])('%s by an advanced skater is no jump', (techniqueId) => {
    const { rows } = simulateElement({ techniqueId, seed: 1, level: 'advanced' });

    expect(selectJumps(detectElements(rows))).toEqual([]);
});

test.each(['stumble', 'walking'] as const)('%s is no jump', (activityId) => {
    const { rows } = simulateActivity({ activityId, seed: 1 });

    expect(selectJumps(detectElements(rows))).toEqual([]);
});

test('a hop on two feet is Unrecognized, not a bunny hop', () => {
    const { rows } = simulateActivity({ activityId: 'two_foot_hop', seed: 1, level: 'advanced' });

    expect(selectJumps(detectElements(rows))).toMatchObject([{ techniqueId: null }]);
});
