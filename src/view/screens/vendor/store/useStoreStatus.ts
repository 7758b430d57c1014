import { useOutboxEntries } from '@/hooks/useOutbox';
import type { VendorStore } from '@/shared/api';
import { updateStoreAction } from '@/shared/api/vendorStore';
import { translateError } from '@/shared/i18n';
import { discardOutboxEntry } from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';

interface StoreStatusControl {
  setStatus: (status: VendorStore['status']) => void;
  /** Why the server refused the previous change. */
  errorMessage: string | undefined;
}

export function useStoreStatus(): StoreStatusControl {
  const dispatch = useAppDispatch();
  const refusedEntry = useOutboxEntries(updateStoreAction).find(
    ({ payload, status }) => payload.status !== undefined && status === 'refused',
  );

  function setStatus(status: VendorStore['status']): void {
    if (refusedEntry) {
      dispatch(discardOutboxEntry(refusedEntry.id));
    }
    dispatch(updateStoreAction.enqueue({ status }));
  }

  return { setStatus, errorMessage: refusedEntry && translateError(refusedEntry.error) };
}
