import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/design-system';
import type { QuotedLine } from '@/shared/api';
import type { CartItem } from '@/shared/redux/cartSlice';
import { formatKwacha } from '@/shared/utils';

/** What has changed about the item since it was added: its stock, its price or both. */
export function CartItemNotes({ item, line }: { item: CartItem; line: QuotedLine }): ReactNode {
  const { t } = useTranslation('customer');

  if (line.stock === 0) {
    const text = t(line.problem === 'product_removed' ? 'product.removedTitle' : 'product.soldOut');
    return <Note bold color="danger" icon={CircleAlert} text={text} />;
  }
  const hasPriceIncreased = (line.priceNgwee ?? 0) > item.priceNgwee;
  const price = formatKwacha(item.priceNgwee);

  return (
    <>
      {line.hasPriceChanged && (
        <Note
          bold
          color={hasPriceIncreased ? 'warning' : 'success'}
          icon={hasPriceIncreased ? TrendingUp : TrendingDown}
          text={t(hasPriceIncreased ? 'cart.priceRose' : 'cart.priceFell', { price })}
        />
      )}
      {(line.isLowStock || item.quantity >= line.stock) && (
        <Note
          bold
          color={item.quantity > line.stock ? 'danger' : 'warning'}
          icon={CircleAlert}
          text={t('product.onlyLeft', { count: line.stock })}
        />
      )}
    </>
  );
}
