import { configureStore, createSlice } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';
import type { PersistedState } from 'redux-persist';

import { buildMessage, SEND_ROUTE } from '@/shared/api/chat/chat.fixtures';
import { buildOrder } from '@/shared/api/orders.fixtures';
import { getEntryHandler } from '@/shared/outbox/defineOutboxAction';
import { createFakeServices, fakeApi, killApp, startTestStore } from '@testing';

import { Persistence } from './Persistence';
import {
  RELEASED_OUTBOX_TYPES,
  VERSION_1_ACCOUNT_SLICES,
  VERSION_1_DEVICE_SLICES,
} from './storedFormats.fixtures';

const RECEIPT_ROUTE = 'POST /orders/order-1/receipts';

/** A stored slice is a JSON object whose values are JSON strings. */
function serializeSlice(state: object, version: number) {
  const fields = Object.entries({ ...state, _persist: { version, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)])),
  );
}

function serializeSlices(keyPrefix: string, slices: Record<string, object>) {
  return Object.entries(slices).map(
    ([name, state]) => [keyPrefix + name, serializeSlice(state, 1)] as const,
  );
}

const VERSION_1_STORAGE = new Map([
  ['accountId', 'user-1'],
  ...serializeSlices('', VERSION_1_DEVICE_SLICES),
  ...serializeSlices('account:user-1:', VERSION_1_ACCOUNT_SLICES),
]);

function startOffline(storedEntries: Map<string, string>) {
  const services = createFakeServices();
  storedEntries.forEach((value, key) => services.storage.entries.set(key, value));
  services.connectivity.setConnected(false);
  return startTestStore({ services });
}

test('the state that version 1 stored is restored whole', async () => {
  const { store } = await startOffline(VERSION_1_STORAGE);

  expect(store.getState()).toMatchObject({
    ...VERSION_1_DEVICE_SLICES,
    ...VERSION_1_ACCOUNT_SLICES,
  });
});

test('the entries that version 1 queued are sent', async () => {
  fakeApi.stub('POST /media', { id: 'media-1' });
  fakeApi.stub(RECEIPT_ROUTE, buildOrder());
  fakeApi.stub(SEND_ROUTE, buildMessage(1));
  const { store, services } = await startOffline(VERSION_1_STORAGE);

  services.connectivity.setConnected(true);

  await waitFor(() => expect(store.getState().outbox.entries).toEqual([]));
  expect(fakeApi.getRequests(RECEIPT_ROUTE)).toMatchObject([
    { body: { amountNgwee: 28_450, isDeclared: false, photoId: 'media-1' } },
  ]);
  expect(fakeApi.getRequests(SEND_ROUTE)).toMatchObject([{ body: { text: 'I have paid' } }]);
});

test('every released outbox action type still has a handler', () => {
  expect(() => RELEASED_OUTBOX_TYPES.forEach(getEntryHandler)).not.toThrow();
});

test('every stored slice except the response cache has a fixture', async () => {
  const { storage } = await killApp(await startOffline(new Map()));

  const keysWithoutFixture = [...storage.entries.keys()].filter(key => !VERSION_1_STORAGE.has(key));

  expect(keysWithoutFixture).toEqual(['account:user-1:api']);
});

test('a corrupt slice is reported, and the others are restored', async () => {
  const { store, services } = await startOffline(
    new Map(VERSION_1_STORAGE).set('account:user-1:cart', '{"items":'),
  );

  expect(services.crashReporter.errors).toHaveLength(1);
  expect(store.getState()).toMatchObject({ ...VERSION_1_ACCOUNT_SLICES, cart: { items: [] } });
});

test.each([
  [1, [2, 3]],
  [2, [3]],
  [3, []],
])('a slice stored at version %i passes through migrations %j', async (version, expectedSteps) => {
  const services = createFakeServices();
  services.storage.entries.set('log', serializeSlice({ steps: [] }, version));
  const createMigration = (step: number) => (state: PersistedState) => {
    const { steps } = state as PersistedState & { steps: number[] };
    return state && { ...state, steps: [...steps, step] };
  };
  const persistence = new Persistence(services);
  const slice = createSlice({ name: 'log', initialState: { steps: [0] }, reducers: {} });
  const migrations = { 2: createMigration(2), 3: createMigration(3) };
  const store = configureStore({
    reducer: persistence.persistForDevice(slice, { version: 3, migrations }),
    middleware: getDefaultMiddleware => getDefaultMiddleware({ serializableCheck: false }),
  });

  await persistence.rehydrateStore(store);
  await persistence.flushChanges();

  expect(services.storage.entries.get('log')).toBe(serializeSlice({ steps: expectedSteps }, 3));
});
