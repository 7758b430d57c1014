import { i18n } from '@/shared/i18n';
import { formatDayAndTime, type Timestamp } from '@/shared/utils';

/** "tomorrow, 08:10": a day and time for the middle of a sentence. */
export function formatReleaseTime(availableAt: Timestamp, now: Timestamp): string {
  const text = formatDayAndTime(availableAt, now);
  const relativeDays = [i18n.t('time.today'), i18n.t('time.tomorrow')];
  return relativeDays.some(day => text.startsWith(day)) ? text.toLowerCase() : text;
}
