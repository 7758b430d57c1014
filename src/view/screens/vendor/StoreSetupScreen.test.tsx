import { fakeApi, renderScreen } from '@testing';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { OrderAlertService } from './store/OrderAlertService';
import { StoreSetupScreen } from './StoreSetupScreen';
import { buildVendorStore, stubOwnStore, VENDOR_USER } from './vendor.fixtures';
import { VendorDashboardScreen } from './VendorDashboardScreen';
import { VendorOrdersScreen } from './VendorOrdersScreen';
import { VendorProductsScreen } from './VendorProductsScreen';

async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

function SettingsWithAlerts() {
  return (
    <>
      <StoreSetupScreen />
      <OrderAlertService />
    </>
  );
}

function renderSettings() {
  stubOwnStore();
  fakeApi.stub('PATCH /vendor/store', ({ body }) => {
    const store = buildVendorStore(body);
    stubOwnStore(store);
    return { store };
  });
  return renderScreen(SettingsWithAlerts, { user: VENDOR_USER });
}

test.each([VendorDashboardScreen, VendorOrdersScreen, VendorProductsScreen])(
  '%p leads a vendor without a store to Store Setup',
  async TabScreen => {
    stubOwnStore(null);
    const { navigationActions } = await renderScreen(TabScreen, { user: VENDOR_USER });

    await pressControl('button', 'Open your store');

    expect(navigationActions).toMatchObject([{ payload: { name: 'StoreSetup' } }]);
  },
);

test('a new store needs a name and a category', async () => {
  stubOwnStore(null);
  await renderScreen(StoreSetupScreen, { user: VENDOR_USER });

  await pressControl('button', 'Open my store');

  expect(screen.getByText('Enter your store’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose what you sell.')).toBeOnTheScreen();
});

test('a new store becomes the centre of its vendor’s Customer Home', async () => {
  stubOwnStore(null);
  fakeApi.stub('POST /vendor/store', { store: buildVendorStore() });
  const { store } = await renderScreen(StoreSetupScreen, { user: VENDOR_USER });
  await fireEventAsync.changeText(await screen.findByLabelText('Store name'), 'Kabwata Fresh');
  await pressControl('radio', 'Bakery');

  await pressControl('button', 'Open my store');

  await screen.findByText(/^Your store is open/);
  const { lat, lng } = fakeApi.getRequests('POST /vendor/store')[0]?.body ?? {};
  expect(store.getState().browsing.area).toEqual({ name: null, lat, lng });
});

test('saves a preset with one day changed to close after midnight', async () => {
  await renderSettings();
  await pressControl('radio', 'Shop');
  await pressControl('button', /^Friday/);
  await fireEventAsync.changeText(screen.getByLabelText('Closes'), '1.30');
  expect(screen.getByText('You close at 01:30 the next day.')).toBeOnTheScreen();
  await pressControl('button', 'Done');

  await pressControl('button', 'Save changes');

  await screen.findByText('Store saved');
  expect(fakeApi.getRequests('PATCH /vendor/store')[0]?.body).toEqual({
    hours: expect.objectContaining({
      thursday: { openingTime: '08:00', closingTime: '18:00' },
      friday: { openingTime: '08:00', closingTime: '01:30' },
      sunday: null,
    }),
  });
});

test('turning on background alerts is confirmed', async () => {
  await renderSettings();

  await pressControl('switch', 'Background alerts');

  expect(await screen.findByText('Background alerts are on')).toBeOnTheScreen();
});

test('background alerts run until the store is paused', async () => {
  const { services } = await renderSettings();
  const startService = jest.spyOn(services.foregroundService, 'start');
  const stopService = jest.spyOn(services.foregroundService, 'stop');

  await pressControl('switch', 'Background alerts');
  expect(startService).toHaveBeenCalledWith('orderAlerts', expect.anything());
  await pressControl('switch', 'Take orders');

  await waitFor(() => expect(stopService).toHaveBeenCalledWith('orderAlerts'));
});

test('a deletion request disables the switch that reopens the store', async () => {
  stubOwnStore(buildVendorStore({ status: 'paused' }));

  await renderScreen(StoreSetupScreen, {
    user: { ...VENDOR_USER, deletionRequestedAt: '2026-03-04T08:00:00Z' },
  });

  expect(await screen.findByRole('switch', { name: 'Take orders' })).toBeDisabled();
});
