import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, fakeApi, pressButton, renderScreen, setConnected } from '@testing';

import { buildStats, LINK, PRODUCT } from '@/shared/api/referrals.fixtures';
import { PromoterCatalogueScreen } from './PromoterCatalogueScreen';

const PRODUCTS_ROUTE = 'GET /promoter/products';
const CREATE_ROUTE = 'POST /referral-links';

beforeEach(() => {
  fakeApi.stub('GET /promoter/stats', buildStats());
  fakeApi.stub(PRODUCTS_ROUTE, { items: [PRODUCT], nextCursor: null });
  fakeApi.stub(CREATE_ROUTE, LINK);
});

test("shows each product's rate and earning", async () => {
  await renderScreen(PromoterCatalogueScreen);

  expect(await screen.findByText('You earn K18 each')).toBeOnTheScreen();
  expect(screen.getByText('15%')).toBeOnTheScreen();
});

test("shows the week's earnings", async () => {
  await renderScreen(PromoterCatalogueScreen);

  expect(await screen.findByText('K70 earned this week')).toBeOnTheScreen();
});

test('Share creates the link and opens the share sheet with a message', async () => {
  const { services } = await renderScreen(PromoterCatalogueScreen);

  await pressButton('Share Forest honey');

  expect(fakeApi.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { productId: PRODUCT.id } }]);
  expect(services.shareSheet.history).toEqual([
    `Forest honey for K120 at Mwansa & Sons. Order on Tumako and have it delivered:\n${LINK.url}`,
  ]);
});

test('Copy link uses an existing link without a request', async () => {
  fakeApi.stub(PRODUCTS_ROUTE, { items: [{ ...PRODUCT, linkUrl: LINK.url }], nextCursor: null });
  const { services } = await renderScreen(PromoterCatalogueScreen);

  await pressButton('Copy link to Forest honey');

  expect(services.clipboard.history).toEqual([LINK.url]);
  expect(fakeApi.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a new link can be shared again without a connection', async () => {
  fakeApi.stub(CREATE_ROUTE, () => {
    fakeApi.stub(PRODUCTS_ROUTE, { items: [{ ...PRODUCT, linkUrl: LINK.url }], nextCursor: null });
    return LINK;
  });
  const { services } = await renderScreen(PromoterCatalogueScreen);
  await pressButton('Copy link to Forest honey');
  await screen.findByText('Link copied');
  // RTK Query tells components about a cache update on the next frame.
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
  await setConnected(services, false);

  await pressButton('Share Forest honey');

  expect(services.shareSheet.history).toEqual([expect.stringContaining(LINK.url)]);
});

test("a product's sheet shows its description", async () => {
  fakeApi.stub('GET /products/:id', { ...PRODUCT, description: 'From Kabompo' });
  await renderScreen(PromoterCatalogueScreen);

  await pressButton(/^Forest honey/);

  expect(await screen.findByText('From Kabompo')).toBeOnTheScreen();
});

test('a product whose link is refused leaves the list', async () => {
  fakeApi.stub(CREATE_ROUTE, () => {
    fakeApi.stub(PRODUCTS_ROUTE, { items: [], nextCursor: null });
    return createErrorResponse(404, 'product_not_found');
  });
  await renderScreen(PromoterCatalogueScreen);

  await pressButton('Share Forest honey');

  expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
});

test('a refused link is explained and nothing is shared', async () => {
  fakeApi.stub(CREATE_ROUTE, createErrorResponse(409, 'no_commission'));
  const { services } = await renderScreen(PromoterCatalogueScreen);

  await pressButton('Share Forest honey');

  expect(await screen.findByText(/no longer pays commission/)).toBeOnTheScreen();
  expect(services.shareSheet.history).toEqual([]);
});

test('sends the search text, the category and the sort together', async () => {
  await renderScreen(PromoterCatalogueScreen);

  await fireEventAsync.changeText(screen.getByLabelText('Search products'), ' honey ');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Groceries' }));
  await pressButton('Sort products');
  await fireEventAsync.press(await screen.findByRole('radio', { name: /Highest rate/ }));

  await waitFor(() =>
    expect(fakeApi.getRequests(PRODUCTS_ROUTE).at(-1)?.query).toMatchObject({
      query: 'honey',
      category: 'groceries',
      sort: 'rate',
    }),
  );
});
