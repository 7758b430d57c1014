import type { KeyValueStorage, SecureStore, TokenStore } from '@/services';

export class FakeStorage implements SecureStore {
  readonly entries = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.entries.get(key) ?? null;

  setItem = async (key: string, value: string): Promise<void> => {
    this.entries.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.entries.delete(key);
  };

  clear = async (): Promise<void> => this.entries.clear();
}

const TOKEN_KEY = 'token';

export class FakeTokenStore implements TokenStore {
  constructor(private readonly storage: KeyValueStorage = new FakeStorage()) {}

  getToken = (): Promise<string | null> => this.storage.getItem(TOKEN_KEY);

  setToken = (token: string): Promise<void> => this.storage.setItem(TOKEN_KEY, token);

  clearToken = (): Promise<void> => this.storage.removeItem(TOKEN_KEY);
}
