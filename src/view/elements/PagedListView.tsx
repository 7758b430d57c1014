import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  SkeletonList,
  spacing,
  Spinner,
  Stack,
  useBottomClearance,
  useRefreshControl,
  type SpacingName,
} from '@/design-system';

import { isAccessError, isRefreshError, QueryError, StaleContentBanner } from './QueryError';

/** Without this, a row inserted at the top would land above the visible area. */
const CONTENT_POSITION = { disabled: true };
/** Rows within this many dp of the visible area are rendered, and download their pictures. */
const DRAW_DISTANCE = 250;

/** The part of `usePagedList`'s result that `PagedListView` reads. */
export interface PagedListResult<Item> {
  items: readonly Item[] | undefined;
  error: unknown;
  isLoadingMore: boolean;
  hasMore: boolean;
  refresh: () => unknown;
  loadMore: () => void;
}

interface PagedListViewProps<Item> extends Pick<
  FlashListProps<Item>,
  'drawDistance' | 'extraData' | 'getItemType' | 'onScroll' | 'testID'
> {
  list: PagedListResult<Item>;
  renderItem: (info: ListRenderItemInfo<Item>) => ReactElement | null;
  keyExtractor: (item: Item) => string;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactNode;
  /** The vertical space between rows. */
  gap?: SpacingName;
}

/**
 * A virtualised list with pull to refresh, paging, and its loading, empty and error states.
 * It is the last child of a `<Screen scroll={false}>`.
 */
export function PagedListView<Item>({
  list,
  renderItem,
  empty,
  skeleton = <SkeletonList />,
  drawDistance = DRAW_DISTANCE,
  header,
  gap = 'md',
  ...listProps
}: PagedListViewProps<Item>): ReactNode {
  const { error, isLoadingMore, hasMore, refresh, loadMore } = list;
  const items = isAccessError(error) ? undefined : list.items;
  const isStale = items !== undefined && isRefreshError(error);
  const clearance = useBottomClearance();
  const refreshControl = useRefreshControl(refresh);
  const renderCell = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <View style={[styles.cell, { paddingBottom: spacing[gap] }]}>{renderItem(info)}</View>
    ),
    [gap, renderItem],
  );
  const placeholder = error ? <QueryError error={error} onRetry={refresh} /> : skeleton;

  return (
    <View style={styles.container}>
      <FlashList
        drawDistance={drawDistance}
        {...listProps}
        data={items}
        renderItem={renderCell}
        onEndReached={loadMore}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Stack style={(Boolean(header) || isStale) && styles.header}>
            {isStale && <StaleContentBanner onRetry={refresh} />}
            {header}
          </Stack>
        }
        ListEmptyComponent={<View style={styles.cell}>{items ? empty : placeholder}</View>}
        ListFooterComponent={
          <View style={{ paddingBottom: clearance + spacing.md }}>
            {isLoadingMore && <Spinner />}
            {isStale && hasMore && <StaleContentBanner onRetry={loadMore} />}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends over the screen's margins, so that it does not clip the rows' shadows.
  container: { flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  cell: { flexGrow: 1 },
  header: { paddingBottom: spacing.md },
});
