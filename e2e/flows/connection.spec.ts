import type { Page } from '@playwright/test';

import {
  createAccount,
  dropNextResponse,
  expect,
  goOffline,
  goOnline,
  openTab,
  restartApp,
  test,
} from '../support';
import { enterCode, submitPhoneForCode } from '../support/signInSteps';

async function addPromoterRole(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Add a role' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Promoter' }).click();
}

test('an action queued offline survives a restart and a lost response', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server);
  const page = await openApp(account);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  const idempotencyKeys: unknown[] = [];
  page.on('request', request => {
    if (request.method() === 'PATCH') {
      idempotencyKeys.push(request.headers()['idempotency-key']);
    }
  });

  await goOffline(page);
  await addPromoterRole(page);
  await restartApp(page);
  await expect(page.getByText('No connection').first()).toBeVisible();
  await dropNextResponse(page, '/me');
  await goOnline(page);

  await expect.poll(() => idempotencyKeys).toHaveLength(2);
  expect(idempotencyKeys[1]).toBe(idempotencyKeys[0]);
  expect((await account.api.call('getMe')).lastRole).toBe('promoter');
});

test('the socket reconnects after a server restart and reports an ended session', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server);
  const page = await openApp(account);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();

  await server.stopApi();
  await Promise.all([page.waitForEvent('websocket', { timeout: 0 }), server.startApi()]);
  await account.api.call('signOut');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('an action queued in an ended session is sent after the next sign-in', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server);
  const page = await openApp(account);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await goOffline(page);
  await addPromoterRole(page);
  await account.api.call('signOut');

  await goOnline(page);
  await expect(page.getByText(/^1 change is still saved on this phone/)).toBeVisible();
  // Resets the limit of one sign-in code per 30 seconds.
  await server.advanceClock(0);
  const code = await submitPhoneForCode(page, server, String(account.user.phone));
  const [response] = await Promise.all([
    page.waitForResponse(each => each.request().method() === 'PATCH'),
    enterCode(page, code),
  ]);

  expect(await response.json()).toMatchObject({ lastRole: 'promoter' });
});
