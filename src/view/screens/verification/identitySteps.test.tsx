import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { signedOut } from '@/shared/redux/sessionSlice';
import {
  createErrorResponse,
  fakeApi,
  killApp,
  pressButton,
  renderScreen,
  setConnected,
  takePhoto,
} from '@testing';

import { DETAILS, renderApplication } from './application.fixtures';
import { ShopperApplicationScreen } from './ApplicationScreens';
import { DRAFT_KEY } from './hooks/useApplicationDraft';

const MEDIA = { id: 'selfie', url: '/media/selfie' };
const MINOR_DOB = `${new Date().getFullYear() - 17}-01-01`;

async function enterDetails(dob: string, nrcNumber: string) {
  await pressButton(/^Date of birth/);
  await fireEventAsync(screen.getByTestId('date-picker'), 'confirm', dob);
  await fireEventAsync.changeText(screen.getByLabelText('NRC number'), nrcNumber);
}

test('formats the NRC number as it is typed', async () => {
  await renderApplication({ step: 'details' });

  await enterDetails(DETAILS.dob, '1234561');

  expect(screen.getByLabelText('NRC number')).toHaveDisplayValue('123456/1');
});

test('names each missing detail', async () => {
  await renderApplication({ step: 'details' });

  await pressButton('Continue');

  expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your NRC number.')).toBeOnTheScreen();
});

test('blocks a 17-year-old shopper', async () => {
  await renderApplication({ step: 'details' });

  await enterDetails(MINOR_DOB, '123456111');
  await pressButton('Continue');

  expect(screen.getByText('You must be at least 18 years old to apply.')).toBeOnTheScreen();
});

test('lets a 17-year-old apply for the badge', async () => {
  await renderApplication({ purpose: 'badge', step: 'details' });

  await enterDetails(MINOR_DOB, '123456111');
  await pressButton('Continue');

  expect(screen.getByText('Your photos')).toBeOnTheScreen();
});

test('resumes after a restart with its step and details', async () => {
  const app = await renderApplication({ step: 'details' });
  await enterDetails(DETAILS.dob, '123456111');
  await pressButton('Continue');

  await renderScreen(ShopperApplicationScreen, { services: await killApp(app) });

  expect(await screen.findByText('Your photos')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText('12 April 1998')).toBeOnTheScreen();
  expect(screen.getByLabelText('NRC number')).toHaveDisplayValue(DETAILS.nrcNumber);
});

test('stores the identity in the keychain only', async () => {
  const app = await renderApplication({ step: 'details' });
  const setItem = jest.spyOn(app.services.storage, 'setItem');

  await enterDetails(DETAILS.dob, '123456111');
  const { secureStore } = await killApp(app);

  expect(await secureStore.getItem(DRAFT_KEY)).toContain(DETAILS.nrcNumber);
  expect(JSON.stringify(setItem.mock.calls)).not.toContain(DETAILS.nrcNumber);
});

test('erases the draft at sign-out', async () => {
  const { services, store } = await renderApplication({ step: 'details', ...DETAILS });
  await screen.findByText('About you');

  await act(async () => store.dispatch(signedOut()));

  expect(await services.secureStore.getItem(DRAFT_KEY)).toBeNull();
});

test('requires all three photos', async () => {
  await renderApplication({ step: 'photos', ...DETAILS });

  await pressButton('Continue');

  expect(screen.getAllByText('Add this photo.')).toHaveLength(3);
});

test('keeps no copy of an uploaded photo', async () => {
  fakeApi.stub('POST /media', MEDIA);
  const { services } = await renderApplication({ step: 'photos', ...DETAILS });
  const deleteImage = jest.spyOn(services.fileStore, 'deleteImage');

  await takePhoto('Selfie');
  await screen.findByText('Uploaded');

  expect(deleteImage.mock.calls.map(([image]) => image.uri)).toEqual([
    expect.stringContaining('cache/front-'),
    expect.stringContaining('cache/resized-'),
    expect.stringContaining('documents/upload-'),
  ]);
  const tile = within(screen.getByRole('button', { name: 'Change photo: Selfie' }));
  expect(tile.UNSAFE_getByType(Image).props.cachePolicy).toBe('none');
});

test('uploads a photo that was taken offline after a restart', async () => {
  fakeApi.stub('POST /media', MEDIA);
  const app = await renderApplication({ step: 'photos', ...DETAILS });
  await screen.findByText('Your photos');
  await setConnected(app.services, false);
  await takePhoto('Selfie');
  expect(await screen.findByText(/uploads when you’re back online/)).toBeOnTheScreen();

  const services = await killApp(app);
  await setConnected(services, true);
  await renderScreen(ShopperApplicationScreen, { services });

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('retries a failed upload without a new photo', async () => {
  fakeApi.stub('POST /media', createErrorResponse(500, 'internal_server_error'));
  await renderApplication({ step: 'photos', ...DETAILS });
  await takePhoto('Selfie');
  await screen.findByText(/Something went wrong/);

  fakeApi.stub('POST /media', MEDIA);
  await pressButton('Upload again');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});
