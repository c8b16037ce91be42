import { View } from 'react-native';

import { type PriceGuidance, PriceGuidanceBar } from '@/features/ads';
import type { Category } from '@/features/catalog';
import { priceGuidanceStrings } from '@/i18n/ads';
import { commonStrings } from '@/i18n/common';
import { Card, FormNumberField, Text } from '@/ui';

import { type AdFormValues, getFieldLabels } from '../adForm';

interface PriceSectionProps {
  category: Category;
  price: number | null;
  guidance: PriceGuidance | null;
}

export function PriceSection({ category, price, guidance }: PriceSectionProps) {
  return (
    <Card className="px-4 pt-4">
      <FormNumberField<AdFormValues>
        name="price"
        label={getFieldLabels(category).price}
        unit={commonStrings.dinar}
      />
      {guidance && (
        <View className="gap-1 border-t border-line pb-4 pt-3">
          <Text variant="captionStrong" color="muted">
            {priceGuidanceStrings.title}
          </Text>
          <PriceGuidanceBar guidance={guidance} price={price} />
        </View>
      )}
    </Card>
  );
}
