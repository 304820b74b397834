import { TECHNIQUE_IDS, type TechniqueId } from '@/catalog/terms';

import { TYPICAL_SENSORS } from './sensors/conditions';
import { simulatePractice, streamPractice } from './simulate-practice';

describe('a ten-minute practice', () => {
    // The ground truth does not depend on the sensors, and is much quicker to generate without them.
    const sensors = { ...TYPICAL_SENSORS, feet: [] };
    const { labels, activities } = simulatePractice({ seed: 1, durationS: 600, sensors });

    test('covers the whole catalog', () => {
        expect(new Set(labels.map((label) => label.techniqueId))).toEqual(new Set(TECHNIQUE_IDS));
    });

    test('has no attempt that overlaps another or an activity', () => {
        const spans = [...labels, ...activities].sort(
            (first, second) => first.startMs - second.startMs,
        );

        expect(spans.slice(1).filter((span, index) => span.startMs < spans[index].endMs)).toEqual(
            [],
        );
    });

    test('leaves over 1.5 s before each attempt that is not part of a longer series', () => {
        const crowdedLabels = labels
            .slice(1)
            .filter(
                (label, index) =>
                    label.repetitionCount === undefined &&
                    label.startMs - labels[index].endMs <= 1500,
            );

        expect(crowdedLabels).toEqual([]);
    });
});

test('an endless practice reads its techniques only as they are skated', () => {
    let readCount = 0;
    function* repeatSlalom(): Generator<TechniqueId> {
        for (;;) {
            readCount += 1;
            yield 'slalom';
        }
    }
    const { rows } = streamPractice({ seed: 1, durationS: Infinity, techniqueIds: repeatSlalom() });

    for (const row of rows) {
        if (row.arrivalMs > 5000) {
            break;
        }
    }

    expect(readCount).toBe(1);
});

test('a duration that is not positive is refused', () => {
    expect(() => streamPractice({ seed: 1, durationS: NaN })).toThrow(
        'durationS must be positive, received NaN',
    );
});
