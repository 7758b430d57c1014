import type { SecureStore } from '@/services';

/** Keeps entries in sessionStorage, so that they survive a reload and each tab is its own phone. */
export class FakeTabStorage implements SecureStore {
  constructor(private readonly prefix: string) {}

  getItem = async (key: string): Promise<string | null> =>
    sessionStorage.getItem(this.prefix + key);

  setItem = async (key: string, value: string): Promise<void> =>
    sessionStorage.setItem(this.prefix + key, value);

  removeItem = async (key: string): Promise<void> => sessionStorage.removeItem(this.prefix + key);

  clear = async (): Promise<void> =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(this.prefix))
      .forEach(key => sessionStorage.removeItem(key));
}
