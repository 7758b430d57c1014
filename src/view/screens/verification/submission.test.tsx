import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  APPROVED_APPLICATION,
  buildApplication,
  buildVerification,
  REJECTED_APPLICATION,
} from '@/shared/api/verification.fixtures';
import {
  buildUser,
  fakeApi,
  FakeResponse,
  fakeSocket,
  NETWORK_FAILURE,
  pressButton,
} from '@testing';

import { DETAILS, renderApplication, UPLOADED_PHOTOS } from './application.fixtures';
import { DRAFT_KEY } from './hooks/useApplicationDraft';

const SUBMIT_ROUTE = 'POST /verification/applications';
const COMPLETE_DRAFT = { step: 'review', ...DETAILS, ...UPLOADED_PHOTOS } as const;

async function submitCompleteDraft() {
  fakeApi.stub(SUBMIT_ROUTE, () => {
    const verification = buildVerification({ shopper: buildApplication() });
    fakeApi.stub('GET /verification', verification);
    return verification;
  });
  const app = await renderApplication(COMPLETE_DRAFT);
  await fireEventAsync.press(await screen.findByRole('checkbox'));
  await pressButton('Send application');
  await screen.findByText('We’re checking your details');
  return app;
}

test('submits the identity and the phone confirmation', async () => {
  await submitCompleteDraft();

  expect(fakeApi.getRequestBodies(SUBMIT_ROUTE)).toEqual([
    {
      purpose: 'shopper',
      hasAndroidPhone: true,
      identity: { ...DETAILS, nrcFrontId: 'front', nrcBackId: 'back', selfieId: 'selfie' },
    },
  ]);
});

test('erases the draft once it is submitted', async () => {
  const { services } = await submitCompleteDraft();

  await waitFor(async () => expect(await services.secureStore.getItem(DRAFT_KEY)).toBe('{}'));
});

test('the name can be corrected before sending', async () => {
  const { navigationActions } = await renderApplication(COMPLETE_DRAFT);

  await pressButton(/^Name/);

  expect(navigationActions).toMatchObject([{ payload: { name: 'ProfileEditor' } }]);
});

test('a shopper must confirm an Android phone', async () => {
  await renderApplication(COMPLETE_DRAFT);

  await pressButton('Send application');

  expect(screen.getByText(/Confirm that you have an Android phone/)).toBeOnTheScreen();
  expect(fakeApi.getRequests(SUBMIT_ROUTE)).toEqual([]);
});

test('keeps the draft when there is no connection', async () => {
  fakeApi.stub(SUBMIT_ROUTE, NETWORK_FAILURE);
  const { services } = await renderApplication({ ...COMPLETE_DRAFT, purpose: 'courier' });

  await pressButton('Send application');

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
  expect(await services.secureStore.getItem(DRAFT_KEY)).toContain(DETAILS.nrcNumber);
});

test('asks again for only the photo that the server no longer has', async () => {
  const error = { code: 'invalid_media', message: 'Deleted', fields: { selfieId: ['Deleted'] } };
  fakeApi.stub(SUBMIT_ROUTE, new FakeResponse(422, error));
  await renderApplication({ ...COMPLETE_DRAFT, purpose: 'courier' });

  await pressButton('Send application');

  expect(await screen.findByRole('button', { name: 'Add photo: Selfie' })).toBeOnTheScreen();
  expect(screen.getAllByText('Uploaded')).toHaveLength(2);
});

test('does not ask a verified user for their identity again', async () => {
  await renderApplication({ purpose: 'courier' }, buildVerification({ isIdentityRequired: false }));

  await pressButton('Start application');

  expect(screen.getByRole('button', { name: 'Send application' })).toBeOnTheScreen();
});

test('an approved shopper already has the badge', async () => {
  const verification = buildVerification({ shopper: APPROVED_APPLICATION });

  await renderApplication({ purpose: 'badge' }, verification);

  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
});

test('shows a rejection as it happens, with the note and the date to reapply', async () => {
  await renderApplication({}, buildVerification({ shopper: buildApplication() }));
  await screen.findByText('In review');

  fakeApi.stub('GET /verification', buildVerification({ shopper: REJECTED_APPLICATION }));
  await act(async () => fakeSocket.emitToApp('account:updated', buildUser()));

  expect(await screen.findByText('The back of your NRC is blurred.')).toBeOnTheScreen();
  expect(screen.getByText('Apply again from 4 Apr 2026')).toBeOnTheScreen();
});
