import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, restartApp, test } from '../support';
import { arrangeChat, getMessageList, openChat, sendText, type ChatParties } from '../support/chat';

const MESSAGE_COUNT = 500;
/** Two phones queue two bursts during each of four faults, and type the remaining messages. */
const BURST_MESSAGE_COUNT = 31;
const TYPED_MESSAGE_COUNT = 2;
const FAULT_INTERVAL = 37;
const DELIVERY_TIMEOUT_MS = 90_000;
/** Shows the whole thread in a few scroll steps. */
const READING_VIEWPORT = { width: 360, height: 4000 };

interface Phone {
  role: 'customer' | 'shopper';
  page: Page;
  orderId: string;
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

function createTexts({ role, sentTexts }: Phone, count: number): string[] {
  const texts = Array.from(
    { length: count },
    (_, index) => `${role} #${sentTexts.length + index + 1}`,
  );
  sentTexts.push(...texts);
  return texts;
}

function sendBurst(phone: Phone): Promise<void> {
  return phone.page.evaluate(
    ({ orderId, texts }) => window.tumakoHeadless.queueMessages(orderId, texts),
    { orderId: phone.orderId, texts: createTexts(phone, BURST_MESSAGE_COUNT) },
  );
}

async function typeMessages(phone: Phone): Promise<void> {
  for (const text of createTexts(phone, TYPED_MESSAGE_COUNT)) {
    await sendText(phone.page, text);
  }
}

function subscribeToThread({ page, orderId }: Phone): Promise<void> {
  return page.evaluate(id => window.tumakoHeadless.subscribeToThread(id), orderId);
}

async function restartPhone(phone: Phone): Promise<void> {
  await restartApp(phone.page);
  await subscribeToThread(phone);
}

async function showChat({ page, role }: Phone): Promise<void> {
  await page.evaluate(() => window.tumakoHeadless.renderScreens());
  await openChat(page, role);
}

/** Runs in the page. Scrolls from the end up to `firstText`, and returns the texts as laid out. */
async function readMessages(list: HTMLElement, firstText: string): Promise<string[]> {
  const waitForFrame = (): Promise<unknown> => new Promise(requestAnimationFrame);
  const listVisibleMessages = (): { element: Element; text: string }[] => {
    const bounds = list.getBoundingClientRect();
    return [...list.querySelectorAll('[dir="auto"]')]
      .map(element => ({
        element,
        text: element.textContent,
        top: element.getBoundingClientRect().top,
      }))
      .filter(({ text, top }) => text.includes('#') && top >= bounds.top && top < bounds.bottom)
      .sort((a, b) => a.top - b.top);
  };
  const readVisibleTexts = (): string[] => listVisibleMessages().map(({ text }) => text);
  const readSettledTexts = async (): Promise<string[]> => {
    const previousTexts = readVisibleTexts();
    // The list ignores a scroll event that closely follows the arrival of an older page.
    list.dispatchEvent(new Event('scroll'));
    await waitForFrame().then(waitForFrame).then(waitForFrame);
    const isLoading = list.querySelector('[aria-busy="true"]') !== null;
    const isSettled = !isLoading && String(readVisibleTexts()) === String(previousTexts);
    return isSettled && previousTexts.length > 0 ? previousTexts : readSettledTexts();
  };

  let texts = await readSettledTexts();
  while (texts[0] !== firstText) {
    listVisibleMessages()[0]?.element.scrollIntoView({ block: 'center' });
    const visibleTexts = await readSettledTexts();
    texts = [...visibleTexts.slice(0, visibleTexts.lastIndexOf(String(texts[0]))), ...texts];
  }
  return texts;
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
  const parties = await arrangeChat(server);
  const openPhone = async (role: Phone['role']): Promise<Phone> => {
    // Rendering each state of each message would take most of the test's time.
    const page = await openApp(parties[role], { device: { isHeadless: true } });
    const phone = { role, page, orderId: parties.orderId, sentTexts: [] };
    await injectRequestFaults(page);
    await subscribeToThread(phone);
    return phone;
  };
  const phones = await Promise.all([openPhone('customer'), openPhone('shopper')]);
  const [customer, shopper] = phones;
  const waitForDelivery = (): Promise<void> =>
    expect
      .poll(() => countStoredMessages(parties), { timeout: DELIVERY_TIMEOUT_MS })
      .toBe(customer.sentTexts.length + shopper.sentTexts.length);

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
  };

  for (const [name, fault] of Object.entries(faults)) {
    await test.step(name, async () => {
      await Promise.all(phones.map(sendBurst));
      await fault.start();
      await Promise.all(phones.map(sendBurst));
      await fault.end();
      await waitForDelivery();
    });
  }

  await test.step('a cut connection with the chat on screen', async () => {
    await Promise.all(phones.map(showChat));
    await goOffline(customer.page);
    await Promise.all(phones.map(typeMessages));
    await goOnline(customer.page);
    await waitForDelivery();
  });

  const storedTexts = await listStoredTexts(parties);
  expect(storedTexts).toHaveLength(MESSAGE_COUNT);
  for (const { role, page, sentTexts } of phones) {
    await test.step(`the ${role} sees every message in the stored order`, async () => {
      expect(storedTexts.filter(text => text.startsWith(role))).toEqual(sentTexts);
      const list = getMessageList(page);
      await expect(list.getByText(String(storedTexts.at(-1)), { exact: true })).toBeInViewport();
      await expect(list.getByText(/Sending|Waiting/)).toHaveCount(0);
      await page.setViewportSize(READING_VIEWPORT);

      expect(await list.evaluate(readMessages, String(storedTexts[0]))).toEqual(storedTexts);
    });
  }
});
