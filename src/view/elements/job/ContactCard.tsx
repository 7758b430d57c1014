import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, Row, Stack, Text, useIsCompactLayout } from '@/design-system';
import type { PublicUser } from '@/shared/api';

import { ChatButton } from '../ChatButton';
import { getFirstName } from '../orderWording';
import { UserAvatar } from '../UserAvatar';
import { useExternalApps } from './useExternalApps';

interface ContactCardProps {
  orderId: string;
  user: PublicUser;
  description: string;
  /** Replaces the chat button with a call button. */
  phone?: string | null;
}

export function ContactCard({ orderId, user, description, phone }: ContactCardProps): ReactNode {
  const { t } = useTranslation('job');
  const { openDialer } = useExternalApps();
  const isCompact = useIsCompactLayout();

  return (
    <Card>
      <Row>
        {!isCompact && <UserAvatar user={user} size={48} />}
        <Stack gap="xxs" flex>
          <Text variant="title">{user.name}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Stack>
        {phone ? (
          <IconButton
            icon={Phone}
            label={t('contact.call', { name: getFirstName(user) })}
            variant="primary"
            size={48}
            round
            onPress={() => openDialer(phone)}
          />
        ) : (
          <ChatButton orderId={orderId} variant="primary" size={48} round />
        )}
      </Row>
    </Card>
  );
}
