import type { SkipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { toApiError, type ApiError } from '@/shared/api/core/apiError';
import type { Page, PagedQuery } from '@/shared/api/core/pagedQuery';

export interface PagedList<Result extends Page> {
  /** The rows of every loaded page, or undefined until the first page has loaded. */
  items: Result['items'] | undefined;
  /** For fields that a response carries beside its rows, such as totals. */
  firstPage: Result | undefined;
  error: ApiError | undefined;
  isLoading: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  refresh: () => Promise<void>;
  loadMore: () => void;
}

/** Reads a query from `createPagedQuery`. Opening and refreshing fetch only the first page. */
export function usePagedList<Argument extends object, Result extends Page>(
  pagedQuery: PagedQuery<Argument, Result>,
  argument: NoInfer<Argument> | SkipToken,
): PagedList<Result>;
export function usePagedList(
  pagedQuery: PagedQuery<object, Page>,
  argument: object | SkipToken,
): PagedList<Page> {
  const query = pagedQuery.useInfiniteQuery(argument, { refetchCachedPages: false });
  const { currentData, fetchNextPage, hasNextPage, isFetching, isUninitialized, refetch } = query;
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);

  const items = useMemo(() => currentData?.pages.flatMap(page => page.items), [currentData]);

  const refresh = useCallback(async () => {
    if (!isUninitialized) {
      await refetch();
    }
  }, [isUninitialized, refetch]);

  // A list reports its end only once, so a request made during a refetch is deferred.
  const { isFetchingNextPage } = query;
  const loadMore = useCallback(
    () => setIsNextPageRequested(hasNextPage && !isFetchingNextPage),
    [hasNextPage, isFetchingNextPage],
  );
  useEffect(() => {
    if (isNextPageRequested && !isFetching) {
      setIsNextPageRequested(false);
      fetchNextPage();
    }
  }, [fetchNextPage, isFetching, isNextPageRequested]);

  return {
    items,
    firstPage: currentData?.pages[0],
    error: query.isError ? toApiError(query.error) : undefined,
    isLoading: isFetching && items === undefined,
    isLoadingMore: isFetchingNextPage,
    hasMore: hasNextPage,
    refresh,
    loadMore,
  };
}
