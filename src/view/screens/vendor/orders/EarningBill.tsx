import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, Card, Divider } from '@/design-system';
import type { Order } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

import { calculateVendorEarning } from './calculateVendorEarning';

export function EarningBill({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('vendor');
  const commissionNgwee = order.commissionNgwee ?? 0;
  const { deliveryNgwee, deductedNgwee, totalNgwee } = calculateVendorEarning(order);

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
      {deductedNgwee > 0 && (
        <BillRow label={t('detail.deduction')} value={formatKwacha(-deductedNgwee)} />
      )}
      <Divider dashed />
      <BillRow
        total
        label={t('detail.total')}
        value={formatKwacha(totalNgwee)}
        valueColor="success"
      />
    </Card>
  );
}
