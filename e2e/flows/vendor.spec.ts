import type { Page } from '@playwright/test';

import {
  arrangeCatalogueOrder,
  buildPosition,
  createAccount,
  createEarner,
  createProduct,
  createVendor,
  dropNextResponse,
  expect,
  getDeviceActivity,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  restartApp,
  test,
  type Account,
} from '../support';
import { confirmHandover, enterDeliveryCode } from '../support/jobSteps';
import { fillProductForm, openOrderStage, openVendorOrder } from '../support/vendorSteps';

async function confirmDelivery(page: Page, customer: Account, orderId: string): Promise<void> {
  const { deliveryCode } = await customer.api.call('getOrder', { orderId });
  await pressButton(page, 'Enter delivery code');
  await enterDeliveryCode(page, String(deliveryCode));
  await pressButton(page, 'Done');
}

test('a vendor is alerted to an order, prepares it and delivers it', async ({
  openApp,
  server,
}) => {
  const [customer, vendor] = await Promise.all([createAccount(server), createVendor(server)]);
  const page = await openApp(vendor);
  await openOrderStage(page, 'New');
  await pressButton(page, 'Turn on');

  const { id: orderId, reference } = await arrangeCatalogueOrder('placed', { customer, vendor });
  await expect(page.getByRole('tab', { name: 'Orders, 1' })).toBeVisible();
  await expect
    .poll(() => getDeviceActivity(page))
    .toMatchObject({
      foregroundTasks: ['orderAlerts'],
      notifications: [{ id: `newOrders:${orderId}` }],
    });

  await pressButton(page, 'Accept');
  await pressButton(page, 'Go to Preparing');
  await pressButton(page, 'Start preparing');
  await pressButton(page, 'Mark as ready');
  await pressButton(page, 'Go to Ready');
  await openVendorOrder(page, reference);
  await pressButton(page, 'Deliver it myself');
  await pressButton(page, 'Agree and continue');
  await expect
    .poll(async () => (await customer.api.call('getOrder', { orderId })).position)
    .not.toBeNull();
  await confirmDelivery(page, customer, orderId);

  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  expect(await vendor.api.call('getWallet')).toMatchObject({ pendingNgwee: 11_920 });
  await pressButton(page, 'Back');
  await openTab(page, 'Sales');
  const chart = page.getByRole('slider', { name: 'Revenue by day' });
  await expect(chart).toHaveAttribute('aria-valuetext', /K100 from 1 order/);
  await chart.click({ position: { x: 10, y: 60 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /K0 from 0 orders/);
});

test('a vendor finds a courier, who collects the order and delivers it', async ({
  openApp,
  server,
}) => {
  const [customer, vendor, courier] = await Promise.all([
    createAccount(server),
    createVendor(server),
    createEarner(server, { role: 'courier' }),
  ]);
  const { id: orderId } = await arrangeCatalogueOrder('ready', { customer, vendor });
  const vendorPage = await openApp(vendor);
  const courierPage = await openApp(courier);
  const offer = courierPage.getByTestId(`offer-${orderId}`);

  await openOrderStage(vendorPage, 'Ready');
  await pressButton(vendorPage, 'Arrange delivery');
  await pressButton(vendorPage, 'Find a courier');
  await expect(offer).toBeVisible();
  await pressButton(vendorPage, 'Take the offer back');
  await expect(offer).toBeHidden();
  await pressButton(vendorPage, 'Find a courier');
  await offer.getByRole('button', { name: /^Accept/ }).click();
  await expect(vendorPage.getByRole('heading', { name: 'Courier is coming' })).toBeVisible();

  const { courierCode } = await courier.api.call('getPresence');
  await pressButton(vendorPage, 'The courier is here');
  await confirmHandover(vendorPage, String(courierCode));
  await expect(vendorPage.getByRole('heading', { name: 'On the way' })).toBeVisible();
  await confirmDelivery(courierPage, customer, orderId);

  await expect(vendorPage.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  expect(await vendor.api.call('getWallet')).toMatchObject({ pendingNgwee: 10_000 });
  expect(await courier.api.call('getWallet')).toMatchObject({ pendingNgwee: 1920 });
});

test('offline catalogue edits survive a restart, a sale and a lost response', async ({
  openApp,
  server,
}) => {
  const [customer, vendor] = await Promise.all([createAccount(server), createVendor(server)]);
  const { id: productId } = await createProduct(vendor, { stock: 10 });
  const page = await openApp(vendor);
  await openTab(page, 'Products');
  const stock = page.getByTestId(`stock-${productId}`);
  await expect(stock).toHaveText('10');

  await goOffline(page);
  await page.getByRole('button', { name: /^Pineapple/ }).click();
  await page.getByRole('textbox', { name: 'In stock' }).fill('15');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Increase stock of Pineapple');
  await pressButton(page, 'Add a product');
  await fillProductForm(page, { name: 'Cherry tomatoes', price: '35', stock: '8' });
  await pressButton(page, 'List product');
  await expect(page.getByText('Not listed yet')).toBeVisible();
  await arrangeCatalogueOrder('placed', { customer, vendor }, [{ productId, quantity: 3 }]);
  await restartApp(page);
  await openTab(page, 'Products');
  await expect(stock).toHaveText('16');

  await dropNextResponse(page, `/vendor/products/${productId}`);
  await goOnline(page);

  await expect(page.getByRole('button', { name: /^Cherry tomatoes/ })).toBeVisible();
  await expect(page.getByText(/^Waiting to be sent/)).toHaveCount(0);
  await expect(stock).toHaveText('13');
  await expect
    .poll(() => vendor.api.call('getVendorProduct', { productId }))
    .toMatchObject({ stock: 13 });
});

test('a vendor scrolls through 300 products and restocks the last', async ({ openApp, server }) => {
  // The store is out of delivery range, so that its products stay out of other tests' feeds.
  const vendor = await createVendor(server, buildPosition(50_000));
  const { id: productId, photoIds } = await createProduct(vendor, { stock: 0 });
  for (let productNumber = 2; productNumber <= 300; productNumber++) {
    const body = { name: `Chitenge ${productNumber}`, priceNgwee: 9000, stock: 20, photoIds };
    await vendor.api.call('createProduct', { body });
  }
  const page = await openApp(vendor);
  await openTab(page, 'Products');
  await page.getByRole('button', { name: /^Chitenge 300/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByTestId(`stock-${productId}`)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100] });
  await pressButton(page, 'Increase stock of Pineapple');

  expect(await page.getByTestId(/^stock-/).count()).toBeLessThan(40);
  await expect
    .poll(() => vendor.api.call('getVendorProduct', { productId }))
    .toMatchObject({ stock: 1 });
  await page.getByRole('searchbox').fill('chitenge 2');
  await expect(page.getByRole('button', { name: /^Chitenge 299/ })).toBeInViewport();
});
