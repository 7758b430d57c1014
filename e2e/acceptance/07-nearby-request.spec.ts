import {
  arrangeRequest,
  buildPosition,
  createAccount,
  createEarner,
  expect,
  test,
} from '../support';

test('a shopper online 3 km from a request sees its payout and accepts it', async ({
  openApp,
  server,
}) => {
  const customer = await createAccount(server, { role: 'customer' });
  const shopper = await createEarner(server, { isOnline: false });
  const { id: orderId } = await arrangeRequest('posted', { customer });
  const page = await openApp(shopper, {
    device: { position: buildPosition(3000), locationPermission: 'prompt' },
  });

  await page.getByRole('switch', { name: 'Online' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();

  const offer = page.getByTestId(`offer-${orderId}`);
  await expect(offer).toContainText('K36');
  // The distance is measured to the pin's 500 m grid cell.
  await expect(offer).toContainText(/Kabwata · (2\.[7-9]|3\.[0-3]) km away/);
  await offer.getByRole('button', { name: /^Accept/ }).click();

  await expect
    .poll(() => customer.api.call('getOrder', { orderId }))
    .toMatchObject({ status: 'accepted', shopper: { id: shopper.user.id } });
  await expect(page.getByRole('button', { name: 'Start shopping' })).toBeVisible();
});
