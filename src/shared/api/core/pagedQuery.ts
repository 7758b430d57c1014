import type { TypedUseInfiniteQuery } from '@reduxjs/toolkit/query/react';

import type { AppThunk, RootState } from '@/shared/redux/types';

import type { CacheTag } from '../tagTypes';
import { baseApi, type ApiBaseQuery } from './baseApi';
import type { ApiRequest } from './sendRequest';

type Cursor = string | null;

export interface Page {
  items: unknown[];
  nextCursor: Cursor;
}

/** A generated query that takes `cursor`, such as `api.endpoints.listOrders`. */
interface ListEndpoint<Argument, Result> {
  name: string;
  Types: { QueryArg: Argument; ResultType: Result };
}

export interface PagedQuery<Argument, Result extends Page> {
  name: string;
  useInfiniteQuery: TypedUseInfiniteQuery<Result, Argument, Cursor, ApiBaseQuery>;
  selectPages(state: RootState, argument: Argument): Result[] | undefined;
  /** Applies `recipe` to a draft of the cached pages. Does nothing if none are cached. */
  updatePages(argument: Argument, recipe: (pages: Result[]) => void): AppThunk;
}

type RequestBuilder = (argument: object) => ApiRequest;

function getRequestBuilder(endpointName: string): RequestBuilder {
  let buildRequest: RequestBuilder | undefined;
  baseApi.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition: { query: RequestBuilder }) => {
        buildRequest = definition.query;
      },
    },
  });
  if (buildRequest === undefined) {
    throw new Error(`Endpoint ${endpointName} has no query function`);
  }
  return buildRequest;
}

/** Derives an infinite query that follows `nextCursor`. Read it with `usePagedList`. */
export function createPagedQuery<Argument extends { cursor?: Cursor }, Result extends Page>(
  listEndpoint: ListEndpoint<Argument, Result>,
  getTags: (argument: Argument) => CacheTag[],
): PagedQuery<Argument, Result> {
  const name = `${listEndpoint.name}Pages` as 'pages';
  const buildRequest = getRequestBuilder(listEndpoint.name);
  const { endpoints, util } = baseApi.injectEndpoints({
    // Fast Refresh evaluates the calling module again.
    overrideExisting: true,
    endpoints: build => ({
      [name]: build.infiniteQuery<Page, object, Cursor>({
        query: ({ queryArg, pageParam }) => buildRequest({ ...queryArg, cursor: pageParam }),
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
        providesTags: (_result, _error, argument) => getTags(argument as Argument),
      }),
    }),
  });

  const pagedQuery: PagedQuery<object, Page> = {
    name,
    useInfiniteQuery: endpoints[name].useInfiniteQuery,
    selectPages: (state, argument) => endpoints[name].select(argument)(state).data?.pages,
    updatePages: (argument, recipe) => dispatch => {
      dispatch(
        util.updateQueryData(name, argument, draft => {
          recipe(draft.pages);
        }),
      );
    },
  };
  // RTK Query's types need a literal endpoint name and concrete argument and result types.
  return pagedQuery as unknown as PagedQuery<Argument, Result>;
}
