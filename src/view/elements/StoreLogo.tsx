import type { ReactNode } from 'react';

import { STORE_CATEGORY_ARTWORK, type StoreCategory } from './artwork';
import { Thumbnail } from './Thumbnail';

interface StoreLogoProps {
  store: { logoUrl: string | null; category: StoreCategory };
  size?: number;
}

/** A store's logo, or the illustration of its category. */
export function StoreLogo({ store, size = 44 }: StoreLogoProps): ReactNode {
  return (
    <Thumbnail url={store.logoUrl} size={size} artwork={STORE_CATEGORY_ARTWORK[store.category]} />
  );
}
