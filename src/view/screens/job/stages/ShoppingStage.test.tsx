import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createDeferred,
  createErrorResponse,
  fakeApi,
  fillField,
  killApp,
  pressButton,
  setConnected,
} from '@testing';

import { addReceiptAction } from '@/shared/api/job';
import { buildCapRaise, buildPublicUser } from '@/shared/api/orders.fixtures';
import {
  DELIVERING_ORDER,
  KAPENTA,
  MARKED_ORDER,
  PACKED_ORDER,
  publishOrder,
  RECEIPT,
  renderJobScreen,
  SHOPPING_ORDER,
} from '@/view/elements/job/job.fixtures';

import { ActiveJobScreen } from '../ActiveJobScreen';

async function renderOffline(order = SHOPPING_ORDER) {
  const app = await renderJobScreen(ActiveJobScreen, order);
  await screen.findByText('Checklist');
  await setConnected(app.services, false);
  return app;
}

async function markNextItemFound(price: string) {
  await pressButton('Found');
  await fillField('Price', price);
  await pressButton('Save as found');
}

async function renderWithSecondReceipt(response: object) {
  fakeApi.stub('POST /orders/:id/receipts', response);
  const { store } = await renderJobScreen(ActiveJobScreen, PACKED_ORDER);
  await screen.findByText('Checklist');
  const action = addReceiptAction.enqueue(
    { orderId: 'order-1', amountNgwee: 5000, isDeclared: false },
    [{ image: { uri: 'file:///receipt.jpg' }, purpose: 'receipt' }],
  );
  await act(() => store.dispatch(action));
}

test('an offline mark shows at once with the running total', async () => {
  await renderOffline();

  await markNextItemFound('K40,50');

  expect(screen.getByText('Found · waiting to send')).toBeOnTheScreen();
  expect(screen.getByText('K359.50 left')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('an offline mark survives a restart and is sent on reconnection', async () => {
  fakeApi.stub('PUT /orders/:id/items/:itemId', MARKED_ORDER);
  const app = await renderOffline();
  await markNextItemFound('40');

  const services = await killApp(app);
  const restartedApp = await renderJobScreen(ActiveJobScreen, SHOPPING_ORDER, { services });
  expect(await screen.findByText('K360 left')).toBeOnTheScreen();
  await setConnected(restartedApp.services, true);

  await waitFor(() =>
    expect(fakeApi.getRequestBodies('PUT /orders/order-1/items/item-1')).toEqual([
      { status: 'found', priceNgwee: 4000 },
    ]),
  );
});

test('a price that cannot be read keeps the sheet open with the cause', async () => {
  await renderOffline();

  await markNextItemFound('4o');

  expect(screen.getByText(/Enter the amount in digits/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('4o');
});

test('a found item can be changed to missing', async () => {
  await renderOffline(MARKED_ORDER);

  await pressButton(/500 g kapenta/);
  await pressButton('Missing');

  expect(screen.getByText('K360 left')).toBeOnTheScreen();
});

describe('an approved substitute', () => {
  const item = { ...KAPENTA, substituteName: '500 g chisense', priceNgwee: 17_000 };
  const renderSubstitute = () =>
    renderOffline({ ...SHOPPING_ORDER, items: [{ ...item, status: 'substituted' }] });

  test('is changed in the substitute editor', async () => {
    const { navigationActions } = await renderSubstitute();

    await pressButton(/500 g chisense/);
    await pressButton('Edit substitute');

    expect(navigationActions).toMatchObject([{ payload: { name: 'SubstituteEditor' } }]);
  });

  test('can be removed, which unmarks its item', async () => {
    await renderSubstitute();

    await pressButton(/500 g chisense/);
    await pressButton('Remove substitute');

    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });
});

test('a double tap on Missing marks one item', async () => {
  await renderOffline();

  fireEvent.press(screen.getByRole('button', { name: 'Missing' }));
  fireEvent.press(screen.getByRole('button', { name: 'Missing' }));

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});

test('prices above the cap show the excess', async () => {
  await renderOffline();

  await markNextItemFound('425');

  expect(screen.getByText('K25 over the cap')).toBeOnTheScreen();
});

test('with every item missing, the job ends after a confirmation', async () => {
  await renderOffline({ ...SHOPPING_ORDER, items: [{ ...KAPENTA, status: 'missing' }] });

  await pressButton('End job: nothing available');
  await pressButton('End job and refund');

  expect(screen.getByText('End a job with nothing available')).toBeOnTheScreen();
});

test('Deliver and Hand over wait until a queued receipt has reached the server', async () => {
  const response = createDeferred();
  await renderWithSecondReceipt(response.promise);
  expect(screen.getByRole('button', { name: 'Deliver' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Hand over' })).toBeDisabled();

  await act(async () => response.resolve(PACKED_ORDER));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Deliver' })).toBeEnabled());
});

test('a refused receipt shows its reason and blocks delivery until it is discarded', async () => {
  const details = { capNgwee: 40_000, excessNgwee: 100 };
  await renderWithSecondReceipt(createErrorResponse(422, 'receipt_exceeds_cap', { details }));
  expect(await screen.findByText('That is K1 over the budget cap of K400.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Deliver' })).toBeDisabled();

  await pressButton('Discard');
  await pressButton('Yes, discard');

  expect(screen.getByRole('button', { name: 'Deliver' })).toBeEnabled();
});

test('removing the only receipt asks for a new one', async () => {
  await renderOffline(PACKED_ORDER);

  fireEvent.press(screen.getByRole('button', { name: 'Remove the K210 receipt' }));
  await pressButton('Remove receipt');

  expect(screen.getByRole('button', { name: 'Add a receipt' })).toBeEnabled();
});

test('Deliver asks first when the prices exceed the receipts', async () => {
  fakeApi.stub('POST /orders/:id/start-delivery', { ...DELIVERING_ORDER, revision: 2 });
  await renderJobScreen(ActiveJobScreen, {
    ...PACKED_ORDER,
    receipts: [{ ...RECEIPT, amountNgwee: 4000 }],
  });

  await pressButton('Deliver');
  expect(
    screen.getByText(/prices add up to K210, but your receipts come to K40/),
  ).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /orders/:id/start-delivery')).toEqual([]);
  await pressButton('That’s all of them');

  expect(await screen.findByRole('button', { name: 'Enter delivery code' })).toBeOnTheScreen();
});

test('an open cap raise can be withdrawn', async () => {
  fakeApi.stub('DELETE /orders/:id/cap-raises/cap-raise-1', { ...SHOPPING_ORDER, revision: 2 });
  await renderJobScreen(ActiveJobScreen, {
    ...SHOPPING_ORDER,
    allowedActions: ['withdraw_cap_raise'],
    capRaises: [buildCapRaise()],
  });

  await pressButton('Take back this request');

  expect(await screen.findByRole('button', { name: 'Ask to raise the cap' })).toBeOnTheScreen();
});

test.each([
  ['paid', /^Chanda has paid. The cap is now K400/],
  ['declined', /^Chanda chose to keep the cap at K400/],
] as const)('a %s cap raise is reported until the next receipt', async (status, expectedText) => {
  const capRaises = [buildCapRaise({ status, createdAt: '2026-03-04T08:20:00Z' })];
  await renderJobScreen(ActiveJobScreen, { ...MARKED_ORDER, capRaises });
  await screen.findByText(expectedText);

  await publishOrder({ ...PACKED_ORDER, capRaises });

  await screen.findByText('Receipts');
  expect(screen.queryByText(expectedText)).toBeNull();
});

test('taking the offer back from a courier restores Deliver', async () => {
  fakeApi.stub('DELETE /orders/:id/courier-offer', { ...PACKED_ORDER, revision: 2 });
  await renderJobScreen(ActiveJobScreen, {
    ...PACKED_ORDER,
    allowedActions: ['withdraw_courier_offer', 'hand_over'],
    courier: buildPublicUser({ id: 'courier-1', name: 'Joseph T.' }),
  });
  await screen.findByText('Joseph is coming to collect');
  expect(screen.queryByRole('button', { name: 'Deliver' })).toBeNull();

  await pressButton('Take back the offer');
  await pressButton('Take it back');

  expect(await screen.findByRole('button', { name: 'Deliver' })).toBeOnTheScreen();
});
