import { formatNrcInput, parseNrcNumber } from './nrc';

test.each([
  ['123456/11/1', '123456/11/1'],
  ['123456111', '123456/11/1'],
  ['123456-11-1', '123456/11/1'],
  [' 012345 / 61 / 1 ', '012345/61/1'],
])('parseNrcNumber reads %j as %s', (input, expected) => {
  expect(parseNrcNumber(input)).toEqual({ value: expected });
});

test.each([
  ['', 'nrc_empty'],
  ['12345/11/1', 'nrc_invalid'],
  ['12345/611/1', 'nrc_invalid'],
  ['000000/11/1', 'nrc_zero_serial'],
])('parseNrcNumber refuses %j with %s', (input, expected) => {
  expect(parseNrcNumber(input)).toEqual({ error: expected });
});

test.each([
  ['123456', '123456'],
  ['123456/', '123456'],
  ['1234561', '123456/1'],
  ['123456-11-1', '123456/11/1'],
  ['1234561119', '123456/11/19'],
])('formatNrcInput writes %j as %s', (input, expected) => {
  expect(formatNrcInput(input)).toBe(expected);
});
