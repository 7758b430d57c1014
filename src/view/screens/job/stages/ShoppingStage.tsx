import PackageX from 'lucide-react-native/icons/package-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { reportNothingAvailableAction } from '@/shared/api/job';
import {
  countItems,
  DestinationRow,
  findQueuedEntry,
  isAwaitingCourier,
  isPurchased,
  JobOptions,
  type JobProps,
} from '@/view/elements/job';

import { BudgetSection } from '../components/BudgetSection';
import { Checklist } from '../components/Checklist';
import { CourierOfferCard } from '../components/CourierOfferCard';
import { JobScreen } from '../components/JobScreen';
import { ReceiptList } from '../components/ReceiptList';
import { ShoppingFooter } from '../components/ShoppingFooter';
import { StoreRow } from '../components/StoreRow';
import { useNothingAvailableReport } from '../hooks/useNothingAvailableReport';

/** From the first checklist mark until the goods leave the shop. */
export function ShoppingStage({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const navigation = useAppNavigation();
  const reportNothingAvailable = useNothingAvailableReport(job);
  const isListDone = countItems(job, 'pending') === 0;
  const hasPurchase = job.items.some(isPurchased);
  const isBeforeReceipt =
    job.receipts.length === 0 && !findQueuedEntry(job, reportNothingAvailableAction);

  return (
    <JobScreen job={job} footer={<ShoppingFooter job={job} />}>
      {isAwaitingCourier(job) && <CourierOfferCard job={job} />}
      <BudgetSection job={job} />
      {isListDone && <ReceiptList job={job} editable />}
      {!isAwaitingCourier(job) && <CourierOfferCard job={job} />}
      <Checklist job={job} />
      {!isListDone && <ReceiptList job={job} editable />}
      <ListGroup>
        <StoreRow job={job} />
        <DestinationRow job={job} />
      </ListGroup>
      <JobOptions job={job} exit="abandonShopping">
        {isBeforeReceipt && hasPurchase && (
          <ListRow
            icon={ReceiptText}
            title={t('receipts.addEarly')}
            subtitle={t('receipts.addEarlySummary')}
            onPress={() => navigation.navigate('ReceiptUpload', { orderId: job.id })}
          />
        )}
        {isBeforeReceipt && !hasPurchase && !isListDone && (
          <ListRow
            icon={PackageX}
            tone="warning"
            title={t('nothingAvailable.action')}
            subtitle={t('nothingAvailable.summary')}
            onPress={reportNothingAvailable}
          />
        )}
      </JobOptions>
    </JobScreen>
  );
}
