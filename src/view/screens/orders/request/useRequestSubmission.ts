import { skipToken } from '@reduxjs/toolkit/query/react';

import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api, useGetOrderQuery, type ShoppingRequest } from '@/shared/api';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { requestSubmitted } from '@/shared/redux/requestDraftSlice';

interface RequestSubmission {
  /** Resolves to the id of the draft to pay, or to undefined after an error. */
  submitRequest: (body: ShoppingRequest) => Promise<string | undefined>;
  errorMessage: string | undefined;
}

/** Keeps one unpaid draft per form, however often the user returns to it from Payment. */
export function useRequestSubmission(): RequestSubmission {
  const dispatch = useAppDispatch();
  const submission = useAppSelector(state => state.requestDraft.submission);
  const { currentData: submittedOrder } = useGetOrderQuery(
    submission ? { orderId: submission.orderId } : skipToken,
  );
  const createRequest = useOnlineAction(api.endpoints.createRequest);
  const cancelOrder = useOnlineAction(api.endpoints.cancelOrder);
  const unpaidDraft = submittedOrder?.status === 'draft' ? submittedOrder : undefined;

  async function submitRequest(body: ShoppingRequest): Promise<string | undefined> {
    if (unpaidDraft && JSON.stringify(body) === JSON.stringify(submission?.body)) {
      return unpaidDraft.id;
    }
    const { data: order } = await createRequest.run({ body });
    if (order === undefined) {
      return undefined;
    }
    dispatch(requestSubmitted({ orderId: order.id, body }));
    if (unpaidDraft && unpaidDraft.payment?.status !== 'pending') {
      // If this fails, the replaced draft expires by itself.
      await cancelOrder.run({ orderId: unpaidDraft.id, body: {} });
    }
    return order.id;
  }

  return { submitRequest, errorMessage: createRequest.errorMessage };
}
