import {
  advanceCatalogueOrder,
  createAccount,
  createCustomerWithAddress,
  createProduct,
  createVendor,
  expect,
  getDeviceActivity,
  openTab,
  test,
} from '../support';
import { payAtCheckout } from '../support/buyingSteps';
import { checkOutProduct, expectResults } from '../support/referralSteps';
import { openOrderStage } from '../support/vendorSteps';

const DAY_SECONDS = 24 * 60 * 60;

test.use({ isolatedServer: 'referral-commission' });

test('a shared link brings one click and a commission that is available after 24 hours', async ({
  openApp,
  page: browserPage,
  server,
}) => {
  const vendor = await createVendor(server);
  await createProduct(vendor, { name: 'Pineapple', priceNgwee: 8000, commissionPct: 15 });
  const customer = await createCustomerWithAddress(server);
  const promoterPage = await openApp(await createAccount(server, { role: 'promoter' }));

  await promoterPage.getByRole('searchbox').fill('pineapple');
  await promoterPage.getByRole('button', { name: 'Share Pineapple' }).click();
  const getSharedText = async () => (await getDeviceActivity(promoterPage)).sharedTexts.join();
  await expect.poll(getSharedText).toMatch(/^Pineapple for K80.+\n.+\/r\/\w{8}$/);
  await expectResults(promoterPage, { clicks: '0' });

  await browserPage.goto(String((await getSharedText()).split('\n')[1]));
  const appLink = browserPage.getByRole('link', { name: 'Open in Tumako' });
  const customerPage = await openApp(customer, {
    link: String(await appLink.getAttribute('href')),
  });
  await checkOutProduct(customerPage);
  await expect(customerPage.getByText(/^Shared by/)).toBeVisible();
  await payAtCheckout(customerPage);
  await expectResults(promoterPage, { clicks: '1', orders: '1', awaitingDeliveryNgwee: 'K12' });

  const vendorPage = await openApp(vendor);
  await openOrderStage(vendorPage, 'New');
  await vendorPage.getByText('Pineapple').filter({ visible: true }).click();
  await expect(vendorPage.getByText('A promoter’s link brought this sale')).toBeVisible();
  await expect(vendorPage.getByText('−K12')).toBeVisible();

  const { items: orders } = await customer.api.call('listOrders', { role: 'customer' });
  await advanceCatalogueOrder(String(orders[0]?.id), 'delivered', { customer, vendor });
  await expect(promoterPage.getByTestId('results-pendingNgwee')).toHaveText('K12');
  await expect(promoterPage.getByTestId('results-availableNgwee')).toHaveText('K0');

  await server.advanceClock(DAY_SECONDS);

  await expectResults(promoterPage, { clicks: '1', pendingNgwee: 'K0', availableNgwee: 'K12' });
  await openTab(promoterPage, 'Wallet');
  await expect(promoterPage.getByTestId('available-balance')).toHaveText('K12');
  await promoterPage.getByRole('button', { name: /^Notifications/ }).click();
  await expect(promoterPage.getByRole('button', { name: /earned K12 commission/ })).toBeVisible();
});
