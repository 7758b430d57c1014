import { stripInvisibleCharacters, type ParseResult } from './parseResult';

export const KWACHA_SYMBOL = 'K';

const NGWEE_PER_KWACHA = 100;
const MAX_KWACHA = 9_999_999;
const MINUS_SIGN = '\u2212';
// A trailing "k" is not accepted: "5k" may mean five thousand.
const CURRENCY_AFFIX = /^(?:zmw|zk|k)\s*|\s*(?:zmw|kwacha)$/gi;
const DECIMAL_POINT_AMOUNT = /^([1-9]\d{0,2}(?:[,\s]\d{3})+|\d*)(?:\.(\d*))?$/;
const DECIMAL_COMMA_AMOUNT = /^([1-9]\d{0,2}(?:[.\s]\d{3})+|\d+),(\d{0,2})$/;

/** Parses a typed amount ("K50", "1,250.75", "50,50") to integer ngwee. */
export function parseKwacha(input: string): ParseResult<number> {
  const text = stripInvisibleCharacters(input).trim().replace(CURRENCY_AFFIX, '');
  if (text === '') {
    return { error: 'amount_empty' };
  }
  if (text.startsWith('-') || text.startsWith(MINUS_SIGN)) {
    return { error: 'amount_negative' };
  }
  const match = DECIMAL_POINT_AMOUNT.exec(text) ?? DECIMAL_COMMA_AMOUNT.exec(text);
  if (!match || !/\d/.test(text)) {
    return { error: 'amount_invalid' };
  }
  const [, integerPart = '', fractionPart = ''] = match;
  if (fractionPart.length > 2) {
    return { error: 'amount_too_precise' };
  }
  const kwacha = Number(integerPart.replace(/\D/g, ''));
  if (kwacha > MAX_KWACHA) {
    return { error: 'amount_too_large' };
  }
  return { value: kwacha * NGWEE_PER_KWACHA + Number(fractionPart.padEnd(2, '0')) };
}

/** Formats the magnitude of `amountNgwee` without a symbol, as an amount field holds it. */
export function formatAmount(amountNgwee: number): string {
  const magnitude = Math.abs(amountNgwee);
  const ngwee = magnitude % NGWEE_PER_KWACHA;
  const kwacha = String((magnitude - ngwee) / NGWEE_PER_KWACHA).replace(/\B(?=(\d{3})+$)/g, ',');
  return ngwee === 0 ? kwacha : `${kwacha}.${String(ngwee).padStart(2, '0')}`;
}

/** Formats integer `amountNgwee` as "K1,284.50", or "K50" when whole. */
export function formatKwacha(amountNgwee: number): string {
  return `${amountNgwee < 0 ? MINUS_SIGN : ''}${KWACHA_SYMBOL}${formatAmount(amountNgwee)}`;
}

/** Formats `amountNgwee` with an explicit sign: "+K36" or "−K500". */
export function formatSignedKwacha(amountNgwee: number): string {
  return `${amountNgwee > 0 ? '+' : ''}${formatKwacha(amountNgwee)}`;
}
