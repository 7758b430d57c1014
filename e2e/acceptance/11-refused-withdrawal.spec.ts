import { arrangeRequest, createAccount, expect, openTab, test } from '../support';
import { confirmWithdrawal, getAvailableBalance, submitWithdrawal } from '../support/walletSteps';

test('a refused withdrawal shows as failed and restores the balance', async ({
  server,
  openApp,
}) => {
  const customer = await createAccount(server);
  await arrangeRequest('cancelled', { customer });
  const page = await openApp(customer);
  await openTab(page, 'Wallet');
  await server.setProviderMode('slow');
  await submitWithdrawal(page, '200');
  await confirmWithdrawal(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getAvailableBalance(page)).toHaveText('K245');

  await server.setProviderMode('refuse');

  await expect(page.getByRole('button', { name: /To Airtel Money/ })).toContainText('Failed');
  await expect(getAvailableBalance(page)).toHaveText('K445');
});
