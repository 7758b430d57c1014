import { isYoungerThan } from './age';

test.each([
  ['2012-06-15', '2030-06-14T23:59+02:00', true],
  ['2012-06-15', '2030-06-15T00:30+02:00', false],
  ['2012-02-29', '2030-02-28T23:59+02:00', true],
  ['2012-02-29', '2030-03-01T00:00+02:00', false],
  ['2014-02-28', '2032-02-29T12:00+02:00', false],
  ['2014-03-01', '2032-02-29T12:00+02:00', true],
])('born on %s, at %s, is under 18: %s', (dob, now, expected) => {
  expect(isYoungerThan(dob, 18, now)).toBe(expected);
});
