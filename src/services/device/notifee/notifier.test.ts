import notifee, { AndroidImportance, EventType } from '@notifee/react-native';

import type { LocalNotification, Notifier } from '../../types/notifications';
import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const NOTIFICATION: LocalNotification = {
  id: 'notification-1',
  channel: { id: 'offers', name: 'New requests', importance: 'high' },
  title: 'New request',
  body: 'Earn K36',
  data: { orderId: 'order-1' },
};

function emitEvent(method: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  jest.mocked(notifee[method]).mock.lastCall?.[0]({ type, detail: { notification: NOTIFICATION } });
}

function subscribeListener() {
  const listener = jest.fn();
  createNotifier().subscribeToPress(listener);
  return listener;
}

test('creates the channel with sound', async () => {
  await createNotifier().showNotification(NOTIFICATION);

  expect(notifee.createChannel).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: 'offers', sound: 'default', importance: AndroidImportance.HIGH }),
  );
});

test('a notification has the logo and a press action that opens the app', async () => {
  await createNotifier().showNotification(NOTIFICATION);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].android).toMatchObject({
    channelId: 'offers',
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

test('markup in the body stays text', async () => {
  await createNotifier().showNotification({ ...NOTIFICATION, body: '<b>salt & oil' });

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].body).toBe(
    '&lt;b>salt &amp; oil',
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  method => {
    const listener = subscribeListener();

    emitEvent(method, EventType.PRESS);

    expect(listener).toHaveBeenCalledWith({ orderId: 'order-1' });
  },
);

test('does not report a dismissal as a press', () => {
  const listener = subscribeListener();

  emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

describe('the notification that launched the app', () => {
  let notifier: Notifier;

  beforeEach(() => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue({ notification: NOTIFICATION, pressAction: { id: 'default' } });
    notifier = createNotifier();
  });

  test('is returned as its data', async () => {
    expect(await notifier.getInitialNotification()).toEqual({ orderId: 'order-1' });
  });

  test('is not returned again when the app is remounted', async () => {
    const unsubscribe = notifier.subscribeToPress(jest.fn());

    unsubscribe();

    expect(await notifier.getInitialNotification()).toBeNull();
  });

  test('is returned if it was pressed while the app was unmounted', async () => {
    const unsubscribe = notifier.subscribeToPress(jest.fn());
    unsubscribe();

    emitEvent('onBackgroundEvent', EventType.PRESS);

    expect(await notifier.getInitialNotification()).toEqual({ orderId: 'order-1' });
  });
});
