import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useCurrentUser } from '@/hooks/useSession';
import { updateStoreAction } from '@/shared/api/vendorStore';
import { useAppDispatch } from '@/shared/redux';
import { DeletionBanner } from '@/view/screens/account/deletion/DeletionBanner';

/** Offers to reopen a paused store, unless a deletion request keeps it paused. */
export function PausedBanner(): ReactNode {
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();

  return useCurrentUser()?.deletionRequestedAt ? (
    <DeletionBanner />
  ) : (
    <Banner
      tone="warning"
      icon={Pause}
      title={t('status.pausedTitle')}
      message={t('status.pausedMessage')}
      action={{
        label: t('status.reopen'),
        onPress: () => dispatch(updateStoreAction.enqueue({ status: 'active' })),
      }}
    />
  );
}
