import BellRing from 'lucide-react-native/icons/bell-ring';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, Switch } from '@/design-system';
import type { VendorStore } from '@/shared/api';

import { useOrderAlerts } from './useOrderAlerts';
import { useStoreStatus } from './useStoreStatus';

/** Settings that apply at once, without the form's Save button. */
export function StoreSwitches({ store }: { store: VendorStore }): ReactNode {
  const { t } = useTranslation('vendor');
  const { setStatus, errorMessage } = useStoreStatus();
  const alerts = useOrderAlerts();
  const isActive = store.status === 'active';

  return (
    <>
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
              onChange={isOn => setStatus(isOn ? 'active' : 'paused')}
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
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </>
  );
}
