import {
  arrangeRequest,
  createAccount,
  createEarner,
  expect,
  openConsoleSection,
  openTab,
  pressButton,
  test,
} from '../support';
import { arrangeOverdueWithdrawal, lockDeliveryCode } from '../support/incidents';
import { enterDeliveryCode } from '../support/jobSteps';

test.use({ isolatedServer: 'console' });

test('a locked delivery code is reissued and the order delivered', async ({
  server,
  openApp,
  consolePage,
}) => {
  const customer = await createAccount(server);
  const shopper = await createEarner(server);
  const order = await arrangeRequest('delivering', { customer, shopper });
  await lockDeliveryCode(shopper, order);

  await openConsoleSection(consolePage, 'Alerts', order.reference);
  await consolePage.getByRole('link', { name: 'Delivery code locked' }).click();
  await consolePage.getByRole('button', { name: 'Issue a new delivery code' }).click();
  await expect(consolePage.getByText('A new delivery code is in')).toBeVisible();

  const { deliveryCode } = await customer.api.call('getOrder', { orderId: order.id });
  const page = await openApp(shopper);
  await pressButton(page, 'Continue job');
  await pressButton(page, 'Enter delivery code');
  await enterDeliveryCode(page, String(deliveryCode));
  await expect(page.getByRole('heading', { name: 'Job complete' })).toBeVisible();
  await consolePage.reload();
  await expect(consolePage.getByRole('row', { name: 'Shopping earning' })).toContainText('+K36');
});

test('an overdue withdrawal is settled by hand', async ({ server, openApp, consolePage }) => {
  const shopper = await createEarner(server);
  await arrangeRequest('delivered', { customer: await createAccount(server), shopper });
  await arrangeOverdueWithdrawal(server, shopper);
  const page = await openApp(shopper);
  await openTab(page, 'Wallet');
  await expect(page.getByText('K245', { exact: true })).toBeVisible();

  await openConsoleSection(consolePage, 'Alerts');
  await consolePage.getByRole('link', { name: 'Withdrawal overdue' }).click();
  await consolePage.getByText('Settle by hand').click();
  await consolePage.getByLabel('The money was not paid').check();
  await consolePage.getByLabel('Provider reference').fill('TICKET-4471');
  await consolePage.getByLabel('Note').fill('Airtel confirmed that nothing was sent.');
  await consolePage.getByRole('button', { name: 'Settle transfer' }).click();

  await expect(consolePage.getByText('Transfer settled.')).toBeVisible();
  await expect(page.getByText('K245', { exact: true })).toBeHidden();
  expect((await shopper.api.call('getWallet')).availableNgwee).toBe(34_500);
  await openConsoleSection(consolePage, 'Audit log', 'settled');
  await expect(consolePage.getByRole('row', { name: 'Settled transfer' })).toContainText('Misozi');
});
