import { TECHNIQUES } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';

import { detectElements } from '../../../../tools/analyze/detect-elements';
import { TYPICAL_SENSORS } from '../../../../tools/simulator/sensors/conditions';
import { simulateActivity, simulateElement } from '../../../../tools/simulator/simulate-element';

const SET_IDS = TECHNIQUES.filter(({ family }) => family === 'set').map(({ id }) => id);

type Options = Partial<Parameters<typeof simulateElement>[0]>;

function detectSets(techniqueId: TechniqueId, options: Options = {}) {
    const { rows, labels } = simulateElement({
        techniqueId,
        seed: 1,
        level: 'beginner',
        repetitionCount: 6,
        ...options,
    });
    return { elements: detectElements(rows), labels };
}

function listRepetitionCounts(techniqueId: TechniqueId, repetitionCount: number): number[] {
    const { elements } = detectSets(techniqueId, { repetitionCount });
    return elements.map(({ measurements }) => measurements.set.repetitionCount);
}

describe.each(['beginner', 'advanced'] as const)('at the %s level', (level) => {
    test.each(SET_IDS)('six repetitions of %s are one attempt, counted within 1', (techniqueId) => {
        const { elements } = detectSets(techniqueId, { level });

        expect(elements.map((element) => element.techniqueId)).toEqual([techniqueId]);
        expect(Math.abs(elements[0].measurements.set.repetitionCount - 6)).toBeLessThanOrEqual(1);
    });
});

test.each(SET_IDS)('%s is recognized with one sensor', (techniqueId) => {
    const { elements } = detectSets(techniqueId, {
        sensors: { ...TYPICAL_SENSORS, feet: ['left'] },
    });

    expect(elements.map((element) => element.techniqueId)).toEqual([techniqueId]);
});

test.each(['clockwise', 'counterclockwise'] as const)(
    '%s crossovers store their direction',
    (direction) => {
        const { elements } = detectSets('forward_crossovers', { direction });

        expect(elements).toMatchObject([{ techniqueId: 'forward_crossovers', direction }]);
    },
);

test('swizzles have no direction', () => {
    expect(detectSets('forward_swizzles').elements).toMatchObject([{ direction: null }]);
});

test('a remainder of five repetitions is a second set', () => {
    expect(listRepetitionCounts('forward_swizzles', 13)).toEqual([8, 5]);
});

test('a remainder of three repetitions is not a set', () => {
    expect(listRepetitionCounts('forward_swizzles', 11)).toEqual([8]);
});

test('three strokes are not a set', () => {
    expect(listRepetitionCounts('forward_stroking', 3)).toEqual([]);
});

test('the steps of a bunny hop do not complete a set with the strokes before it', () => {
    const { rows } = simulateElement({ techniqueId: 'bunny_hop', seed: 703, level: 'beginner' });

    expect(detectElements(rows).map((element) => element.techniqueId)).toEqual(['bunny_hop']);
});

test('a set that ends in a glide is emitted within 2 s', () => {
    const { elements, labels } = detectSets('slalom');

    expect(elements[0].emittedAtMs - labels[0].endMs).toBeLessThanOrEqual(2000);
});

test.each(['backward_swizzles', 'walking', 'toe_steps', 'leg_swings'] as const)(
    '%s is not counted',
    (activityId) => {
        const { rows } = simulateActivity({ activityId, seed: 1 });

        expect(detectElements(rows).filter((element) => element.techniqueId)).toEqual([]);
    },
);
