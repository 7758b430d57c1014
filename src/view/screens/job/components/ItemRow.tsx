import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat-2';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ListRow, Text } from '@/design-system';
import { formatKwacha } from '@/shared/utils';

import type { JobItem } from '../buildJob';
import { isPurchased } from '../totals';

const STATUS_TILES = {
  pending: { icon: Circle, tone: 'neutral' },
  found: { icon: Check, tone: 'success' },
  missing: { icon: X, tone: 'danger' },
  substitute_proposed: { icon: Hourglass, tone: 'warning' },
  substituted: { icon: Repeat, tone: 'warning' },
  substitute_declined: { icon: X, tone: 'danger' },
} as const;

interface ItemRowProps {
  item: JobItem;
  onSelect?: (itemId: string) => void;
}

function ItemRowContent({ item, onSelect }: ItemRowProps): ReactNode {
  const { t } = useTranslation('job');
  const { name, substituteName, priceNgwee } = item;
  const status = t(`item.status.${item.status}`, { name, substituteName });
  const price = isPurchased(item) && priceNgwee !== null ? formatKwacha(priceNgwee) : undefined;

  return (
    <ListRow
      {...STATUS_TILES[item.status]}
      title={item.status === 'substituted' && substituteName ? substituteName : name}
      subtitle={item.isQueued ? t('queue.waitingSuffix', { status }) : status}
      trailing={price && <Text variant="label">{price}</Text>}
      onPress={onSelect && (() => onSelect(item.id))}
    />
  );
}

/** Compared by value, because each response replaces every item of a list of up to 50. */
export const ItemRow = memo(
  ItemRowContent,
  (previous, next) => previous.onSelect === next.onSelect && shallowEqual(previous.item, next.item),
);
