import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, NETWORK_FAILURE, pressButton, renderScreen } from '@testing';

import { buildVendorStore, stubOwnStore, VENDOR_USER } from './vendor.fixtures';
import { VendorDashboardScreen } from './VendorDashboardScreen';

test('opens the earliest stage that has orders', async () => {
  stubOwnStore();
  fakeApi.stub('GET /vendor/order-counts', { new: 0, preparing: 2, ready: 1 });
  const { navigationActions } = await renderScreen(VendorDashboardScreen, { user: VENDOR_USER });

  await pressButton(/2 orders to pack/);

  expect(navigationActions).toMatchObject([
    { payload: { params: { screen: 'VendorOrders', params: { stage: 'preparing' } } } },
  ]);
});

test('a failed load is not shown as a missing store', async () => {
  fakeApi.stub('GET /vendor/store', NETWORK_FAILURE);

  await renderScreen(VendorDashboardScreen, { user: VENDOR_USER });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('You have no store yet')).toBeNull();
});

test('reopens a paused store', async () => {
  stubOwnStore(buildVendorStore({ status: 'paused' }));
  fakeApi.stub('PATCH /vendor/store', { store: buildVendorStore() });
  await renderScreen(VendorDashboardScreen, { user: VENDOR_USER });

  await pressButton('Reopen my store');

  await waitFor(() =>
    expect(fakeApi.getRequestBodies('PATCH /vendor/store')).toEqual([{ status: 'active' }]),
  );
});

test('a store paused by a deletion request leads to that request', async () => {
  stubOwnStore(buildVendorStore({ status: 'paused' }));
  const user = { ...VENDOR_USER, deletionRequestedAt: '2026-03-04T08:00:00Z' };
  const { navigationActions } = await renderScreen(VendorDashboardScreen, { user });

  await pressButton('Review');

  expect(navigationActions).toMatchObject([{ payload: { name: 'DataDeletion' } }]);
});
