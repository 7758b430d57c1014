import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createThemedStyles,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  radii,
  requestConfirmation,
  SectionHeader,
  sizes,
  Touchable,
} from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { removeReceiptAction } from '@/shared/api/job';
import { discardOutboxEntry } from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';
import { formatKwacha } from '@/shared/utils';
import { RemoteImage } from '@/view/elements';
import type { JobProps, JobReceipt } from '@/view/elements/job';

interface ReceiptListProps extends JobProps {
  /** Lets the shopper add and remove receipts. */
  editable?: boolean;
}

export function ReceiptList({ job, editable = false }: ReceiptListProps): ReactNode {
  const { t } = useTranslation('job');
  const navigation = useAppNavigation();
  if (job.receipts.length === 0) {
    return null;
  }
  const addAction = {
    label: t('receipts.addAnother'),
    onPress: () => navigation.navigate('ReceiptUpload', { orderId: job.id }),
  };

  return (
    <>
      <SectionHeader title={t('receipts.title')} action={editable ? addAction : undefined} />
      <ListGroup>
        {job.receipts.map(receipt => (
          <ReceiptRow key={receipt.id} job={job} receipt={receipt} editable={editable} />
        ))}
      </ListGroup>
    </>
  );
}

function ReceiptRow({
  job,
  receipt,
  editable,
}: ReceiptListProps & { receipt: JobReceipt }): ReactNode {
  const { t } = useTranslation('job');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { entry, imageUrl } = receipt;
  const amount = formatKwacha(receipt.amountNgwee);
  const kind = t(receipt.isDeclared ? 'receipts.declared' : 'receipts.till');
  const isSending = entry?.status === 'sending';

  async function removeReceipt(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('receipts.removeTitle', { amount }),
      message: t('receipts.removeMessage'),
      confirmLabel: t('receipts.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed && entry) {
      await dispatch(discardOutboxEntry(entry.id));
    } else if (isConfirmed) {
      await dispatch(removeReceiptAction.enqueue({ orderId: job.id, receiptId: receipt.id }));
    }
  }

  return (
    <ListRow
      title={amount}
      subtitle={
        entry
          ? t(isSending ? 'queue.sendingSuffix' : 'queue.waitingSuffix', { status: kind })
          : kind
      }
      leading={
        imageUrl !== null && (
          <Touchable
            aria-label={t('receipts.view', { amount })}
            onPress={() => navigation.navigate('PhotoViewer', { url: imageUrl })}
          >
            <RemoteImage
              url={imageUrl}
              style={styles.thumbnail}
              fallback={<IconTile illustration="receipt" tone="neutral" size={sizes.touchTarget} />}
            />
          </Touchable>
        )
      }
      trailing={
        editable && (
          <IconButton
            icon={Trash}
            label={t('receipts.remove', { amount })}
            variant="ghost"
            disabled={isSending}
            onPress={removeReceipt}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
}));
