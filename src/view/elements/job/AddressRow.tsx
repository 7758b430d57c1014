import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, useIsCompactLayout, type ListRowProps } from '@/design-system';
import type { Coordinates } from '@/services';

import type { JobProps } from './buildJob';
import { useExternalApps } from './useExternalApps';

interface AddressRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  coordinates: Coordinates;
}

/** An address with a button that opens its pin in the phone's maps app. */
export function AddressRow({ coordinates, icon, ...rowProps }: AddressRowProps): ReactNode {
  const { t } = useTranslation('job');
  const { openMaps } = useExternalApps();
  const isCompact = useIsCompactLayout();
  const label = t('route.openAddress', { address: rowProps.title });

  return (
    <ListRow
      {...rowProps}
      icon={isCompact ? undefined : icon}
      trailing={
        <IconButton icon={Navigation} label={label} onPress={() => openMaps(coordinates)} />
      }
    />
  );
}

export function DestinationRow({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const { destination, neighbourhood, customer } = job;

  return (
    destination && (
      <AddressRow
        icon={MapPin}
        title={destination.address}
        subtitle={[t('route.deliverTo', { name: customer.name }), neighbourhood]
          .filter(Boolean)
          .join(' · ')}
        coordinates={destination}
      />
    )
  );
}
