import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/design-system';
import { useQueueEntries } from '@/hooks/useOutbox';
import { useServerNow } from '@/hooks/useServerNow';
import type { RootScreenProps } from '@/navigation';
import { useGetOrderQuery } from '@/shared/api';
import { formatDayAndTime } from '@/shared/utils';
import { ChatButton, QueryView, StackHeader } from '@/view/elements';
import { buildJob, type Job } from '@/view/elements/job';

import { QueueStatus } from './components/QueueStatus';
import { AnswerButtons } from './orders/AnswerButtons';
import { CloseOrderSheet, type ClosingAction } from './orders/CloseOrderSheet';
import { DispatchActions } from './orders/DispatchActions';
import { OrderSections } from './orders/OrderSections';
import { PreparationButton } from './orders/PreparationButton';

export function VendorOrderDetailScreen({
  navigation,
  route,
}: RootScreenProps<'VendorOrderDetail'>): ReactNode {
  const { t } = useTranslation('vendor');
  const { orderId } = route.params;
  const query = useGetOrderQuery({ orderId });
  const entries = useQueueEntries(orderId);
  const now = useServerNow();
  const [closingAction, setClosingAction] = useState<ClosingAction>();
  const job = query.currentData && buildJob(query.currentData, entries);

  function renderActions(order: Job): ReactNode {
    const { allowedActions } = order;
    if (allowedActions.includes('accept_order')) {
      return (
        <AnswerButtons order={order} size="large" onReject={() => setClosingAction('reject')} />
      );
    }
    if (allowedActions.includes('start_preparing') || allowedActions.includes('mark_ready')) {
      return <PreparationButton order={order} size="large" />;
    }
    if (allowedActions.includes('hand_over')) {
      return <DispatchActions job={order} />;
    }
    return (
      allowedActions.includes('deliver') && (
        <Button
          label={t('detail.enterCode')}
          icon={KeyRound}
          onPress={() => navigation.navigate('DeliveryCode', { orderId })}
        />
      )
    );
  }
  const actions = job && renderActions(job);

  return (
    <Screen
      header={
        <StackHeader
          title={job ? t('orders.reference', { reference: job.reference }) : t('detail.title')}
          subtitle={job && formatDayAndTime(job.createdAt, now)}
          trailing={job && <ChatButton orderId={orderId} />}
        />
      }
      footer={
        actions && (
          <>
            <QueueStatus queueKey={orderId} />
            {actions}
          </>
        )
      }
      onRefresh={query.refetch}
    >
      {!actions && <QueueStatus queueKey={orderId} />}
      <QueryView query={{ ...query, currentData: job }}>
        {order => <OrderSections job={order} onCancel={() => setClosingAction('cancel')} />}
      </QueryView>
      {job && closingAction && (
        <CloseOrderSheet
          order={job}
          action={closingAction}
          onClose={() => setClosingAction(undefined)}
        />
      )}
    </Screen>
  );
}
