import { useIsFocused } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Divider, Note, Screen, SkeletonList } from '@/design-system';
import { useDeliveryAddress } from '@/hooks/useDeliveryAddress';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import type { RootScreenProps } from '@/navigation';
import { api } from '@/shared/api';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { cartDraftChanged } from '@/shared/redux/cartSlice';
import { AddressMap, DeliveryAddressCard, QueryError, StackHeader } from '@/view/elements';

import { CartBill } from './cart/CartBill';
import { CartWarnings } from './cart/CartWarnings';
import { CheckoutItemRow } from './cart/CheckoutItemRow';
import { ReferralCard } from './cart/ReferralCard';
import { useCartQuote } from './cart/useCartQuote';
import { TotalFooter } from './components/TotalFooter';

export function CheckoutScreen({ navigation }: RootScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { store, items, draftOrderId } = useAppSelector(state => state.cart);
  const { address } = useDeliveryAddress();
  const { request, quote, isCurrent, error, refresh } = useCartQuote();
  const createOrder = useOnlineAction(api.endpoints.createOrder);
  const isRefused = createOrder.error?.status === 409;
  const [refusalCount, setRefusalCount] = useState(0);

  useEffect(() => {
    if (store === null && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, store]);

  // A refusal applies only to the items and the address that were sent.
  const { reset: clearRefusal } = createOrder;
  useEffect(clearRefusal, [address?.id, clearRefusal, items]);

  async function submitOrder(expectedTotalNgwee: number): Promise<void> {
    if (address === null || request === null) {
      navigation.navigate('AddressPicker');
      return;
    }
    const result = await createOrder.run({
      body: {
        ...request,
        address: address.address,
        expectedTotalNgwee,
        previousOrderId: draftOrderId,
      },
    });
    if (result.ok) {
      dispatch(cartDraftChanged(result.data.id));
      navigation.replace('Payment', { orderId: result.data.id });
    } else if (result.error?.status === 409) {
      await refresh();
      setRefusalCount(count => count + 1);
    }
  }

  return (
    <Screen
      // The key resets the scroll offset, so that the cause of a refusal is in view.
      key={refusalCount}
      onRefresh={refresh}
      header={<StackHeader title={t('checkout.title')} subtitle={store?.name} />}
      footer={
        quote && (
          <>
            {!isRefused && createOrder.errorMessage && (
              <Banner tone="danger" message={createOrder.errorMessage} />
            )}
            <TotalFooter
              caption={t('bill.total')}
              amountNgwee={quote.totalNgwee}
              isStale={!isCurrent}
              action={{
                label: t(address ? 'checkout.submit' : 'checkout.addAddress'),
                loading: !isCurrent,
                disabled: address !== null && !quote.isAvailable,
                onPress: () => submitOrder(quote.totalNgwee),
              }}
            />
          </>
        )
      }
    >
      {quote && (
        <CartWarnings
          quote={quote}
          refusalMessage={isRefused ? createOrder.errorMessage : undefined}
        />
      )}
      {address && <AddressMap address={address} />}
      <DeliveryAddressCard />
      {quote && (
        <Card>
          {items.map(item => (
            <CheckoutItemRow
              key={item.productId}
              item={item}
              line={quote.lines.find(line => line.productId === item.productId)}
            />
          ))}
          <Divider />
          <CartBill quote={quote} isStale={!isCurrent} />
        </Card>
      )}
      {!quote && error !== undefined && <QueryError error={error} onRetry={refresh} />}
      {!quote && error === undefined && <SkeletonList rowCount={3} />}
      {store && <ReferralCard storeId={store.id} />}
      <Note icon={ShieldCheck} color="success" text={t('checkout.refundNote')} />
    </Screen>
  );
}
