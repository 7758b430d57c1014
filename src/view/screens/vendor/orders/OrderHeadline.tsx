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
  type IllustrationName,
} from '@/design-system';
import type { Order } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

import { AnswerDeadline } from './AnswerDeadline';
import { calculateVendorEarning } from './EarningBill';
import { getOrderPhase, type OrderPhase } from './orderPhase';

const PHASE_ILLUSTRATIONS: Record<Exclude<OrderPhase, 'undelivered'>, IllustrationName> = {
  placed: 'bags',
  accepted: 'clipboard',
  preparing: 'basket',
  ready: 'parcel',
  findingCourier: 'search',
  courierComing: 'handshake',
  delivering: 'scooter',
  withCourier: 'scooter',
  delivered: 'moneyBag',
};

/** What the order pays and what happens next, or why it was not delivered. */
export function OrderHeadline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('vendor');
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
          <Text variant="metric" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
            {formatKwacha(calculateVendorEarning(order))}
          </Text>
        </Stack>
        <Illustration name={PHASE_ILLUSTRATIONS[phase]} size={64} />
      </Row>
      <Divider color="onBrandBorder" />
      <Stack gap="xs" aria-live="polite">
        <Text role="heading" variant="title" color="onBrand">
          {t(`orders.phases.${phase}.title`)}
        </Text>
        {phase === 'placed' ? (
          order.deadlineAt && <AnswerDeadline deadlineAt={order.deadlineAt} color="gold" />
        ) : (
          <Text color="onBrandSecondary">
            {t(`orders.phases.${phase}.message`, {
              courierName: order.courier?.name,
              deliveryEarning: formatKwacha(order.deliveryEarningNgwee ?? 0),
            })}
          </Text>
        )}
      </Stack>
    </Hero>
  );
}
