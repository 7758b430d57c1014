import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { HOME_ADDRESS, listSavedBodies, stubAddresses } from '@/shared/api/addresses.fixtures';
import {
  createDeferred,
  createFakeServices,
  fakeApi,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '@testing';

import { AddressListScreen } from './AddressListScreen';
import { AddressPickerScreen } from './AddressPickerScreen';

async function chooseArea(name: string) {
  await pressButton('Choose an area');
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

async function saveAddress() {
  fireEvent.changeText(screen.getByLabelText('Address and landmark'), ' House 7, green gate ');
  await pressButton('Save address');
  await waitFor(() => expect(listSavedBodies()).toHaveLength(1));
  return listSavedBodies()[0];
}

describe('address picker', () => {
  beforeEach(() => stubAddresses([]));

  test('starts at the position of the device', async () => {
    await renderScreen(AddressPickerScreen);
    await screen.findByTestId('pin-picker-map');

    expect(await saveAddress()).toEqual({
      label: 'Home',
      address: 'House 7, green gate',
      lat: -15.435,
      lng: 28.3087,
    });
  });

  test('selects a new address for delivery', async () => {
    const { store } = await renderScreen(AddressPickerScreen);
    await screen.findByTestId('pin-picker-map');

    await saveAddress();

    expect(store.getState().deliveryAddress.addressId).not.toBeNull();
  });

  test('takes an area and a moved pin when location is denied', async () => {
    const services = createFakeServices();
    services.location.setPermission('denied');
    await renderScreen(AddressPickerScreen, { services });

    await chooseArea('Chilenje');
    await fireEventAsync(screen.getByTestId('pin-picker-map'), 'change', {
      lat: -15.45,
      lng: 28.34,
    });

    expect(await saveAddress()).toMatchObject({ lat: -15.45, lng: 28.34 });
  });

  test('removes the location warning once an area is chosen', async () => {
    const services = createFakeServices();
    services.location.setPermission('denied');
    await renderScreen(AddressPickerScreen, { services });
    await pressButton('Use my location');
    await screen.findByText(/can’t use your location/);

    await chooseArea('Chilenje');

    expect(screen.queryByText(/can’t use your location/)).toBeNull();
  });

  test('moves the pin with arrows in a build without a map', async () => {
    const services = createFakeServices();
    services.map.isAvailable = false;
    await renderScreen(AddressPickerScreen, { services });

    await pressButton('Move the pin south');
    await pressButton('Move the pin west');

    expect(await screen.findByText('0.1 km south-west of the centre of Kabwata')).toBeOnTheScreen();
  });

  test('keeps a chosen area when a slow position arrives afterwards', async () => {
    const services = createFakeServices();
    const fix = createDeferred();
    const readPosition = services.location.getCurrentPosition;
    services.location.getCurrentPosition = () => fix.promise.then(() => readPosition());
    await renderScreen(AddressPickerScreen, { services });

    await chooseArea('Chilenje');
    fix.resolve(undefined);

    expect(await saveAddress()).toMatchObject({ lat: -15.4496, lng: 28.3379 });
  });

  test('does not use a position outside Zambia', async () => {
    const services = createFakeServices();
    services.location.setPosition({ lat: 51.5, lng: -0.12 });
    await renderScreen(AddressPickerScreen, { services });
    await screen.findByText(/You seem to be outside Zambia/);

    await pressButton('Save address');

    expect(await screen.findByText(/Set the pin/)).toBeOnTheScreen();
    expect(listSavedBodies()).toEqual([]);
  });

  test('opens the list of areas when saving without a pin', async () => {
    const services = createFakeServices();
    services.location.setPermission('denied');
    await renderScreen(AddressPickerScreen, { services });

    await pressButton('Save address');

    expect(await screen.findByRole('radio', { name: 'Chilenje' })).toBeOnTheScreen();
  });

  test('requires the typed address', async () => {
    await renderScreen(AddressPickerScreen);

    await pressButton('Save address');

    expect(await screen.findByText(/Write the address and a landmark/)).toBeOnTheScreen();
  });
});

describe('address list', () => {
  beforeEach(() => stubAddresses([HOME_ADDRESS, { ...HOME_ADDRESS, id: 'work', label: 'Work' }]));

  test('changes the delivery address', async () => {
    const { store } = await renderScreen(AddressListScreen);

    await pressButton('Deliver here');

    expect(store.getState().deliveryAddress.addressId).toBe('work');
  });

  test('hides a deleted address while the deletion is queued', async () => {
    fakeApi.stub('DELETE /addresses/:id', NETWORK_FAILURE);
    await renderScreen(AddressListScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Delete Home' }));
    await pressButton('Delete address');

    await waitFor(() => expect(screen.queryByText('Home, Kabwata')).toBeNull());
    expect(screen.getByText('Delivering here')).toBeOnTheScreen();
  });
});
