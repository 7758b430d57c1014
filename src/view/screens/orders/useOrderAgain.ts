import { showToast } from '@/design-system';
import { replaceCart } from '@/hooks/useCart';
import { openScreen, useAppNavigation } from '@/navigation';
import { api, type Order, type OrderSummary } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useAppDispatch, type AppThunk } from '@/shared/redux';
import type { CartItem } from '@/shared/redux/cartSlice';

/** The items keep the order's prices, so the cart flags whatever has changed since. */
function listCartItems({ items }: Order): CartItem[] {
  return items.flatMap(({ productId, name, photoUrl, priceNgwee, quantity }) =>
    productId && priceNgwee ? [{ productId, name, photoUrl, priceNgwee, quantity }] : [],
  );
}

function copyOrderToCart(orderId: string): AppThunk<Promise<void>> {
  return async dispatch => {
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
  };
}

/** Returns a function that copies `order` into the request form or the cart, and opens it. */
export function useOrderAgain(order: OrderSummary): () => unknown {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return () =>
    order.type === 'request'
      ? navigation.navigate('NewRequest', { repeatOrderId: order.id })
      : dispatch(copyOrderToCart(order.id));
}
