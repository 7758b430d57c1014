import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { WalletTxn } from '@/shared/api';

const JOB_ROUTE_BY_REASON: Partial<Record<WalletTxn['reason'], 'ActiveJob' | 'CourierJob'>> = {
  shopping_earning: 'ActiveJob',
  receipt_reimbursement: 'ActiveJob',
  declared_reimbursement: 'ActiveJob',
  delivery_earning: 'CourierJob',
};

/** Opens the entry's job and receipt. A promoter may see neither, and a courier no receipt. */
export function EntryLinks({ entry }: { entry: WalletTxn }): ReactNode {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const { orderId, reason } = entry;
  const jobRoute = JOB_ROUTE_BY_REASON[reason];
  if (orderId === null || reason === 'commission') {
    return null;
  }

  return (
    <ListGroup>
      {jobRoute && (
        <ListRow
          icon={ClipboardList}
          title={t('transaction.viewJob')}
          onPress={() => navigation.navigate(jobRoute, { orderId })}
        />
      )}
      {reason !== 'delivery_earning' && (
        <ListRow
          icon={ReceiptText}
          title={t('transaction.viewReceipt')}
          onPress={() => navigation.navigate('DigitalReceipt', { orderId })}
        />
      )}
    </ListGroup>
  );
}
