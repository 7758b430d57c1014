import {
  arrangeRequest,
  buildWrongCode,
  createAccount,
  createEarner,
  expect,
  openConsoleSection,
  pressButton,
  test,
} from '../support';
import { enterDeliveryCode } from '../support/jobSteps';

test('five wrong delivery codes keep the status and alert the admin', async ({
  openApp,
  server,
  consolePage,
}) => {
  const customer = await createAccount(server);
  const shopper = await createEarner(server);
  const {
    id: orderId,
    deliveryCode,
    reference,
  } = await arrangeRequest('delivering', { customer, shopper });
  const page = await openApp(shopper);
  await pressButton(page, 'Continue job');
  await pressButton(page, 'Enter delivery code');

  for (const remainingCount of [4, 3, 2, 1]) {
    await enterDeliveryCode(page, buildWrongCode(deliveryCode));
    await expect(page.getByRole('alert')).toContainText(`Tries left: ${remainingCount}.`);
  }
  await enterDeliveryCode(page, buildWrongCode(deliveryCode));

  await expect(page.getByRole('heading', { name: 'Code entry is locked' })).toBeVisible();
  expect((await customer.api.call('getOrder', { orderId })).status).toBe('delivering');
  await openConsoleSection(consolePage, 'Alerts', reference);
  await expect(consolePage.getByRole('link', { name: 'Delivery code locked' })).toBeVisible();

  const reissuedOrder = await customer.api.call('reissueDeliveryCode', { orderId });
  await enterDeliveryCode(page, String(reissuedOrder.deliveryCode));

  await expect(page.getByRole('heading', { name: 'Job complete' })).toBeVisible();
});
