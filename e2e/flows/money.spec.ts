import {
  arrangeRequest,
  createAccount,
  dropNextResponse,
  expect,
  getDeviceActivity,
  openTab,
  pressButton,
  restartApp,
  test,
} from '../support';
import {
  confirmWithdrawal,
  getAvailableBalance,
  openDraftPayment,
  submitWithdrawal,
} from '../support/walletSteps';

test('a split payment survives a refusal and a restart, and ends with a receipt', async ({
  server,
  openApp,
}) => {
  const customer = await createAccount(server);
  await arrangeRequest('cancelled', { customer }, { budgetCapNgwee: 5500 });
  await arrangeRequest('draft', { customer });
  const page = await openApp(customer);
  await openDraftPayment(page);

  await server.setProviderMode('refuse');
  await pressButton(page, 'Pay K345');
  await expect(page.getByText(/There is not enough money on/)).toBeVisible();
  await expect(page.getByText(/You have (30|29):\d\d to try again/)).toBeVisible();

  await server.setProviderMode('slow');
  await page.getByRole('textbox', { name: 'Mobile money number' }).fill('0966 123 456');
  await expect(page.getByRole('radio', { name: 'MTN MoMo' })).toBeChecked();
  await page.getByRole('button', { name: 'Try again · K345' }).click();
  await expect(page.getByText('Approve the prompt on your phone')).toBeVisible();

  await restartApp(page);
  await expect(page.getByText('Enter your MTN MoMo PIN')).toBeVisible();
  await server.setProviderMode('succeed');
  const successHeading = page.getByRole('heading', { name: 'Payment received' });
  await successHeading.waitFor();
  await expect(successHeading).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Wallet');
  await expect(getAvailableBalance(page)).toHaveText('K0');
  await page.getByRole('button', { name: /Order payment/ }).click();
  await page.getByRole('button', { name: 'View receipt' }).click();
  await page.getByRole('button', { name: 'Share receipt' }).click();
  const [sharedText] = (await getDeviceActivity(page)).sharedTexts;
  expect(sharedText).toContain('Tumako wallet: K100');
  expect(sharedText).toContain('MTN MoMo: K345 (096 ••• 3456');
  expect(sharedText).toContain('Total paid: K445');
});

test('a withdrawal retried after a lost response is paid once', async ({ server, openApp }) => {
  const customer = await createAccount(server);
  await arrangeRequest('cancelled', { customer });
  const page = await openApp(customer);
  await openTab(page, 'Wallet');

  await dropNextResponse(page, '/wallet/withdrawals');
  await submitWithdrawal(page, 'K 200,50');
  await confirmWithdrawal(page);
  await expect(page.getByText(/We couldn’t confirm this withdrawal/)).toBeVisible();
  await page.getByRole('button', { name: 'Withdraw K200.50' }).click();
  await confirmWithdrawal(page);

  await expect(page.getByRole('heading', { name: 'K200.50 sent' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getAvailableBalance(page)).toHaveText('K244.50');
});
