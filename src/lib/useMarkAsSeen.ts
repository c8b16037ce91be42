import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import union from 'lodash/union';
import { useEffect, useEffectEvent, useState } from 'react';

type QueryState = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'isFetchedAfterMount' | 'isFetching' | 'isSuccess'
>;

/**
 * Calls `markAsSeen` whenever a fresh response of `query` shows `unseenIds` on the focused screen.
 * Returns every id that was unseen since the screen mounted, so that its mark outlasts a refetch.
 */
export function useMarkAsSeen(
  query: QueryState,
  unseenIds: string[],
  markAsSeen: () => void,
): string[] {
  // Cached data repeats the ids of an earlier visit.
  const isFresh = query.isFetchedAfterMount && query.isSuccess && !query.isFetching;
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  if (isFresh && unseenIds.some((id) => !markedIds.includes(id))) {
    setMarkedIds(union(markedIds, unseenIds));
  }

  const isShowingUnseenIds = useIsFocused() && isFresh && unseenIds.length > 0;
  const handleSeen = useEffectEvent(markAsSeen);
  useEffect(() => {
    if (isShowingUnseenIds) handleSeen();
  }, [isShowingUnseenIds, query.dataUpdatedAt]);

  return markedIds;
}
