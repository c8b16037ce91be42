import { View } from 'react-native';

import { priceGuidanceStrings as strings } from '@/i18n/ads';
import { formatNumber, formatPrice } from '@/i18n/format';
import { Badge, Text, type Tone } from '@/ui';

import { getBarPositionPercent, getPriceVerdict, USUAL_RANGE_PERCENT } from '../priceGuidance';
import type { PriceGuidance } from '../types';

const VERDICT_TONES = {
  below: 'accent',
  within: 'neutral',
  above: 'warning',
} satisfies Record<string, Tone>;

function LegendItem({ symbolClass, label }: { symbolClass: string; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={symbolClass} />
      <Text variant="caption" color="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface PriceGuidanceBarProps {
  guidance: PriceGuidance;
  /** Null shows the range without a marker. */
  price: number | null;
}

/** Shows where `price` lies among the prices of comparable ads. */
export function PriceGuidanceBar({ guidance, price }: PriceGuidanceBarProps) {
  const { lowPrice, medianPrice, highPrice, comparableCount } = guidance;
  const verdict = price === null ? null : getPriceVerdict(price, guidance);
  const getOffset = (value: number) =>
    ({ start: `${getBarPositionPercent(value, guidance)}%` }) as const;

  return (
    <View className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong">
            {lowPrice === highPrice
              ? formatPrice(lowPrice)
              : strings.range(formatNumber(lowPrice), formatPrice(highPrice))}
          </Text>
          {verdict && <Badge label={strings.verdicts[verdict]} tone={VERDICT_TONES[verdict]} />}
        </View>
        <Text variant="caption" color="muted">
          {strings.basis(comparableCount)}
        </Text>
      </View>
      <View aria-hidden className="h-5 justify-center">
        <View className="h-2 items-center rounded-full bg-line">
          <View
            className="h-2 rounded-full bg-accent"
            style={{ width: `${USUAL_RANGE_PERCENT}%` }}
          />
        </View>
        <View className="absolute -ms-px h-4 w-0.5 bg-primary" style={getOffset(medianPrice)} />
        {price !== null && (
          <View
            className="absolute -ms-2.5 size-5 rounded-full border-[5px] border-primary bg-card"
            style={getOffset(price)}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {price !== null && (
          <LegendItem
            symbolClass="size-3 rounded-full border-[3px] border-primary"
            label={strings.ownPrice(price)}
          />
        )}
        <LegendItem symbolClass="h-3 w-0.5 bg-primary" label={strings.median(medianPrice)} />
      </View>
    </View>
  );
}
