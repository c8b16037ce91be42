import { View } from 'react-native';

import { adStrings } from '@/i18n/ads';
import { formatPrice } from '@/i18n/format';
import type { TextVariant } from '@/theme';
import { Text } from '@/ui';

import type { Ad } from '../types';

interface AdPriceProps {
  ad: Pick<Ad, 'price' | 'category'>;
  variant: TextVariant;
}

export function AdPrice({ ad: { price, category }, variant }: AdPriceProps) {
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
      <Text variant={variant} maxFontSizeMultiplier={1.5}>
        {price === null ? adStrings.noPrice : formatPrice(price)}
      </Text>
      {price !== null && category === 'property' && (
        <Text variant="detail" color="muted" className="pt-1">
          {adStrings.perMonth}
        </Text>
      )}
    </View>
  );
}
