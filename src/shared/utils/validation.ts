import { i18n } from '../i18n/i18n';
import { formatKwacha, parseKwacha } from './money';
import type { ParseResult } from './parseResult';
import { parsePhone } from './phone';

/** Inclusive bounds. */
export interface AmountRange {
  minNgwee?: number;
  maxNgwee?: number;
}

/** Returns the user-facing message for a refused input, or undefined if it was parsed. */
export function translateParseError({ error }: ParseResult<unknown>): string | undefined {
  return error && i18n.t(`inputErrors.${error}`);
}

/** Returns the user-facing message if `text` is not a Zambian mobile number. */
export function validatePhone(text: string): string | undefined {
  return translateParseError(parsePhone(text));
}

/** Returns the user-facing message if `text` is not an amount from `minNgwee` to `maxNgwee`. */
export function validateAmount(
  text: string,
  { minNgwee = 0, maxNgwee = Infinity }: AmountRange = {},
): string | undefined {
  const result = parseKwacha(text);
  if (result.error !== undefined) {
    return translateParseError(result);
  }
  if (result.value < minNgwee) {
    return i18n.t('amountRange.belowMinimum', { amount: formatKwacha(minNgwee) });
  }
  if (result.value > maxNgwee) {
    return i18n.t('amountRange.aboveMaximum', { amount: formatKwacha(maxNgwee) });
  }
  return undefined;
}
