import { router } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';

import { type Ad, AdRow, getAdPath } from '@/features/ads';
import { goToMyAds, useAdStatsQuery } from '@/features/my-ads';
import { adEditorStrings } from '@/i18n/adEditor';
import { myAdsStrings } from '@/i18n/myAds';
import { playSuccessHaptic } from '@/lib/haptics';
import {
  Avatar,
  Button,
  Card,
  Illustration,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/ui';

function ReachCard({ adId }: { adId: string }) {
  const { data: stats, isFetching } = useAdStatsQuery(adId);
  if (!stats) {
    return (
      isFetching && (
        <SkeletonGroup>
          <Skeleton className="h-[79px] rounded-xl" />
        </SkeletonGroup>
      )
    );
  }

  const searchCount = stats.matchingSearchCount;
  const [title, detail] =
    searchCount > 0
      ? [adEditorStrings.reachedSearches(searchCount), adEditorStrings.reachedSearchesDetail]
      : [adEditorStrings.noSearchesReached, adEditorStrings.noSearchesReachedDetail];
  return (
    <Card className="flex-row items-center gap-3 p-4" aria-live="polite">
      <Avatar icon="notifications" />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

/** Replaces the form after publishing, and says how many saved searches the ad reached. */
export function PublishedSummary({ ad }: { ad: Ad }) {
  useEffect(() => playSuccessHaptic(), []);
  return (
    <ScrollContent
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button label={myAdsStrings.goToMyAds} onPress={goToMyAds} className="grow" />
          <Button
            label={adEditorStrings.viewAd}
            variant="secondary"
            onPress={() => router.replace(getAdPath(ad.id))}
            className="grow"
          />
        </View>
      }
    >
      <View className="grow justify-center gap-3.5">
        <View className="mb-1 items-center">
          <Illustration name="success" width={180} />
          <Text role="heading" variant="title" align="center" className="mt-2">
            {adEditorStrings.publishedTitle}
          </Text>
          <Text variant="detail" color="secondary" align="center" className="max-w-80">
            {adEditorStrings.publishedMessage}
          </Text>
        </View>
        <ReachCard adId={ad.id} />
        <AdRow ad={ad} />
      </View>
    </ScrollContent>
  );
}
