import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Divider,
  Hero,
  Illustration,
  Row,
  Stack,
  Text,
  useIsCompactLayout,
  type IllustrationName,
} from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { Order } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { formatReleaseTime } from '@/view/elements/walletWording';

import { AnswerDeadline } from './AnswerDeadline';
import { calculateVendorEarning } from './calculateVendorEarning';
import { getOrderPhase, type OrderPhase } from './orderPhase';

type EarningPhase = Exclude<OrderPhase, 'undelivered'>;

const PHASE_ILLUSTRATIONS: Record<EarningPhase, IllustrationName> = {
  placed: 'bags',
  accepted: 'clipboard',
  preparing: 'basket',
  ready: 'parcel',
  findingCourier: 'search',
  courierComing: 'handshake',
  delivering: 'scooter',
  withCourier: 'scooter',
  delivered: 'coin',
};

/** What the order pays and what happens next, or why it was not delivered. */
export function OrderHeadline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('vendor');
  const isCompact = useIsCompactLayout();
  const phase = getOrderPhase(order);

  if (phase === 'undelivered') {
    const sentences = [
      order.closeNote && t('detail.closeNote', { note: order.closeNote }),
      order.refundNgwee > 0 && t('detail.refunded', { amount: formatKwacha(order.refundNgwee) }),
    ];
    return (
      <Banner
        tone="warning"
        title={t(`detail.closeReasons.${order.closeReason ?? 'closed_by_admin'}`)}
        message={sentences.filter(Boolean).join(' ')}
      />
    );
  }
  return (
    <Hero>
      <Row>
        <Stack gap="none" flex>
          <Text color="onBrandSecondary">
            {t(phase === 'delivered' ? 'detail.earned' : 'detail.pays')}
          </Text>
          <Text variant="metric" color="onBrand">
            {formatKwacha(calculateVendorEarning(order).totalNgwee)}
          </Text>
        </Stack>
        {!isCompact && <Illustration name={PHASE_ILLUSTRATIONS[phase]} size={64} />}
      </Row>
      <Divider color="onBrandBorder" />
      <Stack gap="xs" aria-live="polite">
        <Text role="heading" variant="title" color="onBrand">
          {t(`orders.phases.${phase}.title`)}
        </Text>
        <NextStep order={order} phase={phase} />
      </Stack>
    </Hero>
  );
}

function NextStep({ order, phase }: { order: Order; phase: EarningPhase }): ReactNode {
  const { t } = useTranslation('vendor');
  const now = useServerNow();

  function describeCredit(): string {
    const credit = order.walletEntries.find(({ status }) => status === 'pending');
    if (!credit?.availableAt) {
      return t('detail.credit.available');
    }
    return credit.isHeld
      ? t('detail.credit.held')
      : t('detail.credit.pending', { time: formatReleaseTime(credit.availableAt, now) });
  }

  if (phase === 'placed') {
    return order.deadlineAt && <AnswerDeadline deadlineAt={order.deadlineAt} color="gold" />;
  }
  return (
    <Text color="onBrandSecondary">
      {phase === 'delivered'
        ? describeCredit()
        : t(`orders.phases.${phase}.message`, {
            courierName: order.courier?.name,
            deliveryEarning: formatKwacha(order.deliveryEarningNgwee ?? 0),
          })}
    </Text>
  );
}
