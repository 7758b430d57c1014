import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen } from '@/design-system';
import { api } from '@/shared/api';
import { useAppDispatch } from '@/shared/redux';
import { formatKwacha } from '@/shared/utils';
import {
  ChatButton,
  getFirstName,
  getOrderStatusLabel,
  LocationProblemBanner,
  StackHeader,
} from '@/view/elements';
import type { JobProps } from '@/view/elements/job';

import { useFindJobAction } from '../hooks/useFindJobAction';
import { RefusedEntryCard } from './RefusedEntryCard';

interface JobScreenProps extends JobProps {
  /** Defaults to the label of the order's status. */
  statusLabel?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The scaffold of every stage of a shopper's or courier's job. */
export function JobScreen({ job, statusLabel, footer, children }: JobScreenProps): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const findJobAction = useFindJobAction();
  const isOpen = job.closedAt === null;
  const name = getFirstName(job.customer);
  const status = statusLabel ?? getOrderStatusLabel(job.status);
  const jobKind = job.storeType && job.parties.includes('shopper') ? job.storeType : 'delivery';
  const title = t(`header.title.${jobKind}`, { name });
  const subtitle = isOpen
    ? t('header.openSubtitle', { status, amount: formatKwacha(job.earningNgwee ?? 0) })
    : t('header.closedSubtitle', { status, reference: job.reference });
  const refreshJob = (): Promise<unknown> =>
    dispatch(
      api.endpoints.getOrder.initiate(
        { orderId: job.id },
        { subscribe: false, forceRefetch: true },
      ),
    );

  return (
    <Screen
      header={
        <StackHeader title={title} subtitle={subtitle} trailing={<ChatButton orderId={job.id} />} />
      }
      footer={footer}
      onRefresh={refreshJob}
    >
      {isOpen && job.abandonedAt !== null && (
        <Banner
          tone="warning"
          title={t('abandon.reportedTitle')}
          message={t('abandon.reportedMessage')}
          action={findJobAction}
        />
      )}
      {isOpen && <LocationProblemBanner />}
      {job.refusedEntries.map(entry => (
        <RefusedEntryCard key={entry.id} entry={entry} />
      ))}
      {children}
    </Screen>
  );
}
