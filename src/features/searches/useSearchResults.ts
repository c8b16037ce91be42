import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { apiClient, type Schemas, usePagedQuery } from '@/api';
import type { Ad } from '@/features/ads';
import { useCurrentUserQuery } from '@/features/session';
import { useMarkAsSeen } from '@/lib/useMarkAsSeen';

import type { SavedSearch } from './criteria';
import { searchKeys, useMarkSearchOpenedMutation } from './queries';

interface ResultCursors {
  matchCursor?: string;
  nearMatchCursor?: string;
}

async function fetchResults(searchId: string, params?: ResultCursors) {
  const path = `/searches/${searchId}/results`;
  return (await apiClient.get<Schemas['SearchResults']>(path, { params })).data;
}

/** Loads both sections of a search's results, and resets its badge once they are on screen. */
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

  const markOpened = useMarkSearchOpenedMutation(searchId);
  const newAdIds = useMarkAsSeen(overviewQuery, overviewQuery.data?.newAdIds ?? [], () =>
    markOpened.mutate(),
  );

  // An ad that is matched between a response and the reset is in no response's `newAdIds`.
  const [previousVisitTime] = useState(Date.parse(search.lastOpenedAt));
  const userId = useCurrentUserQuery().data?.id;
  function isNewAd({ id, advertiser, publishedAt }: Ad): boolean {
    const isPublishedSinceVisit =
      publishedAt !== null && Date.parse(publishedAt) > previousVisitTime;
    return newAdIds.includes(id) || (isPublishedSinceVisit && advertiser.id !== userId);
  }

  // Both lists are refreshed together, so that neither disagrees with its count.
  const refresh = () => Promise.all([matches.refresh(), nearMatches.refresh()]);
  return {
    counts: overviewQuery.data,
    matches: { ...matches, refresh },
    nearMatches: { ...nearMatches, refresh },
    isNewAd,
  };
}
