import { useCallback } from 'react';

import { hideToast, showToast } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api } from '@/shared/api';
import { removeOffer } from '@/shared/api/offers';
import type { WorkRole } from '@/shared/api/presence';
import { translateError } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/redux';

import { useOpenJob } from './useOpenJob';

const ACCEPT_ENDPOINTS = {
  shopper: api.endpoints.acceptRequest,
  courier: api.endpoints.acceptDelivery,
};
const UNAVAILABLE_OFFER_CODES = ['offer_unavailable', 'out_of_range', 'own_order'];

/** Returns a function that accepts an offer and opens the job, or says why it could not. */
export function useAcceptOffer(role: WorkRole): (orderId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const openJob = useOpenJob(role);
  const { run } = useOnlineAction(ACCEPT_ENDPOINTS[role]);

  return useCallback(
    async orderId => {
      const { ok, error } = await run({ orderId });
      if (ok) {
        // The toast of an offer that was just missed would contradict this job.
        hideToast();
        openJob(orderId);
      } else if (error && UNAVAILABLE_OFFER_CODES.includes(error.code)) {
        showToast(translateError(error), 'info');
        dispatch(removeOffer(orderId));
      } else if (error) {
        showToast(translateError(error), 'danger');
        // The user may have been set offline, or have won the job and lost the response.
        dispatch(api.util.invalidateTags(['Presence']));
      }
    },
    [dispatch, openJob, run],
  );
}
