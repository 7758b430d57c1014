import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Timeline, type TimelineStep } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { WalletTxn } from '@/shared/api';
import { formatDayAndTime } from '@/shared/utils';

import { getEntryState } from '../entries';
import { describeAccount } from '../mobileMoney';

const LAST_STEP_STATES: Record<WalletTxn['status'], TimelineStep['state']> = {
  pending: 'current',
  available: 'complete',
  paid: 'complete',
  failed: 'failed',
};

/** The two steps of a credit or a withdrawal. Other entries take effect at once. */
export function EntryTimeline({ entry }: { entry: WalletTxn }): ReactNode {
  const { t } = useTranslation('wallet');
  const now = useServerNow();
  const { withdrawal } = entry;
  const state = getEntryState(entry);
  const completedAt = withdrawal ? withdrawal.completedAt : entry.availableAt;

  return entry.kind === 'credit' || withdrawal ? (
    <Card>
      <Timeline
        steps={[
          {
            state: 'complete',
            title: t(withdrawal ? 'transaction.steps.requested' : 'transaction.steps.earned'),
            description: formatDayAndTime(entry.createdAt, now),
          },
          {
            state: LAST_STEP_STATES[entry.status],
            icon: Clock,
            title: t(`transaction.steps.${state}`, {
              provider: withdrawal && describeAccount(withdrawal).provider,
            }),
            description:
              completedAt && state !== 'held' ? formatDayAndTime(completedAt, now) : undefined,
          },
        ]}
      />
    </Card>
  ) : null;
}
