import { api, createPagedQuery, excludeFromOfflineCache } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';
import type { PendingClick } from '@/shared/redux/pendingReferralSlice';

api.enhanceEndpoints({
  endpoints: {
    applyReferralCode: { invalidatesTags: ['Referral'] },
    createReferralLink: { invalidatesTags: ['Referral'] },
    getPromoterStats: { providesTags: ['Wallet'] },
    getStoreReferral: { providesTags: ['Referral'], keepUnusedDataFor: 0 },
  },
});

export const promotableProductPages = createPagedQuery(api.endpoints.listPromotableProducts, () => [
  'Product',
]);
export const linkStatsPages = createPagedQuery(api.endpoints.listLinkStats, () => [
  'Referral',
  'Wallet',
]);

excludeFromOfflineCache(api.endpoints.getStoreReferral);

/** Counts the click, and applies its link to the user's next order from the product's store. */
export const recordClickAction = defineOutboxAction({
  type: 'referrals/recordClick',
  endpoint: api.endpoints.recordReferralClick,
  getQueueKey: () => 'referrals',
  buildArgument: ({ code, pageClickId, openedAtMs }: PendingClick) => ({
    code,
    body: { pageClickId, ageSeconds: Math.max(0, Math.floor((Date.now() - openedAtMs) / 1000)) },
  }),
  describe: ({ code }) => i18n.t('promoter:link.outbox', { code }),
});
