import { calculateCommission, parseCommissionPct, parseStock } from './productInput';

test.each([
  ['0', 0],
  [' 12 ', 12],
  ['1,200', 1200],
  ['1 200', 1200],
  ['', undefined],
  ['2.5', undefined],
  ['2,5', undefined],
  ['-3', undefined],
  ['100000', undefined],
])('parseStock(%j) is %p', (input, expected) => {
  expect(parseStock(input)).toBe(expected);
});

test.each([
  ['', 0],
  ['30', 30],
  ['12,5', 12.5],
  [' 12.5 % ', 12.5],
  ['30.01', undefined],
  ['1.234', undefined],
  ['-5', undefined],
  ['.', undefined],
])('parseCommissionPct(%j) is %p', (input, expected) => {
  expect(parseCommissionPct(input)).toBe(expected);
});

test.each([
  [3333, 12.5, 416],
  [10_000, 4.35, 435],
])('the commission on %i ngwee at %d percent is %i ngwee', (priceNgwee, rate, expected) => {
  expect(calculateCommission(priceNgwee, rate)).toBe(expected);
});
