import { fireEventAsync, screen } from '@testing-library/react-native';
import { fakeApi, pressButton, renderScreen } from '@testing';

import type { LinkStats } from '@/shared/api';

import { buildLinkStats, buildStats, LINK } from '@/shared/api/referrals.fixtures';
import { PromoterStatsScreen } from './PromoterStatsScreen';

function renderStats(items: LinkStats[] = [buildLinkStats()]) {
  fakeApi.stub('GET /promoter/links', { items, nextCursor: null });
  fakeApi.stub('GET /promoter/stats', ({ query }) => buildStats(Number(query.dayCount)));
  return renderScreen(PromoterStatsScreen);
}

test('shows clicks, orders, conversion and the commission at each stage', async () => {
  await renderStats();

  expect(await screen.findByTestId('results-clicks')).toHaveTextContent('40');
  expect(screen.getByTestId('results-orders')).toHaveTextContent('6');
  expect(screen.getByTestId('results-conversion')).toHaveTextContent('15%');
  expect(screen.getByTestId('results-awaitingDeliveryNgwee')).toHaveTextContent('K18');
  expect(screen.getByTestId('results-pendingNgwee')).toHaveTextContent('K36');
  expect(screen.getByTestId('results-availableNgwee')).toHaveTextContent('K54');
});

test('switches the chart to 30 days', async () => {
  await renderStats();

  await fireEventAsync.press(await screen.findByRole('radio', { name: '30 days' }));

  expect(await screen.findByText('K300')).toBeOnTheScreen();
});

test("a link's sheet shows its rate and code", async () => {
  await renderStats();

  await pressButton(/Forest honey/);

  expect(screen.getByText(`15% commission · Code ${LINK.code}`)).toBeOnTheScreen();
});

test("a link's sheet shares it again", async () => {
  const { services } = await renderStats();

  await pressButton(/Forest honey/);
  await pressButton('Share');

  expect(services.shareSheet.history).toEqual([expect.stringContaining(LINK.url)]);
});

test('a link to a deleted product says so and cannot be shared', async () => {
  await renderStats([buildLinkStats({ availability: 'deleted' })]);

  await pressButton(/No longer sold/);

  expect(await screen.findByText('Earned from this link')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('without links, leads to the catalogue', async () => {
  const { navigationActions } = await renderStats([]);

  await pressButton('Find a product to share');

  expect(navigationActions).toMatchObject([{ payload: { name: 'PromoterCatalogue' } }]);
});

test('omits the chart until a commission has been earned', async () => {
  const stats = buildStats();
  const totals = { ...stats.totals, pendingNgwee: 0, availableNgwee: 0 };
  fakeApi.stub('GET /promoter/links', { items: [buildLinkStats()], nextCursor: null });
  fakeApi.stub('GET /promoter/stats', { ...stats, totals });

  await renderScreen(PromoterStatsScreen);

  await screen.findByText('Awaiting delivery');
  expect(screen.queryByRole('slider')).toBeNull();
});
