import {
  advanceCatalogueOrder,
  arrangeCatalogueOrder,
  captureListStates,
  captureScreen,
  createAccount,
  createVendor,
  expect,
  openTab,
  pressButton,
  SEED_PHONES,
  signIn,
  test,
} from '../support';
import {
  fillProductForm,
  fillStoreForm,
  openOrderStage,
  openVendorOrder,
} from '../support/vendorSteps';

test('store-setup and product-editor', async ({ openApp, server }) => {
  const page = await openApp(await createAccount(server, { role: 'vendor' }));
  const startButton = page.getByRole('button', { name: 'Open your store' });
  await expect(startButton).toBeVisible();
  await captureScreen(page, 'vendor-dashboard', 'no-store');
  await startButton.click();

  await page.getByRole('button', { name: 'Open my store' }).click();
  await expect(page.getByText('Choose what you sell.')).toBeVisible();
  await captureScreen(page, 'store-setup', 'invalid');
  await fillStoreForm(page, 'Mama Mwila’s Vegetables');
  await captureScreen(page, 'store-setup');
  await page.getByRole('radio', { name: 'Shop', exact: true }).click();
  await page.getByText(/^Tap a time/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-setup', 'hours');
  await page.getByRole('button', { name: 'Open my store' }).click();

  const submitButton = page.getByRole('button', { name: 'List product' });
  await submitButton.click();
  await expect(page.getByText(/^Your store is open/)).toBeHidden();
  await captureScreen(page, 'product-editor', 'invalid');

  await fillProductForm(page, {
    name: 'Vegetable basket',
    price: '120',
    stock: '12',
    photos: ['goods', 'tomatoes', 'bread'],
  });
  await page.getByRole('radio', { name: 'Photo 2' }).click();
  await captureScreen(page, 'product-editor', 'reorder');
  let uploadCount = 0;
  await page.route('**/media', route => (++uploadCount === 1 ? route.fallback() : undefined));
  await submitButton.click();
  await expect(page.getByText('Uploading photo 2 of 3')).toBeVisible();
  await captureScreen(page, 'product-editor', 'uploading');
});

test('vendor-dashboard', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.vendor));
  await expect(page.getByText('Top products')).toBeVisible();
  await captureScreen(page, 'vendor-dashboard');

  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByText(/the 30 days before/)).toBeVisible();
  await captureScreen(page, 'vendor-dashboard', '30-days');
  await page.getByText('Recent reviews').scrollIntoViewIfNeeded();
  await captureScreen(page, 'vendor-dashboard', 'reviews');
  await page.getByRole('radio', { name: '7 days' }).click();

  await page.getByRole('button', { name: 'Store settings' }).click();
  await expect(page.getByRole('switch', { name: 'Take orders' })).toBeVisible();
  await captureScreen(page, 'store-setup', 'edit');
  await pressButton(page, 'Back');

  await captureListStates(page, 'vendor-dashboard', {
    apiPath: '/vendor/sales',
    buildEmptyBody: body => ({ ...body, hasSales: false }),
  });
});

test('vendor-products', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.vendor));
  const openList = () => openTab(page, 'Products');
  await openList();
  const productRow = page.getByRole('button', { name: /^Tomatoes/ });
  await expect(productRow).toBeVisible();
  await captureScreen(page, 'vendor-products');
  await page.getByRole('button', { name: /^Avocados/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vendor-products', 'low-stock');
  await page.getByRole('radio', { name: 'All' }).scrollIntoViewIfNeeded();

  await productRow.click();
  await expect(page.getByText('3 of 6')).toBeVisible();
  await captureScreen(page, 'product-editor');
  await page.getByRole('button', { name: 'Delete this product' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-editor', 'commission');
  await pressButton(page, 'Back');

  await captureListStates(page, 'vendor-products', { apiPath: '/vendor/products', openList });
});

test('vendor-orders', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.vendor));
  const openList = () => openOrderStage(page, 'New');
  await openList();
  await expect(page.getByText(/^Answer within/).first()).toBeVisible();
  await captureScreen(page, 'vendor-orders', 'alerts');
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Background alerts are off')).toBeHidden();
  await captureScreen(page, 'vendor-orders');

  await openVendorOrder(page);
  await expect(page.getByText('This order pays you')).toBeVisible();
  await captureScreen(page, 'vendor-order-detail');
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('radio', { name: 'Out of stock' }).click();
  await captureScreen(page, 'vendor-order-detail', 'reject');
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await pressButton(page, 'Back');

  await captureListStates(page, 'vendor-orders', {
    apiPath: /^\/vendor\/order/,
    openList,
    buildEmptyBody: () => ({ items: [], nextCursor: null, new: 0, preparing: 0, ready: 0 }),
  });
});

test('vendor-order-detail', async ({ openApp, server }) => {
  const parties = { customer: await createAccount(server), vendor: await createVendor(server) };
  const order = await arrangeCatalogueOrder('ready', parties);
  const page = await openApp(parties.vendor);
  await openOrderStage(page, 'Ready');
  await openVendorOrder(page);
  await expect(page.getByRole('heading', { name: 'Ready to go' })).toBeVisible();
  await captureScreen(page, 'vendor-order-detail', 'ready');

  await advanceCatalogueOrder(order.id, 'picked_up', parties);
  await expect(page.getByRole('heading', { name: 'You are delivering' })).toBeVisible();
  await captureScreen(page, 'vendor-order-detail', 'delivering');
  await advanceCatalogueOrder(order.id, 'delivered', parties);
  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await page.getByText('Digital receipt').scrollIntoViewIfNeeded();
  await captureScreen(page, 'vendor-order-detail', 'delivered');
});
