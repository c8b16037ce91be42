import {
  keepPreviousData,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import sumBy from 'lodash/sumBy';

import { apiClient, deleteIfExists, limits, restartQueries, type Schemas } from '@/api';
import { useFetchWithCatalog } from '@/features/catalog';
import { useRequestPushPermission } from '@/features/push';
import { PERSONAL_KEY, useIsSignedIn } from '@/features/session';

import type { SavedSearch, SearchCriteria } from './criteria';

export const searchKeys = {
  all: [...PERSONAL_KEY, 'searches'] as const,
  list: [...PERSONAL_KEY, 'searches', 'list'] as const,
  results: (searchId: string) => [...PERSONAL_KEY, 'searches', 'results', searchId] as const,
  creation: ['search-creation'] as const,
  preview: (criteria: SearchCriteria) => ['search-preview', criteria] as const,
  similar: (adId: string) => ['similar-search', adId] as const,
};

export function useSearchesQuery() {
  const fetchWithCatalog = useFetchWithCatalog();
  return useQuery({
    queryKey: searchKeys.list,
    queryFn: async ({ signal }) =>
      (await fetchWithCatalog<Schemas['SavedSearchList']>('/searches', { signal })).items,
    enabled: useIsSignedIn(),
    refetchOnWindowFocus: 'always',
    meta: { isEssential: true },
  });
}

export function useTotalNewCount(): number {
  return sumBy(useSearchesQuery().data, 'newCount');
}

export function useIsAtSearchLimit(): boolean {
  return (useSearchesQuery().data?.length ?? 0) >= limits.maxSearchesPerUser;
}

/** Counts the ads that unsaved `criteria` match. */
export function useSearchPreviewQuery(criteria: SearchCriteria) {
  return useQuery({
    queryKey: searchKeys.preview(criteria),
    queryFn: async ({ signal }) =>
      (await apiClient.post<Schemas['ResultCounts']>('/searches/preview', criteria, { signal }))
        .data,
    placeholderData: keepPreviousData,
    // Each edit has its own key, and these would displace useful lists from the offline cache.
    gcTime: 0,
  });
}

export function useSimilarSearchQuery(adId: string, isEnabled: boolean) {
  return useQuery({
    queryKey: searchKeys.similar(adId),
    queryFn: async () => (await apiClient.get<SearchCriteria>(`/ads/${adId}/similar-search`)).data,
    enabled: isEnabled,
    staleTime: 0,
  });
}

export function useParseSentenceMutation() {
  return useMutation({
    mutationFn: async (text: string) =>
      (await apiClient.post<Schemas['ParsedSentence']>('/searches/parse', { text })).data,
  });
}

/** Shows a saved change at once. The refetch replaces any response that was already in flight. */
function updateCachedSearches(
  queryClient: QueryClient,
  update: (searches: SavedSearch[]) => SavedSearch[],
): void {
  queryClient.setQueryData<SavedSearch[]>(
    searchKeys.list,
    (searches) => searches && update(searches),
  );
  void restartQueries(queryClient, searchKeys.list);
}

/** `isNew` is false when the user already had an identical search. */
export function useCreateSearchMutation() {
  const queryClient = useQueryClient();
  const requestPushPermission = useRequestPushPermission();
  return useMutation({
    mutationKey: searchKeys.creation,
    async mutationFn(criteria: SearchCriteria) {
      const response = await apiClient.post<SavedSearch>('/searches', criteria);
      return { search: response.data, isNew: response.status === HttpStatusCode.Created };
    },
    onSuccess({ search }) {
      updateCachedSearches(queryClient, (searches) =>
        searches.some(({ id }) => id === search.id) ? searches : [search, ...searches],
      );
      requestPushPermission();
    },
  });
}

export function useUpdateSearchMutation(searchId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    // Requests of one scope run in order, so the last tap on a switch wins.
    scope: { id: `search-${searchId}` },
    mutationFn: async (changes: Schemas['SearchUpdate']) =>
      (await apiClient.patch<SavedSearch>(`/searches/${searchId}`, changes)).data,
    onSuccess(updatedSearch, changes) {
      updateCachedSearches(queryClient, (searches) =>
        searches.map((search) => (search.id === searchId ? updatedSearch : search)),
      );
      const hasCriteriaChanged = 'category' in changes;
      if (hasCriteriaChanged) {
        void queryClient.resetQueries({ queryKey: searchKeys.results(searchId) });
      }
    },
  });
}

export function useDeleteSearchMutation(searchId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteIfExists(`/searches/${searchId}`),
    onSuccess: () =>
      updateCachedSearches(queryClient, (searches) => searches.filter(({ id }) => id !== searchId)),
  });
}

export function useMarkSearchOpenedMutation(searchId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.post(`/searches/${searchId}/open`),
    onSuccess: () =>
      updateCachedSearches(queryClient, (searches) =>
        searches.map((search) => (search.id === searchId ? { ...search, newCount: 0 } : search)),
      ),
  });
}
