import { useAppNavigation } from '@/navigation';
import type { OrderSummary } from '@/shared/api';

/** Returns a function that copies `order` into the request form or into the cart. */
export function useOrderAgain(order: OrderSummary): () => unknown {
  const navigation = useAppNavigation();

  return () =>
    order.type === 'request'
      ? navigation.navigate('NewRequest', { repeatOrderId: order.id })
      : order.store && navigation.navigate('StoreDetail', { storeId: order.store.id });
}
