import {
  arrangeRequest,
  createAccount,
  createEarner,
  expect,
  fillField,
  pressButton,
  test,
} from '../support';
import { markNextItemFound, uploadReceipt } from '../support/jobSteps';

test('a receipt total above the cap is refused with a message about the cap', async ({
  openApp,
  server,
}) => {
  const customer = await createAccount(server);
  const shopper = await createEarner(server);
  const { id: orderId } = await arrangeRequest(
    'shopping',
    { customer, shopper },
    { items: ['25 kg breakfast mealie meal'] },
  );
  const page = await openApp(shopper);
  await pressButton(page, 'Continue job');
  await markNextItemFound(page, '380');

  await uploadReceipt(page, '400.01');

  await expect(page.getByRole('alert')).toHaveText('That is K0.01 over the budget cap of K400.');
  await expect(page.getByRole('button', { name: 'Ask to raise the cap to K400.01' })).toBeVisible();
  expect(await customer.api.call('getOrder', { orderId })).toMatchObject({
    status: 'shopping',
    receipts: [],
  });

  await fillField(page, 'Receipt total', '400');
  await pressButton(page, 'Upload receipt');

  await expect(page.getByRole('button', { name: 'Deliver', exact: true })).toBeEnabled();
  expect((await customer.api.call('getOrder', { orderId })).subtotalNgwee).toBe(40_000);
});
