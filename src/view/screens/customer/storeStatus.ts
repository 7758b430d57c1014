import type { StoreSummary } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatOpeningStatus } from '@/shared/utils';

export function isTakingOrders(store: StoreSummary): boolean {
  return store.status === 'active' && store.openingStatus.isOpen;
}

/** "Open until 18:00", "Closed until 08:00" or "Not taking orders". */
export function formatStoreStatus(store: StoreSummary, now: Date): string {
  return store.status === 'paused'
    ? i18n.t('customer:store.paused')
    : formatOpeningStatus(store.openingStatus, now);
}
