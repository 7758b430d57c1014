import { startTestStore } from '@testing';

import { replaceCart } from './useCart';

const CART_STORE = { id: 'store-1', name: 'Kabwata Fresh' };
const ITEM = { productId: 'product-1', name: 'Tomatoes', photoUrl: null, priceNgwee: 2000 };

test('replaceCart needs no confirmation when the cart loses nothing', async () => {
  const { store } = await startTestStore();
  await store.dispatch(replaceCart(CART_STORE, [{ ...ITEM, quantity: 1 }]));

  await store.dispatch(replaceCart(CART_STORE, [{ ...ITEM, quantity: 2 }]));

  expect(store.getState().cart.items).toEqual([{ ...ITEM, quantity: 2 }]);
});
