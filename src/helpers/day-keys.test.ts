/** @jest-environment ./test/support/time-zone-environment.js */
import {
    addDays,
    countDaysBetween,
    getDayStartMs,
    getMonthRange,
    getTrailingRange,
    getWeekRange,
    listDayKeys,
    toDayKey,
} from './day-keys';

declare function setTimeZone(name: string): void;

test('23:30 in Los Angeles is the local date, although UTC is a day ahead', () => {
    setTimeZone('America/Los_Angeles');

    expect(toDayKey(Date.parse('2026-06-17T23:30:00-07:00'))).toBe('2026-06-17');
});

test('00:30 in Auckland is the local date, although UTC is a day behind', () => {
    setTimeZone('Pacific/Auckland');

    expect(toDayKey(Date.parse('2026-06-18T00:30:00+12:00'))).toBe('2026-06-18');
});

test('a day starts at local midnight', () => {
    setTimeZone('America/Los_Angeles');

    expect(getDayStartMs('2026-06-17')).toBe(Date.parse('2026-06-17T00:00:00-07:00'));
});

describe.each([
    ['America/Los_Angeles', '2026-03-08'],
    ['America/Los_Angeles', '2026-11-01'],
    ['Pacific/Auckland', '2026-04-05'],
    ['Pacific/Auckland', '2026-09-27'],
    ['America/Santiago', '2026-09-06'],
])('around the daylight saving change in %s on %s', (timeZone, changeDayKey) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([7, 30, 90])('a %i-day window holds that many distinct days', (dayCount) => {
        for (let offset = 0; offset <= dayCount; offset += 1) {
            const lastDayKey = addDays(changeDayKey, offset);
            const dayKeys = listDayKeys(getTrailingRange(lastDayKey, dayCount));

            expect([new Set(dayKeys).size, dayKeys.at(-1)]).toEqual([dayCount, lastDayKey]);
        }
    });

    test('neighboring days are one day apart', () => {
        expect(countDaysBetween(addDays(changeDayKey, -1), changeDayKey)).toBe(1);
        expect(countDaysBetween(changeDayKey, addDays(changeDayKey, 1))).toBe(1);
    });
});

test.each(['2026-12-28', '2026-12-31', '2027-01-03'])(
    'the week of %s runs from Monday to Sunday',
    (dayKey) => {
        expect(getWeekRange(dayKey)).toEqual({
            firstDayKey: '2026-12-28',
            lastDayKey: '2027-01-03',
        });
    },
);

test('February of a leap year ends on the 29th', () => {
    expect(getMonthRange('2028-02-10')).toEqual({
        firstDayKey: '2028-02-01',
        lastDayKey: '2028-02-29',
    });
});
