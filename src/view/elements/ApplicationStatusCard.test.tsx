import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  buildApplication,
  buildVerification,
  REJECTED_APPLICATION,
} from '@/shared/api/verification.fixtures';
import { fakeApi, renderScreen } from '@testing';

import { ApplicationStatusCard } from './ApplicationStatusCard';

test.each([
  ['Become a shopper', null],
  ['Continue application', buildApplication({ status: 'draft', canApply: true })],
  ['Application in review', buildApplication()],
  ['You can apply again from 4 Apr 2026.', REJECTED_APPLICATION],
  ['Apply now', { ...REJECTED_APPLICATION, canApply: true }],
])('shows "%s"', async (expectedText, application) => {
  fakeApi.stub('GET /verification', buildVerification({ shopper: application }));

  await renderScreen(() => <ApplicationStatusCard role="shopper" />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('opens the application for its role', async () => {
  fakeApi.stub('GET /verification', buildVerification());
  const { navigationActions } = await renderScreen(() => <ApplicationStatusCard role="courier" />);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Apply now' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'CourierApplication' } }]);
});
