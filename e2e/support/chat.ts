import { expect, type Locator, type Page } from '@playwright/test';

import type { Order } from '@/shared/api/generated';

import { createAccount, type Account } from './accounts';
import { arrangeRequest, createEarner } from './orders';
import { openTab } from './pageSteps';
import type { TestServer } from './TestServer';

export interface ChatParties {
  customer: Account;
  shopper: Account;
  orderId: string;
}

/** Creates a customer, a shopper, and a request between them in `status`. */
export async function arrangeChat(
  server: TestServer,
  status: Order['status'] = 'shopping',
): Promise<ChatParties> {
  const customer = await createAccount(server, { name: 'Chanda Mwansa' });
  const shopper = await createEarner(server);
  const order = await arrangeRequest(status, { customer, shopper });
  return { customer, shopper, orderId: order.id };
}

export function getChatButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Chat(, \d+)?$/ });
}

export function getMessageList(page: Page): Locator {
  return page.getByTestId('message-list');
}

/** Goes from the home tab to the chat of the user's only order. */
export async function openChat(page: Page, role: 'customer' | 'shopper'): Promise<void> {
  if (role === 'customer') {
    await openTab(page, /^Orders/);
    await page.getByRole('button', { name: /Market.*5 items/ }).click();
  } else {
    await page.getByRole('button', { name: 'Continue job' }).click();
  }
  await getChatButton(page).click();
}

export async function sendText(page: Page, text: string): Promise<void> {
  const input = page.getByPlaceholder('Message');
  await input.fill(text);
  await page.getByLabel('Send message').click();
  await expect(input).toHaveValue('');
}

export async function sendPhoto(page: Page): Promise<void> {
  await page.evaluate(() => window.tumakoPreview.setCameraSample('tomatoes'));
  for (const name of ['Add a photo', 'Take photo', 'Use photo']) {
    await page.getByRole('button', { name }).click();
  }
}
