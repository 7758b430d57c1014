import type { DayHours, WeeklyHours } from '@/shared/api';
import { formatDayHours, stripInvisibleCharacters, WEEKDAYS, type Weekday } from '@/shared/utils';

const TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h ]?([0-5]\d))?\s*(am|pm|hrs?|hours|h)?$/;

export const DEFAULT_DAY_HOURS: DayHours = { openingTime: '08:00', closingTime: '18:00' };

export function buildWeeklyHours(getDayHours: (weekday: Weekday) => DayHours | null): WeeklyHours {
  return Object.fromEntries(
    WEEKDAYS.map(weekday => [weekday, getDayHours(weekday)]),
  ) as WeeklyHours;
}

export const HOURS_PRESETS = {
  allDay: null,
  shop: buildWeeklyHours(weekday => (weekday === 'sunday' ? null : DEFAULT_DAY_HOURS)),
  market: buildWeeklyHours(() => ({ openingTime: '06:00', closingTime: '18:00' })),
  evening: buildWeeklyHours(() => ({ openingTime: '17:00', closingTime: '01:00' })),
};

export type HoursPreset = keyof typeof HOURS_PRESETS;

export const HOURS_PRESET_NAMES = Object.keys(HOURS_PRESETS) as HoursPreset[];

function serializeHours(hours: WeeklyHours | null): string | null {
  return hours && WEEKDAYS.map(weekday => formatDayHours(hours[weekday])).join();
}

export function findHoursPreset(hours: WeeklyHours | null): HoursPreset | undefined {
  return HOURS_PRESET_NAMES.find(
    name => serializeHours(HOURS_PRESETS[name]) === serializeHours(hours),
  );
}

/** Parses a typed time ("8", "830", "17.30", "5 pm", "18hrs") to "HH:MM". */
export function parseTime(input: string): string | undefined {
  const match = TIME_PATTERN.exec(stripInvisibleCharacters(input).trim().toLowerCase());
  if (!match) {
    return undefined;
  }
  const [, hourText, minuteText = '00', suffix] = match;
  const hoursPerCycle = suffix === 'am' || suffix === 'pm' ? 12 : 24;
  if (Number(hourText) > hoursPerCycle) {
    return undefined;
  }
  const hour = (Number(hourText) % hoursPerCycle) + (suffix === 'pm' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
