import { i18n } from '../i18n/i18n';
import { stripInvisibleCharacters } from './parseResult';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

/** Trims a typed personal name and collapses its whitespace. */
export function normalizeName(text: string): string {
  return stripInvisibleCharacters(text).trim().replace(/\s+/g, ' ');
}

/** Returns the user-facing message if `text` is too short or too long for a personal name. */
export function validateName(text: string): string | undefined {
  const { length } = normalizeName(text);
  if (length < MIN_NAME_LENGTH) {
    return i18n.t('nameLength.belowMinimum', { length: MIN_NAME_LENGTH });
  }
  return length > MAX_NAME_LENGTH
    ? i18n.t('nameLength.aboveMaximum', { length: MAX_NAME_LENGTH })
    : undefined;
}
