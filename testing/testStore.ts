import { cleanupAsync } from '@testing-library/react-native';

import type { AppConfig } from '@/config';
import { STORED_USER_KEY } from '@/shared/redux/sessionLifecycle';
import { signedOut, type User } from '@/shared/redux/sessionSlice';
import { getAppStore, type AppStore } from '@/shared/redux/store';

import { createFakeServices, type FakeServices } from '../dev/fakes';
import { addTeardown } from './teardown';

export const TEST_CONFIG: AppConfig = {
  apiUrl: 'http://api.test',
  socketTransports: ['websocket'],
};
export const TEST_TOKEN = 'test-token';

export interface TestAppOptions {
  /** Null starts signed out. The default is the session in `services`, or else a customer. */
  user?: User | null;
  services?: FakeServices;
}

export interface TestApp {
  store: AppStore;
  services: FakeServices;
}

export function buildUser(overrides: Partial<User> = {}): User {
  const lastRole = overrides.lastRole === undefined ? 'customer' : overrides.lastRole;
  return {
    id: 'user-1',
    phone: '+260971000001',
    name: 'Chanda Mwansa',
    roles: lastRole ? [lastRole] : [],
    lastRole,
    photoUrl: null,
    verified: false,
    ratingAvg: null,
    ratingCount: 0,
    completedJobCount: 0,
    locationConsentAt: null,
    deletionRequestedAt: null,
    createdAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}

function flushChanges(store: AppStore): Promise<void> {
  return store.dispatch((_dispatch, _getState, { persistence }) => persistence.flushChanges());
}

function waitForRestore(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    store.subscribe(() => store.getState().session.isRestored && resolve());
  });
}

/** Starts the real store over fake services, without rendering anything. */
export async function startTestStore(options: TestAppOptions = {}): Promise<TestApp> {
  const { user, services = createFakeServices() } = options;
  if (user !== null && (await services.tokenStore.getToken()) === null) {
    await services.tokenStore.setToken(TEST_TOKEN);
    await services.secureStore.setItem(STORED_USER_KEY, JSON.stringify(user ?? buildUser()));
  }
  const store = getAppStore(services, TEST_CONFIG);
  addTeardown(() => {
    services.connectivity.setConnected(false);
    store.dispatch(signedOut());
    flushChanges(store);
  });
  await waitForRestore(store);
  return { store, services };
}

/** Ends `app` like a killed process. Pass the returned services to the next start. */
export async function killApp({ store, services }: TestApp): Promise<FakeServices> {
  await flushChanges(store);
  const nextServices = createFakeServices();
  for (const name of ['storage', 'secureStore'] as const) {
    services[name].entries.forEach((value, key) => nextServices[name].entries.set(key, value));
  }
  nextServices.connectivity.setConnected(services.connectivity.isConnected);
  await cleanupAsync();
  services.connectivity.setConnected(false);
  return { ...nextServices, tokenStore: services.tokenStore, fileStore: services.fileStore };
}
