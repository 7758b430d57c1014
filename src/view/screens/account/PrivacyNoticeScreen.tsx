import Eraser from 'lucide-react-native/icons/eraser';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './components/LegalDocument';

const SECTION_ICONS = {
  contact: UserRound,
  address: House,
  location: MapPin,
  chat: MessageCircle,
  identity: IdCard,
  referrals: Link,
  providers: Users,
  deletion: Eraser,
};

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation('account');
  const content = t('privacyNotice', { returnObjects: true });

  return <LegalDocument content={content} illustration="lock" sectionIcons={SECTION_ICONS} />;
}
