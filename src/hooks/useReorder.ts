import { useCallback } from 'react';

import { showToast } from '@/design-system';
import { openScreen } from '@/navigation';
import { api, type Order } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/redux';
import type { CartItem } from '@/shared/redux/cartSlice';

import { replaceCart } from './useCart';

function listCartItems({ items }: Order): CartItem[] {
  return items.flatMap(({ productId, name, photoUrl, priceNgwee, quantity }) =>
    productId && priceNgwee ? [{ productId, name, photoUrl, priceNgwee, quantity }] : [],
  );
}

/**
 * Returns a function that fills the cart from a catalogue order and opens it. The items keep the
 * order's prices, so the cart flags whatever has changed since.
 */
export function useReorder(): (orderId: string) => Promise<void> {
  const dispatch = useAppDispatch();

  return useCallback(
    async orderId => {
      const { data: order, error } = await dispatch(
        api.endpoints.getOrder.initiate({ orderId }, { subscribe: false }),
      );
      if (!order?.store) {
        showToast(translateError(error), 'danger');
        return;
      }
      const { id, name } = order.store;
      if (await dispatch(replaceCart({ id, name }, listCartItems(order)))) {
        openScreen({ name: 'Cart', role: 'customer' });
      }
    },
    [dispatch],
  );
}
