import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, restartApp, test } from '../support';
import { arrangeChat, getMessageList, openChat, type ChatParties } from '../support/chat';

const MESSAGE_COUNT = 500;
/** Two phones send two bursts during each of five faults. */
const BURST_MESSAGE_COUNT = MESSAGE_COUNT / 20;
const FAULT_INTERVAL = 37;
const DELIVERY_TIMEOUT_MS = 90_000;
/** Shows the whole thread in a few scroll steps. */
const READING_VIEWPORT = { width: 360, height: 4000 };

interface Phone {
  role: 'customer' | 'shopper';
  page: Page;
  sentTexts: string[];
}

/** Regularly loses a message's request before the server gets it, and its response afterwards. */
async function injectRequestFaults(page: Page): Promise<void> {
  let requestCount = 0;
  await page.route('**/messages', async route => {
    requestCount += 1;
    if (requestCount % FAULT_INTERVAL !== 0) {
      return route.fallback();
    }
    if (requestCount % 2 === 0) {
      await route.fetch().catch(() => null);
    }
    await route.abort('connectionreset');
  });
}

/** Runs in the page. Types and sends each text, far faster than one Playwright action per step. */
async function typeMessages(input: HTMLTextAreaElement, texts: string[]): Promise<void> {
  const waitForRender = (): Promise<unknown> => new Promise(resolve => setTimeout(resolve));
  for (const text of texts) {
    input.focus();
    document.execCommand('insertText', false, text);
    await waitForRender();
    document.querySelector<HTMLElement>('[aria-label="Send message"]')?.click();
    while (input.value !== '') {
      await waitForRender();
    }
  }
}

async function sendBurst({ role, page, sentTexts }: Phone): Promise<void> {
  const texts = Array.from(
    { length: BURST_MESSAGE_COUNT },
    (_, index) => `${role} #${sentTexts.length + index + 1}`,
  );
  sentTexts.push(...texts);
  await page.getByPlaceholder('Message').evaluate(typeMessages, texts);
}

/** Runs in the page. Scrolls up from the end as a user would, and returns `count` texts in order. */
async function readMessages(list: HTMLElement, count: number): Promise<string[]> {
  const waitForFrame = (): Promise<unknown> => new Promise(requestAnimationFrame);
  const readVisibleTexts = (): string[] => {
    const bounds = list.getBoundingClientRect();
    return [...list.querySelectorAll('[dir="auto"]')]
      .filter(element => element.textContent.includes('#'))
      .map(element => ({ text: element.textContent, top: element.getBoundingClientRect().top }))
      .filter(({ top }) => top >= bounds.top && top < bounds.bottom)
      .sort((a, b) => a.top - b.top)
      .map(({ text }) => text);
  };
  const readSettledTexts = async (): Promise<string[]> => {
    const previousTexts = readVisibleTexts();
    await waitForFrame().then(waitForFrame).then(waitForFrame);
    const isLoading = list.querySelector('[aria-busy="true"]') !== null;
    const isSettled = !isLoading && String(readVisibleTexts()) === String(previousTexts);
    return isSettled && previousTexts.length > 0 ? previousTexts : readSettledTexts();
  };

  let texts = await readSettledTexts();
  while (texts.length < count && list.scrollTop > 0) {
    list.scrollTop -= list.clientHeight * 0.7;
    const visibleTexts = await readSettledTexts();
    texts = [...visibleTexts.slice(0, visibleTexts.lastIndexOf(String(texts[0]))), ...texts];
  }
  return texts.slice(-count);
}

async function countStoredMessages({ customer, orderId }: ChatParties): Promise<number> {
  return (await customer.api.call('listMessages', { orderId, limit: 1 })).lastSequence;
}

async function listStoredTexts(parties: ChatParties, after = 0): Promise<string[]> {
  const { customer, orderId } = parties;
  const { items } = await customer.api.call('listMessages', { orderId, after, limit: 50 });
  const texts = items.map(({ text }) => String(text)).reverse();
  return items[0] ? [...texts, ...(await listStoredTexts(parties, items[0].sequence))] : [];
}

test.use({ serverSettings: { MESSAGES_PER_MINUTE: String(MESSAGE_COUNT) } });

test('500 messages arrive once and in one order through cuts and restarts', async ({
  server,
  openApp,
}) => {
  test.slow();
  const parties = await arrangeChat(server);
  const openPhone = async (role: Phone['role']): Promise<Phone> => {
    const page = await openApp(parties[role]);
    await injectRequestFaults(page);
    await openChat(page, role);
    return { role, page, sentTexts: [] };
  };
  const restartPhone = ({ page, role }: Phone): Promise<void> =>
    restartApp(page).then(() => openChat(page, role));
  const phones = await Promise.all([openPhone('customer'), openPhone('shopper')]);
  const [customer, shopper] = phones;

  // Each fault starts while the first burst is in flight, and ends after the second. An app restart
  // reloads the thread, so the restarts come first and the later messages stay as received.
  const faults = {
    'an app restart with a full outbox': {
      start: () => goOffline(shopper.page),
      end: () => restartPhone(shopper).then(() => goOnline(shopper.page)),
    },
    'an app restart while sending': { start: () => restartPhone(customer), end: async () => {} },
    'a cut connection': {
      start: () => goOffline(customer.page),
      end: () => goOnline(customer.page),
    },
    'a server crash': { start: () => server.stopApi(), end: () => server.startApi() },
    'both connections cut': {
      start: () => Promise.all(phones.map(({ page }) => goOffline(page))),
      end: () => Promise.all(phones.map(({ page }) => goOnline(page))),
    },
  };

  for (const [name, fault] of Object.entries(faults)) {
    await test.step(name, async () => {
      await Promise.all(phones.map(sendBurst));
      await fault.start();
      await Promise.all(phones.map(sendBurst));
      await fault.end();

      await expect
        .poll(() => countStoredMessages(parties), { timeout: DELIVERY_TIMEOUT_MS })
        .toBe(customer.sentTexts.length + shopper.sentTexts.length);
    });
  }

  const storedTexts = await listStoredTexts(parties);
  expect(storedTexts).toHaveLength(MESSAGE_COUNT);
  for (const { role, page, sentTexts } of phones) {
    await test.step(`the ${role} sees every message in the stored order`, async () => {
      expect(storedTexts.filter(text => text.startsWith(role))).toEqual(sentTexts);
      const list = getMessageList(page);
      await expect(list.getByText(String(storedTexts.at(-1)), { exact: true })).toBeInViewport();
      await expect(list.getByText(/Sending|Waiting/)).toHaveCount(0);
      await page.setViewportSize(READING_VIEWPORT);

      expect(await list.evaluate(readMessages, MESSAGE_COUNT)).toEqual(storedTexts);
    });
  }
});
