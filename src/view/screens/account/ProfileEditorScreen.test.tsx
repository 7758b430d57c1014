import { act, screen, waitFor } from '@testing-library/react-native';

import { saveProfileAction } from '@/shared/api/profile';
import { buildUser, fakeApi, fillField, pressButton, renderAppHook, renderScreen } from '@testing';

import { useProfile } from './hooks/useProfile';
import { ProfileEditorScreen } from './ProfileEditorScreen';

test('saves a normalised name', async () => {
  fakeApi.stub('PATCH /me', buildUser({ name: 'Mwila Tembo' }));
  await renderScreen(ProfileEditorScreen);

  await fillField('Full name', '  Mwila   Tembo ');
  await pressButton('Save changes');

  await waitFor(() =>
    expect(fakeApi.getRequestBodies('PATCH /me')).toEqual([{ name: 'Mwila Tembo' }]),
  );
});

test('removes the photo', async () => {
  fakeApi.stub('PATCH /me', buildUser());
  await renderScreen(ProfileEditorScreen, { user: buildUser({ photoUrl: '/media/photo-1' }) });

  await pressButton('Remove');
  await pressButton('Save changes');

  await waitFor(() =>
    expect(fakeApi.getRequestBodies('PATCH /me')).toMatchObject([{ photoId: null }]),
  );
});

test('shows a verified name read-only, with a hint to contact support', async () => {
  const user = buildUser({ name: 'Mwila Tembo', verified: true });

  await renderScreen(ProfileEditorScreen, { user });

  expect(screen.getByText('Mwila Tembo')).toBeOnTheScreen();
  expect(screen.getByText(/contact support/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

test('omits the name when a verified user saves', async () => {
  const user = buildUser({ photoUrl: '/media/photo-1', verified: true });
  fakeApi.stub('PATCH /me', { ...user, photoUrl: null });
  await renderScreen(ProfileEditorScreen, { user });

  await pressButton('Remove');
  await pressButton('Save changes');

  await waitFor(() => expect(fakeApi.getRequests('PATCH /me')[0]?.body).toEqual({ photoId: null }));
});

test('a name saved while offline shows on the profile', async () => {
  const { result, store, services } = await renderAppHook(useProfile);

  await act(async () => {
    services.connectivity.setConnected(false);
    await store.dispatch(saveProfileAction.enqueue({ name: 'Mwila Tembo', isPhotoRemoved: false }));
  });

  expect(result.current?.name).toBe('Mwila Tembo');
});
