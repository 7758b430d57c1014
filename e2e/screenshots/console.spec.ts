import {
  arrangeRequest,
  captureScreen,
  createAccount,
  createEarner,
  expect,
  openConsoleSection,
  test,
} from '../support';
import { arrangeOverdueWithdrawal, lockDeliveryCode } from '../support/incidents';

test.use({ isolatedServer: 'console-screenshots' });

test('admin console', async ({ server, consolePage }) => {
  const parties = { customer: await createAccount(server), shopper: await createEarner(server) };
  await arrangeRequest('delivered', parties);
  await lockDeliveryCode(parties.shopper, await arrangeRequest('delivering', parties));
  await arrangeOverdueWithdrawal(server, parties.shopper);

  await consolePage.reload();
  await captureScreen(consolePage, 'admin-overview');

  await consolePage.getByRole('link', { name: 'Delivery code locked' }).click();
  await consolePage.getByText('Close this order').click();
  await captureScreen(consolePage, 'admin-order');

  await openConsoleSection(consolePage, 'Applications');
  await captureScreen(consolePage, 'admin-application', 'queue');
  await consolePage.getByRole('link', { name: 'Brian Lungu' }).click();
  await expect(consolePage.getByRole('heading', { name: 'Decision' })).toBeVisible();
  await captureScreen(consolePage, 'admin-application');
});
