import type { Order, OrderItem } from '@/shared/api';

export interface JobTotals {
  capNgwee: number;
  /** The prices of the found items and approved substitutes. */
  itemsNgwee: number;
  receiptsNgwee: number;
  /** The larger of the two sums, since either can be incomplete. */
  spentNgwee: number;
}

export function isPurchased({ status }: OrderItem): boolean {
  return status === 'found' || status === 'substituted';
}

/** A declined substitute does not count. */
export function hasSubstitute({ status }: OrderItem): boolean {
  return status === 'substitute_proposed' || status === 'substituted';
}

export function countItems({ items }: Order, status: OrderItem['status']): number {
  return items.filter(item => item.status === status).length;
}

export function sumAmounts(rows: { amountNgwee: number }[]): number {
  return rows.reduce((sum, { amountNgwee }) => sum + amountNgwee, 0);
}

export function calculateTotals({ items, receipts, budgetCapNgwee }: Order): JobTotals {
  const itemsNgwee = items
    .filter(isPurchased)
    .reduce((sum, item) => sum + (item.priceNgwee ?? 0), 0);
  const receiptsNgwee = sumAmounts(receipts);
  return {
    capNgwee: budgetCapNgwee ?? 0,
    itemsNgwee,
    receiptsNgwee,
    spentNgwee: Math.max(itemsNgwee, receiptsNgwee),
  };
}

/** Returns the part of the cap that the other items leave for `item`. */
export function calculateItemBudget(order: Order, item: OrderItem): number {
  const items = order.items.filter(({ id }) => id !== item.id);
  const { capNgwee, itemsNgwee } = calculateTotals({ ...order, items });
  return Math.max(0, capNgwee - itemsNgwee);
}
