import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, requestConfirmation, SectionHeader, Switch } from '@/design-system';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useAppNavigation } from '@/navigation';
import type { Order } from '@/shared/api';
import { setCallPermissionAction } from '@/shared/api/orders';
import { useAppDispatch } from '@/shared/redux';

import { useCodeReissue } from './useCodeReissue';

export function DeliveryDetails({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const reissueCode = useCodeReissue(order.id);
  const { allowedActions, destination, preferredStore, store } = order;

  async function confirmReissue(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tracking.code.confirmTitle'),
      message: t('tracking.code.confirmMessage'),
      confirmLabel: t('tracking.code.confirm'),
      icon: KeyRound,
    });
    if (isConfirmed) {
      await reissueCode();
    }
  }

  return (
    <>
      <SectionHeader title={t('tracking.delivery.title')} />
      <ListGroup>
        {store && (
          <ListRow
            icon={Store}
            title={t('tracking.delivery.store')}
            subtitle={store.name}
            onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
          />
        )}
        {preferredStore !== null && (
          <ListRow
            icon={Store}
            title={t('tracking.delivery.preferredStore')}
            subtitle={preferredStore}
          />
        )}
        {destination && (
          <ListRow
            icon={MapPin}
            title={t('tracking.delivery.address')}
            subtitle={destination.address}
          />
        )}
        {allowedActions.includes('set_call_permission') && <CallPermissionRow order={order} />}
        {allowedActions.includes('reissue_delivery_code') && !order.isDeliveryCodeLocked && (
          <ListRow
            icon={KeyRound}
            title={t('tracking.code.reissue')}
            subtitle={t('tracking.code.reissueHint')}
            onPress={confirmReissue}
          />
        )}
      </ListGroup>
    </>
  );
}

function CallPermissionRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const dispatch = useAppDispatch();
  const queuedChange = useOutboxEntries(setCallPermissionAction, order.id)
    .filter(entry => entry.status !== 'refused')
    .at(-1);
  const storedState = order.isCallAllowed ? 'allowed' : 'hidden';

  return (
    <ListRow
      icon={Phone}
      title={t('tracking.call.label')}
      subtitle={t(`tracking.call.${queuedChange ? 'queued' : storedState}`)}
      trailing={
        <Switch
          label={t('tracking.call.label')}
          value={queuedChange?.payload.isCallAllowed ?? order.isCallAllowed}
          onChange={isCallAllowed =>
            dispatch(setCallPermissionAction.enqueue({ orderId: order.id, isCallAllowed }))
          }
        />
      }
    />
  );
}
