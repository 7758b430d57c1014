import {
  arrangeCatalogueOrder,
  createAccount,
  createCustomerWithAddress,
  createProduct,
  createVendor,
  expect,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  restartApp,
  test,
} from '../support';
import {
  addToCart,
  fillReview,
  getProductCard,
  openReviewEditor,
  searchFromHome,
} from '../support/buyingSteps';

test('a returning customer goes from a product to paying in five taps', async ({
  openApp,
  server,
}) => {
  await createProduct(await createVendor(server), { name: 'Pawpaw' });
  const page = await openApp(await createCustomerWithAddress(server));
  await getProductCard(page, 'Pawpaw').click();
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });

  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('button', { name: 'Go to payment' }).click();
  await page.getByRole('button', { name: 'Pay K74' }).click();

  await expect(page.getByRole('heading', { name: 'Waiting for the store' })).toBeVisible();
  expect(await counter.jsonValue()).toEqual({ tapCount: 5 });
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Your cart is empty' })).toBeVisible();
});

test('a new customer finds a misspelt product, swipes its photos and adds an address', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createAccount(server));
  await expect(page.getByRole('button', { name: /^Near you/ })).toBeVisible();

  await searchFromHome(page, 'Forrest hony');
  await getProductCard(page, 'Forest honey').click();
  const carousel = page.getByTestId('photo-carousel');
  await expect(carousel.locator('img').first()).toBeVisible();
  await carousel.hover({ position: { x: 280, y: 120 } });
  await page.mouse.down();
  await page.mouse.move(60, 200, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('radio', { name: 'Photo 1 of 3' })).not.toBeChecked();

  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await page.getByRole('button', { name: 'Check out' }).click();
  await pressButton(page, 'Add address');
  await page.getByRole('textbox').first().fill('House 5, Burma Road, by the mango tree');
  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByRole('button', { name: 'Go to payment' }).click();
  await expect(page.getByRole('button', { name: 'Pay K144' })).toBeVisible();
});

test('a cart survives a restart and a price change, and leaves one order to pay', async ({
  openApp,
  server,
}) => {
  const [customer, vendor] = await Promise.all([
    createCustomerWithAddress(server),
    createVendor(server),
  ]);
  const { id: productId } = await createProduct(vendor, { name: 'Guavas', stock: 10 });
  const page = await openApp(customer);
  await addToCart(page, 'Guavas', 2);
  await expect(page.getByRole('tab', { name: 'Cart, 2' })).toBeVisible();
  await page.waitForFunction(() => Object.values(sessionStorage).join().includes('quantity\\":2'));
  await restartApp(page);
  await openTab(page, 'Cart, 2');
  await page.getByRole('button', { name: 'Check out' }).click();
  const submitButton = page.getByRole('button', { name: 'Go to payment' });
  await submitButton.click({ trial: true });

  await page.route('**/orders', async route => {
    await vendor.api.call('updateProduct', { productId, body: { priceNgwee: 6000 } });
    await route.fallback();
  });
  await submitButton.click();
  await expect(page.getByRole('alert')).toContainText('The total has changed to K144');
  await submitButton.click();
  await expect(page.getByRole('button', { name: 'Pay K144' })).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Decrease Guavas' }).click();
  await page.getByRole('button', { name: 'Check out' }).click();
  await submitButton.click();
  await expect(page.getByRole('button', { name: 'Pay K84' })).toBeVisible();
  const { items } = await customer.api.call('listOrders', { isOpen: true });
  expect(items).toMatchObject([{ status: 'draft', totalNgwee: 8400 }]);
});

test('an offline review reaches the store’s page, and the order can be repeated', async ({
  openApp,
  server,
}) => {
  const customer = await createCustomerWithAddress(server);
  const vendor = await createVendor(server, { name: 'Zulu Orchards' });
  const { reference } = await arrangeCatalogueOrder('delivered', { customer, vendor });
  const page = await openApp(customer);
  await openReviewEditor(page, reference);
  await fillReview(page, 4, 'Very sweet pineapples.');

  await goOffline(page);
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(getVisibleText(page, 'Waiting to be sent')).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('Waiting to be sent')).toBeHidden();

  await page.getByRole('button', { name: 'Order again' }).click();
  await expect(page.getByRole('button', { name: 'Check out' })).toBeDisabled();
  await page.getByRole('button', { name: 'Update my cart' }).click();
  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check out' })).toBeEnabled();

  await page.getByRole('button', { name: /^Zulu Orchards 4\.0/ }).click();
  await page.getByRole('button', { name: /^Reviews/ }).click();
  await expect(getVisibleText(page, 'Very sweet pineapples.')).toBeVisible();
});
