import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/features/catalog';
import { Card, PressableCard, Skeleton, Text } from '@/ui';

import { formatAdSummary, formatAdTitle, getAdFacts } from '../format';
import { useOpenAd } from '../queries';
import type { AdCardProps } from './AdCard';
import { AdFacts } from './AdFacts';
import { AdPrice } from './AdPrice';
import { AdCover } from './MediaImage';

const ROW_CLASS = 'flex-row gap-3 p-2';
const COVER_CLASS = 'min-h-[100px] w-[32%] rounded-lg';
const BODY_CLASS = 'flex-1 justify-center gap-0.5 py-1 pe-1';

interface AdRowProps extends AdCardProps {
  /** An IconButton in the top corner. */
  action?: ReactNode;
  /** The row does not open the ad. */
  isDisabled?: boolean;
}

/** The compact form of AdCard. */
export const AdRow = memo(function AdRow(props: AdRowProps) {
  const { ad, badge, badgeLabel, action, isDisabled = false } = props;
  const catalog = useCatalog();
  const openAd = useOpenAd();

  return (
    <PressableCard
      testID="ad-row"
      aria-label={formatAdSummary(ad, catalog, badgeLabel)}
      disabled={isDisabled}
      onPress={() => openAd(ad)}
      className={ROW_CLASS}
      overlay={action && <View className="absolute end-1 top-1">{action}</View>}
    >
      <AdCover ad={ad} className={COVER_CLASS} />
      <View className={BODY_CLASS}>
        <View className={action ? 'pe-9' : 'pe-0'}>
          <AdPrice ad={ad} variant="heading" />
        </View>
        <Text variant="label" numberOfLines={2}>
          {formatAdTitle(ad, catalog)}
        </Text>
        <AdFacts facts={getAdFacts(ad, catalog)} isCompact />
        {badge && <View className="mt-1 flex-row flex-wrap items-center gap-1.5">{badge}</View>}
      </View>
    </PressableCard>
  );
});

export function AdRowSkeleton() {
  return (
    <Card className={ROW_CLASS}>
      <Skeleton className={COVER_CLASS} />
      <View className={BODY_CLASS}>
        <Skeleton className="my-[5px] h-[18px] w-24 rounded-sm" />
        <Skeleton className="my-1 h-3.5 w-36 rounded-sm" />
        <Skeleton className="my-1 h-3 w-28 rounded-sm" />
      </View>
    </Card>
  );
}
