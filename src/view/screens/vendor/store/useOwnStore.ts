import { useOutboxEntries } from '@/hooks/useOutbox';
import {
  useGetVendorStoreQuery,
  type OwnStore,
  type StoreChanges,
  type VendorStore,
} from '@/shared/api';
import { updateStoreAction } from '@/shared/api/vendorStore';
import type { OutboxEntry } from '@/shared/outbox';
import type { QueryResult } from '@/view/elements';

interface OwnStoreResult {
  query: QueryResult<OwnStore>;
  /** Includes queued changes. Null if the vendor has no store, and undefined until that is known. */
  store: VendorStore | null | undefined;
}

function applyQueuedChanges(store: VendorStore, entry: OutboxEntry<StoreChanges>): VendorStore {
  const { logoId, ...changes } = entry.payload;
  const logoUrl = logoId === null ? null : (entry.photos[0]?.image.uri ?? store.logoUrl);
  return entry.status === 'refused' ? store : { ...store, ...changes, logoUrl };
}

export function useOwnStore(): OwnStoreResult {
  const query = useGetVendorStoreQuery();
  const entries = useOutboxEntries(updateStoreAction);
  const store = query.data?.store;

  return { query, store: store && entries.reduce(applyQueuedChanges, store) };
}
