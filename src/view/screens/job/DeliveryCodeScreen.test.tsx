import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, fakeApi, fillField, NETWORK_FAILURE, pressButton } from '@testing';

import { DELIVERING_ORDER, publishOrder, renderJobScreen } from '@/view/elements/job/job.fixtures';

import { DeliveryCodeScreen } from './DeliveryCodeScreen';

const DELIVER_ROUTE = 'POST /orders/:id/deliver';
const LOCKED_ORDER = { ...DELIVERING_ORDER, isDeliveryCodeLocked: true };

async function renderAndSubmitCode(response: object) {
  fakeApi.stub(DELIVER_ROUTE, response);
  const app = await renderJobScreen(DeliveryCodeScreen, DELIVERING_ORDER);
  await fillField('Delivery code', '4827');
  await pressButton('Confirm delivery');
  return app;
}

test('a wrong code is cleared and shows the attempts left', async () => {
  await renderAndSubmitCode(
    createErrorResponse(409, 'wrong_delivery_code', { details: { remainingAttemptCount: 3 } }),
  );

  expect(await screen.findByText(/Tries left: 3/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery code')).toHaveDisplayValue('');
});

test('a retry after a lost response reuses the idempotency key', async () => {
  await renderAndSubmitCode(NETWORK_FAILURE);
  await screen.findByText(/No connection/);

  await pressButton('Confirm delivery');

  await waitFor(() => expect(fakeApi.getRequests(DELIVER_ROUTE)).toHaveLength(2));
  const keys = fakeApi.getRequests(DELIVER_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a delivery whose response was lost still opens the completion screen', async () => {
  const { navigationActions } = await renderAndSubmitCode(NETWORK_FAILURE);

  await publishOrder({ ...DELIVERING_ORDER, status: 'delivered' });

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { type: 'REPLACE', payload: { name: 'JobComplete' } },
    ]),
  );
});

test('the last wrong code locks the screen without a socket event', async () => {
  await renderAndSubmitCode(() => {
    fakeApi.stub('GET /orders/:id', LOCKED_ORDER);
    return createErrorResponse(409, 'delivery_code_locked');
  });

  expect(await screen.findByText('Code entry is locked')).toBeOnTheScreen();
});

test('a reissued code unlocks the screen', async () => {
  await renderJobScreen(DeliveryCodeScreen, LOCKED_ORDER);
  await screen.findByText('Code entry is locked');

  await publishOrder(DELIVERING_ORDER);

  expect(await screen.findByLabelText('Delivery code')).toBeEnabled();
});
