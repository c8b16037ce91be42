import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { apiClient, type Page, type PagedQuery, usePagedQuery } from '@/api';
import type { paths } from '@/api/schema';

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
  return usePagedQuery({
    queryKey: adKeys.list(params),
    fetchPage: async (cursor, signal) =>
      (await apiClient.get<Page<Ad>>('/ads', { params: { ...params, cursor }, signal })).data,
  });
}

export function useAdQuery(adId: string) {
  return useQuery({
    queryKey: adKeys.detail(adId),
    queryFn: async ({ signal }) => (await apiClient.get<Ad>(getAdPath(adId), { signal })).data,
    // The ad may have been paused or removed since it was cached.
    staleTime: 0,
  });
}

/** Returns a function that opens Ad Detail, which renders `ad` before its own request completes. */
export function useOpenAd(): (ad: Ad) => void {
  const queryClient = useQueryClient();
  return (ad) => {
    queryClient.setQueryData(adKeys.detail(ad.id), ad);
    router.push(getAdPath(ad.id));
  };
}
