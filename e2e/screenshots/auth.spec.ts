import {
  captureScreen,
  createAccount,
  expect,
  generatePhone,
  goOffline,
  openTab,
  test,
} from '../support';
import { enterCode, submitPhone, submitPhoneForCode } from '../support/signInSteps';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('textbox', { name: 'Mobile number' }).pressSequentially('0971234567');
  await captureScreen(page, 'sign-in');

  await submitPhone(page, '096 123');
  await expect(page.getByRole('alert')).toContainText('too short');
  await captureScreen(page, 'sign-in', 'invalid');

  await goOffline(page);
  await submitPhone(page, '0971234567');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await captureScreen(page, 'sign-in', 'offline');
});

test('sign-in-code', async ({ openApp, server }) => {
  const page = await openApp();
  const code = await submitPhoneForCode(page, server, generatePhone());
  const wrongCode = code === '111111' ? '222222' : '111111';
  await enterCode(page, '482');
  await captureScreen(page, 'sign-in-code');

  for (const remainingAttemptCount of [4, 3, 2, 1]) {
    await enterCode(page, wrongCode);
    await expect(page.getByRole('alert')).toContainText(`Tries left: ${remainingAttemptCount}`);
  }
  await captureScreen(page, 'sign-in-code', 'invalid');

  await enterCode(page, wrongCode);
  await expect(page.getByRole('alert')).toContainText('Try again in 15 minutes');
  await captureScreen(page, 'sign-in-code', 'locked');
});

test('role-picker and name-entry', async ({ openApp, server }) => {
  const page = await openApp();
  await enterCode(page, await submitPhoneForCode(page, server, generatePhone()));
  const continueButton = page.getByRole('button', { name: 'Continue as Customer' });
  await expect(continueButton).toBeVisible();
  await captureScreen(page, 'role-picker');

  await continueButton.click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Chanda Mwansa');
  await captureScreen(page, 'name-entry');
});

for (const [screen, title] of [
  ['terms', 'Terms'],
  ['privacy-notice', 'Privacy notice'],
] as const) {
  test(screen, async ({ openApp }) => {
    const page = await openApp();
    await page.getByRole('link', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, screen);
  });
}

test('profile and crash-fallback', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const page = await openApp(account);
  await openTab(page, 'Profile');
  await expect(page.getByText('Using Tumako as Customer')).toBeVisible();
  await captureScreen(page, 'profile');

  // A role that has no tabs makes the navigator throw while rendering.
  await page.route('**/me', async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...account.user, lastRole: 'unsupported' } });
  });
  page.removeAllListeners('console');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Restart Tumako' })).toBeVisible();
  await captureScreen(page, 'crash-fallback');
});
