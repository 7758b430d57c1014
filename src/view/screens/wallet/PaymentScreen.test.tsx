import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCapRaise, buildOrder } from '@/shared/api/orders.fixtures';
import {
  buildUser,
  fakeApi,
  fakeSocket,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '@testing';

import { PaymentScreen } from './PaymentScreen';
import { buildDraft, buildPayment, buildWallet } from './wallet.fixtures';

const PAY_ROUTE = 'POST /orders/:id/payments';

function renderPayment({
  order = buildDraft(),
  wallet = buildWallet(0),
  phone = '+260971000001',
} = {}) {
  fakeApi.stub('GET /orders/:id', order);
  fakeApi.stub('GET /wallet', wallet);
  fakeApi.stub(PAY_ROUTE, { ...order, revision: 2, payment: buildPayment() });
  return renderScreen(PaymentScreen, {
    params: { orderId: order.id, capRaiseId: order.capRaises[0]?.id },
    user: buildUser({ phone }),
  });
}

async function submitPayment(buttonName: string) {
  await pressButton(buttonName);
  await screen.findByText('Approve the prompt on your phone');
  return fakeApi.getRequests(PAY_ROUTE)[0]?.body;
}

test('pays from the user’s own number and network in one tap', async () => {
  await renderPayment();

  expect(await submitPayment('Pay K445')).toEqual({
    useWallet: false,
    provider: 'airtel',
    phone: '+260971000001',
  });
});

test('suggests the service from a typed prefix', async () => {
  await renderPayment();

  fireEvent.changeText(await screen.findByLabelText('Mobile money number'), '0966-123-456');

  expect(await submitPayment('Pay K445')).toMatchObject({
    provider: 'mtn',
    phone: '+260966123456',
  });
});

test('keeps a service that the user chose against the prefix', async () => {
  await renderPayment();

  fireEvent.press(await screen.findByRole('radio', { name: 'MTN MoMo' }));

  expect(screen.getByText(/This looks like an Airtel number/)).toBeOnTheScreen();
  expect(await submitPayment('Pay K445')).toMatchObject({ provider: 'mtn' });
});

test('tells a Zamtel user which services work', async () => {
  await renderPayment({ phone: '+260951234567' });

  await pressButton('Pay K445');

  expect(await screen.findByText('Choose Airtel Money or MTN MoMo.')).toBeOnTheScreen();
  expect(screen.getByText(/Zamtel numbers don’t work here/)).toBeOnTheScreen();
  expect(fakeApi.getRequests(PAY_ROUTE)).toEqual([]);
});

test('needs no number when the wallet covers everything', async () => {
  await renderPayment({ wallet: buildWallet(50_000), phone: '+260951234567' });

  expect(await submitPayment('Pay K445 from wallet')).toEqual({ useWallet: true });
});

test('charges only what the wallet does not cover', async () => {
  await renderPayment({ wallet: buildWallet(10_000) });

  expect(await submitPayment('Pay K345')).toMatchObject({ useWallet: true, provider: 'airtel' });
});

test('leaves the wallet alone when it is switched off', async () => {
  await renderPayment({ wallet: buildWallet(10_000) });

  fireEvent.press(await screen.findByRole('switch', { name: 'Use wallet balance' }));

  expect(await submitPayment('Pay K445')).toMatchObject({ useWallet: false });
});

test('does not offer a wallet that is on hold', async () => {
  await renderPayment({ wallet: buildWallet(10_000, { isBlocked: true }) });

  expect(await submitPayment('Pay K445')).toMatchObject({ useWallet: false });
});

test('pays only the difference for a cap raise', async () => {
  await renderPayment({ order: buildOrder({ status: 'shopping', capRaises: [buildCapRaise()] }) });

  expect(await submitPayment('Pay K60')).toMatchObject({ capRaiseId: 'cap-raise-1' });
});

describe('after a failed payment', () => {
  const payment = buildPayment({ status: 'failed', failureReason: 'prompt_expired' });

  beforeEach(async () => {
    const deadlineAt = new Date(Date.now() + 14.9 * 60_000).toISOString();
    await renderPayment({ order: buildDraft({ payment, deadlineAt }) });
  });

  test('shows the reason and the time left', async () => {
    expect(await screen.findByText(/The prompt expired/)).toBeOnTheScreen();
    expect(screen.getByText(/You have 14:\d\d to try again/)).toBeOnTheScreen();
  });

  test('retries with the same number', async () => {
    expect(await submitPayment('Try again · K445')).toMatchObject({ phone: payment.msisdn });
  });
});

test('repeats the idempotency key after a lost response', async () => {
  await renderPayment();
  fakeApi.stub(PAY_ROUTE, NETWORK_FAILURE);
  await pressButton('Pay K445');
  await screen.findByText(/No connection/);

  fakeApi.stub(PAY_ROUTE, buildDraft({ revision: 2, payment: buildPayment() }));
  await submitPayment('Pay K445');

  const [first, second] = fakeApi.getRequests(PAY_ROUTE);
  expect(second?.headers['Idempotency-Key']).toEqual(expect.any(String));
  expect(second?.headers).toEqual(first?.headers);
});

test('shows the result when it arrives, then opens tracking', async () => {
  const { navigationActions } = await renderPayment({
    order: buildDraft({ payment: buildPayment() }),
  });
  await screen.findByText('Approve the prompt on your phone');

  fakeApi.stub('GET /orders/:id', buildOrder({ revision: 3 }));
  await act(async () => fakeSocket.emitToApp('order:updated', { orderId: 'order-1' }));

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { type: 'REPLACE', payload: { name: 'OrderTracking' } },
    ]),
  );
});

test('explains a cart that sold out while its payment was pending', async () => {
  await renderPayment({
    order: buildDraft({ status: 'cancelled', closeReason: 'out_of_stock', allowedActions: [] }),
  });

  expect(await screen.findByText('Something has just sold out')).toBeOnTheScreen();
});
