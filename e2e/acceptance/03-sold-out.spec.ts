import {
  createCustomerWithAddress,
  createProduct,
  createVendor,
  expect,
  openTab,
  pressButton,
  test,
} from '../support';
import { addToCart, getProductCard, payForCart } from '../support/buyingSteps';
import { openOrderStage } from '../support/vendorSteps';

test('buying all 3 units shows the product as sold out, and the order under New', async ({
  openApp,
  server,
}) => {
  const vendor = await createVendor(server);
  await createProduct(vendor, { name: 'Mwinilunga pineapple', priceNgwee: 5000, stock: 3 });
  const customerPage = await openApp(await createCustomerWithAddress(server));

  await addToCart(customerPage, 'Mwinilunga pineapple', 3);
  await payForCart(customerPage);

  await pressButton(customerPage, 'Back');
  await openTab(customerPage, 'Home');
  await expect(getProductCard(customerPage, 'Mwinilunga pineapple')).toContainText('Sold out');
  const vendorPage = await openApp(vendor);
  await openOrderStage(vendorPage, 'New');
  await expect(vendorPage.getByText('3 × Mwinilunga pineapple')).toBeVisible();
});
