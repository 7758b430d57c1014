import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser, createErrorResponse, createFakeServices, fakeApi, fakeSocket } from '@testing';
import { renderApp } from '@testing/renderApp';

import { navigationRef, openScreen } from '@/navigation';
import type { Notification } from '@/shared/api';
import { sendMessageAction } from '@/shared/api/chat/actions';
import { SEND_ROUTE } from '@/shared/api/chat/chat.fixtures';
import {
  buildNotification,
  stubNotifications,
} from '@/shared/api/notifications/notifications.fixtures';
import { selectCurrentRole } from '@/shared/api/roles';

import { getNotificationTarget } from './targets';

const params = { orderId: 'order-1' };

function launchFromAlert(userId: string) {
  const services = createFakeServices();
  const notification = buildNotification({ type: 'message_received', role: 'shopper' });
  services.notifier.initialNotification = { userId, notification: JSON.stringify(notification) };
  fakeApi.stub('PATCH /me', buildUser({ lastRole: 'shopper' }));
  return renderApp({ services });
}

function waitForRoute(route: object) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));
}

beforeEach(() => stubNotifications([]));

test.each<[Notification['type'], Notification['role'], string]>([
  ['order_cancelled', 'customer', 'OrderTracking'],
  ['order_cancelled', 'vendor', 'VendorOrderDetail'],
  ['order_cancelled', 'shopper', 'ActiveJob'],
  ['order_cancelled', 'courier', 'CourierJob'],
  ['job_removed', 'shopper', 'JobList'],
  ['credit_available', null, 'Wallet'],
  ['presence_expired', 'courier', 'CourierHome'],
  ['application_rejected', 'shopper', 'ShopperApplication'],
  ['application_rejected', null, 'IdentityVerification'],
  ['review_received', 'vendor', 'ReviewList'],
])('%s for the role %s opens %s', (type, role, name) => {
  const target = getNotificationTarget(buildNotification({ type, role }), 'user-1');

  expect(target).toMatchObject({ name, role: role ?? undefined });
});

test('an alert that launches the app opens its screen in its role', async () => {
  const { store } = await launchFromAlert('user-1');

  await waitForRoute({ name: 'Chat', params });
  expect(selectCurrentRole(store.getState())).toBe('shopper');
});

test("another account's alert opens nothing", async () => {
  const { store } = await launchFromAlert('user-2');

  await screen.findByRole('button', { name: 'Notifications' });
  expect(selectCurrentRole(store.getState())).toBe('customer');
});

test('pressing an alert in a running app opens its screen', async () => {
  const { services } = await renderApp();
  await fakeSocket.emitToApp('notification:new', buildNotification());

  await act(async () => services.notifier.pressNotification('orderUpdates:order-1'));

  await waitForRoute({ name: 'OrderTracking', params });
});

test("opening an order marks that order's notifications read", async () => {
  const otherOrder = buildNotification({ id: 'notification-2', payload: { orderId: 'order-2' } });
  stubNotifications([buildNotification(), otherOrder]);
  await renderApp();
  await screen.findByRole('button', { name: 'Notifications, 2' });

  await act(async () => openScreen({ name: 'OrderTracking', params }));

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /notifications/read')).toMatchObject([
      { body: { ids: ['notification-1'] } },
    ]),
  );
});

test('a refused action raises a banner that leads to the Outbox', async () => {
  fakeApi.stub(SEND_ROUTE, createErrorResponse(409, 'chat_read_only'));
  const { store } = await renderApp();
  await act(() => store.dispatch(sendMessageAction.enqueue({ ...params, text: 'Hello' })));

  fireEvent.press(await screen.findByRole('link', { name: '1 item in your Outbox needs you' }));

  expect(await screen.findByText(/This chat has closed/)).toBeOnTheScreen();
});
