import {
  captureScreen,
  createAccount,
  expect,
  openTab,
  pressButton,
  test,
  updateDevice,
} from '../support';
import {
  AGE_17_DOB,
  approveApplication,
  enterIdentityDetails,
  passAssessment,
  rejectApplication,
  selectCorrectOption,
  submitApplication,
  takeIdentityPhotos,
} from '../support/applicationSteps';

test('shopper application', async ({ server, openApp, consolePage }) => {
  const applicant = await createAccount(server, { role: 'shopper', name: 'Mapalo Chisanga' });
  const page = await openApp(applicant, { device: { cameraPermission: 'blocked' } });
  const captureState = async (state: string, heading: string): Promise<void> => {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, 'shopper-application', state);
  };

  await pressButton(page, 'Apply now');
  await captureState('default', 'What you need');
  await pressButton(page, 'Start application');
  await enterIdentityDetails(page, AGE_17_DOB);
  await captureState('under-age', 'About you');
  await enterIdentityDetails(page);
  await pressButton(page, 'Continue');
  await captureState('no-photos', 'Your photos');

  await pressButton(page, 'Add photo: Front of NRC');
  await expect(page.getByText('The camera is turned off')).toBeVisible();
  await captureScreen(page, 'photo-capture', 'camera-denied');
  await pressButton(page, 'Close');
  await updateDevice(page, { cameraPermission: 'granted' });
  await pressButton(page, 'Add photo: Front of NRC');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'photo-capture');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
  await captureScreen(page, 'photo-capture', 'review');
  await pressButton(page, 'Close');
  await takeIdentityPhotos(page);
  await captureState('photos', 'Your photos');

  await pressButton(page, 'Continue');
  await captureState('rules', 'Know the rules');
  await pressButton(page, 'Start assessment');
  await selectCorrectOption(page);
  await captureScreen(page, 'shopper-application', 'assessment');
  await passAssessment(page);
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox').click();
  await captureState('review', 'Check and send');
  await pressButton(page, 'Send application');
  await captureState('submitted', 'We’re checking your details');
  await approveApplication(consolePage, applicant);
  await captureState('approved', 'You’re a Tumako shopper');
});

test('rejected shopper application', async ({ server, openApp, consolePage }) => {
  const note =
    'The back of your NRC is blurred, so we could not read it. Take it again in daylight.';
  const applicant = await createAccount(server, { role: 'shopper' });
  await submitApplication(await openApp(applicant), 'shopper');
  await rejectApplication(consolePage, applicant, note);

  const page = await openApp(applicant);
  await pressButton(page, 'See why');
  await expect(page.getByText(note)).toBeVisible();
  await captureScreen(page, 'shopper-application', 'rejected');
});

test('courier application and verified badge', async ({ server, openApp }) => {
  const page = await openApp(await createAccount(server, { role: 'courier' }));

  await pressButton(page, 'Apply now');
  await expect(page.getByText('Earn by delivering near you')).toBeVisible();
  await captureScreen(page, 'courier-application');

  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Get the verified badge' }).click();
  await expect(page.getByText('Show people it’s really you')).toBeVisible();
  await captureScreen(page, 'identity-verification');
});
