import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Repeat from 'lucide-react-native/icons/repeat-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, ListGroup, Row, SectionHeader, spacing, Text } from '@/design-system';
import type { Order, OrderItem } from '@/shared/api';
import { isBeingShopped } from '@/shared/api/orders';
import { formatKwacha } from '@/shared/utils';

import { AmountRow } from './AmountRow';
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
  const RowComponent = order.type === 'request' ? ChecklistRow : ProductRow;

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
          <RowComponent key={item.id} item={item} />
        ))}
      </ListGroup>
    </>
  );
}

interface ItemRowProps {
  artwork: ReactNode;
  title: string;
  caption: string | null;
  amountNgwee: number | null;
}

function ItemRow({ artwork, title, caption, amountNgwee }: ItemRowProps): ReactNode {
  return (
    <Row style={styles.row}>
      {artwork}
      <AmountRow
        flex
        amount={amountNgwee !== null && <Text variant="label">{formatKwacha(amountNgwee)}</Text>}
      >
        <Text variant="label">{title}</Text>
        {caption !== null && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </AmountRow>
    </Row>
  );
}

function ChecklistRow({ item }: { item: OrderItem }): ReactNode {
  const { t } = useTranslation('orders');
  const { name, status, substituteName, priceNgwee } = item;

  return (
    <ItemRow
      artwork={<IconTile {...ITEM_APPEARANCES[status]} size={38} />}
      title={status === 'substituted' ? (substituteName ?? name) : name}
      caption={
        status === 'pending' ? null : t(`tracking.items.status.${status}`, { name, substituteName })
      }
      amountNgwee={isPurchased(item) ? priceNgwee : null}
    />
  );
}

function ProductRow({ item }: { item: OrderItem }): ReactNode {
  const priceNgwee = item.priceNgwee ?? 0;

  return (
    <ItemRow
      artwork={<Thumbnail url={item.photoUrl} size={44} />}
      title={item.name}
      caption={`${item.quantity} × ${formatKwacha(priceNgwee)}`}
      amountNgwee={item.quantity * priceNgwee}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
