import { screen } from '@testing-library/react-native';
import { fakeApi, pressButton } from '@testing';

import type { Order } from '@/shared/api';
import { buildPresence } from '@/shared/api/presence.fixtures';
import { PACKED_ORDER, publishOrder, renderJobScreen } from '@/view/elements/job/job.fixtures';

import { CourierJobScreen } from './CourierJobScreen';

const ASSIGNED_ORDER: Order = {
  ...PACKED_ORDER,
  parties: ['courier'],
  allowedActions: ['release_delivery'],
  items: [],
  earningNgwee: 900,
  pickup: { lat: -15.41, lng: 28.3 },
};

beforeEach(() => fakeApi.stub('GET /presence', buildPresence({ courierCode: '482913' })));

test('the courier sees their code and their earning before pickup', async () => {
  await renderJobScreen(CourierJobScreen, ASSIGNED_ORDER);

  expect(await screen.findByLabelText('Your courier code: 4 8 2 9 1 3')).toBeOnTheScreen();
  expect(screen.getByText('To collect · you earn K9')).toBeOnTheScreen();
});

test('directions lead to the pickup point', async () => {
  const { services } = await renderJobScreen(CourierJobScreen, ASSIGNED_ORDER);

  await pressButton('Get directions');

  expect(services.appLauncher.history).toEqual(['geo:-15.41,28.3']);
});

test('pickup starts the delivery and removes the release', async () => {
  await renderJobScreen(CourierJobScreen, ASSIGNED_ORDER);
  await screen.findByText('Release this job');

  await publishOrder({
    ...ASSIGNED_ORDER,
    status: 'handed_over',
    allowedActions: ['deliver', 'abandon_job'],
  });

  expect(await screen.findByRole('button', { name: 'Enter delivery code' })).toBeOnTheScreen();
  expect(screen.queryByText('Release this job')).toBeNull();
});
