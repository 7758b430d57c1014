import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, Card, Divider, durations, FadeInView } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { Order, WalletTxn } from '@/shared/api';
import { formatKwacha, formatSignedKwacha } from '@/shared/utils';

import { formatReleaseTime } from '../walletWording';
import { sumAmounts } from './totals';

const EARNING_REASONS = ['shopping_earning', 'sale', 'delivery_earning'] as const;
const REIMBURSEMENT_REASONS = [
  'receipt_reimbursement',
  'declared_reimbursement',
  'lost_goods_compensation',
] as const;

/** Returns the order's wallet entries that have one of `reasons`, in the order of `reasons`. */
function listEntries<Reason extends WalletTxn['reason']>(
  order: Order,
  reasons: readonly Reason[],
): (WalletTxn & { reason: Reason })[] {
  return reasons.flatMap(reason =>
    order.walletEntries
      .filter(entry => entry.reason === reason)
      .map(entry => ({ ...entry, reason })),
  );
}

export function calculateEarnings(order: Order): number {
  return sumAmounts(listEntries(order, EARNING_REASONS));
}

/** Itemises what a closed order paid into the reader's wallet, and when each part is available. */
export function SettlementCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('job');
  const now = useServerNow();
  const entries = listEntries(order, [...EARNING_REASONS, ...REIMBURSEMENT_REASONS]);
  if (entries.length === 0) {
    return null;
  }

  function describeAvailability({ isHeld, status, availableAt }: WalletTxn): string {
    if (status !== 'pending' || availableAt === null) {
      return t('settlement.available');
    }
    return isHeld
      ? t('settlement.held')
      : t('settlement.pending', { time: formatReleaseTime(availableAt, now) });
  }

  return (
    <Card>
      {entries.map((entry, index) => (
        <FadeInView key={entry.id} delayMs={(index + 1) * durations.press}>
          <BillRow
            label={t(`settlement.reasons.${entry.reason}`)}
            description={describeAvailability(entry)}
            value={formatSignedKwacha(entry.amountNgwee)}
            valueColor="success"
          />
        </FadeInView>
      ))}
      <Divider dashed />
      <BillRow label={t('settlement.total')} value={formatKwacha(sumAmounts(entries))} total />
    </Card>
  );
}
