import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen, SectionHeader } from '@/design-system';
import { useCurrentRole } from '@/hooks/useSession';
import type { TabScreenProps } from '@/navigation';
import { TabHeader } from '@/view/elements';

import { IdentityCard } from './components/IdentityCard';
import { ReputationSection } from './components/ReputationSection';
import { RoleSection } from './components/RoleSection';
import { SignOutRow } from './components/SignOutRow';
import { ThemeSection } from './components/ThemeSection';
import { DeletionBanner } from './deletion/DeletionBanner';
import { useProfile } from './hooks/useProfile';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['account', 'addresses', 'common', 'help', 'notifications']);
  const user = useProfile();
  const role = useCurrentRole();
  if (!user || !role) {
    return null;
  }
  const isDeletionRequested = user.deletionRequestedAt !== null;
  const subtitle = t('profile.subtitle', { role: t(`common:roles.${role}`) });

  return (
    <Screen header={<TabHeader icon={UserRound} title={t('profile.title')} subtitle={subtitle} />}>
      {isDeletionRequested && <DeletionBanner />}
      <IdentityCard user={user} />
      <RoleSection heldRoles={user.roles} />
      <ReputationSection user={user} />
      <ThemeSection />
      <ListGroup>
        {user.roles.includes('customer') && (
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
      </ListGroup>
      <SectionHeader title={t('profile.support')} small />
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          title={t('help:title')}
          onPress={() => navigation.navigate('Help')}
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
        <ListRow
          icon={Trash}
          tone="neutral"
          title={t(isDeletionRequested ? 'deletion.title' : 'deletion.request')}
          subtitle={isDeletionRequested ? t('deletion.inProgress') : undefined}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
