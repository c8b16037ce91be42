import { adStrings } from '@/i18n/ads';
import { formatPrice } from '@/i18n/format';
import { type TextVariant, textVariants } from '@/theme';
import { Text } from '@/ui';

import type { Ad } from '../types';

interface AdPriceProps {
  ad: Pick<Ad, 'price' | 'category'>;
  variant: TextVariant;
}

export function AdPrice({ ad: { price, category }, variant }: AdPriceProps) {
  return (
    <Text variant={variant} className="shrink">
      {price === null ? adStrings.noPrice : formatPrice(price)}
      {price !== null && category === 'property' && (
        // A nested Text's line height would replace the amount's on a phone.
        <Text
          variant="detail"
          color="muted"
          style={{ lineHeight: textVariants[variant].lineHeight }}
        >
          {` ${adStrings.perMonth}`}
        </Text>
      )}
    </Text>
  );
}
