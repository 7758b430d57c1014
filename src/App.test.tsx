import { screen } from '@testing-library/react-native';

import { createErrorResponse, fakeApi, setAppState } from '@testing';
import { renderApp } from '@testing/renderApp';

test('opens on the tabs of a stored session, and returns to sign-in when it ends', async () => {
  await renderApp();
  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();

  fakeApi.stub('GET /me', createErrorResponse(401, 'unauthorized'));
  await setAppState('background');
  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
