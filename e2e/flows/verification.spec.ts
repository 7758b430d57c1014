import { createAccount, expect, pressButton, test } from '../support';
import { rejectApplication, submitApplication } from '../support/applicationSteps';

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
