import { View } from 'react-native';

import type { Ad } from '@/features/ads';
import { adStatsStrings } from '@/i18n/myAds';
import { Button, Card, Text, useToast } from '@/ui';

import { type AdStats, useSetPriceMutation } from '../queries';

interface DemandByPriceProps {
  ad: Ad;
  demandByPrice: AdStats['demandByPrice'];
}

export function DemandByPrice({ ad, demandByPrice }: DemandByPriceProps) {
  const toast = useToast();
  const { mutateAsync: setPrice, isPending, variables: pendingPrice } = useSetPriceMutation(ad.id);
  // After a cut, the ad is updated before the statistics are.
  const suggestions = demandByPrice.filter(({ price }) => price < (ad.price ?? 0));
  const maxSearchCount = Math.max(...suggestions.map((row) => row.additionalSearchCount));

  function applyPrice(price: number, previousPrice: number | null) {
    const undoAction =
      previousPrice === null
        ? undefined
        : { label: adStatsStrings.undo, onPress: () => applyPrice(previousPrice, null) };
    setPrice(price).then(
      () => toast.showSuccess(adStatsStrings.priceApplied(price), undoAction),
      toast.showError,
    );
  }

  return (
    <Card className="gap-3 p-4">
      <View>
        <Text role="heading" variant="bodyStrong">
          {adStatsStrings.demandTitle}
        </Text>
        <Text variant="caption" color="muted">
          {suggestions.length > 0 ? adStatsStrings.demandDetail : adStatsStrings.noAdditionalDemand}
        </Text>
      </View>
      {suggestions.map(({ price, additionalSearchCount }) => (
        <View key={price} className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="label">{adStatsStrings.additionalSearches(additionalSearchCount)}</Text>
            <View className="h-1.5 rounded-full bg-inset">
              <View
                className="h-full rounded-full bg-accent"
                style={{ width: `${(additionalSearchCount / maxSearchCount) * 100}%` }}
              />
            </View>
          </View>
          <Button
            label={adStatsStrings.applyPrice(price)}
            variant="tinted"
            isCompact
            isLoading={isPending && pendingPrice === price}
            isDisabled={isPending && pendingPrice !== price}
            onPress={() => applyPrice(price, ad.price)}
            className="max-w-[58%]"
          />
        </View>
      ))}
    </Card>
  );
}
