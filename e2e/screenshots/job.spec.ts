import type { Page } from '@playwright/test';

import {
  arrangeRequest,
  buildPosition,
  buildWrongCode,
  captureScreen,
  createAccount,
  createEarner,
  expect,
  fillField,
  goOffline,
  goOnline,
  pressButton,
  takePhoto,
  test,
} from '../support';
import {
  enterDeliveryCode,
  fillSubstitute,
  markNextItemFound,
  readDisplayedCode,
} from '../support/jobSteps';

const DEVICE = { position: buildPosition(900) };

async function captureWithText(
  page: Page,
  text: string,
  screen: string,
  state?: string,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, screen, state);
}

test.describe.configure({ timeout: 360_000 });

test('a job from acceptance to its receipt', async ({ openApp, server }) => {
  const customer = await createAccount(server, { name: 'Chanda Mwansa' });
  const shopper = await createEarner(server);
  const { id: orderId } = await arrangeRequest(
    'accepted',
    { customer, shopper },
    { preferredStore: 'Kabwata Market' },
  );
  const page = await openApp(shopper, { device: DEVICE });
  await pressButton(page, 'Continue job');
  await captureWithText(page, 'Start shopping', 'active-job', 'accepted');

  await pressButton(page, 'Start shopping');
  await markNextItemFound(page, '40');
  await markNextItemFound(page, '25');
  await fillSubstitute(page, '500 g chisense', '170');
  await captureScreen(page, 'substitute-editor');

  await pressButton(page, 'Send suggestion');
  await captureWithText(page, 'Waiting for the customer', 'active-job', 'substitute');
  const item = (await customer.api.call('getOrder', { orderId })).items[2]!;
  const body = { isApproved: true, proposedAt: String(item.substituteProposedAt) };
  await customer.api.call('answerSubstitute', { orderId, itemId: item.id, body });
  await pressButton(page, 'Missing');
  await expect(page.getByText('waiting to send')).toBeHidden();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await captureWithText(page, '4 of 5 done', 'active-job');

  await pressButton(page, /^500 g chisense/);
  await captureWithText(page, 'Remove substitute', 'active-job', 'substituted-item');
  await page.keyboard.press('Escape');

  await pressButton(page, /^1 kg onions/);
  await captureWithText(page, 'Unmark', 'active-job', 'item');
  await pressButton(page, 'Save as found');
  await expect(page.getByText('waiting to send')).toBeHidden();

  await goOffline(page);
  await markNextItemFound(page, '110');
  await captureWithText(page, 'waiting to send', 'active-job', 'offline');
  await goOnline(page);

  await pressButton(page, 'Add a receipt');
  await page.getByRole('radio', { name: 'No receipt' }).click();
  await captureWithText(page, 'Photo of the goods', 'receipt-upload', 'declared');
  await page.getByRole('radio', { name: 'Till receipt' }).click();
  await takePhoto(page, 'Photo of the receipt');
  await captureScreen(page, 'receipt-upload');

  await fillField(page, 'Receipt total', '432.50');
  await pressButton(page, 'Upload receipt');
  await captureWithText(page, 'over the budget cap', 'receipt-upload', 'cap-exceeded');

  await pressButton(page, 'Ask to raise the cap to K432.50');
  await page.getByRole('radio', { name: '+K50' }).click();
  await fillField(page, 'Why is it needed? (optional)', 'Eggs have gone up this week');
  await captureScreen(page, 'cap-raise');

  await pressButton(page, 'Send request');
  await fillField(page, 'Receipt total', '345');
  await pressButton(page, 'Upload receipt');
  await captureWithText(page, 'Offer to couriers', 'active-job', 'packed');
});

test('a delivery by the shopper', async ({ openApp, server }) => {
  const customer = await createAccount(server, { name: 'Chanda Mwansa' });
  const shopper = await createEarner(server);
  const { id: orderId, deliveryCode } = await arrangeRequest('delivering', { customer, shopper });
  await customer.api.call('setCallPermission', { orderId, body: { isCallAllowed: true } });
  const page = await openApp(shopper, { device: DEVICE });
  await pressButton(page, 'Continue job');
  await captureWithText(page, 'to go', 'active-job', 'delivering');

  await pressButton(page, 'Enter delivery code');
  await captureWithText(page, 'Ask Chanda for the code', 'delivery-code');
  await enterDeliveryCode(page, buildWrongCode(deliveryCode));
  await captureWithText(page, 'Tries left: 4', 'delivery-code', 'invalid');
  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await enterDeliveryCode(page, buildWrongCode(deliveryCode));
  }
  await captureWithText(page, 'Code entry is locked', 'delivery-code', 'locked');

  const reissuedOrder = await customer.api.call('reissueDeliveryCode', { orderId });
  await enterDeliveryCode(page, String(reissuedOrder.deliveryCode));
  await captureWithText(page, 'You earned', 'job-complete');
});

test('a handover to a courier', async ({ openApp, server }) => {
  const customer = await createAccount(server, { name: 'Chanda Mwansa' });
  const shopper = await createEarner(server);
  const courier = await createEarner(server, { role: 'courier' });
  const { id: orderId } = await arrangeRequest('receipt_uploaded', { customer, shopper });
  await shopper.api.call('offerToCouriers', { orderId });
  await courier.api.call('acceptDelivery', { orderId });
  const courierPage = await openApp(courier, { device: DEVICE });
  await pressButton(courierPage, 'Continue job');
  await captureWithText(courierPage, 'to go', 'courier-job');
  const courierCode = await readDisplayedCode(courierPage, 'Your courier code');

  const page = await openApp(shopper, { device: DEVICE });
  await pressButton(page, 'Continue job');
  await captureWithText(page, 'is coming to collect', 'active-job', 'courier-assigned');
  await pressButton(page, 'Hand over');
  await fillField(page, 'Courier code', courierCode === '482913' ? '482931' : '482913');
  await takePhoto(page, 'Photo of the handover');
  await captureScreen(page, 'handover');
  await pressButton(page, 'Confirm handover');
  await captureWithText(page, 'That code isn’t right', 'handover', 'invalid');

  await fillField(page, 'Courier code', courierCode);
  await pressButton(page, 'Confirm handover');
  await captureWithText(page, 'Your part is done', 'active-job', 'handed-over');
  await captureWithText(courierPage, 'Enter delivery code', 'courier-job', 'delivering');
});

test('a job that the customer cancels', async ({ openApp, server }) => {
  const customer = await createAccount(server, { name: 'Chanda Mwansa' });
  const shopper = await createEarner(server);
  const { id: orderId } = await arrangeRequest('accepted', { customer, shopper });
  const page = await openApp(shopper);
  await pressButton(page, 'Continue job');

  await customer.api.call('cancelOrder', { orderId, body: { reason: 'I no longer need it' } });

  await captureWithText(page, 'This job was cancelled', 'active-job', 'cancelled');
});
