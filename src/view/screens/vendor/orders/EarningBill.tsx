import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, Card, Divider } from '@/design-system';
import type { Order } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

function getOwnDeliveryEarning({ courier, events, deliveryEarningNgwee }: Order): number {
  const isOwnDelivery =
    courier === null && events.some(({ action }) => action === 'start_delivery');
  return isOwnDelivery ? (deliveryEarningNgwee ?? 0) : 0;
}

export function calculateVendorEarning(order: Order): number {
  return (order.earningNgwee ?? 0) + getOwnDeliveryEarning(order);
}

export function EarningBill({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('vendor');
  const commissionNgwee = order.commissionNgwee ?? 0;
  const deliveryNgwee = getOwnDeliveryEarning(order);

  return (
    <Card>
      <BillRow label={t('detail.products')} value={formatKwacha(order.subtotalNgwee)} />
      {commissionNgwee > 0 && (
        <BillRow
          label={t('detail.commission')}
          description={t('detail.commissionHint')}
          value={formatKwacha(-commissionNgwee)}
        />
      )}
      {deliveryNgwee > 0 && (
        <BillRow label={t('detail.delivery')} value={formatKwacha(deliveryNgwee)} />
      )}
      <Divider dashed />
      <BillRow
        total
        label={t('detail.total')}
        value={formatKwacha(calculateVendorEarning(order))}
        valueColor="success"
      />
    </Card>
  );
}
