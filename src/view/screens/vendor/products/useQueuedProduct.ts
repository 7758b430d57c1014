import { useOutboxEntries } from '@/hooks/useOutbox';
import type { VendorProduct } from '@/shared/api';
import { updateProductAction, type ProductUpdate } from '@/shared/api/vendorProducts';
import type { OutboxEntry } from '@/shared/outbox';

interface QueuedProduct {
  /** With every change that the server has not refused, except new photos. */
  product: VendorProduct;
  entries: OutboxEntry<ProductUpdate>[];
}

function applyQueuedUpdate(
  product: VendorProduct,
  entry: OutboxEntry<ProductUpdate>,
): VendorProduct {
  const { stockDelta = 0, ...changes } = entry.payload.changes;
  return entry.status === 'refused'
    ? product
    : { ...product, ...changes, stock: Math.max(0, product.stock + stockDelta) };
}

export function useQueuedProduct(storedProduct: VendorProduct): QueuedProduct {
  const entries = useOutboxEntries(updateProductAction, storedProduct.id);
  // After a lost response, `storedProduct` can already include an entry that is still queued.
  const unappliedEntries = entries.filter(({ id }) => id !== storedProduct.lastEditId);

  return { product: unappliedEntries.reduce(applyQueuedUpdate, storedProduct), entries };
}
