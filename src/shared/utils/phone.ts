import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { stripInvisibleCharacters, type ParseResult } from './parseResult';

export const COUNTRY_PREFIX = '+260';

export type MobileNetwork = 'airtel' | 'mtn' | 'zamtel' | 'zedMobile';

const NATIONAL_NUMBER_LENGTH = 9;
const MOBILE_PREFIX = /^(?:[59][5-8]|7[5-9])/;
/** The second digit of a mobile prefix identifies the network: 97, 77 and 57 are all Airtel. */
const NETWORKS_BY_SECOND_DIGIT: Record<string, MobileNetwork> = {
  5: 'zamtel',
  6: 'mtn',
  7: 'airtel',
  8: 'zedMobile',
};

/** Parses any common spelling of a Zambian mobile number to E.164 ("+260971234567"). */
export function parsePhone(input: string): ParseResult<string> {
  const text = stripInvisibleCharacters(input).trim();
  if (text === '') {
    return { error: 'phone_empty' };
  }
  if (/[a-z]/i.test(text)) {
    return { error: 'phone_invalid' };
  }
  const phone = parsePhoneNumberFromString(text, 'ZM');
  if (phone && !phone.number.startsWith(COUNTRY_PREFIX)) {
    return { error: 'phone_foreign' };
  }
  const digits = getNationalDigits(phone?.number ?? text);
  if (digits.length < NATIONAL_NUMBER_LENGTH) {
    return { error: 'phone_too_short' };
  }
  if (digits.length > NATIONAL_NUMBER_LENGTH) {
    return { error: 'phone_too_long' };
  }
  return MOBILE_PREFIX.test(digits)
    ? { value: COUNTRY_PREFIX + digits }
    : { error: 'phone_not_mobile' };
}

/** Returns the digits of a complete or partial `input` after the country and trunk prefixes. */
function getNationalDigits(input: string): string {
  return input.replace(/\D/g, '').replace(/^(?:(?:00)?260)?0?/, '');
}

/** Returns the network that issued the prefix of a complete or partial `input`. */
export function detectNetwork(input: string): MobileNetwork | undefined {
  const digits = getNationalDigits(input);
  return MOBILE_PREFIX.test(digits) ? NETWORKS_BY_SECOND_DIGIT[digits.charAt(1)] : undefined;
}

/** "97 123 4567": the part of `phone` that follows +260. */
export function formatNationalNumber(phone: string): string {
  return getNationalDigits(phone).replace(/^(\d{2})(\d{3})(\d{4})$/, '$1 $2 $3');
}

/** "+260 97 123 4567" */
export function formatPhone(phone: string): string {
  return `${COUNTRY_PREFIX} ${formatNationalNumber(phone)}`;
}

/** "097 ••• 4567" */
export function maskPhone(phone: string): string {
  const digits = getNationalDigits(phone);
  return `0${digits.slice(0, 2)} ••• ${digits.slice(-4)}`;
}
