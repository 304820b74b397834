import type { TechniqueId } from '@/catalog/terms';
import type { DetectedElement } from '@/motion/types';

import { computeF1Scores, isCorrect, isFalseAttempt, matchLabels, type Label } from './outcomes';

const MOHAWK: Label = { techniqueId: 'mohawk', startMs: 1000, endMs: 3000 };

function createElement(techniqueId: TechniqueId | null, startMs: number, durationMs = 2000) {
    return { techniqueId, startMs, durationMs } as DetectedElement;
}

test('a second element on one label is a false attempt', () => {
    const outcomes = matchLabels(
        [MOHAWK],
        [createElement('mohawk', 1000), createElement('mohawk', 2000)],
    );

    expect(outcomes.map(isFalseAttempt)).toEqual([false, true]);
});

test('a long element around a label does not take it from the element that fits', () => {
    const [outcome] = matchLabels(
        [MOHAWK],
        [createElement('slalom', 0, 15_000), createElement('mohawk', 1200)],
    );

    expect(isCorrect(outcome)).toBe(true);
});

test('an unrecognized element counts as a miss', () => {
    const outcomes = matchLabels([MOHAWK], [createElement(null, 1000)]);

    expect(computeF1Scores(outcomes)).toEqual([{ techniqueId: 'mohawk', f1: 0 }]);
});

test('a false attempt lowers the F1 of its technique', () => {
    const outcomes = matchLabels(
        [MOHAWK],
        [createElement('mohawk', 1000), createElement('mohawk', 9000)],
    );

    expect(computeF1Scores(outcomes)[0].f1).toBeCloseTo(2 / 3);
});
