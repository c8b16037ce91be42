import { type InfiniteData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  apiClient,
  deleteIfExists,
  type Page,
  type PagedQuery,
  restartQueries,
  type Schemas,
  usePagedQuery,
} from '@/api';
import { type Ad, adKeys, getAdPath } from '@/features/ads';
import { useFetchWithCatalog } from '@/features/catalog';
import { PERSONAL_KEY } from '@/features/session';

export type OwnAd = Schemas['OwnAd'];
export type AdStats = Schemas['AdStats'];

export interface OwnAdFilter {
  state?: Ad['state'];
  referenceNumber?: string;
}

const ownAdKeys = {
  all: [...PERSONAL_KEY, 'ads'] as const,
  lists: [...PERSONAL_KEY, 'ads', 'list'] as const,
  list: (filter: OwnAdFilter) => [...ownAdKeys.lists, filter] as const,
  stats: (adId: string) => [...ownAdKeys.all, 'stats', adId] as const,
};

export function useOwnAdsQuery(filter: OwnAdFilter): PagedQuery<OwnAd> {
  const fetchWithCatalog = useFetchWithCatalog();
  return usePagedQuery({
    queryKey: ownAdKeys.list(filter),
    fetchPage: (cursor, signal) =>
      fetchWithCatalog<Page<OwnAd>>('/me/ads', { params: { ...filter, cursor }, signal }),
  });
}

export function useAdStatsQuery(adId: string) {
  return useQuery({
    queryKey: ownAdKeys.stats(adId),
    queryFn: async ({ signal }) =>
      (await apiClient.get<AdStats>(`${getAdPath(adId)}/stats`, { signal })).data,
    staleTime: 0,
  });
}

/** Returns a function that refetches My Ads, the statistics and the marketplace. */
export function useRefreshAdLists(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      restartQueries(queryClient, ownAdKeys.all),
      queryClient.invalidateQueries({ queryKey: adKeys.lists }),
    ]);
}

/** Changes the loaded rows at once, since refetching 80 ads takes four requests in sequence. */
function useUpdateOwnAds(): (update: (ads: OwnAd[]) => OwnAd[]) => void {
  const queryClient = useQueryClient();
  const refreshAdLists = useRefreshAdLists();
  return (update) => {
    queryClient.setQueriesData<InfiniteData<Page<OwnAd>>>(
      { queryKey: ownAdKeys.lists },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: update(page.items) })),
        },
    );
    void refreshAdLists();
  };
}

function mergeAd(ads: OwnAd[], adId: string, changes: Partial<OwnAd>): OwnAd[] {
  return ads.map((ad) => (ad.id === adId ? { ...ad, ...changes } : ad));
}

/** Returns a function that shows the server's new copy of an ad on every screen. */
export function useStoreChangedAd(): (ad: Ad) => void {
  const queryClient = useQueryClient();
  const updateOwnAds = useUpdateOwnAds();
  return (ad) => {
    queryClient.setQueryData(adKeys.detail(ad.id), ad);
    updateOwnAds((ads) => mergeAd(ads, ad.id, ad));
  };
}

export function useAdCommandMutation(command: 'pause' | 'resume' | 'duplicate') {
  const refreshAdLists = useRefreshAdLists();
  return useMutation({
    mutationFn: async (adId: string) =>
      (await apiClient.post<Ad>(`${getAdPath(adId)}/${command}`)).data,
    onSuccess: useStoreChangedAd(),
    // Another device or a moderator may have changed the ad.
    onError: () => void refreshAdLists(),
  });
}

export function useConfirmAvailabilityMutation() {
  const updateOwnAds = useUpdateOwnAds();
  return useMutation({
    mutationFn: (adId: string) => apiClient.post(`${getAdPath(adId)}/confirm-availability`),
    onSuccess: (_response, adId) =>
      updateOwnAds((ads) => mergeAd(ads, adId, { needsAvailabilityConfirmation: false })),
  });
}

export function useDeleteAdMutation() {
  const queryClient = useQueryClient();
  const updateOwnAds = useUpdateOwnAds();
  return useMutation({
    mutationFn: (adId: string) => deleteIfExists(getAdPath(adId)),
    onSuccess(_response, adId) {
      queryClient.removeQueries({ queryKey: adKeys.detail(adId) });
      updateOwnAds((ads) => ads.filter(({ id }) => id !== adId));
    },
  });
}

export function useSetPriceMutation(adId: string) {
  return useMutation({
    mutationFn: async (price: number) =>
      (await apiClient.patch<Ad>(getAdPath(adId), { price })).data,
    onSuccess: useStoreChangedAd(),
  });
}
