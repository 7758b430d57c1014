import { format } from 'date-fns/format';

import { i18n } from '../i18n/i18n';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Timestamp = string | number | Date;

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;
const JUST_NOW_SECONDS = 5;
// Africa/Lusaka is UTC+2 all year. A fixed offset avoids Intl time zones, which vary on Hermes.
const LUSAKA_OFFSET_MS = 2 * HOUR_SECONDS * 1000;

/** Returns a Date whose local fields equal Lusaka's wall clock at `timestamp`. */
function toLusakaWallClock(timestamp: Timestamp): Date {
  const shifted = new Date(new Date(timestamp).getTime() + LUSAKA_OFFSET_MS);
  return new Date(
    shifted.getUTCFullYear(),
    shifted.getUTCMonth(),
    shifted.getUTCDate(),
    shifted.getUTCHours(),
    shifted.getUTCMinutes(),
    shifted.getUTCSeconds(),
  );
}

/** Formats `timestamp` in Lusaka time with a date-fns `pattern`. */
export function formatInLusaka(timestamp: Timestamp, pattern: string): string {
  return format(toLusakaWallClock(timestamp), pattern);
}

/** "18:20" */
export function formatTime(timestamp: Timestamp): string {
  return formatInLusaka(timestamp, 'HH:mm');
}

/** "4 Mar 2026" */
export function formatDate(timestamp: Timestamp): string {
  return formatInLusaka(timestamp, 'd MMM yyyy');
}

/** "4 Mar 2026, 18:20" */
export function formatDateTime(timestamp: Timestamp): string {
  return i18n.t('time.dayAndTime', { day: formatDate(timestamp), time: formatTime(timestamp) });
}

/** "2026-03-04" */
export function formatIsoDate(timestamp: Timestamp): string {
  return formatInLusaka(timestamp, 'yyyy-MM-dd');
}

/** Returns the Lusaka days since 1970, for grouping rows by day. */
export function getDayIndex(timestamp: Timestamp): number {
  return Math.floor((new Date(timestamp).getTime() + LUSAKA_OFFSET_MS) / (DAY_SECONDS * 1000));
}

/** Returns the Lusaka hour of `timestamp`, from 0 to 23. */
export function getLusakaHour(timestamp: Timestamp): number {
  return toLusakaWallClock(timestamp).getHours();
}

/** "Today", "Yesterday", "Tomorrow", "Wed 4 Mar", or "4 Mar 2025" in a year other than `now`'s. */
export function formatDay(timestamp: Timestamp, now: Timestamp): string {
  switch (getDayIndex(timestamp) - getDayIndex(now)) {
    case -1:
      return i18n.t('time.yesterday');
    case 0:
      return i18n.t('time.today');
    case 1:
      return i18n.t('time.tomorrow');
    default:
      return formatInLusaka(timestamp, 'yyyy') === formatInLusaka(now, 'yyyy')
        ? formatInLusaka(timestamp, 'EEE d MMM')
        : formatDate(timestamp);
  }
}

/** "Today, 10:52" */
export function formatDayAndTime(timestamp: Timestamp, now: Timestamp): string {
  return i18n.t('time.dayAndTime', { day: formatDay(timestamp, now), time: formatTime(timestamp) });
}

/** Returns the whole seconds from `now` to `timestamp`; negative when `timestamp` is past. */
export function getSecondsUntil(timestamp: Timestamp, now: Timestamp): number {
  return Math.ceil((new Date(timestamp).getTime() - new Date(now).getTime()) / 1000);
}

/** "just now", "12 seconds ago", "2 min ago", "3 hours ago", "2 days ago", then the date. */
export function formatRelativeTime(timestamp: Timestamp, now: Timestamp): string {
  const ageSeconds = -getSecondsUntil(timestamp, now);
  if (ageSeconds < JUST_NOW_SECONDS) {
    return i18n.t('time.justNow');
  }
  if (ageSeconds < MINUTE_SECONDS) {
    return i18n.t('time.secondsAgo', { count: ageSeconds });
  }
  if (ageSeconds < HOUR_SECONDS) {
    return i18n.t('time.minutesAgo', { count: Math.floor(ageSeconds / MINUTE_SECONDS) });
  }
  if (ageSeconds < DAY_SECONDS) {
    return i18n.t('time.hoursAgo', { count: Math.floor(ageSeconds / HOUR_SECONDS) });
  }
  if (ageSeconds < 7 * DAY_SECONDS) {
    return i18n.t('time.daysAgo', { count: Math.floor(ageSeconds / DAY_SECONDS) });
  }
  return formatDate(timestamp);
}

/** "45 seconds", "56 minutes", "3 hours" or "30 days". Negative `seconds` count as zero. */
export function formatDuration(seconds: number): string {
  if (seconds < MINUTE_SECONDS) {
    return i18n.t('time.seconds', { count: Math.max(0, Math.ceil(seconds)) });
  }
  if (seconds < 2 * HOUR_SECONDS) {
    return i18n.t('time.minutes', { count: Math.ceil(seconds / MINUTE_SECONDS) });
  }
  if (seconds < 2 * DAY_SECONDS) {
    return i18n.t('time.hours', { count: Math.round(seconds / HOUR_SECONDS) });
  }
  return i18n.t('time.days', { count: Math.round(seconds / DAY_SECONDS) });
}

/** "14:05" for 845 `seconds`. Negative `seconds` count as zero. */
export function formatCountdown(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.ceil(seconds));
  const minutes = Math.floor(wholeSeconds / MINUTE_SECONDS);
  return `${minutes}:${String(wholeSeconds % MINUTE_SECONDS).padStart(2, '0')}`;
}
