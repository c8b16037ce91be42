import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { type Page, type PagedQuery, usePagedQuery } from '@/api';
import type { paths } from '@/api/schema';
import { useFetchWithCatalog } from '@/features/catalog';

import type { Ad } from './types';

export type AdListParams = Omit<NonNullable<paths['/ads']['get']['parameters']['query']>, 'cursor'>;

export const adKeys = {
  all: ['ads'] as const,
  lists: ['ads', 'list'] as const,
  list: (params: AdListParams) => [...adKeys.lists, params] as const,
  detail: (adId: string) => ['ads', 'detail', adId] as const,
};

export function getAdPath(adId: string): string {
  // An id from a link is untrusted text.
  return `/ads/${encodeURIComponent(adId)}`;
}

export function useAdListQuery(params: AdListParams): PagedQuery<Ad> {
  const fetchWithCatalog = useFetchWithCatalog();
  return usePagedQuery({
    queryKey: adKeys.list(params),
    fetchPage: (cursor, signal) =>
      fetchWithCatalog<Page<Ad>>('/ads', { params: { ...params, cursor }, signal }),
  });
}

export function useAdQuery(adId: string) {
  const fetchWithCatalog = useFetchWithCatalog();
  return useQuery({
    queryKey: adKeys.detail(adId),
    queryFn: ({ signal }) => fetchWithCatalog<Ad>(getAdPath(adId), { signal }),
    // The ad may have been paused or removed since it was cached.
    staleTime: 0,
  });
}

/** Returns a function that opens Ad Detail, which renders `ad` before its own request completes. */
export function useOpenAd(): (ad: Ad) => void {
  const queryClient = useQueryClient();
  return (ad) => {
    queryClient.setQueryData(adKeys.detail(ad.id), ad);
    router.navigate(getAdPath(ad.id));
  };
}
