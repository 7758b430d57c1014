import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { saveProfileAction } from '@/shared/api/profile';
import { buildUser, fakeApi, pressButton, renderAppHook, renderScreen } from '@testing';

import { HelpScreen } from './HelpScreen';
import { useProfile } from './hooks/useProfile';
import { ProfileEditorScreen } from './ProfileEditorScreen';

test('the editor saves a normalised name and removes the photo', async () => {
  fakeApi.stub('PATCH /me', buildUser({ name: 'Mwila Tembo' }));
  await renderScreen(ProfileEditorScreen, { user: buildUser({ photoUrl: '/media/photo-1' }) });

  await fireEventAsync.changeText(screen.getByLabelText(/name/i), '  Mwila   Tembo ');
  await pressButton('Remove');
  await pressButton('Save changes');

  await waitFor(() =>
    expect(fakeApi.getRequests('PATCH /me')).toMatchObject([
      { body: { name: 'Mwila Tembo', photoId: null } },
    ]),
  );
});

test('the editor shows a verified name read-only, with a hint to contact support', async () => {
  const user = buildUser({ name: 'Mwila Tembo', verified: true });

  await renderScreen(ProfileEditorScreen, { user });

  expect(screen.getByText('Mwila Tembo')).toBeOnTheScreen();
  expect(screen.getByText(/contact support/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

test('the editor omits the name when a verified user saves', async () => {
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

describe('Help', () => {
  beforeEach(() => {
    fakeApi.stub('GET /config', {
      supportPhone: '+260970000100',
      supportEmail: 'help@example.com',
    });
  });

  test('dials the support number of the server', async () => {
    const { services } = await renderScreen(HelpScreen);
    const openDialer = jest.spyOn(services.appLauncher, 'openDialer');

    await pressButton(/Call support/);

    expect(openDialer).toHaveBeenCalledWith('+260970000100');
  });

  test('starts on the earning questions for a shopper, and expands an answer', async () => {
    await renderScreen(HelpScreen, { user: buildUser({ lastRole: 'shopper' }) });

    await pressButton('Why are my earnings pending?');

    expect(screen.getByText(/24 hours after delivery/)).toBeOnTheScreen();
  });
});
