import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeApi, fakeSocket, renderScreen } from '@testing';

import { buildEntry, buildWallet, buildWithdrawalEntry } from './wallet.fixtures';
import { WalletScreen } from './WalletScreen';

const credit = buildEntry();

beforeEach(async () => {
  const entries = [credit, buildWithdrawalEntry('failed')];
  fakeApi.clockOffsetMs = Date.parse(credit.createdAt) - Date.now();
  fakeApi.stub('GET /wallet', { ...buildWallet(128_450), pendingNgwee: 3600, nextCredit: credit });
  fakeApi.stub('GET /wallet/transactions', ({ query }) => ({
    items: entries.filter(entry => entry.kind === (query.kind ?? entry.kind)),
    nextCursor: null,
  }));
  await renderScreen(WalletScreen);
  await screen.findByText('K1,284.50');
});

test('says when a pending credit becomes available, in Lusaka time', async () => {
  expect(await screen.findByText('Available tomorrow, 10:52')).toBeOnTheScreen();
  expect(screen.getByText('Next K36 tomorrow, 10:52')).toBeOnTheScreen();
});

test('filters the entries by kind', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Withdrawals' }));

  expect(await screen.findByText('Returned to your balance')).toBeOnTheScreen();
  expect(screen.queryByText('Shopping job 4F7K2')).not.toBeOnTheScreen();
});

test('updates the balance when the server reports a change', async () => {
  fakeApi.stub('GET /wallet', buildWallet(132_050));

  await act(async () => fakeSocket.emitToApp('wallet:updated', credit));

  expect(await screen.findByText('K1,320.50')).toBeOnTheScreen();
});

test('says when the wallet is on hold', async () => {
  fakeApi.stub('GET /wallet', buildWallet(128_450, { isBlocked: true }));

  await act(async () => fakeSocket.emitToApp('wallet:updated', credit));

  expect(await screen.findByText(/^Your wallet is on hold/)).toBeOnTheScreen();
});
