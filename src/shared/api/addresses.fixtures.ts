import type { Address, AddressDetails, ServerConfig } from '@/shared/api';
import { fakeApi } from '@testing';

export const HOME_ADDRESS: Address = {
  id: 'home',
  label: 'Home',
  address: 'Plot 1234, opposite the clinic',
  neighbourhood: 'Kabwata',
  lat: -15.435,
  lng: 28.3087,
};

const CONFIG: Partial<ServerConfig> = {
  budgetCapMinNgwee: 2000,
  budgetCapMaxNgwee: 300_000,
  requestMaxItemCount: 50,
  neighbourhoods: [
    { name: 'Chilenje', lat: -15.4496, lng: 28.3379 },
    { name: 'Kabwata', lat: -15.435, lng: 28.3087 },
  ],
};

/** Stubs the address routes, and the configuration that names the neighbourhoods. */
export function stubAddresses(addresses: Address[]): void {
  fakeApi.stub('GET /config', CONFIG);
  fakeApi.stub('GET /addresses', { items: addresses, maxAddressCount: 20 });
  fakeApi.stub('PUT /addresses/:id', HOME_ADDRESS);
  fakeApi.stub('DELETE /addresses/:id', {});
}

export function listSavedBodies(): AddressDetails[] {
  return fakeApi.getRequestBodies('PUT /addresses/:id') as AddressDetails[];
}
