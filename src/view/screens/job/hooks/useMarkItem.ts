import type { ItemMark, OrderItem } from '@/shared/api';
import { markItemAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';

export function useMarkItem(
  orderId: string,
  item: OrderItem,
  onMarked?: () => void,
): (mark: ItemMark) => void {
  const dispatch = useAppDispatch();
  return mark => {
    dispatch(markItemAction.enqueue({ orderId, itemId: item.id, itemName: item.name, mark }));
    onMarked?.();
  };
}
