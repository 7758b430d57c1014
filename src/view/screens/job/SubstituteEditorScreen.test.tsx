import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi, fillField, pressButton, takePhoto } from '@testing';

import { KAPENTA, renderJobScreen, SHOPPING_ORDER } from '@/view/elements/job/job.fixtures';

import { SubstituteEditorScreen } from './SubstituteEditorScreen';

const SUBSTITUTE_ROUTE = 'PUT /orders/order-1/items/item-2/substitute';

function renderEditor(item = KAPENTA) {
  fakeApi.stub(SUBSTITUTE_ROUTE, SHOPPING_ORDER);
  return renderJobScreen(
    SubstituteEditorScreen,
    { ...SHOPPING_ORDER, items: [item] },
    { params: { itemId: item.id } },
  );
}

test('a substitute is sent with its name, price and photo', async () => {
  await renderEditor();

  await fillField('What did you find?', ' 500 g chisense ');
  await fillField('Price', 'K170');
  await takePhoto('Photo (optional)');
  await pressButton('Send suggestion');

  await waitFor(() =>
    expect(fakeApi.getRequestBodies(SUBSTITUTE_ROUTE)).toMatchObject([
      { name: '500 g chisense', priceNgwee: 17_000, photoId: 'media-2' },
    ]),
  );
});

test('the name and the price are required', async () => {
  await renderEditor();

  await pressButton('Send suggestion');

  expect(screen.getByText('Say what you found.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
});

test('correcting the price keeps the name and the photo', async () => {
  await renderEditor({
    ...KAPENTA,
    status: 'substitute_proposed',
    substituteName: '500 g chisense',
    substitutePhotoUrl: '/orders/order-1/photos/media-1',
    priceNgwee: 17_000,
  });

  await fillField('Price', '160');
  await pressButton('Send suggestion');

  await waitFor(() =>
    expect(fakeApi.getRequestBodies(SUBSTITUTE_ROUTE)).toEqual([
      { name: '500 g chisense', priceNgwee: 16_000, keepPhoto: true },
    ]),
  );
});
