import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen } from '@/design-system';
import { useCurrentRole, useCurrentUser } from '@/hooks/useSession';
import type { TabScreenProps } from '@/navigation';
import { TabHeader } from '@/view/elements';

import { IdentityCard } from './components/IdentityCard';
import { RoleSection } from './components/RoleSection';
import { SignOutRow } from './components/SignOutRow';
import { ThemeSection } from './components/ThemeSection';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['account', 'addresses', 'common', 'notifications', 'verification']);
  const user = useCurrentUser();
  const role = useCurrentRole();
  if (!user || !role) {
    return null;
  }
  const subtitle = t('profile.subtitle', { role: t(`common:roles.${role}`) });

  return (
    <Screen header={<TabHeader icon={UserRound} title={t('profile.title')} subtitle={subtitle} />}>
      <IdentityCard user={user} />
      {!user.verified && (
        <ListGroup>
          <ListRow
            icon={BadgeCheck}
            tone="success"
            title={t('verification:profileRow.title')}
            subtitle={t('verification:profileRow.subtitle')}
            onPress={() => navigation.navigate('IdentityVerification')}
          />
        </ListGroup>
      )}
      <RoleSection heldRoles={user.roles} />
      <ThemeSection />
      <ListGroup>
        {role === 'customer' && (
          <ListRow
            icon={MapPin}
            title={t('addresses:list.title')}
            onPress={() => navigation.navigate('AddressList')}
          />
        )}
        <ListRow
          icon={Bell}
          title={t('notifications:settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={FileText}
          title={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacyNotice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
