import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, Divider } from '@/design-system';
import type { CartQuote } from '@/shared/api';
import { selectAddresses } from '@/shared/api/addresses';
import { useAppSelector } from '@/shared/redux';
import { formatDistance, formatKwacha } from '@/shared/utils';

interface CartBillProps {
  quote: CartQuote;
  /** Greys out the amounts while they are being recalculated. */
  isStale: boolean;
}

/** The rows of the bill, for use inside a card. */
export function CartBill({ quote, isStale }: CartBillProps): ReactNode {
  const { t } = useTranslation('customer');
  const hasAddress = useAppSelector(state => selectAddresses(state).length > 0);
  const valueColor = isStale ? 'textTertiary' : 'text';

  return (
    <>
      <BillRow
        label={t('bill.subtotal')}
        value={formatKwacha(quote.subtotalNgwee)}
        valueColor={valueColor}
      />
      <BillRow
        label={t('bill.delivery', { distance: formatDistance(quote.distanceMeters) })}
        description={hasAddress ? undefined : t('bill.deliveryEstimate')}
        value={quote.feeNgwee === null ? t('store.tooFar') : formatKwacha(quote.feeNgwee)}
        valueColor={valueColor}
      />
      <Divider dashed />
      <BillRow
        total
        label={t('bill.total')}
        value={formatKwacha(quote.totalNgwee)}
        valueColor={valueColor}
      />
    </>
  );
}
