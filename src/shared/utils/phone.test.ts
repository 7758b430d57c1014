import { detectNetwork, formatPhone, maskPhone, parsePhone } from './phone';

test.each([
  ['0971234567', '+260971234567'],
  ['971234567', '+260971234567'],
  ['+260 97 123 4567', '+260971234567'],
  ['0961-234-567', '+260961234567'],
  ['(096) 123.4567', '+260961234567'],
  ['260771234567', '+260771234567'],
  ['00260971234567', '+260971234567'],
  ['+26 0971234567', '+260971234567'],
  ['+260 0761234567', '+260761234567'],
  ['\u202a+260 95 1234567\u202c', '+260951234567'],
  ['0571234567', '+260571234567'],
])('parsePhone reads %j as %s', (input, expected) => {
  expect(parsePhone(input)).toEqual({ value: expected });
});

test.each([
  ['  ', 'phone_empty'],
  ['9', 'phone_too_short'],
  ['097123456', 'phone_too_short'],
  ['26097123456', 'phone_too_short'],
  ['09712345678', 'phone_too_long'],
  ['0211234567', 'phone_not_mobile'],
  ['+27821234567', 'phone_foreign'],
  ['O971234567', 'phone_invalid'],
])('parsePhone refuses %j with %s', (input, expected) => {
  expect(parsePhone(input)).toEqual({ error: expected });
});

test.each([
  ['097', 'airtel'],
  ['57', 'airtel'],
  ['+260 76 1', 'mtn'],
  ['0951234567', 'zamtel'],
  ['098', 'zedMobile'],
  ['079', undefined],
  ['09', undefined],
])('detectNetwork maps %j to %s', (input, expected) => {
  expect(detectNetwork(input)).toBe(expected);
});

test('formatPhone groups the digits', () => {
  expect(formatPhone('+260971234567')).toBe('+260 97 123 4567');
});

test('maskPhone hides the middle digits', () => {
  expect(maskPhone('+260971234567')).toBe('097 ••• 4567');
});
