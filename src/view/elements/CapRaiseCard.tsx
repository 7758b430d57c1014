import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  FieldMessage,
  Note,
  Row,
  Stack,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useAppNavigation } from '@/navigation';
import type { CapRaise, Order } from '@/shared/api';
import { declineCapRaiseAction } from '@/shared/api/orders';
import { translateError } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/redux';
import { formatKwacha, formatSignedKwacha } from '@/shared/utils';

const BADGES = {
  open: { tone: 'warning', icon: TrendingUp },
  paid: { tone: 'success', icon: Check },
  declined: { tone: 'neutral', icon: X },
  withdrawn: { tone: 'neutral', icon: X },
} as const;

interface CapRaiseCardProps {
  order: Order;
  capRaise: CapRaise;
  /** Further actions, shown while the request is open. */
  children?: ReactNode;
}

/** A shopper's request to raise the cap. The customer pays or declines it in place. */
export function CapRaiseCard({ order, capRaise, children }: CapRaiseCardProps): ReactNode {
  const { t } = useTranslation('orders');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const entry = useOutboxEntries(declineCapRaiseAction, order.id)
    .filter(({ payload }) => payload.capRaiseId === capRaise.id)
    .at(-1);
  const isDeclineQueued = entry !== undefined && entry.status !== 'refused';
  const status = isDeclineQueued ? 'declined' : capRaise.status;
  const isCustomer = order.parties.includes('customer');
  const target = { orderId: order.id, capRaiseId: capRaise.id };

  return (
    <Card gap="sm">
      <Row>
        <Badge label={t(`capRaise.${status}`)} {...BADGES[status]} />
      </Row>
      <Stack gap="xxs">
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="title">
            {t('capRaise.change', {
              oldCap: formatKwacha(capRaise.newCapNgwee - capRaise.increaseNgwee),
              newCap: formatKwacha(capRaise.newCapNgwee),
            })}
          </Text>
          {!isCompact && <Text variant="title">{formatSignedKwacha(capRaise.increaseNgwee)}</Text>}
        </Row>
        {capRaise.note ? <Text color="textSecondary">{capRaise.note}</Text> : null}
      </Stack>
      {status === 'open' && isCustomer && (
        <Row gap="sm" wrap>
          <Button
            label={t('capRaise.decline')}
            variant="secondary"
            size="medium"
            grow
            onPress={() => dispatch(declineCapRaiseAction.enqueue(target))}
          />
          <Button
            label={t('payAmount', { amount: formatKwacha(capRaise.dueNgwee) })}
            size="medium"
            grow
            onPress={() => navigation.navigate('Payment', target)}
          />
        </Row>
      )}
      {status === 'open' &&
        (isCustomer ? (
          <Note icon={ShieldCheck} color="success" text={t('unspentCapNote')} />
        ) : (
          <Note icon={Clock} text={t('capRaise.waiting')} />
        ))}
      {status === 'open' && children}
      {isDeclineQueued && <Note icon={Clock} text={t('answerQueued')} />}
      {entry?.status === 'refused' && <FieldMessage error={translateError(entry.error)} />}
    </Card>
  );
}
