import type { en } from '../i18n/en';

/** Key of the message under `common:inputErrors` that names the cause of a refusal. */
export type InputErrorCode = keyof typeof en.common.inputErrors;

export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: InputErrorCode };

/** Removes the zero-width and bidirectional control characters that pasted text carries. */
export function stripInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

/** Returns the value of a `result` whose input has already passed validation. */
export function unwrapParseResult<Value>(result: ParseResult<Value>): Value {
  if (result.error !== undefined) {
    throw new Error(`Expected a parsed value, received error=${result.error}`);
  }
  return result.value;
}
