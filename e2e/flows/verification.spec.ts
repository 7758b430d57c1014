import { createAccount, expect, test } from '../support';
import {
  openApplicationInConsole,
  pressButton,
  rejectApplication,
  submitApplication,
} from '../support/applicationSteps';

test('a shopper applies and is approved in the console', async ({
  server,
  openApp,
  consolePage,
}) => {
  const applicant = await createAccount(server, { role: 'shopper' });
  const page = await openApp(applicant);
  await submitApplication(page, 'shopper');

  await openApplicationInConsole(consolePage, applicant);
  await expect(consolePage.getByText('123456/78/1')).toBeVisible();
  await expect(consolePage.getByText('10 out of 10')).toBeVisible();
  await expect(consolePage.getByAltText('Selfie')).not.toHaveJSProperty('naturalWidth', 0);
  await pressButton(consolePage, 'Approve');

  await expect(page.getByRole('heading', { name: 'You’re a Tumako shopper' })).toBeVisible();
  await pressButton(page, 'See requests');
  await expect(page.getByRole('switch')).toBeVisible();
});

test('a rejected courier reads the note and the date to reapply', async ({
  server,
  openApp,
  consolePage,
}) => {
  const applicant = await createAccount(server, { role: 'courier' });
  const page = await openApp(applicant);
  await submitApplication(page, 'courier');
  await pressButton(page, 'Done');

  await rejectApplication(consolePage, applicant, 'The selfie is too dark.');

  await expect(page.getByText(/You can apply again from \d/)).toBeVisible();
  await pressButton(page, 'See why');
  await expect(page.getByText('The selfie is too dark.')).toBeVisible();
});
