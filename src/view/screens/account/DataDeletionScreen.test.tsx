import { screen } from '@testing-library/react-native';

import { createErrorResponse, fakeApi, pressButton, renderScreen } from '@testing';

import { buildDeletionState } from './account.fixtures';
import { DataDeletionScreen } from './DataDeletionScreen';

test('each blocker opens the screen that clears it', async () => {
  const state = buildDeletionState({
    activeOrders: [{ id: 'order-1', reference: 'K7M2P', role: 'shopper' }],
    disputedOrders: [{ id: 'order-2', reference: 'B4X9Q', role: 'customer' }],
    availableNgwee: 5000,
    isBalanceBelowMinimum: false,
  });
  fakeApi.stub('GET /me/deletion', state);
  const { navigationActions } = await renderScreen(DataDeletionScreen);

  for (const name of [/K7M2P/, /B4X9Q/, /K50 in your wallet/]) {
    await pressButton(name);
  }

  expect(navigationActions).toMatchObject([
    { payload: { name: 'ActiveJob', params: { orderId: 'order-1' } } },
    { payload: { name: 'ProblemReport', params: { orderId: 'order-2' } } },
    { payload: { name: 'Withdrawal' } },
  ]);
});

test('cancelling the request closes the screen', async () => {
  fakeApi.stub('GET /me/deletion', buildDeletionState({ pendingNgwee: 3600 }));
  fakeApi.stub('DELETE /me/deletion', buildDeletionState({}, { requestedAt: null }));
  const { navigationActions } = await renderScreen(DataDeletionScreen);

  await pressButton('Keep my account');

  expect(await screen.findByText(/^Your account stays/)).toBeOnTheScreen();
  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

test('a refused closing payout shows the reason', async () => {
  const state = buildDeletionState({ availableNgwee: 1500 }, { isClosingPayoutDue: true });
  fakeApi.stub('GET /me/deletion', state);
  fakeApi.stub(
    'POST /me/deletion/closing-payout',
    createErrorResponse(409, 'closing_payout_not_allowed'),
  );
  await renderScreen(DataDeletionScreen);

  await pressButton('Collect K15 and finish');
  await pressButton('Send K15 and delete');

  expect(await screen.findByText(/Your wallet or orders have changed/)).toBeOnTheScreen();
});

test('a closing payout that the provider refused can be collected again', async () => {
  const overrides = { isClosingPayoutDue: true, hasFailedClosingPayout: true };
  fakeApi.stub('GET /me/deletion', buildDeletionState({ availableNgwee: 1500 }, overrides));
  await renderScreen(DataDeletionScreen);

  expect(await screen.findByText('We could not send your K15')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Collect K15 and finish' })).toBeOnTheScreen();
});

test('offers no cancellation after the closing payout', async () => {
  const state = buildDeletionState({ hasUnresolvedTransfer: true }, { isCancellable: false });
  fakeApi.stub('GET /me/deletion', state);
  await renderScreen(DataDeletionScreen);

  await screen.findByText('Almost done');

  expect(screen.queryByRole('button', { name: 'Keep my account' })).toBeNull();
});
