import { View } from 'react-native';

import { AdCover, AdPrice, formatAdSummary, formatAdTitle, useOpenAd } from '@/features/ads';
import { useCatalog } from '@/features/catalog';
import { isolateText } from '@/i18n/format';
import { myAdsStrings } from '@/i18n/myAds';
import {
  Badge,
  Card,
  directionalIcons,
  Icon,
  Notice,
  Skeleton,
  Text,
  type Tone,
  Touchable,
} from '@/ui';

import { openAdEditor, openAdStats } from '../navigation';
import type { OwnAd } from '../queries';
import { CountText } from './CountText';
import { AvailabilityQuestion, OwnAdButtons, type OwnAdControlsProps } from './OwnAdControls';

const STATE_TONES: Record<OwnAd['state'], Tone> = {
  active: 'accent',
  paused: 'warning',
  draft: 'neutral',
  removed: 'danger',
};

const COVER_CLASS = 'min-h-[88px] w-[30%] rounded-lg';

function Summary({ ad }: { ad: OwnAd }) {
  const catalog = useCatalog();
  const openAd = useOpenAd();
  const stateLabel = myAdsStrings.states[ad.state];
  const reference = myAdsStrings.reference(ad.referenceNumber);

  return (
    <Touchable
      aria-label={formatAdSummary(ad, catalog, `${stateLabel}، ${reference}`)}
      disabled={ad.state === 'removed'}
      onPress={() => (ad.state === 'draft' ? openAdEditor(ad.id) : openAd(ad))}
      className="flex-row gap-3"
    >
      <AdCover ad={ad} className={COVER_CLASS} />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Badge label={stateLabel} tone={STATE_TONES[ad.state]} />
          <Text variant="caption" color="muted">
            {reference}
          </Text>
        </View>
        <AdPrice ad={ad} variant="heading" />
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {formatAdTitle(ad, catalog)}
        </Text>
      </View>
    </Touchable>
  );
}

function Counter({ label, count }: { label: string; count: number }) {
  return (
    <View className="flex-1 self-start">
      <CountText count={count} variant="heading" />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

function Counters({ ad }: { ad: OwnAd }) {
  return (
    <Touchable
      aria-label={myAdsStrings.statsSummary(ad.viewCount, ad.matchingSearchCount)}
      onPress={() => openAdStats(ad.id)}
      className="flex-row items-center gap-3 rounded-lg bg-inset px-3.5 py-1.5"
    >
      <Counter label={myAdsStrings.views} count={ad.viewCount} />
      <View className="my-1.5 w-px self-stretch bg-line-strong" />
      <Counter label={myAdsStrings.similarSearches} count={ad.matchingSearchCount} />
      <Icon name="stats-chart" size={16} color="accent" />
      <View className="-ms-2">
        <Icon name={directionalIcons.next} size={16} color="muted" />
      </View>
    </Touchable>
  );
}

export function OwnAdCard(props: OwnAdControlsProps) {
  const { ad } = props;
  return (
    <Card testID="own-ad-card" className="gap-2.5 p-3">
      <Summary ad={ad} />
      {(ad.state === 'active' || ad.state === 'paused') && <Counters ad={ad} />}
      {ad.removalReason !== null && (
        <Notice
          tone="danger"
          icon="shield"
          title={myAdsStrings.removalReason}
          message={isolateText(ad.removalReason)}
        />
      )}
      {ad.state === 'active' && ad.needsAvailabilityConfirmation && (
        <AvailabilityQuestion {...props} />
      )}
      <OwnAdButtons {...props} />
    </Card>
  );
}

export function OwnAdCardSkeleton() {
  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row gap-3">
        <Skeleton className={COVER_CLASS} />
        <View className="justify-center gap-3">
          <Skeleton className="h-5 w-16 rounded-sm" />
          <Skeleton className="h-4 w-24 rounded-sm" />
          <Skeleton className="h-3.5 w-36 rounded-sm" />
        </View>
      </View>
      <Skeleton className="h-[59px] rounded-lg" />
      <Skeleton className="h-11 rounded-lg" />
    </Card>
  );
}
