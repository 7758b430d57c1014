import {
  arrangeRequest,
  createAccount,
  createEarner,
  expect,
  openConsoleSection,
  test,
} from '../support';
import {
  fillProblemReport,
  openProfileRow,
  requestDeletion,
  sendProblemReport,
} from '../support/accountSteps';

test('a dispute is refunded from pending credits', async ({ server, openApp, consolePage }) => {
  const customer = await createAccount(server);
  const shopper = await createEarner(server);
  const order = await arrangeRequest('delivered', { customer, shopper });
  const page = await openApp(customer);
  await fillProblemReport(page);
  await sendProblemReport(page);
  await page.getByRole('button', { name: 'Back to the order' }).click();

  await openConsoleSection(consolePage, 'Disputes', order.reference);
  await consolePage.getByRole('link', { name: 'Damaged items' }).click();
  await expect(consolePage.getByText('One heap of tomatoes arrived crushed.')).toBeVisible();
  await consolePage.getByLabel('Amount in kwacha').fill('20');
  await consolePage.getByRole('checkbox', { name: /Mutale Banda.*K36/ }).check();
  await consolePage.getByLabel('Explanation').fill('The photo shows the damage.');
  await consolePage.getByRole('button', { name: 'Refund the customer' }).click();

  await page.getByRole('button', { name: /Refund approved.*K20/ }).click();
  await expect(page.getByText('The photo shows the damage.')).toBeVisible();
  // K55 of unspent cap, and the K20 that the shopper's K36 paid.
  expect(await customer.api.call('getWallet')).toMatchObject({ availableNgwee: 7500 });
  expect(await shopper.api.call('getWallet')).toMatchObject({
    pendingNgwee: 1600,
    nextCredit: { deductedNgwee: 2000 },
  });
});

test('a deletion waits for an order, then for K15, and completes', async ({ server, openApp }) => {
  const customer = await createAccount(server);
  const { phone } = customer.user;
  const order = await arrangeRequest('posted', { customer });
  const page = await openApp(customer);

  await requestDeletion(page);
  const orderBlocker = page.getByRole('button', { name: `Order ${order.reference} is active` });
  await expect(orderBlocker).toBeVisible();

  await customer.api.call('cancelOrder', { orderId: order.id, body: {} });
  await expect(page.getByRole('button', { name: 'K445 in your wallet' })).toBeVisible();
  await expect(orderBlocker).toBeHidden();

  await customer.api.call('requestWithdrawal', {
    body: { provider: 'airtel', phone, amountNgwee: 43_000 },
  });
  await page.getByRole('button', { name: 'Collect K15 and finish' }).click();
  await page.getByRole('button', { name: 'Send K15 and delete' }).click();

  await expect(async () => {
    await server.advanceClock(0);
    await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect
    .poll(() => server.listSmsTexts(phone))
    .toContainEqual(expect.stringContaining('have been deleted'));
});

test('a new name and photo are saved to the account', async ({ server, openApp }) => {
  const customer = await createAccount(server);
  const page = await openApp(customer);

  await openProfileRow(page, 'Edit profile');
  await page.getByRole('textbox').fill('Mwila Tembo');
  for (const name of ['Add a photo', 'Take photo', 'Use photo', 'Save changes']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('Mwila Tembo')).toBeVisible();
  await expect
    .poll(() => customer.api.call('getMe'))
    .toMatchObject({ name: 'Mwila Tembo', photoUrl: expect.stringContaining('/media/') });
});
