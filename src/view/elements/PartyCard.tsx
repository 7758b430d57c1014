import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, ListGroup, Row, spacing, Stack, Text, Touchable } from '@/design-system';
import { useCurrentUser } from '@/hooks/useSession';
import { useAppNavigation } from '@/navigation';
import type { Order, PublicUser } from '@/shared/api';

import { ChatButton } from './ChatButton';
import { UserAvatar } from './UserAvatar';

type PartyRole = 'customer' | 'courier' | 'shopper' | 'vendor';

interface PartyCardProps {
  order: Order;
  partyRoles: readonly PartyRole[];
}

interface PartyRowProps {
  user: PublicUser;
  partyRole: PartyRole;
  children: ReactNode;
}

/** The parties in `partyRoles`, except the signed-in user, and the button of their shared chat. */
export function PartyCard({ order, partyRoles }: PartyCardProps): ReactNode {
  const currentUser = useCurrentUser();
  const parties = partyRoles.flatMap(partyRole => {
    const user = order[partyRole];
    return user && user.id !== currentUser?.id ? [{ partyRole, user }] : [];
  });

  if (order.paidAt === null || parties.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {parties.map((party, index) => (
        <PartyRow key={party.partyRole} {...party}>
          {index === 0 && <ChatButton orderId={order.id} variant="primary" size={48} round />}
        </PartyRow>
      ))}
    </ListGroup>
  );
}

function PartyRow({ user, partyRole, children }: PartyRowProps): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const facts = [
    user.ratingAvg?.toFixed(1),
    user.completedJobCount > 0 && t('tracking.party.orderCount', { count: user.completedJobCount }),
  ].filter(Boolean);

  return (
    <Row style={styles.row}>
      <Touchable
        accessibilityHint={t('tracking.party.openReviews')}
        onPress={() => navigation.navigate('ReviewList', { userId: user.id, name: user.name })}
        style={styles.profile}
      >
        <UserAvatar user={user} size={44} />
        <Stack gap="none" flex>
          <Row gap="xs">
            <Text variant="title" numberOfLines={1}>
              {user.name}
            </Text>
            {user.verified && <Icon icon={BadgeCheck} color="success" size={16} />}
          </Row>
          <Row gap="xs" wrap style={styles.facts}>
            <Text variant="caption" color="textSecondary">
              {t(`tracking.party.${user.verified ? 'verified' : 'unverified'}.${partyRole}`)}
              {facts.length > 0 && ' ·'}
            </Text>
            <Row gap="xxs">
              {user.ratingAvg !== null && <Icon icon={Star} color="star" size={12} filled />}
              <Text variant="caption" color="textSecondary">
                {facts.join(' · ')}
              </Text>
            </Row>
          </Row>
        </Stack>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  profile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { rowGap: 0 },
});
