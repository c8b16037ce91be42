import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { apiClient, isNotFoundError, useIsOnline } from '@/api';
import { type Ad, adKeys, getAdPath } from '@/features/ads';

interface InitialAd {
  /** Null when the ad is missing, or could not be loaded and is not cached. */
  ad: Ad | null;
  isMissing: boolean;
}

/**
 * Gives the ad that the editor starts from, or null while it loads. The cached copy is used only
 * when the server is unreachable, since saving it would undo newer changes.
 */
export function useInitialAd(adId: string | null) {
  const query = useQuery({
    queryKey: adKeys.detail(adId ?? ''),
    queryFn: async () => (await apiClient.get<Ad>(getAdPath(adId ?? ''))).data,
    enabled: adId !== null,
    staleTime: 0,
  });
  const isOnline = useIsOnline();
  const [loadedAd, setLoadedAd] = useState<InitialAd | null>(null);

  const hasSettled = adId === null || !isOnline || query.isFetchedAfterMount;
  const isMissing = isNotFoundError(query.error);
  const ad = isMissing ? null : (query.data ?? null);
  // Later refetches must not unmount an editor that has started.
  if (hasSettled && (loadedAd === null || (loadedAd.ad === null && ad !== null))) {
    setLoadedAd({ ad, isMissing });
  }
  return { initialAd: loadedAd, query };
}
