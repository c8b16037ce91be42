import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, type Schemas, usePagedQuery } from '@/api';

import type { SavedSearch } from './criteria';
import { searchKeys } from './queries';
import { useNewAdIds } from './useNewAdIds';

interface ResultCursors {
  matchCursor?: string;
  nearMatchCursor?: string;
}

async function fetchResults(searchId: string, params?: ResultCursors) {
  const path = `/searches/${searchId}/results`;
  return (await apiClient.get<Schemas['SearchResults']>(path, { params })).data;
}

/** Loads both sections of a search's results. */
export function useSearchResults(search: SavedSearch) {
  const searchId = search.id;
  const queryClient = useQueryClient();
  const resultsKey = searchKeys.results(searchId);
  const overviewOptions = queryOptions({
    queryKey: [...resultsKey, 'overview'],
    queryFn: () => fetchResults(searchId),
    staleTime: 0,
    // The section queries retry, and each of their attempts runs this query.
    retry: false,
  });
  const overviewQuery = useQuery(overviewOptions);
  // One response holds the counts and the first page of both sections, so the three queries share it.
  const fetchOverview = () => queryClient.fetchQuery(overviewOptions);

  const matches = usePagedQuery({
    queryKey: [...resultsKey, 'matches'],
    fetchPage: async (matchCursor) =>
      (await (matchCursor ? fetchResults(searchId, { matchCursor }) : fetchOverview())).matches,
    staleTime: 0,
  });
  const nearMatches = usePagedQuery({
    queryKey: [...resultsKey, 'near-matches'],
    fetchPage: async (nearMatchCursor) =>
      (await (nearMatchCursor ? fetchResults(searchId, { nearMatchCursor }) : fetchOverview()))
        .nearMatches,
    staleTime: 0,
  });

  const newAdIds = useNewAdIds(search, overviewQuery);

  // Both lists are refreshed together, so that neither disagrees with its count.
  const refresh = () => Promise.all([matches.refresh(), nearMatches.refresh()]);
  return {
    counts: overviewQuery.data,
    areCountsFresh: overviewQuery.isFetchedAfterMount && overviewQuery.isSuccess,
    matches: { ...matches, refresh },
    nearMatches: { ...nearMatches, refresh },
    newAdIds,
  };
}
