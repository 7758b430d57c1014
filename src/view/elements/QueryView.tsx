import type { ReactNode } from 'react';

import { SkeletonList } from '@/design-system';

import { isAccessError, isRefreshError, QueryError, StaleContentBanner } from './QueryError';

/** The part of an RTK Query hook's result that `QueryView` reads. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  /** Shown when `isEmpty` returns true. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `query` as a skeleton, an error with Retry, an empty state, or its (cached) content. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList heroHeight={140} rowCount={3} />,
  empty,
  isEmpty,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { currentData, refetch } = query;
  const error = query.isError ? query.error : undefined;

  if (currentData === undefined || isAccessError(error)) {
    return error ? <QueryError error={error} onRetry={refetch} /> : skeleton;
  }
  return (
    <>
      {isRefreshError(error) && <StaleContentBanner onRetry={refetch} />}
      {isEmpty?.(currentData) ? empty : children(currentData)}
    </>
  );
}
