import { expect, type Page } from '@playwright/test';

import { fillField, pressButton, takePhoto } from './pageSteps';

export async function markNextItemFound(page: Page, price: string): Promise<void> {
  await pressButton(page, 'Found');
  await fillField(page, 'Price', price);
  await pressButton(page, 'Save as found');
}

export async function fillSubstitute(page: Page, name: string, price: string): Promise<void> {
  await pressButton(page, 'Substitute');
  await fillField(page, 'What did you find?', name);
  await fillField(page, 'Price', price);
  await takePhoto(page, 'Photo (optional)');
}

/** Starts on Active Job, with every item marked. */
export async function uploadReceipt(page: Page, amount: string): Promise<void> {
  await pressButton(page, /^Add (a receipt|another)$/);
  await fillField(page, 'Receipt total', amount);
  await takePhoto(page, 'Photo of the receipt');
  await pressButton(page, 'Upload receipt');
}

/** Starts on the Handover screen. */
export async function confirmHandover(page: Page, courierCode: string): Promise<void> {
  await fillField(page, 'Courier code', courierCode);
  await takePhoto(page, 'Photo of the handover');
  await pressButton(page, 'Confirm handover');
}

/** Starts on the Delivery code screen, and resolves once the server has answered. */
export async function enterDeliveryCode(page: Page, code: string): Promise<void> {
  await expect(page.getByRole('textbox', { name: 'Delivery code' })).toBeEmpty();
  await fillField(page, 'Delivery code', code);
  await Promise.all([page.waitForResponse('**/deliver'), pressButton(page, 'Confirm delivery')]);
}

/** Returns the digits of the `CodeDisplay` named `label`. */
export async function readDisplayedCode(page: Page, label: string): Promise<string> {
  const display = page.getByRole('group', { name: `${label}:` });
  return (await display.innerText()).replace(/\D/g, '');
}
