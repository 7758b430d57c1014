import { expect, type Page } from '@playwright/test';

import type { SampleName } from '../../dev/preview/PreviewHandle';
import { openTab } from './pageSteps';

interface ProductInput {
  name: string;
  price: string;
  stock: string;
  photos?: SampleName[];
}

/** The pin sets itself from the device's position. */
export async function fillStoreForm(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Store name' }).fill(name);
  await page.getByRole('radio', { name: 'Fruit and veg' }).click();
  await expect(page.getByLabel('Map with a pin at its centre')).toBeAttached();
}

export async function fillProductForm(
  page: Page,
  { name, price, stock, photos = ['tomatoes'] }: ProductInput,
): Promise<void> {
  await page.evaluate(names => window.tumakoPreview.setGallerySelection(names), photos);
  await page.getByRole('button', { name: 'Gallery' }).click();
  await expect(page.getByText(`${photos.length} of 6`)).toBeVisible();
  await page.getByRole('textbox', { name: 'Product name' }).fill(name);
  await page.getByRole('textbox', { name: 'Price' }).fill(price);
  await page.getByRole('textbox', { name: 'In stock' }).fill(stock);
}

export async function openOrderStage(
  page: Page,
  stage: 'New' | 'Preparing' | 'Ready' | 'Done',
): Promise<void> {
  await openTab(page, 'Orders');
  await page.getByRole('radio', { name: stage }).click();
}

export function openVendorOrder(page: Page, reference = ''): Promise<void> {
  return page
    .getByRole('button', { name: new RegExp(`^Order ${reference}`) })
    .first()
    .click();
}
