import type { OrderSummary } from '@/shared/api';
import { i18n } from '@/shared/i18n';

/** Returns the store's name for a catalogue order, and the store type for a request. */
export function getOrderTitle(order: Pick<OrderSummary, 'store' | 'storeType'>): string {
  return order.storeType ? i18n.t(`storeTypes.${order.storeType}`) : (order.store?.name ?? '');
}

export function getOrderStatusLabel(status: OrderSummary['status']): string {
  return i18n.t(`orders:status.${status}`);
}

/** "Mutale" for "Mutale B." */
export function getFirstName(user: { name: string }): string {
  return user.name.replace(/ \S\.$/u, '');
}

/** "2 × Tomatoes", or the name alone for a quantity of one. */
export function formatItemName({ name, quantity }: { name: string; quantity: number }): string {
  return quantity > 1 ? i18n.t('orders:quantityOfItem', { name, quantity }) : name;
}
