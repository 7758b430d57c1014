import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Order, WalletTxn } from '@/shared/api';
import { buildOrder } from '@/shared/api/orders.fixtures';
import { fakeApi, NETWORK_FAILURE, pressButton } from '@testing';

import { getTimestamp, renderOrder } from './tracking.fixtures';

const REFUNDED: Partial<Order> = {
  revision: 2,
  closedAt: getTimestamp(0),
  walletEntries: [{ kind: 'refund', reason: 'order_refund', amountNgwee: 44_500 } as WalletTxn],
};

test('cancels after a confirmation and shows the refund', async () => {
  const route = 'POST /orders/:id/cancel';
  fakeApi.stub(
    route,
    buildOrder({ ...REFUNDED, status: 'cancelled', closeReason: 'customer_cancelled' }),
  );
  await renderOrder(buildOrder({ allowedActions: ['cancel'] }));

  await pressButton('Cancel order');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Wrong address' }));
  await pressButton('Yes, cancel order');

  expect(await screen.findByText('Refund succeeded')).toBeOnTheScreen();
  expect(fakeApi.getRequests(route)[0]?.body).toEqual({ reason: 'Wrong address' });
});

test('keeps the typed reason when the cancellation fails', async () => {
  fakeApi.stub('POST /orders/:id/cancel', NETWORK_FAILURE);
  await renderOrder(buildOrder({ allowedActions: ['cancel'] }));
  await pressButton('Cancel order');
  await fireEventAsync.changeText(screen.getByLabelText('In your own words'), 'Going out');

  await pressButton('Yes, cancel order');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Going out')).toBeOnTheScreen();
});

test('shows the reason and the refund of a rejected catalogue order', async () => {
  await renderOrder(
    buildOrder({
      ...REFUNDED,
      type: 'catalogue',
      status: 'rejected',
      storeType: null,
      store: { id: 'store-1', name: 'Kabwata Fresh', logoUrl: null, lat: -15.43, lng: 28.3 },
      closeReason: 'vendor_rejected',
      closeNote: 'Out of stock',
    }),
  );

  expect(await screen.findByText('Kabwata Fresh couldn’t take it.')).toBeOnTheScreen();
  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  expect(screen.getByText('K445 is back in your wallet.')).toBeOnTheScreen();
});

describe('a request delivered under its cap', () => {
  const order = buildOrder({
    status: 'delivered',
    closedAt: getTimestamp(0),
    subtotalNgwee: 34_500,
    refundNgwee: 5500,
    walletEntries: [{ kind: 'refund', reason: 'unspent_cap', amountNgwee: 5500 } as WalletTxn],
  });

  test('explains its refund', async () => {
    await renderOrder(order);

    expect(
      await screen.findByText(/came to K345 of your K400 cap\. K55 is back/),
    ).toBeOnTheScreen();
  });

  test('shows its cost after the refund', async () => {
    await renderOrder(order);

    expect(await screen.findByText('K390')).toBeOnTheScreen();
  });

  test('leads to the wallet', async () => {
    const { navigationActions } = await renderOrder(order);

    await pressButton('Open wallet');

    expect(navigationActions).toMatchObject([{ payload: { params: { screen: 'Wallet' } } }]);
  });
});

test('says that support settled a failed order as delivered', async () => {
  await renderOrder(
    buildOrder({ status: 'failed', closedAt: getTimestamp(0), isSettledAsDelivered: true }),
  );

  expect(await screen.findByText(/charged it as delivered/)).toBeOnTheScreen();
});
