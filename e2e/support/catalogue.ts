import path from 'node:path';

import type { NewProduct, NewStore, VendorProduct } from '@/shared/api/generated';

import { createAccount, type Account } from './accounts';
import { ROOT_DIRECTORY } from './environment';
import { buildPosition } from './orders';
import type { TestServer } from './TestServer';

const PRODUCT_IMAGE = path.join(
  ROOT_DIRECTORY,
  'node_modules/@lobehub/fluent-emoji-3d/assets/1f34d.webp',
);

export interface Vendor extends Account {
  storeId: string;
}

/** The default store is open all day, 600 m from `DELIVERY_PIN`: its delivery fee is K24. */
export async function createVendor(
  server: TestServer,
  overrides: Partial<NewStore> = {},
): Promise<Vendor> {
  const account = await createAccount(server, { role: 'vendor', name: 'Agnes Musonda' });
  const { store } = await account.api.call('createStore', {
    body: {
      name: 'Musonda Fruits',
      category: 'fresh_produce',
      ...buildPosition(600),
      ...overrides,
    },
  });
  return { ...account, storeId: String(store?.id) };
}

/** The default product costs K50 and has a stock of 3. */
export async function createProduct(
  vendor: Account,
  overrides: Partial<NewProduct> = {},
): Promise<VendorProduct> {
  const photo = await vendor.api.uploadImage('product_photo', PRODUCT_IMAGE);
  return vendor.api.call('createProduct', {
    body: { name: 'Pineapple', priceNgwee: 5000, stock: 3, photoIds: [photo.id], ...overrides },
  });
}
