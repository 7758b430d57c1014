import {
  createAccount,
  createCustomerWithAddress,
  createProduct,
  createVendor,
  expect,
  generatePhone,
  restartApp,
  test,
  type TestServer,
} from '../support';
import { payAtCheckout } from '../support/buyingSteps';
import { checkOutProduct, submitReferralCode } from '../support/referralSteps';
import { enterCode, submitPhoneForCode } from '../support/signInSteps';

async function createPromoterWithLink(server: TestServer, productId: string, name: string) {
  const promoter = await createAccount(server, { role: 'promoter', name });
  const link = await promoter.api.call('createReferralLink', { body: { productId } });
  return { ...promoter, link };
}

test('a link survives a restart and the creation of an account', async ({ openApp, server }) => {
  const product = await createProduct(await createVendor(server), { commissionPct: 10 });
  const promoter = await createPromoterWithLink(server, product.id, 'Natasha Zulu');
  const page = await openApp(null, { link: promoter.link.url });
  await expect(page.getByText('we will open the product')).toBeVisible();
  await restartApp(page);

  await enterCode(page, await submitPhoneForCode(page, server, generatePhone()));
  await page.getByRole('radio', { name: /^Customer/ }).click();
  await page.getByRole('button', { name: 'Continue as Customer' }).click();
  await page.getByRole('textbox', { name: /name/i }).fill('Mwila Tembo');
  await page.getByRole('button', { name: 'Get started' }).click();
  await checkOutProduct(page);

  await expect(page.getByText('Shared by Natasha Z.')).toBeVisible();
  const { totals } = await promoter.api.call('getPromoterStats', { dayCount: 7 });
  expect(totals.clickCount).toBe(1);
});

test("a code typed in lower case replaces the customer's own link", async ({ openApp, server }) => {
  const { id: productId } = await createProduct(await createVendor(server), { commissionPct: 10 });
  const promoter = await createPromoterWithLink(server, productId, 'Bwalya Mumba');
  const customer = await createCustomerWithAddress(server);
  const ownLink = await customer.api.call('createReferralLink', { body: { productId } });
  const page = await openApp(customer, { link: ownLink.url });
  await checkOutProduct(page);

  await page.getByRole('button', { name: /You earn no commission on your own order/ }).click();
  await submitReferralCode(page, 'zzzz9999');
  await expect(page.getByText('We can’t find that code')).toBeVisible();
  await submitReferralCode(page, promoter.link.code.toLowerCase());
  await expect(page.getByText('Shared by Bwalya M.')).toBeVisible();
  await payAtCheckout(page);

  const { totals } = await promoter.api.call('getPromoterStats', { dayCount: 7 });
  expect(totals).toMatchObject({ clickCount: 0, orderCount: 1, awaitingDeliveryNgwee: 500 });
});
