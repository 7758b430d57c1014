import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  advanceRequest,
  arrangeRequest,
  buildPosition,
  createAccount,
  createEarner,
  expect,
  fillField,
  getDeviceActivity,
  pressButton,
  SEED_PHONES,
  signIn,
  test as baseTest,
  updateDevice,
} from '../support';
import { markNextItemFound } from '../support/jobSteps';
import { renderReceiptPhoto } from './receiptPhoto';
import { TrafficMeter } from './TrafficMeter';

const MAX_THUMBNAIL_BYTES = 8000;
const MAX_LOGO_BYTES = 3000;

const PERIOD_SECONDS = 300;
const PERIODS_PER_HOUR = 12;
const POSITIONS_PER_PERIOD = 10;
/** Over 500 m in each period, so that the app also refreshes its offers' distances. */
const STEP_METERS = 60;
const START_METERS = -3600;
/** Heartbeats follow real time: a 3-byte ping and a 7-byte pong every 25 seconds. */
const HEARTBEAT_BYTES_PER_HOUR = (3600 / 25) * 10;

const test = baseTest.extend<{ meter: TrafficMeter }>({
  meter: async ({ server }, provide) => {
    const meter = new TrafficMeter(new URL(server.url));
    await meter.start();
    await provide(meter);
    meter.stop();
  },
});

test.use({ serverSettings: { POSITION_CHANGES_PER_MINUTE: '120' } });

function reportSize(label: string, byteCount: number, maxKilobytes: number): void {
  console.log(`${label}: ${Math.round(byteCount / 1000)} KB (budget ${maxKilobytes} KB)`);
  expect(byteCount).toBeLessThanOrEqual(maxKilobytes * 1000);
}

/** Runs in the page. Resolves to the URLs of `images`. */
async function loadImages(images: HTMLImageElement[]): Promise<string[]> {
  images.forEach(image => image.setAttribute('loading', 'eager'));
  await Promise.all(images.map(image => image.decode()));
  return images.map(image => image.src);
}

async function sendPosition(page: Page, distanceMeters: number): Promise<void> {
  const [response] = await Promise.all([
    page.waitForResponse('**/presence/position'),
    updateDevice(page, { position: buildPosition(distanceMeters) }),
  ]);
  expect(await response.json()).toMatchObject({ isTrackingNeeded: true });
}

test('the first load of Customer Home', async ({ meter, openApp, server }) => {
  const customer = await signIn(server, SEED_PHONES.customer);
  const stores = await customer.api.call('listStores', buildPosition(0));
  const page = await openApp(customer, { apiUrl: meter.url });
  await expect(page.getByRole('button', { name: /^Add .* to cart/ }).first()).toBeVisible();
  // A phone loads every mounted image, also those below the fold.
  const imageUrls = await page.locator('img[src*="/media/"]').evaluateAll(loadImages);
  await page.waitForLoadState('networkidle');

  // Photos are larger than the seed's artwork, up to the server's limit for a thumbnail.
  let unusedByteCount = 0;
  for (const imageUrl of new Set(imageUrls)) {
    const { pathname, search } = new URL(imageUrl);
    const image = await (await page.request.get(`${server.url}${pathname}${search}`)).body();
    const isLogo = stores.items.some(({ logoUrl }) => logoUrl === pathname);
    unusedByteCount += (isLogo ? MAX_LOGO_BYTES : MAX_THUMBNAIL_BYTES) - image.length;
  }

  expect(imageUrls).not.toHaveLength(0);
  reportSize(`Customer Home with ${imageUrls.length} pictures`, meter.byteCount, 150);
  reportSize('The same with every thumbnail at its limit', meter.byteCount + unusedByteCount, 150);
});

test('an uploaded receipt', async ({ meter, openApp, server }, testInfo) => {
  const customer = await createAccount(server);
  const shopper = await createEarner(server);
  const order = await arrangeRequest('shopping', { customer, shopper }, { items: ['Groceries'] });
  const page = await openApp(shopper, { apiUrl: meter.url });
  const buffer = await renderReceiptPhoto(page);
  await pressButton(page, 'Continue job');
  await markNextItemFound(page, '380');
  await pressButton(page, 'Add a receipt');
  await fillField(page, 'Receipt total', '380');
  await pressButton(page, 'Add photo: Photo of the receipt');
  await pressButton(page, 'Choose from gallery');
  await page
    .getByLabel('Files on this computer')
    .setInputFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
  await pressButton(page, 'Use photo');

  const initialByteCount = meter.byteCount;
  await Promise.all([page.waitForResponse('**/receipts'), pressButton(page, 'Upload receipt')]);
  const uploadByteCount = meter.byteCount - initialByteCount;

  const { receipts } = await customer.api.call('getOrder', { orderId: order.id });
  const storedPhoto = await page.request.get(`${server.url}${receipts[0]?.imageUrl}`, {
    headers: { Authorization: `Bearer ${customer.token}` },
    failOnStatusCode: true,
  });
  await writeFile(testInfo.outputPath('receipt.jpg'), await storedPhoto.body());
  reportSize(`Upload of a ${(buffer.length / 1e6).toFixed(1)} MB photo`, uploadByteCount, 400);
});

// Last, because it advances the server's clock.
test('an hour online as a shopper', async ({ meter, openApp, server }) => {
  test.slow();
  const customer = await createAccount(server);
  const position = buildPosition(START_METERS);
  const shopper = await createEarner(server, { position });
  const page = await openApp(shopper, { apiUrl: meter.url, device: { position } });
  await expect.poll(async () => (await getDeviceActivity(page)).foregroundTasks).toHaveLength(1);

  let distanceMeters = START_METERS;
  for (let periodIndex = 0; periodIndex < PERIODS_PER_HOUR; periodIndex++) {
    await arrangeRequest('posted', { customer });
    const { id: orderId } = await arrangeRequest('posted', { customer });
    await expect
      .poll(async () => (await getDeviceActivity(page)).notifications.map(({ id }) => id))
      .toContainEqual(expect.stringContaining(orderId));
    for (let positionIndex = 0; positionIndex < POSITIONS_PER_PERIOD; positionIndex++) {
      distanceMeters += STEP_METERS;
      await sendPosition(page, distanceMeters);
    }
    await advanceRequest(orderId, 'cancelled', { customer });
    await server.advanceClock(PERIOD_SECONDS);
  }

  reportSize('An hour online', meter.byteCount + HEARTBEAT_BYTES_PER_HOUR, 300);
});
