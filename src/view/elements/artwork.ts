import type { IllustrationName, Tone } from '@/design-system';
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
