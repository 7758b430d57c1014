import type { Coordinates } from '@/services';

import { KABWATA } from '../fakes';

export const NEIGHBOURHOODS: Record<string, Coordinates> = {
  Kabwata: KABWATA,
  Kamwala: { lat: -15.4285, lng: 28.2897 },
  Chilenje: { lat: -15.4496, lng: 28.3379 },
  Kalingalinga: { lat: -15.4066, lng: 28.3301 },
  Chawama: { lat: -15.4617, lng: 28.2829 },
  Kanyama: { lat: -15.4282, lng: 28.2609 },
  Mtendere: { lat: -15.4023, lng: 28.3575 },
  Matero: { lat: -15.3816, lng: 28.2635 },
  Chelstone: { lat: -15.3677, lng: 28.3833 },
  Kitwe: { lat: -12.7975, lng: 28.2091 },
};
