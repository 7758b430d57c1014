import type { Page } from '@playwright/test';

import {
  arrangeRequest,
  buildPosition,
  createCustomerWithAddress,
  createEarner,
  dropNextResponse,
  expect,
  fillField,
  generatePhone,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  restartApp,
  SAMPLE_REQUEST,
  test,
  updateDevice,
} from '../support';
import {
  enterDeliveryCode,
  markNextItemFound,
  readDisplayedCode,
  uploadReceipt,
} from '../support/jobSteps';
import { enterCode, submitPhoneForCode } from '../support/signInSteps';

function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(getVisibleText(page, text)).toBeVisible();
}

test('a new customer sends a shopper, and both wallets settle to the ngwee', async ({
  openApp,
  server,
}) => {
  test.slow();
  const customer = await openApp();
  const shopper = await openApp(await createEarner(server, { isOnline: false }), {
    device: { position: buildPosition(3000), locationPermission: 'prompt' },
  });

  await test.step('the customer joins', async () => {
    await enterCode(customer, await submitPhoneForCode(customer, server, generatePhone()));
    await customer.getByRole('radio', { name: /^Customer/ }).click();
    await pressButton(customer, 'Continue as Customer');
    await fillField(customer, 'Full name', 'Chanda Mwansa');
    await pressButton(customer, 'Get started');
  });

  await test.step('the customer posts and pays for a request', async () => {
    await pressButton(customer, 'Write a list');
    await customer.getByRole('radio', { name: 'Market', exact: true }).click();
    await fillField(
      customer,
      'What do you need?',
      '- 2 heaps of tomatoes\n- 500 g kapenta\n\n- 1 tray of eggs',
    );
    await fillField(customer, 'Budget cap', '412.50');
    await expectText(customer, 'K412.50 cap + K45 fee');
    await pressButton(customer, 'Continue');
    await pressButton(customer, /^Add an address/);
    await fillField(customer, 'Address and landmark', SAMPLE_REQUEST.address);
    await pressButton(customer, 'Save address');
    await pressButton(customer, 'Continue');
    await pressButton(customer, 'Go to payment');
    await pressButton(customer, /^Pay K457\.50/);
    await expectHeading(customer, 'Finding you a shopper');
  });

  await test.step('the shopper goes online and accepts', async () => {
    await shopper.getByRole('switch', { name: 'Online' }).click();
    await pressButton(shopper, 'Agree and continue');
    const offer = shopper.getByTestId(/^offer-/).filter({ hasText: 'K412.50' });
    await expect(offer).toContainText('K36');
    await offer.getByRole('button', { name: /^Accept/ }).click();
    await expectHeading(customer, 'Mutale took your request');
    await expectText(customer, /^3\.0 km away/);
  });

  await test.step('the customer follows the checklist and the receipt', async () => {
    await pressButton(shopper, 'Start shopping');
    await expectHeading(customer, 'Mutale is shopping');
    await markNextItemFound(shopper, '40.35');
    await expectText(customer, '1 of 3 done');
    await markNextItemFound(shopper, '170');
    await pressButton(shopper, 'Missing');
    await expectText(customer, 'Not available');
    await uploadReceipt(shopper, '210.35');
    await expectText(customer, 'Receipt: K210.35');
  });

  await test.step('the customer follows the delivery', async () => {
    await pressButton(shopper, 'Deliver');
    await expectHeading(customer, 'Mutale is on the way');
    await updateDevice(shopper, { position: buildPosition(400) });
    await expectText(customer, /^0\.4 km away/);
  });

  await test.step('the customer reads out the code without a connection', async () => {
    await goOffline(customer);
    await pressButton(shopper, 'Enter delivery code');
    await enterDeliveryCode(shopper, await readDisplayedCode(customer, 'Delivery code'));
    await expectHeading(shopper, 'Job complete');
    await goOnline(customer);
    await expectHeading(customer, 'Delivered');
    await expectText(customer, 'K202.15 is back in your wallet.');
  });

  await test.step('both wallets show the settlement', async () => {
    await pressButton(shopper, 'Open wallet');
    await expect(shopper.getByTestId('available-balance')).toHaveText('K210.35');
    await expectText(shopper, /^K36 pending/);
    await pressButton(customer, 'Back');
    await openTab(customer, 'Wallet');
    await expect(customer.getByTestId('available-balance')).toHaveText('K202.15');
    await expectText(customer, /^K0 pending/);
  });
});

test('a repeated request survives a restart and a lost response as one order', async ({
  openApp,
  server,
}) => {
  const customer = await createCustomerWithAddress(server);
  await arrangeRequest('cancelled', { customer });
  const page = await openApp(customer);
  await openTab(page, 'Orders');
  await pressButton(page, 'Order again');
  await expectText(page, 'K400 cap + K45 fee');

  await restartApp(page);
  await pressButton(page, 'Write a list');
  await pressButton(page, 'Continue');
  await expectHeading(page, 'Where should we bring it?');
  await pressButton(page, 'Continue');
  await dropNextResponse(page, '/requests');
  await pressButton(page, 'Go to payment');
  await expect(page.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await pressButton(page, 'Go to payment');
  await pressButton(page, /^Pay K445/);

  await expectHeading(page, 'Finding you a shopper');
  const { items } = await customer.api.call('listOrders', { isOpen: true });
  expect(items).toMatchObject([{ status: 'posted', itemCount: 5 }]);
});
