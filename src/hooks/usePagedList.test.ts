import { act, waitFor } from '@testing-library/react-native';

import { notePages } from '@/shared/api/core/notes.fixtures';
import {
  createDeferred,
  createErrorResponse,
  fakeApi,
  killApp,
  renderAppHook,
  type FakeServices,
} from '@testing';

import { usePagedList } from './usePagedList';

const ARGUMENT = { author: 'Chanda' };
const FIRST_PAGE = { items: [{ id: '1' }, { id: '2' }], nextCursor: 'after-2' };
const LAST_PAGE = { items: [{ id: '3' }], nextCursor: null };

function stubPages(firstPage: unknown = FIRST_PAGE) {
  fakeApi.stub('GET /notes', ({ query }) => (query.cursor ? LAST_PAGE : firstPage));
}

async function renderList(services?: FakeServices) {
  const app = await renderAppHook(() => usePagedList(notePages, ARGUMENT), { services });
  const waitForIds = (...ids: string[]) =>
    waitFor(() => expect(app.result.current.items?.map(({ id }) => id)).toEqual(ids));
  await waitForIds('1', '2');
  return { ...app, waitForIds };
}

beforeEach(() => stubPages());

test('follows the cursor to the last page', async () => {
  const { result, waitForIds } = await renderList();

  await act(async () => result.current.loadMore());

  await waitForIds('1', '2', '3');
  expect(result.current.hasMore).toBe(false);
  expect(fakeApi.getRequests('GET /notes').map(({ query }) => query)).toContainEqual({
    ...ARGUMENT,
    cursor: 'after-2',
  });
});

test('loads a page that was requested during a refresh', async () => {
  const { result, waitForIds } = await renderList();
  const response = createDeferred();
  stubPages(response.promise);
  await act(async () => {
    result.current.refresh();
  });

  await act(async () => result.current.loadMore());
  await act(async () => response.resolve(FIRST_PAGE));

  await waitForIds('1', '2', '3');
});

test('a failed refresh keeps the rows and reports the error', async () => {
  const { result } = await renderList();
  stubPages(createErrorResponse(500, 'internal_server_error'));

  await act(() => result.current.refresh());

  expect(result.current).toMatchObject({ items: FIRST_PAGE.items, error: { status: 500 } });
});

test('shows the first page after a restart with no network', async () => {
  const app = await renderList();
  await act(async () => app.result.current.loadMore());
  await app.waitForIds('1', '2', '3');
  act(() => app.services.connectivity.setConnected(false));

  const { result } = await renderList(await killApp(app));

  expect(result.current.hasMore).toBe(true);
});

test('updatePages changes the cached rows', async () => {
  const { result, store } = await renderList();

  await act(async () =>
    store.dispatch(notePages.updatePages(ARGUMENT, pages => pages[0]?.items.pop())),
  );

  expect(result.current.items).toEqual([{ id: '1' }]);
});
