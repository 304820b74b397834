import * as fc from 'fast-check';

import { FAMILIES, SKILL_LEVELS, SUBSCORE_NAMES, TECHNIQUE_IDS } from '@/catalog/terms';

import {
    BEGINNER_CONTEXT,
    createMeasurements,
    createScoringInput,
} from '../../test/support/scoring-inputs';
import { combineSubscores, scoreAttempt } from './score-attempt';
import { getSubscoreRule } from './subscore-rules';

test('the score weights balance and edge 0.3, and rhythm and power 0.2', () => {
    expect(combineSubscores({ balance: 68, edge: 88, rhythm: 85, power: 90 })).toBe(82);
});

test('a score of exactly n + 0.5 rounds up', () => {
    expect(combineSubscores({ balance: 1, edge: 4, rhythm: 0, power: 0 })).toBe(2);
});

test('a null balance renormalizes the other three weights', () => {
    expect(combineSubscores({ balance: null, edge: 100, rhythm: 50, power: 0 })).toBe(57);
});

test('one sensor gives a null balance', () => {
    const input = createScoringInput('salchow', { balance: 'worst' });

    const result = scoreAttempt({ ...input, sensorCount: 1 }, BEGINNER_CONTEXT);

    expect(result).toMatchObject({ balance: null, score: 85 });
});

test('the score does not depend on the skill level', () => {
    const input = createScoringInput('three_turn', { edge: 'beginner' });

    const scores = SKILL_LEVELS.map(
        (level) => scoreAttempt(input, { ...BEGINNER_CONTEXT, level }).score,
    );

    expect(scores).toEqual([75, 75, 75]);
});

test.each(TECHNIQUE_IDS)('perfectly steady boots that do not move score 0 as %s', (techniqueId) => {
    const input = createScoringInput(techniqueId, {
        balance: 'best',
        rhythm: 'best',
        power: 'worst',
    });

    expect(scoreAttempt(input, BEGINNER_CONTEXT).score).toBe(0);
});

test('the anchors of every rule are strictly monotonic', () => {
    const nonMonotonicRules = TECHNIQUE_IDS.flatMap((techniqueId) =>
        SUBSCORE_NAMES.map((name) => getSubscoreRule(techniqueId, name)),
    ).filter(({ anchors }) => {
        const signs = anchors.slice(1).map((anchor, index) => Math.sign(anchor - anchors[index]));
        return new Set(signs).size > 1 || signs.includes(0);
    });

    expect(nonMonotonicRules).toEqual([]);
});

test('a subscore that was not measured takes the mean of the others', () => {
    const input = createScoringInput('t_stop', {
        balance: 'best',
        rhythm: 'beginner',
        power: 'best',
    });
    delete input.measurements.stop.edgeAngleDeg;

    expect(scoreAttempt(input, BEGINNER_CONTEXT).edge).toBe(83);
});

test('an element without the power measurement of its new technique scores 0', () => {
    const input = createScoringInput('waltz_jump');
    delete input.measurements.jump.flightTimeMs;

    expect(scoreAttempt(input, BEGINNER_CONTEXT).score).toBe(0);
});

test('a toe-pick push lowers the edge subscore of stroking', () => {
    const input = createScoringInput('forward_stroking');
    input.measurements.set.toePushDeg = 30;

    expect(scoreAttempt(input, BEGINNER_CONTEXT).edge).toBeLessThan(30);
});

test('any subset of measurements gives integers from 0 to 100 and two or three distinct tips', () => {
    const measurementNames = TECHNIQUE_IDS.flatMap((techniqueId) =>
        SUBSCORE_NAMES.map((name) => getSubscoreRule(techniqueId, name).measurement),
    );
    const valueArbitrary = fc.double({ min: 0, max: 10_000, noNaN: true });
    const familyArbitrary = fc.record(
        Object.fromEntries(measurementNames.map((name) => [name, valueArbitrary])),
        { requiredKeys: [] },
    );
    const inputArbitrary = fc.record({
        techniqueId: fc.constantFrom(...TECHNIQUE_IDS),
        measurements: familyArbitrary.map((values) =>
            createMeasurements(Object.fromEntries(FAMILIES.map((family) => [family, values]))),
        ),
        direction: fc.constantFrom('clockwise' as const, 'counterclockwise' as const, null),
        sensorCount: fc.constantFrom(1 as const, 2 as const),
    });

    fc.assert(
        fc.property(inputArbitrary, fc.constantFrom(...SKILL_LEVELS), (input, level) => {
            const result = scoreAttempt(input, { ...BEGINNER_CONTEXT, level });
            const { score, balance, edge, rhythm, power, feedback } = result;

            for (const value of [score, balance ?? 0, edge, rhythm, power]) {
                expect(Number.isInteger(value) && value >= 0 && value <= 100).toBe(true);
            }
            expect([2, 3]).toContain(feedback.length);
            expect(new Set(feedback).size).toBe(feedback.length);
        }),
        { seed: 1, numRuns: 500 },
    );
});
