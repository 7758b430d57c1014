import { useAppNavigation } from '@/navigation';
import type { ItemMark, OrderItem } from '@/shared/api';
import { markItemAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';

interface ItemActions {
  markItem: (mark: ItemMark) => void;
  openSubstituteEditor: () => void;
}

/** Each action also calls `onDone`. */
export function useItemActions(orderId: string, item: OrderItem, onDone?: () => void): ItemActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const target = { orderId, itemId: item.id };

  return {
    markItem(mark) {
      dispatch(markItemAction.enqueue({ ...target, itemName: item.name, mark }));
      onDone?.();
    },
    openSubstituteEditor() {
      onDone?.();
      navigation.navigate('SubstituteEditor', target);
    },
  };
}
