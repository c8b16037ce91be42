import { useIsRestoring } from '@tanstack/react-query';
import { useState } from 'react';

import { type Ad, useAdQuery } from '@/features/ads';

/**
 * Gives the first copy of the ad that the server sends after mounting, and keeps it. The editor
 * never starts from a cached copy, since saving that would undo newer changes.
 */
export function useFreshAd(adId: string) {
  const query = useAdQuery(adId);
  const isRestoringCache = useIsRestoring();
  const [ad, setAd] = useState<Ad | null>(null);

  const hasFetched = query.isFetchedAfterMount && query.fetchStatus === 'idle' && !isRestoringCache;
  if (ad === null && hasFetched && query.isSuccess) setAd(query.data);
  return { ad, hasFetched, query };
}
