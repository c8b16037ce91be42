import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Schemas } from '@/api';
import type { Ad } from '@/features/ads';
import { useCurrentUserQuery } from '@/features/session';
import { useMarkAsSeen } from '@/lib/useMarkAsSeen';

import type { SavedSearch } from './criteria';
import { useMarkSearchOpenedMutation } from './queries';

/** Returns the ads to mark as new during this visit, and resets the badge once they are shown. */
export function useNewAdIds(
  search: SavedSearch,
  resultsQuery: UseQueryResult<Schemas['SearchResults']>,
): string[] {
  const markOpened = useMarkSearchOpenedMutation(search.id);
  const userId = useCurrentUserQuery().data?.id;
  const [previousVisitTime] = useState(Date.parse(search.lastOpenedAt));

  // An ad that is matched between a response and the reset is in no response's `newAdIds`.
  function isPublishedSinceVisit({ advertiser, publishedAt }: Ad): boolean {
    const isAnotherUsersAd = userId !== undefined && advertiser.id !== userId;
    return isAnotherUsersAd && publishedAt !== null && Date.parse(publishedAt) > previousVisitTime;
  }

  const { newAdIds = [], matches } = resultsQuery.data ?? {};
  const recentAdIds = matches?.items.filter(isPublishedSinceVisit).map(({ id }) => id) ?? [];
  return useMarkAsSeen(resultsQuery, [...newAdIds, ...recentAdIds], () => markOpened.mutate());
}
