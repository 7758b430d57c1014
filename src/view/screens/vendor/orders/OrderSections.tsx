import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListGroup, ListRow, SectionHeader } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import {
  LocationProblemBanner,
  OrderItems,
  OrderPhotos,
  PartyCard,
  ProblemReportRow,
  ReviewPrompt,
} from '@/view/elements';
import {
  ContactCard,
  DestinationRow,
  JobOptions,
  SettlementCard,
  type JobProps,
} from '@/view/elements/job';

import { EarningBill } from './EarningBill';
import { OrderHeadline } from './OrderHeadline';
import { getOrderPhase } from './orderPhase';

export function OrderSections({ job, onCancel }: JobProps & { onCancel: () => void }): ReactNode {
  const { t } = useTranslation(['vendor', 'job']);
  const navigation = useAppNavigation();
  const phase = getOrderPhase(job);
  const isDelivering = phase === 'delivering';
  const destination = job.destination && (
    <ListGroup>
      <DestinationRow job={job} />
    </ListGroup>
  );

  return (
    <>
      <OrderHeadline order={job} />
      {isDelivering && job.abandonedAt !== null && (
        <Banner
          tone="warning"
          title={t('job:abandon.reportedTitle')}
          message={t('detail.abandoned')}
        />
      )}
      {phase === 'delivered' && <ReviewPrompt order={job} />}
      {isDelivering && <LocationProblemBanner />}
      {isDelivering && destination}
      {job.customerPhone && (
        <ContactCard
          orderId={job.id}
          user={job.customer}
          description={t('job:contact.callAllowed')}
          phone={job.customerPhone}
        />
      )}
      <OrderItems order={job} />
      <PartyCard order={job} partyRoles={['customer', 'courier']} />
      {!isDelivering && destination}
      <OrderPhotos order={job} />
      {phase === 'undelivered' ? (
        <SettlementCard order={job} />
      ) : (
        <>
          <SectionHeader title={t('detail.bill')} />
          <EarningBill order={job} />
        </>
      )}
      {isDelivering ? (
        <JobOptions job={job} exit="abandonDelivery" />
      ) : (
        <ListGroup>
          <ListRow
            icon={ReceiptText}
            title={t('detail.receipt')}
            onPress={() => navigation.navigate('DigitalReceipt', { orderId: job.id })}
          />
          <ProblemReportRow order={job} />
        </ListGroup>
      )}
      {phase !== 'placed' && job.allowedActions.includes('cancel') && (
        <Button
          label={t('orders.cancel.open')}
          variant="dangerGhost"
          size="medium"
          onPress={onCancel}
        />
      )}
    </>
  );
}
