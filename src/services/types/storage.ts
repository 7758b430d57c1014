/** String storage that survives a restart. Compatible with redux-persist's `Storage`. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Encrypted storage for drafts that hold identity data. An unreadable entry reads as null. */
export interface SecureStore extends KeyValueStorage {
  /** Removes every entry. The session token is stored separately and is not affected. */
  clear(): Promise<void>;
}

export interface TokenStore {
  /** Resolves to null if no token is stored or the stored one cannot be decrypted. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
