import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { StoreSummary } from '@/shared/api';

import { formatStoreStatus, isTakingOrders } from '../storeStatus';

interface StoreProblemBannerProps {
  store: StoreSummary;
  isTooFar?: boolean;
}

/** Says why `store` cannot take an order now. Renders nothing if it can. */
export function StoreProblemBanner({ store, isTooFar }: StoreProblemBannerProps): ReactNode {
  const now = useServerNow();
  const { t } = useTranslation('customer');

  if (isTooFar) {
    return (
      <Banner
        tone="warning"
        icon={MapPinOff}
        title={t('store.tooFarTitle')}
        message={t('store.tooFarMessage')}
      />
    );
  }
  return isTakingOrders(store) ? null : (
    <Banner
      tone="warning"
      icon={Clock}
      title={formatStoreStatus(store, now)}
      message={t(store.status === 'paused' ? 'store.pausedMessage' : 'store.closedMessage')}
    />
  );
}
