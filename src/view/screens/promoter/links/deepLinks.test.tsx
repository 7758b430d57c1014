import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildUser,
  createErrorResponse,
  createFakeServices,
  fakeApi,
  killApp,
  NETWORK_FAILURE,
  pressButton,
  TEST_TOKEN,
} from '@testing';
import { renderApp } from '@testing/renderApp';

import { navigationRef } from '@/navigation';
import { LINK } from '@/shared/api/referrals.fixtures';
import { selectCurrentRole } from '@/shared/api/roles';
import { startSession } from '@/shared/redux/sessionLifecycle';
import type { User } from '@/shared/redux/sessionSlice';

const LINK_ROUTE = 'GET /referral-links/:code';
const CLICK_ROUTE = 'POST /referral-links/:code/clicks';
const PAGE_CLICK_ID = '0b9f6d1e-5c1a-4a53-9d0e-3f2b7c8a6e41';

function launchFromLink(user?: User | null) {
  const services = createFakeServices();
  services.deepLinks.initialUrl = `tumako://r/${LINK.code}?click=${PAGE_CLICK_ID}`;
  return renderApp({ services, user });
}

function waitForProduct() {
  return waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ProductDetail',
      params: { productId: LINK.productId },
    }),
  );
}

beforeEach(() => {
  fakeApi.stub(LINK_ROUTE, LINK);
  fakeApi.stub(CLICK_ROUTE, {});
  fakeApi.stub('PATCH /me', buildUser());
});

test('a link that launches the app opens its product and records one click', async () => {
  await launchFromLink();

  await waitForProduct();
  await waitFor(() =>
    expect(fakeApi.getRequests(CLICK_ROUTE)).toMatchObject([
      { body: { pageClickId: PAGE_CLICK_ID } },
    ]),
  );
});

test("a promoter's own link opens in the customer role and says that it earns nothing", async () => {
  fakeApi.stub(LINK_ROUTE, { ...LINK, isOwn: true });
  const { services, store } = await renderApp({ user: buildUser({ lastRole: 'promoter' }) });

  await act(async () => services.deepLinks.openUrl(LINK.url));

  await waitForProduct();
  expect(selectCurrentRole(store.getState())).toBe('customer');
  expect(await screen.findByText(/This is your own link/)).toBeOnTheScreen();
});

test('a link opened while signed out survives a restart and opens after sign-in', async () => {
  const firstRun = await launchFromLink(null);
  await screen.findByText(/we will open the product/);
  const { store } = await renderApp({ services: await killApp(firstRun), user: null });

  await act(async () => store.dispatch(startSession({ token: TEST_TOKEN, user: buildUser() })));

  await waitForProduct();
  await waitFor(() => expect(fakeApi.getRequests(CLICK_ROUTE)).toHaveLength(1));
});

test('a link that failed to load opens on Retry', async () => {
  fakeApi.stub(LINK_ROUTE, NETWORK_FAILURE);
  await launchFromLink();
  await screen.findByText('Shared with you');
  await screen.findByRole('button', { name: 'Retry' });

  fakeApi.stub(LINK_ROUTE, LINK);
  await pressButton('Retry');

  await waitForProduct();
});

test('an unknown code is explained', async () => {
  fakeApi.stub(LINK_ROUTE, createErrorResponse(404, 'referral_link_not_found'));

  await launchFromLink();

  expect(await screen.findByText('We can’t find this link')).toBeOnTheScreen();
});
