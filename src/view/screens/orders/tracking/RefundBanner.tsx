import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { Order } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { sumAmounts } from '@/view/elements/job';

/** What `order` has returned to the customer's wallet. Renders nothing without a refund. */
export function RefundBanner({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const refunds = order.walletEntries.filter(entry => entry.kind === 'refund');
  const isUnspentCap = refunds.every(refund => refund.reason === 'unspent_cap');

  return refunds.length === 0 ? null : (
    <Banner
      tone="success"
      title={t('tracking.refund.title')}
      message={t(isUnspentCap ? 'tracking.refund.unspentCap' : 'tracking.refund.message', {
        amount: formatKwacha(sumAmounts(refunds)),
        spent: formatKwacha(order.subtotalNgwee),
        cap: formatKwacha(order.budgetCapNgwee ?? 0),
      })}
      action={{
        label: t('tracking.refund.openWallet'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Wallet' }),
      }}
    />
  );
}
