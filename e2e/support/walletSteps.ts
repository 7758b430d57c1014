import type { Locator, Page } from '@playwright/test';

import { openTab, pressButton } from './pageSteps';

export function getAvailableBalance(page: Page): Locator {
  return page.getByTestId('available-balance');
}

/** From the Wallet tab, submits `amount`. The confirmation is left to `confirmWithdrawal`. */
export async function submitWithdrawal(page: Page, amount: string): Promise<void> {
  await pressButton(page, 'Withdraw');
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await page.getByRole('button', { name: /^Withdraw K/ }).click();
}

export async function confirmWithdrawal(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Send money' }).click();
}

/** Opens the Payment screen of the customer's only draft. */
export async function openDraftPayment(page: Page): Promise<void> {
  await openTab(page, 'Orders');
  await page.getByRole('button', { name: 'Pay now' }).click();
  await page.getByRole('heading', { name: 'Pay with' }).waitFor();
}
