import { selectIsOnline } from '@/shared/redux/connectionSlice';
import { signedIn, signedOut } from '@/shared/redux/sessionSlice';
import {
  buildUser,
  createDeferred,
  createErrorResponse,
  fakeApi,
  FakeResponse,
  NETWORK_FAILURE,
  startTestStore,
  TEST_TOKEN,
} from '@testing';
import { FakeXMLHttpRequest } from '@testing/FakeXMLHttpRequest';

import { sendRequest } from './sendRequest';

const getNotes = sendRequest({ url: '/notes' });

test('sends the session token and returns the body', async () => {
  fakeApi.stub('GET /notes', { items: [] });
  const { store } = await startTestStore();

  expect(await store.dispatch(getNotes)).toEqual({ data: { items: [] } });
  expect(fakeApi.getRequests('GET /notes')[0]?.headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

test("returns the API's error with its status and fields", async () => {
  const fields = { cursor: ['Invalid.'] };
  fakeApi.stub('GET /notes', createErrorResponse(422, 'validation_error', { fields }));
  const { store } = await startTestStore();

  const { error } = await store.dispatch(getNotes);

  expect(error).toMatchObject({ status: 422, code: 'validation_error', fields });
});

test('gives an error without a JSON body a code', async () => {
  fakeApi.stub('GET /notes', new FakeResponse(500, '<h1>Internal Server Error</h1>'));
  const { store } = await startTestStore();

  const { error } = await store.dispatch(getNotes);

  expect(error).toMatchObject({ status: 500, code: 'unexpected_error' });
});

test('is offline from a network failure until the next response', async () => {
  fakeApi.stub('GET /notes', NETWORK_FAILURE);
  fakeApi.stub('GET /health', {});
  const { store } = await startTestStore({ user: null });

  expect((await store.dispatch(getNotes)).error?.code).toBe('network_error');
  expect(selectIsOnline(store.getState())).toBe(false);

  await store.dispatch(sendRequest({ url: '/health' }));
  expect(selectIsOnline(store.getState())).toBe(true);
});

test.each([200, 401, 403])("treats a captive portal's %i as a network failure", async status => {
  fakeApi.stub('GET /notes', new FakeResponse(status, '<h1>Buy a data bundle</h1>'));
  const { store } = await startTestStore({ user: null });
  jest.spyOn(FakeXMLHttpRequest.prototype, 'getAllResponseHeaders').mockReturnValueOnce('');

  expect((await store.dispatch(getNotes)).error?.code).toBe('network_error');
});

test("a captive portal's 401 leaves the user signed in", async () => {
  fakeApi.stub('GET /notes', new FakeResponse(401, '<h1>Sign in to this network</h1>'));
  const { store } = await startTestStore();
  const getHeaders = jest.spyOn(FakeXMLHttpRequest.prototype, 'getAllResponseHeaders');
  getHeaders.mockReturnValue('');

  await store.dispatch(getNotes);
  getHeaders.mockRestore();

  expect(store.getState().session.token).toBe(TEST_TOKEN);
});

test('a 401 signs the user out', async () => {
  fakeApi.stub('GET /notes', createErrorResponse(401, 'unauthorized'));
  const { store, services } = await startTestStore();

  await store.dispatch(getNotes);

  expect(store.getState().session.user).toBeNull();
  expect(await services.tokenStore.getToken()).toBeNull();
});

test('a late 401 for an earlier session leaves the next user signed in', async () => {
  const response = createDeferred();
  fakeApi.stub('GET /notes', response.promise);
  const { store } = await startTestStore();
  const request = store.dispatch(getNotes);
  store.dispatch(signedOut());
  store.dispatch(signedIn({ token: 'second-token', user: buildUser({ id: 'user-2' }) }));

  response.resolve(createErrorResponse(401, 'unauthorized'));
  await request;

  expect(store.getState().session.user?.id).toBe('user-2');
});
