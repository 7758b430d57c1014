import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { Wallet } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { formatReleaseTime } from '@/view/elements/walletWording';

/** Explains why no amount can be withdrawn from `wallet`. Otherwise renders nothing. */
export function WithdrawalLimitBanner({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation('wallet');
  const now = useServerNow();
  const { availableNgwee, nextCredit } = wallet;
  const { minNgwee, remainingTodayNgwee, isBlocked } = wallet.withdrawalLimits;

  if (isBlocked) {
    return <Banner tone="warning" message={t('errors.withdrawals_blocked')} />;
  }
  if (availableNgwee < minNgwee) {
    const message = nextCredit?.availableAt
      ? t('withdrawal.nextCredit', {
          amount: formatKwacha(nextCredit.amountNgwee),
          time: formatReleaseTime(nextCredit.availableAt, now),
        })
      : t('withdrawal.belowMinimumMessage', { available: formatKwacha(availableNgwee) });
    return (
      <Banner
        tone="warning"
        title={t('withdrawal.belowMinimumTitle', { minimum: formatKwacha(minNgwee) })}
        message={message}
      />
    );
  }
  return (
    remainingTodayNgwee < minNgwee && (
      <Banner
        tone="warning"
        title={t('withdrawal.limitReachedTitle')}
        message={t('withdrawal.limitReachedMessage')}
      />
    )
  );
}
