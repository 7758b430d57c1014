import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  advanceRequest,
  captureListStates,
  captureScreen,
  createEarner,
  expect,
  goOffline,
  goOnline,
  restartApp,
  test,
  updateDevice,
  type Account,
} from '../support';
import {
  arrangeChat,
  getMessageList,
  openChat,
  sendPhoto,
  sendText,
  type ChatParties,
} from '../support/chat';
import { ROOT_DIRECTORY } from '../support/environment';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@lobehub/fluent-emoji-3d/assets');
const DAY_SECONDS = 24 * 60 * 60;

async function arrangeConversation({ customer, shopper, orderId }: ChatParties): Promise<void> {
  const lines: [Account, string][] = [
    [shopper, 'I’m at the market now. Onions and eggs are done.'],
    [customer, 'Zikomo! Firm tomatoes please.'],
  ];
  for (const [sender, text] of lines) {
    await sender.api.call('sendMessage', { orderId, body: { text } });
  }
  await shopper.api.call('markMessagesRead', { orderId, body: { sequence: lines.length } });
}

/** Frames an illustration like a photo of the goods, and returns the file's path. */
async function createFishPhoto(page: Page): Promise<string> {
  const file = test.info().outputPath('fish.png');
  const image = readFileSync(`${ASSET_DIRECTORY}/1f41f.webp`, 'base64');
  const canvas = await page.context().newPage();
  await canvas.setContent(
    `<img src="data:image/webp;base64,${image}" style="padding: 30px 180px; background: #edf4ff">`,
  );
  await canvas.getByRole('img').screenshot({ path: file });
  await canvas.close();
  return file;
}

async function proposeSubstitute(
  { shopper, orderId }: ChatParties,
  photoFile: string,
): Promise<void> {
  const { items } = await shopper.api.call('getOrder', { orderId });
  const photo = await shopper.api.uploadImage('substitute_photo', photoFile);
  const body = { name: '500 g chisense', priceNgwee: 17_000, photoId: photo.id };
  await shopper.api.call('proposeSubstitute', { orderId, itemId: String(items[2]?.id), body });
}

test.use({ isolatedServer: 'chat-screenshots' });

test('chat and photo viewer', async ({ server, openApp }) => {
  const parties = await arrangeChat(server);
  await arrangeConversation(parties);
  const [page, shopperPage] = await Promise.all([
    openApp(parties.customer),
    openApp(parties.shopper),
  ]);
  const list = getMessageList(page);
  await Promise.all([openChat(page, 'customer'), openChat(shopperPage, 'shopper')]);
  await sendPhoto(shopperPage);
  await expect(list.getByRole('button', { name: 'View photo' })).toBeVisible();
  await sendText(page, 'Those are perfect');
  await expect(list.getByLabel('Read')).toHaveCount(2);
  await captureScreen(page, 'chat');

  await list.getByRole('button', { name: 'View photo' }).click();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await captureScreen(page, 'photo-viewer');
  await page.getByRole('button', { name: 'Close' }).click();

  await proposeSubstitute(parties, await createFishPhoto(shopperPage));
  await expect(list.getByRole('button', { name: 'Approve' })).toBeInViewport();
  await sendText(page, 'Is it well dried?');
  await expect(list.getByText('Sending')).toBeHidden();
  await captureScreen(page, 'chat', 'substitute');
  await shopperPage.close();

  await captureListStates(page, 'chat', {
    apiPath: /\/messages$/,
    openList: () => openChat(page, 'customer'),
    buildEmptyBody: null,
  });
});

test('empty, refused and read-only chat', async ({ server, openApp }) => {
  const parties = await arrangeChat(server, 'accepted');
  const { customer, orderId } = parties;
  const page = await openApp(customer);
  await openChat(page, 'customer');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat', 'empty');

  const text = 'Sorry, my bicycle has a puncture. I have to give this job back.';
  await parties.shopper.api.call('sendMessage', { orderId, body: { text } });
  await expect(page.getByText(text)).toBeVisible();
  await goOffline(page);
  await sendText(page, 'I need it before 18:00, please.');
  await parties.shopper.api.call('releaseJob', { orderId, body: { reason: 'Puncture' } });
  await goOnline(page);
  await expect(page.getByText('Not sent')).toBeVisible();
  await expect(page.getByText(/You can chat as soon as/)).toBeVisible();
  await captureScreen(page, 'chat', 'send-failed');

  const shopper = await createEarner(server, { name: 'Luyando Moonga' });
  await advanceRequest(orderId, 'delivered', { customer, shopper });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('Sent', { exact: true })).toBeVisible();
  await arrangeConversation({ customer, shopper, orderId });
  await server.advanceClock(2 * DAY_SECONDS);
  await restartApp(page);
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: /new message/i }).click();
  await expect(page.getByText(/You can still read it/)).toBeVisible();
  await captureScreen(page, 'chat', 'read-only');
});

test('outbox', async ({ server, openApp }) => {
  const { shopper } = await arrangeChat(server);
  const page = await openApp(shopper);
  await openChat(page, 'shopper');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await goOffline(page);
  await sendPhoto(page);
  await sendText(page, 'These are K20 a heap. Shall I take two?');
  await sendText(page, 'The network is poor inside the market.');
  await page.getByRole('link', { name: '3 in Outbox' }).click();
  await expect(page.getByText('Chat photo')).toBeVisible();
  await captureScreen(page, 'outbox');
});

test('notifications', async ({ server, openApp }) => {
  const parties = await arrangeChat(server);
  const { items } = await parties.customer.api.call('listNotifications', {});
  await parties.customer.api.call('markNotificationsRead', {
    body: { ids: items.map(({ id }) => id) },
  });
  await arrangeConversation(parties);
  await advanceRequest(parties.orderId, 'delivering', parties);
  const page = await openApp(parties.customer);
  const openList = (): Promise<void> =>
    page.getByRole('button', { name: /^Notifications/ }).click();
  await openList();
  await expect(page.getByText('Your order is on its way')).toBeVisible();
  await captureScreen(page, 'notification-list');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Reviews' }).click();
  await captureScreen(page, 'notification-settings');
  await updateDevice(page, { notificationPermission: 'blocked' });
  await restartApp(page);
  await openList();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch', { name: 'Reviews' })).not.toBeChecked();
  await captureScreen(page, 'notification-settings', 'permission-denied');

  await updateDevice(page, { notificationPermission: 'granted' });
  await restartApp(page);
  await openList();
  await expect(page.getByText('Your order is on its way')).toBeVisible();
  await captureListStates(page, 'notification-list', { apiPath: '/notifications', openList });
});
