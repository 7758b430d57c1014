import { createAccount, expect, pressButton, test } from '../support';
import { AGE_17_DOB, enterIdentityDetails } from '../support/applicationSteps';

test('a 17-year-old cannot submit a shopper application', async ({ server, openApp }) => {
  const applicant = await createAccount(server, { role: 'shopper' });
  const page = await openApp(applicant);
  await pressButton(page, 'Apply now');
  await pressButton(page, 'Start application');

  await enterIdentityDetails(page, AGE_17_DOB);
  await pressButton(page, 'Continue');

  await expect(page.getByText('You must be at least 18 years old to apply.')).toBeVisible();
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  expect((await applicant.api.call('getVerification')).shopper).toBeNull();
});
