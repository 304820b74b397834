import { SUBSCORE_NAMES, TECHNIQUE_IDS } from '@/catalog/terms';

import { createMeasurements, createScoringInput } from '../../test/support/scoring-inputs';
import { describeSubscore, listStatistics } from './describe-measurements';

const JUMP_MEASUREMENTS = createMeasurements({
    jump: { landingHoldMs: 520, flightTimeMs: 340, revolutionCount: 1 },
});

test('a subscore is described by its measurement', () => {
    expect(describeSubscore('salchow', 'balance', JUMP_MEASUREMENTS, 'metric')).toBe(
        'landing held 0.5 s',
    );
});

test.each([
    ['metric', '14 cm high'],
    ['imperial', '5.6 in high'],
] as const)('jump power is described as a height in %s units', (units, expectedText) => {
    expect(describeSubscore('salchow', 'power', JUMP_MEASUREMENTS, units)).toBe(expectedText);
});

test('an absent measurement is described as not measured', () => {
    expect(describeSubscore('slalom', 'edge', JUMP_MEASUREMENTS, 'metric')).toBe('not measured');
});

test.each(TECHNIQUE_IDS)('every subscore description of %s shows a number', (techniqueId) => {
    const { measurements } = createScoringInput(techniqueId);

    for (const name of SUBSCORE_NAMES) {
        expect(describeSubscore(techniqueId, name, measurements, 'metric')).toMatch(/\d/);
    }
});

test("a jump's statistics start with its air time", () => {
    expect(listStatistics('salchow', JUMP_MEASUREMENTS, 'metric')).toEqual([
        { label: 'Air time', value: '0.34', unit: 's', phrase: '0.34 s in the air' },
        { label: 'Height', value: '14', unit: 'cm', phrase: '14 cm high' },
        { label: 'Revolutions', value: '1', unit: '', phrase: '1 revolution' },
    ]);
});

test.each([
    ['metric', { value: '14', unit: 'km/h' }],
    ['imperial', { value: '9', unit: 'mph' }],
] as const)('speed on a curve is shown in %s units', (units, expectedSpeed) => {
    const measurements = createMeasurements({ glide: { speedMps: 4 } });

    expect(listStatistics('edge_glide', measurements, units).at(-1)).toMatchObject(expectedSpeed);
});

test('spin revolutions keep one decimal', () => {
    const measurements = createMeasurements({ spin: { revolutionCount: 4.26 } });

    expect(listStatistics('upright_spin', measurements, 'metric')[0].phrase).toBe(
        '4.3 revolutions',
    );
});

test('absent measurements give no statistics', () => {
    expect(listStatistics('slalom', JUMP_MEASUREMENTS, 'metric')).toEqual([]);
});
