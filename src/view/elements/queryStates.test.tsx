import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/design-system';
import { renderElement } from '@testing';

import { PagedListView } from './PagedListView';
import { QueryView } from './QueryView';

const NETWORK_ERROR = { status: null, code: 'network_error', message: '' };
const SERVER_ERROR = { status: 500, code: 'internal_server_error', message: '' };
const NOT_FOUND_ERROR = { status: 404, code: 'not_found', message: '' };

interface SubjectProps {
  items?: string[];
  error?: object;
  onRetry?: () => void;
}

function QuerySubject({ items, error, onRetry = jest.fn() }: SubjectProps) {
  return (
    <QueryView
      query={{ currentData: items, error, isError: error !== undefined, refetch: onRetry }}
      isEmpty={data => data.length === 0}
      empty={<Text>No items</Text>}
    >
      {data => <Text>{data.join()}</Text>}
    </QueryView>
  );
}

function ListSubject({ items, error, onRetry = jest.fn() }: SubjectProps) {
  return (
    <PagedListView
      list={{
        items,
        error,
        isLoadingMore: false,
        hasMore: false,
        refresh: onRetry,
        loadMore: jest.fn(),
      }}
      keyExtractor={item => item}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>No items</Text>}
    />
  );
}

describe.each([
  ['QueryView', QuerySubject],
  ['PagedListView', ListSubject],
])('%s', (_name, Subject) => {
  test('shows a skeleton while loading', async () => {
    await renderElement(<Subject />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows the empty state for an empty result', async () => {
    await renderElement(<Subject items={[]} />);

    expect(screen.getByText('No items')).toBeOnTheScreen();
  });

  test('offers Retry after a failed load', async () => {
    const onRetry = jest.fn();
    await renderElement(<Subject error={SERVER_ERROR} onRetry={onRetry} />);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });

  test('shows only the cached content while offline', async () => {
    await renderElement(<Subject items={['Bread']} error={NETWORK_ERROR} />);

    expect(screen.getByText('Bread')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('marks cached content as out of date after a server error', async () => {
    await renderElement(<Subject items={['Bread']} error={SERVER_ERROR} />);

    expect(screen.getByText('Bread')).toBeOnTheScreen();
    expect(screen.getByText(/out of date/)).toBeOnTheScreen();
  });

  test('hides cached content that the user may no longer read', async () => {
    await renderElement(<Subject items={['Bread']} error={NOT_FOUND_ERROR} />);

    expect(screen.queryByText('Bread')).toBeNull();
  });
});
