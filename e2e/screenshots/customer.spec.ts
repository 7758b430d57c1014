import type { Page } from '@playwright/test';

import {
  captureListStates,
  captureScreen,
  createAccount,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  SEED_PHONES,
  signIn,
  test,
} from '../support';
import {
  addToCart,
  fillReview,
  getProductCard,
  openReviewEditor,
  searchFromHome,
} from '../support/buyingSteps';

test.use({ isolatedServer: 'customer-screenshots' });

const HOUR_MS = 3_600_000;
const LUSAKA_OFFSET_MS = 2 * HOUR_MS;

async function openStore(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${name}.* km`) }).click();
  await expect(page.getByRole('button', { name: /^Opening hours/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add .* to cart/ }).first()).toBeVisible();
}

test('customer-home', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.lowBalance));
  await expect(getProductCard(page, 'Tomatoes')).toBeVisible();
  await captureScreen(page, 'customer-home');
  await captureListStates(page, 'customer-home', { apiPath: /^\/(products|stores)$/ });

  const deniedPage = await openApp(await createAccount(server), {
    device: { locationPermission: 'denied' },
  });
  await expect(deniedPage.getByRole('button', { name: /^City Market.* km/ })).toBeVisible();
  await captureScreen(deniedPage, 'customer-home', 'location-denied');
  await deniedPage.getByRole('button', { name: 'Choose my area' }).click();
  await deniedPage.getByRole('radio', { name: 'Chilenje' }).click({ trial: true });
  await captureScreen(deniedPage, 'customer-home', 'area');
});

test('search', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.secondCustomer));
  await searchFromHome(page, '');
  for (const query of ['kapenta', 'mealie meal', 'chitenge', '']) {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('searchbox').press('Enter');
  }
  await captureScreen(page, 'search', 'suggestions');

  await page.getByRole('searchbox').fill('fresh');
  await expect(getProductCard(page, 'Fresh milk')).toBeVisible();
  await captureScreen(page, 'search');
  await captureListStates(page, 'search', {
    apiPath: '/products/search',
    openList: () => searchFromHome(page, 'chikanda'),
  });

  await pressButton(page, 'Back');
  await pressButton(page, 'See all');
  await expect(getVisibleText(page, 'K24 delivery')).toBeVisible();
  await captureScreen(page, 'search', 'stores');
});

test('store-detail, product-detail, cart and checkout', async ({ openApp, server }) => {
  const vendor = await signIn(server, SEED_PHONES.vendor);
  const page = await openApp(await signIn(server, SEED_PHONES.customer));
  await expect(page.getByRole('button', { name: /Preparing/ })).toBeVisible();
  await captureScreen(page, 'customer-home', 'active-order');
  await openTab(page, 'Cart');
  await captureScreen(page, 'cart', 'empty');

  await openTab(page, 'Home');
  await openStore(page, 'Kabwata Fresh');
  await captureScreen(page, 'store-detail');
  await getProductCard(page, 'Tomatoes').click();
  await expect(getVisibleText(page, 'In stock')).toBeVisible();
  await captureScreen(page, 'product-detail');
  await pressButton(page, 'Back');
  await addToCart(page, 'Tomatoes, 1 kg', 3);
  await addToCart(page, 'Mangoes, 6');
  await addToCart(page, 'Onions, 1 kg', 2);
  await captureScreen(page, 'store-detail', 'with-cart');
  await page.getByRole('searchbox').fill('watermelon');
  await getProductCard(page, 'Watermelon').click();
  await expect(page.getByRole('button', { name: 'Find similar' })).toBeVisible();
  await captureScreen(page, 'product-detail', 'sold-out');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'View cart' }).click();
  await expect(getVisibleText(page, 'K169')).toBeVisible();
  await captureScreen(page, 'cart');
  await page.getByRole('button', { name: 'Check out' }).click();
  await expect(page.getByRole('button', { name: 'Go to payment' })).toBeEnabled();
  await captureScreen(page, 'checkout');

  const { items } = await vendor.api.call('listVendorProducts', { query: 'tomatoes' });
  const productId = String(items[0]?.id);
  await vendor.api.call('updateProduct', { productId, body: { priceNgwee: 2400 } });
  await pressButton(page, 'Go to payment');
  await expect(getVisibleText(page, 'Price went up from K20')).toBeVisible();
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'checkout', 'refused');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Price went up from K20')).toBeVisible();
  await captureScreen(page, 'cart', 'price-changed');
});

test('store-detail of a closed store', async ({ openApp, server }) => {
  const baker = await signIn(server, '+260971000109');
  const lusakaHour = new Date(Date.now() + LUSAKA_OFFSET_MS).getUTCHours();
  const day =
    lusakaHour >= 5 && lusakaHour < 14
      ? { openingTime: '15:00', closingTime: '21:00' }
      : { openingTime: '06:00', closingTime: '14:00' };
  const weekdays = { monday: day, tuesday: day, wednesday: day, thursday: day, friday: day };
  const hours = { ...weekdays, saturday: day, sunday: null };
  await baker.api.call('updateStore', { body: { hours } });

  const page = await openApp(await createAccount(server));
  await openStore(page, 'Sunrise Bakery');
  await captureScreen(page, 'store-detail', 'closed');
  await page.getByRole('button', { name: /^Opening hours/ }).click();
  await page.getByText('Sunday').click({ trial: true });
  await captureScreen(page, 'store-detail', 'hours');
});

test('review-list and review-editor', async ({ openApp, server }) => {
  const customer = await signIn(server, SEED_PHONES.customer);
  const page = await openApp(customer);
  await openStore(page, 'Kabwata Fresh');
  await page.getByRole('button', { name: /^Reviews/ }).click();
  await expect(page.getByRole('progressbar', { name: '5 stars' })).toBeVisible();
  await captureScreen(page, 'review-list');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await searchFromHome(page, 'night grill');
  await openStore(page, 'Mtendere Night Grill');
  await page.getByRole('button', { name: /^Reviews/ }).click();
  await expect(page.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
  await captureScreen(page, 'review-list', 'empty');

  const { items } = await customer.api.call('listOrders', { isOpen: false });
  const editorPage = await openApp(customer);
  await openReviewEditor(editorPage, String(items.find(order => order.store)?.reference));
  await fillReview(editorPage, 5, 'Fresh and well packed, and it came in half an hour. Zikomo!');
  await captureScreen(editorPage, 'review-editor');
});
