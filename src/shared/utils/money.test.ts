import { formatAmount, formatKwacha, formatSignedKwacha, parseKwacha } from './money';

test.each([
  ['50', 5000],
  ['K50', 5000],
  ['k 50.5', 5050],
  ['1,250.75', 125075],
  ['1 250', 125000],
  ['ZMW 20', 2000],
  ['20 kwacha', 2000],
  ['19.99', 1999],
  ['50,50', 5050],
  ['1.250,50', 125050],
  ['1,250', 125000],
  ['50.', 5000],
  ['.5', 50],
])('parseKwacha reads %j as %d ngwee', (input, expected) => {
  expect(parseKwacha(input)).toEqual({ value: expected });
});

test.each([
  ['', 'amount_empty'],
  ['50.555', 'amount_too_precise'],
  ['-20', 'amount_negative'],
  ['1e3', 'amount_invalid'],
  ['5k', 'amount_invalid'],
  ['.', 'amount_invalid'],
  ['0,500', 'amount_invalid'],
  ['50 50', 'amount_invalid'],
  ['99999999999999999999', 'amount_too_large'],
])('parseKwacha refuses %j with %s', (input, expected) => {
  expect(parseKwacha(input)).toEqual({ error: expected });
});

test.each([
  [0, 'K0'],
  [5, 'K0.05'],
  [5000, 'K50'],
  [128450, 'K1,284.50'],
  [123456789, 'K1,234,567.89'],
  [-50000, '−K500'],
])('formatKwacha writes %d ngwee as %s', (amountNgwee, expected) => {
  expect(formatKwacha(amountNgwee)).toBe(expected);
});

test('formatSignedKwacha prefixes a credit with a plus sign', () => {
  expect(formatSignedKwacha(3600)).toBe('+K36');
});

test.each([1, 1999, 100000, 12345678])('formatAmount of %d ngwee parses back', amountNgwee => {
  expect(parseKwacha(formatAmount(amountNgwee)).value).toBe(amountNgwee);
});
