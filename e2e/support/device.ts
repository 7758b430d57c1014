import type { Page, Route } from '@playwright/test';

import type { DeviceActivity, DeviceState } from '../../dev/preview/PreviewHandle';

export function updateDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  return page.evaluate(state => window.tumakoPreview.updateDevice(state), changes);
}

export function getDeviceActivity(page: Page): Promise<DeviceActivity> {
  return page.evaluate(() => window.tumakoPreview.getActivity());
}

export async function waitForAppStart(page: Page): Promise<void> {
  await page.waitForFunction(() => 'tumakoPreview' in window);
}

/** Restarts the app with its stored session, cache and outbox. It also works while offline. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForAppStart(page);
}

/** Matches every request except those for the preview's files, which a phone has installed. */
function getRemoteUrlPattern(page: Page): RegExp {
  return new RegExp(`^http://(?!${new URL(page.url()).host}/)`);
}

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

export async function goOffline(page: Page): Promise<void> {
  await updateDevice(page, { isConnected: false });
  await page.route(getRemoteUrlPattern(page), abortRequest);
}

export async function goOnline(page: Page): Promise<void> {
  await page.unroute(getRemoteUrlPattern(page), abortRequest);
  await updateDevice(page, { isConnected: true });
}

/** Lets the next mutation of `apiPath` (a glob) reach the server, and loses its response. */
export async function dropNextResponse(page: Page, apiPath: string): Promise<void> {
  let isDropped = false;
  await page.route(`**${apiPath}`, async route => {
    if (isDropped || route.request().method() === 'GET') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
