import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, fillField, pressButton, setConnected, takePhoto } from '@testing';

import {
  MARKED_ORDER,
  PACKED_ORDER,
  publishOrder,
  renderJobScreen,
} from '@/view/elements/job/job.fixtures';

import { ReceiptUploadScreen } from './ReceiptUploadScreen';

const RECEIPTS_ROUTE = 'POST /orders/:id/receipts';

async function submitTillReceipt(amount: string) {
  await fillField('Receipt total', amount);
  await takePhoto('Photo of the receipt');
  await pressButton('Upload receipt');
}

function waitForReceipt(expectedBody: object) {
  return waitFor(() =>
    expect(fakeApi.getRequestBodies(RECEIPTS_ROUTE)).toMatchObject([expectedBody]),
  );
}

beforeEach(() => fakeApi.stub(RECEIPTS_ROUTE, PACKED_ORDER));

test('a receipt equal to the cap is sent with its photo', async () => {
  const { navigationActions } = await renderJobScreen(ReceiptUploadScreen, MARKED_ORDER);

  await submitTillReceipt('400');

  await waitForReceipt({ amountNgwee: 40_000, isDeclared: false, photoId: 'media-2' });
  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

test('a sum above the cap is refused and leads to a prefilled cap raise', async () => {
  const { navigationActions } = await renderJobScreen(ReceiptUploadScreen, PACKED_ORDER);

  await submitTillReceipt('200');
  await pressButton('Ask to raise the cap to K410');

  expect(screen.getByText('That is K10 over the budget cap of K400.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /media')).toEqual([]);
  expect(navigationActions).toMatchObject([
    { payload: { name: 'CapRaise', params: { requiredCapNgwee: 41_000 } } },
  ]);
});

test('a refused receipt keeps its photo and is accepted once the cap rises', async () => {
  await renderJobScreen(ReceiptUploadScreen, MARKED_ORDER);
  await submitTillReceipt('410');

  await publishOrder({ ...MARKED_ORDER, budgetCapNgwee: 41_000 });
  await waitFor(() => expect(screen.queryByText(/over the budget cap/)).toBeNull());
  await pressButton('Upload receipt');

  await waitForReceipt({ amountNgwee: 41_000 });
});

test('a receipt needs a photo', async () => {
  await renderJobScreen(ReceiptUploadScreen, MARKED_ORDER);

  await pressButton('Upload receipt');

  expect(screen.getByText('Add a photo to continue.')).toBeOnTheScreen();
});

test('a photo that cannot be stored keeps the form open', async () => {
  const { services, navigationActions } = await renderJobScreen(ReceiptUploadScreen, MARKED_ORDER);
  jest.spyOn(services.fileStore, 'saveImage').mockRejectedValue(new Error('ENOSPC'));

  await submitTillReceipt('210');

  expect(await screen.findByText(/couldn’t save that photo/)).toBeOnTheScreen();
  expect(navigationActions).toEqual([]);
});

test('a declaration defaults to the sum of the item prices', async () => {
  await renderJobScreen(ReceiptUploadScreen, MARKED_ORDER);
  fireEvent.press(await screen.findByRole('radio', { name: 'No receipt' }));

  await takePhoto('Photo of the goods');
  await pressButton('Upload receipt');

  await waitForReceipt({ amountNgwee: 21_000, isDeclared: true });
});

describe('correcting an item price in a declaration', () => {
  async function correctPrice() {
    await pressButton(/500 g kapenta/);
    await fillField('Price', '200');
    await pressButton('Save as found');
  }

  beforeEach(async () => {
    const { services } = await renderJobScreen(ReceiptUploadScreen, MARKED_ORDER);
    fireEvent.press(await screen.findByRole('radio', { name: 'No receipt' }));
    await setConnected(services, false);
  });

  test('updates the suggested total', async () => {
    await correctPrice();

    expect(screen.getByLabelText('Total you paid')).toHaveDisplayValue('240');
  });

  test('keeps a typed total', async () => {
    await fillField('Total you paid', '40');

    await correctPrice();

    expect(screen.getByLabelText('Total you paid')).toHaveDisplayValue('40');
  });
});

test('a declaration cannot exceed the item prices', async () => {
  await renderJobScreen(ReceiptUploadScreen, MARKED_ORDER);
  fireEvent.press(await screen.findByRole('radio', { name: 'No receipt' }));

  await fillField('Total you paid', '211');
  await pressButton('Upload receipt');

  expect(screen.getByText(/item prices add up to only K210/)).toBeOnTheScreen();
});

test('only a market job offers the declaration', async () => {
  await renderJobScreen(ReceiptUploadScreen, { ...MARKED_ORDER, storeType: 'pharmacy' });
  await screen.findByLabelText('Receipt total');

  expect(screen.queryByRole('radio', { name: 'No receipt' })).toBeNull();
});
