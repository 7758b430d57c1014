import { api, createPagedQuery, excludeFromOfflineCache } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import type { PendingClick } from '@/shared/redux/pendingReferralSlice';

api.enhanceEndpoints({
  endpoints: {
    applyReferralCode: { invalidatesTags: ['Referral'] },
    // A refusal means that the listed product is outdated.
    createReferralLink: { invalidatesTags: link => [link ? 'Referral' : 'Product'] },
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

// Adds a new link to its product's rows, so that it can be shared again without a connection.
startAppListening({
  matcher: api.endpoints.createReferralLink.matchFulfilled,
  effect: ({ payload: link }, { dispatch, getState }) => {
    const entries = api.util
      .selectInvalidatedBy(getState(), ['Product'])
      .filter(({ endpointName }) => endpointName === promotableProductPages.name);
    for (const { originalArgs } of entries) {
      dispatch(
        promotableProductPages.updatePages(originalArgs, pages => {
          const product = pages
            .flatMap(({ items }) => items)
            .find(({ id }) => id === link.productId);
          if (product) {
            product.linkUrl = link.url;
          }
        }),
      );
    }
  },
});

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
