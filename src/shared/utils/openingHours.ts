import type { DayHours, OpeningStatus, WeeklyHours } from '../api/generated';
import { i18n } from '../i18n/i18n';
import { DAY_SECONDS, formatInLusaka, formatTime, getSecondsUntil, type Timestamp } from './dates';

export type Weekday = keyof WeeklyHours;

export const WEEKDAYS: readonly Weekday[] = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

/** "18:00" within 24 hours of `now`, and "Mon 08:00" after that. */
function formatUpcomingTime(timestamp: Timestamp, now: Timestamp): string {
  return getSecondsUntil(timestamp, now) < DAY_SECONDS
    ? formatTime(timestamp)
    : formatInLusaka(timestamp, 'EEE HH:mm');
}

/** "Open all day", "Open until 18:00" or "Closed until Mon 08:00". */
export function formatOpeningStatus({ opensAt, closesAt }: OpeningStatus, now: Timestamp): string {
  if (opensAt) {
    return i18n.t('openingHours.closedUntil', { time: formatUpcomingTime(opensAt, now) });
  }
  return closesAt
    ? i18n.t('openingHours.openUntil', { time: formatUpcomingTime(closesAt, now) })
    : i18n.t('openingHours.allDay');
}

/** "08:00 to 18:00", "Open all day" or "Closed". */
export function formatDayHours(dayHours: DayHours | null): string {
  if (dayHours === null) {
    return i18n.t('openingHours.closed');
  }
  return dayHours.openingTime === dayHours.closingTime
    ? i18n.t('openingHours.allDay')
    : i18n.t('openingHours.range', dayHours);
}
