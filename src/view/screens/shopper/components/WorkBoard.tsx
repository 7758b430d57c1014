import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListGroup, ListRow, Note, SectionHeader } from '@/design-system';
import { usePermission } from '@/hooks/usePermission';
import { useAppNavigation } from '@/navigation';
import { useDeviceServices } from '@/services';
import type { ActiveJob, DailyTotals, Presence } from '@/shared/api';
import { selectHasLocationConsent, type WorkRole } from '@/shared/api/presence';
import { useAppSelector } from '@/shared/redux';
import { getFirstName, LocationProblemBanner } from '@/view/elements';

import { useOnlineSwitch } from '../hooks/useOnlineSwitch';
import { useOpenJob } from '../hooks/useOpenJob';
import { JobCard } from './JobCard';
import { OfferFeed } from './OfferFeed';
import { OfflinePrompt } from './OfflinePrompt';
import { PresenceHero } from './PresenceHero';

interface WorkBoardProps {
  role: WorkRole;
  presence: Presence;
  totals: DailyTotals;
  activeJob: ActiveJob | null;
}

/** The home of an approved shopper or courier. */
export function WorkBoard({ role, presence, totals, activeJob }: WorkBoardProps): ReactNode {
  const hasConsent = useAppSelector(selectHasLocationConsent);
  const onlineSwitch = useOnlineSwitch(role);
  const { isOnline } = onlineSwitch;
  const isAvailable = isOnline && activeJob === null;
  const isIdle = !isOnline && activeJob === null;

  return (
    <>
      <PresenceHero
        role={role}
        onlineSwitch={onlineSwitch}
        updatedAt={presence.updatedAt}
        courierCode={role === 'courier' && isAvailable ? presence.courierCode : null}
        totals={totals}
      />
      {!isIdle && <LocationProblemBanner />}
      {activeJob && <ActiveJobSection {...activeJob} />}
      {isOnline && <AlertPermissionBanner />}
      {isAvailable && <OfferFeed role={role} />}
      {!isOnline && (
        <OfflinePrompt
          role={role}
          onlineSwitch={onlineSwitch}
          expiredAt={presence.expiredAt}
          hasJob={activeJob !== null}
        />
      )}
      {hasConsent && <SettingsLinks />}
    </>
  );
}

function AlertPermissionBanner(): ReactNode {
  const { t } = useTranslation('shopper');
  const { appLauncher, notifier } = useDeviceServices();
  const { permission } = usePermission(notifier);

  return permission && permission !== 'granted' ? (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('alert.blocked.title')}
      message={t('alert.blocked.message')}
      action={{
        label: t('alert.blocked.action'),
        onPress: () => appLauncher.openNotificationSettings(),
      }}
    />
  ) : null;
}

function ActiveJobSection({ role, order }: ActiveJob): ReactNode {
  const { t } = useTranslation('shopper');
  const openJob = useOpenJob(role);

  return (
    <>
      <SectionHeader
        title={t('activeJob.title', { name: getFirstName({ name: order.customerName }) })}
      />
      <JobCard role={role} order={order}>
        <Button
          label={t('activeJob.action')}
          size="medium"
          trailingIcon={ArrowRight}
          onPress={() => openJob(order.id)}
        />
      </JobCard>
      <Note text={t('activeJob.note')} centered />
    </>
  );
}

function SettingsLinks(): ReactNode {
  const { t } = useTranslation('shopper');
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      <ListRow
        icon={BatteryCharging}
        tone="success"
        title={t('battery.title')}
        subtitle={t('battery.link')}
        onPress={() => navigation.navigate('BatteryHelp')}
      />
      <ListRow
        icon={MapPin}
        title={t('consent.title')}
        subtitle={t('consent.link')}
        onPress={() => navigation.navigate('LocationConsent')}
      />
    </ListGroup>
  );
}
