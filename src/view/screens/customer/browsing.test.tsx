import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stubAddresses } from '@/shared/api/addresses.fixtures';
import { buildProduct, buildStore } from '@/shared/api/catalogue.fixtures';
import { requestFormChanged } from '@/shared/redux/requestDraftSlice';
import {
  createErrorResponse,
  createFakeServices,
  fakeApi,
  killApp,
  pressButton,
  renderScreen,
} from '@testing';

import { CustomerHomeScreen } from './CustomerHomeScreen';
import { ProductDetailScreen } from './ProductDetailScreen';
import { SearchScreen } from './SearchScreen';

const BREAD = buildProduct({ id: 'product-2', name: 'Bread', storeId: 'store-2' });
const KITWE = { name: 'Kitwe', lat: -12.7975, lng: 28.2091 };

function stubProducts(...items: object[]) {
  fakeApi.stub('GET /products', { items, nextCursor: null });
}

function stubEmptySearch() {
  fakeApi.stub('GET /products/search', { items: [], nextCursor: null });
  fakeApi.stub('GET /stores', { items: [], nextCursor: null });
}

function getFeedLatitude() {
  return Number(fakeApi.getRequests('GET /products').at(-1)?.query.lat);
}

beforeEach(() => {
  stubAddresses([]);
  fakeApi.stub('GET /stores', { items: [buildStore()], nextCursor: null });
  stubProducts(buildProduct({ stock: 2, isLowStock: true }), BREAD);
});

describe('Home', () => {
  test('lists products around the phone when no address is saved', async () => {
    await renderScreen(CustomerHomeScreen);

    expect(await screen.findByText('Near you')).toBeOnTheScreen();
    await waitFor(() => expect(getFeedLatitude()).toBe(-15.435));
  });

  test('lists products around a chosen neighbourhood when location is denied', async () => {
    fakeApi.stub('GET /config', { neighbourhoods: [KITWE] });
    const services = createFakeServices();
    services.location.setPermission('denied');
    await renderScreen(CustomerHomeScreen, { services });

    await pressButton('Choose my area');
    fireEvent.press(await screen.findByRole('radio', { name: 'Kitwe' }));

    await waitFor(() => expect(getFeedLatitude()).toBe(KITWE.lat));
  });

  test('offers no Add button for a sold-out product', async () => {
    stubProducts(buildProduct({ stock: 0 }));
    await renderScreen(CustomerHomeScreen);

    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Tomatoes to cart' })).toBeNull();
  });

  test('stops the quantity at the stock', async () => {
    await renderScreen(CustomerHomeScreen);

    await pressButton('Add Tomatoes to cart');
    await pressButton('Increase Tomatoes');

    expect(screen.getByRole('button', { name: 'Increase Tomatoes' })).toBeDisabled();
  });

  test.each([
    ['Keep my cart', 'Tomatoes'],
    ['Start new cart', 'Bread'],
  ])('asks before adding from another store: "%s" leaves %s', async (answer, name) => {
    const { store } = await renderScreen(CustomerHomeScreen);
    await pressButton('Add Tomatoes to cart');

    await pressButton('Add Bread to cart');
    await pressButton(answer);

    await waitFor(() => expect(store.getState().cart.items).toMatchObject([{ name }]));
  });

  test('keeps the cart across a restart', async () => {
    const app = await renderScreen(CustomerHomeScreen);
    await pressButton('Add Tomatoes to cart');

    await renderScreen(CustomerHomeScreen, { services: await killApp(app) });

    expect(await screen.findByRole('button', { name: 'Decrease Tomatoes' })).toBeOnTheScreen();
  });
});

describe('Search', () => {
  beforeEach(() => fakeApi.stub('GET /products/search', { items: [BREAD], nextCursor: null }));

  test('sends only the text at which typing paused', async () => {
    await renderScreen(SearchScreen);
    const field = screen.getByRole('searchbox');

    ['b', 'bre', ' bread '].forEach(text => fireEvent.changeText(field, text));

    expect(await screen.findByText('Bread')).toBeOnTheScreen();
    const queries = fakeApi.getRequests('GET /products/search').map(({ query }) => query.query);
    expect(new Set(queries)).toEqual(new Set(['bread']));
  });

  test('puts a search without results on the list for a shopper', async () => {
    stubEmptySearch();
    const { store } = await renderScreen(SearchScreen);
    await act(async () => store.dispatch(requestFormChanged({ itemList: 'salt, sugar' })));
    fireEvent.changeText(screen.getByRole('searchbox'), 'chikanda');

    await pressButton('Send a shopper');

    expect(store.getState().requestDraft.form.itemList).toBe('salt\nsugar\nchikanda');
  });

  test('offers a shopper after the last result', async () => {
    await renderScreen(SearchScreen);

    fireEvent.changeText(screen.getByRole('searchbox'), 'bream');

    expect(await screen.findByText(/Not what you need/)).toBeOnTheScreen();
  });

  test('offers to widen a search that found nothing in one category', async () => {
    stubEmptySearch();
    await renderScreen(SearchScreen, { params: { category: 'butchery' } });
    fireEvent.changeText(screen.getByRole('searchbox'), 'bread');

    await pressButton('Search all categories');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  test('lists a repeated search once, newest first', async () => {
    const { store } = await renderScreen(SearchScreen);
    const field = screen.getByRole('searchbox');

    for (const text of ['bread', 'kapenta', 'Bread', '']) {
      fireEvent.changeText(field, text);
      fireEvent(field, 'submitEditing');
    }

    expect(await screen.findByRole('button', { name: 'kapenta' })).toBeOnTheScreen();
    expect(store.getState().browsing.recentSearches).toEqual(['Bread', 'kapenta']);
  });
});

test('a removed product says so instead of offering Retry', async () => {
  fakeApi.stub('GET /products/:id', createErrorResponse(404, 'product_not_found'));
  await renderScreen(ProductDetailScreen, { params: { productId: 'product-1' } });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
