import { View } from 'react-native';

import { type Ad, AdPrice, formatAdTitle } from '@/features/ads';
import { useCatalog } from '@/features/catalog';
import { adDetailStrings } from '@/i18n/adDetail';
import { formatAge } from '@/i18n/format';
import { Badge, Card, Icon, Text } from '@/ui';

import { getKeyFields } from '../fields';

function FactsCard({ ad }: { ad: Ad }) {
  const fields = getKeyFields(ad, useCatalog());
  if (fields.length === 0) return null;
  return (
    <Card className="flex-row py-3.5">
      {fields.map(({ icon, label, value }, index) => (
        <View
          key={label}
          accessible
          className={`flex-1 items-center border-line px-1 ${index > 0 ? 'border-s' : 'border-s-0'}`}
        >
          <Icon name={icon} size={22} color="accent" />
          <Text
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.5}
            className="mt-1"
          >
            {label}
          </Text>
          <Text variant="label" align="center" maxFontSizeMultiplier={1.5}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The price, the title, the age and the key facts. */
export function AdOverview({ ad }: { ad: Ad }) {
  const catalog = useCatalog();
  return (
    <>
      <View className="gap-0.5 px-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AdPrice ad={ad} variant="display" />
          <Badge tone="accent" label={adDetailStrings.offers[ad.category]} />
        </View>
        <Text role="heading" variant="heading">
          {formatAdTitle(ad, catalog)}
        </Text>
        {ad.publishedAt !== null && (
          <View className="flex-row items-center gap-1">
            <Icon name="time-outline" size={15} color="muted" />
            <Text variant="detail" color="muted" className="shrink">
              {adDetailStrings.publishedAge(formatAge(ad.publishedAt))}
            </Text>
          </View>
        )}
      </View>
      <FactsCard ad={ad} />
    </>
  );
}
