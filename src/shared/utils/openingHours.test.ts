import { formatOpeningStatus } from './openingHours';

const SATURDAY_NOON = '2027-03-06T10:00:00Z';

test.each([
  [null, null, 'Open all day'],
  [null, '2027-03-06T16:00:00Z', 'Open until 18:00'],
  ['2027-03-08T06:00:00Z', null, 'Closed until Mon 08:00'],
])('opensAt=%s and closesAt=%s read "%s"', (opensAt, closesAt, expected) => {
  const status = { isOpen: opensAt === null, opensAt, closesAt };

  expect(formatOpeningStatus(status, SATURDAY_NOON)).toBe(expected);
});
