import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  type MigrationManifest,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';

import type { DeviceServices, KeyValueStorage } from '@/services';

import { accountDataErased } from './sessionSlice';

const ACCOUNT_ID_KEY = 'accountId';

interface Slice<State> {
  reducerPath: string;
  reducer: Reducer<State>;
}

interface SliceConfig<State> extends Partial<PersistConfig<State>> {
  version: number;
  /** By version, the function that converts the stored state of the version before it. */
  migrations?: MigrationManifest;
}

/** Stores slices on the device, either for every user or under one account's id. */
export class Persistence {
  private accountId: string | null = null;
  private persistor: Persistor | null = null;
  private readonly accountKeys: string[] = [];

  constructor(private readonly services: DeviceServices) {}

  /** Returns a reducer whose state is shared by every user and survives sign-out. */
  persistForDevice<State>(slice: Slice<State>, config: SliceConfig<State>): Reducer<State> {
    return this.createReducer(slice, config, this.services.storage);
  }

  /** Returns a reducer whose state belongs to one account and is erased at sign-out. */
  persistForAccount<State>(slice: Slice<State>, config: SliceConfig<State>): Reducer<State> {
    this.accountKeys.push(slice.reducerPath);
    const reducer: Reducer<State> = (state, action) =>
      slice.reducer(accountDataErased.match(action) ? undefined : state, action);
    return this.createReducer({ ...slice, reducer }, config, this.accountStorage);
  }

  /** Returns the account whose state the device holds, also after its session has expired. */
  getAccountId(): string | null {
    return this.accountId;
  }

  /** Selects the account at once, and resolves when the selection is stored. */
  async selectAccount(accountId: string): Promise<void> {
    this.accountId = accountId;
    await this.services.storage.setItem(ACCOUNT_ID_KEY, accountId).catch(this.reportError);
  }

  /** Selects the account that the previous process had selected. */
  async restoreAccount(): Promise<void> {
    const accountId = await this.services.storage.getItem(ACCOUNT_ID_KEY).catch(this.reportError);
    this.accountId = accountId ?? null;
  }

  /** Removes the selected account's stored state and stops writing it. */
  async clearAccount(): Promise<void> {
    const removals = this.accountKeys.map(this.accountStorage.removeItem);
    this.accountId = null;
    await Promise.all([...removals, this.services.storage.removeItem(ACCOUNT_ID_KEY)]);
  }

  /** Loads the stored state into `store` and starts writing its changes. */
  rehydrateStore(store: Store): Promise<void> {
    return new Promise(resolve => {
      this.persistor = persistStore(store, null, resolve);
    });
  }

  /** Resolves once every pending change is written. */
  async flushChanges(): Promise<void> {
    await this.persistor?.flush();
  }

  /** Reads nothing and writes nothing while no account is selected. */
  private readonly accountStorage: KeyValueStorage = {
    getItem: async key =>
      this.accountId === null ? null : this.services.storage.getItem(this.getAccountKey(key)),
    setItem: async (key, value) => {
      if (this.accountId !== null) {
        await this.services.storage.setItem(this.getAccountKey(key), value);
      }
    },
    removeItem: key => this.services.storage.removeItem(this.getAccountKey(key)),
  };

  private readonly reportError = (error: Error): void =>
    this.services.crashReporter.recordError(error);

  private getAccountKey(key: string): string {
    return `account:${this.accountId}:${key}`;
  }

  private createReducer<State>(
    { reducerPath, reducer }: Slice<State>,
    { migrations = {}, ...config }: SliceConfig<State>,
    storage: KeyValueStorage,
  ): Reducer<State> {
    const persistConfig: PersistConfig<State> = {
      key: reducerPath,
      keyPrefix: '',
      storage,
      migrate: createMigrate(migrations),
      // With a timeout, a slow read would count as empty and the stored state be overwritten.
      timeout: 0,
      writeFailHandler: this.reportError,
      ...config,
    };
    // The cast hides the `_persist` bookkeeping field from `RootState`.
    return persistReducer(persistConfig, reducer) as unknown as Reducer<State>;
  }
}
