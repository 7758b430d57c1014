import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  createThemedStyles,
  FieldMessage,
  Note,
  radii,
  Row,
  Text,
  Touchable,
} from '@/design-system';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useServerNow } from '@/hooks/useServerNow';
import { useAppNavigation } from '@/navigation';
import type { Order, OrderItem } from '@/shared/api';
import { answerSubstituteAction } from '@/shared/api/orders';
import { translateError } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/redux';
import { formatCountdown, formatKwacha, getSecondsUntil } from '@/shared/utils';

import { AmountRow } from './AmountRow';
import { RemoteImage } from './RemoteImage';

const BADGES = {
  proposed: { tone: 'warning', icon: Repeat },
  approved: { tone: 'success', icon: Check },
  declined: { tone: 'neutral', icon: X },
} as const;

interface SubstituteCardProps {
  order: Order;
  item: OrderItem;
}

function getSubstituteState(item: OrderItem, queuedApproval?: boolean): keyof typeof BADGES {
  if (queuedApproval === undefined && item.status === 'substitute_proposed') {
    return 'proposed';
  }
  return (queuedApproval ?? item.status === 'substituted') ? 'approved' : 'declined';
}

/** The substitute of `item`. The customer answers it in place, or the shopper after its deadline. */
export function SubstituteCard({ order, item }: SubstituteCardProps): ReactNode {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const entry = useOutboxEntries(answerSubstituteAction, order.id)
    .filter(({ payload }) => payload.itemId === item.id)
    .filter(({ payload }) => payload.proposedAt === item.substituteProposedAt)
    .at(-1);
  const queuedAnswer = entry?.status === 'refused' ? undefined : entry?.payload;
  const state = getSubstituteState(item, queuedAnswer?.isApproved);
  const photoUrl = item.substitutePhotoUrl;

  return (
    <Card gap="sm">
      {photoUrl !== null && (
        <Touchable
          aria-label={t('substitute.viewPhoto', { name: item.substituteName })}
          onPress={() => navigation.navigate('PhotoViewer', { url: photoUrl })}
        >
          <RemoteImage url={photoUrl} style={styles.photo} />
        </Touchable>
      )}
      <Row>
        <Badge label={t(`substitute.${state}`)} {...BADGES[state]} />
      </Row>
      <AmountRow
        amount={
          item.priceNgwee !== null && <Text variant="heading">{formatKwacha(item.priceNgwee)}</Text>
        }
      >
        <Text variant="title">{item.substituteName}</Text>
        <Text variant="caption" color="textSecondary">
          {t('substitute.insteadOf', { name: item.name })}
        </Text>
      </AmountRow>
      {state === 'proposed' && order.closedAt === null && (
        <SubstituteActions order={order} item={item} />
      )}
      {queuedAnswer && <Note icon={Clock} text={t('answerQueued')} />}
      {entry?.status === 'refused' && <FieldMessage error={translateError(entry.error)} />}
    </Card>
  );
}

function SubstituteActions({ order, item }: SubstituteCardProps): ReactNode {
  const { t } = useTranslation('orders');
  const dispatch = useAppDispatch();
  const now = useServerNow(1000);
  const { substituteProposedAt: proposedAt, substituteDeadlineAt: deadlineAt } = item;
  if (proposedAt === null || deadlineAt === null) {
    return null;
  }
  const remainingSeconds = getSecondsUntil(deadlineAt, now);
  const reader = order.parties.includes('customer') ? 'customer' : 'shopper';
  const phase = remainingSeconds > 0 ? 'beforeDeadline' : 'afterDeadline';
  const enqueueAnswer = (isApproved: boolean): Promise<string> =>
    dispatch(
      answerSubstituteAction.enqueue({
        orderId: order.id,
        itemId: item.id,
        proposedAt,
        isApproved,
      }),
    );

  return (
    <>
      {(reader === 'customer' || phase === 'afterDeadline') && (
        <Row gap="sm">
          <Button
            label={t('substitute.decline')}
            variant="secondary"
            size="medium"
            flex
            onPress={() => enqueueAnswer(false)}
          />
          <Button
            label={t(`substitute.${reader}.approve`)}
            size="medium"
            flex
            onPress={() => enqueueAnswer(true)}
          />
        </Row>
      )}
      <Note
        icon={Clock}
        text={t(`substitute.${reader}.${phase}`, { time: formatCountdown(remainingSeconds) })}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { height: 132, borderRadius: radii.tile, backgroundColor: colors.accentTint },
}));
