import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, NETWORK_FAILURE, renderScreen } from '@testing';

import { NameEntryScreen } from './NameEntryScreen';
import { RolePickerScreen } from './RolePickerScreen';

const NEW_USER = buildUser({ name: null, lastRole: null });

async function submitName(text: string) {
  const app = await renderScreen(NameEntryScreen, { user: NEW_USER, params: { role: 'vendor' } });
  await fireEventAsync.changeText(screen.getByLabelText('Full name'), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Get started' }));
  return app;
}

test('the role picker passes the selected role to name entry', async () => {
  const { navigationActions } = await renderScreen(RolePickerScreen, { user: NEW_USER });

  await fireEventAsync.press(screen.getByRole('radio', { name: /Vendor/ }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Continue as Vendor' }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'NameEntry', params: { role: 'vendor' } } },
  ]);
});

test('name entry saves the normalised name with the role', async () => {
  fakeApi.stub('PATCH /me', ({ body }) => buildUser(body));

  const { store } = await submitName('  Mutale   Banda ');

  await waitFor(() =>
    expect(store.getState().session.user).toMatchObject({
      name: 'Mutale Banda',
      lastRole: 'vendor',
    }),
  );
});

test('name entry refuses a blank name', async () => {
  await submitName('   ');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 2 letters/);
});

test('name entry keeps the name when the server is unreachable', async () => {
  fakeApi.stub('PATCH /me', NETWORK_FAILURE);

  await submitName('Mutale Banda');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mutale Banda');
});
