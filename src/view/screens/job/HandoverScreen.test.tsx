import { screen, waitFor } from '@testing-library/react-native';
import {
  createErrorResponse,
  fakeApi,
  fillField,
  pressButton,
  setConnected,
  takePhoto,
} from '@testing';

import { PACKED_ORDER, renderJobScreen } from '@/view/elements/job/job.fixtures';

import { HandoverScreen } from './HandoverScreen';

const HANDOVER_ROUTE = 'POST /orders/:id/handover';

async function renderFilledForm() {
  const app = await renderJobScreen(HandoverScreen, PACKED_ORDER);
  await fillField('Courier code', '482913');
  await takePhoto('Photo of the handover');
  return app;
}

test('the code and the photo are required', async () => {
  await renderJobScreen(HandoverScreen, PACKED_ORDER);

  await pressButton('Confirm handover');

  expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
  expect(screen.getByText('Add a photo to continue.')).toBeOnTheScreen();
});

test('a corrected code hands over without uploading the photo again', async () => {
  fakeApi.stub(
    HANDOVER_ROUTE,
    createErrorResponse(422, 'invalid_courier_code', { fields: { courierCode: ['Invalid'] } }),
  );
  const { navigationActions } = await renderFilledForm();
  await pressButton('Confirm handover');
  await screen.findByText(/That code isn’t right/);

  fakeApi.stub(HANDOVER_ROUTE, {
    ...PACKED_ORDER,
    revision: 2,
    status: 'handed_over',
    handoverPhotoUrl: '/orders/order-1/photos/media-2',
  });
  await fillField('Courier code', '482931');
  await pressButton('Confirm handover');

  await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]));
  expect(fakeApi.getRequests('POST /media')).toHaveLength(1);
});

test('without a connection the form says so and keeps the code', async () => {
  const { services } = await renderFilledForm();
  await setConnected(services, false);

  await pressButton('Confirm handover');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Courier code')).toHaveDisplayValue('482913');
});
