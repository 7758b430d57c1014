import { formatDateTime, formatDuration } from '../utils/dates';
import { formatKwacha } from '../utils/money';
import { en } from './en';
import { i18n } from './i18n';

const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function formatDetail(key: string, value: unknown): unknown {
  if (typeof value === 'number' && key.endsWith('Ngwee')) {
    return formatKwacha(value);
  }
  if (typeof value === 'number' && key.endsWith('Seconds')) {
    return formatDuration(value);
  }
  if (typeof value === 'string' && key.endsWith('At')) {
    return formatDateTime(value);
  }
  return value;
}

/**
 * Returns the user-facing message for an API error `{code, details}`.
 *
 * `code` is looked up in the `errors` object of every namespace. `details` are interpolated, with
 * `…Ngwee` formatted as kwacha, `…Seconds` as a duration and `…At` as a Lusaka date and time.
 * Any other value of `error` yields the generic message.
 */
export function translateError(error: unknown): string {
  if (!isRecord(error) || typeof error.code !== 'string') {
    return i18n.t('errors.unknown');
  }
  const defaultValue = i18n.t(
    error.code.endsWith('_not_found') ? 'errors.not_found' : 'errors.unknown',
  );
  const details = Object.entries(isRecord(error.details) ? error.details : {});
  const replace = Object.fromEntries(
    details.map(([key, value]) => [key, formatDetail(key, value)]),
  );
  return i18n.t(`errors.${error.code}`, { ns: NAMESPACES, defaultValue, replace });
}
