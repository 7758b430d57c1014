import type { IllustrationName, Tone } from '@/design-system';
import type { NewStore } from '@/shared/api';
import type { Role } from '@/shared/redux/sessionSlice';

/** Props for an `IconTile`. */
export interface Artwork {
  illustration: IllustrationName;
  tone: Tone;
}

export const ROLE_ARTWORK: Record<Role, Artwork> = {
  customer: { illustration: 'cart', tone: 'info' },
  vendor: { illustration: 'store', tone: 'danger' },
  promoter: { illustration: 'megaphone', tone: 'warning' },
  shopper: { illustration: 'basket', tone: 'success' },
  courier: { illustration: 'scooter', tone: 'purple' },
};

export const STORE_TYPE_ARTWORK: Record<'supermarket' | 'pharmacy' | 'market', Artwork> = {
  supermarket: { illustration: 'cart', tone: 'accent' },
  pharmacy: { illustration: 'pill', tone: 'purple' },
  market: { illustration: 'basket', tone: 'success' },
};

export type StoreCategory = NewStore['category'];

export const STORE_CATEGORY_ARTWORK: Record<StoreCategory, Artwork> = {
  groceries: { illustration: 'cart', tone: 'accent' },
  fresh_produce: { illustration: 'greens', tone: 'success' },
  butchery: { illustration: 'meat', tone: 'danger' },
  bakery: { illustration: 'bread', tone: 'warning' },
  pharmacy: { illustration: 'pill', tone: 'info' },
  household: { illustration: 'soap', tone: 'teal' },
  beauty: { illustration: 'lipstick', tone: 'danger' },
  fashion: { illustration: 'dress', tone: 'purple' },
  electronics: { illustration: 'phone', tone: 'info' },
  other: { illustration: 'bags', tone: 'warning' },
};

export const STORE_CATEGORIES = Object.keys(STORE_CATEGORY_ARTWORK) as StoreCategory[];
