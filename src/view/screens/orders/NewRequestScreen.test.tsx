import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { HOME_ADDRESS, stubAddresses } from '@/shared/api/addresses.fixtures';
import { cacheOrder } from '@/shared/api/orders';
import { buildOrder } from '@/shared/api/orders.fixtures';
import {
  fakeApi,
  killApp,
  NETWORK_FAILURE,
  pressButton,
  pressHardwareBack,
  renderScreen,
} from '@testing';

import { NewRequestScreen } from './NewRequestScreen';

const DRAFT = buildOrder({ status: 'draft', paidAt: null, dueNgwee: 44_500 });

const getItemList = () => screen.getByLabelText('What do you need?');

async function fillList(itemList = '- salt\n\n2. sugar ', budgetCap = 'K400') {
  await fireEventAsync.changeText(getItemList(), itemList);
  await fireEventAsync.changeText(screen.getByLabelText('Budget cap'), budgetCap);
}

async function openReview() {
  await pressButton('Continue');
  await screen.findByText('Home, Kabwata');
  await pressButton('Continue');
}

async function submitNewRequest() {
  const app = await renderScreen(NewRequestScreen);
  await fillList();
  await openReview();
  await pressButton('Go to payment');
  await waitFor(() => expect(app.navigationActions).toHaveLength(1));
  return app;
}

beforeEach(() => {
  stubAddresses([HOME_ADDRESS]);
  fakeApi.stub('GET /requests/quote', { feeNgwee: 4500, totalNgwee: 44_500 });
  fakeApi.stub('GET /requests/availability', { shopperCount: 2 });
  fakeApi.stub('POST /requests', DRAFT);
  fakeApi.stub('GET /orders/:id', DRAFT);
});

test('creates the draft from the typed list', async () => {
  await submitNewRequest();

  expect(fakeApi.getRequests('POST /requests')[0]?.body).toMatchObject({
    items: ['salt', 'sugar'],
    budgetCapNgwee: 40_000,
    address: HOME_ADDRESS.address,
  });
});

test("replaces the form with the draft's payment", async () => {
  const { navigationActions } = await submitNewRequest();

  expect(navigationActions).toMatchObject([
    { type: 'REPLACE', payload: { name: 'Payment', params: { orderId: DRAFT.id } } },
  ]);
});

test('shows the fee that the server quotes', async () => {
  fakeApi.stub('GET /requests/quote', { feeNgwee: 5100, totalNgwee: 45_100 });
  await renderScreen(NewRequestScreen);

  await fillList();

  expect(await screen.findByText('K400 cap + K51 fee')).toBeOnTheScreen();
});

test.each([
  ['Write at least one item.', ' \n- ', '400'],
  ['Item 2 is too long.', `salt\n${'x'.repeat(121)}`, '400'],
  ['A request can have up to 50 items.', 'salt\n'.repeat(51), '400'],
  ['The minimum is K20.', 'salt', '19.99'],
  ['The maximum is K3,000.', 'salt', '3,000.01'],
])('keeps the input and shows "%s"', async (expectedMessage, itemList, budgetCap) => {
  await renderScreen(NewRequestScreen);
  await fillList(itemList, budgetCap);

  await pressButton('Continue');

  expect(await screen.findByText(expectedMessage, { exact: false })).toBeOnTheScreen();
  expect(getItemList().props.value).toBe(itemList);
});

test('states the prescription rule for a pharmacy', async () => {
  await renderScreen(NewRequestScreen);

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Pharmacy' }));

  expect(screen.getByText(/Prescription-only medicine cannot be ordered/)).toBeOnTheScreen();
});

test('requires an address', async () => {
  stubAddresses([]);
  await renderScreen(NewRequestScreen);
  await fillList();
  await pressButton('Continue');

  await pressButton('Continue');

  expect(await screen.findByText(/Add the address that your shopper/)).toBeOnTheScreen();
});

test('warns before payment when no shopper is online', async () => {
  fakeApi.stub('GET /requests/availability', { shopperCount: 0 });
  await renderScreen(NewRequestScreen);
  await fillList();

  await openReview();

  expect(await screen.findByText('No shopper is online near you now')).toBeOnTheScreen();
});

test('hardware back opens the previous step', async () => {
  await renderScreen(NewRequestScreen, { hasPreviousScreen: true });
  await fillList();
  await openReview();

  await pressHardwareBack();

  expect(screen.getByText(/Step 2 of 3/)).toBeOnTheScreen();
});

test('hardware back leaves the screen from the first step', async () => {
  await renderScreen(NewRequestScreen, { hasPreviousScreen: true });
  await fillList();

  await pressHardwareBack();

  await waitFor(() => expect(screen.queryByText(/Step 1 of 3/)).toBeNull());
});

test('restores the list after a restart', async () => {
  const app = await renderScreen(NewRequestScreen);
  await fillList('salt');

  await renderScreen(NewRequestScreen, { services: await killApp(app) });

  expect(getItemList()).toHaveDisplayValue('salt');
});

test('retries with the same idempotency key after a lost response', async () => {
  fakeApi.stub('POST /requests', NETWORK_FAILURE);
  await renderScreen(NewRequestScreen);
  await fillList();
  await openReview();
  await pressButton('Go to payment');
  await screen.findByText(/No connection/);

  await pressButton('Go to payment');

  await waitFor(() => expect(fakeApi.getRequests('POST /requests')).toHaveLength(2));
  const [firstRequest, retry] = fakeApi.getRequests('POST /requests');
  expect(retry?.headers).toEqual(firstRequest?.headers);
});

test('reuses the unpaid draft when the same list is submitted again', async () => {
  const services = await killApp(await submitNewRequest());
  const { navigationActions } = await renderScreen(NewRequestScreen, { services });
  await openReview();

  await pressButton('Go to payment');

  await waitFor(() => expect(navigationActions).toHaveLength(1));
  expect(fakeApi.getRequests('POST /requests')).toHaveLength(1);
});

test('cancels the unpaid draft when the list has changed', async () => {
  fakeApi.stub('POST /orders/:id/cancel', { ...DRAFT, status: 'cancelled' });
  await renderScreen(NewRequestScreen, { services: await killApp(await submitNewRequest()) });
  await fillList('salt\nrice');
  await openReview();

  await pressButton('Go to payment');

  await waitFor(() => expect(fakeApi.getRequests('POST /orders/:id/cancel')).toHaveLength(1));
});

test('clears the list once its request is paid', async () => {
  const { store } = await submitNewRequest();

  await act(async () => store.dispatch(cacheOrder(buildOrder({ revision: 2 }))));

  expect(store.getState().requestDraft.form.itemList).toBe('');
});

test('fills the form from an earlier request', async () => {
  await renderScreen(NewRequestScreen, { params: { repeatOrderId: DRAFT.id } });

  expect(await screen.findByDisplayValue('500 g kapenta')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Market' })).toBeChecked();
  expect(screen.getByLabelText('Budget cap')).toHaveDisplayValue('400');
});

test('asks before an earlier request replaces a typed list', async () => {
  const app = await renderScreen(NewRequestScreen);
  await fillList('salt');
  const services = await killApp(app);
  await renderScreen(NewRequestScreen, { services, params: { repeatOrderId: DRAFT.id } });

  await pressButton('Keep my list');

  expect(getItemList()).toHaveDisplayValue('salt');
});
