import {
  formatCountdown,
  formatDateTime,
  formatDay,
  formatDuration,
  formatRelativeTime,
} from './dates';

const NOW = '2026-03-04T10:00:00Z';

test('formatDateTime uses Lusaka time', () => {
  expect(formatDateTime('2026-03-04T22:30:00Z')).toBe('5 Mar 2026, 00:30');
});

test.each([
  ['2026-03-03T22:00:00Z', 'Today'],
  ['2026-03-03T21:59:59Z', 'Yesterday'],
  ['2026-03-04T22:00:00Z', 'Tomorrow'],
  ['2026-03-01T10:00:00Z', 'Sun 1 Mar'],
  ['2025-12-31T10:00:00Z', '31 Dec 2025'],
])('formatDay writes %s as %s', (timestamp, expected) => {
  expect(formatDay(timestamp, NOW)).toBe(expected);
});

test.each([
  ['2026-03-04T10:00:30Z', 'just now'],
  ['2026-03-04T09:59:48Z', '12 seconds ago'],
  ['2026-03-04T09:57:30Z', '2 min ago'],
  ['2026-03-04T09:00:00Z', '1 hour ago'],
  ['2026-03-02T09:00:00Z', '2 days ago'],
  ['2026-02-01T09:00:00Z', '1 Feb 2026'],
])('formatRelativeTime writes %s as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

test.each([
  [-3, '0 seconds'],
  [1, '1 second'],
  [899, '15 minutes'],
  [86_400, '24 hours'],
  [2_592_000, '30 days'],
])('formatDuration writes %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('formatCountdown pads the seconds', () => {
  expect(formatCountdown(845)).toBe('14:05');
});
