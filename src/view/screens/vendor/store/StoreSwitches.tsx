import BellRing from 'lucide-react-native/icons/bell-ring';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Switch } from '@/design-system';
import { useCurrentUser } from '@/hooks/useSession';
import type { VendorStore } from '@/shared/api';
import { updateStoreAction } from '@/shared/api/vendorStore';
import { useAppDispatch } from '@/shared/redux';
import { DeletionBanner } from '@/view/screens/account/deletion/DeletionBanner';

import { useOrderAlerts } from './useOrderAlerts';

/** Settings that apply at once, without the form's Save button. */
export function StoreSwitches({ store }: { store: VendorStore }): ReactNode {
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();
  const isDeletionRequested = Boolean(useCurrentUser()?.deletionRequestedAt);
  const alerts = useOrderAlerts();
  const isActive = store.status === 'active';

  return (
    <>
      {isDeletionRequested && <DeletionBanner />}
      <ListGroup>
        <ListRow
          icon={Store}
          tone={isActive ? 'success' : 'warning'}
          title={t('status.takeOrders')}
          subtitle={t(isActive ? 'status.activeMessage' : 'status.pausedMessage')}
          trailing={
            <Switch
              label={t('status.takeOrders')}
              value={isActive}
              disabled={isDeletionRequested}
              onChange={isOn =>
                dispatch(updateStoreAction.enqueue({ status: isOn ? 'active' : 'paused' }))
              }
            />
          }
        />
        <ListRow
          icon={BellRing}
          title={t('alerts.title')}
          subtitle={t('alerts.message')}
          trailing={
            <Switch
              label={t('alerts.title')}
              value={alerts.isEnabled === true}
              onChange={alerts.setEnabled}
            />
          }
        />
      </ListGroup>
    </>
  );
}
