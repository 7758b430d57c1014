import { parseTime } from './hours';

test.each([
  ['8', '08:00'],
  ['18', '18:00'],
  ['830', '08:30'],
  ['1730', '17:30'],
  ['17.30', '17:30'],
  ['07:05', '07:05'],
  ['18hrs', '18:00'],
  ['5 PM', '17:00'],
  ['12am', '00:00'],
  ['24:00', '00:00'],
  ['', undefined],
  ['25', undefined],
  ['8:75', undefined],
  ['17pm', undefined],
])('parseTime(%j) is %p', (input, expected) => {
  expect(parseTime(input)).toBe(expected);
});
