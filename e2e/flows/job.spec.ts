import type { Page } from '@playwright/test';

import {
  arrangeRequest,
  createAccount,
  createEarner,
  dropNextResponse,
  expect,
  fillField,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  restartApp,
  takePhoto,
  test,
} from '../support';
import { openApplicationInConsole, submitApplication } from '../support/applicationSteps';
import {
  enterDeliveryCode,
  fillSubstitute,
  markNextItemFound,
  readDisplayedCode,
  uploadReceipt,
} from '../support/jobSteps';

const ITEMS = ['25 kg breakfast mealie meal', '500 g kapenta', '3 bundles of chibwabwa'];

async function switchOnline(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Online' }).click();
  await pressButton(page, 'Agree and continue');
  await expect(page.getByRole('heading', { name: 'You’re online' })).toBeVisible();
}

function acceptOffer(page: Page, orderId: string): Promise<void> {
  return page
    .getByTestId(`offer-${orderId}`)
    .getByRole('button', { name: /^Accept/ })
    .click();
}

test('an applicant becomes a shopper, works a job and hands it to a courier', async ({
  server,
  openApp,
  consolePage,
}) => {
  test.slow();
  const customer = await createAccount(server, { name: 'Chanda Mwansa' });
  const shopper = await createAccount(server, { role: 'shopper', name: 'Mutale Banda' });
  const courier = await createEarner(server, { role: 'courier', isOnline: false });
  const shopperPage = await openApp(shopper);

  await test.step('apply, get approved and go online', async () => {
    await submitApplication(shopperPage, 'shopper');
    await openApplicationInConsole(consolePage, shopper);
    await expect(consolePage.getByText('123456/78/1')).toBeVisible();
    await expect(consolePage.getByText('10 out of 10')).toBeVisible();
    await expect(consolePage.getByAltText('Selfie')).not.toHaveJSProperty('naturalWidth', 0);
    await pressButton(consolePage, 'Approve');
    await pressButton(shopperPage, 'See requests');
    await switchOnline(shopperPage);
  });

  const { id: orderId } = await arrangeRequest('posted', { customer }, { items: ITEMS });
  const customerPage = await openApp(customer);
  await openTab(customerPage, 'Orders');
  await pressButton(customerPage, /Finding a shopper/);

  await test.step('accept, and get a substitute approved', async () => {
    await acceptOffer(shopperPage, orderId);
    await pressButton(shopperPage, 'Start shopping');
    await markNextItemFound(shopperPage, '265.50');
    await fillSubstitute(shopperPage, '500 g chisense', '170');
    await pressButton(shopperPage, 'Send suggestion');
    await pressButton(customerPage, 'Approve');
    await pressButton(shopperPage, 'Missing');
    await expect(shopperPage.getByText('K35.50 over the cap')).toBeVisible();
  });

  await test.step('raise the cap', async () => {
    await pressButton(shopperPage, 'Ask to raise the cap');
    await fillField(shopperPage, 'New budget cap', '450');
    await pressButton(shopperPage, 'Send request');
    await pressButton(customerPage, 'Pay K50');
    await expect(customerPage.getByRole('button', { name: 'Keep my cap' })).toBeHidden();
    await pressButton(customerPage, /^Pay K50/);
    await expect(shopperPage.getByText('K14.50 left')).toBeVisible();
    await uploadReceipt(shopperPage, '435.50');
  });

  const courierPage = await openApp(courier);
  await test.step('hand over to a courier', async () => {
    await switchOnline(courierPage);
    await pressButton(shopperPage, 'Offer to couriers');
    await acceptOffer(courierPage, orderId);
    await expect(shopperPage.getByText('Joseph is coming to collect')).toBeVisible();
    await expect(courierPage.getByText('Collect from Mutale B.')).toBeVisible();
    const courierCode = await readDisplayedCode(courierPage, 'Your courier code');
    await pressButton(shopperPage, 'Hand over');
    await fillField(shopperPage, 'Courier code', courierCode);
    await takePhoto(shopperPage, 'Photo of the handover');
    await pressButton(shopperPage, 'Back');
    await pressButton(shopperPage, 'Keep editing');
    await pressButton(shopperPage, 'Confirm handover');
    await expect(shopperPage.getByRole('heading', { name: 'Handed over' })).toBeVisible();
  });

  await test.step('deliver with the customer’s code', async () => {
    await pressButton(courierPage, 'Enter delivery code');
    await enterDeliveryCode(courierPage, await readDisplayedCode(customerPage, 'Delivery code'));
    await expect(courierPage.getByRole('heading', { name: 'Job complete' })).toBeVisible();
  });

  const wallets = await Promise.all(
    [shopper, courier, customer].map(account => account.api.call('getWallet')),
  );
  expect(wallets).toMatchObject([
    { availableNgwee: 43_550, pendingNgwee: 3600 },
    { availableNgwee: 0, pendingNgwee: 900 },
    { availableNgwee: 1450, pendingNgwee: 0 },
  ]);
  expect(await server.checkLedger()).toContain('The ledger balances.');
});

test('a job worked offline survives a restart and a lost response', async ({ server, openApp }) => {
  const customer = await createAccount(server);
  const shopper = await createEarner(server);
  const { id: orderId, deliveryCode } = await arrangeRequest(
    'shopping',
    { customer, shopper },
    { items: ITEMS },
  );
  const page = await openApp(shopper);
  await pressButton(page, 'Continue job');
  await expect(page.getByText('0 of 3 done')).toBeVisible();
  await dropNextResponse(page, `/orders/${orderId}/receipts`);

  await goOffline(page);
  await markNextItemFound(page, '265.50');
  await pressButton(page, 'Missing');
  await markNextItemFound(page, '15');
  await uploadReceipt(page, '265.50');
  await pressButton(page, 'Add another');
  await page.getByRole('radio', { name: 'No receipt' }).click();
  await takePhoto(page, 'Photo of the goods');
  await pressButton(page, 'Upload receipt');
  await expect(page.getByRole('button', { name: 'Add another' })).toBeVisible();
  await restartApp(page);
  await pressButton(page, 'Continue job');

  await expect(page.getByText('K119.50 left')).toBeVisible();
  await expect(page.getByText('5 saved changes need a connection first')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Deliver', exact: true })).toBeDisabled();

  await goOnline(page);
  await pressButton(page, 'Deliver');
  await pressButton(page, 'Enter delivery code');
  await enterDeliveryCode(page, String(deliveryCode));

  await expect(page.getByRole('heading', { name: 'Job complete' })).toBeVisible();
  expect(await shopper.api.call('getWallet')).toMatchObject({
    availableNgwee: 26_550,
    pendingNgwee: 1500 + 3600,
  });
});
