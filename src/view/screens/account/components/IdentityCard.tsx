import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Divider,
  Hero,
  IconButton,
  Row,
  Stack,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { User } from '@/shared/redux/sessionSlice';
import { formatInLusaka, formatPhone } from '@/shared/utils';
import { UserAvatar } from '@/view/elements';

export function IdentityCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const details = (
    <Row gap="xs" justify="space-between" wrap>
      <Text color="onBrandSecondary">{formatPhone(user.phone)}</Text>
      {user.verified && <Badge label={t('common:verified')} icon={BadgeCheck} tone="gold" />}
    </Row>
  );

  return (
    <Hero>
      <Row>
        <UserAvatar user={user} size={isCompact ? 48 : 62} />
        <Stack gap="xs" flex>
          <Text variant={isCompact ? 'title' : 'heading'} color="onBrand" numberOfLines={3}>
            {user.name}
          </Text>
          {!isCompact && details}
        </Stack>
        <IconButton
          round
          icon={Pencil}
          label={t('editor.title')}
          variant="overlay"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </Row>
      {isCompact && details}
      <Divider color="onBrandBorder" />
      <Row gap="sm" justify="space-between" wrap>
        <Figure
          label={t('profile.rating')}
          value={user.ratingAvg?.toFixed(1) ?? t('profile.unrated')}
        />
        {user.completedJobCount > 0 ? (
          <Figure label={t('profile.jobCount')} value={String(user.completedJobCount)} />
        ) : (
          <Figure label={t('profile.reviewCount')} value={String(user.ratingCount)} />
        )}
        <Figure label={t('profile.joined')} value={formatInLusaka(user.createdAt, 'MMM yyyy')} />
      </Row>
    </Hero>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack gap="xxs">
      <Text variant="caption" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="title" color="onBrand">
        {value}
      </Text>
    </Stack>
  );
}
