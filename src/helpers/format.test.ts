import { formatActiveTime, formatDay, formatDifference, formatStopwatch } from './format';

test.each([
    [999, '0:00'],
    [1_122_000, '18:42'],
    [3_605_000, '1:00:05'],
])('%i ms on the stopwatch is %s', (durationMs, expectedText) => {
    expect(formatStopwatch(durationMs)).toBe(expectedText);
});

test.each([
    [45_000, '45 s'],
    [1_122_000, '18 min'],
    [3_900_000, '1 h 5 min'],
])('%i ms of active time is %s', (durationMs, expectedText) => {
    expect(formatActiveTime(durationMs)).toBe(expectedText);
});

test.each([
    ['2027-01-01', 'Today'],
    ['2026-12-31', 'Yesterday'],
    ['2026-01-02', '2 Jan'],
    ['2026-01-01', '1 Jan 2026'],
])('on 1 January 2027, %s is "%s"', (dayKey, expectedText) => {
    expect(formatDay(dayKey, '2027-01-01')).toBe(expectedText);
});

test.each([
    [4, '+4'],
    [0, '0'],
    [-4, '−4'],
])('a difference of %i is %s', (difference, expectedText) => {
    expect(formatDifference(difference)).toBe(expectedText);
});
