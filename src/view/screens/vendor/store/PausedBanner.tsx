import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';

import { useStoreStatus } from './useStoreStatus';

export function PausedBanner(): ReactNode {
  const { t } = useTranslation('vendor');
  const { setStatus, errorMessage } = useStoreStatus();

  return (
    <Banner
      tone="warning"
      icon={Pause}
      title={t('status.pausedTitle')}
      message={errorMessage ?? t('status.pausedMessage')}
      action={{ label: t('status.reopen'), onPress: () => setStatus('active') }}
    />
  );
}
