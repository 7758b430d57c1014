import type { NewProduct, VendorProduct } from '@/shared/api';
import type { ImageUpload } from '@/shared/api/media';
import { createProductAction, updateProductAction } from '@/shared/api/vendorProducts';
import type { AppThunk } from '@/shared/redux/types';
import { formatAmount, normalizeName, parseKwacha, unwrapParseResult } from '@/shared/utils';

import { pickChanges } from '../pickChanges';
import { parseCommissionPct, parseStock } from './productInput';

export interface FormPhoto {
  /** Null for a photo that is still only on this device. */
  id: string | null;
  url: string;
}

export interface StockEdit {
  text: string;
  /** The stock that was shown when the vendor started typing. Only the difference is saved. */
  baseline: number;
}

export interface ProductFormValues {
  photos: FormPhoto[];
  name: string;
  description: string;
  price: string;
  /** Null while the field is untouched and follows the server's stock. */
  stockEdit: StockEdit | null;
  commission: string;
  hidden: boolean;
}

type ProductFields = Omit<NewProduct, 'photoIds' | 'stock'>;

export function buildFormValues(product: VendorProduct | undefined): ProductFormValues {
  return {
    photos:
      product?.photoUrls.map((url, index) => ({ url, id: product.photoIds[index] ?? null })) ?? [],
    name: product?.name ?? '',
    description: product?.description ?? '',
    price: product ? formatAmount(product.priceNgwee) : '',
    stockEdit: product ? null : { text: '', baseline: 0 },
    commission: String(product?.commissionPct ?? 0),
    hidden: product?.hidden ?? false,
  };
}

export function calculateStockDelta(stockEdit: StockEdit | null): number {
  return stockEdit ? (parseStock(stockEdit.text) ?? stockEdit.baseline) - stockEdit.baseline : 0;
}

/** Queues the validated `values` as a new product, or as their differences from `original`. */
export function enqueueProduct(
  original: VendorProduct | undefined,
  values: ProductFormValues,
): AppThunk<Promise<string>> {
  const fields: ProductFields = {
    name: normalizeName(values.name),
    description: values.description.trim(),
    priceNgwee: unwrapParseResult(parseKwacha(values.price)),
    commissionPct: parseCommissionPct(values.commission),
    hidden: values.hidden,
  };
  const stockDelta = calculateStockDelta(values.stockEdit);
  const photoSlots = values.photos.map(({ id }) => id);
  const uploads = values.photos
    .filter(({ id }) => id === null)
    .map(({ url }): ImageUpload => ({ image: { uri: url }, purpose: 'product_photo' }));

  if (original === undefined) {
    return createProductAction.enqueue({ ...fields, stock: stockDelta, photoSlots }, uploads);
  }
  const update = {
    productId: original.id,
    productName: fields.name,
    changes: {
      ...pickChanges<ProductFields>(original, fields),
      ...(stockDelta !== 0 && { stockDelta }),
    },
    photoSlots: photoSlots.join() === original.photoIds.join() ? undefined : photoSlots,
  };
  return updateProductAction.enqueue(update, uploads);
}
