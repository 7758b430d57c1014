import {
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { secureStore, tokenStore } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

test('stores the token so that it is readable while the screen is locked', async () => {
  await tokenStore.setToken('secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('tumako', 'secret', {
    service: 'com.tumako.token',
    storage: 'KeystoreAESGCM_NoAuth',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a token that cannot be decrypted reads as absent', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await tokenStore.getToken()).toBeNull();
});

test('a failed write rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStore.setItem('draft', '{}')).rejects.toThrow('Keychain write failed');
});

test('clearing the secure store keeps the token', async () => {
  jest
    .mocked(getAllGenericPasswordServices)
    .mockResolvedValueOnce(['com.tumako.token', 'com.tumako.secure.draft']);

  await secureStore.clear();

  expect(jest.mocked(resetGenericPassword).mock.calls).toEqual([
    [{ service: 'com.tumako.secure.draft' }],
  ]);
});
