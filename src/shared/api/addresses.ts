import { createSelector } from '@reduxjs/toolkit';

import { api, type Address, type AddressDetails } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction, selectOutboxEntries, type OutboxEntry } from '@/shared/outbox';

import type { CacheTag } from './tagTypes';

/** A refetch after a failed attempt would count as a reconnection, and skip the outbox's backoff. */
function listChangedTags(_result: unknown, error: unknown): CacheTag[] {
  return error ? [] : ['Address'];
}

api.enhanceEndpoints({
  endpoints: {
    listAddresses: { providesTags: ['Address'] },
    saveAddress: { invalidatesTags: listChangedTags },
    deleteAddress: { invalidatesTags: listChangedTags },
  },
});

export const saveAddressAction = defineOutboxAction({
  type: 'addresses/save',
  endpoint: api.endpoints.saveAddress,
  getQueueKey: () => 'addresses',
  buildArgument: ({ id, ...body }: AddressDetails & { id: string }) => ({ addressId: id, body }),
  describe: ({ label }) => i18n.t('addresses:outbox.save', { label }),
});

export const deleteAddressAction = defineOutboxAction({
  type: 'addresses/delete',
  endpoint: api.endpoints.deleteAddress,
  getQueueKey: () => 'addresses',
  buildArgument: ({ id }: Pick<Address, 'id' | 'label'>) => ({ addressId: id }),
  describe: ({ label }) => i18n.t('addresses:outbox.delete', { label }),
});

function applyQueuedChange(addresses: Address[], entry: OutboxEntry): Address[] {
  if (saveAddressAction.isOwnEntry(entry)) {
    const queued = { ...entry.payload, neighbourhood: null };
    return addresses.some(address => address.id === queued.id)
      ? addresses.map(address => (address.id === queued.id ? queued : address))
      : [...addresses, queued];
  }
  return deleteAddressAction.isOwnEntry(entry)
    ? addresses.filter(address => address.id !== entry.payload.id)
    : addresses;
}

/** Selects the saved addresses with the queued changes applied. */
export const selectAddresses = createSelector(
  [api.endpoints.listAddresses.select(), selectOutboxEntries],
  ({ data }, entries) =>
    entries
      .filter(entry => entry.status !== 'refused')
      .reduce(applyQueuedChange, data?.items ?? []),
);
