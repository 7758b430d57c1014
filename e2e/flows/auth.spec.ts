import {
  createAccount,
  expect,
  generatePhone,
  goOffline,
  goOnline,
  openTab,
  test,
} from '../support';
import { enterCode, submitPhoneForCode } from '../support/signInSteps';

test('a new user joins, signs out, and returns to the same role', async ({ openApp, server }) => {
  const phone = generatePhone();
  const page = await openApp();
  await enterCode(page, await submitPhoneForCode(page, server, phone));
  await page.getByRole('radio', { name: /^Promoter/ }).click();
  await page.getByRole('button', { name: 'Continue as Promoter' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Natasha Phiri');
  await page.getByRole('button', { name: 'Get started' }).click();

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await server.advanceClock(0);
  await enterCode(page, await submitPhoneForCode(page, server, phone));

  await openTab(page, 'Profile');
  await expect(page.getByText('Using Tumako as Promoter')).toBeVisible();
});

test('a role added offline reaches the server after reconnecting', async ({ openApp, server }) => {
  const account = await createAccount(server);
  const page = await openApp(account);
  await openTab(page, 'Profile');
  await goOffline(page);

  await page.getByRole('button', { name: /^Add a role/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Promoter/ })
    .click();
  await openTab(page, 'Profile');
  await expect(page.getByText('Using Tumako as Promoter')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await account.api.call('getMe', undefined)).roles)
    .toEqual(['customer', 'promoter']);
});
