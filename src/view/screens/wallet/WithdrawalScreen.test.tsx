import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, fakeApi, fakeSocket, renderScreen } from '@testing';

import { buildEntry, buildWallet, buildWithdrawalEntry } from './wallet.fixtures';
import { WithdrawalScreen } from './WithdrawalScreen';

const WITHDRAW_ROUTE = 'POST /wallet/withdrawals';

async function renderWithdrawal(wallet = buildWallet(128_450)) {
  fakeApi.stub('GET /wallet', wallet);
  fakeApi.stub(WITHDRAW_ROUTE, buildWithdrawalEntry('pending'));
  fakeApi.stub('GET /wallet/transactions/:id', buildWithdrawalEntry('pending'));
  await renderScreen(WithdrawalScreen);
  await screen.findByLabelText('Amount');
}

function submitAmount(text: string) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  fireEvent.press(screen.getByRole('button', { name: /^Withdraw/ }));
}

async function sendWithdrawal() {
  submitAmount('200');
  fireEvent.press(await screen.findByRole('button', { name: 'Send money' }));
}

async function reportResult(status: 'paid' | 'failed') {
  await screen.findByText('Sending K200');
  const entry = buildWithdrawalEntry(status);
  fakeApi.stub('GET /wallet/transactions/:id', entry);
  await act(async () => fakeSocket.emitToApp('wallet:updated', entry));
}

test.each([
  ['19.99', 'The minimum withdrawal is K20.'],
  ['1,284.51', 'You have only K1,284.50 available.'],
  ['1000.01', 'You can withdraw K1,000 more today. The limit resets at midnight.'],
])('refuses %s beside the field', async (text, expectedMessage) => {
  await renderWithdrawal(buildWallet(128_450, { remainingTodayNgwee: 100_000 }));

  submitAmount(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  [500_000, '1,284.50'],
  [30_000, '300'],
])('“All” with %d ngwee left today enters %s', async (remainingTodayNgwee, expectedText) => {
  await renderWithdrawal(buildWallet(128_450, { remainingTodayNgwee }));

  fireEvent.press(screen.getByRole('button', { name: /^All/ }));

  expect(await screen.findByDisplayValue(expectedText)).toBeOnTheScreen();
});

test('sends nothing when the confirmation is cancelled', async () => {
  await renderWithdrawal();
  submitAmount('200');

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(fakeApi.getRequests(WITHDRAW_ROUTE)).toEqual([]);
});

test('follows a confirmed withdrawal until it is paid', async () => {
  await renderWithdrawal();

  await sendWithdrawal();
  await reportResult('paid');

  expect(await screen.findByText('K200 sent')).toBeOnTheScreen();
  expect(fakeApi.getRequests(WITHDRAW_ROUTE)).toMatchObject([
    { body: { provider: 'airtel', phone: '+260971000001', amountNgwee: 20_000 } },
  ]);
});

test('suggests the account of the last paid withdrawal', async () => {
  fakeApi.stub('GET /wallet/transactions', {
    items: [
      buildWithdrawalEntry('failed', { msisdn: '+260977000111' }),
      buildWithdrawalEntry('paid', { provider: 'mtn', msisdn: '+260966123456' }),
      buildWithdrawalEntry('paid'),
    ],
    nextCursor: null,
  });
  await renderWithdrawal();

  await sendWithdrawal();
  await screen.findByText('Sending K200');

  expect(fakeApi.getRequestBodies(WITHDRAW_ROUTE)).toMatchObject([
    { provider: 'mtn', phone: '+260966123456' },
  ]);
});

test('explains a failed withdrawal and keeps its input for a retry', async () => {
  await renderWithdrawal();
  await sendWithdrawal();
  await reportResult('failed');
  await screen.findByText(/is not registered for Airtel Money/);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByDisplayValue('200')).toBeOnTheScreen();
});

test('shows the server’s refusal when the cached balance was stale', async () => {
  await renderWithdrawal();
  fakeApi.stub(
    WITHDRAW_ROUTE,
    createErrorResponse(422, 'withdrawal_exceeds_balance', {
      fields: { amountNgwee: [] },
      details: { availableNgwee: 5000 },
    }),
  );

  await sendWithdrawal();

  expect(await screen.findByText('You have only K50 available.')).toBeOnTheScreen();
});

test('says why withdrawals are blocked', async () => {
  await renderWithdrawal(buildWallet(128_450, { isBlocked: true }));

  expect(screen.getByText(/Your wallet is on hold/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
});

test('says when pending money arrives if too little is available', async () => {
  const nextCredit = buildEntry();
  fakeApi.clockOffsetMs = Date.parse(nextCredit.createdAt) - Date.now();

  await renderWithdrawal({ ...buildWallet(0), pendingNgwee: 3600, nextCredit });

  expect(screen.getByText('Your next K36 becomes available tomorrow, 10:52.')).toBeOnTheScreen();
});

test('says that the daily limit is reached before an amount is typed', async () => {
  await renderWithdrawal(buildWallet(128_450, { remainingTodayNgwee: 1000 }));

  expect(screen.getByText('You have reached today’s limit')).toBeOnTheScreen();
});
