import { expect, type Page } from '@playwright/test';

import type { TestServer } from './TestServer';

/** The account of server/dev/seed/verification.py. */
const SEED_ADMIN = { email: 'admin@tumako.example', password: 'development-only-password' };

export const DESKTOP_CONTEXT = { isMobile: false, viewport: { width: 1280, height: 960 } };

export async function signInToConsole(page: Page, server: TestServer): Promise<void> {
  await page.goto(`${server.url}/admin`);
  await page.getByLabel('Email').fill(SEED_ADMIN.email);
  await page.getByLabel('Password').fill(SEED_ADMIN.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

/** Opens a section from the console's menu and, given `searchText`, searches its list. */
export async function openConsoleSection(
  page: Page,
  section: string,
  searchText?: string,
): Promise<void> {
  await page.getByLabel('Sections').getByRole('link', { name: section }).click();
  await expect(page.getByRole('heading', { name: section, level: 1 })).toBeVisible();
  if (searchText !== undefined) {
    await page.getByRole('searchbox').fill(searchText);
    await page.getByRole('button', { name: 'Search' }).click();
    await page.waitForURL(/[?&]q=/);
  }
}
