import type { ReferralResults } from '@/shared/api';

/** Returns the commission on delivered orders. */
export function getEarnedNgwee({ pendingNgwee, availableNgwee }: ReferralResults): number {
  return pendingNgwee + availableNgwee;
}
