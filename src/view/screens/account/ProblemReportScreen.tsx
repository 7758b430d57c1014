import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/design-system';
import { useDisputes } from '@/hooks/useDisputes';
import type { RootScreenProps } from '@/navigation';
import { useGetOrderQuery } from '@/shared/api';
import { QueryView, StackHeader } from '@/view/elements';

import { DisputeCard } from './problem/DisputeCard';
import { QueuedReportCard } from './problem/QueuedReportCard';
import { ReportForm } from './problem/ReportForm';

export function ProblemReportScreen({
  navigation,
  route,
}: RootScreenProps<'ProblemReport'>): ReactNode {
  const { orderId } = route.params;
  const { t } = useTranslation('account');
  const orderQuery = useGetOrderQuery({ orderId });
  const { query, queuedReport } = useDisputes(orderId);
  // Keeps the form, and what was typed, when another party's report arrives.
  const [isWriting, setIsWriting] = useState(false);

  const order = orderQuery.currentData;
  const disputes = query.currentData?.disputes ?? [];
  const canReport = !queuedReport && !query.currentData?.refusal;
  const isFormVisible = isWriting || (canReport && disputes.length === 0);
  const header = (
    <StackHeader
      title={t(isFormVisible ? 'problem.title' : 'problem.report')}
      subtitle={order && t('problem.orderReference', { reference: order.reference })}
    />
  );

  if (order && isFormVisible) {
    return <ReportForm header={header} order={order} onWritingChange={setIsWriting} />;
  }
  return (
    <Screen
      header={header}
      onRefresh={query.refetch}
      footer={<Button label={t('problem.backToOrder')} onPress={() => navigation.goBack()} />}
    >
      <QueryView
        query={orderQuery}
        isEmpty={() => !queuedReport && disputes.length === 0}
        empty={
          <EmptyState
            illustration="hourglass"
            title={t('problem.periodEnded')}
            message={t('errors.dispute_period_ended')}
            action={{
              label: t('problem.contactSupport'),
              variant: 'secondary',
              onPress: () => navigation.navigate('Help'),
            }}
          />
        }
      >
        {() => (
          <>
            {queuedReport && <QueuedReportCard entry={queuedReport} />}
            {disputes.map(dispute => (
              <DisputeCard key={dispute.id} dispute={dispute} />
            ))}
            {canReport && (
              <Button
                label={t('problem.reportAnother')}
                variant="secondary"
                size="medium"
                onPress={() => setIsWriting(true)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
