import { expect, type Locator, type Page } from '@playwright/test';

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Fills the `PhotoField` named `label` from the camera. */
export async function takePhoto(page: Page, label: string): Promise<void> {
  await pressButton(page, `Add photo: ${label}`);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
  await expect(page.getByRole('dialog')).toBeHidden();
}
