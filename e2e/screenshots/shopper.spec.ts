import type { Page } from '@playwright/test';

import {
  arrangeRequest,
  buildPosition,
  captureListStates,
  captureScreen,
  createAccount,
  createEarner,
  expect,
  openTab,
  SAMPLE_REQUEST,
  SEED_PHONES,
  signIn,
  test,
  updateDevice,
} from '../support';

const CHILENJE = { lat: -15.4496, lng: 28.3379 };
const KAMWALA = { lat: -15.4285, lng: 28.2897 };
const POSITION = buildPosition(1200);

test.use({ isolatedServer: 'shopper_screenshots' });

async function switchOnline(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByRole('button', { name: /^Accept/ }).first()).toBeVisible();
}

// Runs before the tests that advance the clock, which would date a job tomorrow.
test('job list', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server, SEED_PHONES.shopper));
  const openList = (): Promise<void> => openTab(page, 'Jobs');

  await openList();
  await expect(page.getByText('Delivered').first()).toBeVisible();
  await captureScreen(page, 'job-list', 'default');
  await captureListStates(page, 'job-list', { apiPath: '/orders', openList });
});

test('shopper home', async ({ openApp, server }) => {
  // Cancels the seeded requests, whose age depends on when the template was built.
  await server.advanceClock(3600);
  const customer = await createAccount(server, { role: 'customer' });
  const shopper = await signIn(server, SEED_PHONES.shopper);
  await shopper.api.call('goOnline', { body: { role: 'shopper', ...POSITION } });
  await arrangeRequest('delivered', { customer, shopper });
  await shopper.api.call('goOffline', {});
  await arrangeRequest(
    'posted',
    { customer },
    {
      ...CHILENJE,
      storeType: 'supermarket',
      items: [...SAMPLE_REQUEST.items, ...SAMPLE_REQUEST.items, ...SAMPLE_REQUEST.items],
      budgetCapNgwee: 95_000,
    },
  );
  await server.advanceClock(240);
  await arrangeRequest('posted', { customer });
  await arrangeRequest(
    'posted',
    { customer },
    { ...KAMWALA, storeType: 'pharmacy', items: ['Panado', 'ORS sachets'], budgetCapNgwee: 15_000 },
  );
  await server.advanceClock(120);
  const page = await openApp(shopper, {
    device: { position: POSITION, locationPermission: 'denied' },
  });

  await expect(page.getByRole('button', { name: 'Go online' })).toBeVisible();
  await captureScreen(page, 'shopper-home', 'presence-offline');

  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByRole('button', { name: 'Allow location' })).toBeVisible();
  await captureScreen(page, 'shopper-home', 'location-denied');

  await updateDevice(page, { locationPermission: 'granted' });
  await switchOnline(page);
  await captureScreen(page, 'shopper-home', 'default');
  await captureListStates(page, 'shopper-home', { apiPath: '/offers' });
});

test('shopper home with a job, and battery help', async ({ openApp, server }) => {
  const customer = await createAccount(server, { role: 'customer' });
  const shopper = await createEarner(server);
  await arrangeRequest('shopping', { customer, shopper });
  await server.advanceClock(600);
  const page = await openApp(shopper);

  await expect(page.getByRole('button', { name: 'Continue job' })).toBeVisible();
  await captureScreen(page, 'shopper-home', 'active-job');

  await page.getByRole('button', { name: 'Stop this happening' }).click();
  await expect(page.getByRole('button', { name: 'Battery settings' })).toBeVisible();
  await captureScreen(page, 'battery-help', 'default');
});

test('shopper home before approval, and location consent', async ({ openApp, server }) => {
  const applicant = await createAccount(server, { role: 'shopper', name: 'Mercy Chilufya' });
  const page = await openApp(applicant);

  await expect(page.getByRole('button', { name: 'Apply now' })).toBeVisible();
  await captureScreen(page, 'shopper-home', 'not-approved');

  const approvedPage = await openApp(await createEarner(server, { isOnline: false }));
  await approvedPage.getByRole('button', { name: 'Go online' }).click();
  await expect(approvedPage.getByRole('button', { name: 'Agree and continue' })).toBeVisible();
  await captureScreen(approvedPage, 'location-consent', 'default');
});

test('courier home', async ({ openApp, server }) => {
  const customer = await createAccount(server, { role: 'customer' });
  for (const [index, pin] of [CHILENJE, KAMWALA].entries()) {
    const shopper = await createEarner(server, { position: buildPosition(400 - 1500 * index) });
    const { id: orderId } = await arrangeRequest('receipt_uploaded', { customer, shopper }, pin);
    await shopper.api.call('offerToCouriers', { orderId });
  }
  const page = await openApp(await signIn(server, SEED_PHONES.courier), {
    device: { position: POSITION },
  });

  await expect(page.getByRole('button', { name: 'Go online' })).toBeVisible();
  await captureScreen(page, 'courier-home', 'presence-offline');

  await switchOnline(page);
  await captureScreen(page, 'courier-home', 'default');
  await captureListStates(page, 'courier-home', { apiPath: '/offers' });
});
