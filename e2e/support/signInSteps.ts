import type { Page } from '@playwright/test';

import { receiveSignInCode } from './accounts';
import type { TestServer } from './TestServer';

export async function submitPhone(page: Page, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Submits `phone` on the sign-in screen and resolves to the code that it is sent. */
export function submitPhoneForCode(page: Page, server: TestServer, phone: string): Promise<string> {
  return receiveSignInCode(server, phone, () => submitPhone(page, phone));
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}
