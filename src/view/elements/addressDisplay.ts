import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { IconComponent } from '@/design-system';
import type { Address } from '@/shared/api';
import { i18n } from '@/shared/i18n';

/** "Home, Kabwata" */
export function getAddressTitle({ label, neighbourhood }: Address): string {
  return neighbourhood ? i18n.t('addresses:labelWithArea', { label, neighbourhood }) : label;
}

export function getAddressIcon(label: string): IconComponent {
  if (label === i18n.t('addresses:labels.home')) {
    return House;
  }
  return label === i18n.t('addresses:labels.work') ? Briefcase : MapPin;
}
