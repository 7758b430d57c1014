import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi, NETWORK_FAILURE, renderScreen } from '@testing';

import { SignInScreen } from './SignInScreen';

const PHONE = '+260971234567';
const REQUEST_CODE = 'POST /auth/request-code';

async function submitPhone(text: string) {
  const app = await renderScreen(SignInScreen, { user: null });
  await fireEventAsync.changeText(screen.getByLabelText('Mobile number'), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

test('requests a code for the normalised number', async () => {
  fakeApi.stub(REQUEST_CODE, { phone: PHONE, resendAfterSeconds: 30 });

  const { navigationActions } = await submitPhone('097-123-4567');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ payload: { name: 'SignInCode' } }]),
  );
  expect(fakeApi.getRequests(REQUEST_CODE)).toMatchObject([{ body: { phone: PHONE } }]);
});

test('refuses a short number without a request', async () => {
  await submitPhone('09712');

  expect(screen.getByRole('alert')).toHaveTextContent(/too short/);
  expect(fakeApi.getRequests(REQUEST_CODE)).toEqual([]);
});

test('keeps the number when the server is unreachable', async () => {
  fakeApi.stub(REQUEST_CODE, NETWORK_FAILURE);

  await submitPhone(PHONE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('97 123 4567');
});

test('does not mark the number invalid when the server is unreachable', async () => {
  fakeApi.stub(REQUEST_CODE, NETWORK_FAILURE);

  await submitPhone(PHONE);
  await screen.findByRole('alert');

  expect(screen.queryByHintText(/No connection/)).toBeNull();
});

test('opens code entry when the number was sent a code recently', async () => {
  fakeApi.stub(
    REQUEST_CODE,
    createErrorResponse(429, 'rate_limited', { details: { retryAfterSeconds: 12 } }),
  );

  const { navigationActions } = await submitPhone(PHONE);

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { payload: { params: { phone: PHONE, resendAfterSeconds: 12 } } },
    ]),
  );
});
