import { useReorder } from '@/hooks/useReorder';
import { useAppNavigation } from '@/navigation';
import type { OrderSummary } from '@/shared/api';

/** Returns a function that copies `order` into the request form or into the cart. */
export function useOrderAgain(order: OrderSummary): () => unknown {
  const navigation = useAppNavigation();
  const reorder = useReorder();

  return () =>
    order.type === 'request'
      ? navigation.navigate('NewRequest', { repeatOrderId: order.id })
      : reorder(order.id);
}
