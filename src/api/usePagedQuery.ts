import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { truncatePages } from './cachePersistence';
import type { Page } from './types';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
}

export interface PagedQuery<Item> {
  items: Item[];
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Reloads the list from its first page. */
  refresh: () => Promise<unknown>;
}

export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  const { fetchPage, ...queryOptions } = options;
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...queryOptions,
    // The first page's parameter is null because undefined does not survive persistence.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function refresh() {
    // A refetch requests every loaded page in sequence.
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      options.queryKey,
      (data) => data && truncatePages(data, 1),
    );
    return query.refetch();
  }

  return { items, query, refresh };
}
