import { useEffect } from 'react';

import { useDeviceServices } from '@/services';
import { useAppDispatch } from '@/shared/redux';
import { referralLinkOpened } from '@/shared/redux/pendingReferralSlice';

import { parseReferralUrl } from './parseReferralUrl';

/** Stores each referral link that opens the app, whether or not a user is signed in. */
export function ReferralLinkReceiver(): null {
  const dispatch = useAppDispatch();
  const { deepLinks } = useDeviceServices();

  useEffect(() => {
    function storeLink(url: string | null): void {
      const link = url && parseReferralUrl(url);
      if (link) {
        dispatch(referralLinkOpened({ ...link, openedAtMs: Date.now() }));
      }
    }
    deepLinks.getInitialUrl().then(storeLink);
    return deepLinks.subscribe(storeLink);
  }, [deepLinks, dispatch]);

  return null;
}
