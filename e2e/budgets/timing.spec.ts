import type { Locator } from '@playwright/test';

import { expect, pressButton, SEED_PHONES, signIn, test } from '../support';
import { arrangeChat, getChatButton, getMessageList } from '../support/chat';

const CPU_THROTTLING_RATE = 4;
const MESSAGE_COUNT = 500;

test.use({ serverSettings: { MESSAGES_PER_MINUTE: String(MESSAGE_COUNT) } });

/** Prints the time from `openScreen` until `content` is visible. It varies, so it has no limit. */
async function reportOpeningTime(
  label: string,
  openScreen: () => Promise<unknown>,
  content: Locator,
): Promise<void> {
  const page = content.page();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  const startMs = Date.now();

  await openScreen();
  await content.waitFor({ timeout: 120_000 });

  const elapsedMs = Date.now() - startMs;
  const { metrics } = await session.send('Performance.getMetrics');
  const cpuMs = Number(metrics.find(({ name }) => name === 'TaskDuration')?.value) * 1000;
  console.log(`${label}: ${elapsedMs} ms elapsed, ${Math.round(cpuMs)} ms of main thread CPU`);
}

test('launching to Customer Home', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.customer));
  const product = page.locator('[aria-label$=" to cart"]').first();
  await expect(product).toBeVisible();

  await reportOpeningTime('Launch to Customer Home', () => page.reload(), product);
});

test('opening a long list', async ({ openApp, server }) => {
  const promoter = await signIn(server, SEED_PHONES.promoter);
  expect((await promoter.api.call('listPromotableProducts', {})).nextCursor).not.toBeNull();
  const page = await openApp(promoter);
  const product = page.getByText(/^You earn K/).first();
  await expect(product).toBeVisible();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(product).toBeHidden();

  await reportOpeningTime('The product grid', () => page.locator('input').clear(), product);
});

test('opening a long chat', async ({ openApp, server }) => {
  const { customer, shopper, orderId } = await arrangeChat(server);
  for (let sequence = 1; sequence <= MESSAGE_COUNT; sequence++) {
    const sender = sequence % 2 === 0 ? customer : shopper;
    await sender.api.call('sendMessage', { orderId, body: { text: `Message ${sequence}` } });
  }
  const page = await openApp(shopper);
  await pressButton(page, 'Continue job');
  await getChatButton(page).focus();

  await reportOpeningTime(
    `A chat of ${MESSAGE_COUNT} messages`,
    () => page.keyboard.press('Enter'),
    getMessageList(page).getByText(`Message ${MESSAGE_COUNT}`),
  );
});
