import { act, screen } from '@testing-library/react-native';

import { navigationRef, openScreen } from '@/navigation';
import { buildVerification } from '@/shared/api/verification.fixtures';
import { fakeApi, pressButton } from '@testing';
import { renderApp } from '@testing/renderApp';

// The stack animates on timers, which would update state outside `act`.
jest.useFakeTimers();

async function openDetailsStep() {
  fakeApi.stub('GET /verification', buildVerification());
  await renderApp();
  await act(async () => openScreen({ name: 'CourierApplication' }));
  await pressButton('Start application');
}

test('hardware back opens the previous step', async () => {
  await openDetailsStep();

  await act(async () => navigationRef.goBack());

  expect(screen.getByText('What you need')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('CourierApplication');
});

test('the close button leaves the form from any step', async () => {
  await openDetailsStep();

  await pressButton('Save and close');

  expect(navigationRef.getCurrentRoute()?.name).not.toBe('CourierApplication');
});
