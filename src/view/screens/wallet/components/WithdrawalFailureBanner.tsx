import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import type { WalletTxn } from '@/shared/api';

import { describeAccount } from '../mobileMoney';

export function WithdrawalFailureBanner({ entry }: { entry: WalletTxn }): ReactNode {
  const { t } = useTranslation('wallet');
  const { withdrawal } = entry;

  return withdrawal?.failureReason ? (
    <Banner
      tone="danger"
      message={t(
        `withdrawal.failureReasons.${withdrawal.failureReason}`,
        describeAccount(withdrawal),
      )}
    />
  ) : null;
}
