import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/features/catalog';
import { FavouriteButton } from '@/features/favourites';
import { adStrings } from '@/i18n/ads';
import { formatAge, formatDuration } from '@/i18n/format';
import { Badge, Card, PressableCard, Skeleton, Text } from '@/ui';

import { formatAdSummary, formatAdTitle, getAdFacts } from '../format';
import { useOpenAd } from '../queries';
import type { Ad, Media } from '../types';
import { AdFacts } from './AdFacts';
import { AdPrice } from './AdPrice';
import { AdCover } from './MediaImage';

const COVER_CLASS = 'aspect-[16/10] w-full';
const BODY_CLASS = 'gap-0.5 px-4 pb-3.5 pt-2.5';

function MediaCounts({ media }: { media: Media[] }) {
  const photoCount = media.filter((item) => item.kind === 'photo').length;
  const video = media.find((item) => item.kind === 'video');
  return (
    <View className="absolute bottom-3 end-3 flex-row gap-1.5">
      {video && (
        <Badge tone="onPhoto" icon="videocam" label={formatDuration(video.durationSec ?? 0)} />
      )}
      {photoCount > 0 && <Badge tone="onPhoto" icon="camera" label={String(photoCount)} />}
    </View>
  );
}

export interface AdCardProps {
  ad: Ad;
  /** A Badge that says why the ad is in this list. */
  badge?: ReactNode;
  /** The badge's text, for screen readers. */
  badgeLabel?: string;
}

export const AdCard = memo(function AdCard({ ad, badge, badgeLabel }: AdCardProps) {
  const catalog = useCatalog();
  const openAd = useOpenAd();

  return (
    <PressableCard
      testID="ad-card"
      aria-label={formatAdSummary(ad, catalog, badgeLabel)}
      onPress={() => openAd(ad)}
      overlay={
        <View className="absolute end-2 top-2">
          <FavouriteButton adId={ad.id} variant="onPhoto" />
        </View>
      }
    >
      <View>
        <AdCover ad={ad} className={COVER_CLASS} />
        <View className="absolute end-14 start-3 top-3 flex-row flex-wrap gap-1.5">
          {badge}
          {ad.advertiser.kind === 'dealership' && (
            <Badge tone="onPhoto" icon="storefront" label={adStrings.dealership[ad.category]} />
          )}
        </View>
        <MediaCounts media={ad.media} />
      </View>
      <View className={BODY_CLASS}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AdPrice ad={ad} variant="title" />
          <Text variant="caption" color="muted">
            {formatAge(ad.publishedAt ?? ad.createdAt)}
          </Text>
        </View>
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatAdTitle(ad, catalog)}
        </Text>
        <AdFacts facts={getAdFacts(ad, catalog)} />
      </View>
    </PressableCard>
  );
});

export function AdCardSkeleton() {
  return (
    <Card>
      <Skeleton className={`rounded-t-xl ${COVER_CLASS}`} />
      <View className={BODY_CLASS}>
        <Skeleton className="my-1.5 h-[22px] w-32 rounded-sm" />
        <Skeleton className="my-[5px] h-4 w-48 rounded-sm" />
        <Skeleton className="my-1 h-3.5 w-40 rounded-sm" />
      </View>
    </Card>
  );
}
