import { expect, type Page, type Request, type Route } from '@playwright/test';

import { goOffline, goOnline, restartApp } from './device';
import { getVisibleText } from './pageSteps';
import { captureScreen } from './screenshots';

interface ListStateOptions {
  /** The path of the GET request that fills the list, without its query. */
  apiPath: string | RegExp;
  /** Navigates from the app's first screen to the list. It must not wait for the list's rows. */
  openList?: () => Promise<unknown>;
  /** Derives the empty response from the real one. Null skips the `empty` state. */
  buildEmptyBody?: ((body: object) => object) | null;
}

const SERVER_ERROR = { code: 'internal_server_error', message: 'Injected by captureListStates' };

function removeItems(body: object): object {
  return { ...body, items: [], nextCursor: null };
}

async function restartWithoutCache(page: Page): Promise<void> {
  const initScript = await page.addInitScript(() =>
    Object.keys(sessionStorage)
      .filter(key => /:account:.+:api$/.test(key))
      .forEach(key => sessionStorage.removeItem(key)),
  );
  await restartApp(page);
  await initScript.dispose();
}

/**
 * Captures the states `offline`, `loading`, `error` and `empty` of the list that `page` is showing.
 * It restarts the app and leaves the list empty, so call it last.
 */
export async function captureListStates(
  page: Page,
  screen: string,
  { apiPath, openList, buildEmptyBody = removeItems }: ListStateOptions,
): Promise<void> {
  const isListUrl = ({ pathname }: URL): boolean =>
    typeof apiPath === 'string' ? pathname === apiPath : apiPath.test(pathname);
  const isListRequest = (request: Request): boolean => isListUrl(new URL(request.url()));
  const retryButton = page.getByRole('button', { name: 'Retry' }).first();

  await goOffline(page);
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await captureScreen(page, screen, 'offline');
  await goOnline(page);

  let releaseResponses = (): void => {};
  const responsesReleased = new Promise<void>(resolve => {
    releaseResponses = resolve;
  });
  let buildOverrides = (_body: object): object => ({ status: 500, json: SERVER_ERROR });
  const overrideResponse = async (route: Route): Promise<void> => {
    await responsesReleased;
    const response = await route.fetch();
    await route.fulfill({ response, ...buildOverrides(await response.json()) });
  };
  await page.route(isListUrl, overrideResponse);

  await restartWithoutCache(page);
  await openList?.();
  await expect(page.getByLabel('Loading').filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, screen, 'loading');

  releaseResponses();
  // The query repeats after the socket connects, which replaces the button.
  await expect(() => retryButton.scrollIntoViewIfNeeded()).toPass();
  await captureScreen(page, screen, 'error');

  if (buildEmptyBody) {
    buildOverrides = body => ({ json: buildEmptyBody(body) });
    await Promise.all([page.waitForEvent('requestfinished', isListRequest), retryButton.click()]);
    await expect(retryButton).toBeHidden();
    await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
    await captureScreen(page, screen, 'empty');
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
