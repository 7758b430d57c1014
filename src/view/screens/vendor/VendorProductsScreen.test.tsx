import { createErrorResponse, fakeApi, renderScreen, setConnected } from '@testing';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/shared/api';

import {
  buildInventoryPage,
  buildVendorProduct,
  stubOwnStore,
  VENDOR_USER,
} from './vendor.fixtures';
import { VendorProductsScreen } from './VendorProductsScreen';

const UPDATE_ROUTE = 'PATCH /vendor/products/:id';

async function renderProducts() {
  stubOwnStore();
  const products = [
    buildVendorProduct({ stock: 6 }),
    buildVendorProduct({ id: 'product-2', name: 'Onions', stock: 40 }),
  ];
  fakeApi.stub('GET /vendor/products', buildInventoryPage(products));
  const app = await renderScreen(VendorProductsScreen, { user: VENDOR_USER });
  await screen.findByText('Tomatoes');
  return app;
}

function stepStock(direction: 'Increase' | 'Decrease') {
  return fireEventAsync.press(
    screen.getByRole('button', { name: `${direction} stock of Tomatoes` }),
  );
}

test('a queued stock step marks the product as low at once', async () => {
  const { services } = await renderProducts();
  await setConnected(services, false);

  await stepStock('Decrease');

  expect(screen.getByRole('button', { name: /^Tomatoes/ })).toHaveTextContent(/Low stock/);
  expect(screen.getByText('Waiting to be sent: Update Tomatoes')).toBeOnTheScreen();
});

test('offline stock steps are sent as one difference', async () => {
  fakeApi.stub(UPDATE_ROUTE, buildVendorProduct({ stock: 9 }));
  const { services, store } = await renderProducts();
  await setConnected(services, false);
  await stepStock('Increase');
  await stepStock('Increase');
  await stepStock('Increase');

  await setConnected(services, true);

  await waitFor(() => expect(store.getState().outbox.entries).toEqual([]));
  expect(fakeApi.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { stockDelta: 3 } }]);
});

test('a stock step that the server applied counts once while its entry is queued', async () => {
  fakeApi.stub(UPDATE_ROUTE, createErrorResponse(504, 'gateway_timeout'));
  const { store } = await renderProducts();
  await stepStock('Increase');
  await screen.findByText(/^Waiting to be sent/);
  const lastEditId = String(fakeApi.getRequests(UPDATE_ROUTE)[0]?.body.editId);
  const updatedProduct = buildVendorProduct({ stock: 7, lastEditId });
  fakeApi.stub('GET /vendor/products', buildInventoryPage([updatedProduct]));

  await act(async () => store.dispatch(api.util.invalidateTags(['Inventory'])));

  await waitFor(() => expect(screen.queryByText('Onions')).not.toBeOnTheScreen());
  expect(screen.getByTestId('stock-product-1')).toHaveTextContent('7');
});

test('a refused stock step is undone and explained', async () => {
  fakeApi.stub(UPDATE_ROUTE, createErrorResponse(404, 'product_not_found'));
  await renderProducts();

  await stepStock('Increase');

  expect(await screen.findByText(/^Not done: Update Tomatoes/)).toBeOnTheScreen();
  expect(screen.getByText('6')).toBeOnTheScreen();
});

test('searches the loaded products without a connection', async () => {
  const { services } = await renderProducts();
  await setConnected(services, false);

  fireEvent.changeText(screen.getByLabelText('Search products'), ' ONI');

  await waitFor(() => expect(screen.queryByText('Tomatoes')).not.toBeOnTheScreen());
  expect(screen.getByText('Onions')).toBeOnTheScreen();
});
