import { expect, type Locator, type Page } from '@playwright/test';

import { openTab } from './pageSteps';

/** Matches a product card's pressable area, whose name begins with the product's. */
export function getProductCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).first();
}

/** Adds a product from a card that is on the screen. */
export async function addToCart(page: Page, name: string, quantity = 1): Promise<void> {
  await page.getByRole('button', { name: `Add ${name} to cart` }).click();
  for (let count = 1; count < quantity; count++) {
    await page.getByRole('button', { name: `Increase ${name}` }).click();
  }
}

export async function searchFromHome(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: /^Search / }).click();
  await page.getByRole('searchbox').fill(query);
}

/** Starts on any tab, and ends on Order Tracking. */
export async function payForCart(page: Page): Promise<void> {
  await openTab(page, 'Cart');
  await page.getByRole('button', { name: 'Check out' }).click();
  await payAtCheckout(page);
}

/** Starts on Checkout, and ends on Order Tracking. */
export async function payAtCheckout(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Go to payment' }).click();
  await page.getByRole('button', { name: /^Pay K/ }).click();
  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Waiting for/ })).toBeVisible();
}

export async function openReviewEditor(page: Page, reference: string): Promise<void> {
  await openTab(page, 'Orders');
  await page.getByRole('button', { name: reference }).first().click();
  await page.getByRole('button', { name: /^Rate / }).click();
}

export async function fillReview(page: Page, starCount: number, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Tell others more' }).fill(text);
  await page.getByRole('radio', { name: `${starCount} star` }).click();
}
