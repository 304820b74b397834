import { TECHNIQUES } from '@/catalog/techniques';
import type { TechniqueId } from '@/catalog/terms';

import { detectElements } from '../../../../tools/analyze/detect-elements';
import { IDEAL_SENSORS, TYPICAL_SENSORS } from '../../../../tools/simulator/sensors/conditions';
import { simulateActivity, simulateElement } from '../../../../tools/simulator/simulate-element';

const STOP_IDS = TECHNIQUES.filter(({ family }) => family === 'stop').map(({ id }) => id);

type Options = Partial<Parameters<typeof simulateElement>[0]>;

function detectStop(techniqueId: TechniqueId, options: Options = {}) {
    const { rows, labels } = simulateElement({
        techniqueId,
        seed: 1,
        level: 'beginner',
        ...options,
    });
    return { elements: detectElements(rows), label: labels[0] };
}

describe.each(STOP_IDS)('%s', (techniqueId) => {
    test.each<[string, Options]>([
        ['by a beginner', {}],
        ['by an advanced skater', { level: 'advanced' }],
        ['with the gentlest braking', { faultId: 'weak_braking' }],
        ['without blade vibration', { sensors: IDEAL_SENSORS }],
        ['with a left sensor only', { sensors: { ...TYPICAL_SENSORS, feet: ['left'] } }],
        ['with a right sensor only', { sensors: { ...TYPICAL_SENSORS, feet: ['right'] } }],
    ])('is one attempt %s', (_description, options) => {
        const { elements } = detectStop(techniqueId, options);

        expect(elements.map((element) => element.techniqueId)).toEqual([techniqueId]);
    });

    test('is emitted within 1 s of its end', () => {
        const { elements, label } = detectStop(techniqueId);

        expect(elements[0].emittedAtMs - label.endMs).toBeLessThanOrEqual(1000);
    });
});

test.each(['clockwise', 'counterclockwise'] as const)(
    'a %s hockey stop stores its direction',
    (direction) => {
        expect(detectStop('hockey_stop', { direction }).elements).toMatchObject([{ direction }]);
    },
);

test('a sensor on the gliding foot of a T-stop measures no edge', () => {
    const { elements } = detectStop('t_stop', {
        direction: 'counterclockwise',
        sensors: { ...TYPICAL_SENSORS, feet: ['left'] },
    });

    expect(elements[0].measurements.stop).not.toHaveProperty('edgeAngleDeg');
});

test.each(['lunge', 'spread_eagle', 'rest'] as const)('%s is not a stop', (activityId) => {
    const { rows } = simulateActivity({ activityId, seed: 1 });

    expect(detectElements(rows).filter(({ features }) => features.values.stop)).toEqual([]);
});
