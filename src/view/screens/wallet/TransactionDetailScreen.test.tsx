import { screen } from '@testing-library/react-native';

import type { WalletTxn } from '@/shared/api';
import { fakeApi, pressButton, renderScreen } from '@testing';

import { TransactionDetailScreen } from './TransactionDetailScreen';
import { buildEntry, buildWithdrawalEntry } from './wallet.fixtures';

function renderDetail(entry: WalletTxn) {
  fakeApi.stub('GET /wallet/transactions/:id', entry);
  return renderScreen(TransactionDetailScreen, { params: { transactionId: entry.id } });
}

test('promises no date for a credit that a dispute holds', async () => {
  await renderDetail(buildEntry({ isHeld: true }));

  expect(await screen.findByText(/A problem was reported on this order/)).toBeOnTheScreen();
  expect(screen.queryByText('Becomes available')).not.toBeOnTheScreen();
});

test('explains a credit that a dispute reduced', async () => {
  await renderDetail(buildEntry({ amountNgwee: 1600, deductedNgwee: 2000 }));

  expect(await screen.findByText(/This was K36.*K20 of it went back/)).toBeOnTheScreen();
});

test('does not link a promoter to the buyer’s receipt', async () => {
  await renderDetail(buildEntry({ reason: 'commission' }));

  expect(await screen.findByText(/Someone ordered through your link/)).toBeOnTheScreen();
  expect(screen.queryByText('View receipt')).not.toBeOnTheScreen();
});

test('copies the reference that the provider was given', async () => {
  const { services } = await renderDetail(buildWithdrawalEntry('paid'));

  await pressButton('Copy reference');

  expect(services.clipboard.history).toEqual(['withdrawal-1']);
});

test.each([
  ['receipt_reimbursement', 'ActiveJob'],
  ['delivery_earning', 'CourierJob'],
] as const)('links an entry with reason %s to %s', async (reason, expectedRoute) => {
  const { navigationActions } = await renderDetail(buildEntry({ reason }));

  await pressButton('View job');

  expect(navigationActions).toMatchObject([
    { payload: { name: expectedRoute, params: { orderId: 'order-1' } } },
  ]);
});
