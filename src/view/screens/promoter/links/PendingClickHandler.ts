import { useEffect } from 'react';

import { openScreen } from '@/navigation';
import { recordClickAction } from '@/shared/api/referrals';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { pendingClicksCleared } from '@/shared/redux/pendingReferralSlice';

/** Queues the stored clicks for the signed-in user, and opens the latest one's product. */
export function PendingClickHandler(): null {
  const dispatch = useAppDispatch();
  const clicks = useAppSelector(state => state.pendingReferral.clicks);

  useEffect(() => {
    const latestClick = clicks.at(-1);
    if (latestClick) {
      clicks.forEach(click => dispatch(recordClickAction.enqueue(click)));
      dispatch(pendingClicksCleared());
      openScreen({ name: 'ReferralLink', params: { code: latestClick.code }, role: 'customer' });
    }
  }, [clicks, dispatch]);

  return null;
}
