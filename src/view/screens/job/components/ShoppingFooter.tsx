import Bike from 'lucide-react-native/icons/bike';
import Camera from 'lucide-react-native/icons/camera';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, requestConfirmation, Row } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { reportNothingAvailableAction, startDeliveryAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import { formatKwacha } from '@/shared/utils';
import {
  calculateTotals,
  countItems,
  findQueuedEntry,
  isAwaitingCourier,
  isPurchased,
  isSynchronized,
  QueuedEntryBanner,
  type JobProps,
} from '@/view/elements/job';

import { useNothingAvailableReport } from '../hooks/useNothingAvailableReport';
import { SyncNote } from './SyncNote';

/** The shopper's next step in the shop, or what it waits for. */
export function ShoppingFooter({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const navigation = useAppNavigation();
  const reportNothingAvailable = useNothingAvailableReport(job);
  const closingEntry = findQueuedEntry(job, reportNothingAvailableAction);
  const pendingCount = countItems(job, 'pending');
  const proposedCount = countItems(job, 'substitute_proposed');
  const hasReceipt = job.receipts.length > 0;
  const addReceipt = (): void => navigation.navigate('ReceiptUpload', { orderId: job.id });

  if (closingEntry) {
    return <QueuedEntryBanner entry={closingEntry} />;
  }
  if (pendingCount > 0) {
    const label = t(hasReceipt ? 'footer.markToFinish' : 'footer.markForReceipt', {
      count: pendingCount,
    });
    return <Button label={label} disabled onPress={addReceipt} />;
  }
  if (proposedCount > 0) {
    const label = t('footer.awaitSubstitutes', { count: proposedCount });
    return <Button label={label} disabled onPress={addReceipt} />;
  }
  if (hasReceipt) {
    return <DispatchButtons job={job} />;
  }
  return job.items.some(isPurchased) ? (
    <Button label={t('receipts.add')} icon={Camera} onPress={addReceipt} />
  ) : (
    <Button
      label={t('nothingAvailable.footerAction')}
      variant="danger"
      onPress={reportNothingAvailable}
    />
  );
}

function DispatchButtons({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isDisabled = !isSynchronized(job);
  const target = { orderId: job.id };

  /** Receipts are final after dispatch, so prices above their sum may mean a forgotten one. */
  async function confirmReceiptsComplete(): Promise<boolean> {
    const { itemsNgwee, receiptsNgwee } = calculateTotals(job);
    return (
      itemsNgwee <= receiptsNgwee ||
      requestConfirmation({
        title: t('shortfall.title'),
        message: t('shortfall.message', {
          itemsTotal: formatKwacha(itemsNgwee),
          receiptsTotal: formatKwacha(receiptsNgwee),
        }),
        confirmLabel: t('shortfall.confirm'),
        cancelLabel: t('shortfall.cancel'),
      })
    );
  }

  async function startDelivery(): Promise<void> {
    if (await confirmReceiptsComplete()) {
      await dispatch(startDeliveryAction.enqueue(target));
    }
  }

  async function openHandover(): Promise<void> {
    if (await confirmReceiptsComplete()) {
      navigation.navigate('Handover', target);
    }
  }

  return (
    <>
      <SyncNote job={job} />
      <Row gap="sm" wrap>
        <Button
          label={t('footer.handOver')}
          icon={Handshake}
          variant={isAwaitingCourier(job) ? 'primary' : 'secondary'}
          disabled={isDisabled}
          grow
          onPress={openHandover}
        />
        {!isAwaitingCourier(job) && (
          <Button
            label={t('footer.deliver')}
            icon={Bike}
            disabled={isDisabled}
            grow
            onPress={startDelivery}
          />
        )}
      </Row>
    </>
  );
}
