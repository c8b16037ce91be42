import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import orderBy from 'lodash/orderBy';

import { isNotFoundError } from './ApiError';

// The cache is serialized on the JavaScript thread, so its size is bounded.
const MAX_PERSISTED_QUERY_COUNT = 80;
const MAX_PERSISTED_PAGE_COUNT = 2;

/** Data whose refetch failed is still worth showing offline, unless the resource is gone. */
export function hasOfflineData(query: Query): boolean {
  return query.state.data !== undefined && !isNotFoundError(query.state.error);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function truncatePages<Page, Cursor>(
  data: InfiniteData<Page, Cursor>,
  pageCount: number,
): InfiniteData<Page, Cursor> {
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

/** Keeps the queries with `meta.isEssential`, then the most recently fetched ones. */
export function serializeCache(client: PersistedClient): string {
  const queries = orderBy(
    client.clientState.queries,
    [(query) => query.meta?.isEssential === true, (query) => query.state.dataUpdatedAt],
    ['desc', 'desc'],
  )
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        status: 'success',
        error: null,
        data: isInfiniteData(state.data)
          ? truncatePages(state.data, MAX_PERSISTED_PAGE_COUNT)
          : state.data,
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
