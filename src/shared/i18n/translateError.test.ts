import { en } from './en';
import { i18n } from './i18n';
import { translateError } from './translateError';

test('finds a code in a feature namespace', () => {
  expect(translateError({ code: 'code_expired' })).toBe(en.auth.errors.code_expired);
});

test.each([
  ['capNgwee', 128450, 'K1,284.50'],
  ['retryAfterSeconds', 900, '15 minutes'],
  ['opensAt', '2026-03-04T06:00:00Z', '4 Mar 2026, 08:00'],
  ['productName', 'Salt & <b>', 'Salt & <b>'],
])('formats the detail %s', (key, value, expected) => {
  i18n.addResource('en', 'wallet', 'errors.example', `{{${key}}}`);

  expect(translateError({ code: 'example', details: { [key]: value } })).toBe(expected);
});

test('gives an unlisted missing resource the not-found message', () => {
  expect(translateError({ code: 'example_not_found' })).toBe(en.common.errors.not_found);
});

test.each([
  { code: 'unlisted', message: 'Technical text' },
  new Error('Technical text'),
  undefined,
])('gives %p the generic message', error => {
  expect(translateError(error)).toBe(en.common.errors.unknown);
});

test('no error code is defined in two namespaces', () => {
  const codes = Object.values(en).flatMap(namespace => Object.keys(namespace.errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
