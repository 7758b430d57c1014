import { useMemo } from 'react';

import { usePagedList } from '@/hooks/usePagedList';
import type { OrderSummary } from '@/shared/api';
import { orderPages } from '@/shared/api/orders';
import type { PagedListResult } from '@/view/elements';

export type OrderSection = 'open' | 'closed';
export type OrderListEntry = OrderSection | OrderSummary;

function buildSection(section: OrderSection, orders: OrderSummary[]): OrderListEntry[] {
  return orders.length > 0 ? [section, ...orders] : [];
}

/** The customer's open orders, then their closed ones, each after its section's name. */
export function useCustomerOrders(): PagedListResult<OrderListEntry> {
  const open = usePagedList(orderPages, { role: 'customer', isOpen: true });
  const closed = usePagedList(orderPages, { role: 'customer', isOpen: false });

  const items = useMemo(() => {
    // An order that has just closed is in both lists until both have been refetched.
    const closedIds = new Set(closed.items?.map(order => order.id));
    const entries = [
      ...buildSection('open', open.items?.filter(order => !closedIds.has(order.id)) ?? []),
      ...buildSection('closed', open.hasMore ? [] : (closed.items ?? [])),
    ];
    return entries.length > 0 || (open.items && closed.items) ? entries : undefined;
  }, [closed.items, open.hasMore, open.items]);

  return {
    ...(open.hasMore ? open : closed),
    items,
    error: open.error ?? closed.error,
    refresh: () => Promise.all([open.refresh(), closed.refresh()]),
  };
}
