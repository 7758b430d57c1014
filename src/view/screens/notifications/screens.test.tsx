import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createErrorResponse,
  createFakeServices,
  fakeApi,
  pressButton,
  renderScreen,
} from '@testing';

import { sendMessageAction } from '@/shared/api/chat/actions';
import { SEND_ROUTE } from '@/shared/api/chat/chat.fixtures';
import {
  buildNotification,
  stubNotifications,
} from '@/shared/api/notifications/notifications.fixtures';

import { NotificationListScreen } from './NotificationListScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { OutboxScreen } from './OutboxScreen';

const UPDATE_ROUTE = 'PATCH /notifications/settings';

beforeEach(() => fakeApi.stub('GET /notifications/settings', { mutedTypes: [] }));

test('marking all as read takes effect with no connection', async () => {
  stubNotifications([buildNotification(), buildNotification({ id: 'older', read: true })]);
  const { services } = await renderScreen(NotificationListScreen);
  await screen.findByText('1 unread');
  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
  act(() => services.connectivity.setConnected(false));

  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('a switch mutes every type of its category', async () => {
  const types = ['payment_succeeded', 'payment_failed', 'late_payment_refunded'];
  fakeApi.stub(UPDATE_ROUTE, () => {
    fakeApi.stub('GET /notifications/settings', { mutedTypes: types });
    return { mutedTypes: types };
  });
  await renderScreen(NotificationSettingsScreen);

  fireEvent.press(await screen.findByRole('switch', { name: 'Payments' }));

  await waitFor(() =>
    expect(fakeApi.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { types, isMuted: true } }]),
  );
  expect(screen.getByRole('switch', { name: 'Payments' })).not.toBeChecked();
});

test('a switch returns to its position if the server refuses the change', async () => {
  fakeApi.stub(UPDATE_ROUTE, createErrorResponse(422, 'invalid_input'));
  await renderScreen(NotificationSettingsScreen);
  const toggle = await screen.findByRole('switch', { name: 'Payments' });

  fireEvent.press(toggle);

  expect(toggle).not.toBeChecked();
  await waitFor(() => expect(toggle).toBeChecked());
});

test('a blocked permission leads to the system settings', async () => {
  const services = createFakeServices();
  services.notifier.setPermission('denied', 'blocked');
  const openSettings = jest.spyOn(services.appLauncher, 'openNotificationSettings');
  await renderScreen(NotificationSettingsScreen, { services });

  fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a refused action is discarded from the Outbox after a confirmation', async () => {
  fakeApi.stub(SEND_ROUTE, createErrorResponse(409, 'chat_read_only'));
  const { store } = await renderScreen(OutboxScreen);
  await act(() => store.dispatch(sendMessageAction.enqueue({ orderId: 'order-1', text: 'Hello' })));
  await screen.findByText('Not sent');

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await pressButton('Yes, discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
