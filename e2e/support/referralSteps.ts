import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './pageSteps';

/** Starts on a product's screen, and ends on Checkout. */
export async function checkOutProduct(page: Page): Promise<void> {
  await pressButton(page, 'Add to cart');
  await page.getByRole('button', { name: 'View cart' }).click();
  await page.getByRole('button', { name: 'Check out' }).click();
}

export async function submitReferralCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Apply code' }).click();
}

/** Opens Promoter Stats from the other tab, and checks the totals named in `expectedTexts`. */
export async function expectResults(
  page: Page,
  expectedTexts: Record<string, string>,
): Promise<void> {
  await openTab(page, 'Promote');
  await openTab(page, 'Stats');
  for (const [name, expectedText] of Object.entries(expectedTexts)) {
    await expect(page.getByTestId(`results-${name}`)).toHaveText(expectedText);
  }
}
