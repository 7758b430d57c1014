import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, restartApp, test } from '../support';
import { arrangeChat, getMessageList, openChat, type ChatParties } from '../support/chat';

const ROUND_MESSAGE_COUNT = 100;
const BURST_MESSAGE_COUNT = ROUND_MESSAGE_COUNT / 4;
const FAULT_INTERVAL = 37;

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

async function listStoredTexts(parties: ChatParties, after = 0): Promise<string[]> {
  const { customer, orderId } = parties;
  const { items } = await customer.api.call('listMessages', { orderId, after, limit: 50 });
  const texts = items.map(({ text }) => String(text)).reverse();
  return items[0] ? [...texts, ...(await listStoredTexts(parties, items[0].sequence))] : [];
}

test.use({ isolatedServer: 'chat-delivery' });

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

  // Each fault strikes while the first burst is in flight, and lasts through the second.
  const faults = {
    'a cut connection': {
      start: () => goOffline(customer.page),
      end: () => goOnline(customer.page),
    },
    'an app restart with a full outbox': {
      start: () => goOffline(shopper.page),
      end: () => restartPhone(shopper).then(() => goOnline(shopper.page)),
    },
    'a server crash': { start: () => server.stopApi(), end: () => server.startApi() },
    'both apps restarting while sending': {
      start: () => Promise.all(phones.map(restartPhone)),
      end: () => Promise.all(phones.map(restartPhone)),
    },
    'a server restart while both are offline': {
      start: () => Promise.all(phones.map(({ page }) => goOffline(page))),
      end: () => Promise.all([server.restartApi(), ...phones.map(({ page }) => goOnline(page))]),
    },
  };

  async function expectBothToShow(expectedTexts: string[]): Promise<void> {
    for (const { page } of phones) {
      const list = getMessageList(page);
      await expect(list.getByText(String(expectedTexts.at(-1)), { exact: true })).toBeInViewport();
      await expect(list.getByText(/Sending|Waiting/)).toHaveCount(0);
      expect(await list.evaluate(readMessages, expectedTexts.length)).toEqual(expectedTexts);
      await page.getByRole('button', { name: /^Go to newest message/ }).click();
    }
  }

  for (const [name, fault] of Object.entries(faults)) {
    await test.step(name, async () => {
      await Promise.all(phones.map(sendBurst));
      await fault.start();
      await Promise.all(phones.map(sendBurst));
      await fault.end();

      await expect(async () => {
        // The bursts exceed the limit of 30 messages a minute, which this resets.
        await server.advanceClock(0);
        expect(await listStoredTexts(parties)).toHaveLength(customer.sentTexts.length * 2);
      }).toPass({ timeout: 120_000 });
      await expectBothToShow((await listStoredTexts(parties)).slice(-ROUND_MESSAGE_COUNT));
    });
  }

  const storedTexts = await listStoredTexts(parties);
  expect(storedTexts).toHaveLength(500);
  for (const { role, sentTexts } of phones) {
    expect(storedTexts.filter(text => text.startsWith(role))).toEqual(sentTexts);
  }
  await expectBothToShow(storedTexts);
});
