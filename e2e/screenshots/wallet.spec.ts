import {
  arrangeRequest,
  captureListStates,
  captureScreen,
  createAccount,
  createEarner,
  expect,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  SEED_PHONES,
  signIn,
  test,
} from '../support';
import { confirmWithdrawal, openDraftPayment, submitWithdrawal } from '../support/walletSteps';

test('payment and digital receipt', async ({ server, openApp }) => {
  const customer = await createAccount(server);
  await arrangeRequest('delivered', { customer, shopper: await createEarner(server) });
  await arrangeRequest('draft', { customer });
  const page = await openApp(customer);

  await openTab(page, 'Wallet');
  await page.getByRole('button', { name: /Unspent budget/ }).click();
  await page.getByRole('button', { name: 'View receipt' }).click();
  await expect(page.getByRole('button', { name: 'Share receipt' })).toBeVisible();
  await captureScreen(page, 'digital-receipt');
  await page.getByText('Total paid').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'digital-receipt', 'payments');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await openDraftPayment(page);
  await captureScreen(page, 'payment');
  await goOffline(page);
  await expect(page.getByText('You need a connection to pay.')).toBeVisible();
  await captureScreen(page, 'payment', 'offline');
  await goOnline(page);

  await server.setProviderMode('refuse');
  await pressButton(page, 'Pay K390');
  await expect(page.getByText('The payment didn’t go through')).toBeVisible();
  await captureScreen(page, 'payment', 'failed');

  await server.setProviderMode('slow');
  await page.getByRole('button', { name: /^Try again/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Approve the prompt on your phone' }),
  ).toBeVisible();
  await captureScreen(page, 'payment', 'pending');
});

test('wallet and transaction detail', async ({ server, openApp }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.shopper));
  await openTab(page, 'Wallet');
  const pendingCredit = page.getByRole('button', { name: /Shopping job.*Pending/ }).first();
  await expect(pendingCredit).toBeVisible();
  await captureScreen(page, 'wallet');

  await pendingCredit.click();
  await expect(page.getByText('Becomes available')).toBeVisible();
  await captureScreen(page, 'transaction-detail');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'Withdrawals' }).click();
  const failedWithdrawal = page.getByRole('button', { name: /Returned to your balance/ });
  await expect(failedWithdrawal).toBeVisible();
  await captureScreen(page, 'wallet', 'withdrawals');
  await failedWithdrawal.click();
  await expect(page.getByText('Withdrawal requested')).toBeVisible();
  await captureScreen(page, 'transaction-detail', 'failed');
  await page.getByRole('button', { name: 'Back' }).click();

  await captureListStates(page, 'wallet', {
    apiPath: '/wallet/transactions',
    openList: () => openTab(page, 'Wallet'),
    buildEmptyBody: null,
  });
});

test('empty wallet', async ({ server, openApp }) => {
  const page = await openApp(await createAccount(server));
  await openTab(page, 'Wallet');
  await expect(page.getByText('No money has moved yet')).toBeVisible();
  await captureScreen(page, 'wallet', 'empty');
});

test('withdrawal', async ({ server, openApp }) => {
  const customer = await createAccount(server);
  await arrangeRequest('cancelled', { customer }, { budgetCapNgwee: 123_950 });
  const page = await openApp(customer);
  await openTab(page, 'Wallet');
  await submitWithdrawal(page, '500');
  await expect(page.getByText('Send K500?')).toBeVisible();
  await captureScreen(page, 'withdrawal', 'confirm');

  await server.setProviderMode('refuse');
  await confirmWithdrawal(page);
  await expect(page.getByRole('heading', { name: 'Withdrawal failed' })).toBeVisible();
  await captureScreen(page, 'withdrawal', 'failed');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'All, K1,284.50' })).toBeVisible();
  await captureScreen(page, 'withdrawal');

  await server.setProviderMode('slow');
  await page.getByRole('button', { name: 'Withdraw K500' }).click();
  await confirmWithdrawal(page);
  await expect(page.getByRole('heading', { name: 'Sending K500' })).toBeVisible();
  await captureScreen(page, 'withdrawal', 'pending');

  await server.setProviderMode('succeed');
  await expect(page.getByRole('heading', { name: 'K500 sent' })).toBeVisible();
  await captureScreen(page, 'withdrawal', 'paid');
});

test('withdrawal below the minimum', async ({ server, openApp }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.lowBalance));
  await openTab(page, 'Wallet');
  await submitWithdrawal(page, '15');
  await expect(page.getByText('The minimum withdrawal is K20.')).toBeVisible();
  await captureScreen(page, 'withdrawal', 'below-minimum');
});
