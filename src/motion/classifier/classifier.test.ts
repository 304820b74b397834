import { PROFILES, SENSOR_SETS } from '@/catalog/profiles';
import { TECHNIQUES } from '@/catalog/techniques';
import { TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';

import { detectElements } from '../../../tools/analyze/detect-elements';
import { simulateActivity, simulateElement } from '../../../tools/simulator/simulate-element';
import { ELEMENT_FAMILIES } from '../elements/element-families';
import type { ElementFeatures } from '../types';
import { createClassifier } from './classifier';
import { MIN_CONFIDENCE } from './confidences';
import { rankTechniques } from './rank-techniques';

const SKATER = { skaterSeed: 7, level: 'intermediate', direction: 'counterclockwise' } as const;

function simulateMohawk(seed: number) {
    return simulateElement({ ...SKATER, techniqueId: 'mohawk', seed }).rows;
}

const MOHAWKS = [1, 2, 3, 4, 5, 6].map((seed) => detectElements(simulateMohawk(seed))[0].features);
const TWIZZLES = [1, 2].map(
    (seed) =>
        detectElements(simulateActivity({ ...SKATER, activityId: 'twizzle', seed }).rows)[0]
            .features,
);

function classifyAfter(labels: [ElementFeatures, TechniqueId][], tested: ElementFeatures[]) {
    const classifier = createClassifier(
        labels.map(([features, techniqueId]) => ({ features, techniqueId })),
    );
    return tested.map((features) => classifier.classify(features).techniqueId);
}

describe('bundled profiles', () => {
    test.each(TECHNIQUES)('$id has a two-sensor profile', ({ modelKey }) => {
        expect(PROFILES[modelKey]?.both.length).toBeGreaterThan(0);
    });

    test('profiles name only features that their family computes', () => {
        const unknownNames = TECHNIQUES.flatMap(({ modelKey, family }) =>
            SENSOR_SETS.flatMap((sensorSet) => PROFILES[modelKey]?.[sensorSet] ?? [])
                .flatMap(Object.keys)
                .filter((name) => !(name in ELEMENT_FAMILIES[family].featureSpreads)),
        );

        expect(unknownNames).toEqual([]);
    });

    test('a movement unlike every profile gets a low confidence and no technique', () => {
        const { techniqueId, confidence } = createClassifier([]).classify(TWIZZLES[0]);

        expect([techniqueId, confidence < MIN_CONFIDENCE]).toEqual([null, true]);
    });

    test('features of another version are unrecognized', () => {
        expect(classifyAfter([], [{ ...MOHAWKS[0], version: 0 }])).toEqual([null]);
    });
});

describe('rankTechniques', () => {
    const rankedIds = rankTechniques(MOHAWKS[0], []).map(({ techniqueId }) => techniqueId);

    test('lists every technique once', () => {
        expect([...rankedIds].sort()).toEqual([...TECHNIQUE_IDS].sort());
    });

    test('starts with the detected technique, then the rest of its family', () => {
        expect([rankedIds[0], ...rankedIds.slice(1, 3).sort()]).toEqual([
            'mohawk',
            'three_turn',
            'two_foot_turn',
        ]);
    });
});

describe('personal examples', () => {
    test('one relabel renames a later replay of that movement, across families', () => {
        const examples = [{ techniqueId: 'waltz_jump' as const, features: MOHAWKS[0] }];
        const replay = simulateMohawk(1).map((row) => ({ ...row, arrivalMs: row.arrivalMs + 17 }));

        expect(detectElements(replay, { examples })).toMatchObject([{ techniqueId: 'waltz_jump' }]);
    });

    test('one relabel of an unrecognized movement names the next attempt at it', () => {
        expect(classifyAfter([[TWIZZLES[0], 'upright_spin']], [TWIZZLES[1]])).toEqual([
            'upright_spin',
        ]);
    });

    test('one mistaken relabel leaves the other attempts of that technique alone', () => {
        expect(classifyAfter([[MOHAWKS[0], 'three_turn']], MOHAWKS.slice(1))).toEqual(
            Array(5).fill('mohawk'),
        );
    });

    test('three relabels that agree overrule a confident profile', () => {
        const labels = MOHAWKS.slice(0, 3).map((features): [ElementFeatures, TechniqueId] => [
            features,
            'three_turn',
        ]);

        expect(classifyAfter(labels, MOHAWKS.slice(3))).toEqual(Array(3).fill('three_turn'));
    });

    test('two right examples outvote a mistaken one even for its own movement', () => {
        const labels: [ElementFeatures, TechniqueId][] = [
            [MOHAWKS[0], 'three_turn'],
            [MOHAWKS[1], 'mohawk'],
            [MOHAWKS[2], 'mohawk'],
        ];

        expect(classifyAfter(labels, [MOHAWKS[0]])).toEqual(['mohawk']);
    });

    test('an example of another feature version is ignored', () => {
        expect(classifyAfter([[{ ...MOHAWKS[0], version: 0 }, 'axel']], [MOHAWKS[0]])).toEqual([
            'mohawk',
        ]);
    });
});
