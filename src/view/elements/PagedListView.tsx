import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radii,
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
  /** Shown after the last row of the last page. */
  footer?: ReactNode;
  /** The vertical space between rows. */
  gap?: SpacingName;
  /** Scrolls the rows behind the screen's header. For a list that is the screen's first child. */
  extendUnderHeader?: boolean;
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
  footer,
  gap = 'md',
  extendUnderHeader = false,
  ...listProps
}: PagedListViewProps<Item>): ReactNode {
  const { error, isLoadingMore, hasMore, refresh, loadMore } = list;
  const items = isAccessError(error) ? undefined : list.items;
  const isStale = items !== undefined && isRefreshError(error);
  const clearance = useBottomClearance();
  const topOverlap = extendUnderHeader ? spacing.md + radii.floating : spacing.sm;
  const refreshControl = useRefreshControl(refresh, topOverlap);
  const renderCell = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <View style={[styles.cell, { paddingBottom: spacing[gap] }]}>{renderItem(info)}</View>
    ),
    [gap, renderItem],
  );
  const placeholder = error ? <QueryError error={error} onRetry={refresh} /> : skeleton;

  return (
    <View style={[styles.container, { marginTop: -topOverlap }]}>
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
        contentContainerStyle={[styles.content, { paddingTop: topOverlap }]}
        ListHeaderComponent={
          <Stack>
            {isStale && <StaleContentBanner onRetry={refresh} />}
            {header}
            {/* Adds a gap above the rows only if the header renders anything. */}
            <View />
          </Stack>
        }
        ListEmptyComponent={<View style={styles.cell}>{items ? empty : placeholder}</View>}
        ListFooterComponent={
          <View style={{ paddingBottom: clearance + spacing.md }}>
            {!hasMore && Boolean(items?.length) && footer}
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
  container: { flex: 1, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  cell: { flexGrow: 1 },
});
