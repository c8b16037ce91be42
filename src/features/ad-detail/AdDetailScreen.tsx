import { useLocalSearchParams } from 'expo-router';

import { isNotFoundError, useIsOnline } from '@/api';
import { useAdQuery } from '@/features/ads';
import { adDetailStrings } from '@/i18n/adDetail';
import { QueryPlaceholder, Screen, ScreenHeader, ScrollContent } from '@/ui';

import { AdDetail } from './components/AdDetail';
import { AdDetailSkeleton } from './components/AdDetailSkeleton';
import { UnavailableAd } from './components/UnavailableAd';

export function AdDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAdQuery(id);
  const isOnline = useIsOnline();
  // A 404 overrides the cached copy, which the query still holds.
  const isUnavailable = isNotFoundError(query.error);

  if (query.data && !isUnavailable) return <AdDetail key={id} ad={query.data} />;
  if (isOnline && !query.error) return <AdDetailSkeleton />;
  return (
    <Screen>
      <ScreenHeader title={adDetailStrings.title} />
      <ScrollContent>
        {isUnavailable ? (
          <UnavailableAd cachedAd={query.data} />
        ) : (
          <QueryPlaceholder query={query} skeleton={null} />
        )}
      </ScrollContent>
    </Screen>
  );
}
