import dayjs from 'dayjs';

/** A local calendar date as `YYYY-MM-DD`. Keys sort and compare as strings. */
export type DayKey = string;

/** Both ends are included. */
export interface DayRange {
    firstDayKey: DayKey;
    lastDayKey: DayKey;
}

const DAY_KEY_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

export function toDayKey(timeMs: number): DayKey {
    return dayjs(timeMs).format(DAY_KEY_FORMAT);
}

/** dayjs parses a date-only string as local time, whereas `new Date` parses it as UTC. */
export function getDayStartMs(dayKey: DayKey): number {
    return dayjs(dayKey).valueOf();
}

/** Adds calendar days, which last 23 or 25 hours at a daylight saving change. */
export function addDays(dayKey: DayKey, dayCount: number): DayKey {
    return dayjs(dayKey).add(dayCount, 'day').format(DAY_KEY_FORMAT);
}

export function countDaysBetween(fromDayKey: DayKey, toDayKey: DayKey): number {
    // Rounded because a day starts at 01:00 in zones that skip midnight for daylight saving.
    return Math.round(dayjs(toDayKey).diff(fromDayKey, 'day', true));
}

export function listDayKeys({ firstDayKey, lastDayKey }: DayRange): DayKey[] {
    const length = countDaysBetween(firstDayKey, lastDayKey) + 1;
    return Array.from({ length }, (_, index) => addDays(firstDayKey, index));
}

/** The `dayCount` days that end with `lastDayKey`. */
export function getTrailingRange(lastDayKey: DayKey, dayCount: number): DayRange {
    return { firstDayKey: addDays(lastDayKey, 1 - dayCount), lastDayKey };
}

/** Monday to Sunday. */
export function getWeekRange(dayKey: DayKey): DayRange {
    const daysUntilSunday = (DAYS_PER_WEEK - dayjs(dayKey).day()) % DAYS_PER_WEEK;
    return getTrailingRange(addDays(dayKey, daysUntilSunday), DAYS_PER_WEEK);
}

export function getMonthRange(dayKey: DayKey): DayRange {
    const day = dayjs(dayKey);
    return {
        firstDayKey: day.startOf('month').format(DAY_KEY_FORMAT),
        lastDayKey: day.endOf('month').format(DAY_KEY_FORMAT),
    };
}
