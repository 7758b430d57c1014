import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { Row, SkeletonGrid, Stack } from '@/design-system';

import { PagedListView, type PagedListResult } from './PagedListView';

type Pair<Item> = [Item, Item | undefined];

interface PagedGridViewProps<Item> {
  list: PagedListResult<Item>;
  renderItem: (info: { item: Item }) => ReactNode;
  keyExtractor: (item: Item) => string;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  extendUnderHeader?: boolean;
}

function groupInPairs<Item>(items: readonly Item[]): Pair<Item>[] {
  return items.flatMap<Pair<Item>>((item, index) => (index % 2 ? [] : [[item, items[index + 1]]]));
}

/**
 * A `PagedListView` in two columns. Each row is one list item, because FlashList's `numColumns`
 * overlaps rows after cells of unequal height change.
 */
export function PagedGridView<Item>({
  list,
  renderItem,
  keyExtractor,
  ...listProps
}: PagedGridViewProps<Item>): ReactNode {
  const [hasScrolled, setHasScrolled] = useState(false);
  const pairs = useMemo(() => list.items && groupInPairs(list.items), [list.items]);
  const renderPair = useCallback(
    ({ item: pair }: { item: Pair<Item> }) => (
      <Row align="stretch">
        {pair.map((item, columnIndex) => (
          <Stack key={columnIndex} flex>
            {item !== undefined && renderItem({ item })}
          </Stack>
        ))}
      </Row>
    ),
    [renderItem],
  );

  return (
    <PagedListView
      {...listProps}
      list={{ ...list, items: pairs }}
      renderItem={renderPair}
      keyExtractor={([firstItem]) => keyExtractor(firstItem)}
      skeleton={<SkeletonGrid />}
      // Each row downloads two pictures, so none is drawn ahead until the user scrolls.
      drawDistance={hasScrolled ? undefined : 0}
      onScroll={() => setHasScrolled(true)}
    />
  );
}
