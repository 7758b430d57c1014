import {
  createErrorResponse,
  fakeApi,
  fakeSocket,
  fillField,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
  setConnected,
} from '@testing';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { VendorProduct } from '@/shared/api';

import { ProductEditorScreen } from './ProductEditorScreen';
import { buildVendorProduct, VENDOR_USER } from './vendor.fixtures';

const UPDATE_ROUTE = 'PATCH /vendor/products/:id';

async function renderEditor(overrides?: Partial<VendorProduct>) {
  const product = buildVendorProduct(overrides);
  fakeApi.stub('GET /vendor/products/:id', product);
  fakeApi.stub(UPDATE_ROUTE, product);
  const app = await renderScreen(ProductEditorScreen, {
    user: VENDOR_USER,
    params: { productId: product.id },
  });
  await screen.findByDisplayValue(product.name);
  return app;
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByText('Product saved');
  return { ...fakeApi.getRequests(UPDATE_ROUTE)[0]?.body, editId: undefined };
}

async function emitStockChange(stock: number) {
  fakeApi.stub('GET /vendor/products/:id', buildVendorProduct({ stock }));
  await act(async () => fakeSocket.emitToApp('stock:changed', { storeId: 'store-1' }));
}

async function renderFilledNewProduct() {
  fakeApi.stub('POST /media', { id: 'photo-9', url: '/media/photo-9' });
  fakeApi.stub('POST /vendor/products', buildVendorProduct());
  const app = await renderScreen(ProductEditorScreen, { user: VENDOR_USER });
  await pressButton('Gallery');
  await fillField('Product name', '  Mangoes,  6 ');
  await fillField('Price', 'K33,33');
  await fillField('In stock', '3');
  return app;
}

test('an empty form names each missing value', async () => {
  await renderScreen(ProductEditorScreen, { user: VENDOR_USER });

  await pressButton('List product');

  for (const message of [/at least one photo/, /product’s name/, /Enter an amount/, /how many/]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('shows what the vendor keeps after commission', async () => {
  await renderFilledNewProduct();

  await fillField('Promoter commission', '12,5');

  expect(screen.getByText('K4.16')).toBeOnTheScreen();
  expect(screen.getByText('K29.17')).toBeOnTheScreen();
});

test('a failed upload can be retried, and then lists the product', async () => {
  await renderFilledNewProduct();
  fakeApi.stub('POST /media', NETWORK_FAILURE);
  await pressButton('List product');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeApi.stub('POST /media', { id: 'photo-9', url: '/media/photo-9' });

  fireEvent.press(retryButton);

  await screen.findByText('Your product is listed');
  expect(fakeApi.getRequests('POST /vendor/products')).toMatchObject([
    { body: { name: 'Mangoes, 6', priceNgwee: 3333, stock: 3, photoIds: ['photo-9'] } },
  ]);
});

test('without a network the product stays queued and the editor closes', async () => {
  const { navigationActions, services, store } = await renderFilledNewProduct();
  await setConnected(services, false);

  await pressButton('List product');

  await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]));
  expect(store.getState().outbox.entries).toMatchObject([{ type: 'vendor/createProduct' }]);
});

test('a refusal keeps the input and leaves nothing queued', async () => {
  const { store } = await renderFilledNewProduct();
  fakeApi.stub('POST /vendor/products', createErrorResponse(409, 'store_required'));

  await pressButton('List product');

  expect(await screen.findByText('Open your store first.')).toBeOnTheScreen();
  expect(screen.getByLabelText('In stock')).toHaveDisplayValue('3');
  expect(store.getState().outbox.entries).toEqual([]);
});

test('an untouched stock follows a sale and is not sent', async () => {
  await renderEditor();
  await fillField('Price', '60');

  await emitStockChange(7);

  await waitFor(() => expect(screen.getByLabelText('In stock')).toHaveDisplayValue('7'));
  expect(await saveChanges()).toEqual({ priceNgwee: 6000 });
});

test('an edited stock is sent as a difference, so a later sale is kept', async () => {
  await renderEditor();
  await fillField('In stock', '15');

  await emitStockChange(7);

  expect(await screen.findByText(/from 10 to 7 .* Saving makes it 12/)).toBeOnTheScreen();
  expect(await saveChanges()).toEqual({ stockDelta: 5 });
});

test('a new photo is saved at the index that it was moved to', async () => {
  fakeApi.stub('POST /media', { id: 'photo-9', url: '/media/photo-9' });
  await renderEditor();
  await pressButton('Gallery');

  fireEvent.press(screen.getByRole('radio', { name: 'Photo 3' }));
  await pressButton('Move photo earlier');

  expect(await saveChanges()).toEqual({ photoIds: ['photo-1', 'photo-9', 'photo-2'] });
});

test('takes no more than six photos from the gallery', async () => {
  const { services } = await renderEditor();
  const images = Array.from({ length: 9 }, (_, index) => ({ uri: `file:///photo-${index}.jpg` }));
  jest.spyOn(services.gallery, 'pickImages').mockResolvedValue(images);

  await pressButton('Gallery');

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
});

test('hides a product', async () => {
  await renderEditor();

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Show to customers' }));

  expect(await saveChanges()).toEqual({ hidden: true });
});

test('deletes a product after confirmation', async () => {
  fakeApi.stub('DELETE /vendor/products/:id', null);
  await renderEditor();

  fireEvent.press(screen.getByRole('button', { name: 'Delete this product' }));
  await pressButton('Delete product');

  await screen.findByText('Tomatoes deleted');
  await waitFor(() => expect(fakeApi.getRequests('DELETE /vendor/products/:id')).toHaveLength(1));
});

test('shows why an admin hid the product', async () => {
  await renderEditor({ blockReason: 'Prescription-only medicine' });

  expect(screen.getByText(/Prescription-only medicine/)).toBeOnTheScreen();
});
