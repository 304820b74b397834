import coaching from '@/locale/en/coaching.json';

import {
    BEGINNER_CONTEXT,
    createMeasurements,
    createScoringInput,
} from '../../test/support/scoring-inputs';
import { scoreAttempt } from './score-attempt';
import { isPraise } from './tips';
import type { ScoringInput, SkaterContext } from './types';

const WALTZ_CORRECTIONS = coaching.corrections.waltz_jump;

function getTips(input: ScoringInput, context: Partial<SkaterContext> = {}): string[] {
    return scoreAttempt(input, { ...BEGINNER_CONTEXT, ...context }).feedback;
}

test("a beginner's first tip targets the lowest subscore, whatever the recent averages", () => {
    const input = createScoringInput('waltz_jump', { balance: 'beginner' });

    const tips = getTips(input, { recentAverages: { balance: 50, power: 100 } });

    expect(tips[0]).toBe(WALTZ_CORRECTIONS.balance);
});

test("an advanced skater's first tip targets the subscore furthest below its recent average", () => {
    const input = createScoringInput('waltz_jump', { balance: 'beginner' });

    const tips = getTips(input, { level: 'advanced', recentAverages: { balance: 52, power: 100 } });

    expect(tips[0]).toBe(WALTZ_CORRECTIONS.power);
});

test("an advanced skater's first tip targets the lowest subscore without recent averages", () => {
    const input = createScoringInput('waltz_jump', { rhythm: 'beginner' });

    expect(getTips(input, { level: 'advanced' })[0]).toBe(WALTZ_CORRECTIONS.rhythm);
});

test('two low subscores and a high one give two corrections and then praise', () => {
    const input = createScoringInput('waltz_jump', {
        balance: 'beginner',
        edge: 'worst',
        power: 'best',
    });

    expect(getTips(input)).toEqual([
        WALTZ_CORRECTIONS.edge,
        WALTZ_CORRECTIONS.balance,
        coaching.praise.jump.power,
    ]);
});

test('an attempt with four top subscores gets only praise', () => {
    const input = createScoringInput('bunny_hop', {
        balance: 'best',
        edge: 'best',
        rhythm: 'best',
        power: 'best',
    });

    expect(getTips(input).map(isPraise)).toEqual([true, true]);
});

test('a correction is not praise', () => {
    expect(isPraise(WALTZ_CORRECTIONS.balance)).toBe(false);
});

test('one sensor gives no tip about balance', () => {
    const input = createScoringInput('waltz_jump', { balance: 'worst' });

    expect(getTips({ ...input, sensorCount: 1 })).not.toContain(WALTZ_CORRECTIONS.balance);
});

test('an absent measurement gives no tip about its subscore', () => {
    const input = createScoringInput('waltz_jump');
    delete input.measurements.jump.entryHoldMs;

    expect(getTips(input)).not.toContain(WALTZ_CORRECTIONS.rhythm);
});

test('a jump without air time says so', () => {
    const input = { ...createScoringInput('waltz_jump'), measurements: createMeasurements() };

    expect(getTips(input)[0]).toBe(coaching.noMovement.jump);
});

test('a toe-pick push replaces the edge correction', () => {
    const input = createScoringInput('forward_stroking');
    input.measurements.set.toePushDeg = 28;

    expect(getTips(input)[0]).toBe(coaching.toePush);
});

test.each(['salchow', 'upright_spin'] as const)(
    'a %s in the unexpected direction says so',
    (techniqueId) => {
        const tips = getTips(createScoringInput(techniqueId), { expectedDirection: 'clockwise' });

        expect(tips).toContain(coaching.unexpectedDirection.counterclockwise);
    },
);

test.each(['three_turn', 'forward_crossovers', 'bunny_hop'] as const)(
    'the tips for %s are the same in both directions',
    (techniqueId) => {
        const input = createScoringInput(techniqueId);

        expect(getTips(input, { expectedDirection: 'clockwise' })).toEqual(getTips(input));
    },
);

test('every correction fits two lines of the live screen', () => {
    const corrections = Object.values(coaching.corrections).flatMap((tips) => Object.values(tips));

    expect(corrections.filter((tip) => tip.length > 48)).toEqual([]);
});
