import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import union from 'lodash/union';
import without from 'lodash/without';

import {
  apiClient,
  type Page,
  type PagedQuery,
  restartQueries,
  type Schemas,
  usePagedQuery,
} from '@/api';
import { useFetchWithCatalog } from '@/features/catalog';
import { PERSONAL_KEY, useIsSignedIn } from '@/features/session';
import { useToast } from '@/ui';

export type Favourite = Schemas['Favourite'];

const favouriteKeys = {
  all: [...PERSONAL_KEY, 'favourites'] as const,
  ids: [...PERSONAL_KEY, 'favourites', 'ids'] as const,
  list: [...PERSONAL_KEY, 'favourites', 'list'] as const,
};

export function useFavouritesQuery(): PagedQuery<Favourite> {
  const fetchWithCatalog = useFetchWithCatalog();
  return usePagedQuery({
    queryKey: favouriteKeys.list,
    fetchPage: (cursor, signal) =>
      fetchWithCatalog<Page<Favourite>>('/me/favourites', { params: { cursor }, signal }),
    // Advertisers change prices and availability at any time.
    staleTime: 0,
  });
}

export function useIsFavourite(adId: string): boolean {
  const isSignedIn = useIsSignedIn();
  const { data: isFavourite = false } = useQuery({
    queryKey: favouriteKeys.ids,
    queryFn: async ({ signal }) =>
      (await apiClient.get<Schemas['FavouriteIds']>('/me/favourite-ids', { signal })).data.adIds,
    select: (adIds) => adIds.includes(adId),
    enabled: isSignedIn,
  });
  return isSignedIn && isFavourite;
}

interface FavouriteChange {
  adId: string;
  isFavourite: boolean;
}

/** Updates the cached ids optimistically, and reverts them when the request fails. */
export function useSetFavouriteMutation() {
  const queryClient = useQueryClient();
  const toast = useToast();

  function updateCachedIds({ adId, isFavourite }: FavouriteChange) {
    queryClient.setQueryData<string[]>(favouriteKeys.ids, (adIds) =>
      isFavourite ? union(adIds, [adId]) : without(adIds, adId),
    );
  }

  return useMutation({
    mutationKey: favouriteKeys.all,
    // Requests of one scope run in sequence, so two quick taps reach the server in order.
    scope: { id: 'favourites' },
    mutationFn: ({ adId, isFavourite }: FavouriteChange) =>
      apiClient.request({ method: isFavourite ? 'put' : 'delete', url: `/me/favourites/${adId}` }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: favouriteKeys.ids });
      updateCachedIds(change);
    },
    onError(error, { adId, isFavourite }) {
      updateCachedIds({ adId, isFavourite: !isFavourite });
      toast.showError(error);
    },
    onSettled() {
      // An earlier refetch would overwrite the changes that are still queued.
      const isLastChange = queryClient.isMutating({ mutationKey: favouriteKeys.all }) === 1;
      if (isLastChange) void restartQueries(queryClient, favouriteKeys.all);
    },
  });
}
