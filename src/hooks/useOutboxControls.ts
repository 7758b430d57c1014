import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/design-system';
import { discardOutboxEntry, retryOutboxEntry } from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';

interface OutboxControl {
  label: string;
  onPress: () => void;
}

/** Returns the button props that retry an outbox entry, and that discard it after asking. */
export function useOutboxControls(entryId: string): Record<'retry' | 'discard', OutboxControl> {
  const { t } = useTranslation(['notifications', 'common']);
  const dispatch = useAppDispatch();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      confirmLabel: t('outbox.confirmDiscard'),
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardOutboxEntry(entryId));
    }
  }

  return {
    retry: { label: t('common:actions.retry'), onPress: () => dispatch(retryOutboxEntry(entryId)) },
    discard: { label: t('outbox.discard'), onPress: confirmDiscard },
  };
}
