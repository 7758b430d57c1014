import {
  arrangeCatalogueOrder,
  createAccount,
  createProduct,
  createVendor,
  expect,
  openTab,
  test,
} from '../support';
import { openOrderStage } from '../support/vendorSteps';

test('rejecting an order restores the stock and refunds the customer', async ({
  openApp,
  server,
}) => {
  const [customer, vendor] = await Promise.all([createAccount(server), createVendor(server)]);
  const { id: productId } = await createProduct(vendor, { stock: 3 });
  const { reference } = await arrangeCatalogueOrder('placed', { customer, vendor }, [
    { productId, quantity: 3 },
  ]);
  const vendorPage = await openApp(vendor);
  await openTab(vendorPage, 'Products');
  await expect(vendorPage.getByRole('button', { name: /^Pineapple.*Sold out/ })).toBeVisible();

  await openOrderStage(vendorPage, 'New');
  await vendorPage.getByRole('button', { name: 'Reject' }).click();
  await vendorPage.getByRole('radio', { name: 'We are closing' }).click();
  await vendorPage.getByRole('button', { name: 'Reject and refund' }).click();

  await expect(vendorPage.getByText('No new orders')).toBeVisible();
  await openTab(vendorPage, 'Products');
  await expect(vendorPage.getByTestId(`stock-${productId}`)).toHaveText('3');
  const customerPage = await openApp(customer);
  await openTab(customerPage, 'Orders');
  await customerPage.getByRole('button', { name: reference }).first().click();
  await expect(customerPage.getByText('Refund succeeded')).toBeVisible();
  await expect(customerPage.getByText('We are closing')).toBeVisible();
});
