import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type Request } from '@playwright/test';

import { IS_STRESS_PASS, ROOT_DIRECTORY } from './environment';

const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  IS_STRESS_PASS ? 'screenshots/stress' : 'screenshots',
);

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];

const STATUS_BAR_HEIGHT = 24;

const pendingMediaRequests = new WeakMap<Page, Set<Request>>();

/** Adds a status bar inset, tracks media downloads and, in the stress pass, enlarges the text. */
export async function prepareForScreenshots(page: Page): Promise<void> {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: STATUS_BAR_HEIGHT },
  });

  const requests = new Set<Request>();
  pendingMediaRequests.set(page, requests);
  // The preview downloads private images with fetch; API calls and the socket use XMLHttpRequest.
  page.on('request', request => request.resourceType() === 'fetch' && requests.add(request));
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  page.on('response', response => response.ok() || requests.delete(response.request()));
  page.on('domcontentloaded', () => requests.clear());

  if (IS_STRESS_PASS) {
    await page.addInitScript(() =>
      window.addEventListener('DOMContentLoaded', () =>
        document.body.style.setProperty('text-size-adjust', '130%'),
      ),
    );
  }
}

/** Runs in the page. Resolves once fonts and visible images are loaded and painted. */
async function waitForPaint(): Promise<void> {
  await document.fonts.ready;
  const visibleImages = [...document.images].filter(image => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    return bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
  });
  // A lazy image that an ancestor clips would never load.
  visibleImages.forEach(image => image.setAttribute('loading', 'eager'));
  await Promise.allSettled(visibleImages.map(image => image.decode()));
  await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

async function waitForImages(page: Page): Promise<void> {
  await page.evaluate(waitForPaint);
  await expect.poll(() => pendingMediaRequests.get(page)?.size ?? 0).toBe(0);
  await page.evaluate(waitForPaint);
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode analyses in the page itself, without opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.any[0]?.message} ${node.html}`),
  );
}

/** Writes `SCREEN--STATE--THEME.png` in both themes, and checks contrast and labels in each. */
export async function captureScreen(page: Page, screen: string, state = 'default'): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    const name = `${screen}--${state}--${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await waitForImages(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      animations: 'disabled',
    });
    expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
  }
}
