import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bike from 'lucide-react-native/icons/bike';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { useGetVerificationQuery, type Application } from '@/shared/api';
import type { User } from '@/shared/redux/sessionSlice';

/** The user's reviews, and the applications for the verified badge and the courier role. */
export function ReputationSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['account', 'verification']);
  const navigation = useAppNavigation();
  const { currentData: verification } = useGetVerificationQuery();

  function describeProgress(application: Application | null | undefined): string | undefined {
    const status = application?.status;
    return status === 'submitted' || status === 'rejected'
      ? t(`profile.applicationStatuses.${status}`)
      : undefined;
  }

  return (
    <ListGroup>
      {!user.verified && (
        <ListRow
          icon={BadgeCheck}
          tone="success"
          title={t('verification:profileRow.title')}
          subtitle={describeProgress(verification?.badge) ?? t('verification:profileRow.subtitle')}
          onPress={() => navigation.navigate('IdentityVerification')}
        />
      )}
      <ListRow
        icon={Star}
        tone="warning"
        title={t('profile.reviews')}
        subtitle={t('profile.reviewsHint')}
        onPress={() => navigation.navigate('ReviewList', { userId: user.id })}
      />
      {verification && verification.courier?.status !== 'approved' && (
        <ListRow
          icon={Bike}
          tone="teal"
          title={t('profile.courier')}
          subtitle={describeProgress(verification.courier) ?? t('profile.courierHint')}
          onPress={() => navigation.navigate('CourierApplication')}
        />
      )}
    </ListGroup>
  );
}
