import { writeFile } from 'node:fs/promises';

import { test as baseTest, expect, type Page } from '@playwright/test';

import {
  DEVICE_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
  type DeviceState,
} from '../../dev/preview/PreviewHandle';
import type { Account } from './accounts';
import { DESKTOP_CONTEXT, signInToConsole } from './console';
import { waitForAppStart } from './device';
import { createPreviewServer, listenOnLoopback } from './previewServer';
import type { Environment } from './processes';
import { prepareForScreenshots } from './screenshots';
import { TestServer } from './TestServer';

const SERVER_TIMEOUT_MS = 180_000;
/** Chromium logs these for refused requests and cut connections, which tests cause on purpose. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket)/;

interface OpenAppOptions {
  device?: Partial<DeviceState>;
  /** The deep link that launches the app. */
  link?: string;
  /** A proxy to use instead of the server's own URL. */
  apiUrl?: string;
}

/** Opens the app on a device of its own, signed in as `account` or else signed out. */
export type OpenApp = (account?: Account | null, options?: OpenAppOptions) => Promise<Page>;

interface TestFixtures {
  openApp: OpenApp;
  /** The admin console in a desktop window, signed in. */
  consolePage: Page;
  serverReset: void;
}

interface WorkerFixtures {
  /** Each distinct name gets a new server and database: `test.use({ isolatedServer: 'expiry' })`. */
  isolatedServer: string;
  /** Environment variables for the server. Distinct values also get a new server. */
  serverSettings: Environment;
  server: TestServer;
  previewUrl: string;
}

/** Runs in the page before each load, and writes `entries` only on the first. */
function initializeStorage(entries: Record<string, string>): void {
  if (window.location.protocol === 'http:' && sessionStorage.length === 0) {
    Object.entries(entries).forEach(([key, value]) => sessionStorage.setItem(key, value));
  }
}

function collectErrors(page: Page, errors: string[]): void {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_MESSAGE.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  isolatedServer: ['', { scope: 'worker', option: true }],
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ isolatedServer: _isolatedServer, serverSettings }, provide) => {
      const server = await TestServer.create(serverSettings);
      try {
        await server.start();
        await provide(server);
      } finally {
        await server.stop();
      }
    },
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({}, provide) => {
      const previewServer = createPreviewServer();
      await provide(await listenOnLoopback(previewServer));
      previewServer.close();
    },
    { scope: 'worker' },
  ],

  serverReset: [
    async ({ server }, provide, testInfo) => {
      await server.startApi();
      await server.setProviderMode('succeed');
      await provide();
      const output = server.consumeOutput();
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('server.log'), output);
      }
    },
    { auto: true },
  ],

  consolePage: async ({ browser, server }, provide) => {
    const errors: string[] = [];
    const page = await (await browser.newContext(DESKTOP_CONTEXT)).newPage();
    collectErrors(page, errors);
    await signInToConsole(page, server);

    await provide(page);

    await page.context().close();
    expect(errors, 'errors in the console page').toEqual([]);
  },

  openApp: async ({ browser, previewUrl, server }, provide) => {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provide(async (account, { device = {}, link, apiUrl = server.url } = {}) => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      collectErrors(page, errors);
      await prepareForScreenshots(page);
      await page.addInitScript(initializeStorage, {
        [DEVICE_STORAGE_KEY]: JSON.stringify(device),
        ...(account && { [TOKEN_STORAGE_KEY]: account.token }),
      });
      await page.goto(
        `${previewUrl}/?${new URLSearchParams({ api: apiUrl, ...(link && { link }) })}`,
      );
      await waitForAppStart(page);
      return page;
    });

    await Promise.all(pages.map(page => page.context().close()));
    expect(errors, 'errors in the page').toEqual([]);
  },
});
