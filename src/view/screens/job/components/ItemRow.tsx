import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ListRow, Text } from '@/design-system';
import { formatKwacha } from '@/shared/utils';
import { ITEM_APPEARANCES } from '@/view/elements';
import { isPurchased, type JobItem } from '@/view/elements/job';

interface ItemRowProps {
  item: JobItem;
  onSelect?: (itemId: string) => void;
}

function ItemRowContent({ item, onSelect }: ItemRowProps): ReactNode {
  const { t } = useTranslation('job');
  const { name, substituteName, priceNgwee } = item;
  const status = t(`item.status.${item.status}`, { name, substituteName });
  const price =
    priceNgwee === null ? (
      onSelect && (
        <Text variant="labelSmall" color="accent">
          {t('item.addPrice')}
        </Text>
      )
    ) : (
      <Text variant="label">{formatKwacha(priceNgwee)}</Text>
    );

  return (
    <ListRow
      {...ITEM_APPEARANCES[item.status]}
      title={item.status === 'substituted' && substituteName ? substituteName : name}
      subtitle={
        item.isQueued ? t('queue.waitingSuffix', { status }) : item.status !== 'pending' && status
      }
      trailing={isPurchased(item) && price}
      onPress={onSelect && (() => onSelect(item.id))}
    />
  );
}

/** Compared by value, because each response replaces every item of a list of up to 50. */
export const ItemRow = memo(
  ItemRowContent,
  (previous, next) => previous.onSelect === next.onSelect && shallowEqual(previous.item, next.item),
);
