import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Repeat from 'lucide-react-native/icons/repeat-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader, Text } from '@/design-system';
import type { Order, OrderItem } from '@/shared/api';
import { isBeingShopped } from '@/shared/api/orders';
import { formatKwacha } from '@/shared/utils';

import { isPurchased } from './job/totals';
import { Thumbnail } from './Thumbnail';

export const ITEM_APPEARANCES = {
  pending: { icon: CircleDashed, tone: 'neutral' },
  found: { icon: Check, tone: 'success' },
  missing: { icon: X, tone: 'danger' },
  substitute_proposed: { icon: Repeat, tone: 'warning' },
  substituted: { icon: Repeat, tone: 'success' },
  substitute_declined: { icon: X, tone: 'danger' },
} as const;

function hasOutcome({ status }: OrderItem): boolean {
  return status !== 'pending' && status !== 'substitute_proposed';
}

/** A catalogue order's products, or a request's checklist as the shopper marks it. */
export function OrderItems({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const ItemRow = order.type === 'request' ? ChecklistRow : ProductRow;

  return (
    <>
      <SectionHeader
        title={t(`tracking.items.title.${order.type}`)}
        trailing={
          isBeingShopped(order) && (
            <Text color="textSecondary">
              {t('tracking.items.progress', {
                doneCount: order.items.filter(hasOutcome).length,
                itemCount: order.items.length,
              })}
            </Text>
          )
        }
      />
      <ListGroup>
        {order.items.map(item => (
          <ItemRow key={item.id} item={item} />
        ))}
      </ListGroup>
    </>
  );
}

function ChecklistRow({ item }: { item: OrderItem }): ReactNode {
  const { t } = useTranslation('orders');
  const { name, status, substituteName, priceNgwee } = item;

  return (
    <ListRow
      {...ITEM_APPEARANCES[status]}
      title={status === 'substituted' ? (substituteName ?? name) : name}
      subtitle={
        status !== 'pending' && t(`tracking.items.status.${status}`, { name, substituteName })
      }
      trailing={
        isPurchased(item) &&
        priceNgwee !== null && <Text variant="label">{formatKwacha(priceNgwee)}</Text>
      }
    />
  );
}

function ProductRow({ item }: { item: OrderItem }): ReactNode {
  const priceNgwee = item.priceNgwee ?? 0;

  return (
    <ListRow
      leading={<Thumbnail url={item.photoUrl} size={44} />}
      title={item.name}
      subtitle={`${item.quantity} × ${formatKwacha(priceNgwee)}`}
      trailing={<Text variant="label">{formatKwacha(item.quantity * priceNgwee)}</Text>}
    />
  );
}
