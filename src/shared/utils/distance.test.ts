import { formatDistance, getDistanceMeters } from './distance';

test('getDistanceMeters measures one degree of latitude', () => {
  expect(getDistanceMeters({ lat: -15, lng: 28 }, { lat: -16, lng: 28 })).toBeCloseTo(111_195, 0);
});

test.each([
  [0, '0.1 km'],
  [640, '0.6 km'],
  [3000, '3.0 km'],
  [12_400, '12 km'],
])('formatDistance writes %d meters as %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});
