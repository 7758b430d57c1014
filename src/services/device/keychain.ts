import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore, TokenStore } from '../types/storage';

const ACCOUNT_NAME = 'tumako';
const TOKEN_SERVICE = 'com.tumako.token';
const SECURE_STORE_PREFIX = 'com.tumako.secure.';

async function readSecret(service: string): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  } catch {
    // Decryption throws once the Keystore key is lost, as after a transfer to another phone.
    return null;
  }
}

async function writeSecret(service: string, secret: string): Promise<void> {
  const result = await setGenericPassword(ACCOUNT_NAME, secret, {
    service,
    // Both options keep the entry readable while the screen is locked.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`Keychain write failed: service=${service}`);
  }
}

async function deleteSecret(service: string): Promise<void> {
  await resetGenericPassword({ service });
}

export const tokenStore: TokenStore = {
  getToken: () => readSecret(TOKEN_SERVICE),
  setToken: token => writeSecret(TOKEN_SERVICE, token),
  clearToken: () => deleteSecret(TOKEN_SERVICE),
};

export const secureStore: SecureStore = {
  getItem: key => readSecret(SECURE_STORE_PREFIX + key),
  setItem: (key, value) => writeSecret(SECURE_STORE_PREFIX + key, value),
  removeItem: key => deleteSecret(SECURE_STORE_PREFIX + key),
  async clear() {
    const services = await getAllGenericPasswordServices();
    await Promise.all(
      services.filter(service => service.startsWith(SECURE_STORE_PREFIX)).map(deleteSecret),
    );
  },
};
