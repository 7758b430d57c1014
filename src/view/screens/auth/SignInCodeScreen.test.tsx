import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildUser, createErrorResponse, fakeApi, NETWORK_FAILURE, renderScreen } from '@testing';

import { SignInCodeScreen } from './SignInCodeScreen';

const PHONE = '+260971234567';
const VERIFY = 'POST /auth/verify';

function renderCodeScreen(resendAfterSeconds = 0) {
  return renderScreen(SignInCodeScreen, {
    user: null,
    params: { phone: PHONE, resendAfterSeconds },
  });
}

async function enterCode() {
  const app = await renderCodeScreen();
  await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), '482913');
  return app;
}

test('asks Android to autofill the SMS code', async () => {
  await renderCodeScreen();

  expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'sms-otp');
});

test('signs in when the last digit is entered', async () => {
  fakeApi.stub(VERIFY, { token: 'new-token', user: buildUser() });

  const { store } = await enterCode();

  await waitFor(() => expect(store.getState().session.token).toBe('new-token'));
  expect(fakeApi.getRequests(VERIFY)).toMatchObject([{ body: { phone: PHONE, code: '482913' } }]);
});

test('clears a wrong code and shows the remaining attempts', async () => {
  const body = { fields: { code: ['mismatch'] }, details: { remainingAttemptCount: 4 } };
  fakeApi.stub(VERIFY, createErrorResponse(422, 'wrong_code', body));

  await enterCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Tries left: 4/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('keeps the code when the server is unreachable', async () => {
  fakeApi.stub(VERIFY, NETWORK_FAILURE);

  await enterCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
});

test('replaces the input with the waiting time when the number is locked', async () => {
  fakeApi.stub(
    VERIFY,
    createErrorResponse(429, 'phone_locked', { details: { retryAfterSeconds: 900 } }),
  );

  await enterCode();

  expect(await screen.findByText(/Try again in 15 minutes/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('sends a new code once the countdown has ended', async () => {
  fakeApi.stub('POST /auth/request-code', { phone: PHONE, resendAfterSeconds: 30 });
  await renderCodeScreen(1);

  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Send a new code' }, { timeout: 10_000 }),
  );

  expect(await screen.findByText(/Ask for a new code in 0:[23]\d/)).toBeOnTheScreen();
});
