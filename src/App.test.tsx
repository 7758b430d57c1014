import { act, screen } from '@testing-library/react-native';

import { openScreen } from '@/navigation';
import { buildOrder } from '@/shared/api/orders.fixtures';
import { startSession } from '@/shared/redux/sessionLifecycle';
import { buildPayment } from '@/view/screens/wallet/wallet.fixtures';
import { buildUser, createErrorResponse, fakeApi, setAppState } from '@testing';
import { renderApp } from '@testing/renderApp';

const PENDING_PAYMENT_TITLE = 'Approve the prompt on your phone';

async function expireSession() {
  fakeApi.stub('GET /me', createErrorResponse(401, 'unauthorized'));
  await setAppState('background');
  await setAppState('active');
}

test('a session that ends returns from the tabs to sign-in', async () => {
  await renderApp();
  await screen.findByRole('tab', { name: 'Profile' });

  await expireSession();

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a payment that was pending when the session expired reopens after sign-in', async () => {
  const order = buildOrder({ allowedActions: ['pay'], paidAt: null, payment: buildPayment() });
  fakeApi.stub('GET /orders/:id', order);
  const { store } = await renderApp();
  await act(async () => openScreen({ name: 'Payment', params: { orderId: order.id } }));
  await screen.findByText(PENDING_PAYMENT_TITLE);
  await expireSession();
  await screen.findByRole('button', { name: 'Send code' });

  fakeApi.stub('GET /me', buildUser());
  await act(() => store.dispatch(startSession({ token: 'second-token', user: buildUser() })));

  expect(await screen.findByText(PENDING_PAYMENT_TITLE)).toBeOnTheScreen();
});
