import { api, type NewStore, type OwnStore, type StoreChanges } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';
import { browsingAreaChanged } from '@/shared/redux/browsingSlice';
import type { StoreApi } from '@/shared/redux/types';

const QUEUE_KEY = 'store';

api.enhanceEndpoints({
  endpoints: {
    getVendorStore: { providesTags: ['Store'] },
  },
});

function cacheOwnStore(ownStore: OwnStore, _payload: unknown, { dispatch }: StoreApi): void {
  dispatch(api.util.updateQueryData('getVendorStore', undefined, () => ownStore));
  dispatch(api.util.invalidateTags(['Store', 'Product']));
}

/** Centres Customer Home on the store, unless the vendor has an address or allows location. */
function cacheNewStore(ownStore: OwnStore, { lat, lng }: NewStore, storeApi: StoreApi): void {
  storeApi.dispatch(browsingAreaChanged({ name: null, lat, lng }));
  cacheOwnStore(ownStore, undefined, storeApi);
}

/** Its optional photo is the logo. */
export const createStoreAction = defineOutboxAction({
  type: 'vendor/createStore',
  endpoint: api.endpoints.createStore,
  getQueueKey: (_store: NewStore) => QUEUE_KEY,
  buildArgument: (store, { media }) => ({ body: { ...store, logoId: media[0]?.id } }),
  describe: ({ name }) => i18n.t('vendor:outbox.createStore', { name }),
  updateCache: cacheNewStore,
});

/** Its optional photo is the new logo. */
export const updateStoreAction = defineOutboxAction({
  type: 'vendor/updateStore',
  endpoint: api.endpoints.updateStore,
  getQueueKey: (_changes: StoreChanges) => QUEUE_KEY,
  buildArgument: (changes, { media }) => ({ body: { logoId: media[0]?.id, ...changes } }),
  describe: ({ status }) => i18n.t(`vendor:outbox.updateStore.${status ?? 'details'}`),
  updateCache: cacheOwnStore,
});
