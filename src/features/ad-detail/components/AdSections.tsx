import { router } from 'expo-router';
import { View } from 'react-native';

import {
  type Ad,
  AdvertiserIdentity,
  PriceGuidanceBar,
  usePriceGuidanceQuery,
} from '@/features/ads';
import { useCatalog } from '@/features/catalog';
import { adDetailStrings } from '@/i18n/adDetail';
import { priceGuidanceStrings } from '@/i18n/ads';
import { directionalIcons, Icon, ListGroup, ListRow, Text, Touchable } from '@/ui';

import { getOtherFields } from '../fields';

const ADVERTISER_ROW_CLASS = 'flex-row items-center gap-1 p-4';

function PriceGuidanceSection({ ad }: { ad: Ad }) {
  const { data: guidance } = usePriceGuidanceQuery(ad, ad.advertiser.id);
  if (!guidance) return null;
  return (
    <ListGroup title={priceGuidanceStrings.title}>
      <View className="p-4">
        <PriceGuidanceBar guidance={guidance} price={ad.price} />
      </View>
    </ListGroup>
  );
}

/** A dealership's row opens the list of its ads. */
function AdvertiserRow({ advertiser }: Pick<Ad, 'advertiser'>) {
  if (advertiser.kind !== 'dealership') {
    return (
      <View className={ADVERTISER_ROW_CLASS}>
        <AdvertiserIdentity advertiser={advertiser} />
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => router.navigate(`/advertisers/${advertiser.id}`)}
      className={ADVERTISER_ROW_CLASS}
    >
      <AdvertiserIdentity advertiser={advertiser}>
        <Text variant="label" color="accent">
          {adDetailStrings.advertiserAds}
        </Text>
      </AdvertiserIdentity>
      <Icon name={directionalIcons.next} size={18} color="muted" />
    </Touchable>
  );
}

export function AdSections({ ad }: { ad: Ad }) {
  const catalog = useCatalog();
  return (
    <>
      {ad.description !== '' && (
        <ListGroup title={adDetailStrings.description}>
          <Text selectable className="px-4 py-3">
            {ad.description}
          </Text>
        </ListGroup>
      )}
      <PriceGuidanceSection ad={ad} />
      <ListGroup title={adDetailStrings.advertiser}>
        <AdvertiserRow advertiser={ad.advertiser} />
      </ListGroup>
      <ListGroup title={adDetailStrings.details}>
        {getOtherFields(ad, catalog).map((field) => (
          <ListRow key={field.label} {...field} />
        ))}
      </ListGroup>
    </>
  );
}
