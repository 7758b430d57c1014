import {
  arrangeRequest,
  captureScreen,
  createAccount,
  createEarner,
  expect,
  openConsoleSection,
  openTab,
  pressButton,
  SEED_PHONES,
  signIn,
  test,
} from '../support';
import {
  fillProblemReport,
  openProfileRow,
  requestDeletion,
  sendProblemReport,
} from '../support/accountSteps';

test('verified profile, profile-editor and help', async ({ server, openApp }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.shopper));
  await openTab(page, 'Profile');
  await expect(page.getByText('Apply to deliver')).toBeVisible();
  await captureScreen(page, 'profile', 'verified');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeVisible();
  await captureScreen(page, 'profile-editor');
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Help');
  await page.getByRole('button', { name: 'How am I paid back for shopping?' }).click();
  await expect(page.getByText('Call support', { exact: true })).toBeVisible();
  await captureScreen(page, 'help');
});

test('problem-report and admin-dispute', async ({ server, openApp, consolePage }) => {
  const customer = await createAccount(server);
  const shopper = await createEarner(server);
  const { id: orderId, reference } = await arrangeRequest('delivered', { customer, shopper });
  await customer.api.call('sendMessage', { orderId, body: { text: 'The tomatoes are crushed.' } });
  await shopper.api.call('sendMessage', { orderId, body: { text: 'Sorry, the bag fell over.' } });
  const page = await openApp(customer);
  await fillProblemReport(page);
  await captureScreen(page, 'problem-report');
  await sendProblemReport(page);
  await captureScreen(page, 'problem-report', 'submitted');

  await openConsoleSection(consolePage, 'Disputes', reference);
  await consolePage.getByRole('link', { name: 'Damaged items' }).click();
  await consolePage.getByRole('link', { name: 'Read the chat' }).click();
  await captureScreen(consolePage, 'admin-dispute', 'chat');
  await consolePage.getByRole('link', { name: 'Back to the dispute' }).click();
  await consolePage.getByLabel('Amount in kwacha').fill('20');
  await consolePage.getByRole('checkbox').check();
  await captureScreen(consolePage, 'admin-dispute');
});

test('data-deletion and deletion-page', async ({ server, openApp }) => {
  const page = await openApp(await createAccount(server));
  await openProfileRow(page, 'Request data deletion');
  await expect(page.getByText('We erase', { exact: true })).toBeVisible();
  await captureScreen(page, 'data-deletion');

  const parties = { customer: await createAccount(server), shopper: await createEarner(server) };
  await arrangeRequest('delivered', parties);
  await arrangeRequest('shopping', parties);
  const blockedPage = await openApp(parties.customer);
  await requestDeletion(blockedPage);
  await expect(blockedPage.getByText('Request received.')).toBeHidden();
  await captureScreen(blockedPage, 'data-deletion', 'blocked');

  await page.goto(`${server.url}/delete-account`);
  await captureScreen(page, 'deletion-page');
});

test('closing payout, admin-deletions and admin-user', async ({ server, openApp, consolePage }) => {
  const customer = await createAccount(server);
  const { phone } = customer.user;
  const order = await arrangeRequest('posted', { customer });
  await customer.api.call('cancelOrder', { orderId: order.id, body: {} });
  await customer.api.call('requestWithdrawal', {
    body: { provider: 'airtel', phone, amountNgwee: 43_000 },
  });
  const page = await openApp(customer);
  await requestDeletion(page);
  await expect(page.getByText('Request received.')).toBeHidden();
  await page.getByRole('button', { name: 'Collect K15 and finish' }).click();
  await expect(page.getByRole('button', { name: 'Send K15 and delete' })).toBeVisible();
  await captureScreen(page, 'data-deletion', 'closing-payout');
  await page.close();

  await openConsoleSection(consolePage, 'Deletions', phone);
  await captureScreen(consolePage, 'admin-deletions');
  await consolePage.getByRole('table').getByRole('link').click();
  await consolePage.getByText('Suspend this user').click();
  await consolePage.getByLabel('Reason').fill('Three shoppers reported threats in the chat.');
  await captureScreen(consolePage, 'admin-user');
  await pressButton(consolePage, 'Suspend');
  await expect(consolePage.getByRole('button', { name: 'Lift the suspension' })).toBeVisible();
  await captureScreen(consolePage, 'admin-user', 'suspended');
});
