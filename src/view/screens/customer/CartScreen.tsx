import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  EmptyState,
  IconButton,
  ListGroup,
  requestConfirmation,
  Screen,
  SectionHeader,
  SkeletonList,
} from '@/design-system';
import { useCartItemCount } from '@/hooks/useCart';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TabScreenProps } from '@/navigation';
import { translateError } from '@/shared/i18n';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { cartCleared, cartPricesAccepted, selectCartSubtotal } from '@/shared/redux/cartSlice';
import { TabHeader } from '@/view/elements';

import { CartBill } from './cart/CartBill';
import { CartItemRow } from './cart/CartItemRow';
import { CartWarnings } from './cart/CartWarnings';
import { useCartQuote } from './cart/useCartQuote';
import { StoreCard } from './components/StoreCard';
import { TotalFooter } from './components/TotalFooter';

export function CartScreen({ navigation }: TabScreenProps<'Cart'>): ReactNode {
  const { t } = useTranslation(['customer', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { store, items } = useAppSelector(state => state.cart);
  const itemCount = useCartItemCount();
  const subtotalNgwee = useAppSelector(selectCartSubtotal);
  const { quote, isCurrent, error, refresh } = useCartQuote();

  if (store === null) {
    return (
      <Screen
        header={
          <TabHeader
            icon={ShoppingCart}
            title={t('cart.title')}
            subtitle={t('cart.emptySubtitle')}
          />
        }
      >
        <EmptyState
          illustration="cart"
          title={t('cart.emptyTitle')}
          message={t('cart.emptyMessage')}
          action={{
            label: t('cart.browse'),
            onPress: () => navigation.navigate('Search', { resultType: 'stores' }),
          }}
        />
      </Screen>
    );
  }

  const confirmClear = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('cart.clear.title'),
      message: t('cart.clear.message', { storeName: store.name }),
      confirmLabel: t('cart.clear.action'),
      destructive: true,
    });
    if (isConfirmed) {
      dispatch(cartCleared());
    }
  };
  const openCheckout = (): void => {
    dispatch(cartPricesAccepted(quote?.lines ?? []));
    navigation.navigate('Checkout');
  };
  // Checkout is where the customer chooses a nearer address.
  const isBlocked = quote?.isAvailable === false && quote.storeProblem !== 'store_too_far';

  return (
    <Screen
      onRefresh={refresh}
      header={
        <TabHeader
          icon={ShoppingCart}
          title={t('cart.title')}
          subtitle={t('common:itemCount', { count: itemCount })}
          trailing={
            <IconButton icon={Trash} label={t('cart.clear.action')} onPress={confirmClear} />
          }
        />
      }
      footer={
        <TotalFooter
          caption={t(quote ? 'bill.total' : 'bill.subtotal')}
          amountNgwee={quote?.totalNgwee ?? subtotalNgwee}
          isStale={quote && !isCurrent}
          action={{
            label: t('cart.checkOut'),
            disabled: isBlocked || !isOnline,
            onPress: openCheckout,
          }}
        />
      }
    >
      {!isOnline && <Banner icon={WifiOff} message={t('cart.offline')} />}
      {isOnline && error !== undefined && (
        <Banner
          tone="danger"
          message={translateError(error)}
          action={{ label: t('common:actions.retry'), onPress: refresh }}
        />
      )}
      {quote && <CartWarnings quote={quote} />}
      {quote ? (
        <StoreCard store={quote.store} actionLabel={t('cart.addMore')} />
      ) : (
        <SectionHeader title={store.name} />
      )}
      <ListGroup>
        {items.map(item => (
          <CartItemRow
            key={item.productId}
            item={item}
            line={quote?.lines.find(line => line.productId === item.productId)}
          />
        ))}
      </ListGroup>
      {quote ? (
        <Card>
          <CartBill quote={quote} isStale={!isCurrent} />
        </Card>
      ) : (
        error === undefined && <SkeletonList rowCount={1} />
      )}
    </Screen>
  );
}
