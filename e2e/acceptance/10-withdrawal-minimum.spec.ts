import { expect, openTab, SEED_PHONES, signIn, test } from '../support';
import { getAvailableBalance, submitWithdrawal } from '../support/walletSteps';

test('a wallet holding K15 is blocked by the K20 minimum', async ({ server, openApp }) => {
  const account = await signIn(server, SEED_PHONES.lowBalance);
  const page = await openApp(account);
  await openTab(page, 'Wallet');
  await expect(getAvailableBalance(page)).toHaveText('K15');

  await submitWithdrawal(page, '15');

  await expect(page.getByText('The minimum withdrawal is K20.')).toBeVisible();
  expect((await account.api.call('getWallet')).availableNgwee).toBe(1500);
});
