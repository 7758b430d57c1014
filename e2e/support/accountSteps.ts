import { expect, type Page } from '@playwright/test';

import { openTab } from './pageSteps';

export async function openProfileRow(page: Page, name: string): Promise<void> {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name }).click();
}

/** Opens the customer's `SAMPLE_REQUEST` and fills in its problem report, without sending it. */
export async function fillProblemReport(page: Page): Promise<void> {
  await openTab(page, /^Orders/);
  await page.getByRole('button', { name: /Market.*5 items/ }).click();
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'Damaged items' }).click();
  await page.getByLabel('Tell us what happened').fill('One heap of tomatoes arrived crushed.');
  await page.evaluate(() => window.tumakoPreview.setCameraSample('tomatoes'));
  for (const name of ['Photo (optional)', 'Take photo', 'Use photo']) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByRole('button', { name: 'Use photo' })).toBeHidden();
}

export async function sendProblemReport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('heading', { name: 'We are looking into it' })).toBeVisible();
}

export async function requestDeletion(page: Page): Promise<void> {
  await openProfileRow(page, 'Request data deletion');
  await expect(page.getByRole('heading', { name: 'Your data is yours' })).toBeVisible();
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByRole('heading', { name: 'Deletion requested' })).toBeVisible();
}
