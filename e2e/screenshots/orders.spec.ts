import type { Page } from '@playwright/test';

import type { Order } from '@/shared/api/generated';

import { createDeferred } from '../../testing/deferred';
import {
  advanceCatalogueOrder,
  advanceRequest,
  arrangeCatalogueOrder,
  arrangeRequest,
  captureListStates,
  captureScreen,
  createAccount,
  createEarner,
  createVendor,
  expect,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  SAMPLE_REQUEST,
  test,
  updateDevice,
} from '../support';
import { lockDeliveryCode } from '../support/incidents';

async function openTracking(page: Page, order: Order): Promise<void> {
  await openTab(page, 'Orders');
  await page.getByRole('button', { name: `${order.reference} ·` }).click();
}

async function captureTracking(page: Page, heading: string, state: string): Promise<void> {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, 'order-tracking', state);
}

test('new request and addresses', async ({ openApp, server }) => {
  await createEarner(server);
  const page = await openApp(await createAccount(server));
  await openTab(page, 'Orders');
  await pressButton(page, 'New shopping request');

  await page.getByRole('radio', { name: 'Pharmacy' }).click();
  await page.getByRole('textbox', { name: 'Budget cap' }).fill('15');
  await pressButton(page, 'Continue');
  await expect(page.getByText('The minimum is K20.')).toBeVisible();
  await captureScreen(page, 'new-request', 'invalid');

  await page.getByRole('radio', { name: 'Market', exact: true }).click();
  await page
    .getByRole('textbox', { name: 'What do you need?' })
    .fill(SAMPLE_REQUEST.items.join('\n'));
  await page.getByRole('radio', { name: 'K400' }).click();
  await expect(page.getByText('K400 cap + K45 fee')).toBeVisible();
  await captureScreen(page, 'new-request');

  await pressButton(page, 'Continue');
  await updateDevice(page, { locationPermission: 'denied' });
  await pressButton(page, /^Add an address/);
  await pressButton(page, 'Use my location');
  await expect(page.getByText(/can’t use your location/)).toBeVisible();
  await captureScreen(page, 'address-picker', 'location-denied');

  await updateDevice(page, { locationPermission: 'granted', isMapAvailable: false });
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Move the pin north');
  await captureScreen(page, 'address-picker', 'no-map');

  await updateDevice(page, { isMapAvailable: true });
  await pressButton(page, 'Use my location');
  await page.getByRole('textbox', { name: 'Address and landmark' }).fill(SAMPLE_REQUEST.address);
  await captureScreen(page, 'address-picker');

  await pressButton(page, 'Save address');
  await page.getByRole('textbox', { name: 'Preferred market' }).fill('Kabwata Market');
  await expect(page.getByRole('button', { name: 'Home, Kabwata' })).toBeVisible();
  await captureScreen(page, 'new-request', 'delivery');

  await pressButton(page, 'Continue');
  await expect(page.getByText(/shoppers? (is|are) online near you/)).toBeVisible();
  await captureScreen(page, 'new-request', 'review');
});

test('address list', async ({ openApp, server }) => {
  const page = await openApp(await createAccount(server));
  await openTab(page, 'Profile');
  await pressButton(page, /^Saved addresses/);
  await expect(page.getByText('No addresses yet')).toBeVisible();
  await captureScreen(page, 'address-list', 'empty');

  const addressByArea = {
    Kabwata: SAMPLE_REQUEST.address,
    Kamwala: 'Independence Avenue, second floor, at reception',
  };
  for (const [area, address] of Object.entries(addressByArea)) {
    await pressButton(page, 'Add an address');
    await pressButton(page, 'Choose an area');
    await page.getByRole('radio', { name: area }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('textbox', { name: 'Address and landmark' }).fill(address);
    await pressButton(page, 'Save address');
  }
  await expect(page.getByText('Work, Kamwala').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'address-list');
});

test('order tracking and order list', async ({ openApp, server }) => {
  const customer = await createAccount(server);
  const shopper = await createEarner(server, { position: { lat: -15.4392, lng: 28.3012 } });
  const parties = { customer, shopper };
  const order = await arrangeRequest('posted', parties, { preferredStore: 'Kabwata Market' });
  const orderId = order.id;
  const [tomatoes, onions, kapenta] = order.items.map(item => ({ orderId, itemId: item.id }));
  const page = await openApp(customer);

  const orderResponse = createDeferred();
  await page.route(`**/orders/${orderId}`, route =>
    orderResponse.promise.then(() => route.fallback()),
  );
  await openTracking(page, order);
  await captureTracking(page, 'Your order', 'loading');
  orderResponse.resolve();
  await captureTracking(page, 'Finding you a shopper', 'posted');

  await advanceRequest(orderId, 'shopping', parties);
  await shopper.api.call('markItem', { ...tomatoes!, body: { status: 'found', priceNgwee: 4000 } });
  await shopper.api.call('markItem', { ...onions!, body: { status: 'found', priceNgwee: 2500 } });
  await shopper.api.call('proposeSubstitute', {
    ...kapenta!,
    body: { name: '500 g chisense', priceNgwee: 17_000 },
  });
  await expect(page.getByText('Substitute suggested')).toBeVisible();
  await captureTracking(page, 'Mutale is shopping', 'substitute');
  await pressButton(page, 'Approve');
  await expect(page.getByText('3 of 5 done')).toBeVisible();
  await captureTracking(page, 'Mutale is shopping', 'shopping');

  await shopper.api.call('requestCapRaise', {
    orderId,
    body: { newCapNgwee: 46_000, note: 'Eggs have gone up this week.' },
  });
  await expect(page.getByText('From K400 to K460')).toBeVisible();
  await captureTracking(page, 'Mutale is shopping', 'cap-raise');
  await pressButton(page, 'Keep my cap');
  await expect(page.getByText('From K400 to K460')).toBeHidden();

  await advanceRequest(orderId, 'delivering', parties);
  await captureTracking(page, 'Mutale is on the way', 'default');
  await goOffline(page);
  await captureTracking(page, 'Mutale is on the way', 'offline');
  await goOnline(page);

  await lockDeliveryCode(shopper, order);
  await expect(page.getByRole('alert').getByText('Your delivery code is locked')).toBeVisible();
  await captureTracking(page, 'Mutale is on the way', 'code-locked');
  await page.getByText(/can’t be cancelled/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-tracking', 'details');
  await customer.api.call('reissueDeliveryCode', { orderId });

  await advanceRequest(orderId, 'delivered', parties);
  await pressButton(page, 'Back');
  await openTracking(page, order);
  await captureTracking(page, 'Delivered', 'delivered');
  await pressButton(page, 'Back');

  const pharmacyOrder = await arrangeRequest('posted', parties, {
    storeType: 'pharmacy',
    items: ['Paracetamol, 500 mg', '4 sachets of ORS'],
    budgetCapNgwee: 10_000,
  });
  await openTracking(page, pharmacyOrder);
  await pressButton(page, 'Cancel order');
  await page.getByRole('radio', { name: 'I changed my mind' }).click();
  await captureScreen(page, 'order-tracking', 'cancelling');
  await pressButton(page, 'Yes, cancel order');
  await expect(page.getByText('Refund succeeded')).toBeInViewport();
  await captureTracking(page, 'Order cancelled', 'cancelled');
  await pressButton(page, 'Back');

  await arrangeRequest('draft', parties, { items: ['1 bag of charcoal'], budgetCapNgwee: 25_000 });
  await arrangeRequest('shopping', parties, {
    storeType: 'supermarket',
    items: ['25 kg mealie meal', '2 litres of cooking oil', '2 kg sugar'],
    budgetCapNgwee: 80_000,
  });
  await expect(page.getByRole('button', { name: /Supermarket.*Shopping/ })).toBeVisible();
  await captureScreen(page, 'order-list');
  await captureListStates(page, 'order-list', {
    apiPath: '/orders',
    openList: () => openTab(page, 'Orders'),
  });
});

test('catalogue order tracking', async ({ openApp, server }) => {
  const parties = { customer: await createAccount(server), vendor: await createVendor(server) };
  const order = await arrangeCatalogueOrder('placed', parties);
  const page = await openApp(parties.customer);

  await openTracking(page, order);
  await captureTracking(page, 'Waiting for', 'placed');

  await advanceCatalogueOrder(order.id, 'rejected', parties);
  await captureTracking(page, 'Order rejected', 'rejected');
});
