import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { CartQuote } from '@/shared/api';
import { useAppDispatch } from '@/shared/redux';
import { cartQuantityChanged } from '@/shared/redux/cartSlice';

import { StoreProblemBanner } from '../components/StoreProblemBanner';
import { useCartDraft } from './useCartDraft';

interface CartWarningsProps {
  quote: CartQuote;
  /** Why the server refused the order. It is omitted if a warning already names the cause. */
  refusalMessage?: string;
}

/** Everything in `quote` that the customer must know before ordering. */
export function CartWarnings({ quote, refusalMessage }: CartWarningsProps): ReactNode {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const draft = useCartDraft();
  const unavailableLines = quote.lines.filter(line => line.problem);
  const isPaymentPending = draft?.payment?.status === 'pending';
  const isRefusalShown = refusalMessage !== undefined && quote.isAvailable && !isPaymentPending;

  function reduceToStock(): void {
    for (const { productId, stock } of unavailableLines) {
      dispatch(cartQuantityChanged({ productId, quantity: stock }));
    }
  }

  return (
    <>
      {isRefusalShown && <Banner tone="danger" message={refusalMessage} />}
      {isPaymentPending && (
        <Banner
          icon={Smartphone}
          title={t('cart.paymentPending.title')}
          message={t('cart.paymentPending.message')}
          action={{
            label: t('cart.paymentPending.action'),
            onPress: () => navigation.navigate('Payment', { orderId: draft.id }),
          }}
        />
      )}
      <StoreProblemBanner store={quote.store} isTooFar={quote.storeProblem === 'store_too_far'} />
      {unavailableLines.length > 0 && (
        <Banner
          tone="danger"
          title={t('cart.unavailableTitle')}
          message={t('cart.unavailableMessage')}
          action={{ label: t('cart.fix'), onPress: reduceToStock }}
        />
      )}
      {!isRefusalShown && quote.lines.some(line => line.hasPriceChanged) && (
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
