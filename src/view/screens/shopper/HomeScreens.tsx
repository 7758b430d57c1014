import type { ReactNode } from 'react';

import { Screen } from '@/design-system';
import { api, useGetPresenceQuery, useGetWorkSummaryQuery } from '@/shared/api';
import { waitForRunningQueries } from '@/shared/api/core/cache';
import type { WorkRole } from '@/shared/api/presence';
import { useAppDispatch } from '@/shared/redux';
import { ApplicationStatusCard, QueryView } from '@/view/elements';

import { GreetingHeader } from './components/GreetingHeader';
import { WorkBoard } from './components/WorkBoard';
import { WorkIntroduction } from './components/WorkIntroduction';

export function ShopperHomeScreen(): ReactNode {
  return <WorkHome role="shopper" />;
}

export function CourierHomeScreen(): ReactNode {
  return <WorkHome role="courier" />;
}

function WorkHome({ role }: { role: WorkRole }): ReactNode {
  const dispatch = useAppDispatch();
  const summaryQuery = useGetWorkSummaryQuery();
  const presenceQuery = useGetPresenceQuery();
  const totals = summaryQuery.data?.[role];

  function refreshQueries(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['Presence', 'Offer', 'Verification']));
    return dispatch(waitForRunningQueries());
  }

  return (
    <Screen
      // A remount resets the scroll when a job starts or ends.
      key={summaryQuery.data?.activeJob?.order.id}
      header={<GreetingHeader role={role} isApproved={Boolean(totals)} />}
      onRefresh={refreshQueries}
    >
      <QueryView query={summaryQuery}>
        {({ activeJob }) =>
          totals ? (
            <QueryView query={presenceQuery}>
              {presence => (
                <WorkBoard role={role} presence={presence} totals={totals} activeJob={activeJob} />
              )}
            </QueryView>
          ) : (
            <>
              <ApplicationStatusCard role={role} />
              <WorkIntroduction role={role} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
