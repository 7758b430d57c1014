import {
  advanceRequest,
  createAccount,
  createEarner,
  expect,
  getDeviceActivity,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  restartApp,
  test,
} from '../support';
import { arrangeChat, getMessageList, openChat, sendPhoto, sendText } from '../support/chat';
import { enterCode, submitPhoneForCode } from '../support/signInSteps';

test('a customer and a shopper talk, share a photo and settle a substitute', async ({
  server,
  openApp,
}) => {
  const { customer, shopper, orderId } = await arrangeChat(server);
  const [customerPage, shopperPage] = await Promise.all([openApp(customer), openApp(shopper)]);
  const [customerList, shopperList] = [getMessageList(customerPage), getMessageList(shopperPage)];
  await expect(customerPage.getByRole('button', { name: /^Notifications, / })).toBeVisible();
  await openChat(shopperPage, 'shopper');

  await test.step('a message raises a badge and an alert that opens the chat', async () => {
    await sendText(shopperPage, 'I am at the market <b>now</b>');
    await expect(shopperList.getByLabel('Sent')).toBeVisible();
    await expect(customerPage.getByRole('tab', { name: 'Orders, 1' })).toBeVisible();
    const alertId = `messages:${orderId}`;
    await expect
      .poll(async () => (await getDeviceActivity(customerPage)).notifications)
      .toMatchObject([{ id: alertId }]);

    await customerPage.evaluate(id => window.tumakoPreview.pressNotification(id), alertId);

    await expect(customerList.getByText('I am at the market <b>now</b>')).toBeVisible();
    await expect(shopperList.getByLabel('Read')).toBeVisible();
  });

  await test.step('typing shows, and the thread on screen raises no alert', async () => {
    await customerPage.getByPlaceholder('Message').fill('Show');
    await expect(shopperPage.getByText('Typing…')).toBeVisible();
    await sendText(customerPage, 'Show me the tomatoes');

    await expect(customerList.getByLabel('Read')).toBeVisible();
    expect((await getDeviceActivity(shopperPage)).notifications).toEqual([]);
  });

  await test.step('a photo taken offline survives a restart, arrives and zooms', async () => {
    await goOffline(shopperPage);
    await sendPhoto(shopperPage);
    await expect(shopperList.getByText('Waiting')).toBeVisible();
    await restartApp(shopperPage);
    await shopperPage.getByRole('link', { name: /in Outbox/ }).click();
    await expect(shopperPage.getByText('Chat photo')).toBeVisible();
    await goOnline(shopperPage);
    await expect(shopperPage.getByText('Everything is sent')).toBeVisible();

    await customerList.getByRole('button', { name: 'View photo' }).click();
    const photo = customerPage.getByTestId('zoomable-photo');
    await photo.dblclick();
    await expect(photo).toHaveCSS('transform', /^matrix\(2\.5,/);
    await customerPage.getByRole('button', { name: 'Zoom out' }).click();
    await expect(photo).toHaveCSS('transform', /^matrix\(1,/);
    await customerPage.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('a substitute is approved in the chat', async () => {
    const { items } = await shopper.api.call('getOrder', { orderId });
    const body = { name: '500 g chisense', priceNgwee: 17_000 };
    await shopper.api.call('proposeSubstitute', { orderId, itemId: String(items[2]?.id), body });

    await customerList.getByRole('button', { name: 'Approve' }).click();

    await expect
      .poll(async () => (await shopper.api.call('getOrder', { orderId })).items[2]?.status)
      .toBe('substituted');
  });

  await test.step('a courier who joins is named in the chat', async () => {
    const courier = await createEarner(server, { role: 'courier' });
    await advanceRequest(orderId, 'handed_over', { customer, shopper, courier });
    await courier.api.call('sendMessage', { orderId, body: { text: 'On my way' } });

    await expect(customerPage.getByRole('heading', { name: 'Mutale, Joseph' })).toBeVisible();
    await expect(customerList.getByText('Joseph T. · Courier')).toBeInViewport();
  });
});

test('a second user on the phone gets nothing of the first one’s chat or queue', async ({
  server,
  openApp,
}) => {
  const secondUser = await createAccount(server);
  const { customer, shopper, orderId } = await arrangeChat(server);
  await shopper.api.call('sendMessage', { orderId, body: { text: 'Secret received' } });
  const page = await openApp(customer);
  await openChat(page, 'customer');
  await expect(page.getByText('Secret received')).toBeVisible();
  await goOffline(page);
  await sendText(page, 'Secret queued');
  await page.getByPlaceholder('Message').fill('Secret draft');
  await restartApp(page);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText(/not been sent yet/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await goOnline(page);
  // Resets the limit of one sign-in code per 30 seconds.
  await server.advanceClock(0);
  await enterCode(page, await submitPhoneForCode(page, server, String(secondUser.user.phone)));
  await pressButton(page, 'Notifications');

  await expect(page.getByText('Nothing here yet')).toBeVisible();
  const storage = await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
  expect(storage).not.toMatch(new RegExp(`Secret|${orderId}|${customer.user.id}`));
  expect((await shopper.api.call('listMessages', { orderId })).items).toHaveLength(1);
});
