import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, Hero, ListGroup, Note, SuccessMark } from '@/design-system';
import { CenteredHeadline, ProblemReportRow } from '@/view/elements';
import { ContactCard, type JobProps } from '@/view/elements/job';

import { HeroAmounts } from '../components/HeroAmounts';
import { JobScreen } from '../components/JobScreen';
import { ReadOnlyChecklist } from '../components/ReadOnlyChecklist';
import { ReceiptList } from '../components/ReceiptList';
import { useFindJobAction } from '../hooks/useFindJobAction';

/** The shopper's part is done, and their money waits for the courier's delivery. */
export function HandedOverStage({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const findJobAction = useFindJobAction();

  return (
    <JobScreen job={job} footer={<Button {...findJobAction} />}>
      <CenteredHeadline
        artwork={<SuccessMark size={88} />}
        title={t('handedOver.title')}
        message={t('handedOver.message')}
      />
      <Hero>
        <HeroAmounts
          primary={{ label: t('youEarn'), amountNgwee: job.earningNgwee ?? 0 }}
          secondary={{ label: t('handedOver.receipts'), amountNgwee: job.subtotalNgwee }}
        />
        <Divider color="onBrandBorder" />
        <Note icon={Clock} color="gold" bold text={t('handedOver.paidOnDelivery')} />
      </Hero>
      {job.courier && (
        <ContactCard orderId={job.id} user={job.courier} description={t('handedOver.courier')} />
      )}
      <ReceiptList job={job} />
      <ReadOnlyChecklist job={job} />
      <ListGroup>
        <ProblemReportRow order={job} />
      </ListGroup>
    </JobScreen>
  );
}
