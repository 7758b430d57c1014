import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';

import { createCameraPermission, createLocationPermission } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;

test('requests fine and coarse location together, and never background location', async () => {
  await createLocationPermission().requestPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])('fine %s with coarse %s is %s', async (fine, coarse, expected) => {
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: fine,
    [ACCESS_COARSE_LOCATION]: coarse,
  });

  expect(await createLocationPermission().requestPermission()).toBe(expected);
});

test.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
] as const)(
  'after a blocked request, a check that returns %s reads as %s',
  async (status, expected) => {
    const permission = createCameraPermission();
    jest.mocked(request).mockResolvedValueOnce('blocked');
    await permission.requestPermission();

    jest.mocked(check).mockResolvedValueOnce(status);

    expect(await permission.getPermission()).toBe(expected);
  },
);
