import {
  captureListStates,
  captureScreen,
  createCustomerWithAddress,
  expect,
  openTab,
  SEED_PHONES,
  signIn,
  test,
  type TestServer,
} from '../support';
import { getProductCard } from '../support/buyingSteps';
import { checkOutProduct, submitReferralCode } from '../support/referralSteps';

async function getSeededLinkUrls(server: TestServer): Promise<Map<string, string>> {
  const promoter = await signIn(server, SEED_PHONES.promoter);
  const { items } = await promoter.api.call('listLinkStats', {});
  return new Map(items.map(link => [link.product.name, link.url]));
}

test('promoter-catalogue', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.promoter));
  await expect(page.getByText('earned this week')).toBeVisible();
  await expect(getProductCard(page, 'Chitenge dress')).toBeVisible();
  await captureScreen(page, 'promoter-catalogue');

  await getProductCard(page, 'Chitenge dress').click();
  await expect(page.getByText('You earn on each one')).toBeVisible();
  await captureScreen(page, 'promoter-catalogue', 'product');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();

  await captureListStates(page, 'promoter-catalogue', { apiPath: '/promoter/products' });
});

test('promoter-stats', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.promoter));
  const openList = () => openTab(page, 'Stats');
  await openList();
  const totalsHeading = page.getByText('Earned from all your links');
  await expect(totalsHeading).toBeVisible();
  await captureScreen(page, 'promoter-stats');

  await page.getByText('Awaiting delivery').evaluate(element => element.scrollIntoView());
  await expect(getProductCard(page, 'Headphones')).toBeVisible();
  await captureScreen(page, 'promoter-stats', 'links');
  await getProductCard(page, 'Forest honey').click();
  await expect(page.getByText('Earned from this link')).toBeVisible();
  await captureScreen(page, 'promoter-stats', 'link');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await totalsHeading.evaluate(element => element.scrollIntoView({ block: 'center' }));

  await captureListStates(page, 'promoter-stats', { apiPath: '/promoter/links', openList });
});

test('referral-page', async ({ page, server }) => {
  const urls = await getSeededLinkUrls(server);
  const urlByState = {
    default: urls.get('Chitenge dress'),
    'sold-out': urls.get('Canvas trainers'),
    unavailable: `${server.url}/r/ZZZZ9999`,
  };

  for (const [state, url] of Object.entries(urlByState)) {
    await page.goto(String(url));
    await captureScreen(page, 'referral-page', state);
  }
});

test('checkout with a referral', async ({ openApp, server }) => {
  const link = (await getSeededLinkUrls(server)).get('Forest honey');
  const page = await openApp(await createCustomerWithAddress(server), { link });
  await checkOutProduct(page);
  const referralRow = page.getByRole('button', { name: /^Shared by/ });
  await referralRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'checkout', 'referral');

  await referralRow.click();
  await submitReferralCode(page, 'K7M2QX9');
  await expect(page.getByText('We can’t find that code')).toBeVisible();
  await captureScreen(page, 'checkout', 'referral-code');
});
