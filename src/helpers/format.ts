import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

import { i18n } from '@/locale/i18n';

import { countDaysBetween, toDayKey, type DayKey } from './day-keys';

dayjs.extend(duration);

/** Shown where a number does not exist yet. */
export const NO_VALUE = '–';

/** "18:42", or "1:18:42" from one hour. */
export function formatStopwatch(durationMs: number): string {
    const elapsed = dayjs.duration(durationMs);
    return elapsed.format(elapsed.asHours() >= 1 ? 'H:mm:ss' : 'm:ss');
}

/** "45 s", "18 min" or "1 h 5 min". */
export function formatActiveTime(durationMs: number): string {
    const elapsed = dayjs.duration(durationMs);
    if (elapsed.asMinutes() < 1) {
        return i18n.t('common:duration.seconds', { seconds: elapsed.seconds() });
    }
    const parts = { hours: Math.floor(elapsed.asHours()), minutes: elapsed.minutes() };
    return i18n.t(parts.hours > 0 ? 'common:duration.hours' : 'common:duration.minutes', parts);
}

export function formatSeconds(durationMs: number): string {
    return dayjs.duration(durationMs).asSeconds().toFixed(1);
}

/** Follows the 12-hour or 24-hour convention of the phone's locale. */
export function formatTimeOfDay(timeMs: number): string {
    return new Date(timeMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Today", "Yesterday", "10 Dec", or "10 Dec 2025" from a year ago. */
export function formatDay(dayKey: DayKey, todayKey: DayKey): string {
    const dayCount = countDaysBetween(dayKey, todayKey);
    if (dayCount === 0) {
        return i18n.t('common:today');
    }
    if (dayCount === 1) {
        return i18n.t('common:yesterday');
    }
    const isWithinYear = dayjs(todayKey).diff(dayKey, 'year') < 1;
    return dayjs(dayKey).format(isWithinYear ? 'D MMM' : 'D MMM YYYY');
}

export function formatLongDay(dayKey: DayKey): string {
    return dayjs(dayKey).format('dddd D MMMM');
}

export function formatDayAndTime(timeMs: number, todayKey: DayKey): string {
    return `${formatDay(toDayKey(timeMs), todayKey)} ${formatTimeOfDay(timeMs)}`;
}

/** "+4", "−4" or "0". */
export function formatDifference(difference: number): string {
    if (difference < 0) {
        return `−${-difference}`;
    }
    return difference > 0 ? `+${difference}` : '0';
}

/** Joins the parts that exist with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
