import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import type { CartQuote } from '@/shared/api';
import { useAppDispatch } from '@/shared/redux';
import { cartQuantityChanged } from '@/shared/redux/cartSlice';

import { StoreProblemBanner } from '../components/StoreProblemBanner';

/** Everything in `quote` that the customer must know before ordering. */
export function CartWarnings({ quote }: { quote: CartQuote }): ReactNode {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const unavailableLines = quote.lines.filter(line => line.problem);

  function reduceToStock(): void {
    for (const { productId, stock } of unavailableLines) {
      dispatch(cartQuantityChanged({ productId, quantity: stock }));
    }
  }

  return (
    <>
      <StoreProblemBanner store={quote.store} isTooFar={quote.storeProblem === 'store_too_far'} />
      {unavailableLines.length > 0 && (
        <Banner
          tone="danger"
          title={t('cart.unavailableTitle')}
          message={t('cart.unavailableMessage')}
          action={{ label: t('cart.fix'), onPress: reduceToStock }}
        />
      )}
      {quote.lines.some(line => line.hasPriceChanged) && (
        <Banner
          tone="warning"
          icon={Tag}
          title={t('cart.pricesChangedTitle')}
          message={t('cart.pricesChangedMessage')}
        />
      )}
    </>
  );
}
