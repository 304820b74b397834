import { SLOW_STEP_MS } from '../signals/signal';
import { createSegmentRule } from './segment-rule';

function isOpenAfter(...stretches: [rateDps: number, durationMs: number][]): boolean {
    const rule = createSegmentRule();
    const ratesDps = stretches.flatMap(([rateDps, durationMs]) =>
        Array<number>(durationMs / SLOW_STEP_MS).fill(rateDps),
    );
    return ratesDps.map(rule.update)[ratesDps.length - 1];
}

test('a segment opens after 150 ms above 60 °/s', () => {
    expect([isOpenAfter([61, 120]), isOpenAfter([61, 160])]).toEqual([false, true]);
});

test('a dip restarts the time to open', () => {
    expect(isOpenAfter([61, 120], [59, 40], [61, 120])).toBe(false);
});

test('a segment stays open between the two thresholds', () => {
    expect(isOpenAfter([61, 160], [31, 4000])).toBe(true);
});

test('a segment closes after 300 ms below 30 °/s', () => {
    expect([isOpenAfter([61, 160], [29, 280]), isOpenAfter([61, 160], [29, 320])]).toEqual([
        true,
        false,
    ]);
});
