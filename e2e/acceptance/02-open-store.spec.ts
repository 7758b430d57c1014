import { createAccount, createCustomerWithAddress, expect, test } from '../support';
import { fillProductForm, fillStoreForm } from '../support/vendorSteps';

test('a new vendor’s product at K50 with stock 3 shows on Customer Home', async ({
  openApp,
  server,
}) => {
  const vendorPage = await openApp(await createAccount(server, { role: 'vendor' }));

  await vendorPage.getByRole('button', { name: 'Open your store' }).click();
  await fillStoreForm(vendorPage, 'Mwila’s Stall');
  await vendorPage.getByRole('button', { name: 'Open my store' }).click();
  await fillProductForm(vendorPage, { name: 'Roma tomatoes, 2 kg', price: 'K50', stock: '3' });
  await vendorPage.getByRole('button', { name: 'List product' }).click();
  await expect(vendorPage.getByRole('button', { name: /^Roma tomatoes.*K50/ })).toBeVisible();

  const customerPage = await openApp(await createCustomerWithAddress(server));
  await expect(customerPage.getByRole('button', { name: /Roma tomatoes.*K50/ })).toBeVisible();
});
