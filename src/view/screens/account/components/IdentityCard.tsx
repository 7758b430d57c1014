import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Hero, Row, Stack, Text } from '@/design-system';
import type { User } from '@/shared/redux/sessionSlice';
import { formatPhone } from '@/shared/utils';
import { UserAvatar } from '@/view/elements';

export function IdentityCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();

  return (
    <Hero>
      <Row gap="lg">
        <UserAvatar user={user} size={62} />
        <Stack gap="xs" flex>
          <Text variant="heading" color="onBrand" numberOfLines={2}>
            {user.name}
          </Text>
          <Text color="onBrandSecondary">{formatPhone(user.phone)}</Text>
          {user.verified && <Badge label={t('verified')} icon={BadgeCheck} tone="gold" />}
        </Stack>
      </Row>
    </Hero>
  );
}
