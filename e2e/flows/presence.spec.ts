import type { Page } from '@playwright/test';

import {
  advanceRequest,
  arrangeRequest,
  createAccount,
  createEarner,
  expect,
  getDeviceActivity,
  goOffline,
  goOnline,
  openTab,
  restartApp,
  test,
  updateDevice,
} from '../support';

// No seeded request is within range of these.
const NDOLA = { lat: -12.9702, lng: 28.6337 };
const KITWE = { lat: -12.7975, lng: 28.2091 };

test.use({ isolatedServer: 'presence' });

function expectForegroundTasks(page: Page, tasks: string[]): Promise<void> {
  return expect.poll(async () => (await getDeviceActivity(page)).foregroundTasks).toEqual(tasks);
}

test('offers follow a shopper from going online to being set offline', async ({
  openApp,
  server,
}) => {
  const customer = await createAccount(server, { role: 'customer' });
  const shopper = await createEarner(server, { isOnline: false });
  const page = await openApp(shopper, {
    device: { position: NDOLA, locationPermission: 'blocked' },
  });
  const onlineSwitch = page.getByRole('switch', { name: 'Online' });

  await test.step('a blocked permission keeps them offline until it is granted', async () => {
    await onlineSwitch.click();
    await page.getByRole('button', { name: 'Agree and continue' }).click();
    await page.getByRole('button', { name: 'Open settings' }).click();
    await expect(onlineSwitch).not.toBeChecked();
    await updateDevice(page, { locationPermission: 'granted' });
    await onlineSwitch.click();
    await expect(page.getByRole('heading', { name: 'No requests right now' })).toBeVisible();
    await expect(page.getByText('Location is blocked')).toBeHidden();
    await expectForegroundTasks(page, ['locationSharing']);
  });

  const { id: orderId } = await arrangeRequest('posted', { customer }, NDOLA);
  const offer = page.getByTestId(`offer-${orderId}`);

  await test.step('a paid request arrives with a notification', async () => {
    await expect(offer).toBeVisible();
    expect((await getDeviceActivity(page)).notifications).toContainEqual(
      expect.objectContaining({ title: 'New request: earn K36' }),
    );
  });

  await test.step('it leaves out of range, and returns in range', async () => {
    await updateDevice(page, { position: KITWE });
    await expect(offer).toBeHidden();
    await updateDevice(page, { position: NDOLA });
    await expect(offer).toBeVisible();
  });

  await test.step('it leaves when another shopper takes it', async () => {
    const otherShopper = await createEarner(server, { name: 'Luyando Moonga', position: NDOLA });
    await otherShopper.api.call('acceptRequest', { orderId });
    await expect(offer).toBeHidden();
  });

  await test.step('ten minutes without a position set them offline', async () => {
    await goOffline(page);
    await server.advanceClock(600);
    await goOnline(page);
    await expect(page.getByText('We set you offline')).toBeVisible();
    await expect(onlineSwitch).not.toBeChecked();
    await expectForegroundTasks(page, []);
  });
});

test('a job is tracked while offline and after a restart, until it ends', async ({
  openApp,
  server,
}) => {
  const customer = await createAccount(server, { role: 'customer' });
  const shopper = await createEarner(server, { position: KITWE });
  const { id: orderId } = await arrangeRequest('delivering', { customer, shopper }, KITWE);
  const page = await openApp(shopper, { device: { position: KITWE } });

  await page.getByRole('switch', { name: 'Online', checked: true }).click();
  await expect.poll(() => shopper.api.call('getPresence')).toMatchObject({ online: false });
  await restartApp(page);
  await expect(page.getByRole('button', { name: 'Continue job' })).toBeVisible();
  await expectForegroundTasks(page, ['locationSharing']);

  const position = { ...KITWE, lat: KITWE.lat + 0.01 };
  await updateDevice(page, { position });
  await expect.poll(() => customer.api.call('getOrder', { orderId })).toMatchObject({ position });

  await advanceRequest(orderId, 'delivered', { customer, shopper });
  await expect(page.getByRole('group', { name: 'Earned today: K36' })).toBeVisible();
  await expectForegroundTasks(page, []);
  await openTab(page, 'Jobs');
  await expect(page.getByRole('button', { name: /^Market/ })).toContainText('Delivered');
});
