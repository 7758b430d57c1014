import type { Coordinates } from '@/services';
import { i18n } from '@/shared/i18n';

/** The bounding box that the API accepts. */
const ZAMBIA = { south: -18.1, north: -8.2, west: 21.9, east: 33.8 };

export function isInZambia({ lat, lng }: Coordinates): boolean {
  return lat >= ZAMBIA.south && lat <= ZAMBIA.north && lng >= ZAMBIA.west && lng <= ZAMBIA.east;
}

/** Returns the user-facing message if `pin` is missing or outside Zambia. */
export function validatePin(pin: Coordinates | null): string | undefined {
  if (pin === null) {
    return i18n.t('addresses:pin.required');
  }
  return isInZambia(pin) ? undefined : i18n.t('addresses:pin.outsideZambia');
}
