import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { isNotFoundError } from '@/api';
import { AdRow, AdRowSkeleton, useAdQuery } from '@/features/ads';
import { SignInPrompt, useIsSignedIn } from '@/features/session';
import { adStatsStrings } from '@/i18n/myAds';
import {
  Notice,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  Text,
} from '@/ui';

import { DailyViewsChart } from './components/DailyViewsChart';
import { DemandByPrice } from './components/DemandByPrice';
import { MissingAd } from './components/MissingAd';
import { CountTile, DemandTile } from './components/StatTiles';
import { useAdStatsQuery } from './queries';

function StatsSkeleton() {
  return (
    <View className="gap-4">
      <AdRowSkeleton />
      <Skeleton className="h-[88px] rounded-xl" />
      <View className="flex-row gap-3">
        <Skeleton className="h-24 flex-1 rounded-xl" />
        <Skeleton className="h-24 flex-1 rounded-xl" />
      </View>
      <Skeleton className="h-52 rounded-xl" />
    </View>
  );
}

function StatsContent({ adId }: { adId: string }) {
  const adQuery = useAdQuery(adId);
  const statsQuery = useAdStatsQuery(adId);
  const ad = adQuery.data;
  const stats = statsQuery.data;

  if (isNotFoundError(statsQuery.error)) return <MissingAd />;
  if (!ad || !stats) {
    return <QueryPlaceholder query={stats ? adQuery : statsQuery} skeleton={<StatsSkeleton />} />;
  }

  const isActive = ad.state === 'active';
  return (
    <>
      <AdRow ad={ad} />
      {isActive ? (
        <DemandTile searchCount={stats.matchingSearchCount} />
      ) : (
        <Notice tone="warning" icon="pause-circle" message={adStatsStrings.inactiveMessage} />
      )}
      <View className="flex-row gap-3">
        <CountTile icon="eye-outline" label={adStatsStrings.totalViews} count={stats.viewCount} />
        <CountTile
          icon="logo-whatsapp"
          label={adStatsStrings.contacts}
          count={stats.contactCount}
        />
      </View>
      <DailyViewsChart stats={stats} />
      {isActive && <DemandByPrice ad={ad} demandByPrice={stats.demandByPrice} />}
      <Text variant="caption" color="muted" align="center">
        {adStatsStrings.privacyNote}
      </Text>
    </>
  );
}

export function AdStatsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <ScreenHeader title={adStatsStrings.title} />
      <ScrollContent>
        {useIsSignedIn() ? (
          <StatsContent adId={id} />
        ) : (
          <SignInPrompt
            illustration="account"
            title={adStatsStrings.guestTitle}
            message={adStatsStrings.guestMessage}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
