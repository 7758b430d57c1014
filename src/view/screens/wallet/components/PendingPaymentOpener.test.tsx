import { act, screen } from '@testing-library/react-native';

import { navigationRef, openScreen } from '@/navigation';
import { fakeApi, killApp } from '@testing';
import { renderApp } from '@testing/renderApp';

import { buildDraft, buildPayment } from '../wallet.fixtures';

const PENDING_HEADING = 'Approve the prompt on your phone';

async function openPendingPayment() {
  const order = buildDraft({ payment: buildPayment() });
  fakeApi.stub('GET /orders/:id', order);
  const app = await renderApp();
  await act(async () => openScreen({ name: 'Payment', params: { orderId: order.id } }));
  await screen.findByText(PENDING_HEADING);
  return app;
}

test('a restart during a payment returns to that payment', async () => {
  const app = await openPendingPayment();

  await renderApp({ services: await killApp(app) });

  expect(await screen.findByText(PENDING_HEADING)).toBeOnTheScreen();
});

test('a restart does not reopen a payment that the user left', async () => {
  const app = await openPendingPayment();
  await act(async () => navigationRef.goBack());

  await renderApp({ services: await killApp(app) });

  expect(navigationRef.getCurrentRoute()?.name).toBe('CustomerHome');
});
