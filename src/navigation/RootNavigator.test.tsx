import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { Text } from '@/design-system';
import { selectCurrentRole } from '@/shared/api/roles';
import { signedIn, signedOut, type User } from '@/shared/redux/sessionSlice';
import { buildUser, fakeApi, renderElement, setConnected, TEST_TOKEN } from '@testing';

import { navigationRef, openScreen, useUnsavedChangesGuard } from '.';
import { RootNavigator } from './RootNavigator';

// The stack animates on timers, which would update state outside `act`.
jest.useFakeTimers();

const CHAT_TARGET = { name: 'Chat', params: { orderId: 'order-1' } } as const;

function MockScreen() {
  return null;
}

function MockEditedForm() {
  useUnsavedChangesGuard(true);
  return null;
}

function MockHeadlessComponent() {
  return <Text>Headless component</Text>;
}

jest.mock('./registry', () => {
  const getComponent = () => MockScreen;
  return {
    stackScreens: [
      { name: 'Terms', phase: 'any', getComponent },
      { name: 'SignIn', phase: 'signedOut', getComponent },
      { name: 'RolePicker', phase: 'onboarding', getComponent },
      { name: 'Chat', getComponent },
      { name: 'ProfileEditor', getComponent: () => MockEditedForm },
    ],
    tabScreens: [
      { name: 'Profile', getComponent },
      { name: 'CustomerHome', getComponent },
      { name: 'VendorDashboard', getComponent },
      { name: 'VendorOrders', getComponent, useBadgeCount: () => 2 },
    ],
    get headlessComponents() {
      return [MockHeadlessComponent];
    },
    tabHeaderActions: [],
  };
});

function renderNavigator(user: User | null = buildUser()) {
  fakeApi.stub('GET /me', () => user);
  fakeApi.stub('PATCH /me', ({ body }) => (user = buildUser(body)));
  return renderElement(<RootNavigator />, { user });
}

function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

test.each([
  ['SignIn', null],
  ['RolePicker', buildUser({ name: null, lastRole: null })],
  ['VendorDashboard', buildUser({ lastRole: 'vendor' })],
])('starts on %s for the matching session', async (expected, user) => {
  await renderNavigator(user);

  expect(getRouteName()).toBe(expected);
});

test("shows the role's tabs in order, with their badge counts", async () => {
  await renderNavigator(buildUser({ lastRole: 'vendor' }));

  const labels = screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

  expect(labels).toEqual(['Sales', 'Orders, 2', 'Profile']);
});

test('shows the banner while offline', async () => {
  const { services } = await renderNavigator();

  await setConnected(services, false);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('sign-out leaves a screen that exists in every phase', async () => {
  const { store } = await renderNavigator();
  await act(async () => openScreen({ name: 'Terms' }));

  await act(async () => store.dispatch(signedOut()));

  expect(getRouteName()).toBe('SignIn');
});

test('sign-out unmounts the headless components', async () => {
  const { store } = await renderNavigator();
  expect(screen.getByText('Headless component')).toBeOnTheScreen();

  await act(async () => store.dispatch(signedOut()));

  expect(screen.queryByText('Headless component')).toBeNull();
});

describe('openScreen', () => {
  test('opens a target requested before the navigator mounted', async () => {
    openScreen(CHAT_TARGET);

    await renderNavigator();

    expect(navigationRef.getCurrentRoute()).toMatchObject(CHAT_TARGET);
  });

  test('holds its target until sign-in', async () => {
    const { store } = await renderNavigator(null);
    fakeApi.stub('GET /me', buildUser());
    await act(async () => openScreen(CHAT_TARGET));
    expect(getRouteName()).toBe('SignIn');

    await act(async () => store.dispatch(signedIn({ token: TEST_TOKEN, user: buildUser() })));

    expect(getRouteName()).toBe('Chat');
  });

  test.each([CHAT_TARGET, { name: 'VendorOrders' } as const])(
    'switches role before opening $name',
    async target => {
      const { store } = await renderNavigator();

      await act(async () => openScreen({ ...target, role: 'vendor' }));

      expect(getRouteName()).toBe(target.name);
      expect(selectCurrentRole(store.getState())).toBe('vendor');
    },
  );

  test('announces a switch of role', async () => {
    await renderNavigator();

    await act(async () => openScreen({ ...CHAT_TARGET, role: 'vendor' }));

    expect(screen.getByText(/^Switched to Vendor/)).toBeOnTheScreen();
  });

  test('does not push the current screen again', async () => {
    await renderNavigator();

    await act(async () => openScreen(CHAT_TARGET));
    await act(async () => openScreen(CHAT_TARGET));

    expect(navigationRef.getRootState()?.routes.map(route => route.name)).toEqual(['Tabs', 'Chat']);
  });
});

test.each([
  ['Keep editing', 'ProfileEditor'],
  ['Discard', 'CustomerHome'],
])('going back from an edited form and choosing %s ends on %s', async (choice, expected) => {
  await renderNavigator();
  await act(async () => openScreen({ name: 'ProfileEditor' }));

  await act(async () => navigationRef.goBack());
  await fireEventAsync.press(screen.getByRole('button', { name: choice }));

  expect(getRouteName()).toBe(expected);
});
