import { stripInvisibleCharacters, type ParseResult } from './parseResult';

const NRC_NUMBER = /^(\d{6})[\s/\\.-]*(\d{2})[\s/\\.-]*(\d)$/;
const ZERO_SERIAL = '000000';

/** Parses a typed National Registration Card number to "123456/11/1". */
export function parseNrcNumber(input: string): ParseResult<string> {
  const text = stripInvisibleCharacters(input).trim();
  if (text === '') {
    return { error: 'nrc_empty' };
  }
  const match = NRC_NUMBER.exec(text);
  if (!match) {
    return { error: 'nrc_invalid' };
  }
  return match[1] === ZERO_SERIAL
    ? { error: 'nrc_zero_serial' }
    : { value: match.slice(1).join('/') };
}

/** Inserts slashes into a partial NRC number. Surplus digits are kept so that parsing fails. */
export function formatNrcInput(input: string): string {
  const digits = input.replace(/\D/g, '');
  return [digits.slice(0, 6), digits.slice(6, 8), digits.slice(8)].filter(Boolean).join('/');
}
