import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { selectCurrentRole, switchRoleAction } from '@/shared/api/roles';
import { buildUser, fakeApi, renderElement, setConnected } from '@testing';

import { RoleSection } from './RoleSection';
import { SignOutRow } from './SignOutRow';
import { ThemeSection } from './ThemeSection';

test('a role switch takes effect while offline', async () => {
  const { store, services } = await renderElement(
    <RoleSection heldRoles={['customer', 'vendor']} />,
  );
  await setConnected(services, false);

  await fireEventAsync.press(screen.getByRole('button', { name: /Vendor/ }));

  expect(selectCurrentRole(store.getState())).toBe('vendor');
});

test('an added role is saved to the account', async () => {
  fakeApi.stub('PATCH /me', ({ body }) => buildUser(body));
  const { store } = await renderElement(<RoleSection heldRoles={['customer']} />);

  await fireEventAsync.press(screen.getByRole('button', { name: /Add a role/ }));
  await fireEventAsync.press(screen.getByRole('button', { name: /Promoter/ }));

  await waitFor(() => expect(store.getState().session.user?.lastRole).toBe('promoter'));
});

test('the selected theme becomes the preference', async () => {
  const { store } = await renderElement(<ThemeSection />);

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(store.getState().preferences.theme).toBe('dark');
});

test('sign-out warns about queued actions', async () => {
  const { store, services } = await renderElement(<SignOutRow />);
  await setConnected(services, false);
  await act(() => store.dispatch(switchRoleAction.enqueue('vendor')));

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText(/1 action has not been sent yet/)).toBeOnTheScreen();
});
