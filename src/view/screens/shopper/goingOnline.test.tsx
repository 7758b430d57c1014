import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  createFakeServices,
  fakeApi,
  NETWORK_FAILURE,
  pressButton,
  setAppState,
  type FakeServices,
} from '@testing';
import { renderApp } from '@testing/renderApp';

import { LocationError } from '@/services';
import { SHOPPER, stubPresenceApi } from '@/shared/api/presence.fixtures';

const SHOPPER_WITHOUT_CONSENT = { ...SHOPPER, locationConsentAt: null };

let services: FakeServices;

async function attemptGoingOnline(user = SHOPPER) {
  await renderApp({ user, services });
  await pressButton('Go online');
}

beforeEach(() => {
  services = createFakeServices();
  stubPresenceApi({ online: false });
});

test('asks for consent, then the permission, and then goes online', async () => {
  services.location.setPermission('denied', 'granted');
  await attemptGoingOnline(SHOPPER_WITHOUT_CONSENT);
  await screen.findByText(/even when the app is closed/);
  expect(services.location.permissionRequestCount).toBe(0);

  await pressButton('Agree and continue');

  expect(await screen.findByText('You’re online')).toBeOnTheScreen();
  expect(fakeApi.getRequests('PUT /presence')).toMatchObject([
    { body: { role: 'shopper', ...services.location.coordinates } },
  ]);
  expect(services.foregroundService.runningTasks.has('locationSharing')).toBe(true);
});

test('stays offline without a prompt when consent is declined', async () => {
  await attemptGoingOnline(SHOPPER_WITHOUT_CONSENT);

  await pressButton('Not now');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(services.location.permissionRequestCount).toBe(0);
});

test.each([
  ['denied', 'Allow location', []],
  ['blocked', 'Open settings', ['settings:app']],
  ['approximate', 'Use precise location', ['settings:app']],
] as const)(
  'stays offline with the permission %s, and offers "%s"',
  async (permission, action, expectedUrls) => {
    services.location.setPermission(permission);
    await attemptGoingOnline();

    await pressButton(action);

    expect(services.location.permissionRequestCount).toBe(2);
    expect(services.appLauncher.history).toEqual(expectedUrls);
    expect(fakeApi.getRequests('PUT /presence')).toEqual([]);
  },
);

test('stays offline with the GPS off, and opens its setting', async () => {
  services.location.setGpsEnabled(false);
  await attemptGoingOnline();

  await pressButton('Turn on location');

  expect(services.appLauncher.history).toEqual(['settings:location']);
  expect(fakeApi.getRequests('PUT /presence')).toEqual([]);
});

test('goes online on a second try after a fix timed out', async () => {
  jest
    .spyOn(services.location, 'getCurrentPosition')
    .mockRejectedValueOnce(new LocationError('timeout'));
  await attemptGoingOnline();

  await pressButton('Try again');

  expect(await screen.findByText('You’re online')).toBeOnTheScreen();
});

test('notices a grant made in the settings on resume', async () => {
  services.location.setPermission('blocked');
  await attemptGoingOnline();
  await screen.findByText('Location is blocked');

  await setAppState('background');
  services.location.setPermission('granted');
  await setAppState('active');

  expect(await screen.findByText('Ready to earn?')).toBeOnTheScreen();
});

test('does not start tracking when the server cannot be reached', async () => {
  fakeApi.stub('PUT /presence', NETWORK_FAILURE);

  await attemptGoingOnline();

  expect(await screen.findByText(/^No connection\. Check/)).toBeOnTheScreen();
  expect(services.location.watcherCount).toBe(0);
});

test('goes online with a warning when notifications are refused', async () => {
  services.notifier.setPermission('denied');

  await attemptGoingOnline();
  await pressButton('Turn on notifications');

  expect(screen.getByText('You’re online')).toBeOnTheScreen();
  expect(services.appLauncher.history).toEqual(['settings:notifications']);
});

test('goes offline with the switch', async () => {
  await attemptGoingOnline();
  await screen.findByText('You’re online');

  await fireEventAsync.press(await screen.findByRole('switch', { disabled: false }));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(services.foregroundService.runningTasks.size).toBe(0);
});

test('asks for consent again after it was withdrawn', async () => {
  await renderApp({ user: SHOPPER, services });
  await pressButton(/^Location sharing/);
  await pressButton('Stop sharing my location');
  await pressButton('Stop sharing');
  await waitFor(() => expect(fakeApi.getRequests('DELETE /me/location-consent')).toHaveLength(1));

  await pressButton('Go online');

  expect(await screen.findByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
});
