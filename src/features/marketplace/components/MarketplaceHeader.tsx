import { router } from 'expo-router';
import { View } from 'react-native';

import { commonStrings } from '@/i18n/common';
import { favouriteStrings } from '@/i18n/favourites';
import { marketplaceStrings } from '@/i18n/marketplace';
import { BrandMark, Icon, IconButton, Text, Touchable } from '@/ui';

const MAX_HEADER_FONT_SCALE = 1.3;

export function MarketplaceHeader({ onAlertMe }: { onAlertMe: () => void }) {
  return (
    <View className="min-h-14 flex-row items-center gap-1.5 pe-3.5 ps-4">
      <BrandMark size={36} />
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1"
      >
        {commonStrings.appName}
      </Text>
      <Touchable
        aria-label={marketplaceStrings.alertMe}
        onPress={onAlertMe}
        className="min-h-11 justify-center"
      >
        <View className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-accent pe-4 ps-3">
          <Icon name="notifications" size={17} color="onAccent" />
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {marketplaceStrings.alertMe}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="heart-outline"
        variant="card"
        label={favouriteStrings.title}
        onPress={() => router.navigate('/favourites')}
      />
    </View>
  );
}
