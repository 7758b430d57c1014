import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOME_ADDRESS, stubAddresses } from '@/shared/api/addresses.fixtures';
import { buildQuote, buildStore } from '@/shared/api/catalogue.fixtures';
import { buildOrder, buildOrderItem } from '@/shared/api/orders.fixtures';
import { cartDraftChanged, cartQuantityChanged, cartReplaced } from '@/shared/redux/cartSlice';
import {
  createErrorResponse,
  fakeApi,
  NETWORK_FAILURE,
  renderScreen,
  setConnected,
} from '@testing';

import { CartDraftWatcher } from './cart/CartDraftWatcher';
import { CartScreen } from './CartScreen';
import { CheckoutScreen } from './CheckoutScreen';

const ITEM = {
  productId: 'product-1',
  name: 'Tomatoes',
  photoUrl: null,
  priceNgwee: 2000,
  quantity: 2,
};
const TIMESTAMP = '2027-01-08T10:00:00Z';
const RAISED_QUOTE = buildQuote({}, { priceNgwee: 2500, hasPriceChanged: true, totalNgwee: 5000 });

async function renderWithCart(Screen: Parameters<typeof renderScreen>[0]) {
  const app = await renderScreen(Screen);
  const store = { id: 'store-1', name: 'Kabwata Fresh' };
  await act(async () => app.store.dispatch(cartReplaced({ store, items: [ITEM] })));
  return app;
}

async function pressWhenEnabled(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

beforeEach(() => {
  stubAddresses([HOME_ADDRESS]);
  fakeApi.stub('POST /cart/quote', buildQuote());
});

describe('Cart', () => {
  test('flags a changed price and shows the new total', async () => {
    fakeApi.stub('POST /cart/quote', RAISED_QUOTE);
    await renderWithCart(CartScreen);

    expect(await screen.findByText('Price went up from K20')).toBeOnTheScreen();
    expect(screen.getAllByText('K74')).toHaveLength(2);
  });

  test('flags a removed product and lets the customer remove it', async () => {
    const line = { problem: 'product_removed' as const, priceNgwee: null, stock: 0, totalNgwee: 0 };
    fakeApi.stub('POST /cart/quote', buildQuote({ isAvailable: false }, line));
    await renderWithCart(CartScreen);
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();

    await pressWhenEnabled('Remove Tomatoes');

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });

  test('blocks checkout while the store is paused', async () => {
    const store = buildStore({ status: 'paused' });
    const quote = buildQuote({ store, storeProblem: 'store_paused', isAvailable: false });
    fakeApi.stub('POST /cart/quote', quote);
    await renderWithCart(CartScreen);

    expect(await screen.findByText(/This store is taking a break/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
  });

  test('leads to the pending payment of its order', async () => {
    fakeApi.stub('GET /orders/:id', {
      ...buildOrder({ status: 'draft' }),
      payment: { status: 'pending' },
    });
    const { store, navigationActions } = await renderWithCart(CartScreen);
    await act(async () => store.dispatch(cartDraftChanged('order-1')));

    await pressWhenEnabled('Check the payment');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Payment', params: { orderId: 'order-1' } } },
    ]);
  });

  test('stays editable without a connection', async () => {
    fakeApi.stub('POST /cart/quote', NETWORK_FAILURE);
    const { services } = await renderWithCart(CartScreen);
    await setConnected(services, false);

    await pressWhenEnabled('Increase Tomatoes');

    expect(await screen.findAllByText('K60')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
  });
});

describe('Checkout', () => {
  beforeEach(() => fakeApi.stub('POST /orders', buildOrder({ status: 'draft' })));

  test('sends the total that is on the screen', async () => {
    await renderWithCart(CheckoutScreen);

    await pressWhenEnabled('Go to payment');

    await waitFor(() =>
      expect(fakeApi.getRequestBodies('POST /orders')).toMatchObject([
        { expectedTotalNgwee: 6400, address: HOME_ADDRESS.address, lat: HOME_ADDRESS.lat },
      ]),
    );
  });

  test('opens Payment once the draft exists', async () => {
    const { navigationActions } = await renderWithCart(CheckoutScreen);

    await pressWhenEnabled('Go to payment');

    await waitFor(() =>
      expect(navigationActions.at(-1)?.payload).toMatchObject({ name: 'Payment' }),
    );
  });

  test('clears a refusal once the items change', async () => {
    fakeApi.stub('POST /orders', createErrorResponse(409, 'product_removed'));
    const { store } = await renderWithCart(CheckoutScreen);
    await pressWhenEnabled('Go to payment');
    await screen.findByText(/stopped selling/);

    await act(async () => store.dispatch(cartQuantityChanged({ ...ITEM, quantity: 1 })));

    expect(screen.queryByText(/stopped selling/)).toBeNull();
  });

  test('shows the new total when the server refuses the old one', async () => {
    fakeApi.stub('POST /orders', () => {
      fakeApi.stub('POST /cart/quote', RAISED_QUOTE);
      return createErrorResponse(409, 'total_changed', { details: { totalNgwee: 7400 } });
    });
    await renderWithCart(CheckoutScreen);

    await pressWhenEnabled('Go to payment');

    expect(await screen.findByText(/The total has changed to K74/)).toBeOnTheScreen();
    expect(await screen.findByText('Price went up from K20')).toBeOnTheScreen();
    expect(screen.queryByText('Prices have changed')).toBeNull();
  });

  test('names the cause of a refusal once', async () => {
    const line = { problem: 'product_removed' as const, priceNgwee: null, stock: 0, totalNgwee: 0 };
    fakeApi.stub('POST /orders', () => {
      fakeApi.stub('POST /cart/quote', buildQuote({ isAvailable: false }, line));
      return createErrorResponse(409, 'product_removed');
    });
    await renderWithCart(CheckoutScreen);

    await pressWhenEnabled('Go to payment');

    expect(await screen.findByText('Some items are not available')).toBeOnTheScreen();
    expect(screen.queryByText(/stopped selling/)).toBeNull();
  });
});

test.each([
  ['empties the cart once its order is paid', { paidAt: TIMESTAMP }, 2, []],
  ['keeps units that were added after checkout', { paidAt: TIMESTAMP }, 1, [{ quantity: 1 }]],
  ['keeps the cart when its draft expires', { paidAt: null, closedAt: TIMESTAMP }, 2, [ITEM]],
])('the draft watcher %s', async (_title, timestamps, quantity, expectedItems) => {
  const items = [buildOrderItem({ productId: ITEM.productId, quantity })];
  fakeApi.stub('GET /orders/:id', buildOrder({ ...timestamps, items }));
  const { store } = await renderWithCart(CartDraftWatcher);

  await act(async () => store.dispatch(cartDraftChanged('order-1')));

  await waitFor(() => expect(store.getState().cart.draftOrderId).toBeNull());
  expect(store.getState().cart.items).toMatchObject(expectedItems);
});
