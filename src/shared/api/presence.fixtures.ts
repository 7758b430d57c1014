import { buildUser, fakeApi, fakeSocket } from '@testing';

import type { Offer, Presence, WorkSummary } from '@/shared/api';

import { buildOrder } from './orders.fixtures';

export const SHOPPER = buildUser({
  name: 'Mutale Banda',
  lastRole: 'shopper',
  locationConsentAt: '2026-01-05T08:00:00Z',
});

export const WITH_JOB: Partial<WorkSummary> = {
  activeJob: { role: 'shopper', order: buildOrder({ id: 'job-1', status: 'shopping' }) },
  hasTrackedOrder: true,
};

export function buildPresence(overrides: Partial<Presence> = {}): Presence {
  return {
    online: true,
    role: 'shopper',
    updatedAt: new Date().toISOString(),
    expiredAt: null,
    courierCode: null,
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    orderId: 'order-1',
    role: 'shopper',
    orderType: 'request',
    storeType: 'market',
    neighbourhood: 'Kabwata',
    distanceMeters: 1200,
    tripDistanceMeters: null,
    itemCount: 5,
    budgetCapNgwee: 40_000,
    earningNgwee: 3600,
    offeredAt: '2026-03-04T08:00:00Z',
    ...overrides,
  };
}

export function stubWorkSummary(overrides: Partial<WorkSummary> = {}): void {
  fakeApi.stub('GET /work-summary', {
    shopper: { earnedNgwee: 11_200, jobCount: 3 },
    courier: { earnedNgwee: 900, jobCount: 1 },
    activeJob: null,
    hasTrackedOrder: false,
    ...overrides,
  });
}

export function stubOffers(items: Offer[], hasMore = false): void {
  fakeApi.stub('GET /offers', { items, hasMore, radiusMeters: 5000 });
}

/** Stubs an approved user with no job and no offers, whose presence follows the app's requests. */
export function stubPresenceApi(initialPresence: Partial<Presence> = {}): void {
  let presence = buildPresence(initialPresence);
  const setOnline = (online: boolean): Presence => {
    presence = { ...presence, online };
    return presence;
  };
  fakeApi.stub('GET /presence', () => presence);
  fakeApi.stub('PUT /presence', () => setOnline(true));
  fakeApi.stub('DELETE /presence', () => setOnline(false));
  fakeApi.stub('PUT /presence/position', { isTrackingNeeded: true });
  fakeApi.stub('PUT /me/location-consent', SHOPPER);
  fakeApi.stub('DELETE /me/location-consent', { ...SHOPPER, locationConsentAt: null });
  stubWorkSummary();
  stubOffers([]);
}

export async function expirePresence(): Promise<void> {
  const presence = buildPresence({ online: false, expiredAt: new Date().toISOString() });
  fakeApi.stub('GET /presence', presence);
  await fakeSocket.emitToApp('presence:changed', presence);
}
