import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/design-system';
import { useDisputes } from '@/hooks/useDisputes';
import { useAppNavigation } from '@/navigation';
import type { Dispute, Order } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatKwacha } from '@/shared/utils';

export const DISPUTE_TONES = { open: 'warning', dismissed: 'info', refunded: 'success' } as const;

/** Returns what the dispute means for the money of the user who reads it. */
export function describeDisputeOutcome(dispute: Dispute): string {
  const { status, refundNgwee, deductionNgwee } = dispute;
  if (status === 'open' && dispute.isOwn && dispute.reporterRole === 'customer') {
    return i18n.t('account:problem.outcomes.openAsCustomer');
  }
  return i18n.t(`account:problem.outcomes.${deductionNgwee > 0 ? 'deducted' : status}`, {
    refund: formatKwacha(refundNgwee),
    deduction: formatKwacha(deductionNgwee),
  });
}

/** A `ListGroup` row that lets any party report a problem, or shows the current report's result. */
export function ProblemReportRow({ order }: { order: Pick<Order, 'id' | 'reference'> }): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { query, queuedReport } = useDisputes(order.id);
  const disputes = query.currentData?.disputes ?? [];
  const dispute = disputes.find(({ status }) => status === 'open') ?? disputes[0];

  function getContent(): Pick<ListRowProps, 'tone' | 'title' | 'subtitle'> {
    if (queuedReport) {
      return queuedReport.status === 'refused'
        ? { tone: 'danger', title: t('problem.report'), subtitle: t('problem.refused') }
        : { tone: 'warning', title: t('problem.report'), subtitle: t('problem.queued') };
    }
    if (dispute) {
      return {
        tone: DISPUTE_TONES[dispute.status],
        title: t(`problem.statuses.${dispute.status}`),
        subtitle: describeDisputeOutcome(dispute),
      };
    }
    return {
      tone: 'neutral',
      title: t('problem.title'),
      subtitle: t('problem.orderReference', { reference: order.reference }),
    };
  }

  return (
    <ListRow
      {...getContent()}
      icon={LifeBuoy}
      onPress={() => navigation.navigate('ProblemReport', { orderId: order.id })}
    />
  );
}
